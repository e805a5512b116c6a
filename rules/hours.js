// When a doctor works. A schedule is `{ blocks, timeOff, closures }`:
// - a block of weekly hours: `{ weekday, start, end, slotMinutes, purpose, opensHoursBefore,
//   clinicId, timezone }`, with its times on that clinic's clock;
// - time off: `{ date, start, end }`, without times for the whole day. It is read on the clock of
//   each block that it meets;
// - a closure: `{ clinicId, date }`.
import { addDays, dateIn, MINUTE, minutesOf, offsetAt, utcDate, weekdayOf } from './calendar.js';

// Long enough to meet every change of the clocks.
const DAYS_COMPARED = 53 * 7;

export const overlaps = (one, other) => one[0] < other[1] && other[0] < one[1];

export const minutesIn = ({ start, end }) => [minutesOf(start), minutesOf(end)];

export const isDayOffOrClosed = ({ timeOff, closures }, date, clinicId) =>
  timeOff.some(off => off.date === date && !off.start) ||
  closures.some(closure => closure.date === date && closure.clinicId === clinicId);

// The blocks that apply on a date. Part of a day off may still cut into them.
export function blocksOn(schedule, date) {
  const weekday = weekdayOf(date);
  return schedule.blocks.filter(
    block => block.weekday === weekday && !isDayOffOrClosed(schedule, date, block.clinicId),
  );
}

// The parts of a date that are taken off, each as `[from, to]` in minutes since midnight.
export const partsOffOn = ({ timeOff }, date) =>
  timeOff.filter(off => off.date === date && off.start).map(minutesIn);

// A date's blocks with its time off cut out of them, earliest first.
export function workingBlocksOn(schedule, date) {
  const without = (blocks, off) =>
    blocks
      .flatMap(block => [
        { ...block, end: off.start < block.end ? off.start : block.end },
        { ...block, start: off.end > block.start ? off.end : block.start },
      ])
      .filter(({ start, end }) => start < end);
  return schedule.timeOff
    .filter(off => off.date === date && off.start)
    .reduce(without, blocksOn(schedule, date))
    .sort((one, other) => minutesOf(one.start) - minutesOf(other.start));
}

// Whether the doctor works at a clinic throughout a period, which need not be on the grid of slots.
export function isWithinHours(schedule, clinicId, [start, end]) {
  const timezone = schedule.blocks.find(block => block.clinicId === clinicId)?.timezone;
  if (!timezone) return false;
  const date = dateIn(timezone, start);
  const from = (start + offsetAt(timezone, start) - Date.parse(date)) / MINUTE;
  const to = from + (end - start) / MINUTE;
  return workingBlocksOn(schedule, date).some(
    block =>
      block.clinicId === clinicId && minutesOf(block.start) <= from && to <= minutesOf(block.end),
  );
}

// The instant at which a zone's clocks show a minute of a date.
export function instantAt(timezone, date, minute) {
  const wall = Date.parse(date) + minute * MINUTE;
  return wall - offsetAt(timezone, wall - offsetAt(timezone, wall));
}

function overlapOnOneClock(blocks) {
  for (const [index, block] of blocks.entries()) {
    const other = blocks.findIndex(
      (earlier, at) =>
        at < index &&
        earlier.weekday === block.weekday &&
        earlier.timezone === block.timezone &&
        overlaps(minutesIn(earlier), minutesIn(block)),
    );
    if (other >= 0) return { index, other };
  }
  return null;
}

// Zones change their clocks on different days, so two blocks may meet in only a few weeks a year.
function overlapAcrossZones(blocks, now) {
  const periods = [];
  for (let day = -1; day < DAYS_COMPARED; day++) {
    const date = addDays(utcDate(now), day);
    const weekday = weekdayOf(date);
    for (const [index, block] of blocks.entries()) {
      if (block.weekday !== weekday) continue;
      const [start, end] = minutesIn(block).map(minute => instantAt(block.timezone, date, minute));
      periods.push({ index, date, start, end, timezone: block.timezone });
    }
  }
  periods.sort((one, other) => one.start - other.start);
  let latest = periods[0];
  for (const period of periods) {
    if (period.start < latest.end && period.timezone !== latest.timezone) {
      const [first, second] = period.index < latest.index ? [period, latest] : [latest, period];
      return { index: second.index, other: first.index, date: second.date };
    }
    if (period.end > latest.end) latest = period;
  }
  return null;
}

// Gives `{ index, other, date? }` for a block that overlaps an earlier one of the list in real time,
// else null. Blocks in different zones come with the first `date` on which they do.
export function findOverlap(blocks, now) {
  const hasOneZone = blocks.every(block => block.timezone === blocks[0].timezone);
  return overlapOnOneClock(blocks) ?? (hasOneZone ? null : overlapAcrossZones(blocks, now));
}
