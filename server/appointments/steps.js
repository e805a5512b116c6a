// Takes a visit from one status to the next.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { MINUTE } from '../../rules/calendar.js';
import { OPEN_STATUSES, outcomeOf, QUEUED_STATUSES } from '../../rules/appointment-status.js';
import { lockDoctor, lockDoctorByAppointmentId, lockUsers } from '../clinics/doctors.js';
import { Refusal } from '../http/refusal.js';
import { recordChange } from './changes.js';
import { hasStatus } from './statuses.js';
import { appointmentView, requireAppointment, selectAppointments } from './view.js';

const LOGGED_AS = {
  'check-in': 'checked_in',
  'undo-check-in': 'check_in_undone',
  start: 'started',
  complete: 'completed',
  return: 'returned',
  'no-show': 'no_show',
  cancel: 'cancelled',
};

export const withDoctorLocked = (context, doctorId, work) =>
  context.transaction(async trx => work(trx, await lockDoctor(trx, doctorId)));

const queueOf = (db, { doctorId, date }) =>
  db
    .selectFrom('appointments as a')
    .where('a.doctorId', '=', doctorId)
    .where('a.date', '=', date)
    .where(hasStatus(QUEUED_STATUSES));

const backOfQueue = (db, appointment) =>
  queueOf(db, appointment).select(sql`coalesce(max(a.position), 0) + 1`.as('position'));

async function checkDoctorIsFree(trx, appointment) {
  const current = await queueOf(trx, appointment)
    .select('id')
    .where('a.status', '=', 'in_consult')
    .executeTakeFirst();
  if (current) {
    throw new Refusal(
      'wrong_status',
      'Complete your current patient first, or return them to the queue.',
    );
  }
}

function columnsFor(trx, actor, appointment, status) {
  const now = new Date(Date.now());
  const joins = QUEUED_STATUSES.includes(status) && !QUEUED_STATUSES.includes(appointment.status);
  const isTimed = status === 'completed' && actor.role === 'doctor' && appointment.calledAt;
  return {
    status,
    ...(joins && { position: backOfQueue(trx, appointment), enteredAt: now }),
    ...(status !== 'completed' && { calledAt: null, roomName: null }),
    ...(status === 'in_consult' && {
      calledAt: now,
      roomName: appointment.type === 'clinic' ? null : randomUUID(),
    }),
    ...(isTimed && { consultMinutes: (now - appointment.calledAt) / MINUTE }),
    ...(status === 'cancelled' && { cancelledAt: now, cancelledBy: actor.id }),
  };
}

// The caller holds the doctor's lock and has decided that the change is allowed.
export async function enterStatus(trx, { actor, action, appointment: before, status }) {
  if (status === 'in_consult') await checkDoctorIsFree(trx, before);
  const columns = columnsFor(trx, actor, before, status);
  const stored = await trx
    .updateTable('appointments')
    .set(columns)
    .where('id', '=', before.id)
    .returning(Object.keys(columns))
    .executeTakeFirstOrThrow();
  const appointment = { ...before, ...stored };
  await recordChange(trx, { actor, action, appointment });
  return appointment;
}

// Gives the status that follows, or throws the table's refusal.
export function checkStep(actor, action, appointment) {
  const { status, refusal } = outcomeOf(
    action,
    appointmentView(appointment),
    actor.role,
    Date.now(),
  );
  if (refusal) throw new Refusal(refusal.code, refusal.message);
  return status;
}

export const applyStep = (trx, actor, action, appointment) =>
  enterStatus(trx, {
    actor,
    action: LOGGED_AS[action],
    appointment,
    status: checkStep(actor, action, appointment),
  });

export async function takeStep(context, actor, action, appointmentId) {
  const changed = await context.transaction(async trx => {
    const [locked] = await lockDoctorByAppointmentId(trx, appointmentId);
    const appointment = await requireAppointment(trx, actor, appointmentId);
    if (appointment.doctorId === locked?.id) return applyStep(trx, actor, action, appointment);
  });
  // Without a result, it was moved to another doctor while this waited for the lock.
  return changed ?? takeStep(context, actor, action, appointmentId);
}

// For children whose only guardian is leaving the practice. It locks doctors, so call it before
// locking or deleting the children.
export async function cancelFamilyAppointments(trx, actor, childIds) {
  const openAppointments = selectAppointments(trx)
    .where(sql`a.child_id = any(${childIds})`)
    .where(hasStatus(OPEN_STATUSES));
  await lockUsers(
    trx,
    (await openAppointments.execute()).map(appointment => appointment.doctorId),
  );
  for (const appointment of await openAppointments.execute()) {
    await enterStatus(trx, { actor, action: 'cancelled', appointment, status: 'cancelled' });
  }
}
