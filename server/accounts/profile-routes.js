import { accountChanges } from '../../rules/schemas/accounts.js';
import { audit } from '../access/audit.js';
import { SIGNED_IN } from '../http/roles.js';
import { readPhone } from './phone.js';
import { findUser, updateUser, accountView } from './users.js';

export const profileRoutes = [
  {
    method: 'GET',
    path: '/account',
    summary: 'Read your own profile',
    roles: SIGNED_IN,
    handle: async ({ db }, { actor }) => accountView(await findUser(db, actor.id)),
  },
  {
    method: 'PATCH',
    path: '/account',
    summary: 'Change your name or phone numbers',
    roles: SIGNED_IN,
    body: accountChanges,
    handle({ db, settings }, { actor, body }) {
      const columns = {
        fullName: body.fullName,
        phone: readPhone(body.phone, settings),
        secondPhone: readPhone(body.secondPhone, settings, 'secondPhone'),
      };
      return db.transaction().execute(async trx => {
        const detail = { fields: Object.keys(body) };
        await audit(trx, actor, 'account.changed', { subjectId: actor.id, detail });
        return accountView(await updateUser(trx, actor.id, columns));
      });
    },
  },
];
