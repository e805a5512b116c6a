// Changes to a visit that leave its time as it is.
import { sql } from 'kysely';
import { NOT_YET_SEEN } from '../../rules/appointment-status.js';
import { hasBookedTime } from '../../rules/queue.js';
import { findAppointment, requireAppointment } from '../appointments/view.js';
import { Refusal } from '../http/refusal.js';
import { recordChange } from '../queue/changes.js';
import { withAppointmentLocked } from './reschedule.js';

// Now, and in any case behind everyone who waits for this doctor.
const nextTurn = doctorId => sql`(
  select greatest(${new Date(Date.now())}, max(wants_earlier_since) + interval '1 millisecond')
  from appointments
  where doctor_id = ${doctorId} and wants_earlier_since is not null and status = 'booked')`;

function columnsFor(before, { reason, wantsEarlier }) {
  const columns = {};
  if (reason !== undefined && reason !== before.reason) {
    if (!NOT_YET_SEEN.includes(before.status)) {
      throw new Refusal(
        'wrong_status',
        'The reason can be changed only until the consult starts. Please send a message instead.',
      );
    }
    columns.reason = reason;
  }
  if (wantsEarlier !== undefined && wantsEarlier !== Boolean(before.wantsEarlierSince)) {
    if (wantsEarlier && (before.status !== 'booked' || !hasBookedTime(before))) {
      throw new Refusal(
        'wrong_status',
        'Only a visit that is still booked can get an earlier time.',
      );
    }
    columns.wantsEarlierSince = wantsEarlier ? nextTurn(before.doctorId) : null;
  }
  return columns;
}

// The caller holds the doctor's lock. Asking again for an earlier time keeps the family's turn.
export async function applyEdit(trx, actor, before, changes) {
  const columns = columnsFor(before, changes);
  if (Object.keys(columns).length === 0) return before;
  await trx.updateTable('appointments').set(columns).where('id', '=', before.id).execute();
  const appointment = await findAppointment(trx, before.id);
  await recordChange(trx, { actor, action: 'edited', appointment, before });
  return appointment;
}

export const editAppointment = (context, actor, id, changes) =>
  withAppointmentLocked(context, { read: db => requireAppointment(db, actor, id) }, (trx, before) =>
    applyEdit(trx, actor, before, changes),
  );
