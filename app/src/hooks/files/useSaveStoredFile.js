import { EXTENSIONS } from '../../../../rules/files.js';
import { filePath } from '../../services/files';
import { t } from '../../utils/i18n';
import { useSaveFile } from '../useSaveFile';

const UNSAFE_IN_FILE_NAME = /[\s"#%*./:<>?\\|]+/g;

export function useSaveStoredFile({ fileKey, mime }, title) {
  const { run, busy } = useSaveFile();
  const name = title.replace(UNSAFE_IN_FILE_NAME, ' ').trim() || t('File');
  const fileName = `${name}${EXTENSIONS[mime]}`;
  return { busy, save: () => run({ path: filePath(fileKey), fileName, mimeType: mime }) };
}
