// What a queue tells a family without being asked.
import { HOUR, MINUTE } from './calendar.js';
import { nextInLine } from './next-in-line.js';
import { isAway, isInConsult } from './queue.js';

const LATE_NOTICE_MINUTES = 20;
// By the time of a later visit the doctor may well have caught up.
const LATE_NOTICE_HORIZON = 3 * HOUR;

// Who is "ready" and who is "next", as `[kind, appointment]`. `day` is as in rules/breaks.js.
export function turnsOf(day, now) {
  const current = day.appointments.filter(isInConsult).map(row => ['ready', row]);
  const next = nextInLine(day, now);
  return next ? [['next', next]] : current;
}

// The lateness to tell a family that has not set off, in whole steps; 0 when there is none to tell.
export function lateStepOf(appointment, lateMinutes, now) {
  const { status, doctorAway, startsAt, comeInAt } = appointment;
  const untilStart = new Date(startsAt) - now;
  const isAffected =
    status === 'booked' ? untilStart + lateMinutes * MINUTE > 0 : isAway(appointment) && !comeInAt;
  if (!isAffected || doctorAway || untilStart > LATE_NOTICE_HORIZON) return 0;
  return lateMinutes - (lateMinutes % LATE_NOTICE_MINUTES);
}
