// A doctor's calendar is a schedule (see hours.js) with `busy`, the periods that visits have taken.
// A period is `[start, end]` in milliseconds. A slot is `{ period, date, block }`.
import { bookingWindow } from './booking.js';
import { addDays, DAY, HOUR, MINUTE, minutesOf, offsetAt, utcDate } from './calendar.js';
import { blocksOn, overlaps, partsOffOn } from './hours.js';

// No zone's clocks are further than this from UTC.
const MAX_UTC_OFFSET = 14 * HOUR;

export const periodOf = ({ startsAt, endsAt }) => [+new Date(startsAt), +new Date(endsAt)];

export const slotsInBlock = ({ start, end, slotMinutes }) =>
  Math.floor((minutesOf(end) - minutesOf(start)) / slotMinutes);

export const soonestFirst = (one, other) => one.period[0] - other.period[0];

// In no zone does a date begin before this instant.
export const earliestStartOf = date => Date.parse(date) - MAX_UTC_OFFSET;

// Returns a function that converts a wall-clock start and length on `date` to a period. Offset
// lookups are slow, so an ordinary day makes only two. On a daylight-saving change, a repeated time
// means its first occurrence, and a period that is skipped or spans the change gives null.
function wallClockOn(timezone, date) {
  const midnight = Date.parse(date);
  const before = offsetAt(timezone, midnight - MAX_UTC_OFFSET);
  const after = offsetAt(timezone, midnight + DAY + MAX_UTC_OFFSET);
  const holds = (offset, from, to) =>
    offsetAt(timezone, from - offset) === offset && offsetAt(timezone, to - offset - 1) === offset;
  return (minute, length) => {
    const from = midnight + minute * MINUTE;
    const to = from + length * MINUTE;
    const offset = before === after ? before : [before, after].find(one => holds(one, from, to));
    return offset === undefined ? null : [from - offset, to - offset];
  };
}

// All of a day's slots, taken or not, earliest first.
export function slotsOn(schedule, date) {
  const partsOff = partsOffOn(schedule, date);
  const clocks = {};
  const slots = [];
  for (const block of blocksOn(schedule, date)) {
    const periodAt = (clocks[block.timezone] ??= wallClockOn(block.timezone, date));
    const opens = minutesOf(block.start);
    for (let index = 0, count = slotsInBlock(block); index < count; index++) {
      const minute = opens + index * block.slotMinutes;
      if (partsOff.some(off => overlaps(off, [minute, minute + block.slotMinutes]))) continue;
      const period = periodAt(minute, block.slotMinutes);
      if (period) slots.push({ period, date, block });
    }
  }
  return slots.sort(soonestFirst);
}

// Those of them that are inside the booking window.
export function offeredSlots(schedule, date, now) {
  const { earliest, latest } = bookingWindow(now);
  return slotsOn(schedule, date).filter(
    ({ period }) => period[0] >= earliest && period[0] <= latest,
  );
}

export const isTaken = ({ busy }, period) => busy.some(taken => overlaps(taken, period));

// When the slots start that these visits, as database rows, would leave free by moving.
export const vacatedStarts = (visits, doctorId) =>
  visits
    .filter(visit => visit.scheduled && visit.status !== 'cancelled' && visit.doctorId === doctorId)
    .map(visit => +visit.startsAt);

// A request that names no purpose fits every block.
export const servesPurpose = (block, purpose) =>
  !purpose || purpose === 'any' || block.purpose === 'any' || block.purpose === purpose;

// When a slot that is still held opens to families, else null.
export function heldUntil({ period, block }, now) {
  const opensAt = block.opensHoursBefore && period[0] - block.opensHoursBefore * HOUR;
  return opensAt && opensAt > now ? opensAt : null;
}

// `{ date, slots }` for each day from `from` to `to`, with the slots that no visit has taken.
// Held ones are among them.
export function* freeDays(calendar, from, to, now) {
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const around = [earliestStartOf(date), Date.parse(date) + DAY + MAX_UTC_OFFSET];
    const day = { busy: calendar.busy.filter(period => overlaps(period, around)) };
    const slots = offeredSlots(calendar, date, now).filter(slot => !isTaken(day, slot.period));
    yield { date, slots };
  }
}

// Whether one slot starts as the other ends, on the same day and at the same clinic.
export const isNextSlot = (slot, next) =>
  slot.period[1] === next.period[0] &&
  slot.date === next.date &&
  slot.block.clinicId === next.block.clinicId;

// Those of a day's slots that begin a run of `count` back to back, each `followedBy` the rest of it.
export function runStarts(slots, count = 1) {
  if (count === 1) return slots;
  return slots.flatMap((slot, first) => {
    const followedBy = slots.slice(first + 1, first + count);
    const isRun =
      followedBy.length === count - 1 &&
      followedBy.every((next, index) => isNextSlot(slots[first + index], next));
    return isRun ? { ...slot, followedBy } : [];
  });
}

// The part of a range of dates that can touch the booking window, in whatever zone.
export function datesInWindow(now, { from, to } = {}) {
  const { earliest, latest } = bookingWindow(now);
  const [first, last] = [earliest - MAX_UTC_OFFSET, latest + MAX_UTC_OFFSET].map(utcDate);
  return { from: from > first ? from : first, to: to < last ? to : last };
}
