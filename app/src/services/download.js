import { File } from 'expo-file-system';
import { newId } from '../utils/newId';
import { authHeaders } from './api';
import { fileIsGone, unreachable } from './ApiError';
import { downloadsFolder } from './localFiles';
import { serverUrl } from './serverUrl';

// A stored file never changes, so its local copy is reused until sign-out. It is downloaded under a
// temporary name, because Android leaves a partial file when a download fails.
export async function download(path, name) {
  const copy = new File(downloadsFolder(), name);
  if (copy.exists) return copy.uri;
  const part = new File(downloadsFolder(), newId());
  try {
    await File.downloadFileAsync(serverUrl + path, part, { headers: authHeaders() });
    await part.move(copy, { overwrite: true });
  } catch (error) {
    if (part.exists) part.delete();
    throw /status:? 40[34]/.test(error.message) ? fileIsGone() : unreachable();
  }
  return copy.uri;
}
