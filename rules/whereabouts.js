// Where a doctor is, going by their hours and by whom they are seeing. `day` is as in
// rules/breaks.js.
import { NOT_YET_SEEN } from './appointment-status.js';
import { appointmentAtHand, STILL_AT_WORK_MINUTES } from './breaks.js';
import { HOUR, MINUTE } from './calendar.js';
import { inQueueOrder, isAway, isInConsult, lateMinutesOf } from './queue.js';
import { isInClinic } from './visit-type.js';

// A visit that began longer ago than this was most likely left open by mistake.
const LONGEST_VISIT = HOUR;
// A family that has not checked in this long after its time is no longer expected.
const EXPECTED_FOR = HOUR;

const graceStartOf = now => now - STILL_AT_WORK_MINUTES * MINUTE;

// The visit that shows that the doctor is still at work, if there is one.
function visitAtHand(day, now) {
  const visit = appointmentAtHand(day, now);
  return visit && now - visit.calledAt < LONGEST_VISIT ? visit : null;
}

// Until when the doctor's hours at other sites keep them from this visit: 0 if they do not, and
// Infinity once the doctor has moved on for the day. A call can be made from any site.
export function elsewhereUntil(day, { clinicId, type, startsAt }, now) {
  const { periods } = day;
  const isHere = place => place.clinicId === clinicId;
  if (periods.every(isHere)) return 0;

  const atHand = visitAtHand(day, now);
  const isSeeingChild = Boolean(atHand) && isInClinic(atHand.type);
  if (isSeeingChild && isHere(atHand)) return 0;

  const goneBy = isSeeingChild ? now : graceStartOf(now);
  const from = isInClinic(type) ? Math.max(startsAt, goneBy) : startsAt;
  const nextHere = periods.find(period => isHere(period) && period.end > from);
  if (!nextHere) return isInClinic(type) && !isHere(periods.at(-1)) ? Infinity : 0;
  return periods.findLast(period => !isHere(period) && period.end <= nextHere.start)?.end ?? 0;
}

// Time off has ended the doctor's day. A doctor whose hours merely run out is taken to stay on.
function hasGoneHome(day, visit, now) {
  const last = day.periods.at(-1);
  const isOffForTheRest = last ? last.precedesTimeOff : day.schedule?.timeOff.length > 0;
  if (!isOffForTheRest) return false;
  const hasTimeOffBegun = !last || (last.endsInTimeOff && last.end <= now);
  // A doctor may stay on for those who are here or on their way, but nobody else is called in.
  if (hasTimeOffBegun && isAway(visit) && !visit.comeInAt) return true;
  return (hasTimeOffBegun || last.end <= graceStartOf(now)) && !visitAtHand(day, now);
}

// Whether the doctor has gone for the day while this family was waiting or still expected.
export function hasDoctorLeft(day, visit, now) {
  const { status, clinicId, startsAt } = visit;
  if (!NOT_YET_SEEN.includes(status)) return false;
  // The next day's hours do not bring the doctor back to a visit that was carried over midnight.
  if (visit.doctorLeft && visit.date < day.date) return true;
  const end = day.periods.findLast(period => period.clinicId === clinicId)?.end;
  const wasDueNearEnd = startsAt < end && startsAt >= end - EXPECTED_FOR;
  if (status === 'booked' && !wasDueNearEnd) return false;
  return elsewhereUntil(day, visit, now) === Infinity || hasGoneHome(day, visit, now);
}

// How far behind the doctor is with the families that they can see where they are now.
export function latenessOf(day, now) {
  const canBeSeen = entry =>
    isInConsult(entry) ||
    (elsewhereUntil(day, entry, now) <= now && !hasDoctorLeft(day, entry, now));
  return lateMinutesOf(inQueueOrder(day.appointments).filter(canBeSeen), now);
}
