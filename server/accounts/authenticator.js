// A second step at sign-in for staff: the codes of an authenticator app (TOTP, RFC 6238).
import { Secret, TOTP } from 'otpauth';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { readPractice } from '../clinics/practice.js';
import { rateLimited } from '../http/rate-limits.js';
import { Refusal } from '../http/refusal.js';
import { createSeal } from '../database/seal.js';
import { endSessions } from '../users/end-sessions.js';
import { findUser, lockUser, updateUser } from '../users/users.js';
import { countingWrongTries, WrongTry } from './codes.js';
import { checkCurrentPassword, hasJustSignedIn } from './ownership.js';
import { lockOwnAccount } from './sessions.js';

const FREE_TRIES = 5;
const FIRST_WAIT = 5 * MINUTE;

// The columns of an account that has none.
export const NO_AUTHENTICATOR = {
  authenticatorSecret: null,
  authenticatorAddedAt: null,
  authenticatorStep: null,
  authenticatorWrongTries: 0,
};

const sealOf = ({ signingKey }) => createSeal(signingKey, 'authenticator');

// Past the free tries, each wrong code doubles the wait for the next.
function checkTriesLeft({ authenticatorWrongTries: tries, authenticatorTriedAt: triedAt }) {
  if (tries < FREE_TRIES) return;
  const left = +triedAt + Math.min(FIRST_WAIT * 2 ** (tries - FREE_TRIES), DAY) - Date.now();
  if (left > 0) throw rateLimited(left, msg('Too many wrong codes.'));
}

// The step that this code belongs to, or null. A phone's clock may be one step off.
function stepOf(context, user, token) {
  const totp = new TOTP({ secret: sealOf(context).open(user.authenticatorSecret) });
  const timestamp = Date.now();
  const offset = totp.validate({ token, timestamp, window: 1 });
  return offset === null ? null : totp.counter({ timestamp }) + offset;
}

// The caller has locked the user's row, and commits after a WrongTry, so that it is counted.
async function spendCode(context, trx, user, code) {
  checkTriesLeft(user);
  const step = stepOf(context, user, code);
  if (step > (user.authenticatorStep ?? 0)) {
    return updateUser(trx, user.id, { authenticatorStep: step, authenticatorWrongTries: 0 });
  }
  await updateUser(trx, user.id, {
    authenticatorWrongTries: user.authenticatorWrongTries + 1,
    authenticatorTriedAt: new Date(Date.now()),
  });
  const message = step
    ? msg('This code was already used. Wait for the next one in your authenticator app.')
    : msg('This code is wrong. Enter the one that your authenticator app shows now.');
  throw new WrongTry('unauthorized', message, { fields: { authenticatorCode: message } });
}

// Every way in calls this, after its own proof and before it changes anything.
export async function checkAuthenticator(context, trx, user, code) {
  if (!user?.authenticatorAddedAt) return;
  if (!code) {
    throw new Refusal('needs_authenticator', msg('Enter the code from your authenticator app.'));
  }
  await spendCode(context, trx, user, code);
}

// The same, for a caller that has no transaction open.
export const checkAuthenticatorOf = (context, userId, code) =>
  countingWrongTries(context, async trx =>
    checkAuthenticator(context, trx, await lockUser(trx, userId), code),
  );

// Gives a new secret, which counts only once a code confirms it.
export async function beginAuthenticator(context, actor, { currentPassword }) {
  const { db } = context;
  if (!(await hasJustSignedIn(db, actor))) {
    await checkCurrentPassword(context, await findUser(db, actor.id), currentPassword);
  }
  const secret = new Secret({ size: 20 }).base32;
  const user = await context.transaction(async trx => {
    if ((await lockOwnAccount(trx, actor)).authenticatorAddedAt) {
      throw new Refusal('wrong_status', msg('You have an authenticator app. Remove it first.'));
    }
    const authenticatorSecret = sealOf(context).close(secret);
    return updateUser(trx, actor.id, { ...NO_AUTHENTICATOR, authenticatorSecret });
  });
  // A colon would end the issuer's part of the label.
  // eslint-disable-next-line catalog/no-loose-text -- the product's name
  const issuer = ((await readPractice(db)).name ?? 'Pediatric Telemedicine').replaceAll(':', '');
  return { secret, uri: new TOTP({ issuer, label: user.email, secret }).toString() };
}

export const confirmAuthenticator = (context, actor, { authenticatorCode }) =>
  countingWrongTries(context, async trx => {
    const before = await lockOwnAccount(trx, actor);
    // A repeat, after a reply was lost.
    if (before.authenticatorAddedAt) return before;
    if (!before.authenticatorSecret) {
      throw new Refusal('wrong_status', msg('This setup has ended. Start it again.'));
    }
    await spendCode(context, trx, before, authenticatorCode);
    const user = await updateUser(trx, actor.id, {
      authenticatorAddedAt: new Date(Date.now()),
      authenticatorOffered: true,
    });
    await endSessions(trx, actor.id, { except: actor.sessionId });
    await audit(trx, actor, 'authenticator.added', { subjectId: actor.id });
    await trx.publish('authenticator.changed', { user, change: 'added' });
    return user;
  });

// The phone that held it may be lost, so the account's other devices are signed out.
export async function clearAuthenticator(trx, actor, before) {
  if (!before.authenticatorAddedAt) return before;
  const change = actor.id === before.id ? 'removed' : 'cleared';
  const user = await updateUser(trx, before.id, NO_AUTHENTICATOR);
  await endSessions(trx, user.id, { except: actor.sessionId });
  await audit(trx, actor, `authenticator.${change}`, { subjectId: user.id });
  await trx.publish('authenticator.changed', { user, change });
  return user;
}

export const removeOwnAuthenticator = (context, actor, { authenticatorCode }) =>
  countingWrongTries(context, async trx => {
    const user = await lockOwnAccount(trx, actor);
    await checkAuthenticator(context, trx, user, authenticatorCode);
    return clearAuthenticator(trx, actor, user);
  });
