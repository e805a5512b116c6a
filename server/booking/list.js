import { sql } from 'kysely';
import { DAY, dateIn } from '../../rules/calendar.js';
import { NOT_YET_SEEN, OPEN_STATUSES } from '../../rules/appointment-status.js';
import { isAppointmentOf } from '../access/access.js';
import { hasStatus } from '../appointments/statuses.js';
import { selectAppointments } from '../appointments/view.js';
import { filterOnly } from '../database/planner-hints.js';
import { pageOf } from '../http/paging.js';
import { viewsWithQueue } from '../queue/read.js';

export const VIEWS = ['upcoming', 'past', 'cancelled', 'stranded'];

// `doctorIsAway`, put so that it needs no join.
const isStranded = sql`${hasStatus(NOT_YET_SEEN)} and (
  a.stranded or (a.doctor_id, a.clinic_id) not in (
    select id, clinic_id from users where role = 'doctor' and active))`;

// Each clinic has its own today. The bound on the start only lets an index narrow the search.
async function upcomingCondition(db) {
  const now = Date.now();
  const clinics = await db.selectFrom('clinics').select(['id', 'timezone']).execute();
  const ids = clinics.map(clinic => clinic.id);
  const todays = clinics.map(clinic => dateIn(clinic.timezone, now));
  const isAhead = sql`${hasStatus(OPEN_STATUSES)}
    and a.date >= (${todays}::date[])[array_position(${ids}::uuid[], a.clinic_id)]`;
  return sql`a.starts_at > ${new Date(now - 2 * DAY)} and ${filterOnly(isAhead)}`;
}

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
  for (const name of ['childId', 'guardianId', 'doctorId']) {
    if (query[name]) appointments = appointments.where(`a.${name}`, '=', query[name]);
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
  const page = pageOf(rows, limit, row => [row.startsAt, row.id]);
  return { ...page, items: await viewsWithQueue(context, page.items) };
}
