import { get, set } from 'idb-keyval';
import { api } from './api';
import { downloads, outlivesTab } from './browserData';
import { readSession } from './deviceStorage';

const fetchBlob = path => api.get(path, undefined, { responseType: 'blob', timeout: 0 });

const noCopy = () => undefined;

// A stored file never changes, so a family's copy is reused until sign-out. Nothing is cached for
// staff, or when the browser's storage is full or disabled.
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
