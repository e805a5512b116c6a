import { checkBooksWith, requireChild } from '../access/access.js';
import { recordChange } from '../appointments/changes.js';
import { checkStep } from '../appointments/steps.js';
import { requireAppointment } from '../appointments/view.js';
import { lockDoctors, requireDoctor } from '../clinics/doctors.js';
import { explainOverlap, slotClaimer } from './claim-slot.js';

async function move(context, trx, actor, before, { doctorId, startsAt }) {
  const isThere = before.doctorId === doctorId && +before.startsAt === Date.parse(startsAt);
  // A repeat after a lost reply.
  if (isThere && before.status === 'booked' && before.timesMoved > 0) return { row: before };

  const status = checkStep(actor, 'reschedule', before);
  const doctor = checkBooksWith(actor, await requireDoctor(trx, doctorId));
  const child = await requireChild(trx, actor, before.childId, 'book', { lock: true });
  const { id, type } = before;
  const request = { doctor, child, type, startsAt, moving: before };
  const place = (await slotClaimer(trx, [request]))(request);
  if (isThere && before.status === 'booked') return { row: before };

  await trx
    .updateTable('appointments')
    .set({ ...place, status, scheduled: true, stranded: false, timesMoved: before.timesMoved + 1 })
    .where('id', '=', id)
    .execute()
    .catch(explainOverlap);
  const row = await requireAppointment(trx, actor, id);
  const change = { actor, action: 'rescheduled', appointment: row, before };
  return { row, tell: await recordChange(context, trx, change) };
}

// One step: if the new slot is lost, the visit stays where it was.
export async function rescheduleAppointment(context, actor, appointmentId, wanted) {
  const seen = await requireAppointment(context.db, actor, appointmentId);
  const doctorId = wanted.doctorId ?? seen.doctorId;
  const { row, tell } = await context.db.transaction().execute(async trx => {
    await lockDoctors(trx, [seen.doctorId, doctorId]);
    const before = await requireAppointment(trx, actor, appointmentId);
    if (before.doctorId !== seen.doctorId) return {};
    return move(context, trx, actor, before, { doctorId, startsAt: wanted.startsAt });
  });
  tell?.();
  // Without a row, it went to another doctor while this waited for the lock.
  return row ?? rescheduleAppointment(context, actor, appointmentId, wanted);
}
