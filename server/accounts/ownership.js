// A phone that was left signed in is not enough to delete an account, or to take it from its owner.
import { MINUTE } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { invalid } from '../http/refusal.js';

const FRESH_SIGN_IN = 10 * MINUTE;

export const hasJustSignedIn = (db, { sessionId }) =>
  db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .where('createdAt', '>=', new Date(Date.now() - FRESH_SIGN_IN))
    .executeTakeFirst();

export async function checkCurrentPassword({ passwords }, { email, passwordHash }, password) {
  if (!passwordHash) throw invalid({ code: msg('Ask for a code by email, and enter it.') });
  if (!password) throw invalid({ currentPassword: msg('Enter your current password.') });
  if (!(await passwords.matches({ email, password, passwordHash }))) {
    throw invalid({ currentPassword: msg('This is not your current password.') });
  }
}

// Runs `use(trx)` for a code that was mailed to the account's address.
export const withOwnCode = ({ codes }, { id, email }, code, use) =>
  codes.redeem({ email, code, userId: id, orSignIn: true }, use);

// Before a new password or address. An account without a password brings a code, which counts as a
// new sign-in. On a server that has stopped sending mail it can bring neither, and is let through.
export async function checkMayChangeSignIn(context, actor, user, { currentPassword, code }) {
  if (!user.passwordHash) {
    if (!context.mail.available || (await hasJustSignedIn(context.db, actor))) return;
    const renewSession = trx =>
      trx
        .updateTable('sessions')
        .set({ createdAt: new Date(Date.now()) })
        .where('id', '=', actor.sessionId)
        .execute();
    if (code) return withOwnCode(context, user, code, renewSession);
  }
  await checkCurrentPassword(context, user, currentPassword);
}
