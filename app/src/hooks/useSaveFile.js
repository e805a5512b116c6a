import { saveFile } from '../services/saveFile';
import { useAction } from './useAction';

// run({ path, fileName, mimeType }): a download on the web, the share sheet on a phone.
export const useSaveFile = () => useAction(saveFile);
