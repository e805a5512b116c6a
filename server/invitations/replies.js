import * as z from 'zod';
import { count, id, instant, listOf, text, textOrNull } from '../http/replies.js';

export const approvalId = id.nullable().describe('What an admin must approve first, or null.');

export const approvalReply = z.strictObject({ approvalId });

export const newInvitationReply = z.strictObject({
  id,
  code: text.describe('It is shown only this once.'),
  expiresAt: instant,
  approvalId,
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
  email: textOrNull.describe('A guardian gets it only for their own invitation.'),
  guardianId: id.nullable().describe('Set where it offers the place of this guardian.'),
  invitedBy: id.nullable(),
  invitedByName: textOrNull,
});

export const accessReply = listOf(childGuardian).extend({ invitations: z.array(openInvitation) });

export const uninvitedReply = z.strictObject({ withAddress: count, withoutAddress: count });

export const invitedReply = z.strictObject({
  invited: count,
  needApproval: count.describe('Of those, the invitations that wait for an admin.'),
  withoutAddress: count,
});
