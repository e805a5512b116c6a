import * as z from 'zod';
import { appointmentType } from '../../rules/schemas/common.js';
import { id, text, textOrNull } from '../http/replies.js';

export const clinicReply = z
  .strictObject({
    id,
    name: text,
    timezone: text,
    phone: textOrNull,
    address: textOrNull,
    afterHoursPhone: textOrNull,
    afterHoursNote: textOrNull,
    emergencyNumber: textOrNull,
  })
  .meta({ id: 'Clinic' });

export const doctorSummary = z
  .strictObject({ id, fullName: text, specialty: textOrNull })
  .meta({ id: 'DoctorSummary' });

export const doctorProfile = doctorSummary.extend({
  consultTypes: z.array(appointmentType),
  clinicId: id,
  otherSites: z
    .array(z.strictObject({ id, timezone: text }))
    .describe('The other clinics at which the doctor has hours.'),
});
