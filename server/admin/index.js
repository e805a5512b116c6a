import * as z from 'zod';
import {
  clinicChanges,
  firstAdmin,
  newClinic,
  newUser,
  userChanges,
} from '../../rules/schemas/admin.js';
import { email, idParams } from '../../rules/schemas/common.js';
import { signInReply } from '../accounts/replies.js';
import { signedIn } from '../accounts/sign-in-routes.js';
import { clinicDetails } from '../clinics/replies.js';
import { listOf } from '../http/replies.js';
import { userView } from '../users/users.js';
import { PUBLIC } from '../http/roles.js';
import { addClinic, changeClinic } from './clinics.js';
import { setUpByCode, setUpFromSettings } from './first-admin.js';
import { practiceRoute } from './practice-route.js';
import { practiceRoutes } from './practice.js';
import { managedUserReply } from './replies.js';
import { statusRoutes } from './status-routes.js';
import { findProblems } from './status.js';
import { addUser, changeUser, clearColleaguesAuthenticator, listUsers } from './users.js';

const roles = ['admin'];

// An admin manages sign-ins, and has no use for anyone's phone numbers.
function adminsView(user) {
  const { phone, secondPhone, ...account } = userView(user);
  return account;
}

const routes = [
  practiceRoute,
  ...practiceRoutes,
  ...statusRoutes,
  {
    method: 'POST',
    path: '/admin/setup',
    summary: 'Make the first admin with the code that the first start shows',
    roles: PUBLIC,
    body: firstAdmin,
    status: 201,
    reply: signInReply,
    handle: async (context, { body, request }) =>
      signedIn(context, await setUpByCode(context, body), request),
  },
  {
    method: 'POST',
    path: '/admin/clinics',
    summary: 'Add a clinic',
    roles,
    body: newClinic,
    status: 201,
    reply: clinicDetails,
    handle: (context, { actor, body }) => addClinic(context, actor, body),
  },
  {
    method: 'PATCH',
    path: '/admin/clinics/:id',
    summary: 'Change a clinic',
    roles,
    params: idParams,
    body: clinicChanges,
    reply: clinicDetails,
    handle: (context, { actor, params, body }) => changeClinic(context, actor, params.id, body),
  },
  {
    method: 'GET',
    path: '/admin/users',
    summary: 'List doctors, desk staff and admins, or find any account by its address',
    roles,
    query: z.object({ email: email.optional() }),
    reply: listOf(managedUserReply),
    handle: async ({ db }, { query }) => ({
      items: (await listUsers(db, query.email)).map(adminsView),
    }),
  },
  {
    method: 'POST',
    path: '/admin/users',
    summary: 'Add a doctor, a desk worker or an admin',
    roles,
    body: newUser,
    status: 201,
    reply: managedUserReply,
    handle: async (context, { actor, body }) => adminsView(await addUser(context, actor, body)),
  },
  {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary:
      "Grant a role, switch an account off or on, or set a staff member's address or password",
    roles,
    params: idParams,
    body: userChanges,
    reply: managedUserReply,
    handle: async (context, { actor, params, body }) =>
      adminsView(await changeUser(context, actor, params.id, body)),
  },
  {
    method: 'DELETE',
    path: '/admin/users/:id/authenticator',
    summary: "Clear a colleague's authenticator app, sign them out, and tell them by mail",
    roles,
    params: idParams,
    status: 204,
    handle: (context, { actor, params }) => clearColleaguesAuthenticator(context, actor, params.id),
  },
];

async function start(context) {
  await setUpFromSettings(context);
  return { findProblems: () => findProblems(context) };
}

export const admin = { routes, start };
