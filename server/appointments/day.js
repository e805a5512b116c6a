// Reads a doctor's day in the form that rules/breaks.js describes.
import { sql } from 'kysely';
import { carriedOverSince, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { periodsOn } from '../../rules/breaks.js';
import { dateIn, weekdayOf } from '../../rules/calendar.js';
import { RECENT_APPOINTMENTS } from '../../rules/pace.js';
import { closuresBetween, timeOffBetween, weeklyBlocks } from '../clinics/hours.js';
import { precompiled } from '../database/precompiled.js';
import { belongsToDay, hasStatus } from './statuses.js';
import { selectAppointments } from './view.js';

// Enough to hold the consult that ended last.
const LATEST_APPOINTMENTS = 5;

// The visits of a doctor's day that someone may still act on.
const selectDay = precompiled((db, doctorId, date, since) =>
  selectAppointments(db)
    .where('a.doctorId', '=', doctorId)
    .where(belongsToDay(date, since))
    .where(hasStatus([...OPEN_STATUSES, 'no_show']))
    .orderBy('a.startsAt'),
);

export const appointmentsOfDay = (db, doctorId, date) =>
  selectDay(db, doctorId, date, carriedOverSince(Date.now()));

const milliseconds = column => sql`(1000 * date_part('epoch', ${sql.ref(column)}))::bigint`;

const selectWork = precompiled(
  (_db, doctorId, date, weekday, count) => sql`
    select ${weeklyBlocks(doctorId, sql`weekday = ${weekday}`)} as blocks,
      ${timeOffBetween(doctorId, date, date)} as time_off,
      ${closuresBetween(date, date)} as closures,
      (select coalesce(json_agg(recent), '[]') from (
        select type, scheduled or overbooked as scheduled, status = 'no_show' as missed,
          ${milliseconds('starts_at')} as "startsAt", ${milliseconds('entered_at')} as "enteredAt",
          ${milliseconds('called_at')} as "calledAt", consult_minutes as "consultMinutes",
          date_part('epoch', ends_at - starts_at) / 60 as "slotMinutes"
        from appointments a where doctor_id = ${doctorId} and ${hasStatus(['completed', 'no_show'])}
        order by starts_at desc limit ${count}) recent) as history`,
);

// A doctor's `schedule` and `periods` of a date, and the last `count` appointments as `history`.
export async function workOf(db, doctorId, date, count = 0) {
  const [{ history, ...schedule }] = await selectWork(db, doctorId, date, weekdayOf(date), count);
  return { schedule, periods: periodsOn(schedule, date), history };
}

export async function loadDay(db, { id, timezone }, { isForForecast = true } = {}) {
  const date = dateIn(timezone, Date.now());
  const [appointments, work] = await Promise.all([
    appointmentsOfDay(db, id, date),
    workOf(db, id, date, isForForecast ? RECENT_APPOINTMENTS : LATEST_APPOINTMENTS),
  ]);
  return { date, appointments, ...work, queueOrder: appointments[0]?.queueOrder };
}
