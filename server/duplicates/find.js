import { sql } from 'kysely';
import { looksLikeOneChild } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { selectChildren } from '../children/children.js';
import { guardiansWith } from '../guardians/search.js';
import { readPhone } from '../users/phone.js';

const MAX_PAIRS = 100;
const MAX_MATCHES = 10;

// Only children who share a key are compared, so the work grows with the register and not with its
// square. Doubles share their birth date and a word of the name, or their family and whole name.
const candidatePairs = sql`
  with keyed as (
    select id, unnest(array(
      select date_of_birth || ' ' || word from unnest(string_to_array(search_name, ' ')) word
    ) || (guardian_id || search_name)) as key
    from children where deleted_at is null
  ), groups as (
    select array_agg(id) as ids from keyed group by key having count(*) > 1
  )
  select distinct one.id as one, other.id as other
  from groups, unnest(ids) one (id), unnest(ids) other (id)
  where one.id < other.id
    and not exists (select from distinct_children where child_id = one.id and other_id = other.id)`;

// Pairs of children, the earlier entry first, and the latest pair first.
export async function findLikelyDoubles(db) {
  const { rows: pairs } = await candidatePairs.execute(db);
  const ids = [...new Set(pairs.flatMap(({ one, other }) => [one, other]))];
  const rows = await selectChildren(db)
    .where(sql`id = any(${ids})`)
    .execute();
  const children = new Map(rows.map(child => [child.id, child]));
  const doubles = pairs
    .map(({ one, other }) => [children.get(one), children.get(other)])
    .filter(([one, other]) => one && other && looksLikeOneChild(one, other))
    .map(pair => pair.sort((one, other) => one.createdAt - other.createdAt))
    .sort(
      (one, other) => other[1].createdAt - one[1].createdAt || one[1].id.localeCompare(other[1].id),
    );
  return { pairs: doubles.slice(0, MAX_PAIRS), hasMore: doubles.length > MAX_PAIRS };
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
