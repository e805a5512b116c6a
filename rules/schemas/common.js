import * as z from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../limits.js';

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const isStorable = value => !/[\0\p{Surrogate}]/u.test(value);

export const text = (label, max) =>
  z
    .string(`Enter ${label}.`)
    .trim()
    .max(max, `Use at most ${max} characters.`)
    .refine(isStorable, 'This holds a character that cannot be saved.');

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

// Pasted text can hold invisible formatting characters, and some keyboards type full-width ones.
const normalizeText = typed => typed.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();

export const requiredText = (label, max) =>
  text(label, max)
    .overwrite(typed => (normalizeText(typed) ? typed : ''))
    .min(1, `Enter ${label}.`);

// A field that was left blank or cleared is stored as null; one that was not sent stays as it is.
export const optional = schema =>
  z
    .preprocess(
      value => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional();

export const yesOrNo = z.boolean('Answer yes or no.');

export const id = z.guid('This is not a valid id.').toLowerCase();

// Counts a form's tries, so that a delayed request cannot undo the correction that overtook it.
export const attempt = z.int().min(1).max(1_000_000).optional();

export const idParams = z.object({ id });

const hasPlausibleYear = value => value >= '1900' && value < '3000';

export const date = z.iso
  .date('Enter a real date, as year-month-day.')
  .refine(hasPlausibleYear, 'Check the year.');

export const time = z.iso.time({ precision: -1, error: 'Enter a time, such as 09:30.' });

export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a date and time, such as 2027-03-01T14:00:00Z.' })
  .refine(hasPlausibleYear, 'Check the year.')
  // No place is that far from UTC, and PostgreSQL refuses such an offset.
  .refine(value => !/[+-](1[5-9]|2\d):\d\d$/.test(value), 'Check the time zone.');

export const fullName = requiredText('a name', MAX_NAME_LENGTH);

export const email = text('an e-mail address', 254)
  .overwrite(normalizeText)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an e-mail address, such as pat@example.org.')
  .regex(/@.+\./, 'Enter an e-mail address, such as pat@example.org.');

// The server reads the number in the practice's region and stores it as E.164.
export const phone = text('a phone number', 40).overwrite(normalizeText);

export const homeAddress = optional(text('a home address', MAX_ADDRESS_LENGTH));

export const searchQuery = z.object({ q: text('something to search for', 120).default('') });

export const APPOINTMENT_TYPES = ['clinic', 'remote', 'video'];

export const appointmentType = z.enum(APPOINTMENT_TYPES, 'Choose in clinic, remote or video.');
