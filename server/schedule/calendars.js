import { sql } from 'kysely';
import { closuresBetween, timeOffBetween, weeklyBlocks } from '../clinics/hours.js';
import { batched } from '../database/batching.js';
import { precompiled } from '../database/precompiled.js';
import { filterOnly } from '../database/planner-hints.js';

export const calendarKey = (doctorId, { from, to }) => `${doctorId} ${from} ${to}`;

const isWantedWeekday = sql`(weekday + 7 - date_part('dow', first)::int) % 7 <= last - first`;

// A visit in another zone can be on another date and still be in the way.
const marginDays = sql`2 * (exists (
  select from availability join clinics site on site.id = availability.clinic_id
  where doctor_id = u.id and site.timezone <> c.timezone))::int`;

// The bound on `starts_at` is redundant: it keeps the scan short whichever index is chosen.
// `offset 0` has a subquery's values worked out once, and not again for each row that they filter.
const findCalendars = precompiled(
  (_db, keys) => sql`
    select wanted.key, u.active, c.timezone,
      ${weeklyBlocks(sql`u.id`, isWantedWeekday)} as blocks,
      ${timeOffBetween(sql`u.id`, sql`first`, sql`last`)} as time_off,
      ${closuresBetween(sql`first`, sql`last`)} as closures,
      (select coalesce(to_json(array_agg(array[
          date_part('epoch', starts_at) * 1000, date_part('epoch', ends_at) * 1000]::bigint[])), '[]')
        from appointments
        where doctor_id = u.id and date between first - margin and last + margin
          and starts_at between first - margin - 1 and last + margin + 2
          and ${filterOnly(sql`scheduled and status <> 'cancelled'`)}
      ) as busy
    from (
      select key, split_part(key, ' ', 1)::uuid as id,
        split_part(key, ' ', 2)::date as first, split_part(key, ' ', 3)::date as last
      from unnest(${keys}::text[]) key offset 0
    ) wanted
    join users u on u.id = wanted.id and u.role = 'doctor' and ${filterOnly(sql`u.deleted_at is null`)}
    join clinics c on c.id = u.clinic_id
    cross join lateral (select ${marginDays} as margin offset 0) zones`,
);

// Gives a Map from each key to that doctor's calendar for those dates, as rules/slots.js takes it.
export async function readCalendars(db, keys) {
  const rows = await findCalendars(db, keys);
  return new Map(rows.map(row => [row.key, row.active ? row : { ...row, blocks: [] }]));
}

// Gives `calendarOf(doctorId, { from, to })`. All the calls of one moment share one statement.
export function calendarReader(db) {
  const read = batched(keys => readCalendars(db, keys));
  return (doctorId, dates) => read(calendarKey(doctorId, dates));
}
