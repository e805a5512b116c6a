// Whom the doctor calls next. `day` is as in rules/breaks.js.
import { breakAt, breaksOf, isSeenDuring } from './breaks.js';
import { inQueueOrder, isAway, isInConsult } from './queue.js';
import { elsewhereUntil } from './whereabouts.js';

// Those whom Call next can call, in order. It passes over a family that is away, and one at a
// site where the doctor is not.
export const callableOf = (day, now) =>
  inQueueOrder(day.appointments).filter(
    entry => !isInConsult(entry) && !isAway(entry) && elsewhereUntil(day, entry, now) <= now,
  );

// The family that is told "You're next": there is one only while the doctor is free and at work.
export function nextInLine(day, now) {
  if (day.appointments.some(isInConsult)) return null;
  const pause = breakAt(breaksOf(day, now), now);
  const first = callableOf(day, now).find(entry => isSeenDuring(pause, entry));
  return first && !first.doctorAway ? first : null;
}

// Whom Call next calls: whoever was told "You're next", or in a break the first who is here.
export const firstToCall = (day, now) => nextInLine(day, now) ?? callableOf(day, now)[0];
