import * as z from 'zod';
import { daysBetween, minutesOf } from '../calendar.js';
import { overlaps, slotsInBlock } from '../slots.js';
import { date, optional, text, time } from './common.js';

const MAX_BLOCKS = 70;
const MAX_DAYS_BLOCKED_AT_ONCE = 366;
const MAX_BLOCK_REASON_LENGTH = 120;

const wholeNumber = (min, max, message) => z.int(message).min(min, message).max(max, message);

const hoursBlock = z
  .object({
    weekday: wholeNumber(0, 6, 'Choose a day, from 0 (Sunday) to 6.'),
    start: time,
    end: z.union([time, z.literal('24:00')], 'Enter a time, such as 17:00.'),
    slotMinutes: wholeNumber(10, 60, 'A slot lasts 10 to 60 minutes.'),
  })
  .superRefine((block, context) => {
    if (context.issues.length > 0 || slotsInBlock(block) >= 1) return;
    const message =
      block.end <= block.start ? 'End after the start.' : 'Leave room for at least one slot.';
    context.addIssue({ code: 'custom', path: ['end'], message });
  });

const minutesIn = block => [minutesOf(block.start), minutesOf(block.end)];

const blocksOverlap = (one, other) =>
  one.weekday === other.weekday && overlaps(minutesIn(one), minutesIn(other));

const OVERLAP_MESSAGE = 'These hours overlap others on the same day.';

export const weeklyHours = z.object({
  blocks: z
    .array(hoursBlock, 'List the hours.')
    .max(MAX_BLOCKS, `A week holds at most ${MAX_BLOCKS} blocks of hours.`)
    .superRefine((blocks, context) => {
      if (context.issues.length > 0) return;
      const index = blocks.findIndex((block, at) =>
        blocks.slice(0, at).some(earlier => blocksOverlap(earlier, block)),
      );
      if (index < 0) return;
      context.addIssue({ code: 'custom', path: [index, 'start'], message: OVERLAP_MESSAGE });
    }),
});

// The editor's form: one stretch of hours on one or more days. Gives the whole week, with `others`.
export const hoursForm = others =>
  z
    .object({
      weekdays: z.array(z.int()).min(1, 'Choose at least one day.'),
      start: z.string(),
      end: z.string().transform(end => (end === '00:00' ? '24:00' : end)),
      slotMinutes: z.string().transform(Number),
    })
    .transform(({ weekdays, ...hours }, context) => {
      const added = weekdays.map(weekday => ({ weekday, ...hours }));
      const { data, error } = weeklyHours.safeParse({ blocks: [...others, ...added] });
      for (const { path, message } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', path: [path[2] ?? 'weekdays'], message });
      }
      return data;
    });

// `until` makes it a run of days, both ends included.
export const daysOff = z
  .object({
    date,
    until: optional(date),
    reason: optional(text('a reason', MAX_BLOCK_REASON_LENGTH)),
  })
  .refine(({ date, until }) => !until || until >= date, {
    path: ['until'],
    error: 'The last day cannot be before the first.',
  })
  .refine(({ date, until }) => !until || daysBetween(date, until) < MAX_DAYS_BLOCKED_AT_ONCE, {
    path: ['until'],
    error: 'Block at most a year at once.',
  });
