// What a doctor's recent appointments say of the next ones. Each of `history`, latest first, is
// `{ type, scheduled, missed, startsAt, slotMinutes, enteredAt, calledAt, consultMinutes }`, with
// its times in milliseconds.
import { MINUTE } from './calendar.js';
import { isInClinic } from './visit-type.js';

export const RECENT_APPOINTMENTS = 100;
const MIN_TIMED_CONSULTS = 30;

// Outside these, Call next or Complete was tapped after the fact.
const SHORTEST_CONSULT_MINUTES = 1;
const LONGEST_CONSULT_MINUTES = 120;
// A longer time between two consults is a break.
const LONGEST_GAP_MINUTES = 10;
const SAME_CHECK_IN_MS = 1000;

// A usual figure counts as this many of the doctor's own appointments.
const PRIOR_WEIGHT = 8;
// The schedule, which gives a consult its slot's length, counts as this many consults.
const SCHEDULE_WEIGHT = 4;
const USUAL_NO_SHOW_RATE = 0.07;

// How far a whole day's pace may be from the estimate, as a share of it.
const DAILY_DOUBT = 0.08;
// The deviation of a consult's length over its mean (Feng et al., Data 8(3):47, 2023).
const USUAL_VARIATION = 0.46;

const sum = values => values.reduce((total, value) => total + value, 0);
const sorted = values => Float64Array.from(values).sort();

// The value that a share of a standard normal distribution lies below, by Tukey's approximation.
export const normalQuantile = share => 4.91 * (share ** 0.14 - (1 - share) ** 0.14);

const bellCurve = Array.from({ length: 100 }, (_, index) => normalQuantile((index + 0.5) / 100));

const logSpread = Math.sqrt(Math.log(1 + USUAL_VARIATION ** 2));
const USUAL_SHAPE = sorted(bellCurve.map(z => Math.exp(logSpread * z - logSpread ** 2 / 2)));
const USUAL_ARRIVALS = sorted(bellCurve.map(z => 9 * z - 8));

// The usual time from one consult's end to the call of a family that was already waiting.
function gapMinutesOf(timed) {
  const inOrder = [...timed].sort((one, other) => one.calledAt - other.calledAt);
  const gaps = [];
  for (let index = 1; index < inOrder.length; index++) {
    const [last, next] = [inOrder[index - 1], inOrder[index]];
    const endedAt = last.calledAt + last.consultMinutes * MINUTE;
    const gap = (next.calledAt - endedAt) / MINUTE;
    if (next.enteredAt && next.enteredAt <= endedAt && gap < LONGEST_GAP_MINUTES) gaps.push(gap);
  }
  return Math.max(0, sum(gaps) / (gaps.length || 1));
}

function consultsOf(history) {
  const timed = history.filter(
    ({ consultMinutes }) =>
      consultMinutes >= SHORTEST_CONSULT_MINUTES && consultMinutes <= LONGEST_CONSULT_MINUTES,
  );
  const isKnown = timed.length >= MIN_TIMED_CONSULTS;
  const weight = timed.length + SCHEDULE_WEIGHT;
  const overall =
    (sum(timed.map(one => one.consultMinutes / one.slotMinutes)) + SCHEDULE_WEIGHT) / weight;
  const means = new Map();
  // A slot length that the doctor has seldom had leans on their pace in the others.
  function meanMinutes(slotMinutes) {
    if (!means.has(slotMinutes)) {
      const alike = timed.filter(one => one.slotMinutes === slotMinutes);
      const total =
        sum(alike.map(one => one.consultMinutes)) + PRIOR_WEIGHT * slotMinutes * overall;
      means.set(slotMinutes, total / (alike.length + PRIOR_WEIGHT));
    }
    return means.get(slotMinutes);
  }
  const overMean = one => one.consultMinutes / meanMinutes(one.slotMinutes);
  return {
    isKnown,
    meanMinutes,
    shape: isKnown ? sorted(timed.map(overMean)) : USUAL_SHAPE,
    doubt: Math.hypot(USUAL_VARIATION / Math.sqrt(weight), DAILY_DOUBT),
    gapMinutes: gapMinutesOf(timed),
  };
}

// A child who was checked in with the one before says nothing of how early families come.
const cameWith = (one, before) => Math.abs(one.enteredAt - before?.enteredAt) < SAME_CHECK_IN_MS;

// Gives:
// - `meanMinutes(slotMinutes)`, and `shape`: consults' lengths over their mean, in order;
// - `isKnown`: whether enough consults were timed, and `doubt`: how far off the mean may be;
// - `gapMinutes` between two consults;
// - `arrivals`: minutes from the booked time to the check-in, in order;
// - `noShowRate` and `walkInRate`, for each booked appointment.
export function paceOf(history) {
  const booked = history.filter(one => one.scheduled);
  const missed = booked.filter(one => one.missed).length;
  const walkIns = history.filter(one => !one.scheduled && !one.missed).length;
  const arrivals = booked
    .filter(
      (one, index) => isInClinic(one.type) && one.enteredAt && !cameWith(one, booked[index + 1]),
    )
    .map(one => (one.enteredAt - one.startsAt) / MINUTE);
  return {
    ...consultsOf(history),
    arrivals: arrivals.length < MIN_TIMED_CONSULTS ? USUAL_ARRIVALS : sorted(arrivals),
    noShowRate: (missed + PRIOR_WEIGHT * USUAL_NO_SHOW_RATE) / (booked.length + PRIOR_WEIGHT),
    walkInRate: walkIns / (booked.length + PRIOR_WEIGHT),
  };
}
