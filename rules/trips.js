// A trip is a guardian's in-clinic visits at one clinic on one day, each starting within an hour of
// the last one's end. It is never stored. These functions take API replies or database rows.
import { HOUR } from './calendar.js';

const TRIP_GAP = HOUR;

// The most visits that one action can name besides its own.
export const MAX_ALONG_WITH = 12;

const startOf = visit => +new Date(visit.startsAt);
const endOf = visit => +new Date(visit.endsAt);
const clinicIdOf = visit => visit.clinicId ?? visit.clinic?.id;

export const inTimeOrder = visits =>
  [...visits].sort((one, other) => startOf(one) - startOf(other) || (one.id < other.id ? -1 : 1));

const continues = (trip, visit) =>
  trip[0].type === 'clinic' &&
  visit.type === 'clinic' &&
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

// `later` has the slot right after that of `earlier`, with the same doctor.
export const isBackToBack = (earlier, later) =>
  earlier.doctorId === later.doctorId && endOf(earlier) === startOf(later);
