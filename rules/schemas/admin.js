import * as z from 'zod';
import { QUEUE_ORDERS } from '../queue.js';
import { schemaMsg } from '../text.js';
import { newPassword } from './accounts.js';
import {
  email,
  fullName,
  id,
  optional,
  phone,
  requiredText,
  text,
  appointmentType,
  yesOrNo,
} from './common.js';

function resolvedZone(timeZone) {
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
  } catch {
    return null;
  }
}

// Short names are accepted by Intl but mislead: "EST" has no summer time, and "BST" is Dhaka's.
const isTimeZone = name => (name === 'UTC' || name.includes('/')) && Boolean(resolvedZone(name));

// Mends spaces and case, but keeps the name: Intl would turn Kyiv into Kiev.
function tidyZone(typed) {
  const name = typed.replaceAll(' ', '_');
  const resolved = resolvedZone(name);
  return resolved?.toLowerCase() === name.toLowerCase() ? resolved : name;
}

export const MAX_AFTER_HOURS_NOTE = 200;

// Short numbers such as 911 belong to no numbering plan, so only the digits are checked.
const emergencyNumber = phone
  .overwrite(typed => typed.replace(/[\s().-]/g, ''))
  .regex(/^\+?\d{2,15}$/, schemaMsg('Enter one number in digits, such as 911.'));

export const newClinic = z.object({
  name: requiredText(schemaMsg("Enter the clinic's name."), 120),
  timezone: text(schemaMsg('Enter a time zone.'), 64)
    .overwrite(tidyZone)
    .refine(isTimeZone, schemaMsg('Enter a time zone by its city, such as America/New_York.')),
  phone: optional(phone),
  address: optional(text(schemaMsg('Enter an address.'), 300)),
  queueOrder: z.enum(QUEUE_ORDERS, schemaMsg('Choose "arrival" or "booked".')).optional(),
  afterHoursPhone: optional(phone),
  afterHoursNote: optional(text(schemaMsg('Enter a note.'), MAX_AFTER_HOURS_NOTE)),
  emergencyNumber: optional(emergencyNumber),
  clientId: id.optional(),
});

export const clinicChanges = newClinic.omit({ clientId: true }).partial();

// People copy an address without its https://.
const webAddress = text(schemaMsg('Enter a web address.'), 500)
  .overwrite(typed => (/^[a-z][a-z+-]*:/i.test(typed) ? typed : `https://${typed}`))
  .pipe(z.httpUrl(schemaMsg('Enter a web address, such as https://example.org/privacy.')));

export const practiceChanges = z.object({
  name: optional(text(schemaMsg("Enter the practice's name."), 120)),
  phone: optional(phone),
  privacyUrl: optional(webAddress),
  requiresAuthenticator: yesOrNo.optional(),
});

export const newUser = z.object({
  role: z.enum(['doctor', 'staff', 'admin', 'guardian'], schemaMsg('Choose a role.')),
  fullName,
  email,
  password: newPassword,
  // Left out for an account that a script uses.
  mustChangePassword: yesOrNo.optional(),
  clinicId: optional(id),
  specialty: optional(text(schemaMsg('Enter a specialty.'), 80)),
  consultTypes: z
    .array(appointmentType)
    .min(1, schemaMsg('Choose at least one visit type.'))
    .max(10)
    .optional(),
  clientId: id.optional(),
});

export const userChanges = newUser
  .omit({ mustChangePassword: true, clientId: true })
  .extend({
    active: yesOrNo,
    // Left empty, the password stays as it is.
    password: z.preprocess(typed => typed || undefined, newPassword.optional()),
  })
  .partial();

export const firstAdmin = z.object({
  setupCode: requiredText(schemaMsg('Enter the setup code.'), 100),
  fullName,
  email,
  password: newPassword,
});
