import { codeRequest, codeSignIn, passwordReset } from '../../rules/schemas/accounts.js';
import { askedLanguage } from '../http/language.js';
import { PUBLIC } from '../http/roles.js';
import { enterByCode } from './code-sign-in.js';
import { codeSignInReply } from './replies.js';
import { signedIn } from './sign-in-routes.js';

async function signInByCode(context, { body, request }) {
  const { user, arrival } = await enterByCode(context, body, askedLanguage(request));
  return { ...(await signedIn(context, user, request)), arrival };
}

export const codeRoutes = [
  {
    method: 'POST',
    path: '/auth/otp/request',
    summary: 'Mail a sign-in code; the reply is the same for every address',
    roles: PUBLIC,
    body: codeRequest,
    status: 202,
    handle: ({ codes }, { body, request }) =>
      codes.send({ ...body, caller: request.ip, language: askedLanguage(request) }),
  },
  {
    method: 'POST',
    path: '/auth/otp/verify',
    summary: 'Sign in by code; a new address becomes a guardian',
    roles: PUBLIC,
    body: codeSignIn,
    reply: codeSignInReply,
    handle: signInByCode,
  },
  {
    method: 'POST',
    path: '/auth/password-reset',
    summary: 'Set a new password by sign-in code, end every earlier token, and sign in',
    roles: PUBLIC,
    body: passwordReset,
    reply: codeSignInReply,
    handle: signInByCode,
  },
];
