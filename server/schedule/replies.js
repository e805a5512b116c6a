import * as z from 'zod';
import { appointmentReply } from '../appointments/replies.js';
import { clinicReply, doctorProfile } from '../clinics/replies.js';
import { count, date, id, instant, listOf, text, textOrNull } from '../http/replies.js';

export const doctorReply = doctorProfile
  .extend({ clinic: clinicReply, nextFreeAt: instant.nullable() })
  .meta({ id: 'Doctor' });

const slot = z.strictObject({ startsAt: instant, endsAt: instant });

export const slotsReply = listOf(slot).extend({ timezone: text });

export const daysReply = listOf(z.strictObject({ date, freeSlots: count })).extend({
  timezone: text,
});

const clockTime = text.regex(/^\d\d:\d\d$/);

const blocks = z.array(
  z
    .strictObject({
      weekday: z.int().min(0).max(6),
      start: clockTime,
      end: clockTime,
      slotMinutes: count,
    })
    .meta({ id: 'HoursBlock' }),
);

const strandedFields = {
  stranded: z.array(appointmentReply).describe('Empty for an admin, who sees no appointments.'),
  strandedCount: count,
};

export const hoursReply = z.strictObject({ timezone: text, blocks });

export const savedHoursReply = z.strictObject({ blocks, ...strandedFields });

export const blockedDateReply = z.strictObject({ id, doctorId: id, date, reason: textOrNull });

export const savedBlockedDateReply = blockedDateReply.extend(strandedFields);
