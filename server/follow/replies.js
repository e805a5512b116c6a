import * as z from 'zod';
import { msg } from '../../rules/text.js';
import { contactsView } from '../access/contacts.js';
import { appointmentReply } from '../appointments/replies.js';
import { LANGUAGES, translate } from '../http/language.js';
import { instant, text } from '../http/replies.js';

// All that a link shows. None of it names a child, a doctor or a reason, and none of it is an id.
const CLINIC_FIELDS = ['name', 'address', 'phone', 'timezone'];
const VISIT_FIELDS = [
  'status',
  'queue',
  'forecast',
  'date',
  'startsAt',
  'lateMinutes',
  'stranded',
  'doctorLeft',
  'joinsAt',
  'checkInClosesAt',
];

const pick = (object, names) => Object.fromEntries(names.map(name => [name, object[name]]));

export const linkReply = z.strictObject({
  url: text.describe('Its token follows the `#`.'),
  slip: z
    .array(text)
    .describe("For the desk: what to print with the code, in the family's languages."),
});

// Any of the guardians may be the one at the desk, so the slip has a line in each one's language.
export function slipLinesOf(rows) {
  const languages = rows
    .flatMap(row => contactsView(row).guardians)
    .flatMap(({ language }) => language ?? LANGUAGES);
  const line = msg("Scan this with your phone's camera to see your place in line.");
  return [...new Set(languages)].map(language => translate(language, line));
}

export const followReply = z.strictObject({
  clinic: z.strictObject(pick(appointmentReply.shape.clinic.shape, CLINIC_FIELDS)),
  visits: z.array(z.strictObject(pick(appointmentReply.shape, VISIT_FIELDS))),
  now: instant.describe("The server's time."),
});

export const followView = appointments => ({
  clinic: pick(appointments[0].clinic, CLINIC_FIELDS),
  visits: appointments.map(appointment => pick(appointment, VISIT_FIELDS)),
  now: new Date(Date.now()),
});
