// Reads a doctor's day, in one statement, in the form that rules/breaks.js describes.
import { sql } from 'kysely';
import { carriedOverSince, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { periodsOn } from '../../rules/breaks.js';
import { dateIn, weekdayOf } from '../../rules/calendar.js';
import { instantAt } from '../../rules/hours.js';
import { RECENT_APPOINTMENTS } from '../../rules/pace.js';
import { closuresBetween, timeOffBetween, weeklyBlocks } from '../clinics/hours.js';
import { fromJsonRows, jsonRows } from '../database/json-rows.js';
import { precompiled } from '../database/precompiled.js';
import { belongsToDay, doctorIsAway, hasStatus } from './statuses.js';
import { selectAppointments } from './view.js';

// Enough to hold the consult that ended last.
const LATEST_APPOINTMENTS = 5;

// The visits of a doctor's day that someone may still act on.
const wholeRows = (db, doctorId, date, since) =>
  selectAppointments(db)
    .where('a.doctorId', '=', doctorId)
    .where(belongsToDay(date, since))
    .where(hasStatus([...OPEN_STATUSES, 'no_show']))
    .orderBy('a.startsAt')
    .orderBy('a.id');

const selectRows = precompiled(wholeRows);

export const appointmentsOfDay = (db, doctorId, date) =>
  selectRows(db, doctorId, date, carriedOverSince(Date.now()));

const scheduleColumns = (doctorId, date, weekday) => sql`
  ${weeklyBlocks(doctorId, sql`weekday = ${weekday}`)} as blocks,
  ${timeOffBetween(doctorId, date, date)} as time_off, ${closuresBetween(date, date)} as closures`;

const selectSchedule = precompiled(
  (_db, doctorId, date, weekday) => sql`select ${scheduleColumns(doctorId, date, weekday)}`,
);

const workFrom = (schedule, date) => ({ schedule, periods: periodsOn(schedule, date) });

// A doctor's `schedule` and `periods` of a date.
export const workOf = async (db, doctorId, date) =>
  workFrom((await selectSchedule(db, doctorId, date, weekdayOf(date)))[0], date);

const milliseconds = column => sql`(1000 * date_part('epoch', ${sql.ref(column)}))::bigint`;

const historyOf = (doctorId, count) =>
  jsonRows(sql`(
    select type, scheduled or overbooked as scheduled, status = 'no_show' as missed,
      ${milliseconds('starts_at')} as "startsAt", ${milliseconds('entered_at')} as "enteredAt",
      ${milliseconds('called_at')} as "calledAt", consult_minutes as "consultMinutes",
      date_part('epoch', ends_at - starts_at) / 60 as "slotMinutes"
    from appointments a where doctor_id = ${doctorId} and ${hasStatus(['completed', 'no_show'])}
    order by starts_at desc limit ${count})`);

// Gives `load(db, doctor)`. `build` selects `appointments`, `history` and the schedule's columns.
function dayLoader(build) {
  const select = precompiled(build);
  return async (db, { id, timezone }) => {
    const now = Date.now();
    const date = dateIn(timezone, now);
    const [found] = await select(db, id, date, weekdayOf(date), carriedOverSince(now));
    const { blocks, timeOff, closures, ...rest } = found;
    const appointments = fromJsonRows(found.appointments);
    const work = workFrom({ blocks, timeOff, closures }, date);
    const midnight = instantAt(timezone, date, 0);
    const queueOrder = appointments[0]?.queueOrder;
    return { ...rest, ...work, date, midnight, appointments, queueOrder };
  };
}

// Its appointments are rows of `selectAppointments`.
export const loadDay = dayLoader(
  (db, doctorId, date, weekday, since) => sql`
    select ${jsonRows(wholeRows(db, doctorId, date, since))} as appointments,
      ${historyOf(doctorId, sql.lit(RECENT_APPOINTMENTS))} as history,
      ${scheduleColumns(doctorId, date, weekday)}`,
);

// Gives a cheaper `loadDay`, whose appointments have only what the rules read. It has the history
// for a forecast only if a family waits to be told to come in. `more(doctorId)` adds columns.
export const dayOutlineLoader = more =>
  dayLoader(
    (_db, doctorId, date, weekday, since) => sql`
      with outline as (
        select a.id, status, type, scheduled, overbooked, reopened, clinic_id, starts_at, ends_at,
          position, entered_at, called_at, travel_minutes, come_in_at, arrived_at,
          ${doctorIsAway} as doctor_away,
          (select queue_order from clinics where id = a.clinic_id)
        from appointments a
        where a.doctor_id = ${doctorId} and ${belongsToDay(date, since)}
          and ${hasStatus(OPEN_STATUSES)}
        order by starts_at, a.id),
      needed as (
        select case when exists (
          select from outline where status = 'checked_in' and travel_minutes > 0
            and come_in_at is null and arrived_at is null
        ) then ${sql.lit(RECENT_APPOINTMENTS)} else ${sql.lit(LATEST_APPOINTMENTS)} end)
      select ${jsonRows(sql`outline`)} as appointments,
        ${historyOf(doctorId, sql`(table needed)`)} as history,
        ${scheduleColumns(doctorId, date, weekday)}, ${more(doctorId)}`,
  );
