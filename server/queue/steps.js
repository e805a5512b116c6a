// Takes a visit from one status to the next.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import {
  carriedOverSince,
  CHECK_IN_MINUTES,
  isOver,
  OPEN_STATUSES,
  outcomeOf,
  QUEUED_STATUSES,
  waitingStatusOf,
} from '../../rules/appointment-status.js';
import { dateIn, MINUTE } from '../../rules/calendar.js';
import { isAway, joinedByBookedTime, movedTo } from '../../rules/queue.js';
import { formatPhone } from '../../rules/phone.js';
import { msg } from '../../rules/text.js';
import { isInClinic } from '../../rules/visit-type.js';
import { waitsOf } from '../../rules/waits.js';
import { belongsToDay, childIsQueued, hasStatus } from '../appointments/statuses.js';
import { appointmentView, requireAppointment, selectAppointments } from '../appointments/view.js';
import { lockChild } from '../children/children.js';
import { lockDoctor, lockDoctorByAppointmentId, lockUsers } from '../clinics/doctors.js';
import { Refusal } from '../http/refusal.js';
import { recordChange } from './changes.js';
import { doctorOf, loadDay } from './day.js';
import { placeEntry } from './positions.js';

const LOGGED_AS = {
  'check-in': 'checked_in',
  'undo-check-in': 'check_in_undone',
  'wait-elsewhere': 'waiting_elsewhere',
  arrive: 'arrived',
  start: 'started',
  complete: 'completed',
  reopen: 'reopened',
  return: 'returned',
  'no-show': 'no_show',
  cancel: 'cancelled',
};

export const withDoctorLocked = (context, doctorId, work) =>
  context.transaction(async trx => work(trx, await lockDoctor(trx, doctorId)));

async function isDoctorBusy(trx, { doctorId, timezone }) {
  const now = Date.now();
  const { rows } = await sql`
    select from appointments a
    where a.doctor_id = ${doctorId} and a.status = 'in_consult'
      and ${belongsToDay(dateIn(timezone, now), carriedOverSince(now))}`.execute(trx);
  return rows.length > 0;
}

const backOfQueue = sql`(
  select coalesce(max(a.position), 0) + 1 from appointments a
  where a.doctor_id = own.doctor_id and a.date between own.date - 1 and own.date + 1
    and ${hasStatus(QUEUED_STATUSES)})`;

// A visit that `joins` the queue goes to its back. Gives the visit's `{ position }`.
async function storeStep(trx, { id, childId, childName }, columns, joins) {
  const update = trx
    .updateTable('appointments as own')
    .set(columns)
    .where('id', '=', id)
    .returning('position');
  if (!joins) return update.executeTakeFirstOrThrow();

  await lockChild(trx, childId);
  const stored = await update
    .set({ position: backOfQueue })
    .where(sql`not ${childIsQueued('own', carriedOverSince(Date.now()))}`)
    .executeTakeFirst();
  if (stored) return stored;
  const message = msg('{{child}} is already in line, and can hold only one place at a time.', {
    child: childName,
  });
  throw new Refusal('child_busy', message);
}

// A family that was told to come in stays told, unless it turns out to be closer than it said.
export function travelColumns(rows, travelMinutes) {
  const told = rows.find(row => isAway(row) && row.comeInAt && row.travelMinutes <= travelMinutes);
  return { travelMinutes, comeInAt: told?.comeInAt ?? null, arrivedAt: null };
}

function columnsFor({ actor, action, appointment, status, travelMinutes = 0 }, joins) {
  const now = new Date(Date.now());
  const { calledAt, reopened, type } = appointment;
  const isTimed = status === 'completed' && actor.role === 'doctor' && calledAt && !reopened;
  const setsOut = action === 'waiting_elsewhere' || (joins && action !== 'reopened');
  const staysAhead = status === 'booked' && action !== 'check_in_undone';
  const closesLate =
    ['completed', 'no_show'].includes(status) && isOver(appointmentView(appointment), +now);
  const turnsUp = isAway(appointment) && (action === 'arrived' || status === 'in_consult');
  return {
    status,
    ...(!staysAhead && { joinsAt: null }),
    ...(action === 'check_in_undone' && { checkInKey: null }),
    ...(joins && action !== 'reopened' && { enteredAt: now }),
    ...(setsOut && travelColumns([appointment], travelMinutes)),
    ...(turnsUp && { arrivedAt: now }),
    ...(status !== 'completed' && { calledAt: null, roomName: null }),
    ...(status === 'in_consult' && {
      calledAt: now,
      roomName: isInClinic(type) ? null : randomUUID(),
    }),
    ...(isTimed && { consultMinutes: (now - calledAt) / MINUTE }),
    ...(action === 'reopened' && { reopened: true, consultMinutes: null }),
    ...(closesLate && { unfinishedStatus: appointment.status }),
    ...(status === 'cancelled' && { cancelledAt: now, cancelledBy: actor.id }),
  };
}

