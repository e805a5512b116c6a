import { PUBLIC } from '../http/roles.js';

export const practiceRoute = {
  method: 'GET',
  path: '/practice',
  summary: 'Read what the sign-in screens can offer',
  roles: PUBLIC,
  handle: async ({ mail }) => ({ signInByCode: mail.available }),
};
