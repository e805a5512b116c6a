import { sql } from 'kysely';
import { looksLikeOneChild, withDayAndMonthSwapped } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { changeAccess } from '../access/gate.js';
import { peopleAmong } from '../access/ways-in.js';
import { selectChildren } from '../children/children.js';
import { isRestorable } from '../guardians/misplaced-children.js';
import { guardiansWith, selectGuardians } from '../guardians/search.js';
import { readPhone } from '../users/phone.js';

const MAX_PAIRS = 100;
const MAX_MATCHES = 10;

// The ids of the latest pairs of `children` and of `families`, the earlier entry first.
export async function findPossibleDuplicates(context) {
  const found = { hasMore: false, isComplete: await context.compareEntries() };
  for (const kind of ['children', 'families']) {
    const { rows } = await sql`
        select id, other_id from possible_duplicates where kind = ${kind} and not is_dismissed
        order by since desc limit ${sql.lit(MAX_PAIRS + 1)}`.execute(context.db);
    found[kind] = rows.slice(0, MAX_PAIRS).map(({ id, otherId }) => [id, otherId]);
    found.hasMore ||= rows.length > MAX_PAIRS;
  }
  return found;
}

const isPair = ids => sql`id = any(${ids}) and other_id = any(${ids})`;

// `areTwo` is false to take that back. It takes turns with merges, which must see it.
export const tellChildrenApart = (context, actor, childIds, { areTwo }) =>
  changeAccess(context, async trx => {
    const [childId, otherId] = childIds.toSorted();
    for (const id of childIds) await requireChild(trx, actor, id, 'register');
    if (areTwo) {
      await sql`insert into distinct_children values (${childId}, ${otherId})
        on conflict do nothing`.execute(trx);
      await sql`delete from possible_duplicates where ${isPair(childIds)}`.execute(trx);
    } else {
      await sql`delete from distinct_children
        where child_id = ${childId} and other_id = ${otherId}`.execute(trx);
      await sql`insert into uncompared_entries values (${childId})`.execute(trx);
    }
    const action = areTwo ? 'child.told_apart' : 'child.no_longer_told_apart';
    await audit(trx, actor, action, { childId, subjectId: otherId });
  });

export async function tellFamiliesApart(db, guardianIds) {
  await sql`update possible_duplicates set is_dismissed = true
    where kind = 'families' and ${isPair(guardianIds)}`.execute(db);
}

// The children with this birth date and a name like this one whose family deleted its account.
export async function restorableChildrenLike(db, { fullName, dateOfBirth }) {
  const { rows } = await sql`
    select * from children where date_of_birth = ${dateOfBirth} and ${isRestorable}`.execute(db);
  const entry = { searchName: searchKey(fullName), dateOfBirth };
  const found = rows.filter(child => looksLikeOneChild(entry, child));
  const families = await peopleAmong(
    db,
    found.map(child => child.guardianId),
  );
  return found.map(child => ({
    id: child.id,
    fullName: child.fullName,
    dateOfBirth,
    guardianName: families.get(child.guardianId).fullName,
  }));
}

// The children that one who is about to be entered looks like.
export async function childrenLike(db, { fullName, dateOfBirth, guardianId }) {
  const entry = { searchName: searchKey(fullName), dateOfBirth, guardianId };
  const dates = [dateOfBirth, withDayAndMonthSwapped(dateOfBirth)];
  const candidates = await selectChildren(db)
    .where(sql`(date_of_birth = any(${dates}) or guardian_id = ${guardianId ?? null})`)
    .execute();
  return candidates.filter(child => looksLikeOneChild(entry, child)).slice(0, MAX_MATCHES);
}

// The ids of the families with this address, phone number or name, in that order.
export async function familiesLike({ db, settings }, { fullName, email, phone }) {
  const number = readPhone(phone, settings);
  const byContact = Object.entries({ email, phone: number, secondPhone: number })
    .filter(([, given]) => given)
    .map(([column, value]) => guardiansWith(db, column, value));
  const byName = selectGuardians(db)
    .select('id')
    .where('searchName', '=', searchKey(fullName) || null);
  const ids = [];
  for (const query of [...byContact, byName]) {
    const found = await query.limit(MAX_MATCHES).execute();
    ids.push(...found.map(({ id }) => id));
  }
  return [...new Set(ids)].slice(0, MAX_MATCHES);
}
