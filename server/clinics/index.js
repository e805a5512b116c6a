import { SIGNED_IN } from '../http/roles.js';

export const clinics = {
  routes: [
    {
      method: 'GET',
      path: '/clinics',
      summary: "List the practice's clinics",
      roles: SIGNED_IN,
      handle: async ({ db }) => ({
        items: await db.selectFrom('clinics').selectAll().orderBy('name').execute(),
      }),
    },
  ],
};
