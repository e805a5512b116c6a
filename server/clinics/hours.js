// Reading a doctor's weekly hours and blocked dates.
import { sql } from 'kysely';
import { dateIn } from '../../rules/calendar.js';

// A SQL expression: the blocks that meet `condition`, in order, as a JSON list.
export const weeklyBlocks = (doctorId, condition = sql`true`) => sql`(
  select coalesce(json_agg(json_build_object(
    'weekday', weekday, 'start', start, 'end', "end", 'slotMinutes', slot_minutes
  ) order by weekday, start), '[]')
  from availability where doctor_id = ${doctorId} and ${condition})`;

export async function weeklyBlocksOf(db, doctorId) {
  const { rows } = await sql`select ${weeklyBlocks(doctorId)} as blocks`.execute(db);
  return rows[0].blocks;
}

export const comingBlockedDatesOf = (db, doctor) =>
  db
    .selectFrom('blockedDates')
    .selectAll()
    .where('doctorId', '=', doctor.id)
    .where('date', '>=', dateIn(doctor.timezone, Date.now()))
    .orderBy('date')
    .execute();

export const isDayOff = (doctorId, date) =>
  sql`exists (select from blocked_dates where doctor_id = ${doctorId} and date = ${date})`;
