import * as z from 'zod';
import { plainInvitationCode } from '../invitations.js';
import { MAX_CHILDREN, MAX_NAME_LENGTH } from '../limits.js';
import { schemaMsg } from '../text.js';
import { newPassword } from './accounts.js';
import { date, email, id, optional, requiredText } from './common.js';

export const MAX_APPROVALS_AT_ONCE = 1000;

const chooseChild = schemaMsg('Choose at least one child.');

export const newInvitation = z
  .object({
    childIds: z.array(id, chooseChild).min(1, chooseChild).max(MAX_CHILDREN).optional(),
    guardianId: id.optional(),
    email: optional(email),
  })
  .refine(({ childIds, guardianId }) => Boolean(childIds) !== Boolean(guardianId), {
    path: ['childIds'],
    error: schemaMsg('Choose either the children or the family.'),
  });

const enterCode = schemaMsg('Enter the code from the invitation.');
const invitationCode = z
  .string(enterCode)
  .max(100, enterCode)
  .overwrite(plainInvitationCode)
  .min(1, enterCode);

const childAnswers = z.object({
  childName: requiredText(schemaMsg("Enter the child's name."), MAX_NAME_LENGTH),
  childDateOfBirth: date,
});

export const invitationAcceptance = childAnswers
  .extend({ code: optional(invitationCode), invitationId: optional(id) })
  .refine(({ code, invitationId }) => code || invitationId, { path: ['code'], error: enterCode });

// For a family that cannot sign in, with a code from the desk.
export const accountRecovery = childAnswers.extend({ code: invitationCode, email, newPassword });

export const approvalChoice = z.object({
  ids: z
    .array(id, schemaMsg('Choose the requests.'))
    .min(1, schemaMsg('Choose at least one request.'))
    .max(
      MAX_APPROVALS_AT_ONCE,
      schemaMsg('Approve at most {{max}} at once.', { max: MAX_APPROVALS_AT_ONCE }),
    ),
});
