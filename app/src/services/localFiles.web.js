import { clear, createStore, del, get, set } from 'idb-keyval';
import { newId } from '../utils/newId';
import { fileIsGone } from './ApiError';
import { readSession } from './deviceStorage';

// Clinic PCs are shared, so only a guardian's files outlive the tab.
const inThisTab = new Map();

let database;
const lasting = () => (database ??= createStore('files', 'kept'));

async function blobAt(uri) {
  const response = await fetch(uri).catch(() => null);
  return response?.blob();
}

export async function inspectFile(uri, headLength) {
  const blob = await blobAt(uri);
  return { size: blob.size, head: new Uint8Array(await blob.slice(0, headLength).arrayBuffer()) };
}

export async function contentOf({ uri, keptAs }) {
  const blob = await (keptAs ? (inThisTab.get(keptAs) ?? get(keptAs, lasting())) : blobAt(uri));
  if (!blob) throw fileIsGone();
  return blob;
}

export async function formWith(file) {
  const form = new FormData();
  form.append('file', await contentOf(file), 'upload');
  return form;
}

export async function keepFile({ uri, ...facts }) {
  const keptAs = newId();
  const blob = await contentOf({ uri });
  if ((await readSession())?.user.role === 'guardian') await set(keptAs, blob, lasting());
  else inThisTab.set(keptAs, blob);
  return { ...facts, keptAs };
}

export async function dropFile({ uri, keptAs }) {
  if (!keptAs) URL.revokeObjectURL(uri);
  else if (!inThisTab.delete(keptAs)) await del(keptAs, lasting());
}

export async function dropAllFiles() {
  inThisTab.clear();
  await clear(lasting());
}
