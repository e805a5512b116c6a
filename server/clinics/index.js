import { listOf } from '../http/replies.js';
import { SIGNED_IN } from '../http/roles.js';
import { clinicReply } from './replies.js';

export const clinics = {
  routes: [
    {
      method: 'GET',
      path: '/clinics',
      summary: "List the practice's clinics",
      roles: SIGNED_IN,
      reply: listOf(clinicReply),
      handle: async ({ db }) => ({
        items: await db.selectFrom('clinics').selectAll().orderBy('name').execute(),
      }),
    },
  ],
};
