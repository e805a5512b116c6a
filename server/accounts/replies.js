import * as z from 'zod';
import { ROLES } from '../../rules/roles.js';
import { appointmentType } from '../../rules/schemas/common.js';
import { id, instant, text, textOrNull } from '../http/replies.js';
import { languageFields } from '../users/replies.js';

export const userReply = z.strictObject({
  id,
  role: z.enum(ROLES),
  fullName: text,
  email: textOrNull,
  emailProven: z.boolean(),
  phone: textOrNull,
  secondPhone: textOrNull,
  clinicId: id.nullable(),
  specialty: textOrNull,
  consultTypes: z.array(appointmentType).nullable(),
  active: z.boolean(),
  hasAuthenticator: z.boolean(),
  createdAt: instant,
});

export const accountReply = userReply
  .extend({
    ...languageFields,
    homeAddress: textOrNull,
    hasPassword: z.boolean(),
    mustChangePassword: z.boolean().describe('An admin set it. Until it is changed, little works.'),
    mustAddAuthenticator: z.boolean().describe('An admin requires one. Until then, little works.'),
    offerAuthenticator: z.boolean().describe('True for staff, until they add one or decline.'),
    notifications: z.record(text, z.boolean()),
    emailCorrection: z.strictObject({ from: textOrNull, to: textOrNull, at: instant }).nullable(),
  })
  .meta({ id: 'Account' });

export const signInReply = z
  .strictObject({ token: text, user: accountReply })
  .meta({ id: 'SignIn' });

export const codeSignInReply = signInReply.extend({
  arrival: z
    .enum(['new', 'first', 'known'])
    .describe('`new`: the account was made now. `first`: its address was proven now.'),
});

export const sessionReply = z.strictObject({
  id,
  name: text,
  current: z.boolean(),
  createdAt: instant,
  lastUsedAt: instant,
});

export const practiceReply = z.strictObject({
  name: textOrNull.describe("This and the phone are the first clinic's until an admin sets them."),
  phone: textOrNull,
  privacyUrl: textOrNull,
  signInByCode: z.boolean(),
  needsFirstAdmin: z.boolean(),
});
