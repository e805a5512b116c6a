// A doctor's time off, as families and a covering doctor meet it.
import { addDays, dateIn, weekdayOf } from './calendar.js';
import { instantAt, minutesIn } from './hours.js';

// The days off between `today` and the doctor's next day at work. A weekday without hours neither
// ends a leave nor hides one that is about to begin.
function daysOffAhead(today, { daysOff, weekdays }) {
  const byDate = new Map(daysOff.map(off => [off.date, off]));
  const isAtWork = date =>
    !byDate.has(date) && (weekdays.length === 0 || weekdays.includes(weekdayOf(date)));
  const run = [];
  for (let date = today; !isAtWork(date); date = addDays(date, 1)) {
    if (byDate.has(date)) run.push(byDate.get(date));
  }
  return run;
}

// The leave that a message written `today` runs into, as `{ until, cover }`, or null. The doctor's
// `daysOff` are whole days, each `{ date, cover }`, and `weekdays` are those with hours.
export function leaveOn(today, doctor) {
  const run = daysOffAhead(today, doctor);
  return run.length > 0 ? { until: run.at(-1).date, cover: run[0].cover } : null;
}

// Who covers for a doctor now, as a list of `{ id, endsAt }`: whoever `leaveOn` names today, and
// whoever covers a few hours off that are under way. `timeOff` is a list of `{ date, start, end,
// cover }`, without times for a whole day.
export function coversAt(now, { timeOff, weekdays, timezone }) {
  const ends = new Map();
  for (const off of timeOff.filter(({ start, cover }) => start && cover)) {
    const [from, to] = minutesIn(off).map(minute => instantAt(timezone, off.date, minute));
    if (from <= now && now < to) ends.set(off.cover, to);
  }
  const daysOff = timeOff.filter(({ start }) => !start);
  const run = daysOffAhead(dateIn(timezone, now), { daysOff, weekdays });
  const cover = run[0]?.cover;
  if (cover) {
    const lastDay = run.find((_, index) => run[index + 1]?.cover !== cover);
    ends.set(cover, instantAt(timezone, lastDay.date, 24 * 60));
  }
  return [...ends].map(([id, end]) => ({ id, endsAt: new Date(end) }));
}