async function placeNewEntry(trx, { action, behindId }, appointment) {
  const date = dateIn(appointment.timezone, Date.now());
  if (action === 'reopened') {
    await placeEntry(trx, { ...appointment, date }, (queue, entry) => movedTo(queue, entry, 1));
  } else if (behindId) {
    await placeEntry(trx, appointment, (queue, entry) =>
      movedTo(queue, entry, queue.findIndex(({ id }) => id === behindId) + 2),
    );
  } else if (appointment.queueOrder === 'booked') {
    await placeEntry(trx, appointment, joinedByBookedTime);
  }
}

// `change` is `{ actor, action, appointment, status, travelMinutes? }`, with any further `columns`
// to set, and the `behindId` of a sibling to join behind. The caller holds the doctor's lock, has
// decided that the change is allowed, and records it.
export async function storeStatus(trx, change) {
  const { appointment: before, status } = change;
  if (status === 'in_consult' && (await isDoctorBusy(trx, before))) {
    const message = msg('Complete your current patient first, or return them to the queue.');
    throw new Refusal('wrong_status', message);
  }
  const joins = QUEUED_STATUSES.includes(status) && !QUEUED_STATUSES.includes(before.status);
  const columns = { ...columnsFor(change, joins), ...change.columns };
  const stored = await storeStep(trx, before, columns, joins);
  const appointment = { ...before, ...columns, ...stored };
  if (joins) await placeNewEntry(trx, change, appointment);
  return appointment;
}

export async function enterStatus(trx, change) {
  const { actor, action } = change;
  const appointment = await storeStatus(trx, change);
  await recordChange(trx, { actor, action, appointment, before: change.appointment });
  return appointment;
}

// Whether an overdue family may still check in depends on how far the doctor has got.
export async function withCheckInTimes(trx, actor, row) {
  const isOverdue = Date.now() - row.startsAt > CHECK_IN_MINUTES * MINUTE;
  if (actor.role !== 'guardian' || !isOverdue) return row;
  const wait = waitsOf(await loadDay(trx, doctorOf(row)), Date.now()).get(row.id);
  return { ...row, wait };
}

const withHowToAsk = (refusal, phone) =>
  phone
    ? msg('{{refusal}} Please call {{phone}}.', { refusal, phone: formatPhone(phone) })
    : msg('{{refusal}} Please contact the clinic.', { refusal });

// Gives the status that follows, or throws the table's refusal.
export function checkStep(actor, action, row, now = Date.now()) {
  const { comeInAt, travelMinutes } = row;
  const view = {
    ...appointmentView(row),
    ...row.wait,
    queue: { away: isAway(row), comeInAt, travelMinutes },
  };
  const { status, refusal } = outcomeOf(action, view, actor.role, now);
  if (!refusal) return status;
  const { code, message } = refusal;
  throw new Refusal(code, code === 'staff_only' ? withHowToAsk(message, row.clinicPhone) : message);
}

export async function applyStep(trx, actor, action, appointment, fields) {
  // The parent and the desk may both say so.
  if (action === 'arrive' && appointment.status === 'checked_in' && !isAway(appointment)) {
    return appointment;
  }
  const row = action === 'check-in' ? await withCheckInTimes(trx, actor, appointment) : appointment;
  let status = checkStep(actor, action, row);
  // If the next patient was already called, one who was completed by mistake waits at the front.
  if (action === 'reopen' && (await isDoctorBusy(trx, appointment))) {
    status = waitingStatusOf(appointment);
  }
  return enterStatus(trx, { actor, action: LOGGED_AS[action], appointment, status, ...fields });
}

export async function takeStep(context, actor, action, appointmentId, fields) {
  const changed = await context.transaction(async trx => {
    const [locked] = await lockDoctorByAppointmentId(trx, appointmentId);
    const appointment = await requireAppointment(trx, actor, appointmentId);
    if (appointment.doctorId !== locked?.id) return null;
    return applyStep(trx, actor, action, appointment, fields);
  });
  // Without a result, it was moved to another doctor while this waited for the lock.
  return changed ?? takeStep(context, actor, action, appointmentId, fields);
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
