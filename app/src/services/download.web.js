import { get, set } from 'idb-keyval';
import { api } from './api';
import { downloads, outlivesTab } from './browserData';
import { readSession } from './deviceStorage';

const fetchBlob = path => api.get(path, undefined, { responseType: 'blob', timeout: 0 });

const noCopy = () => undefined;

// A stored file never changes, so a family's copy serves until sign-out, also offline. A clinic's
// PC keeps none, and neither does a browser whose storage is full or switched off.
export async function download(path, name) {
  const reader = await readSession();
  if (!reader || !outlivesTab(reader.user)) return fetchBlob(path);
  const key = `${reader.user.id}/${name}`;
  const copy = await get(key, downloads).catch(noCopy);
  if (copy) return copy;
  const blob = await fetchBlob(path);
  const isStillSignedIn = (await readSession())?.token === reader.token;
  if (isStillSignedIn) await set(key, blob, downloads).catch(noCopy);
  return blob;
}
