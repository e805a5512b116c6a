// When a doctor calls nobody. A `day` is `{ appointments, periods, history, queueOrder }`: the open
// appointments, the history of rules/pace.js, and the hours that the doctor works today, in order,
// as `periodsOn` gives them.
import { MINUTE, minutesOf } from './calendar.js';
import { instantAt, workingBlocksOn } from './hours.js';
import { USUAL_SLOT_MINUTES } from './queue.js';

// A doctor who has seen nobody for this long has begun their break.
const STILL_AT_WORK_MINUTES = 10;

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
function appointmentAtHand({ appointments, history }, now) {
  const since = now - STILL_AT_WORK_MINUTES * MINUTE;
  return (
    appointments.find(({ status }) => status === 'in_consult') ??
    history.find(one => one.calledAt && one.calledAt + one.consultMinutes * MINUTE > since)
  );
}

// The rest of today's breaks, with the time before the start as one, each `{ from, to, isFirm }`.
// A doctor first sees the families that were due before a break, unless it is firm: time off, or
// a break that they have begun. One who has started on the visits after it has no break.
export function breaksOf(day, now) {
  const { periods } = day;
  const breaks = periods.map(({ start }, index) => ({
    from: periods[index - 1]?.end ?? -Infinity,
    to: start,
    isFirm: periods[index - 1]?.endsInTimeOff ?? true,
  }));
  const last = periods.at(-1);
  if (last?.endsInTimeOff) breaks.push({ from: last.end, to: Infinity, isFirm: false });

  const atHand = appointmentAtHand(day, now);
  return breaks
    .filter(({ from, to }) => from < to && to > now && !(from <= now && atHand?.startsAt >= to))
    .map(pause => (pause.from <= now && !atHand ? { ...pause, isFirm: true } : pause));
}

export const breakAt = (breaks, instant) =>
  breaks.find(({ from, to }) => from <= instant && instant < to);

export const isSeenDuring = (pause, { startsAt }) =>
  !pause || (!pause.isFirm && startsAt < pause.from);

// When the doctor's hours at other clinics before this appointment end; 0 if there are none.
export function elsewhereUntil(periods, { clinicId, startsAt }) {
  // A walk-in may come before the doctor's hours at its clinic begin.
  const own = periods.find(period => period.clinicId === clinicId && period.end > startsAt);
  const due = Math.max(startsAt, own?.start ?? 0);
  return periods.findLast(period => period.clinicId !== clinicId && period.end <= due)?.end ?? 0;
}

// Whether a doctor can take a child who has no booking with them. One who stays after their hours can.
export function worksToday(periods, clinicId, now) {
  const here = periods.filter(period => period.clinicId === clinicId);
  const last = periods.at(-1);
  return here.some(({ end }) => end > now) || (here.includes(last) && !last.precedesTimeOff);
}
