// Files on this device. A picked file is { uri, name, mime, size, width, height }; one that is
// kept for later has `keptAs` in place of `uri`, since iOS moves the app's folder on an update.
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { newId } from '../utils/newId';
import { fileIsGone } from './ApiError';

const DOWNLOADS = 'downloads';

// Ours, and those in which the camera, the pickers and the manipulator leave their copies.
// eslint-disable-next-line catalog/no-loose-text -- folder names
const CACHE_FOLDERS = [DOWNLOADS, 'Camera', 'DocumentPicker', 'ImagePicker', 'ImageManipulator'];

function ensureFolder(folder) {
  folder.create({ idempotent: true, intermediates: true });
  return folder;
}

// Not in the cache, which the system may empty before an unsent photo has gone out.
const keptFolder = () => new Directory(Paths.document, 'kept');

export const downloadsFolder = () => ensureFolder(new Directory(Paths.cache, DOWNLOADS));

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

// The input of `useContentUri`: a file URI here, a Blob on the web.
export async function contentOf(file) {
  const found = locate(file);
  if (!found.exists) throw fileIsGone();
  return found.uri;
}

export async function toFormData(file) {
  const form = new FormData();
  form.append('file', { uri: await contentOf(file), name: 'upload', type: file.mime });
  return form;
}

// `content` is what `contentOf` or a download gives.
export const toDataUri = async (content, mime) =>
  `data:${mime};base64,${await new File(content).base64()}`;

export async function persistFile({ uri, ...metadata }) {
  const keptAs = newId();
  await new File(uri).copy(new File(ensureFolder(keptFolder()), keptAs));
  return { ...metadata, keptAs };
}

export const deleteLocalFile = async file => remove(locate(file));

export async function deleteAllLocalFiles() {
  [keptFolder(), ...CACHE_FOLDERS.map(name => new Directory(Paths.cache, name))].forEach(remove);
}

export const deleteDownloads = async () => remove(new Directory(Paths.cache, DOWNLOADS));
