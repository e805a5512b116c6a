import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { withSystemDialog } from '../utils/systemDialog';
import { downloadTo } from './downloadTo';
import { downloadsFolder } from './localFiles';

// expo-file-system leaves these as they are in a file's address, where Android refuses them.
const UNSAFE_IN_URI = /[[\]^|]/g;

export async function saveFile({ path, fileName, mimeType }) {
  const file = new File(downloadsFolder(), fileName.replace(UNSAFE_IN_URI, '_'));
  if (file.exists) file.delete();
  await downloadTo(file, path);
  await withSystemDialog(() => shareAsync(file.uri, { mimeType }));
}

export async function saveText({ text, fileName, mimeType }) {
  const file = new File(downloadsFolder(), fileName);
  file.create({ overwrite: true });
  file.write(text);
  await withSystemDialog(() => shareAsync(file.uri, { mimeType }));
}
