import * as z from 'zod';
import { MAX_BOOKED_TOGETHER, MAX_REASON_LENGTH, PURPOSES } from '../booking.js';
import { schemaMsg } from '../text.js';
import { MAX_ALONG_WITH } from '../trips.js';
import { attempt, date, id, instant, text, appointmentType, yesOrNo } from './common.js';

export const purpose = z.enum(PURPOSES, 'Choose sick, checkup or any.');

export const HOW_MANY_CHILDREN = schemaMsg('Choose 1 to {{most}} children.', {
  most: MAX_BOOKED_TOGETHER,
});

const reason = text('the reason for the visit', MAX_REASON_LENGTH);

export const appointmentReason = reason.nullish().transform(typed => typed ?? '');

// The ids of the trip's other visits, as its user saw them.
export const alongWith = z
  .array(id, schemaMsg('List the other visits by their ids.'))
  .max(MAX_ALONG_WITH, schemaMsg('Choose at most {{most}} other visits.', { most: MAX_ALONG_WITH }))
  .nullish()
  .transform(ids => ids ?? []);

export const newBooking = z.object({
  childId: id,
  doctorId: id,
  type: appointmentType,
  startsAt: instant,
  reason: appointmentReason,
  purpose: purpose.nullish(),
  clientId: id.nullish(),
  attempt,
});

export const newTime = z.object({
  startsAt: instant,
  doctorId: id.nullish(),
  purpose: purpose.nullish(),
});

export const appointmentChanges = z.object({
  reason: reason.optional(),
  wantsEarlier: yesOrNo.optional(),
});

export const walkIn = z.object({ doctorId: z.guid('Choose a doctor.'), reason: appointmentReason });

export const newFollowUp = z.object({
  dueOn: date,
  purpose: purpose.nullish(),
  doctorId: id.nullish(),
});
