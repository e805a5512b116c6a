// The order of a doctor's queue for one day, and what it tells each family about their wait.
import { DAY, MINUTE, minutesOf, offsetAt } from './calendar.js';
import { QUEUED_STATUSES } from './appointment-status.js';
import { waitRanges } from './wait-range.js';

export const USUAL_SLOT_MINUTES = 15;
const LATE_FROM_MINUTES = 10;
const LATE_STEP_MINUTES = 5;

const isInConsult = appointment => appointment.status === 'in_consult';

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

// `blocks` are the doctor's hours on the visit's weekday.
export function slotMinutesAt(startsAt, blocks, timezone) {
  const minute = ((startsAt.getTime() + offsetAt(timezone, startsAt)) % DAY) / MINUTE;
  const distance = ({ start, end }) =>
    Math.max(0, minutesOf(start) - minute, Math.floor(minute) + 1 - minutesOf(end));
  const [nearest] = [...blocks].sort((one, other) => distance(one) - distance(other));
  return nearest?.slotMinutes ?? USUAL_SLOT_MINUTES;
}

export function waitsOf(queue, { blocks, timezone, consultMinutes }, now) {
  const [head] = queue;
  const elapsed = head && isInConsult(head) ? (now - head.calledAt) / MINUTE : 0;
  const ranges = waitRanges(consultMinutes, queue.length, elapsed);
  return queue.map((appointment, ahead) => ({
    position: ahead + 1,
    waitMinutes: ahead * slotMinutesAt(appointment.startsAt, blocks, timezone),
    range: ranges[ahead],
  }));
}

// A family that came late, or without a booking, is not the doctor running late.
function delayOf(appointment, now) {
  if (!appointment.scheduled) return 0;
  const due = Math.max(appointment.startsAt, appointment.enteredAt);
  if (!isInConsult(appointment)) return now - due;
  return Math.max(appointment.calledAt, now - (appointment.endsAt - appointment.startsAt)) - due;
}

// How far behind the doctor is, in steps so that the card stays calm; 0 when not worth saying.
export function lateMinutesOf(queue, now) {
  const minutes = Math.max(0, ...queue.map(appointment => delayOf(appointment, now))) / MINUTE;
  return minutes < LATE_FROM_MINUTES ? 0 : minutes - (minutes % LATE_STEP_MINUTES);
}
