import * as z from 'zod';
import { count, id, text } from '../http/replies.js';

const figures = z.strictObject({
  visits: count.describe('Completed visits.'),
  noShows: count,
  medianWaitMinutes: z.number().nullable().describe('From arrival at the clinic to being called.'),
  forecastHeld: z
    .number()
    .min(0)
    .max(1)
    .nullable()
    .describe('The share of children called within the range that was given at check-in.'),
  medianReplyMinutes: z
    .number()
    .nullable()
    .describe("From a family's first unanswered message to its reply."),
});

export const numbersReply = figures.extend({
  byDoctor: z.array(figures.extend({ doctorId: id, doctorName: text })),
  byHour: z
    .array(z.strictObject({ hour: z.int().min(0).max(23), medianWaitMinutes: z.number() }))
    .describe("By the hour of arrival, on the clinic's clock."),
});
