// When each child of a doctor's day will be called. It replays the rest of the day many times, with
// consults, arrivals and no-shows like the doctor's own. Inside, times are minutes from now.
import { breakAt, breaksOf, isSeenDuring } from './breaks.js';
import { MINUTE } from './calendar.js';
import { normalQuantile } from './pace.js';
import { dueAt, GRACE_MINUTES, inQueueOrder, isAway, isInConsult, slotMinutesOf } from './queue.js';
import { isBackToBack } from './trips.js';
import { isCall } from './visit-type.js';
import { elsewhereUntil } from './whereabouts.js';

const REPLAYS = 80;
// A replay knows nothing of phone calls and other surprises, so its spread is too narrow.
const WIDENING = 1.05;
// A consult that outlasts this share of the doctor's is taken to be one of the longest.
const LONG_CONSULT_SHARE = 0.85;
// A family that is overdue may be at the door.
const SOONEST_ARRIVAL_MINUTES = 2;
// Of those who come at all, this share is later than any that the history holds.
const VERY_LATE_SHARE = 0.01;
// A family that was told to come in and is this late has an even chance of not coming at all.
const GIVEN_UP_MINUTES = 30;

// A prime, so that slots of any length take different shuffles.
const SHUFFLES = 251;

// These stand in for random numbers: each shuffle holds evenly spaced values from 0 to 1 in its own
// order. They are fixed, so every server gives the same forecast. An appointment always uses the
// same shuffle, so its forecast changes only when the day does.
function fixedShuffles(seed) {
  let state = seed;
  return Array.from({ length: SHUFFLES }, () => {
    const shares = Float32Array.from({ length: REPLAYS }, (_, index) => (index + 0.5) / REPLAYS);
    for (let index = REPLAYS - 1; index > 0; index--) {
      state = (state * 48271) % 2147483647;
      const other = state % (index + 1);
      [shares[index], shares[other]] = [shares[other], shares[index]];
    }
    return shares;
  });
}

const [LENGTHS, ARRIVALS, ABSENCES, WALK_INS, [PACES]] = [1, 2, 3, 4, 5].map(fixedShuffles);
const PACE_ERRORS = PACES.map(normalQuantile);

// The value at a share of those from index `from` on.
const pick = (sorted, share, from = 0) => sorted[from + Math.floor(share * (sorted.length - from))];

function indexAbove(sorted, value) {
  const index = sorted.findIndex(one => one > value);
  return index < 0 ? sorted.length : index;
}

// What is left of the running consult. The longer it has overrun, the longer it may yet take.
function remainderOf(child, { shape }) {
  const elapsed = -child.calledAt;
  const longFrom = Math.floor(LONG_CONSULT_SHARE * shape.length);
  const from = Math.min(indexAbove(shape, elapsed / child.meanMinutes), longFrom);
  const mean = Math.max(child.meanMinutes, elapsed / shape[longFrom]);
  return replay => Math.max(0, mean * pick(shape, child.lengths[replay], from) - elapsed);
}

// Those who have not come yet are those who come later than now, and those who never do.
function expectationOf(appointment, minutesTo, { arrivals, noShowRate }) {
  const startsAt = minutesTo(appointment.startsAt);
  if (appointment.joinsAt) {
    return { absence: 0, arrivalAt: () => Math.max(0, minutesTo(appointment.joinsAt)) };
  }
  if (isCall(appointment.type)) {
    return { absence: noShowRate, arrivalAt: () => Math.max(0, startsAt) };
  }
  const from = indexAbove(arrivals, -startsAt);
  const stillToCome = (1 - noShowRate) * Math.max(VERY_LATE_SHARE, 1 - from / arrivals.length);
  return {
    absence: noShowRate / (noShowRate + stillToCome),
    arrivalAt: share =>
      from < arrivals.length ? startsAt + pick(arrivals, share, from) : SOONEST_ARRIVAL_MINUTES,
  };
}

