import { signIn, signUp } from '../../rules/schemas/accounts.js';
import { accountRecovery } from '../../rules/schemas/invitations.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { askedLanguage, withLanguage } from '../http/language.js';
import { Refusal } from '../http/refusal.js';
import { PUBLIC, SIGNED_IN } from '../http/roles.js';
import { endSessions } from '../users/end-sessions.js';
import { readPhone } from '../users/phone.js';
import {
  accountView,
  checkActive,
  findUserByEmail,
  insertUser,
  lockUser,
  updateUser,
} from '../users/users.js';
import { checkAuthenticatorOf } from './authenticator.js';
import { recoverAccount } from './recovery.js';
import { signInReply } from './replies.js';

const wrongPassword = () =>
  new Refusal('unauthorized', msg('The email or password is wrong. Check them and try again.'));

// A password takes a while to check. One that was replaced in that while must not yield a token.
export const signedIn = (context, checked, request) =>
  context.transaction(async trx => {
    let user = await lockUser(trx, checked.id);
    if (!user || user.passwordHash !== checked.passwordHash) throw wrongPassword();
    checkActive(user);
    // A language follows the device until the person or the desk has set one.
    const language = askedLanguage(request);
    if (language && !user.language) user = await updateUser(trx, user.id, { language });
    const token = await context.sessions.begin(user, request.headers['user-agent'], trx);
    return { token, user: accountView(user) };
  });

export const signInRoutes = [
  {
    method: 'POST',
    path: '/auth/signup',
    summary: 'Make a guardian account and sign in',
    roles: PUBLIC,
    body: withLanguage(signUp),
    status: 201,
    reply: signInReply,
    async handle(context, { body: { fullName, email, password, phone, language }, request }) {
      const columns = {
        role: 'guardian',
        language,
        fullName,
        email,
        phone: readPhone(phone, context.settings),
        passwordHash: await context.passwords.hash(password),
      };
      const user = await context.transaction(async trx => {
        const created = await insertUser(trx, columns);
        await audit(trx, created, 'account.created', { subjectId: created.id });
        return created;
      });
      return signedIn(context, user, request);
    },
  },
  {
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in by password',
    roles: PUBLIC,
    body: signIn,
    reply: signInReply,
    async handle(context, { body, request }) {
      const user = await context.passwords.inTurn(body.email, async () => {
        const found = await findUserByEmail(context.db, body.email);
        if (await context.passwords.matches({ ...body, passwordHash: found?.passwordHash }))
          return found;
        throw wrongPassword();
      });
      if (user.role !== 'guardian')
        await checkAuthenticatorOf(context, user.id, body.authenticatorCode);
      return signedIn(context, user, request);
    },
  },
  {
    method: 'POST',
    path: '/auth/recover',
    summary: "Set a locked-out family's address and password with the desk's code, and sign in",
    roles: PUBLIC,
    body: accountRecovery,
    reply: signInReply,
    handle: async (context, { body, request }) =>
      signedIn(context, await recoverAccount(context, body, askedLanguage(request)), request),
  },
  {
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this token',
    roles: SIGNED_IN,
    beforeNewPassword: true,
    status: 204,
    handle: (context, { actor }) =>
      context.transaction(trx => endSessions(trx, actor.id, { only: actor.sessionId })),
  },
];
