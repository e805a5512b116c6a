// Reads a doctor's day, in one statement, in the form that rules/breaks.js describes.
import { sql } from 'kysely';
import {
  carriedOverSince,
  OPEN_STATUSES,
  QUEUED_STATUSES,
} from '../../rules/appointment-status.js';
import { periodsOn } from '../../rules/breaks.js';
import { dateIn, earliestToday, HOUR, weekdayOf } from '../../rules/calendar.js';
import { instantAt } from '../../rules/hours.js';
import { RECENT_APPOINTMENTS } from '../../rules/pace.js';
import { belongsToDay, hasStatus } from '../appointments/statuses.js';
import { selectAppointments } from '../appointments/view.js';
import { closuresBetween, timeOffBetween, weeklyBlocks } from '../clinics/hours.js';
import { fromJsonRow, jsonRows } from '../database/json-rows.js';
import { precompiled } from '../database/precompiled.js';

// Names the queue that a visit is in: its doctor, at its site.
export const doctorOf = ({ doctorId, clinicId, timezone }) => ({
  id: doctorId,
  clinicId,
  timezone,
});

// The visits, as `a`, that are in a queue now, with what `doctorOf` needs.
export const selectQueued = db =>
  db
    .selectFrom('appointments as a')
    .innerJoin('clinics', 'clinics.id', 'a.clinicId')
    .select(['a.doctorId', 'a.clinicId', 'timezone'])
    .where(hasStatus(QUEUED_STATUSES))
    .where('a.date', '>=', earliestToday(Date.now()));

// Likewise, the booked visits that are overdue or start within this many milliseconds.
export const selectExpected = (db, within) =>
  db
    .selectFrom('clinics')
    .innerJoin('appointments as a', 'a.clinicId', 'clinics.id')
    .select(['a.doctorId', 'a.clinicId', 'timezone'])
    .where('a.status', '=', 'booked')
    .where('a.startsAt', '>', new Date(Date.now() - 2 * HOUR))
    .where('a.startsAt', '<', new Date(Date.now() + within));

// The visits of a doctor's day that someone may still act on.
const selectVisitsOfDay = (db, doctorId, date, since) =>
  selectAppointments(db)
    .where('a.doctorId', '=', doctorId)
    .where(belongsToDay(date, since))
    .where(hasStatus([...OPEN_STATUSES, 'no_show']))
    .orderBy('a.startsAt')
    .orderBy('a.id');

export const appointmentsOfDay = (db, doctorId, date) =>
  selectVisitsOfDay(db, doctorId, date, carriedOverSince(Date.now())).execute();

const scheduleColumns = (doctorId, date, weekday = weekdayOf(date)) => sql`
  ${weeklyBlocks(doctorId, sql`weekday = ${weekday}`)} as blocks,
  ${timeOffBetween(doctorId, date, date)} as time_off, ${closuresBetween(date, date)} as closures`;

// A doctor's `schedule` and `periods` of a date.
export async function workOf(db, doctorId, date) {
  const [schedule] = (await sql`select ${scheduleColumns(doctorId, date)}`.execute(db)).rows;
  return { schedule, periods: periodsOn(schedule, date) };
}

const milliseconds = column => sql`(1000 * date_part('epoch', ${sql.ref(column)}))::bigint`;

const historyOf = doctorId =>
  sql`(
    select type, scheduled or overbooked as scheduled, status = 'no_show' as missed,
      clinic_id as "clinicId",
      ${milliseconds('starts_at')} as "startsAt", ${milliseconds('entered_at')} as "enteredAt",
      ${milliseconds('called_at')} as "calledAt", consult_minutes as "consultMinutes",
      date_part('epoch', ends_at - starts_at) / 60 as "slotMinutes"
    from appointments a where doctor_id = ${doctorId} and ${hasStatus(['completed', 'no_show'])}
    order by starts_at desc limit ${sql.lit(RECENT_APPOINTMENTS)})`;

const selectDay = precompiled(
  (db, doctorId, date, weekday, since) => sql`
    select ${jsonRows(selectVisitsOfDay(db, doctorId, date, since))} as visits,
      ${jsonRows(historyOf(doctorId))} as history, ${scheduleColumns(doctorId, date, weekday)}`,
);

// Its `appointments` are rows of `selectAppointments`.
export async function loadDay(db, { id, timezone }) {
  const now = Date.now();
  const date = dateIn(timezone, now);
  const rows = await selectDay(db, id, date, weekdayOf(date), carriedOverSince(now));
  const [{ visits, history, ...schedule }] = rows;
  const appointments = visits.map(fromJsonRow);
  return {
    date,
    midnight: instantAt(timezone, date, 0),
    schedule,
    periods: periodsOn(schedule, date),
    appointments,
    history,
    queueOrder: appointments[0]?.queueOrder,
  };
}
