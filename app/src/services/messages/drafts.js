import { UNSENT } from '../personalStore';
import { unsent } from './unsent';

const PREFIX = `${UNSENT}draft:`;

export async function readDrafts(store) {
  const read = async key => [key.slice(PREFIX.length), await store.getItem(key)];
  return Object.fromEntries(await Promise.all((await store.keys(PREFIX)).map(read)));
}

export function saveDraft(store, thread, text) {
  unsent.setState(({ drafts }) => ({ drafts: { ...drafts, [thread]: text } }));
  const saving = text ? store.setItem(PREFIX + thread, text) : store.removeItem(PREFIX + thread);
  // A failed draft save is ignored so that typing goes on. Sending reports a disk that is still
  // full.
  saving.catch(() => {});
}
