import * as z from 'zod';
import { count, date, id, instant, listOf, text, textOrNull } from '../http/replies.js';

export const approvalReply = z.strictObject({
  approvalId: id.nullable().describe('What an admin must approve first, or null.'),
  summary: text.optional().describe('What the admin is asked.'),
  warnings: z.array(text).optional().describe('The end of `summary`: doubts, and who was removed.'),
});

export const removedGuardians = z
  .array(z.strictObject({ fullName: text, removedOn: date }))
  .describe('For the desk: the guardians who were taken off this child.');

export const newInvitationReply = approvalReply.extend({
  id,
  code: text.describe('It is shown only this once.'),
  expiresAt: instant,
  wordings: z
    .array(z.strictObject({ language: text, title: text, slip: text, message: text }))
    .describe(
      "What to print or share with the code: in its reader's language, or in each if that is unknown.",
    ),
});

export const printedInvitationReply = newInvitationReply.extend({ fullName: text });

export const waitingInvitationReply = z.strictObject({
  id,
  byDesk: z.boolean(),
  createdAt: instant,
  expiresAt: instant.nullable().describe('Null for the address given at registration.'),
  needsApproval: z.boolean(),
});

const childGuardian = z.strictObject({
  id,
  fullName: text,
  isMain: z.boolean(),
  usesApp: z.boolean().describe('False for a contact in the register, who cannot sign in.'),
  addedBy: id,
  addedByName: text,
  addedByDesk: z.boolean(),
  approvedByName: textOrNull,
  since: instant,
  email: textOrNull.optional().describe('This and the rest are for the doctor and the desk.'),
  phone: textOrNull.optional(),
  secondPhone: textOrNull.optional(),
  homeAddress: textOrNull.optional(),
  removalAsked: z.boolean().optional(),
});

const openInvitation = waitingInvitationReply.extend({
  kind: z
    .enum(['guardian', 'family', 'recovery'])
    .describe("It adds a guardian, hands over the desk's entry, or restores an account."),
  email: textOrNull.describe('A guardian gets it only for their own invitation.'),
  guardianId: id.nullable().describe('Set where it offers the place of this guardian.'),
  invitedBy: id.nullable(),
  invitedByName: textOrNull,
  awaitsMail: z.boolean().describe('It is for an imported family, and its email has not gone out.'),
});

export const accessReply = listOf(childGuardian).extend({
  invitations: z.array(openInvitation),
  removed: removedGuardians.optional(),
  hasRemovals: z
    .literal(true)
    .optional()
    .describe('For the main guardian: someone was taken off this child.'),
});

export const uninvitedReply = z.strictObject({ withAddress: count, withoutAddress: count });

export const invitedReply = z.strictObject({
  invited: count,
  needApproval: count.describe('Of those, the invitations that wait for an admin.'),
  withoutAddress: count,
});

export const mailingReply = z.strictObject({
  sent: count,
  waiting: count,
  endsAt: instant.nullable().describe('An estimate. Null if none wait, or mail is failing.'),
});
