import * as z from 'zod';
import { msg, schemaMsg } from '../text.js';
import { DAYS_AHEAD, LEAD_HOURS } from '../booking.js';
import { daysBetween } from '../calendar.js';
import { formatDate } from '../clinic-time.js';
import { findOverlap } from '../hours.js';
import { slotsInBlock } from '../slots.js';
import { purpose } from './booking.js';
import { date, id, optional, text, time } from './common.js';

const MAX_BLOCKS = 70;
const MAX_DAYS_BLOCKED_AT_ONCE = 366;
const MAX_BLOCK_REASON_LENGTH = 120;
// A slot that opened any later could never be booked.
const [MIN_HOLD_HOURS, MAX_HOLD_HOURS] = [LEAD_HOURS + 1, DAYS_AHEAD * 24];

const wholeNumber = (min, max, message) => z.int(message).min(min, message).max(max, message);

const endTime = z.union([time, z.literal('24:00')], schemaMsg('Enter a time, such as 17:00.'));

const hoursBlock = z
  .object({
    weekday: wholeNumber(0, 6, schemaMsg('Choose a day, from 0 (Sunday) to 6.')),
    start: time,
    end: endTime,
    slotMinutes: wholeNumber(10, 60, schemaMsg('A slot lasts 10 to 60 minutes.')),
    purpose: purpose.nullish().transform(given => given ?? 'any'),
    opensHoursBefore: optional(
      wholeNumber(
        MIN_HOLD_HOURS,
        MAX_HOLD_HOURS,
        schemaMsg('Enter a whole number of hours, from {{min}} to {{max}}.', {
          min: MIN_HOLD_HOURS,
          max: MAX_HOLD_HOURS,
        }),
      ),
    ),
    clinicId: optional(id),
  })
  .superRefine((block, context) => {
    if (context.issues.length > 0 || slotsInBlock(block) >= 1) return;
    const message =
      block.end <= block.start
        ? schemaMsg('Choose an end time that is after the start.')
        : schemaMsg('Leave room for at least one slot.');
    context.addIssue({ code: 'custom', path: ['end'], message });
  });

// Whether blocks overlap depends on their clinics' zones: see `overlapProblem`.
export const weeklyHours = z.object({
  blocks: z
    .array(hoursBlock, schemaMsg('List the hours.'))
    .max(
      MAX_BLOCKS,
      schemaMsg('A week holds at most {{max}} blocks of hours.', { max: MAX_BLOCKS }),
    ),
  version: z.string(schemaMsg('Send the version that came with the hours.')).optional(),
});

// Takes blocks that have their `timezone`. Gives `{ index, message }` for one that overlaps, or null.
export function overlapProblem(blocks, now) {
  const overlap = findOverlap(blocks, now);
  if (!overlap) return null;
  const { index, other, date } = overlap;
  if (date) {
    const message = msg(
      'These hours overlap those at a clinic in another time zone, first on {{date}}.',
      { date: formatDate(date) },
    );
    return { index, message };
  }
  return {
    index,
    message:
      blocks[index].clinicId === blocks[other].clinicId
        ? msg('These hours overlap others on the same day.')
        : msg('These hours overlap those at another clinic on the same day.'),
  };
}

const reason = optional(text(schemaMsg('Enter a reason.'), MAX_BLOCK_REASON_LENGTH));

// `until` makes it a run of days, both ends included.
const runOfDays = fields =>
  z
    .object({ date, until: optional(date), reason, ...fields })
    .refine(({ date, until }) => !until || until >= date, {
      path: ['until'],
      error: schemaMsg('The last day cannot be before the first.'),
    })
    .refine(({ date, until }) => !until || daysBetween(date, until) < MAX_DAYS_BLOCKED_AT_ONCE, {
      path: ['until'],
      error: schemaMsg('Block at most a year at once.'),
    });

export const closure = runOfDays();

// `start` and `end` make it the same part of each day.
export const daysOff = runOfDays({
  start: optional(time),
  end: optional(endTime),
  coverDoctorId: optional(id),
})
  .refine(({ start, end }) => start || !end, {
    path: ['start'],
    error: schemaMsg('Enter the start too.'),
  })
  .refine(({ start, end }) => end || !start, {
    path: ['end'],
    error: schemaMsg('Enter the end too.'),
  })
  .refine(({ start, end }) => !start || !end || start < end, {
    path: ['end'],
    error: schemaMsg('Choose an end time that is after the start.'),
  });
