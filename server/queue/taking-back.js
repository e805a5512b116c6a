// Visits that were closed by mistake.
import { sql } from 'kysely';
import { carriedOverSince } from '../../rules/appointment-status.js';
import { dateIn } from '../../rules/calendar.js';
import { idParams } from '../../rules/schemas/common.js';
import { msg } from '../../rules/text.js';
import { checkWorksWith } from '../access/access.js';
import { appointmentReply } from '../appointments/replies.js';
import { appointmentView, requireAppointment, selectAppointments } from '../appointments/view.js';
import { lockDoctorByAppointmentId, requireDoctor } from '../clinics/doctors.js';
import { atSiteFor } from '../clinics/sites.js';
import { Refusal } from '../http/refusal.js';
import { listOf } from '../http/replies.js';
import { recordChange } from './changes.js';

const JUST_SEEN = 2;

// A doctor sees one child at a time, so visits are completed in the order that they were last called.
async function listJustSeen(db, { id, timezone }) {
  const now = Date.now();
  const today = dateIn(timezone, now);
  const rows = await selectAppointments(db)
    .where('a.doctorId', '=', id)
    .where(sql`a.date between ${today}::date - 1 and ${today}`)
    .where(sql`(a.date = ${today} or a.starts_at > ${carriedOverSince(now)})`)
    .where('a.status', '=', 'completed')
    .orderBy(sql`a.called_at desc nulls last`)
    .limit(JUST_SEEN)
    .execute();
  return rows.map(appointmentView);
}

const undoClose = (context, actor, appointmentId) =>
  context.transaction(async trx => {
    await lockDoctorByAppointmentId(trx, appointmentId);
    const closed = await requireAppointment(trx, actor, appointmentId);
    if (!closed.unfinishedStatus) {
      throw new Refusal('wrong_status', msg('There is nothing to undo for this visit.'));
    }
    const columns = { status: closed.unfinishedStatus, unfinishedStatus: null };
    await trx.updateTable('appointments').set(columns).where('id', '=', closed.id).execute();
    const appointment = { ...closed, ...columns };
    await recordChange(trx, { actor, action: 'close_undone', appointment });
    return appointmentView(appointment);
  });

export const takingBackRoutes = [
  {
    method: 'GET',
    path: '/doctors/:id/queue/just-seen',
    summary: "List a doctor's last two completed visits of today, the latest first",
    roles: ['doctor'],
    params: idParams,
    reply: listOf(appointmentReply),
    async handle({ db }, { actor, params }) {
      const doctor = checkWorksWith(actor, await requireDoctor(db, params.id));
      return { items: await listJustSeen(db, await atSiteFor(db, actor, doctor)) };
    },
  },
  {
    method: 'POST',
    path: '/appointments/:id/undo-close',
    summary: "Take back a Complete or a no-show that was recorded after the visit's day",
    roles: ['staff'],
    params: idParams,
    reply: appointmentReply,
    handle: (context, { actor, params }) => undoClose(context, actor, params.id),
  },
];
