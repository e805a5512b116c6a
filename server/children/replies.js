import * as z from 'zod';
import { id, instant, text, textOrNull } from '../http/replies.js';
import { childSummary } from '../users/replies.js';

const chartNumber = textOrNull.describe("The child's number in the practice's own records.");

export const childForDesk = childSummary
  .extend({
    guardianId: id,
    chartNumber,
    awaitsInvitation: z
      .literal(true)
      .optional()
      .describe('The family has yet to accept the child.'),
  })
  .meta({ id: 'ChildForDesk' });

export const childProfile = childSummary
  .extend({
    guardianId: id.describe('The main guardian.'),
    chartNumber,
    sex: z.enum(['f', 'm', 'other']).nullable().describe('Null where an import did not give it.'),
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
