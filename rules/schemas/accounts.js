import * as z from 'zod';
import { MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH } from '../limits.js';
import { email, fullName, optional, phone } from './common.js';

const password = z
  .string('Enter a password.')
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const signUp = z.object({ fullName, email, password: newPassword, phone: optional(phone) });

export const signIn = z.object({ email, password: password.min(1, 'Enter your password.') });

export const accountChanges = z.object({
  fullName: fullName.optional(),
  phone: optional(phone),
  secondPhone: optional(phone),
});
