// Visits that take no slot: the desk's walk-in, and the doctor's consult from a conversation.
import { sql } from 'kysely';
import { dateIn, MINUTE } from '../../rules/calendar.js';
import { slotMinutesAt, worksToday } from '../../rules/breaks.js';
import {
  carriedOverSince,
  QUEUED_STATUSES,
  waitingStatusOf,
} from '../../rules/appointment-status.js';
import { msg } from '../../rules/text.js';
import { isInClinic } from '../../rules/visit-type.js';
import { checkWorksWith, requireChild } from '../access/access.js';
import { belongsToDay, hasStatus, hasCallType } from '../appointments/statuses.js';
import { requireAppointment, selectAppointments } from '../appointments/view.js';
import { isClosed, isDayOff } from '../clinics/hours.js';
import { atSiteFor } from '../clinics/sites.js';
import { invalid } from '../http/refusal.js';
import { workOf } from './day.js';
import { applyStep, enterStatus, withDoctorLocked } from './steps.js';

const queuedCalls = (trx, child, doctor) =>
  selectAppointments(trx)
    .where('a.childId', '=', child.id)
    .where('a.doctorId', '=', doctor.id)
    .where(belongsToDay(dateIn(doctor.timezone, Date.now()), carriedOverSince(Date.now())))
    .where(hasStatus(QUEUED_STATUSES))
    .where(hasCallType)
    .orderBy('a.startsAt')
    .execute();

// Why a doctor cannot take a child who has no booking with them, or null if they can.
export function whyNotTaken(doctor, periods, { type, clinicId }) {
  const { active, consultTypes, fullName } = doctor;
  if (!active) return msg('This doctor is no longer seeing patients.');
  if (!worksToday(periods, clinicId, Date.now())) {
    return msg(
      '{{doctor}} is not working here today. Choose another doctor, or give them hours first.',
      { doctor: fullName },
    );
  }
  if (consultTypes.includes(type)) return null;
  return msg('{{doctor}} does not offer this type of visit. Choose another doctor.', {
    doctor: fullName,
  });
}

async function insertAppointment(trx, actor, { child, doctor, periods, type, reason }) {
  const now = new Date(Date.now());
  const date = dateIn(doctor.timezone, now);
  const { id } = await trx
    .insertInto('appointments')
    .values({
      childId: child.id,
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
      endsAt: new Date(now.getTime() + slotMinutesAt(periods, now) * MINUTE),
      createdAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return requireAppointment(trx, actor, id);
}

async function addWalkIn(trx, actor, { childId, ...request }) {
  const { doctor, periods, type } = request;
  const child = await requireChild(trx, actor, childId, 'book', { lock: true });
  const reason = whyNotTaken(doctor, periods, { type, clinicId: doctor.clinicId });
  if (reason) throw invalid({ doctorId: reason });
  const appointment = await insertAppointment(trx, actor, { ...request, child });
  const status = waitingStatusOf(appointment);
  return {
    appointment: await enterStatus(trx, { actor, action: 'walked_in', appointment, status }),
  };
}

async function startConsult(trx, actor, { childId, ...request }) {
  const child = await requireChild(trx, actor, childId, 'consult', { lock: true });
  if (isInClinic(request.type)) throw invalid({ type: msg('Choose an audio or video visit.') });
  // A call that is booked for later is the family's to keep. Only one in the queue is taken up.
  const calls = await queuedCalls(trx, child, request.doctor);
  const underWay = calls.find(call => call.status === 'in_consult');
  if (underWay) return { appointment: underWay, reused: true };
  const appointment = calls[0] ?? (await insertAppointment(trx, actor, { ...request, child }));
  return {
    appointment: await applyStep(trx, actor, 'start', appointment),
    reused: calls.length > 0,
  };
}

// Gives `{ appointment, reused }`. A walk-in is at the clinic of the desk that adds it.
export const addUnscheduledAppointment = (context, actor, { doctorId, ...fields }) =>
  withDoctorLocked(context, doctorId, async (trx, locked) => {
    const doctor = await atSiteFor(trx, actor, checkWorksWith(actor, locked));
    const { periods } = await workOf(trx, doctorId, dateIn(doctor.timezone, Date.now()));
    const add = actor.role === 'staff' ? addWalkIn : startConsult;
    return add(trx, actor, { ...fields, doctor, periods });
  });
