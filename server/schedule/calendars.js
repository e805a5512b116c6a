import { sql } from 'kysely';
import { batched } from '../database/batched.js';

// The columns that, with a time zone, make a calendar for rules/slots.js. The arguments are SQL
// values. `exceptId` leaves out a visit that is being moved.
export const calendarColumns = (doctorId, from, to, exceptId = sql`null`) => sql`
  (select coalesce(json_agg(json_build_object(
      'weekday', weekday, 'start', start, 'end', "end", 'slotMinutes', slot_minutes)), '[]')
    from availability
    where doctor_id = ${doctorId}
      and (weekday + 7 - date_part('dow', ${from}::date)::int) % 7 <= ${to}::date - ${from}::date
  ) as blocks,
  (select coalesce(json_agg(date), '[]')
    from blocked_dates where doctor_id = ${doctorId} and date between ${from} and ${to}
  ) as blocked_dates,
  (select coalesce(json_agg(array[
      date_part('epoch', starts_at) * 1000, date_part('epoch', ends_at) * 1000]::bigint[]), '[]')
    from appointments
    where doctor_id = ${doctorId} and date between ${from} and ${to}
      and scheduled and status <> 'cancelled' and id is distinct from ${exceptId}
  ) as busy`;

const WANTED_CALENDARS = calendarColumns(sql`u.id`, sql`wanted.first`, sql`wanted.last`);

// Gives `calendarOf(doctorId, { from, to })`. All the calls of one moment share one statement.
export function calendarReader(db) {
  const read = batched(async keys => {
    const { rows } = await sql`
      select wanted.key, u.active, c.timezone, ${WANTED_CALENDARS}
      from (
        select key, split_part(key, ' ', 1)::uuid as id,
          split_part(key, ' ', 2)::date as first, split_part(key, ' ', 3)::date as last
        from unnest(${keys}::text[]) key
      ) wanted
      join users u on u.id = wanted.id and u.role = 'doctor' and u.deleted_at is null
      join clinics c on c.id = u.clinic_id`.execute(db);
    return new Map(rows.map(row => [row.key, row.active ? row : { ...row, blocks: [] }]));
  });
  return (doctorId, { from, to }) => read(`${doctorId} ${from} ${to}`);
}
