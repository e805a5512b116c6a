import { randomBytes } from 'node:crypto';
import { email as emailSchema } from '../../rules/schemas/common.js';
import { audit } from '../access/audit.js';
import { NO_AUTHENTICATOR } from '../accounts/authenticator.js';
import { createPasswords } from '../accounts/passwords.js';
import { findUserByEmail, updateUser } from '../users/users.js';
import { requirePractice } from '../data-folder.js';
import { openDatabase } from '../database/open.js';
import { createRateLimits } from '../http/rate-limits.js';
import { createLog } from '../log.js';

// For a practice whose only admin has lost the password or the authenticator app.
export async function resetAdminPassword(settings, typedEmail) {
  requirePractice(settings);
  const log = createLog('silent');
  const { db, pool } = await openDatabase(settings, log);
  let stopHashing;
  const passwords = createPasswords({
    rateLimits: createRateLimits(pool, 1, log),
    onStop: stop => (stopHashing = stop),
  });
  try {
    const user = await findUserByEmail(db, emailSchema.safeParse(typedEmail).data ?? '');
    if (user?.role !== 'admin') throw new Error(`No admin has the address ${typedEmail}.`);
    const password = randomBytes(12).toString('base64url');
    const passwordHash = await passwords.hash(password);
    await db.transaction().execute(async trx => {
      await updateUser(trx, user.id, {
        passwordHash,
        mustChangePassword: false,
        ...NO_AUTHENTICATOR,
      });
      await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
      await audit(trx, null, 'user.changed', {
        subjectId: user.id,
        detail: { passwordReset: true, authenticatorCleared: Boolean(user.authenticatorAddedAt) },
      });
    });
    await passwords.forgetWrongTries(user.email);
    return password;
  } finally {
    await stopHashing();
    await db.destroy();
  }
}
