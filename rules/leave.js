// A doctor's time off, as families and a covering doctor meet it.
import { addDays, dateIn, weekdayOf } from './calendar.js';
import { instantAt, minutesIn } from './hours.js';

const WHOLE_DAY = [0, 24 * 60];

// The leave that a message written `today` runs into, as `{ until, cover }`, or null. `daysOff`
// are whole days, each `{ date, cover }`. A weekday without hours neither ends a leave nor hides
// one that is about to begin.
export function leaveOn(today, { daysOff, weekdays }) {
  const byDate = new Map(daysOff.map(off => [off.date, off]));
  const isAtWork = date =>
    !byDate.has(date) && (weekdays.length === 0 || weekdays.includes(weekdayOf(date)));
  const run = [];
  for (let date = today; !isAtWork(date); date = addDays(date, 1)) {
    if (byDate.has(date)) run.push(byDate.get(date));
  }
  return run.length > 0 ? { until: run.at(-1).date, cover: run[0].cover } : null;
}

// Whether time off, `{ date, start, end, timezone }`, is under way. Without times it is all day.
export function isUnderWay(off, now) {
  if (!off.start) return dateIn(off.timezone, now) === off.date;
  const [from, to] = minutesIn(off).map(minute => instantAt(off.timezone, off.date, minute));
  return from <= now && now < to;
}

// When a cover that is under way ends, given all of that doctor's `timeOff`.
export function endOfCover(off, timeOff) {
  const continues = date =>
    timeOff.some(
      other => other.date === date && !other.start && other.coverDoctorId === off.coverDoctorId,
    );
  let { date } = off;
  while (!off.start && continues(addDays(date, 1))) date = addDays(date, 1);
  return new Date(instantAt(off.timezone, date, (off.start ? minutesIn(off) : WHOLE_DAY)[1]));
}
