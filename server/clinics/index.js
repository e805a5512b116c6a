import { listOf } from '../http/replies.js';
import { SIGNED_IN } from '../http/roles.js';
import { withOpening } from './opening.js';
import { clinicDetails } from './replies.js';

export const clinics = {
  routes: [
    {
      method: 'GET',
      path: '/clinics',
      summary: "List the practice's clinics",
      roles: SIGNED_IN,
      reply: listOf(clinicDetails),
      handle: async ({ db }) => ({
        items: await withOpening(
          db,
          await db.selectFrom('clinics').selectAll().orderBy('name').execute(),
        ),
      }),
    },
  ],
};
