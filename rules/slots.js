// A doctor's calendar is `{ timezone, blocks, blockedDates, busy }`: the weekly hours, the days off,
// and the periods that visits have taken. A period is `[start, end]` in milliseconds.
import { bookingWindow } from './booking.js';
import {
  addDays,
  dateIn,
  DAY,
  HOUR,
  MINUTE,
  minutesOf,
  offsetAt,
  utcDate,
  weekdayOf,
} from './calendar.js';

// No zone's clocks are further than this from UTC.
const MAX_UTC_OFFSET = 14 * HOUR;

export const periodOf = ({ startsAt, endsAt }) => [+new Date(startsAt), +new Date(endsAt)];

export const overlaps = (one, other) => one[0] < other[1] && other[0] < one[1];

export const slotsInBlock = ({ start, end, slotMinutes }) =>
  Math.floor((minutesOf(end) - minutesOf(start)) / slotMinutes);

// Returns a function that converts a wall-clock start and length on `date` to a period. Offset
// lookups are slow, so an ordinary day makes only two. On a daylight-saving change, a repeated time
// means its first occurrence, and a period that is skipped or spans the change gives null.
function periodsOn(timezone, date) {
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

function blocksOn({ blocks, blockedDates }, date) {
  const weekday = weekdayOf(date);
  return blockedDates.includes(date) ? [] : blocks.filter(block => block.weekday === weekday);
}

// A day's slots inside the booking window, taken or not, earliest first.
export function offeredSlots(calendar, date, now) {
  const blocks = blocksOn(calendar, date);
  if (blocks.length === 0) return [];
  const { earliest, latest } = bookingWindow(now);
  const periodAt = periodsOn(calendar.timezone, date);
  const slots = [];
  for (const block of blocks) {
    const opens = minutesOf(block.start);
    for (let index = 0, count = slotsInBlock(block); index < count; index++) {
      const slot = periodAt(opens + index * block.slotMinutes, block.slotMinutes);
      if (slot && slot[0] >= earliest && slot[0] <= latest) slots.push(slot);
    }
  }
  return slots.sort((one, other) => one[0] - other[0]);
}

export const isTaken = ({ busy }, slot) => busy.some(period => overlaps(period, slot));

// `{ date, slots }` for each day from `from` to `to`, with the slots that can be booked now.
export function* freeDays(calendar, from, to, now) {
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const midnight = Date.parse(date);
    const around = [midnight - MAX_UTC_OFFSET, midnight + DAY + MAX_UTC_OFFSET];
    const day = { busy: calendar.busy.filter(period => overlaps(period, around)) };
    yield { date, slots: offeredSlots(calendar, date, now).filter(slot => !isTaken(day, slot)) };
  }
}

// The part of a range of dates that can touch the booking window, in whatever zone.
export function datesInWindow(now, { from, to } = {}) {
  const { earliest, latest } = bookingWindow(now);
  const [first, last] = [earliest - MAX_UTC_OFFSET, latest + MAX_UTC_OFFSET].map(utcDate);
  return { from: from > first ? from : first, to: to < last ? to : last };
}

// Whether the doctor still works throughout a visit. It need not be on today's grid of slots.
export function isWithinHours(calendar, [start, end]) {
  const date = dateIn(calendar.timezone, start);
  const from = (start + offsetAt(calendar.timezone, start) - Date.parse(date)) / MINUTE;
  const to = from + (end - start) / MINUTE;
  return blocksOn(calendar, date).some(
    block => minutesOf(block.start) <= from && to <= minutesOf(block.end),
  );
}
