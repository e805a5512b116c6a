// A thread's cached history: { newestFirst, theyReadUpTo }. Its `seq` numbers are contiguous, so no
// message can be missing between two that are shown.

const PAGE_LENGTH = 50;

export const newestSeq = history => history?.newestFirst[0]?.seq ?? 0;

export const oldestSeq = history => history?.newestFirst.at(-1)?.seq ?? 1;

export const newestPageOf = history => ({
  ...history,
  newestFirst: history.newestFirst.slice(0, PAGE_LENGTH),
});

// Merges a page from the server into the cached history. If that leaves a gap, the older part is
// dropped and fetched again on scrolling.
export function mergePage(history, { items, theyReadUpTo = 0 }) {
  const known = [...(history?.newestFirst ?? []), ...items];
  const bySeq = new Map(known.map(message => [message.seq, message]));
  const newestFirst = [];
  for (let seq = Math.max(newestSeq(history), items[0]?.seq ?? 0); bySeq.has(seq); seq--) {
    newestFirst.push(bySeq.get(seq));
  }
  return { newestFirst, theyReadUpTo: Math.max(history?.theyReadUpTo ?? 0, theyReadUpTo) };
}

export function applyReadMark(history, { byFamily, upToSeq, readAt }, isFamily) {
  const isMarked = ({ seq, fromFamily }) => seq <= upToSeq && fromFamily !== byFamily;
  return {
    newestFirst: history.newestFirst.map(message =>
      isMarked(message) && !message.readAt ? { ...message, readAt } : message,
    ),
    theyReadUpTo: Math.max(history.theyReadUpTo, byFamily === isFamily ? 0 : upToSeq),
  };
}

// False if the server was restored from a backup, after which it reuses `seq` numbers.
export function isConsistentWith(history, { items }) {
  const newest = history?.newestFirst[0];
  if (!newest) return true;
  if (newest.seq > (items[0]?.seq ?? 0)) return false;
  return items.every(({ seq, id }) => seq !== newest.seq || id === newest.id);
}
