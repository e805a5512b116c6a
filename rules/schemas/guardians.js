import * as z from 'zod';
import { schemaMsg } from '../text.js';
import { date, email, fullName, homeAddress, id, optional, phone } from './common.js';

export const MIN_SEARCH_LENGTH = 2;

export const guardianContact = z.object({
  fullName,
  phone: optional(phone),
  secondPhone: optional(phone),
  homeAddress,
});

export const newGuardian = guardianContact.omit({ secondPhone: true }).extend({
  email: optional(email),
  clientId: id.optional(),
});

// For the desk's forms. Only the server knows which languages the practice has.
export const withLanguageChoice = schema => schema.extend({ language: z.string().optional() });

export const addressCorrection = z.object({ email });

export const childToMatch = z.object({ fullName, dateOfBirth: date, guardianId: id.optional() });

export const childPair = z.object({
  childIds: z.array(id).length(2, schemaMsg('Choose two children.')),
});

export const familyPair = z.object({
  guardianIds: z.array(id).length(2, schemaMsg('Choose two families.')),
});

export const childMerge = z.object({ intoChildId: id });

export const childMove = z.object({ intoGuardianId: id });

export const familyMerge = z.object({ intoGuardianId: id });
