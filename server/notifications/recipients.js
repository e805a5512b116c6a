import { sql } from 'kysely';
import { batchedOn, byId } from '../database/batching.js';
import { anyId } from '../database/planner-hints.js';

// An imported family gets no mail until the desk invites it.
const loadPerson = batchedOn(async (db, ids) => {
  const { rows } = await sql`
    select id, role, case when not imported then email end as email, email_proven_at, notifications,
      language
    from users
    where id = ${anyId(ids)} and active and deleted_at is null`.execute(db);
  return byId(rows);
});

// Those of these users who can still be told something.
export async function recipientsOf(db, userIds) {
  return (await Promise.all(userIds.map(id => loadPerson(db, id)))).filter(Boolean);
}

// A desk has no shared mailbox, and watches the app all day.
export const takesMail = (person, { toggle }) =>
  Boolean(person.email) && person.role !== 'staff' && person.notifications[toggle] !== false;
