// A thread's cached history: { newestFirst, theyReadUpTo, readUpTo, seenUpTo }. Its `seq` numbers
// are contiguous, so no message can be missing between two that are shown. `readUpTo` is this
// person's mark on the server, and `seenUpTo` the one on this device, which is ahead while offline.

const PAGE_LENGTH = 50;

export const newestSeq = history => history?.newestFirst[0]?.seq ?? 0;

export const oldestSeq = history => history?.newestFirst.at(-1)?.seq ?? 1;

export const newestPageOf = history => ({
  ...history,
  newestFirst: history.newestFirst.slice(0, PAGE_LENGTH),
});

// The later of two marks, either of which may be unknown.
const later = (one, other) => (one === undefined || other > one ? other : one);

// Merges a page from the server into the cached history. If that leaves a gap, the older part is
// dropped and fetched again on scrolling.
export function mergePage(history, { items, theyReadUpTo = 0, readUpTo }) {
  const known = [...(history?.newestFirst ?? []), ...items];
  const bySeq = new Map(known.map(message => [message.seq, message]));
  const newestFirst = [];
  for (let seq = Math.max(newestSeq(history), items[0]?.seq ?? 0); bySeq.has(seq); seq--) {
    newestFirst.push(bySeq.get(seq));
  }
  return {
    ...history,
    newestFirst,
    readUpTo: later(history?.readUpTo, readUpTo),
    theyReadUpTo: later(history?.theyReadUpTo, theyReadUpTo),
  };
}

const isFamily = user => user.role === 'guardian';

// The practice reads as one, and each guardian for themselves.
export const isOwnMark = ({ byFamily, readerId }, user) =>
  isFamily(user) ? readerId === user.id : !byFamily;

export function applyReadMark(history, mark, user) {
  if (isOwnMark(mark, user)) return { ...history, readUpTo: later(history.readUpTo, mark.upToSeq) };
  if (mark.byFamily === isFamily(user)) return history;
  return { ...history, theyReadUpTo: later(history.theyReadUpTo, mark.upToSeq) };
}

// How far this person has read.
export const readSeqOf = history => later(history?.seenUpTo, history?.readUpTo) ?? 0;

// Oldest first. For a guardian, another guardian's messages count too.
export function unreadIn(history, user) {
  const readSeq = readSeqOf(history);
  const isToRead = message => (isFamily(user) ? message.senderId !== user.id : message.fromFamily);
  return (history?.newestFirst ?? []).filter(one => one.seq > readSeq && isToRead(one)).reverse();
}

export const hasUnsentMark = history => history?.seenUpTo > (history?.readUpTo ?? 0);

// False if the server was restored from a backup, after which it reuses `seq` numbers.
export function isConsistentWith(history, { items }) {
  const newest = history?.newestFirst[0];
  if (!newest) return true;
  if (newest.seq > (items[0]?.seq ?? 0)) return false;
  return items.every(({ seq, id }) => seq !== newest.seq || id === newest.id);
}
