import * as z from 'zod';
import { MAX_ALLERGIES } from '../limits.js';
import { date, fullName, id, optional, requiredText, text } from './common.js';

export const childFields = z.object({
  fullName,
  dateOfBirth: date,
  sex: z.enum(['f', 'm', 'other'], 'Choose one.'),
  bloodGroup: optional(text('a blood group', 20)),
  allergies: z
    .array(requiredText('an allergy', 80), 'List the allergies.')
    .max(MAX_ALLERGIES, `List at most ${MAX_ALLERGIES} allergies.`)
    .optional(),
  noKnownAllergies: z.boolean('Answer yes or no.').optional(),
  primaryDoctorId: optional(id),
});

export const newChild = childFields.extend({ guardianId: id.optional() });

export const childChanges = childFields.partial();
