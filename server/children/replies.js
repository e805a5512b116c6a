import * as z from 'zod';
import { id, instant, text, textOrNull } from '../http/replies.js';
import { childSummary } from '../users/replies.js';

export const childForDesk = childSummary
  .extend({
    guardianId: id,
    awaitsInvitation: z
      .literal(true)
      .optional()
      .describe('The family has yet to accept the child.'),
  })
  .meta({ id: 'ChildForDesk' });

export const childProfile = childSummary
  .extend({
    guardianId: id.describe('The main guardian.'),
    sex: z.enum(['f', 'm', 'other']),
    bloodGroup: textOrNull,
    allergies: z.array(text),
    noKnownAllergies: z.boolean(),
    medicines: z.array(text),
    interpreterLanguage: textOrNull,
    primaryDoctorId: id.nullable(),
    photoKey: id.nullable(),
  })
  .meta({ id: 'Child' });

export const childReply = z.union([childProfile, childForDesk]);

export const chartOpeningReply = z.strictObject({
  id: z.int(),
  openedAt: instant,
  timezone: text,
  doctor: z.strictObject({ id, fullName: text }),
  coveredFor: textOrNull.describe('The absent doctor whose conversation this one read as cover.'),
});
