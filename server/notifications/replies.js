import * as z from 'zod';
import { id, instant, text } from '../http/replies.js';

export const noticeReply = z
  .strictObject({
    id,
    kind: z.enum(['moved', 'cancelled']),
    appointmentId: id,
    previousStartsAt: instant,
    startsAt: instant,
    timezone: text,
    childName: text,
    doctorName: text,
    createdAt: instant,
  })
  .meta({ id: 'Notice' });

export const deviceReply = z.strictObject({ id, userId: id, pushToken: text, platform: text });