// A family that waits elsewhere arrives its travel time after it is told to leave. If it has not
// been told yet, the soonest that can happen is now.
function journeyOf(appointment, minutesTo) {
  if (!isAway(appointment)) return { hereAt: 0, absence: 0 };
  const { comeInAt, travelMinutes } = appointment;
  const hereAt = (comeInAt ? minutesTo(comeInAt) : 0) + travelMinutes;
  return {
    hereAt: Math.max(hereAt, SOONEST_ARRIVAL_MINUTES),
    absence: hereAt < 0 ? hereAt / (hereAt - GIVEN_UP_MINUTES) : 0,
  };
}

// Siblings who are booked back to back come together, or not at all.
function withSiblingsTogether(children, appointments) {
  const isExpected = ({ status, type, joinsAt }) =>
    status === 'booked' && !isCall(type) && !joinsAt;
  for (let index = 1; index < appointments.length; index++) {
    const [before, own] = [appointments[index - 1], appointments[index]];
    if (!own.guardianId || own.guardianId !== before.guardianId) continue;
    if (!isExpected(before) || !isExpected(own) || !isBackToBack(before, own)) continue;
    const { arrivalAt, arrivals, absence, absences } = children[index - 1];
    Object.assign(children[index], { arrivalAt, arrivals, absence, absences });
  }
  return children;
}

// The appointments as a replay needs them.
function childrenOf(appointments, day, pace, now) {
  const minutesTo = instant => (instant - now) / MINUTE;
  const taken = new Set();
  // One allocation, since each typed array of its own costs as much as several replays.
  const allCalls = new Float32Array(appointments.length * REPLAYS).fill(Infinity);
  return appointments.map((appointment, index) => {
    let key = Math.floor(appointment.startsAt / MINUTE) % SHUFFLES;
    while (taken.has(key) && taken.size < SHUFFLES) key = (key + 1) % SHUFFLES;
    taken.add(key);
    const startsAt = minutesTo(appointment.startsAt);
    const isExpected = appointment.status === 'booked';
    const expectation = isExpected ? expectationOf(appointment, minutesTo, pace) : null;
    const journey = journeyOf(appointment, minutesTo);
    return {
      id: appointment.id,
      startsAt,
      calledAt: isInConsult(appointment) ? minutesTo(appointment.calledAt) : null,
      readyAt: Math.max(journey.hereAt, minutesTo(elsewhereUntil(day, appointment, now))),
      dueAt: isExpected ? startsAt : minutesTo(dueAt(appointment)),
      arrivalAt: expectation?.arrivalAt,
      absence: (expectation ?? journey).absence,
      walkInRate: isExpected ? pace.walkInRate : 0,
      meanMinutes: pace.meanMinutes(slotMinutesOf(appointment)),
      lengths: LENGTHS[key],
      arrivals: ARRIVALS[key],
      absences: ABSENCES[key],
      walkIns: WALK_INS[key],
      joinsAt: 0,
      calls: allCalls.subarray(index * REPLAYS, (index + 1) * REPLAYS),
      turns: isAway(appointment) ? new Float32Array(REPLAYS).fill(Infinity) : null,
    };
  });
}

// One who stays away takes no time, and still has a turn: their own forecast supposes that they
// come. The walk-ins yet to come are spread among those who are expected.
function minutesTakenBy(child, replay, { shape, gapMinutes, doubt }) {
  const mean = child.meanMinutes * (1 + doubt * PACE_ERRORS[replay]);
  const comes = child.absences[replay] >= child.absence;
  const own = comes ? mean * pick(shape, child.lengths[replay]) + gapMinutes : 0;
  return child.walkIns[replay] < child.walkInRate ? own + mean + gapMinutes : own;
}

// Adds a child to a replay's queue, by the same rule as `joinedByBookedTime` in queue.js.
function join(queue, child, isByBookedTime) {
  const isPunctual = child.joinsAt - child.startsAt <= GRACE_MINUTES;
  child.dueAt = isPunctual ? child.startsAt : child.joinsAt;
  const index = isByBookedTime && isPunctual ? queue.findIndex(one => one.dueAt > child.dueAt) : -1;
  if (index < 0) queue.push(child);
  else queue.splice(index, 0, child);
}

