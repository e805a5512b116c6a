import * as z from 'zod';
import { MAX_ADDRESS_LENGTH, MAX_NAME_LENGTH } from '../limits.js';
import { schemaMsg } from '../text.js';

// PostgreSQL cannot store NUL, and half of a surrogate pair has no UTF-8 form.
const isStorable = value => !/[\0\p{Surrogate}]/u.test(value);

export const text = (ifMissing, max) =>
  z
    .string(ifMissing)
    .trim()
    .max(max, schemaMsg('Use at most {{max}} characters.', { max }))
    .refine(
      isStorable,
      schemaMsg('This has a character that cannot be saved. Remove it and try again.'),
    );

const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

// Pasted text can hold invisible formatting characters, and some keyboards type full-width ones.
const normalizeText = typed => typed.normalize('NFKC').replace(INVISIBLE_CHARACTERS, '').trim();

export const requiredText = (ifMissing, max) =>
  text(ifMissing, max)
    .overwrite(typed => (normalizeText(typed) ? typed : ''))
    .min(1, ifMissing);

// A field that was left blank or cleared is stored as null; one that was not sent stays as it is.
export const optional = schema =>
  z
    .preprocess(
      value => (typeof value === 'string' && value.trim() === '' ? null : value),
      schema.nullable(),
    )
    .optional();

export const yesOrNo = z.boolean(schemaMsg('Answer yes or no.'));

export const id = z.guid(schemaMsg('This is not a valid id.')).toLowerCase();

// Numbers each try at sending a form, so that an earlier try that arrives late cannot overwrite a
// later, corrected one.
export const attempt = z.int().min(1).max(1_000_000).optional();

export const idParams = z.object({ id });

const hasPlausibleYear = value => value >= '1900' && value < '3000';

export const date = z.iso
  .date(schemaMsg('Enter a real date, as year-month-day.'))
  .refine(hasPlausibleYear, schemaMsg('Check the year.'));

export const time = z.iso.time({ precision: -1, error: schemaMsg('Enter a time, such as 09:30.') });

export const instant = z.iso
  .datetime({
    offset: true,
    error: schemaMsg('Enter a date and time, such as 2027-03-01T14:00:00Z.'),
  })
  .refine(hasPlausibleYear, schemaMsg('Check the year.'))
  // No place is that far from UTC, and PostgreSQL refuses such an offset.
  .refine(value => !/[+-](1[5-9]|2\d):\d\d$/.test(value), schemaMsg('Check the time zone.'));

export const fullName = requiredText(schemaMsg('Enter a name.'), MAX_NAME_LENGTH);

export const email = text(schemaMsg('Enter an email address.'), 254)
  .overwrite(normalizeText)
  .toLowerCase()
  .regex(z.regexes.html5Email, schemaMsg('Enter an email address, such as pat@example.org.'))
  .regex(/@.+\./, schemaMsg('Enter an email address, such as pat@example.org.'));

// The server reads the number in the practice's region and stores it as E.164.
export const phone = text(schemaMsg('Enter a phone number.'), 40).overwrite(normalizeText);

export const homeAddress = optional(text(schemaMsg('Enter a home address.'), MAX_ADDRESS_LENGTH));

export const searchQuery = z.object({
  q: text(schemaMsg('Enter something to search for.'), 120).default(''),
});

export const APPOINTMENT_TYPES = ['clinic', 'remote', 'video'];

export const appointmentType = z.enum(
  APPOINTMENT_TYPES,
  schemaMsg('Choose an in-clinic, audio (remote), or video visit.'),
);
