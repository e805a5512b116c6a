// When a family that has not checked in has missed its visit. `day` is as in rules/breaks.js.
import { CHECK_IN_MINUTES } from './appointment-status.js';
import { MINUTE } from './calendar.js';
import { inQueueOrder, isAway, lateMinutesOf } from './queue.js';
import { isInClinic } from './visit-type.js';

// When the doctor would have called the child, had it come on time. It is null while the doctor has
// yet to get that far. The forecast cannot tell: it supposes that an overdue family is at the door.
function turnCameAt({ startsAt, clinicId }, { appointments, history }, now) {
  const wasAhead = other => (other.enteredAt ?? other.startsAt) <= startsAt;
  const queue = inQueueOrder(appointments).filter(entry => entry.clinicId === clinicId);
  if (queue.some(entry => wasAhead(entry) && !isAway(entry) && !entry.doctorAway)) return null;
  const ends = history
    .filter(other => other.calledAt && wasAhead(other))
    .map(other => other.calledAt + (other.consultMinutes ?? 0) * MINUTE);
  const turnAt = Math.max(+startsAt + lateMinutesOf(queue, now) * MINUTE, ...ends);
  return turnAt < now ? turnAt : null;
}

// The time at which a family's own check-in closes, once its turn has come. Until then it is null.
export function checkInDeadlineOf(appointment, day, now) {
  const { status, type, startsAt, joinsAt } = appointment;
  if (status !== 'booked' || !isInClinic(type) || joinsAt || startsAt >= now) return null;
  const turnAt = turnCameAt(appointment, day, now);
  return turnAt && new Date(turnAt + CHECK_IN_MINUTES * MINUTE);
}
