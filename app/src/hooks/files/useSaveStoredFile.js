import { EXTENSIONS } from '../../../../rules/files.js';
import { fetchFileType, filePath } from '../../services/files';
import { saveFile } from '../../services/saveFile';
import { t } from '../../utils/i18n';
import { useAction } from '../useAction';

const UNSAFE_IN_FILE_NAME = /[\s"#%*./:<>?\\|]+/g;

// A visit's photos come without their `mime`, so the server is asked for it.
export function useSaveStoredFile({ fileKey, mime }, title) {
  const name = title.replace(UNSAFE_IN_FILE_NAME, ' ').trim() || t('File');
  const { run, busy } = useAction(async () => {
    const mimeType = mime ?? (await fetchFileType(fileKey));
    await saveFile({ path: filePath(fileKey), fileName: name + EXTENSIONS[mimeType], mimeType });
  });
  return { busy, save: () => run() };
}
