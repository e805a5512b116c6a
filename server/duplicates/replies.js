import * as z from 'zod';
import { childForDesk } from '../children/replies.js';
import { familyReply } from '../guardians/replies.js';
import { date, id, listOf, text, textOrNull } from '../http/replies.js';
import { removedGuardians } from '../invitations/replies.js';

export const childInFamily = childForDesk
  .extend({
    sex: textOrNull,
    family: familyReply.omit({ children: true }).describe("The main guardian's entry."),
  })
  .meta({ id: 'ChildInFamily' });

const pairOfChildren = z.strictObject({
  children: z.array(childInFamily),
  differs: z.strictObject({
    firstName: z.boolean(),
    dateOfBirth: z.boolean(),
    sex: z.boolean(),
    chartNumber: z.boolean(),
  }),
  removed: removedGuardians,
});

export const duplicatesReply = listOf(pairOfChildren).extend({
  families: z.array(z.array(familyReply)).describe('Pairs with one name and phone number.'),
  hasMore: z.boolean(),
  isComplete: z.boolean().describe('False while new entries are still being compared. Ask again.'),
});

export const comparisonReply = pairOfChildren.extend({
  toldApart: z.boolean(),
  refusal: textOrNull.describe('Why these two cannot be merged as they are.'),
});

export const restorableChild = z
  .strictObject({ id, fullName: text, dateOfBirth: date, guardianName: text })
  .describe('A child whose family deleted its account.');
