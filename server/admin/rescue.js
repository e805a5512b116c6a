import { randomBytes } from 'node:crypto';
import { email as emailSchema } from '../../rules/schemas/common.js';
import { audit } from '../access/audit.js';
import { hash } from '../accounts/password-worker.js';
import { findUserByEmail, updateUser } from '../accounts/users.js';
import { openDatabase } from '../database/open.js';
import { createLog } from '../log.js';

// For a practice whose only admin has forgotten the password and has no mail to reset it by.
export async function resetAdminPassword(settings, typedEmail) {
  const { db } = await openDatabase(settings, createLog('silent'));
  try {
    const user = await findUserByEmail(db, emailSchema.safeParse(typedEmail).data ?? '');
    if (user?.role !== 'admin') throw new Error(`No admin has the address ${typedEmail}.`);
    const password = randomBytes(12).toString('base64url');
    await db.transaction().execute(async trx => {
      await updateUser(trx, user.id, { passwordHash: hash(password) });
      await trx.deleteFrom('sessions').where('userId', '=', user.id).execute();
      await audit(trx, null, 'user.changed', {
        subjectId: user.id,
        detail: { passwordReset: true },
      });
    });
    return password;
  } finally {
    await db.destroy();
  }
}
