// An appointment is upcoming while it is open and its day, in its clinic's time, is not over, or
// it was carried over midnight.
import { sql } from 'kysely';
import { carriedOverSince, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { dateIn, DAY } from '../../rules/calendar.js';
import { filterOnly } from '../database/planner-hints.js';
import { hasStatus, isCarriedOver } from './statuses.js';

// A condition on a query of appointments, as `a`. The bound on the start is there for the indexes.
export async function upcomingCondition(db) {
  const now = Date.now();
  const { rows: clinics } = await sql`select id, timezone from clinics`.execute(db);
  const ids = clinics.map(clinic => clinic.id);
  const todays = clinics.map(clinic => dateIn(clinic.timezone, now));
  const isAhead = sql`${hasStatus(OPEN_STATUSES)}
    and (a.date >= (${todays}::date[])[array_position(${ids}::uuid[], a.clinic_id)]
      or ${isCarriedOver(carriedOverSince(now))})`;
  return sql`a.starts_at > ${new Date(now - 2 * DAY)} and ${filterOnly(isAhead)}`;
}

// `column` names a child, a doctor or a clinic, such as "a.childId".
export async function hasUpcomingAppointment(db, column, id) {
  const found = await db
    .selectFrom('appointments as a')
    .select('a.id')
    .where(column, '=', id)
    .where(await upcomingCondition(db))
    .limit(1)
    .executeTakeFirst();
  return Boolean(found);
}
