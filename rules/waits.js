// What each family is told of its wait: one answer, whose parts agree with one another.
import { MINUTE } from './calendar.js';
import { forecastOf } from './forecast.js';
import { checkInDeadlineOf } from './missed.js';
import { paceOf } from './pace.js';
import { inQueueOrder, isAway, slotMinutesOf } from './queue.js';
import { nextInLine } from './next-in-line.js';

// Times move in steps of this many minutes, so that the card stays calm.
const STEP_MINUTES = 5;
const STEP = STEP_MINUTES * MINUTE;

const toStep = instant => Math.round(instant / STEP) * STEP;

function clockTimesOf({ earliest, likely, latest }, now) {
  const at = minutes => toStep(now + minutes * MINUTE);
  const likelyAt = Math.max(at(likely), Math.ceil(now / STEP) * STEP);
  const earliestAt = at(earliest);
  const latestAt = Math.max(at(latest), likelyAt, earliestAt + STEP);
  return {
    likelyAt: new Date(likelyAt),
    earliestAt: new Date(earliestAt),
    latestAt: new Date(latestAt),
  };
}

// Rounding moves the range's ends back and forth as the clock runs. If the wait by the schedule is so
// near an end that it would fall in and out of the range, the range is stretched to include it. That
// keeps the card from flipping between two answers.
function steadied(forecast, { earliest, latest }, waitMinutes, now) {
  const slack = STEP_MINUTES / 2;
  const highest = Math.max(latest, earliest + STEP_MINUTES) + slack;
  if (waitMinutes < earliest - slack || waitMinutes > highest) return forecast;
  const steps = (now + waitMinutes * MINUTE) / STEP;
  return {
    ...forecast,
    earliestAt: new Date(Math.min(forecast.earliestAt, Math.floor(steps) * STEP)),
    latestAt: new Date(Math.max(forecast.latestAt, Math.ceil(steps) * STEP)),
  };
}

// The wait by the schedule is shown unless it is outside the forecast's range. Until the doctor's
// pace is known, a range is given only in that case.
function minutesOf(waitMinutes, forecast, isPaceKnown, now) {
  if (!forecast) return { range: null, likelyMinutes: waitMinutes };
  const lowMinutes = Math.max(0, (forecast.earliestAt - now) / MINUTE);
  const highMinutes = (forecast.latestAt - now) / MINUTE;
  const range = { lowMinutes, highMinutes };
  if (waitMinutes >= lowMinutes && waitMinutes <= highMinutes) {
    return { range: isPaceKnown && waitMinutes > 0 ? range : null, likelyMinutes: waitMinutes };
  }
  const middle = Math.round((lowMinutes + highMinutes) / 2 / STEP_MINUTES) * STEP_MINUTES;
  return { range, likelyMinutes: Math.min(Math.max(middle, lowMinutes), highMinutes) };
}

// A family should leave its travel time before its earliest possible turn. Once it has been told to
// leave, that is not taken back.
function comeInTimeOf(entry, forecast, now) {
  if (!isAway(entry)) return null;
  if (entry.comeInAt) return entry.comeInAt;
  if (!forecast) return null;
  return new Date(Math.max(now, toStep(now + (forecast.turn - entry.travelMinutes) * MINUTE)));
}

// Gives a Map from the id of each of a day's appointments to its `{ queue, forecast,
// checkInClosesAt }`, as the API has them. `day` is as in rules/breaks.js.
export function waitsOf(day, instant) {
  // Servers whose clocks differ by moments still agree.
  const now = instant - (instant % MINUTE);
  const pace = paceOf(day.history);
  const deadlines = new Map(day.appointments.map(one => [one, checkInDeadlineOf(one, day, now)]));
  const stillDue = day.appointments.filter(one => now <= (deadlines.get(one) ?? Infinity));
  const forecasts = forecastOf({ ...day, appointments: stillDue }, pace, now);
  const forecastFor = ({ id, doctorAway }) => (doctorAway ? null : forecasts.get(id));

  const waits = new Map();
  for (const appointment of day.appointments) {
    const minutes = forecastFor(appointment);
    waits.set(appointment.id, {
      queue: null,
      forecast: minutes ? clockTimesOf(minutes, now) : null,
      checkInClosesAt: deadlines.get(appointment),
    });
  }
  const next = nextInLine(day, instant);
  // Each of a doctor's sites counts its own places.
  const aheadAt = new Map();
  for (const entry of inQueueOrder(day.appointments)) {
    const { count = 0, waitMinutes = 0 } = aheadAt.get(entry.clinicId) ?? {};
    const wait = waits.get(entry.id);
    wait.forecast &&= steadied(wait.forecast, forecastFor(entry), waitMinutes, now);
    wait.queue = {
      position: count + 1,
      waitMinutes,
      ...minutesOf(waitMinutes, wait.forecast, pace.isKnown, now),
      isNext: entry === next,
      away: isAway(entry),
      travelMinutes: isAway(entry) ? entry.travelMinutes : null,
      comeInAt: comeInTimeOf(entry, forecastFor(entry), now),
      toldToComeIn: isAway(entry) && Boolean(entry.comeInAt),
    };
    aheadAt.set(entry.clinicId, {
      count: count + 1,
      waitMinutes: waitMinutes + slotMinutesOf(entry),
    });
  }
  return waits;
}
