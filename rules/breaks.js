// When a doctor calls nobody. A `day` is `{ appointments, periods, history, queueOrder, midnight }`:
// the open appointments, the history of rules/pace.js, the hours that the doctor works today, in
// order, as `periodsOn` gives them, and the instant at which the day began.
import { MINUTE, minutesOf } from './calendar.js';
import { instantAt, workingBlocksOn } from './hours.js';
import { USUAL_SLOT_MINUTES } from './queue.js';

// A doctor who has seen nobody for this long has begun their break.
export const STILL_AT_WORK_MINUTES = 10;

// The hours of a date, from a schedule of rules/hours.js, with their times in milliseconds.
export const periodsOn = (schedule, date) =>
  workingBlocksOn(schedule, date)
    .map(({ start, end, timezone, clinicId, slotMinutes }) => ({
      start: instantAt(timezone, date, minutesOf(start)),
      end: instantAt(timezone, date, minutesOf(end)),
      clinicId,
      slotMinutes,
      precedesTimeOff: schedule.timeOff.some(off => off.date === date && off.end > end),
      endsInTimeOff: schedule.timeOff.some(
        off => off.date === date && off.start <= end && end < off.end,
      ),
    }))
    .sort((one, other) => one.start - other.start);

// The slot length of the hours that hold an instant, else of the next, else of the last.
export const slotMinutesAt = (periods, instant) =>
  (periods.find(({ end }) => end > instant) ?? periods.at(-1))?.slotMinutes ?? USUAL_SLOT_MINUTES;

// The appointment that the doctor is seeing or has only just finished, if any.
export function appointmentAtHand({ appointments, history }, now) {
  const since = now - STILL_AT_WORK_MINUTES * MINUTE;
  return (
    appointments.find(({ status }) => status === 'in_consult') ??
    history.find(one => one.calledAt && one.calledAt + one.consultMinutes * MINUTE > since)
  );
}

// The rest of today's breaks, with the time before the start as one, each `{ from, to, dueBefore }`.
// The doctor first sees the families that were due before `dueBefore`. In time off, or a break that
// they have begun, those are only the ones that were waiting at midnight. One who has started on
// the visits after a break has none.
export function breaksOf(day, now) {
  const { periods, midnight = -Infinity } = day;
  const breaks = periods.map(({ start }, index) => {
    const before = periods[index - 1];
    const dueBefore = before && !before.endsInTimeOff ? before.end : midnight;
    return { from: before?.end ?? -Infinity, to: start, dueBefore };
  });
  const last = periods.at(-1);
  if (last?.precedesTimeOff) breaks.push({ from: last.end, to: Infinity, dueBefore: last.end });

  const atHand = appointmentAtHand(day, now);
  return breaks
    .filter(({ from, to }) => from < to && to > now && !(from <= now && atHand?.startsAt >= to))
    .map(pause => (pause.from <= now && !atHand ? { ...pause, dueBefore: midnight } : pause));
}

export function breakAt(breaks, instant) {
  for (const pause of breaks) if (pause.from <= instant && instant < pause.to) return pause;
  return undefined;
}

export const isSeenDuring = (pause, { startsAt }) => !pause || startsAt < pause.dueBefore;

// The minutes of the breaks that are not over yet and end by an instant. A doctor catches up in them.
export const breakMinutesUntil = (periods, instant, now) =>
  periods
    .slice(1)
    .map(({ start }, index) => (start > now && start <= instant ? start - periods[index].end : 0))
    .reduce((total, length) => total + length / MINUTE, 0);

// Whether a doctor can take a child who has no booking with them. One who stays after their hours can.
export function worksToday(periods, clinicId, now) {
  const here = periods.filter(period => period.clinicId === clinicId);
  const last = periods.at(-1);
  return here.some(({ end }) => end > now) || (here.includes(last) && !last.precedesTimeOff);
}
