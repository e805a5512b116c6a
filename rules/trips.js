// A trip is a guardian's in-clinic visits at one clinic on one day, each starting within an hour of
// the last one's end. It is never stored. These functions take API replies or database rows.
import { checkInOpensAt } from './appointment-status.js';
import { HOUR } from './calendar.js';
import { isInClinic } from './visit-type.js';

const TRIP_GAP = HOUR;

// The most visits that one action can name besides its own.
export const MAX_ALONG_WITH = 12;

const startOf = visit => +new Date(visit.startsAt);
const endOf = visit => +new Date(visit.endsAt);
const clinicIdOf = visit => visit.clinicId ?? visit.clinic?.id;

export const inTimeOrder = visits =>
  [...visits].sort((one, other) => startOf(one) - startOf(other) || (one.id < other.id ? -1 : 1));

const continues = (trip, visit) =>
  isInClinic(trip[0].type) &&
  isInClinic(visit.type) &&
  clinicIdOf(trip[0]) === clinicIdOf(visit) &&
  trip[0].date === visit.date &&
  startOf(visit) - Math.max(...trip.map(endOf)) <= TRIP_GAP;

// Groups one guardian's visits into trips, soonest first. A trip is a list of visits in time order.
// A call stands alone, and a canceled visit is left out.
export function tripsOf(visits) {
  const trips = [];
  for (const visit of inTimeOrder(visits.filter(({ status }) => status !== 'cancelled'))) {
    const trip = trips.find(earlier => continues(earlier, visit));
    if (trip) trip.push(visit);
    else trips.push([visit]);
  }
  return trips;
}

// The trip that `visit` is part of. `visits` are its guardian's, with or without it.
export function tripOf(visit, visits) {
  const all = [visit, ...visits.filter(({ id }) => id !== visit.id)];
  return tripsOf(all).find(trip => trip.includes(visit)) ?? [visit];
}

// The guardian's other visits that can be moved or canceled with this one: those of its trip. Calls
// make no trip, but siblings' calls with one doctor belong together in the same way.
export function visitsAlongWith(visit, visits) {
  const isAlike = other =>
    other.type === visit.type && (isInClinic(visit.type) || other.doctorId === visit.doctorId);
  const inClinic = one => ({ ...one, type: 'clinic' });
  return tripOf(inClinic(visit), visits.filter(isAlike).map(inClinic))
    .filter(({ id }) => id !== visit.id)
    .map(one => ({ ...one, type: visit.type }));
}

// `later` has the slot right after that of `earlier`, with the same doctor.
export const isBackToBack = (earlier, later) =>
  earlier.doctorId === later.doctorId && endOf(earlier) === startOf(later);

// How the booked visits of a trip join their queues at one check-in, as `{ visit, behind?, joinsAt? }`.
// The first joins now, and a sibling who is booked back to back joins right `behind` it. Any other
// waits until `joinsAt`, when its own check-in opens, so that it overtakes nobody. So does a child's
// second visit, since a child holds one place at a time.
export function checkInPlanOf(trip, now) {
  const plan = [];
  for (const [index, visit] of trip.entries()) {
    if (visit.status !== 'booked') continue;
    const opensAt = checkInOpensAt(visit);
    const isChildBusy = trip.slice(0, index).some(({ childId }) => childId === visit.childId);
    const behind = plan.find(step => !step.joinsAt && isBackToBack(step.visit, visit))?.visit;
    const joinsNow = !isChildBusy && (index === 0 || behind || now >= opensAt);
    plan.push(joinsNow ? { visit, behind } : { visit, joinsAt: opensAt });
  }
  return plan;
}

// The `queue` of the visit that the family must leave for first, if it waits elsewhere.
export function firstToLeaveFor(visits) {
  const leavesAt = ({ comeInAt }) => (comeInAt ? +new Date(comeInAt) : Number.MAX_SAFE_INTEGER);
  return visits
    .map(({ queue }) => queue)
    .filter(queue => queue?.away)
    .sort(
      (one, other) => other.toldToComeIn - one.toldToComeIn || leavesAt(one) - leavesAt(other),
    )[0];
}
