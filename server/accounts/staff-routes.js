// What protects a staff account beyond its password.
import * as z from 'zod';
import { STAFF_ROLES } from '../../rules/roles.js';
import { authenticatorProof, authenticatorRequest } from '../../rules/schemas/accounts.js';
import { count, text } from '../http/replies.js';
import { accountView, updateUser } from '../users/users.js';
import {
  beginAuthenticator,
  confirmAuthenticator,
  removeOwnAuthenticator,
} from './authenticator.js';
import { accountReply } from './replies.js';
import { postponeIdleEnd } from './sessions.js';

const roles = STAFF_ROLES;

export const staffRoutes = [
  {
    method: 'POST',
    path: '/account/authenticator',
    summary: 'Get a new secret for an authenticator app',
    roles,
    beforeNewPassword: true,
    body: authenticatorRequest,
    status: 201,
    reply: z.strictObject({ secret: text, uri: text.describe('For a QR code.') }),
    handle: (context, { actor, body }) => beginAuthenticator(context, actor, body),
  },
  {
    method: 'PUT',
    path: '/account/authenticator',
    summary: 'Confirm your authenticator app with a code, and end your other tokens',
    roles,
    beforeNewPassword: true,
    body: authenticatorProof,
    reply: accountReply,
    handle: async (context, { actor, body }) =>
      accountView(await confirmAuthenticator(context, actor, body)),
  },
  {
    method: 'DELETE',
    path: '/account/authenticator',
    summary: 'Remove your authenticator app with one of its codes, and end your other tokens',
    roles,
    body: authenticatorProof,
    reply: accountReply,
    handle: async (context, { actor, body }) =>
      accountView(await removeOwnAuthenticator(context, actor, body)),
  },
  {
    method: 'DELETE',
    path: '/account/authenticator/offer',
    summary: 'Put away the offer to add an authenticator app',
    roles,
    reply: accountReply,
    handle: async ({ db }, { actor }) =>
      accountView(await updateUser(db, actor.id, { authenticatorOffered: true })),
  },
  {
    method: 'POST',
    path: '/auth/activity',
    summary: 'Say that someone is at this screen; the token ends unless this is said again in time',
    roles,
    beforeNewPassword: true,
    reply: z.strictObject({ idleMinutes: count }),
    async handle(context, { actor }) {
      await postponeIdleEnd(context, actor);
      return { idleMinutes: context.settings.STAFF_IDLE_MINUTES };
    },
  },
];
