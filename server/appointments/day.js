// Reads a doctor's day, in one statement, in the form that rules/breaks.js describes.
import { sql } from 'kysely';
import { carriedOverSince, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { periodsOn } from '../../rules/breaks.js';
import { dateIn, weekdayOf } from '../../rules/calendar.js';
import { instantAt } from '../../rules/hours.js';
import { RECENT_APPOINTMENTS } from '../../rules/pace.js';
import { closuresBetween, timeOffBetween, weeklyBlocks } from '../clinics/hours.js';
import { fromJsonRow, jsonRows } from '../database/json-rows.js';
import { digestsOf, unknownRows, withKnownRows } from '../database/known-rows.js';
import { precompiled } from '../database/precompiled.js';
import { belongsToDay, hasStatus } from './statuses.js';
import { selectAppointments } from './view.js';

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

// One row, since the history changes as a whole.
const historyOf = doctorId =>
  sql`(select ${jsonRows(sql`(
    select type, scheduled or overbooked as scheduled, status = 'no_show' as missed,
      ${milliseconds('starts_at')} as "startsAt", ${milliseconds('entered_at')} as "enteredAt",
      ${milliseconds('called_at')} as "calledAt", consult_minutes as "consultMinutes",
      date_part('epoch', ends_at - starts_at) / 60 as "slotMinutes"
    from appointments a where doctor_id = ${doctorId} and ${hasStatus(['completed', 'no_show'])}
    order by starts_at desc limit ${sql.lit(RECENT_APPOINTMENTS)})`)} as rows)`;

// What this server last read of each doctor's day.
const lastRead = new Map();

// Gives `load(db, doctor)`, whose appointments are rows of `selectAppointments`. `more(doctorId)`
// lists further columns to read with the day.
export function dayLoader(more = () => []) {
  const select = precompiled((db, doctorId, date, weekday, since, digests) => {
    const columns = [
      sql`${unknownRows(wholeRows(db, doctorId, date, since), digests)} as appointments`,
      sql`${unknownRows(historyOf(doctorId), digests)} as history`,
      scheduleColumns(doctorId, date, weekday),
      ...more(doctorId),
    ];
    return sql`select ${sql.join(columns)}`;
  });
  return async (db, { id, timezone }) => {
    const now = Date.now();
    const date = dateIn(timezone, now);
    const known = lastRead.get(id);
    const since = carriedOverSince(now);
    const [found] = await select(db, id, date, weekdayOf(date), since, digestsOf(known));
    const rows = withKnownRows(known, found.appointments, fromJsonRow);
    const histories = withKnownRows(known, found.history);
    lastRead.set(id, new Map([...rows, ...histories]));

    const { blocks, timeOff, closures, ...rest } = found;
    const appointments = [...rows.values()];
    const [{ rows: history }] = histories.values();
    const work = workFrom({ blocks, timeOff, closures }, date);
    const midnight = instantAt(timezone, date, 0);
    const queueOrder = appointments[0]?.queueOrder;
    return { ...rest, ...work, date, midnight, appointments, history, queueOrder };
  };
}

export const loadDay = dayLoader();
