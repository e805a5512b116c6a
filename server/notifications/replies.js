import * as z from 'zod';
import { appointmentReply } from '../appointments/replies.js';
import { date, id, instant, text, textOrNull } from '../http/replies.js';
import { KINDS } from './kinds/index.js';

const kindsWith = part => z.enum(Object.keys(KINDS).filter(name => KINDS[name][part]));

export const noticeReply = z
  .strictObject({
    id,
    kind: kindsWith('series'),
    createdAt: instant,
    childId: id.optional(),
    appointmentId: id.optional(),
    conversationId: id.optional(),
    recordId: id.optional(),
    childName: textOrNull,
    title: text,
    text,
    path: text.describe('The address of its screen in the web app.'),
    toggle: textOrNull.describe("The key of the account's `notifications` that its alerts follow."),
    seen: z.boolean(),
    doctorName: text.optional(),
    startsAt: instant.optional(),
    previousStartsAt: instant.optional(),
    timezone: text.optional(),
    dueOn: date.optional().describe('The day around which a follow-up should be booked.'),
    offer: z
      .strictObject({ doctorId: id, startsAt: instant })
      .optional()
      .describe('An earlier slot, which `reschedule` takes.'),
  })
  .meta({ id: 'Notice' });

export const callToMakeReply = z.strictObject({
  id,
  appointmentId: id,
  kind: kindsWith('say'),
  createdAt: instant,
  say: text.describe('What to tell the family.'),
  translations: z
    .array(z.strictObject({ language: text, say: text }))
    .describe("The same in each guardian's language, other than the reader's."),
  guardian: appointmentReply.shape.guardian,
  appointment: appointmentReply,
});

export const deviceReply = z.strictObject({ id, userId: id, pushToken: text, platform: text });
