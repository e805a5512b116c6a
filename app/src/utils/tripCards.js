// Which of a family's visits share a card on the day.
import { hasQueueCard, isMissed, joinsLater } from '../../../rules/appointment-status.js';
import { tripsOf } from '../../../rules/trips.js';

const travelOf = ({ queue }) => queue?.travelMinutes;

function situationOf(visit, trip, now) {
  if (visit.stranded) return 'stranded';
  if (isMissed(visit, now)) return 'missed';
  // Two parents may each bring a child, from different places.
  if (new Set(trip.map(travelOf).filter(Boolean)).size > 1 && travelOf(visit))
    return travelOf(visit);
  return visit.status === 'booked' && !joinsLater(visit) ? 'expected' : 'checked_in';
}

// A trip has one card, unless its children need different things, as when one was left out of the
// check-in. Each card is a list of visits.
export function cardsOf(appointments, now) {
  return tripsOf(appointments.filter(visit => hasQueueCard(visit, now))).flatMap(trip => {
    const situations = new Set(trip.map(visit => situationOf(visit, trip, now)));
    return [...situations].map(one => trip.filter(visit => situationOf(visit, trip, now) === one));
  });
}

export function cardOf(appointment, appointments, now) {
  const all = [appointment, ...appointments.filter(({ id }) => id !== appointment.id)];
  return cardsOf(all, now).find(visits => visits.includes(appointment)) ?? [appointment];
}

const likelyAt = ({ forecast, startsAt }) => new Date(forecast?.likelyAt ?? startsAt);

// The visit whose place a card shows: the one that will be called first.
export const leadOf = visits =>
  visits.find(({ status }) => status === 'in_consult') ??
  visits.find(({ queue }) => queue?.isNext) ??
  visits
    .filter(({ queue }) => queue)
    .sort(
      (one, other) => likelyAt(one) - likelyAt(other) || one.queue.position - other.queue.position,
    )[0] ??
  visits[0];

// One child may have two visits on a trip.
export const childrenOf = visits => [
  ...new Map(visits.map(({ child }) => [child.id, child])).values(),
];

export const namesOf = visits => childrenOf(visits).map(({ fullName }) => fullName);
