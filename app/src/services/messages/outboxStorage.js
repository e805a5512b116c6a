import { UNSENT } from '../personalStore.js';

const PREFIX = `${UNSENT}message:`;
const VERSION = 2;

const inOrderWritten = (a, b) => a.order - b.order || (a.clientId < b.clientId ? -1 : 1);

// Version 1 carried only pictures, and did not record whether a message had left the device.
const fromVersion1 = ({ image, ...entry }) => ({ ...entry, file: image, mayHaveArrived: true });

// An entry that is damaged, or written by a later version, is skipped but not deleted.
function parse(text) {
  try {
    const { version, entry } = JSON.parse(text);
    if (version === 1) return [fromVersion1(entry)];
    return version === VERSION ? [entry] : [];
  } catch {
    return [];
  }
}

export const isOutboxKey = key => key.includes(PREFIX);

// Each message has a key of its own, so two tabs never overwrite each other's.
export const outboxStorage = store => ({
  async readAll() {
    const texts = await Promise.all((await store.keys(PREFIX)).map(store.getItem));
    return texts.flatMap(parse).sort(inOrderWritten);
  },
  read: async clientId => parse(await store.getItem(PREFIX + clientId))[0],
  write: entry =>
    store.setItem(PREFIX + entry.clientId, JSON.stringify({ version: VERSION, entry })),
  remove: clientId => store.removeItem(PREFIX + clientId),
});
