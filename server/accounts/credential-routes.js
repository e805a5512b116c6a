import { addressProof, addressRequest, passwordChange } from '../../rules/schemas/accounts.js';
import { SIGNED_IN } from '../http/roles.js';
import { changePassword, confirmAddress, sendAddressCode } from './credentials.js';
import { accountView, updateUser } from '../users/users.js';
import { accountReply } from './replies.js';

export const credentialRoutes = [
  {
    method: 'POST',
    path: '/account/password',
    summary: 'Set or change your password, and end your other tokens',
    roles: SIGNED_IN,
    beforeNewPassword: true,
    body: passwordChange,
    reply: accountReply,
    handle: async (context, { actor, body }) =>
      accountView(await changePassword(context, actor, body)),
  },
  {
    method: 'POST',
    path: '/account/email/request',
    summary: 'Mail a code to your address, or to the one that you want instead',
    roles: SIGNED_IN,
    body: addressRequest,
    status: 202,
    handle: (context, { actor, body }) => sendAddressCode(context, actor, body),
  },
  {
    method: 'POST',
    path: '/account/email/verify',
    summary: 'Prove an address by its code, and make it yours',
    roles: SIGNED_IN,
    body: addressProof,
    reply: accountReply,
    handle: async (context, { actor, body }) =>
      accountView(await confirmAddress(context, actor, body)),
  },
  {
    method: 'DELETE',
    path: '/account/email/correction',
    summary: "Put away the note about the desk's correction of your address",
    roles: ['guardian'],
    status: 204,
    handle: (context, { actor }) =>
      context.transaction(async trx => {
        await updateUser(trx, actor.id, { emailCorrection: null });
        await trx.publish('account.changed', { userId: actor.id });
      }),
  },
];
