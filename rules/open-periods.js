import { addDays, dateIn } from './calendar.js';
import { instantAt, minutesIn, workingBlocksOn } from './hours.js';

export const OPENING_DAYS_AHEAD = 90;
const MAX_PERIODS = 20;

// A gap inside a working day, such as lunch, is not after hours. Hours that start at midnight end the
// night before, so the gap after them is.
function joinSpans(spans) {
  const joined = [];
  for (const [start, end] of spans.sort((one, other) => one[0] - other[0])) {
    const last = joined.at(-1);
    if (last && (start <= last[1] || last[0] > 0)) last[1] = Math.max(last[1], end);
    else joined.push([start, end]);
  }
  return joined;
}

// A clinic is open from when its first doctor starts until its last one ends. `schedules` has one
// schedule for each doctor, as in hours.js.
export function openPeriodsOf({ id, timezone }, schedules, now) {
  const today = dateIn(timezone, now);
  const periods = [];
  for (let day = 0; day < OPENING_DAYS_AHEAD && periods.length < MAX_PERIODS; day++) {
    const date = addDays(today, day);
    const blocks = schedules.flatMap(schedule => workingBlocksOn(schedule, date));
    for (const span of joinSpans(blocks.filter(block => block.clinicId === id).map(minutesIn))) {
      const [opensAt, closesAt] = span.map(minute => new Date(instantAt(timezone, date, minute)));
      if (closesAt > now) periods.push({ opensAt, closesAt });
    }
  }
  return periods.slice(0, MAX_PERIODS);
}
