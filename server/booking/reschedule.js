import { checkBooksWith, requireChild } from '../access/access.js';
import { recordChange } from '../appointments/changes.js';
import { checkStep } from '../appointments/steps.js';
import { requireAppointment } from '../appointments/view.js';
import { lockDoctors, requireDoctor } from '../clinics/doctors.js';
import { claimSlot, explainOverlap } from './claim-slot.js';

async function move(trx, actor, before, { doctorId, startsAt }) {
  const isThere = before.doctorId === doctorId && +before.startsAt === Date.parse(startsAt);
  // A repeat after a lost reply.
  if (isThere && before.status === 'booked' && before.timesMoved > 0) return before;

  const status = checkStep(actor, 'reschedule', before);
  const doctor = checkBooksWith(actor, await requireDoctor(trx, doctorId));
  const child = await requireChild(trx, actor, before.childId, 'book', { lock: true });
  const { id, type } = before;
  const slot = await claimSlot(trx, { doctor, child, type, startsAt, moving: before });
  if (isThere && before.status === 'booked') return before;

  await trx
    .updateTable('appointments')
    .set({ ...slot, status, scheduled: true, stranded: false, timesMoved: before.timesMoved + 1 })
    .where('id', '=', id)
    .execute()
    .catch(explainOverlap);
  const row = await requireAppointment(trx, actor, id);
  await recordChange(trx, { actor, action: 'rescheduled', appointment: row, before });
  return row;
}

// One step: if the new slot is lost, the visit stays where it was.
export async function rescheduleAppointment(context, actor, appointmentId, wanted) {
  const seen = await requireAppointment(context.db, actor, appointmentId);
  const doctorId = wanted.doctorId ?? seen.doctorId;
  const row = await context.transaction(async trx => {
    await lockDoctors(trx, [seen.doctorId, doctorId]);
    const before = await requireAppointment(trx, actor, appointmentId);
    if (before.doctorId !== seen.doctorId) return null;
    return move(trx, actor, before, { doctorId, startsAt: wanted.startsAt });
  });
  // Without a row, it went to another doctor while this waited for the lock.
  return row ?? rescheduleAppointment(context, actor, appointmentId, wanted);
}
