// A kept file lies in IndexedDB, which every tab shares and which outlives them. It is encrypted,
// and its `secret` is stored with its message: what a clinic PC's closed tab leaves is unreadable.
import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { bytesToHex, hexToBytes, managedNonce, randomBytes } from '@noble/ciphers/utils.js';
import { createStore, del, delMany, get, keys, set } from 'idb-keyval';
import { DAY } from '../../../rules/calendar.js';
import { newId } from '../utils/newId';
import { fileIsGone } from './ApiError';
import { forgetDownloads, outlivesTab } from './browserData';
import { readSession } from './deviceStorage';

const FAMILY_SHELF = 'family';
const TAB_SHELF_LIFE = 14 * DAY;

const kept = createStore('files', 'kept');

const cipherOf = secret => managedNonce(xchacha20poly1305)(hexToBytes(secret));

// A browser holds one family at a time, and beside it a doctor or a desk in each tab.
function shelfOf(user) {
  if (outlivesTab(user)) return FAMILY_SHELF;
  if (!sessionStorage.getItem('shelf')) sessionStorage.setItem('shelf', newId());
  return sessionStorage.getItem('shelf');
}

async function dropWhere(matches) {
  const names = await keys(kept);
  await delMany(
    names.filter(name => matches(...name.split('/'))),
    kept,
  );
}

const isLeftBehind = (shelf, keptAt) =>
  shelf !== FAMILY_SHELF && Date.now() - keptAt > TAB_SHELF_LIFE;

async function blobAt(uri) {
  const response = await fetch(uri).catch(() => null);
  return response?.blob();
}

async function keptBlob({ keptAs, secret, mime }) {
  const sealed = await get(keptAs, kept);
  return sealed && new Blob([cipherOf(secret).decrypt(sealed)], { type: mime });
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

export async function formWith(file) {
  const form = new FormData();
  form.append('file', await contentOf(file), 'upload');
  return form;
}

export async function keepFile({ uri, ...facts }) {
  const { user } = await readSession();
  const keptAs = [shelfOf(user), Date.now(), newId()].join('/');
  const secret = bytesToHex(randomBytes(32));
  const bytes = new Uint8Array(await (await contentOf({ uri })).arrayBuffer());
  await dropWhere(isLeftBehind);
  await set(keptAs, cipherOf(secret).encrypt(bytes), kept);
  return { ...facts, keptAs, secret };
}

export const dropFile = async ({ uri, keptAs }) =>
  keptAs ? del(keptAs, kept) : URL.revokeObjectURL(uri);

export async function dropAllFiles(user) {
  await Promise.all([dropWhere(shelf => shelf === shelfOf(user)), forgetDownloads(user)]);
}
