import * as z from 'zod';
import { OPEN_STATUSES } from '../../rules/appointment-status.js';
import { purpose } from '../../rules/schemas/booking.js';
import { appointmentType } from '../../rules/schemas/common.js';
import { clinicReply, doctorSummary, queueOrder } from '../clinics/replies.js';
import { count, date, id, instant, text, textOrNull } from '../http/replies.js';
import { childSummary, guardianContacts } from '../users/replies.js';

export const appointmentStatus = z.enum([...OPEN_STATUSES, 'completed', 'cancelled', 'no_show']);

export const queuePosition = z.strictObject({
  position: z.int().min(1),
  waitMinutes: count.describe('The slot lengths of the visits ahead, summed.'),
  range: z.strictObject({ lowMinutes: count, highMinutes: count }).nullable(),
  likelyMinutes: count.describe('`waitMinutes` if that lies in the range, else its middle.'),
  isNext: z.boolean().describe('The doctor is free, at work, and will call this child.'),
  away: z.boolean().describe('The family holds its place and waits somewhere else.'),
  travelMinutes: count.nullable(),
  comeInAt: instant.nullable().describe('When a family that is away should set off.'),
  toldToComeIn: z.boolean().describe('From then on, `comeInAt` stays as it is.'),
});

const forecast = z
  .strictObject({ likelyAt: instant, earliestAt: instant, latestAt: instant })
  .describe('When the child will be called. Only for visits of today that are yet to be.');

export const appointmentReply = z
  .strictObject({
    id,
    childId: id,
    doctorId: id,
    bookedBy: id,
    type: appointmentType,
    scheduled: z.boolean().describe('False for a walk-in, or a consult started from a message.'),
    date,
    startsAt: instant,
    endsAt: instant,
    reason: text,
    photoKeys: z.array(id).describe("Files that only the family and the visit's doctor can open."),
    purpose,
    wantsEarlier: z.boolean().describe('The family is told when an earlier time opens.'),
    status: appointmentStatus,
    stranded: z.boolean().describe('Its doctor no longer works at this time.'),
    doctorLeft: z.boolean().describe('It was stranded while its family was waiting or due.'),
    roomName: textOrNull,
    roomOpen: z.boolean(),
    cancelledAt: instant.nullable(),
    queue: queuePosition.nullable(),
    forecast: forecast.nullable(),
    joinsAt: instant
      .nullable()
      .describe('It was checked in with a sibling, and joins the queue by itself then.'),
    checkInClosesAt: instant
      .nullable()
      .describe("When a family's own check-in closes. Null until its turn has come."),
    lateMinutes: count,
    child: childSummary,
    interpreterLanguage: textOrNull,
    ...guardianContacts,
    doctor: doctorSummary,
    clinic: clinicReply.extend({ queueOrder }),
  })
  .meta({ id: 'Appointment' });
