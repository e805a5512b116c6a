// What the web twins of deviceStorage, download and localFiles share.
import { clear, createStore } from 'idb-keyval';

// Clinic PCs are shared, so only a guardian's data outlives the tab.
export const outlivesTab = user => user.role === 'guardian';

// The files that the signed-in family has seen.
export const downloads = createStore('downloads', 'files');

export async function forgetDownloads(user) {
  if (outlivesTab(user)) await clear(downloads);
}
