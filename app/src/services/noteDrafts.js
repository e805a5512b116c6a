// A doctor's unsaved notes, one for each child. A draft is the form's values, with its `file`,
// the `childName` and, once it has been sent, its `lastTry`.
import { deleteLocalFile } from './localFiles';
import { UNSENT } from './personalStore';

const PREFIX = `${UNSENT}note:`;

export const readNoteDraft = async (store, childId) =>
  JSON.parse(await store.getItem(PREFIX + childId));

export async function readNoteDrafts(store) {
  const childIds = (await store.keys(PREFIX)).map(key => key.slice(PREFIX.length));
  return Promise.all(
    childIds.map(async childId => ({ ...(await readNoteDraft(store, childId)), childId })),
  );
}

export const writeNoteDraft = (store, childId, draft) =>
  store.setItem(PREFIX + childId, JSON.stringify(draft));

export async function removeNoteDraft(store, childId, file) {
  await store.removeItem(PREFIX + childId);
  if (file?.keptAs) await deleteLocalFile(file);
}
