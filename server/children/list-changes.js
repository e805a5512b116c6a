// The history of a child's allergies and medicines: who added or removed each.
import { sql } from 'kysely';
import { listEdits } from '../../rules/list-edits.js';

const LISTS = ['allergies', 'medicines'];

function changesOf({ before = {}, after }) {
  return LISTS.flatMap(list => {
    const { add, remove } = listEdits(before[list] ?? [], after[list] ?? []);
    const as = change => item => ({ childId: after.id, list, item, change });
    return [...remove.map(as('removed')), ...add.map(as('added'))];
  });
}

// Each of `children` is `{ before, after }`, and a new child has no `before`. Gives whether any list
// changed.
export async function recordListChanges(trx, actor, children) {
  const changes = children.flatMap(changesOf);
  if (changes.length === 0) return false;
  const column = name => changes.map(change => change[name]);
  await sql`
    insert into list_changes (child_id, list, item, change, author_id, author_role, at)
    select *, ${actor.id}::uuid, ${actor.role}::text, ${new Date(Date.now())}::timestamptz
    from unnest(${column('childId')}::uuid[], ${column('list')}::text[], ${column('item')}::text[],
      ${column('change')}::text[])`.execute(trx);
  return true;
}

// When the family puts back an item that it took off, the item stays its first author's. Otherwise a
// second removal would no longer show that a doctor had added it.
const isPutBack = (earlier, { authorRole }) =>
  authorRole === 'guardian' &&
  earlier?.removed?.authorRole === 'guardian' &&
  earlier.added?.authorRole === 'doctor';

// One entry for each item that is or was on a list, the latest change first. An item that was
// listed before the history began has no `added`. An item that is on the list now has no `removed`,
// since a merge can bring a removed item back.
export async function listHistoryOf(db, childId) {
  const { rows } = await sql`
    select list, item, change, at, author_id, author_role, users.full_name as author_name,
      lower(item) in (
        select lower(listed) from unnest(case list when 'allergies' then allergies else medicines end) listed
      ) as is_listed
    from list_changes join users on users.id = author_id join children on children.id = child_id
    where child_id = ${childId} order by seq`.execute(db);
  const entries = new Map();
  for (const { list, item, change, isListed, ...byWhom } of rows) {
    const key = `${list}:${item.toLowerCase()}`;
    const earlier = entries.get(key);
    entries.delete(key);
    const added = change === 'added' && !isPutBack(earlier, byWhom) ? byWhom : earlier?.added;
    const removed = change === 'removed' ? byWhom : null;
    entries.set(key, { list, item, added: added ?? null, removed, isListed });
  }
  return [...entries.values()]
    .map(({ isListed, ...entry }) => (isListed ? { ...entry, removed: null } : entry))
    .reverse();
}

export const moveListChanges = (trx, fromId, intoId) =>
  sql`update list_changes set child_id = ${intoId} where child_id = ${fromId}`.execute(trx);
