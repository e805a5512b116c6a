// A thread's draft is { text, files }. A file is kept on the device from the moment it is chosen.
import { deleteLocalFile } from '../localFiles';
import { UNSENT } from '../personalStore';
import { unsent } from './unsent';

const TEXT_PREFIX = `${UNSENT}draft:`;
const FILE_PREFIX = `${UNSENT}draft-file:`;

export const EMPTY_DRAFT = { text: '', files: [] };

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
  // 2.0.0 saved one file, not a list.
  await read(FILE_PREFIX, json => ({ files: [JSON.parse(json)].flat() }));
  return drafts;
}

// A failed save is ignored so that typing goes on. Sending reports a disk that is still full.
const save = (store, key, text) =>
  (text ? store.setItem(key, text) : store.removeItem(key)).catch(() => {});

// Changes the `text`, the `files` or both. A file that it lets go of stays on the device.
export function changeDraft(store, thread, changes) {
  const draft = { ...draftOf(thread), ...changes };
  unsent.setState(({ drafts }) => ({ drafts: { ...drafts, [thread]: draft } }));
  if ('text' in changes) save(store, TEXT_PREFIX + thread, draft.text);
  if ('files' in changes) {
    save(store, FILE_PREFIX + thread, draft.files.length > 0 && JSON.stringify(draft.files));
  }
}

export const saveDraft = (store, thread, text) => changeDraft(store, thread, { text });

// Takes these files out of the draft, and off the device.
export function removeDraftFiles(store, thread, files) {
  changeDraft(store, thread, {
    files: draftOf(thread).files.filter(file => !files.includes(file)),
  });
  for (const file of files) deleteLocalFile(file).catch(() => {});
}

export function discardDraft(store, thread) {
  saveDraft(store, thread, '');
  removeDraftFiles(store, thread, draftOf(thread).files);
}

// What `into` already holds stays, and comes first.
export function moveDraft(store, from, into) {
  const [moved, kept] = [draftOf(from), draftOf(into)];
  const text = [kept.text, moved.text].filter(Boolean).join('\n');
  changeDraft(store, into, { text, files: [...kept.files, ...moved.files] });
  changeDraft(store, from, EMPTY_DRAFT);
}
