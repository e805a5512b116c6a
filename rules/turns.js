// What a queue tells a family without being asked.
import { HOUR, MINUTE } from './calendar.js';

export const LATE_NOTICE_MINUTES = 20;
// By the time of a later visit the doctor may well have caught up.
const LATE_NOTICE_HORIZON = 3 * HOUR;

// "ready", "next" or null, for an appointment at this position in its queue.
export function turnOf({ status, stranded }, position) {
  if (status === 'in_consult') return 'ready';
  return position === 1 && !stranded ? 'next' : null;
}

// The lateness to tell a family that has not arrived, in whole steps; 0 when there is none to tell.
export function lateStepOf({ status, stranded, startsAt }, lateMinutes, now) {
  const untilStart = new Date(startsAt) - now;
  const isAffected = untilStart <= LATE_NOTICE_HORIZON && untilStart + lateMinutes * MINUTE > 0;
  if (status !== 'booked' || stranded || !isAffected) return 0;
  return lateMinutes - (lateMinutes % LATE_NOTICE_MINUTES);
}
