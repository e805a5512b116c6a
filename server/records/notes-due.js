import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { NOTE_DUE_DAYS } from '../../rules/schemas/records.js';
import { hasStatus } from '../appointments/statuses.js';
import { appointmentView, selectAppointments } from '../appointments/view.js';
import { pageOf } from '../http/paging.js';

// A note that was begun from the chart names no visit, so it counts for its doctor's on that date.
const hasNote = sql`exists (
  select from records r
  where r.child_id = a.child_id and r.kind = 'visit_note' and r.withdrawn_at is null
    and coalesce(r.appointment_id = a.id, r.author_id = a.doctor_id and r.occurred_on = a.date)
  offset 0)`;

// A doctor's recent completed visits that have no visit note, latest first.
export async function listNotesDue(db, doctor, { cursor, limit }) {
  const rows = await selectAppointments(db)
    .where('a.doctorId', '=', doctor.id)
    .where(hasStatus(['completed']))
    .where('a.startsAt', '>', new Date(Date.now() - NOTE_DUE_DAYS * DAY))
    .where(sql`not ${hasNote}`)
    .$if(Boolean(cursor), query =>
      query.where(sql`(a.starts_at, a.id) < (${new Date(cursor[0])}, ${cursor[1]})`),
    )
    .orderBy('a.startsAt', 'desc')
    .orderBy('a.id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = pageOf(rows, limit, row => [row.startsAt, row.id]);
  return { ...page, items: page.items.map(appointmentView) };
}
