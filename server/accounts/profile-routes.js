import { accountChanges } from '../../rules/schemas/accounts.js';
import { audit } from '../access/audit.js';
import { SIGNED_IN } from '../http/roles.js';
import { deleteAccount } from './deletion.js';
import { readPhone } from './phone.js';
import { lockOwnAccount } from './sessions.js';
import { accountView, findUser, refreshAccount, updateUser } from './users.js';

async function changeProfile(context, actor, changes) {
  const { db, settings } = context;
  const columns = {
    fullName: changes.fullName,
    phone: readPhone(changes.phone, settings),
    secondPhone: readPhone(changes.secondPhone, settings, 'secondPhone'),
  };
  const user = await db.transaction().execute(async trx => {
    const before = await lockOwnAccount(trx, actor);
    const notifications = JSON.stringify({ ...before.notifications, ...changes.notifications });
    const detail = { fields: Object.keys(changes) };
    await audit(trx, actor, 'account.changed', { subjectId: actor.id, detail });
    return updateUser(trx, actor.id, { ...columns, notifications });
  });
  refreshAccount(context, actor.id);
  return user;
}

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
    summary: 'Change your name, phone numbers or notifications',
    roles: SIGNED_IN,
    body: accountChanges,
    handle: async (context, { actor, body }) =>
      accountView(await changeProfile(context, actor, body)),
  },
  {
    method: 'DELETE',
    path: '/account',
    summary: 'Delete your account and your children, and cancel their upcoming visits',
    roles: SIGNED_IN,
    status: 204,
    handle: (context, { actor }) => deleteAccount(context, actor),
  },
];
