import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { invalid } from '../http/refusal.js';
import { endSessions } from '../users/end-sessions.js';
import { checkMayChangeSignIn } from './ownership.js';
import { lockOwnAccount } from './sessions.js';
import { findUser, updateUser } from '../users/users.js';

export async function changePassword(context, actor, { newPassword, ...proof }) {
  const { db, passwords } = context;
  const user = await findUser(db, actor.id);
  await checkMayChangeSignIn(context, actor, user, proof);
  if (user.mustChangePassword && newPassword === proof.currentPassword) {
    throw invalid({ newPassword: msg('Choose a password that the admin does not know.') });
  }
  const passwordHash = await passwords.hash(newPassword);
  return context.transaction(async trx => {
    const before = await lockOwnAccount(trx, actor);
    await audit(trx, actor, 'account.password_changed', { subjectId: actor.id });
    await trx.publish('account.password_changed', { before, language: actor.language });
    await endSessions(trx, actor.id, { except: actor.sessionId });
    return updateUser(trx, actor.id, { passwordHash, mustChangePassword: false });
  });
}

// For the account's own address, to prove it, or for a new one. Whether a new one is taken is told
// only to someone who brings its code.
export async function sendAddressCode(context, actor, { email, ...proof }) {
  const user = await findUser(context.db, actor.id);
  if (email !== user.email) await checkMayChangeSignIn(context, actor, user, proof);
  await context.codes.send({ email, userId: actor.id, caller: actor.id, language: actor.language });
}

export async function confirmAddress(context, actor, { email, code }) {
  return context.codes.redeem({ email, code, userId: actor.id }, async trx => {
    const before = await lockOwnAccount(trx, actor);
    const moved = before.email !== email;
    if (moved) await trx.publish('account.address_changed', { before, language: actor.language });
    await trx.publish('account.changed', { userId: actor.id });
    await audit(trx, actor, moved ? 'account.address_changed' : 'account.address_proven', {
      subjectId: actor.id,
      detail: { from: before.email, to: email },
    });
    return updateUser(trx, actor.id, { email, emailProvenAt: new Date(Date.now()) });
  });
}
