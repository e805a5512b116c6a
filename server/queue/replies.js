import * as z from 'zod';
import { appointmentReply, appointmentStatus, queuePosition } from '../appointments/replies.js';
import { doctorProfile } from '../clinics/replies.js';
import { count, date, id, instant, text } from '../http/replies.js';

const queueEntry = queuePosition
  .extend({
    appointmentId: id,
    status: appointmentStatus,
    enteredAt: instant.nullable(),
    calledAt: instant.nullable(),
    online: z.boolean().nullable().describe('Whether the family is connected. Null in clinic.'),
    isFirstToCall: z.boolean().describe('Call next would call this child.'),
    appointment: appointmentReply,
  })
  .meta({ id: 'QueueEntry' });

export const queueReply = z
  .strictObject({
    doctorId: id,
    date,
    timezone: text,
    dayOff: z.boolean(),
    worksToday: z.boolean().describe('The doctor can take a walk-in or a hand-over here.'),
    lateMinutes: count,
    entries: z.array(queueEntry),
    expected: z.array(appointmentReply),
    noShows: z.array(appointmentReply),
  })
  .meta({ id: 'Queue' });

export const deskReply = z.strictObject({
  clinicName: text,
  date,
  timezone: text,
  items: z.array(
    queueReply.extend({ doctor: doctorProfile.extend({ active: z.boolean(), timezone: text }) }),
  ),
  unfinished: z.array(appointmentReply).describe('The latest 50.'),
  unfinishedCount: count,
});

export const handOverReply = z.strictObject({
  items: z.array(appointmentReply),
  left: z.array(appointmentReply).describe('Those that the new doctor cannot take.'),
});
