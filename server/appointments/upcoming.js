import { dateIn, earliestToday } from '../../rules/calendar.js';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { hasStatus } from './statuses.js';

// Whether a child, a doctor or a clinic has an open visit of today or later, in clinic time.
export async function hasUpcomingAppointment(db, column, id) {
  const now = Date.now();
  const lastDays = await db
    .selectFrom('appointments as a')
    .innerJoin('clinics', 'clinics.id', 'a.clinicId')
    .select(({ fn }) => ['timezone', fn.max('a.date').as('date')])
    .where(column, '=', id)
    .where('a.date', '>=', earliestToday(now))
    .where(hasStatus(OPEN_STATUSES))
    .groupBy('timezone')
    .execute();
  return lastDays.some(({ date, timezone }) => date >= dateIn(timezone, now));
}
