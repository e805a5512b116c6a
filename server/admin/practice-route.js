import { practiceReply } from '../accounts/replies.js';
import { PUBLIC } from '../http/roles.js';
import { needsFirstAdmin } from './first-admin.js';

export const practiceRoute = {
  method: 'GET',
  path: '/practice',
  summary: 'Read what the sign-in screens can offer',
  roles: PUBLIC,
  reply: practiceReply,
  handle: async ({ db, mail }) => ({
    signInByCode: mail.available,
    needsFirstAdmin: await needsFirstAdmin(db),
  }),
};
