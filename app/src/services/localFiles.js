// Files on this device. A picked file is { uri, name, mime, size, width, height }; one that is
// kept for later has `keptAs` in place of `uri`, since iOS moves the app's folder on an update.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { newId } from '../utils/newId';
import { fileIsGone } from './ApiError';

const DOWNLOADS = 'downloads';

// Ours, and those in which the camera, the pickers and the manipulator leave their copies.
const CACHE_FOLDERS = [DOWNLOADS, 'Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function created(folder) {
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

// Not in the cache, which the system may empty before an unsent photo has gone out.
const keptFolder = () => new Directory(Paths.document, 'kept');

export const downloadsFolder = () => created(new Directory(Paths.cache, DOWNLOADS));

const locate = file => (file.keptAs ? new File(keptFolder(), file.keptAs) : new File(file.uri));

function remove(entry) {
  if (entry.exists) entry.delete();
}

export async function inspectFile(uri, headLength) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  try {
    return { size: file.size, head: handle.readBytes(Math.min(headLength, file.size)) };
  } finally {
    handle.close();
  }
}

// What `useContentUri` shows: here an address, on the web a Blob.
export async function contentOf(file) {
  const found = locate(file);
  if (!found.exists) throw fileIsGone();
  return found.uri;
}

export async function formWith(file) {
  const form = new FormData();
  form.append('file', { uri: await contentOf(file), name: 'upload', type: file.mime });
  return form;
}

export async function keepFile({ uri, ...facts }) {
  const keptAs = newId();
  await new File(uri).copy(new File(created(keptFolder()), keptAs));
  return { ...facts, keptAs };
}

export const dropFile = async file => remove(locate(file));

export async function dropAllFiles() {
  [keptFolder(), ...CACHE_FOLDERS.map(name => new Directory(Paths.cache, name))].forEach(remove);
}
