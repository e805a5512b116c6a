import { accountChanges, accountDeletion } from '../../rules/schemas/accounts.js';
import { audit } from '../access/audit.js';
import { withLanguage } from '../http/language.js';
import { SIGNED_IN } from '../http/roles.js';
import { deleteAccount } from './deletion.js';
import { readPhone } from '../users/phone.js';
import { accountReply } from './replies.js';
import { lockOwnAccount } from './sessions.js';
import { accountView, findUser, updateUser } from '../users/users.js';

async function changeProfile(context, actor, changes) {
  const { settings } = context;
  const columns = {
    language: changes.language,
    fullName: changes.fullName,
    homeAddress: changes.homeAddress,
    phone: readPhone(changes.phone, settings),
    secondPhone: readPhone(changes.secondPhone, settings, 'secondPhone'),
  };
  return context.transaction(async trx => {
    const before = await lockOwnAccount(trx, actor);
    const notifications = JSON.stringify({ ...before.notifications, ...changes.notifications });
    const detail = { fields: Object.keys(changes) };
    await audit(trx, actor, 'account.changed', { subjectId: actor.id, detail });
    await trx.publish('account.changed', { userId: actor.id });
    return updateUser(trx, actor.id, { ...columns, notifications });
  });
}

export const profileRoutes = [
  {
    method: 'GET',
    path: '/account',
    summary: 'Read your own profile',
    roles: SIGNED_IN,
    beforeNewPassword: true,
    reply: accountReply,
    handle: async ({ db }, { actor }) => accountView(await findUser(db, actor.id)),
  },
  {
    method: 'PATCH',
    path: '/account',
    summary: 'Change your name, phone numbers or notifications',
    roles: SIGNED_IN,
    body: withLanguage(accountChanges),
    reply: accountReply,
    handle: async (context, { actor, body }) =>
      accountView(await changeProfile(context, actor, body)),
  },
  {
    method: 'DELETE',
    path: '/account',
    summary:
      'Delete your account and the children who have no other guardian, and cancel their visits',
    roles: SIGNED_IN,
    body: accountDeletion,
    status: 204,
    handle: (context, { actor, body }) => deleteAccount(context, actor, body),
  },
];
