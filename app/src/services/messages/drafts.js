// A thread's draft is { text, file }. The file is kept on the device from the moment it is chosen.
import { deleteLocalFile } from '../localFiles';
import { UNSENT } from '../personalStore';
import { unsent } from './unsent';

const TEXT_PREFIX = `${UNSENT}draft:`;
const FILE_PREFIX = `${UNSENT}draft-file:`;

export const EMPTY_DRAFT = { text: '', file: null };

export const draftOf = thread => unsent.getState().drafts[thread] ?? EMPTY_DRAFT;

export async function readDrafts(store) {
  const drafts = {};
  async function read(prefix, partOf) {
    for (const key of await store.keys(prefix)) {
      const saved = await store.getItem(key);
      const thread = key.slice(prefix.length);
      if (saved) drafts[thread] = { ...EMPTY_DRAFT, ...drafts[thread], ...partOf(saved) };
    }
  }
  await read(TEXT_PREFIX, text => ({ text }));
  await read(FILE_PREFIX, json => ({ file: JSON.parse(json) }));
  return drafts;
}

// A failed save is ignored so that typing goes on. Sending reports a disk that is still full.
const save = (store, key, text) =>
  (text ? store.setItem(key, text) : store.removeItem(key)).catch(() => {});

// Changes the `text`, the `file` or both. A file that it lets go of stays on the device.
export function changeDraft(store, thread, changes) {
  const draft = { ...draftOf(thread), ...changes };
  unsent.setState(({ drafts }) => ({ drafts: { ...drafts, [thread]: draft } }));
  if ('text' in changes) save(store, TEXT_PREFIX + thread, draft.text);
  if ('file' in changes)
    save(store, FILE_PREFIX + thread, draft.file && JSON.stringify(draft.file));
}

export const saveDraft = (store, thread, text) => changeDraft(store, thread, { text });

// Like `changeDraft`, but the draft's earlier file is deleted.
export function replaceDraft(store, thread, changes) {
  const { file } = draftOf(thread);
  changeDraft(store, thread, { file: null, ...changes });
  if (file) deleteLocalFile(file).catch(() => {});
}

export const discardDraft = (store, thread) => replaceDraft(store, thread, EMPTY_DRAFT);
