import * as z from 'zod';
import { MAX_REASON_LENGTH } from '../booking.js';
import { id, instant, text, visitType } from './common.js';

export const visitReason = text('the reason for the visit', MAX_REASON_LENGTH)
  .nullish()
  .transform(reason => reason ?? '');

export const newBooking = z.object({
  childId: id,
  doctorId: id,
  type: visitType,
  startsAt: instant,
  reason: visitReason,
  clientId: id.nullish(),
});

export const newTime = z.object({ startsAt: instant, doctorId: id.nullish() });

export const walkIn = z.object({ doctorId: z.guid('Choose a doctor.'), reason: visitReason });
