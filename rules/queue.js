// The order of a doctor's queue for one day, and how late it runs.
import { QUEUED_STATUSES } from './appointment-status.js';
import { MINUTE } from './calendar.js';
import { isInClinic } from './visit-type.js';

export const USUAL_SLOT_MINUTES = 15;
export const QUEUE_ORDERS = ['arrival', 'booked'];
export const MAX_TRAVEL_MINUTES = 120;

// A family that joins the queue later than this after its time has lost that time.
export const GRACE_MINUTES = 5;
const LATE_FROM_MINUTES = 10;
const LATE_STEP_MINUTES = 5;

export const isInConsult = appointment => appointment.status === 'in_consult';

// The family holds its place, and waits somewhere else.
export const isAway = ({ status, travelMinutes, arrivedAt }) =>
  status === 'checked_in' && travelMinutes > 0 && !arrivedAt;

// Whether the desk can tell the family in person. One whose doctor has gone may have gone too.
export function isInBuilding(visit) {
  if (!isInClinic(visit.type)) return false;
  const isInWaitingRoom = visit.status === 'checked_in' && !isAway(visit) && !visit.doctorAway;
  return isInWaitingRoom || isInConsult(visit);
}

// One that was handed over keeps its booked time, even where the new doctor has no slot for it.
export const hasBookedTime = ({ scheduled, overbooked }) => scheduled || Boolean(overbooked);

export const slotMinutesOf = ({ startsAt, endsAt }) => Math.round((endsAt - startsAt) / MINUTE);

// Whoever is in consult is ahead of everyone, wherever they were called from.
export const inQueueOrder = appointments =>
  appointments
    .filter(appointment => QUEUED_STATUSES.includes(appointment.status))
    .sort((one, other) => isInConsult(other) - isInConsult(one) || one.position - other.position);

// Returns the queue with one entry moved to a position, counted from 1. The position is clamped:
// the queue may have shrunk, and nobody goes ahead of the patient in consult.
export function movedTo(queue, entry, toPosition) {
  const others = queue.filter(other => other !== entry);
  const index = Math.max(toPosition - 1, others.filter(isInConsult).length);
  return [...others.slice(0, index), entry, ...others.slice(index)];
}

const isPunctual = entry =>
  hasBookedTime(entry) && entry.enteredAt - entry.startsAt <= GRACE_MINUTES * MINUTE;

// The time that an entry counts as having when a queue goes by booked time.
export const dueAt = entry => +(isPunctual(entry) ? entry.startsAt : entry.enteredAt);

function joinedBefore(queue, entry, isBehind) {
  const index = queue.findIndex(other => !isInConsult(other) && isBehind(other));
  return movedTo(queue, entry, index < 0 ? Infinity : index + 1);
}

// A punctual family goes ahead of those due after it. A late one, or a walk-in, joins at the back.
export const joinedByBookedTime = (queue, entry) =>
  joinedBefore(queue, entry, other => isPunctual(entry) && dueAt(other) > dueAt(entry));

// For a child from another doctor's queue: ahead of all who have waited less.
export const joinedByTimeWaited = (queue, entry) =>
  joinedBefore(queue, entry, other => other.enteredAt > entry.enteredAt);

// The queue as it would stand if everyone had joined it by booked time.
export const inBookedOrder = queue =>
  queue
    .filter(entry => !isInConsult(entry))
    .sort((one, other) => one.enteredAt - other.enteredAt)
    .reduce(joinedByBookedTime, queue.filter(isInConsult));

// When the wait began to be the doctor's doing. Time lost by a family that came late does not count.
function keptWaitingSince(entry, now) {
  const { startsAt, enteredAt, travelMinutes, comeInAt, arrivedAt } = entry;
  const travel = (travelMinutes ?? 0) * MINUTE;
  const hereAt = +(arrivedAt ?? entry.calledAt ?? now);
  const dawdled = comeInAt ? Math.max(0, hereAt - comeInAt - travel) : 0;
  return Math.max(startsAt, Math.min(+enteredAt + travel, hereAt)) + dawdled;
}

function delayOf(entry, now) {
  if (!hasBookedTime(entry) || entry.reopened) return 0;
  const due = keptWaitingSince(entry, now);
  if (!isInConsult(entry)) return now - due;
  return Math.max(entry.calledAt, now - (entry.endsAt - entry.startsAt)) - due;
}

// How far behind the doctor is, in steps so that the card stays calm; 0 when not worth saying.
// A doctor who is away is not late.
export function lateMinutesOf(queue, now) {
  const delays = queue.filter(entry => !entry.doctorAway).map(entry => delayOf(entry, now));
  const minutes = Math.max(0, ...delays) / MINUTE;
  return minutes < LATE_FROM_MINUTES ? 0 : minutes - (minutes % LATE_STEP_MINUTES);
}
