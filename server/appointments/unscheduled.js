// Visits that take no slot: the desk's walk-in, and the doctor's consult from a conversation.
import { sql } from 'kysely';
import { dateIn, MINUTE } from '../../rules/calendar.js';
import { USUAL_SLOT_MINUTES } from '../../rules/queue.js';
import { OPEN_STATUSES, QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { checkWorksWith, requireChild } from '../access/access.js';
import { isClosed, isDayOff } from '../clinics/hours.js';
import { atSiteFor } from '../clinics/sites.js';
import { invalid, Refusal } from '../http/refusal.js';
import { hasStatus } from './statuses.js';
import { applyStep, enterStatus, withDoctorLocked } from './steps.js';
import { requireAppointment, selectAppointments } from './view.js';

const openAppointmentsToday = (trx, child, doctor) =>
  selectAppointments(trx)
    .where('a.childId', '=', child.id)
    .where('a.doctorId', '=', doctor.id)
    .where('a.date', '=', dateIn(doctor.timezone, Date.now()))
    .where(hasStatus(OPEN_STATUSES))
    .orderBy('a.startsAt')
    .execute();

async function insertAppointment(trx, actor, { child, doctor, type, reason }) {
  const now = new Date(Date.now());
  const date = dateIn(doctor.timezone, now);
  const { id } = await trx
    .insertInto('appointments')
    .values({
      childId: child.id,
      guardianId: child.guardianId,
      doctorId: doctor.id,
      clinicId: doctor.clinicId,
      bookedBy: actor.id,
      type,
      reason: reason ?? '',
      scheduled: false,
      status: 'booked',
      stranded: sql`${isDayOff(doctor.id, date)} or ${isClosed(doctor.clinicId, date)}`,
      date,
      startsAt: now,
      endsAt: new Date(now.getTime() + USUAL_SLOT_MINUTES * MINUTE),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return requireAppointment(trx, actor, id);
}

async function addWalkIn(trx, actor, { childId, doctor, type, reason }) {
  const child = await requireChild(trx, actor, childId, 'book', { lock: true });
  if (!doctor.active) throw invalid({ doctorId: 'This doctor is no longer seeing patients.' });
  const open = await openAppointmentsToday(trx, child, doctor);
  if (open.some(appointment => QUEUED_STATUSES.includes(appointment.status))) {
    throw new Refusal('child_busy', "This child is already in this doctor's queue.");
  }
  const appointment = await insertAppointment(trx, actor, { child, doctor, type, reason });
  const status = type === 'clinic' ? 'checked_in' : 'waiting';
  return {
    appointment: await enterStatus(trx, { actor, action: 'walked_in', appointment, status }),
  };
}

async function startConsult(trx, actor, { childId, doctor, type, reason }) {
  const child = await requireChild(trx, actor, childId, 'consult', { lock: true });
  if (type === 'clinic') throw invalid({ type: 'Choose a remote or video consult.' });
  // A call that is booked for later is the family's to keep. Only one in the queue is taken up.
  const calls = (await openAppointmentsToday(trx, child, doctor)).filter(
    open => open.type !== 'clinic' && QUEUED_STATUSES.includes(open.status),
  );
  const underWay = calls.find(call => call.status === 'in_consult');
  if (underWay) return { appointment: underWay, reused: true };
  const appointment =
    calls[0] ?? (await insertAppointment(trx, actor, { child, doctor, type, reason }));
  return {
    appointment: await applyStep(trx, actor, 'start', appointment),
    reused: calls.length > 0,
  };
}

// Gives `{ appointment, reused }`.
export const addUnscheduledAppointment = (context, actor, { doctorId, ...fields }) =>
  withDoctorLocked(context, doctorId, async (trx, locked) => {
    const doctor = await atSiteFor(trx, actor, checkWorksWith(actor, locked));
    const add = actor.role === 'staff' ? addWalkIn : startConsult;
    return add(trx, actor, { ...fields, doctor });
  });
