// Reading weekly hours, time off and closures. The SQL expressions give the JSON lists of a
// schedule, as rules/hours.js describes it.
import { sql } from 'kysely';
import { DAYS_AHEAD } from '../../rules/booking.js';
import { addDays, dateIn, earliestToday } from '../../rules/calendar.js';
import { sitesOf } from './doctors.js';

// Blocks of hours with their `site`. A block that names none is at the doctor's own clinic.
const blocksWhere = condition => sql`(
  select coalesce(json_agg(json_build_object(
    'weekday', weekday, 'start', start, 'end', "end", 'slotMinutes', slot_minutes,
    'purpose', purpose, 'opensHoursBefore', opens_hours_before,
    'clinicId', site.id, 'timezone', site.timezone
  ) order by weekday, start), '[]')
  from availability
  join users owner on owner.id = availability.doctor_id
  join clinics site on site.id = coalesce(availability.clinic_id, owner.clinic_id)
  where ${condition})`;

// A doctor's blocks that meet `condition`, at every site, in order.
export const weeklyBlocks = (doctorId, condition = sql`true`) =>
  blocksWhere(sql`doctor_id = ${doctorId} and ${condition}`);

export const timeOffBetween = (doctorId, from, to) => sql`(
  select coalesce(json_agg(json_build_object('date', date, 'start', start, 'end', "end")), '[]')
  from blocked_dates where doctor_id = ${doctorId} and date between ${from} and ${to})`;

// The closures of every clinic between two dates.
export const closuresBetween = (from, to) => sql`(
  select coalesce(json_agg(json_build_object('clinicId', clinic_id, 'date', date)), '[]')
  from closures where date between ${from} and ${to})`;

// The doctor has the whole day off.
export const isDayOff = (doctorId, date) => sql`exists (
  select from blocked_dates where doctor_id = ${doctorId} and date = ${date} and start is null)`;

export const isClosed = (clinicId, date) =>
  sql`exists (select from closures where clinic_id = ${clinicId} and date = ${date})`;

export async function weeklyBlocksOf(db, doctorId) {
  const { rows } = await sql`select ${weeklyBlocks(doctorId)} as blocks`.execute(db);
  return rows[0].blocks;
}

// The date at whichever of the doctor's sites is furthest behind.
export const todayOfDoctor = doctor =>
  sitesOf(doctor)
    .map(({ timezone }) => dateIn(timezone, Date.now()))
    .sort()[0];

// A doctor's schedule between two dates, both included.
export async function scheduleOf(db, doctorId, from, to) {
  const { rows } = await sql`
    select ${weeklyBlocks(doctorId)} as blocks, ${timeOffBetween(doctorId, from, to)} as time_off,
      ${closuresBetween(from, to)} as closures`.execute(db);
  return rows[0];
}

// Their schedule on every date that can hold a visit yet to come.
export function bookableScheduleOf(db, doctorId) {
  const from = earliestToday(Date.now());
  return scheduleOf(db, doctorId, from, addDays(from, DAYS_AHEAD + 3));
}

export const comingBlockedDatesOf = (db, doctor) =>
  db
    .selectFrom('blockedDates')
    .selectAll()
    .where('doctorId', '=', doctor.id)
    .where('date', '>=', todayOfDoctor(doctor))
    .orderBy('date')
    .orderBy(sql`start nulls first`)
    .execute();

export const comingClosuresOf = (db, clinic) =>
  db
    .selectFrom('closures')
    .selectAll()
    .where('clinicId', '=', clinic.id)
    .where('date', '>=', dateIn(clinic.timezone, Date.now()))
    .orderBy('date')
    .execute();
