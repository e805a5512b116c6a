import { File } from 'expo-file-system';
import { newId } from '../utils/newId';
import { downloadTo } from './downloadTo';
import { downloadsFolder } from './localFiles';

// A stored file never changes, so its local copy is reused until sign-out. It is downloaded under a
// temporary name, because Android leaves a partial file when the app is closed meanwhile.
export async function download(path, name) {
  const copy = new File(downloadsFolder(), name);
  if (copy.exists) return copy.uri;
  const part = new File(downloadsFolder(), newId());
  await downloadTo(part, path);
  await part.move(copy, { overwrite: true });
  return copy.uri;
}
