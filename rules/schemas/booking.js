import * as z from 'zod';
import { MAX_REASON_LENGTH } from '../booking.js';
import { id, instant, text, appointmentType } from './common.js';

export const appointmentReason = text('the reason for the visit', MAX_REASON_LENGTH)
  .nullish()
  .transform(reason => reason ?? '');

export const newBooking = z.object({
  childId: id,
  doctorId: id,
  type: appointmentType,
  startsAt: instant,
  reason: appointmentReason,
  clientId: id.nullish(),
});

export const newTime = z.object({ startsAt: instant, doctorId: id.nullish() });

export const walkIn = z.object({ doctorId: z.guid('Choose a doctor.'), reason: appointmentReason });
