import * as z from 'zod';
import { ROLES } from '../../rules/roles.js';
import { id, instant, text, textOrNull } from '../http/replies.js';
import { childSummary } from '../users/replies.js';

const chartNumber = textOrNull.describe("The child's number in the practice's own records.");

const paperworkEntry = z.strictObject({
  guardianId: id.nullable().describe('Who entered it. Null for the practice.'),
  guardianName: textOrNull,
  pharmacy: textOrNull,
  insuranceCard: z.array(z.strictObject({ fileKey: id, mime: text })).nullable(),
});

// Lists of patients, of duplicates and of accepted children leave these out.
const paperwork = {
  pharmacy: textOrNull.optional().describe('The newest in `paperwork`.'),
  insuranceCardKeys: z.array(id).optional().describe('The newest in `paperwork`.'),
  paperwork: z
    .array(paperworkEntry)
    .optional()
    .describe('Each pharmacy and insurance card, newest first. A guardian gets only their own.'),
};

export const childForDesk = childSummary
  .extend({
    ...paperwork,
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
    ...paperwork,
  })
  .meta({ id: 'Child' });

export const childReply = z.union([childProfile, childForDesk]);

const listChange = z.strictObject({
  at: instant,
  authorId: id,
  authorName: text,
  authorRole: z.enum(ROLES),
});

export const listItemReply = z.strictObject({
  list: z.enum(['allergies', 'medicines']),
  item: text,
  added: listChange.nullable().describe('Null if it was listed before changes were recorded.'),
  removed: listChange.nullable(),
});

export const chartOpeningReply = z.strictObject({
  id: z.int(),
  openedAt: instant,
  timezone: text,
  doctor: z.strictObject({ id, fullName: text }),
  coveredFor: textOrNull.describe('The absent doctor whose conversation this one read as cover.'),
});
