import * as z from 'zod';
import { purpose } from '../../rules/schemas/booking.js';
import { appointmentType } from '../../rules/schemas/common.js';
import { appointmentReply } from '../appointments/replies.js';
import { clinicReply, doctorProfile, doctorSummary } from '../clinics/replies.js';
import { count, date, id, instant, listOf, text, textOrNull } from '../http/replies.js';

export const doctorReply = doctorProfile
  .extend({
    clinic: clinicReply,
    otherSites: z.array(clinicReply).describe('The other clinics at which the doctor has hours.'),
    hasPurposes: z.boolean().describe('Some hours are kept for sick visits or for check-ups.'),
    nextFreeAt: instant.nullable(),
    nextFreeClinicId: id.nullable(),
  })
  .meta({ id: 'Doctor' });

const slot = z.strictObject({
  startsAt: instant,
  endsAt: instant,
  purpose,
  clinicId: id,
  opensAt: instant
    .optional()
    .describe('When a held slot opens. Only the desk is given held slots.'),
  followedBy: z
    .array(z.strictObject({ startsAt: instant, endsAt: instant }))
    .optional()
    .describe('The rest of its run, when a `count` above 1 is asked for.'),
});

export const firstSlotsReply = listOf(slot.extend({ doctorId: id }));

export const slotsReply = listOf(slot).extend({ timezone: text });

const day = z.strictObject({
  date,
  freeSlots: count,
  heldSlots: count.optional(),
  opensAt: instant.optional().describe('When the first of the held slots opens.'),
});

export const daysReply = listOf(day).extend({ timezone: text });

const clockTime = text.regex(/^\d\d:\d\d$/);

const blocks = z.array(
  z
    .strictObject({
      weekday: z.int().min(0).max(6),
      start: clockTime,
      end: clockTime,
      slotMinutes: count,
      purpose,
      opensHoursBefore: count.nullable(),
      clinicId: id,
    })
    .meta({ id: 'HoursBlock' }),
);

const strandedFields = {
  stranded: z.array(appointmentReply).describe('Empty for an admin, who sees no appointments.'),
  strandedCount: count,
};

const version = text.describe(
  'Send it with a change, which is refused if the hours differ by then.',
);

export const hoursReply = z.strictObject({ timezone: text, blocks, version });

export const savedHoursReply = z.strictObject({ blocks, version, ...strandedFields });

export const countReply = z.strictObject({ count });

export const blockedDateReply = z.strictObject({
  id,
  doctorId: id,
  date,
  start: clockTime.nullable(),
  end: clockTime.nullable(),
  reason: textOrNull,
  coverDoctorId: id.nullable(),
});

export const savedBlockedDateReply = blockedDateReply.extend(strandedFields);

export const dayBookReply = listOf(
  z.strictObject({
    doctor: doctorSummary,
    consultTypes: z.array(appointmentType),
    timeOff: z.array(blockedDateReply.pick({ start: true, end: true })),
    freeSlots: z.array(slot),
    appointments: z.array(appointmentReply),
  }),
).extend({ date, timezone: text, closure: z.strictObject({ reason: textOrNull }).nullable() });

export const closureReply = z.strictObject({ id, clinicId: id, date, reason: textOrNull });

export const savedClosureReply = closureReply.extend(strandedFields);
