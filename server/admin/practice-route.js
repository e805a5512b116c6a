import { practiceReply } from '../accounts/replies.js';
import { readPractice } from '../clinics/practice.js';
import { PUBLIC } from '../http/roles.js';
import { needsFirstAdmin } from './first-admin.js';

async function publicDetails(db) {
  const { name, phone, privacyUrl } = await readPractice(db);
  return { name, phone, privacyUrl };
}

export const practiceRoute = {
  method: 'GET',
  path: '/practice',
  summary: 'Read whose app this is, and what the sign-in screens can offer',
  roles: PUBLIC,
  reply: practiceReply,
  handle: async ({ db, mail }) => ({
    ...(await publicDetails(db)),
    signInByCode: mail.available,
    needsFirstAdmin: await needsFirstAdmin(db),
  }),
};
