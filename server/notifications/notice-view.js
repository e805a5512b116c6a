import { KINDS } from './kinds/index.js';

const IDS = ['childId', 'appointmentId', 'conversationId', 'recordId'];

const idsOf = row => Object.fromEntries(IDS.filter(id => row[id]).map(id => [id, row[id]]));

// A row that was read with its child's present name uses that.
export const factsOf = row => ({
  ...idsOf(row),
  ...row.facts,
  ...(row.childName && { childName: row.childName }),
});

export function noticeView(row) {
  const { title, text, path, fields, toggle = null } = KINDS[row.kind];
  const facts = factsOf(row);
  return {
    id: row.id,
    kind: row.kind,
    createdAt: row.createdAt,
    ...idsOf(row),
    childName: facts.childName ?? null,
    title: title(facts),
    text: text(facts),
    path: path(facts),
    toggle,
    seen: Boolean(row.seenAt),
    ...fields?.(facts),
  };
}
