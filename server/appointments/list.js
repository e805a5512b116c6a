import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { NOT_YET_SEEN } from '../../rules/appointment-status.js';
import { isAppointmentOf } from '../access/access.js';
import { registeredChildIdsOf } from '../access/guardians.js';
import { filterOnly } from '../database/planner-hints.js';
import { pageOf } from '../http/paging.js';
import { doctorIsAway, hasStatus } from './statuses.js';
import { upcomingCondition } from './upcoming.js';
import { selectAppointments } from './view.js';

export const VIEWS = ['upcoming', 'past', 'cancelled', 'stranded'];

const isStranded = sql`${hasStatus(NOT_YET_SEEN)} and ${doctorIsAway}`;

async function conditionOf(db, view) {
  if (!view) return sql`true`;
  if (view === 'cancelled') return hasStatus(['cancelled']);
  const isUpcoming = await upcomingCondition(db);
  if (view === 'past') return sql`a.status <> 'cancelled' and not (${isUpcoming})`;
  return view === 'stranded' ? sql`${filterOnly(isStranded)} and ${isUpcoming}` : isUpcoming;
}

const isOn = date => sql`a.date = ${date}
  and a.starts_at between ${new Date(Date.parse(date) - DAY)} and ${new Date(Date.parse(date) + 2 * DAY)}`;

// What is still to come, and a single day, read soonest first. The rest read latest first.
export async function listAppointments(context, actor, query) {
  const { view, date, cursor, limit } = query;
  const isSoonestFirst = view === 'upcoming' || view === 'stranded' || Boolean(date);
  const [direction, beyond] = isSoonestFirst ? ['asc', sql`>`] : ['desc', sql`<`];

  // The page is picked before anything is joined: with the joins, the planner sorts every match.
  let appointments = context.db
    .selectFrom('appointments as a')
    .select('a.id')
    .where(sql`(select deleted_at is null from children where id = a.child_id)`)
    .where(isAppointmentOf(actor))
    .where(await conditionOf(context.db, view));
  for (const name of ['childId', 'doctorId']) {
    if (query[name]) appointments = appointments.where(`a.${name}`, '=', query[name]);
  }
  if (query.guardianId) {
    const childIds = registeredChildIdsOf(query.guardianId);
    appointments = appointments.where(sql`a.child_id = any(${childIds})`);
  }
  if (date) appointments = appointments.where(isOn(date));
  if (cursor) {
    appointments = appointments.where(
      sql`(a.starts_at, a.id) ${beyond} (${new Date(cursor[0])}, ${cursor[1]})`,
    );
  }
  const inOrder = query => query.orderBy('a.startsAt', direction).orderBy('a.id', direction);
  const rows = await inOrder(selectAppointments(context.db))
    .where(sql`a.id = any(array${inOrder(appointments).limit(limit + 1)})`)
    .execute();
  return pageOf(rows, limit, row => [row.startsAt, row.id]);
}
