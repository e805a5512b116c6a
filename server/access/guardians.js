// Who a child's guardians are. Access and the recipients of every notice both start here.
import { sql } from 'kysely';
import { isAccount } from './families.js';

// A SQL array. `childId` is a value, or a `sql.ref` to a column of the outer query.
export const guardianIdsOf = childId =>
  sql`array(select guardian_id from guardianships guarded where guarded.child_id = ${childId})`;

// A SQL array, with deleted children too.
export const childIdsOf = guardianId =>
  sql`array(select child_id from guardianships guarded where guarded.guardian_id = ${guardianId})`;

// The children whom the desk has under this guardian: theirs, and those that await an invitation.
export const registeredChildIdsOf = guardianId =>
  sql`(${childIdsOf(guardianId)} || array(
    select id from children registered where registered.guardian_id = ${guardianId}))`;

// A column for any query that has a child's id in `column`. The access checks read it.
export const guardianIdsColumn = column => guardianIdsOf(sql.ref(column)).as('guardianIds');

// Each of `links` is `{ childId, guardianId, addedBy, approvedBy? }`. One that exists stays as it is.
export async function addGuardianships(db, links) {
  const column = name => sql`${links.map(link => link[name] ?? null)}::uuid[]`;
  await sql`
    insert into guardianships (child_id, guardian_id, added_by, approved_by, since)
    select *, ${new Date(Date.now())}::timestamptz from unnest(
      ${column('childId')}, ${column('guardianId')}, ${column('addedBy')}, ${column('approvedBy')})
    on conflict do nothing`.execute(db);
}

// A SQL condition. A family that only the desk keeps is a contact, and cannot sign in.
export const hasGuardianOnApp = childId => sql`exists (
  select from guardianships guarded join users holder on holder.id = guarded.guardian_id
  where guarded.child_id = ${childId} and ${isAccount('holder')})`;

// A child's guardians as users, with their link: those on the app first, and then the earliest.
export const guardiansOfChild = (db, childId) =>
  db
    .selectFrom('guardianships as link')
    .innerJoin('users', 'users.id', 'link.guardianId')
    .selectAll('users')
    .select(['link.addedBy', 'link.approvedBy', 'link.since'])
    .where('link.childId', '=', childId)
    .orderBy(isAccount(), 'desc')
    .orderBy('link.since')
    .orderBy('users.id')
    .execute();
