// Takes a visit from one status to the next.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { MINUTE } from '../../rules/calendar.js';
import { OPEN_STATUSES, outcomeOf, QUEUED_STATUSES } from '../../rules/visit-status.js';
import { lockDoctor, lockDoctorOfVisit, lockDoctorsOfVisits } from '../clinics/doctors.js';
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

// `work(trx)` gives `{ announce, ... }`, as `enterStatus` does.
async function commitAndAnnounce({ db }, work) {
  const { announce, ...result } = await db.transaction().execute(work);
  announce?.();
  return result;
}

export const withDoctorLocked = (context, doctorId, work) =>
  commitAndAnnounce(context, async trx => work(trx, await lockDoctor(trx, doctorId)));

const queueOf = (db, { doctorId, date }) =>
  db
    .selectFrom('appointments as a')
    .where('a.doctorId', '=', doctorId)
    .where('a.date', '=', date)
    .where(hasStatus(QUEUED_STATUSES));

const backOfQueue = (db, visit) =>
  queueOf(db, visit).select(sql`coalesce(max(a.position), 0) + 1`.as('position'));

async function checkDoctorIsFree(trx, visit) {
  const current = await queueOf(trx, visit)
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

function columnsFor(trx, actor, visit, status) {
  const now = new Date(Date.now());
  const joins = QUEUED_STATUSES.includes(status) && !QUEUED_STATUSES.includes(visit.status);
  const isTimed = status === 'completed' && actor.role === 'doctor' && visit.calledAt;
  return {
    status,
    ...(joins && { position: backOfQueue(trx, visit), enteredAt: now }),
    ...(status !== 'completed' && { calledAt: null, roomName: null }),
    ...(status === 'in_consult' && {
      calledAt: now,
      roomName: visit.type === 'clinic' ? null : randomUUID(),
    }),
    ...(isTimed && { consultMinutes: (now - visit.calledAt) / MINUTE }),
    ...(status === 'cancelled' && { cancelledAt: now, cancelledBy: actor.id }),
  };
}

// The caller holds the doctor's lock and has decided that the change is allowed.
export async function enterStatus(context, trx, { actor, action, visit, status }) {
  if (status === 'in_consult') await checkDoctorIsFree(trx, visit);
  const columns = columnsFor(trx, actor, visit, status);
  const stored = await trx
    .updateTable('appointments')
    .set(columns)
    .where('id', '=', visit.id)
    .returning(Object.keys(columns))
    .executeTakeFirstOrThrow();
  const appointment = { ...visit, ...stored };
  const announce = await recordChange(context, trx, { actor, action, appointment });
  return { appointment, announce };
}

// Gives the status that follows, or throws the table's refusal.
export function checkStep(actor, action, visit) {
  const { status, refusal } = outcomeOf(action, appointmentView(visit), actor.role, Date.now());
  if (refusal) throw new Refusal(refusal.code, refusal.message);
  return status;
}

export const applyStep = (context, trx, actor, action, visit) =>
  enterStatus(context, trx, {
    actor,
    action: LOGGED_AS[action],
    visit,
    status: checkStep(actor, action, visit),
  });

export async function takeStep(context, actor, action, appointmentId) {
  const { appointment } = await commitAndAnnounce(context, async trx => {
    const [locked] = await lockDoctorOfVisit(trx, appointmentId);
    const visit = await requireAppointment(trx, actor, appointmentId);
    return visit.doctorId === locked?.id ? applyStep(context, trx, actor, action, visit) : {};
  });
  // It was moved to another doctor while this waited for the lock.
  return appointment ?? takeStep(context, actor, action, appointmentId);
}

// For a guardian who is leaving the practice. It locks doctors, so call it before locking or deleting
// their children. Gives the step to be called after the commit.
export async function cancelFamilyVisits(context, trx, actor) {
  const openVisits = selectAppointments(trx)
    .where('a.guardianId', '=', actor.id)
    .where(hasStatus(OPEN_STATUSES));
  await lockDoctorsOfVisits(
    trx,
    (await openVisits.execute()).map(visit => visit.doctorId),
  );
  const changes = [];
  for (const visit of await openVisits.execute()) {
    const change = { actor, action: 'cancelled', visit, status: 'cancelled' };
    changes.push(await enterStatus(context, trx, change));
  }
  return () => changes.forEach(({ announce }) => announce());
}
