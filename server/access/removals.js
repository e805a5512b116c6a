// A guardian who was taken off a child is remembered, so that nothing but a new invitation to that
// child brings them back.
import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';

// Oldest first. `removedOn` is the day at the practice.
export async function removalsFrom(db, childIds) {
  const { rows } = await sql`
    select *, (select min(timezone) from clinics) as timezone from removals
    where child_id = any(${childIds}) order by removed_at, guardian_id`.execute(db);
  return rows.map(row => ({ ...row, removedOn: dateIn(row.timezone ?? 'UTC', row.removedAt) }));
}

export const removalView = ({ fullName, removedOn }) => ({ fullName, removedOn });

// A new entry or account with the same address is the same person.
export const isRemovalOf = (removal, { id, email }) =>
  removal.guardianId === id || Boolean(email && removal.email === email);

export const rememberRemoval = (trx, childId, { id, fullName, email }) =>
  sql`
    insert into removals values (${childId}, ${id}, ${fullName},
      case when not exists (
        select from guardianships join users on users.id = guardian_id
        where child_id = ${childId} and email = ${email}) then ${email} end,
      ${new Date(Date.now())})
    on conflict do nothing`.execute(trx);

export const forgetRemoval = (trx, childIds, { id, email }) =>
  sql`delete from removals
    where child_id = any(${childIds}) and (guardian_id = ${id} or email = ${email})`.execute(trx);
