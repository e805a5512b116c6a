// For a family that cannot sign in: the desk's code for its place gives it a new password.
import { audit } from '../access/audit.js';
import { invalid } from '../http/refusal.js';
import { findByDigest, grantOf, withRightAnswers } from '../invitations/accept.js';
import { digestOf } from '../invitations/codes.js';
import { linkGuardian, openPlace } from '../invitations/guardianships.js';
import { endSessions } from '../users/end-sessions.js';
import { lockUser, updateUser } from '../users/users.js';

export async function recoverAccount(context, { code, email, newPassword, ...answers }) {
  const { passwords } = context;
  const [codeDigest, passwordHash] = await Promise.all([
    digestOf(code),
    passwords.hash(newPassword),
  ]);
  async function find(trx) {
    const row = await findByDigest(trx, codeDigest);
    if (row && !row.guardianId) {
      throw invalid({
        code: 'This invitation is for a child. Sign in or sign up, and enter it there.',
      });
    }
    return { row };
  }
  const user = await withRightAnswers(context, answers, find, async (trx, invitation, child) => {
    const before = await lockUser(trx, invitation.guardianId);
    const isMoved = before.email !== email;
    await endSessions(trx, before.id);
    const recovered = await updateUser(trx, before.id, {
      email,
      passwordHash,
      active: true,
      imported: false,
      ...(isMoved && { emailProvenAt: null }),
    });
    await audit(trx, recovered, 'account.recovered', {
      subjectId: before.id,
      detail: { from: before.email, to: email, invitationId: invitation.id },
    });
    if (!before.keptByDesk) {
      const event = isMoved ? 'account.address_changed' : 'account.password_changed';
      await trx.publish(event, { before, isReset: true });
    }
    const grant = grantOf(invitation, recovered);
    await openPlace(trx, recovered, grant);
    await linkGuardian(trx, recovered, child.id, recovered, grant);
    return recovered;
  });
  await passwords.forgetWrongTries(email);
  return user;
}
