import * as z from 'zod';
import { email, fullName, id, optional, phone } from './common.js';

export const MIN_SEARCH_LENGTH = 2;

export const guardianContact = z.object({ fullName, phone: optional(phone) });

export const newGuardian = guardianContact.extend({
  email: optional(email),
  clientId: id.optional(),
});

export const addressCorrection = z.object({ email });
