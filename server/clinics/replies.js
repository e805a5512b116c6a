import * as z from 'zod';
import { QUEUE_ORDERS } from '../../rules/queue.js';
import { appointmentType } from '../../rules/schemas/common.js';
import { id, instant, text, textOrNull } from '../http/replies.js';

export const clinicReply = z
  .strictObject({ id, name: text, timezone: text, phone: textOrNull, address: textOrNull })
  .meta({ id: 'Clinic' });

export const queueOrder = z.enum(QUEUE_ORDERS);

export const clinicDetails = clinicReply
  .extend({
    queueOrder,
    afterHoursPhone: textOrNull,
    afterHoursNote: textOrNull,
    emergencyNumber: textOrNull,
    isOpen: z.boolean(),
    opensAt: instant.nullable().describe('Null while it is open, or if it has no hours ahead.'),
    openPeriods: z
      .array(z.strictObject({ opensAt: instant, closesAt: instant }))
      .describe('The next 20, so that an app can tell offline whether it is open.'),
  })
  .meta({ id: 'ClinicDetails' });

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
