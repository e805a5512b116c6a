import * as z from 'zod';
import { MAX_BOOKED_TOGETHER, MAX_REASON_LENGTH, PURPOSES } from '../booking.js';
import { MAX_ATTACHMENTS } from '../limits.js';
import { schemaMsg } from '../text.js';
import { MAX_ALONG_WITH } from '../trips.js';
import { attempt, date, id, instant, text, appointmentType, yesOrNo } from './common.js';

export const purpose = z.enum(PURPOSES, schemaMsg('Choose sick, checkup or any.'));

export const HOW_MANY_CHILDREN = schemaMsg('Choose 1 to {{most}} children.', {
  most: MAX_BOOKED_TOGETHER,
});

const reason = text(schemaMsg('Enter the reason for the visit.'), MAX_REASON_LENGTH);

export const appointmentReason = reason.nullish().transform(typed => typed ?? '');

// The ids of the trip's other visits, as its user saw them.
export const alongWith = z
  .array(id, schemaMsg('List the other visits by their ids.'))
  .max(MAX_ALONG_WITH, schemaMsg('Choose at most {{most}} other visits.', { most: MAX_ALONG_WITH }))
  .nullish()
  .transform(ids => ids ?? []);

const photoKeys = z
  .array(id, schemaMsg('Give the photos as a list of file keys.'))
  .max(MAX_ATTACHMENTS, schemaMsg('Add at most {{most}} photos.', { most: MAX_ATTACHMENTS }))
  .overwrite(keys => [...new Set(keys)]);

const overLimit = yesOrNo.optional().describe('The desk books past the limit of upcoming visits.');

const visit = z.object({
  childId: id,
  reason: appointmentReason,
  photoKeys: photoKeys.default([]),
});

const booking = z.object({
  doctorId: id,
  type: appointmentType,
  startsAt: instant,
  purpose: purpose.nullish(),
  overLimit,
  clientId: id.nullish(),
  attempt,
});

export const newBooking = visit.extend(booking.shape);

export const bookingTogether = booking.extend({
  visits: z
    .array(visit, HOW_MANY_CHILDREN)
    .min(1, HOW_MANY_CHILDREN)
    .max(MAX_BOOKED_TOGETHER, HOW_MANY_CHILDREN)
    .refine(
      visits => new Set(visits.map(({ childId }) => childId)).size === visits.length,
      schemaMsg('Choose each child only once.'),
    ),
});

export const newTime = z.object({
  startsAt: instant,
  doctorId: id.nullish(),
  purpose: purpose.nullish(),
  alongWith,
  overLimit,
});

export const appointmentChanges = z.object({
  reason: reason.optional(),
  photoKeys: photoKeys.optional(),
  wantsEarlier: yesOrNo.optional(),
});

export const reasonForm = z.object({ reason, photos: z.array(z.unknown()) });

export const walkIn = z.object({
  doctorId: z.guid(schemaMsg('Choose a doctor.')),
  reason: appointmentReason,
});

export const newFollowUp = z.object({
  dueOn: date,
  purpose: purpose.nullish(),
  doctorId: id.nullish(),
});
