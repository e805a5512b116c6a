// Unsent attachments are stored in IndexedDB, which all tabs share and which outlives them. Each is
// encrypted with a `secret` stored in its outbox entry, so a staff tab leaves nothing readable once
// it is closed.
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { DAY } from '../../../rules/calendar.js';
import { loadCipher } from '../utils/lazyCipher';
import { newId } from '../utils/newId';
import { fileIsGone } from './ApiError';
import { forgetDownloads, outlivesTab } from './browserData';
import { readSession } from './deviceStorage';

const FAMILY_NAMESPACE = 'family';
const TAB_FILE_MAX_AGE = 14 * DAY;

const kept = createStore('files', 'kept');

// A browser has one family's session, shared by its tabs, while each staff session has its own tab
// and so its own namespace.
function namespaceOf(user) {
  if (outlivesTab(user)) return FAMILY_NAMESPACE;
  if (!sessionStorage.getItem('shelf')) sessionStorage.setItem('shelf', newId());
  return sessionStorage.getItem('shelf');
}

async function deleteWhere(matches) {
  const names = await keys(kept);
  await delMany(
    names.filter(name => matches(...name.split('/'))),
    kept,
  );
}

const isExpired = (namespace, keptAt) =>
  namespace !== FAMILY_NAMESPACE && Date.now() - keptAt > TAB_FILE_MAX_AGE;

async function blobAt(uri) {
  const response = await fetch(uri).catch(() => null);
  return response?.blob();
}

async function keptBlob({ keptAs, secret, mime }) {
  const { cipherOf } = await loadCipher();
  const encrypted = await get(keptAs, kept);
  return encrypted && new Blob([cipherOf(secret).decrypt(encrypted)], { type: mime });
}

export async function inspectFile(uri, headLength) {
  const blob = await blobAt(uri);
  return { size: blob.size, head: new Uint8Array(await blob.slice(0, headLength).arrayBuffer()) };
}

export async function contentOf(file) {
  const blob = await (file.keptAs ? keptBlob(file) : blobAt(file.uri));
  if (!blob) throw fileIsGone();
  return blob;
}

export async function toFormData(file) {
  const form = new FormData();
  form.append('file', await contentOf(file), 'upload');
  return form;
}

export const toDataUri = content =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(fileIsGone());
    reader.readAsDataURL(content);
  });

export async function persistFile({ uri, ...metadata }) {
  const { user } = await readSession();
  const keptAs = [namespaceOf(user), Date.now(), newId()].join('/');
  const { cipherOf, newSecret } = await loadCipher();
  const secret = newSecret();
  const bytes = new Uint8Array(await (await contentOf({ uri })).arrayBuffer());
  await deleteWhere(isExpired);
  await set(keptAs, cipherOf(secret).encrypt(bytes), kept);
  return { ...metadata, keptAs, secret };
}

export const deleteLocalFile = async ({ uri, keptAs }) =>
  keptAs ? del(keptAs, kept) : URL.revokeObjectURL(uri);

export async function deleteAllLocalFiles(user) {
  await Promise.all([
    deleteWhere(namespace => namespace === namespaceOf(user)),
    forgetDownloads(user),
  ]);
}

export const deleteDownloads = () => forgetDownloads({ role: 'guardian' });
