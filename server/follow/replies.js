import * as z from 'zod';
import { appointmentReply } from '../appointments/replies.js';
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

export const linkReply = z.strictObject({ url: text.describe('Its token follows the `#`.') });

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