// Takes the child whom the doctor calls at this time out of the queue, if there is one. The turn is
// that of the first in line, who may have been passed over.
function takeNext(queue, time, pause, replay) {
  let first = null;
  for (let index = 0; index < queue.length; index++) {
    const child = queue[index];
    if (!isSeenDuring(pause, child)) continue;
    first ??= child;
    if (child.readyAt > time) continue;
    if (first.turns?.[replay] > time) first.turns[replay] = time;
    if (child.turns?.[replay] > time) child.turns[replay] = time;
    return index === 0 ? queue.shift() : queue.splice(index, 1)[0];
  }
  return null;
}

// An insertion sort: families come in nearly the same order in every replay.
function sortByArrival(expected) {
  const isAfter = (one, other) =>
    (one.joinsAt - other.joinsAt || one.startsAt - other.startsAt) > 0;
  for (let next = 1; next < expected.length; next++) {
    const child = expected[next];
    let index = next;
    for (; index > 0 && isAfter(expected[index - 1], child); index--) {
      expected[index] = expected[index - 1];
    }
    expected[index] = child;
  }
}

function replayDay(replay, freeAt, { waiting, expected, breaks, pace, isByBookedTime }) {
  for (const child of expected) child.joinsAt = child.arrivalAt(child.arrivals[replay]);
  sortByArrival(expected);
  const queue = [...waiting];
  let joined = 0;
  let time = freeAt;
  while (time < Infinity) {
    while (joined < expected.length && expected[joined].joinsAt <= time) {
      join(queue, expected[joined++], isByBookedTime);
    }
    const pause = breakAt(breaks, time);
    const child = takeNext(queue, time, pause, replay);
    if (child) {
      child.calls[replay] = time;
      time += minutesTakenBy(child, replay, pace);
    } else {
      let next = Math.min(expected[joined]?.joinsAt ?? Infinity, pause?.to ?? Infinity);
      for (const { readyAt } of queue) if (readyAt > time) next = Math.min(next, readyAt);
      time = next;
    }
  }
}

// The middle of the replays, and the bounds that 8 in 10 mornings fall within.
function spreadOf(times) {
  times.sort();
  const at = share => (times[share * REPLAYS - 1] + times[share * REPLAYS]) / 2;
  const likely = at(0.5);
  const widened = share => likely + (at(share) - likely) * WIDENING;
  return { earliest: Math.max(times[0], widened(0.1)), likely, latest: widened(0.9) };
}

// Gives a Map from the id of each appointment that may yet be called today to
// `{ earliest, likely, latest, turn }`, in minutes from now. `turn`, for a family that is away, is
// the earliest that the doctor would call it if it were here. `day` is as in rules/breaks.js.
export function forecastOf(day, pace, now) {
  const minutesTo = instant => (instant - now) / MINUTE;
  const booked = day.appointments.filter(one => one.status === 'booked' && !one.doctorAway);
  const open = [...inQueueOrder(day.appointments), ...booked];
  const children = withSiblingsTogether(childrenOf(open, day, pace, now), open);
  const current = children.find(child => child.calledAt !== null);
  const others = children.filter(child => child.calledAt === null);
  const start = {
    waiting: others.filter(child => !child.arrivalAt),
    expected: others.filter(child => child.arrivalAt),
    breaks: breaksOf(day, now).map(({ from, to, dueBefore }) => ({
      from: minutesTo(from),
      to: minutesTo(to),
      dueBefore: minutesTo(dueBefore),
    })),
    pace,
    isByBookedTime: day.queueOrder === 'booked',
  };
  const remainder = current && remainderOf(current, pace);
  for (let replay = 0; replay < REPLAYS; replay++) {
    replayDay(replay, current ? remainder(replay) + pace.gapMinutes : 0, start);
  }
  const forecasts = others.map(({ id, calls, turns }) => [
    id,
    { ...spreadOf(calls), turn: turns && spreadOf(turns).earliest },
  ]);
  return new Map(forecasts.filter(([, { latest }]) => Number.isFinite(latest)));
}
