import { sql } from 'kysely';
import { looksLikeOneChild } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { selectChildren } from '../children/children.js';
import { byId } from '../database/batching.js';
import { guardiansWith } from '../guardians/search.js';
import { readPhone } from '../users/phone.js';

const MAX_PAIRS = 100;
const MAX_MATCHES = 10;

// Only children who share a key are compared, so the work grows with the register and not with its
// square. Doubles share their birth date and a word of the name, or their family and whole name.
const candidateGroups = sql`
  with groups as (
    select array_agg(id) as ids
    from children, unnest(string_to_array(search_name, ' ')) word
    where deleted_at is null group by date_of_birth, word having count(*) > 1
    union all
    select array_agg(id) from children
    where deleted_at is null group by guardian_id, search_name having count(*) > 1
  )
  select (
    select json_agg(json_build_object('id', id, 'guardianId', guardian_id,
      'searchName', search_name, 'dateOfBirth', date_of_birth, 'createdAt', created_at)
      order by created_at, id)
    from children where id = any(ids)) as members
  from groups`;

const pairKey = ids => ids.toSorted().join();

// Pairs of children, the earlier entry first, and the latest pair first.
export async function findLikelyDoubles(db) {
  const { rows: groups } = await candidateGroups.execute(db);
  const toldApart = await db.selectFrom('distinctChildren').selectAll().execute();
  const seen = new Set(toldApart.map(({ childId, otherId }) => pairKey([childId, otherId])));
  const doubles = [];
  for (const { members } of groups) {
    for (const [index, later] of members.entries()) {
      const alike = members.slice(0, index).filter(earlier => looksLikeOneChild(earlier, later));
      for (const ids of alike.map(earlier => [earlier.id, later.id])) {
        if (!seen.has(pairKey(ids))) doubles.push({ ids, at: Date.parse(later.createdAt) });
        seen.add(pairKey(ids));
      }
    }
  }
  const shown = doubles.sort((one, other) => other.at - one.at).slice(0, MAX_PAIRS);
  const children = await selectChildren(db)
    .where(sql`id = any(${shown.flatMap(({ ids }) => ids)})`)
    .execute()
    .then(byId);
  const pairs = shown.map(({ ids }) => ids.map(id => children.get(id)));
  return { pairs: pairs.filter(pair => pair.every(Boolean)), hasMore: doubles.length > MAX_PAIRS };
}

export const markDistinct = (context, actor, childIds) =>
  context.transaction(async trx => {
    const [childId, otherId] = childIds.toSorted();
    for (const id of childIds) await requireChild(trx, actor, id, 'register');
    await sql`insert into distinct_children values (${childId}, ${otherId})
      on conflict do nothing`.execute(trx);
    await audit(trx, actor, 'child.told_apart', { childId, subjectId: otherId });
  });

// The children that one who is about to be entered looks like.
export async function childrenLike(db, { fullName, dateOfBirth, guardianId }) {
  const entry = { searchName: searchKey(fullName), dateOfBirth, guardianId };
  const candidates = await selectChildren(db)
    .where(sql`(date_of_birth = ${dateOfBirth} or guardian_id = ${guardianId ?? null})`)
    .execute();
  return candidates.filter(child => looksLikeOneChild(entry, child)).slice(0, MAX_MATCHES);
}

// The ids of the families with this address, phone number or name, in that order.
export async function familiesLike({ db, settings }, { fullName, email, phone }) {
  const number = readPhone(phone, settings);
  const wanted = { email, phone: number, secondPhone: number, searchName: searchKey(fullName) };
  const ids = [];
  for (const [column, value] of Object.entries(wanted).filter(([, given]) => given)) {
    const found = await guardiansWith(db, column, value).limit(MAX_MATCHES).execute();
    ids.push(...found.map(({ id }) => id));
  }
  return [...new Set(ids)].slice(0, MAX_MATCHES);
}
