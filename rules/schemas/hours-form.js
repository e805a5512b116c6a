// The hours editor's forms, over the API's schemas.
import * as z from 'zod';
import { schemaMsg } from '../text.js';
import { daysOff, overlapProblem, weeklyHours } from './schedule.js';

const FIELDS = ['start', 'end', 'slotMinutes', 'purpose', 'opensHoursBefore', 'clinicId'];

// Whether two blocks differ at most in their weekday.
export const isSameHours = (one, other) =>
  FIELDS.every(field => (one[field] ?? null) === (other[field] ?? null));

export const withoutHours = (blocks, hours, weekdays) =>
  blocks.filter(block => !(weekdays.includes(block.weekday) && isSameHours(block, hours)));

// The week with `hours` on these weekdays, in place of the `original` there, if any. Doing it twice
// changes nothing more, so a save can be repeated.
export function withHours(blocks, { weekdays, ...hours }, original) {
  const others = withoutHours(withoutHours(blocks, original ?? hours, weekdays), hours, weekdays);
  return [...others, ...weekdays.map(weekday => ({ weekday, ...hours }))];
}

// Whether each of these weekdays has one of these hours.
export const hasHoursOn = (blocks, weekdays, ...hours) =>
  weekdays.every(weekday =>
    blocks.some(block => block.weekday === weekday && hours.some(one => isSameHours(block, one))),
  );

// A clock field cannot show 24:00.
const endOfDay = end => (end === '00:00' ? '24:00' : end);

// One stretch of hours on one or more days. `zoneOf(clinicId)` gives a clinic's time zone.
export const hoursForm = ({ blocks, original, zoneOf, now }) =>
  z
    .object({
      weekdays: z.array(z.int()).min(1, schemaMsg('Choose at least one day.')),
      start: z.string(),
      end: z.string().transform(endOfDay),
      slotMinutes: z.string().transform(Number),
      purpose: z.string(),
      opensHoursBefore: z.string().transform(typed => (typed.trim() === '' ? null : Number(typed))),
      clinicId: z.string(),
    })
    .superRefine((edit, context) => {
      if (context.issues.length > 0) return;
      const refuse = (field, message) =>
        context.addIssue({ code: 'custom', path: [field], message });
      const week = withHours(blocks, edit, original);
      const { error } = weeklyHours.safeParse({ blocks: week });
      for (const { path, message } of error?.issues ?? []) refuse(path[2] ?? 'weekdays', message);
      if (error) return;
      const problem = overlapProblem(
        week.map(block => ({ ...block, timezone: zoneOf(block.clinicId) })),
        now,
      );
      if (problem) refuse('start', schemaMsg(problem.message.key, problem.message.values));
    });

export const daysOffForm = z
  .looseObject({ isPartOfDay: z.boolean() })
  .refine(({ isPartOfDay, start }) => !isPartOfDay || start, {
    path: ['start'],
    error: schemaMsg('Enter a time, such as 09:30.'),
  })
  .transform(({ isPartOfDay, start, end, ...rest }) =>
    isPartOfDay ? { ...rest, start, end: endOfDay(end) } : rest,
  )
  .pipe(daysOff);
