import { parseDigits } from 'libphonenumber-js/min';
import * as z from 'zod';
import {
  CODE_DIGITS,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
  MIN_PASSWORD_LENGTH,
} from '../limits.js';
import { date, email, fullName, homeAddress, optional, phone, text, yesOrNo } from './common.js';
import { schemaMsg } from '../text.js';

const password = z
  .string(schemaMsg('Enter a password.'))
  .max(
    MAX_PASSWORD_LENGTH,
    schemaMsg('Use at most {{max}} characters.', { max: MAX_PASSWORD_LENGTH }),
  );

export const newPassword = password.min(
  MIN_PASSWORD_LENGTH,
  schemaMsg('Use at least {{min}} characters.', { min: MIN_PASSWORD_LENGTH }),
);

// Optional, because an account that signs in only by code has no password.
const currentPassword = password.optional();

// Arabic, Persian and East Asian keyboards type digits of their own.
export const digitsIn = typed => parseDigits(typed);

const enterCode = schemaMsg('Enter the {{digits}} digits from the email.', {
  digits: CODE_DIGITS,
});
const code = z
  .string(enterCode)
  .overwrite(digitsIn)
  .regex(new RegExp(`^\\d{${CODE_DIGITS}}$`), enterCode);

const enterAppCode = schemaMsg('Enter the 6 digits from your authenticator app.');
const authenticatorCode = z
  .string(enterAppCode)
  .overwrite(digitsIn)
  .regex(/^\d{6}$/, enterAppCode);

// Within ten minutes of signing in, no password is needed.
export const authenticatorRequest = z.object({ currentPassword });

export const authenticatorProof = z.object({ authenticatorCode });

const toggle = yesOrNo.optional();

export const signUp = z.object({ fullName, email, password: newPassword, phone: optional(phone) });

export const signIn = z.object({
  email,
  password: password.min(1, schemaMsg('Enter your password.')),
  authenticatorCode: optional(authenticatorCode),
});

export const codeRequest = z.object({ email });

export const codeSignIn = z.object({
  email,
  code,
  authenticatorCode: optional(authenticatorCode),
  childName: optional(text(schemaMsg("Enter the child's name."), MAX_NAME_LENGTH)),
  childDateOfBirth: optional(date),
  // True asks for a new, empty account: the email has none yet, or the children on file under it
  // are someone else's.
  newAccount: yesOrNo.optional(),
});

export const passwordReset = codeSignIn.extend({ newPassword });

// Within ten minutes of signing in, no `code` is needed.
const ownerProof = z.object({ currentPassword, code: optional(code) });

export const passwordChange = ownerProof.extend({ newPassword });

export const addressRequest = ownerProof.extend({ email });

export const addressProof = z.object({ email, code });

// No password or code is needed within ten minutes of signing in.
export const accountDeletion = ownerProof;

export const profile = z.object({
  fullName,
  phone: optional(phone),
  secondPhone: optional(phone),
  homeAddress,
});

// The app's last step for someone who came in by code.
export const welcome = profile.extend({ newPassword: optional(newPassword) });

export const accountChanges = profile.partial().extend({
  notifications: z
    .object({ messages: toggle, queue: toggle, visits: toggle, reminders: toggle, records: toggle })
    .optional(),
});
