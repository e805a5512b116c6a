import { requireChild } from '../access/access.js';
import { findAppointment, requireAppointment } from '../appointments/view.js';
import { lockDoctors, requireDoctor } from '../clinics/doctors.js';
import { recordChange } from '../queue/changes.js';
import { checkStep } from '../queue/steps.js';
import { claimSlot, explainOverlap } from './claim-slot.js';

// Puts a visit in another slot, or gives it as it is if it has that slot already. The caller holds
// both doctors' locks and has decided that the visit may move. `changes` are other columns to set.
export async function moveAppointment(trx, actor, before, wanted, changes = {}) {
  const doctor = await requireDoctor(trx, wanted.doctorId);
  const child = await requireChild(trx, actor, before.childId, 'book', { lock: true });
  const slot = await claimSlot(trx, {
    actor,
    doctor,
    child,
    type: changes.type ?? before.type,
    startsAt: wanted.startsAt,
    purpose: wanted.purpose ?? before.purpose,
    moving: before,
  });
  const isSameSlot = isAt(before, wanted) && before.clinicId === slot.clinicId && !before.stranded;
  if (isSameSlot && before.status === 'booked' && !changes.type) return before;

  await trx
    .updateTable('appointments')
    .set({
      ...slot,
      status: 'booked',
      scheduled: true,
      overbooked: false,
      stranded: false,
      joinsAt: null,
      checkInKey: null,
      timesMoved: before.timesMoved + 1,
      // A family that got an earlier time gives up its turn for one.
      ...(slot.startsAt < before.startsAt && { wantsEarlierSince: null }),
      ...changes,
    })
    .where('id', '=', before.id)
    .execute()
    .catch(explainOverlap);
  // The desk that moved it to another site is no longer a party to it.
  const row = await findAppointment(trx, before.id);
  await recordChange(trx, { actor, action: 'rescheduled', appointment: row, before });
  return row;
}

export const isAt = (appointment, { doctorId, startsAt }) =>
  appointment.doctorId === doctorId && +appointment.startsAt === Date.parse(startsAt);

// Runs `work(trx, appointment)` with the visit's doctor locked, and `otherDoctorId` too.
// `read(db)` gives the visit's row, or refuses.
export async function withAppointmentLocked(context, { read, otherDoctorId }, work) {
  const seen = await read(context.db);
  const row = await context.transaction(async trx => {
    await lockDoctors(trx, [seen.doctorId, otherDoctorId ?? seen.doctorId]);
    const appointment = await read(trx);
    return appointment.doctorId === seen.doctorId ? work(trx, appointment) : null;
  });
  // Without a row, it went to another doctor while this waited for the lock.
  return row ?? withAppointmentLocked(context, { read, otherDoctorId }, work);
}

// One step: if the new slot is lost, the visit stays where it was.
export function rescheduleAppointment(context, actor, id, request) {
  const read = db => requireAppointment(db, actor, id);
  return withAppointmentLocked(
    context,
    { read, otherDoctorId: request.doctorId },
    (trx, before) => {
      const wanted = { ...request, doctorId: request.doctorId ?? before.doctorId };
      const hasMoved = before.status === 'booked' && before.timesMoved > 0 && !before.stranded;
      // A repeat after a lost reply.
      if (hasMoved && isAt(before, wanted)) return before;
      checkStep(actor, 'reschedule', before);
      return moveAppointment(trx, actor, before, wanted);
    },
  );
}
