// For a family that cannot sign in: the desk's code for its place gives it a new password.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { invalid } from '../http/refusal.js';
import {
  grantOf,
  invitationsWithCode,
  whileAccepting,
  withRightAnswers,
} from '../invitations/accept.js';
import { digestOfInvitationCode } from '../invitations/codes.js';
import { linkGuardian, openPlace } from '../invitations/guardianships.js';
import { holdBackLateEntries } from '../invitations/late-entries.js';
import { endInvitations } from '../invitations/store.js';
import { endSessions } from '../users/end-sessions.js';
import { lockUser, updateUser } from '../users/users.js';

async function replaceSignIn(trx, { invitation, child, before, email, passwordHash, language }) {
  const isMoved = before.email !== email;
  // Whoever had the account meanwhile keeps no way in.
  await endSessions(trx, before.id);
  await endInvitations(trx, sql`invited_by = ${before.id}`);
  await holdBackLateEntries(trx, {
    invitation,
    place: before,
    inviteeId: before.id,
    namedChild: child,
  });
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
  if (invitation.kind === 'recovery') {
    const event = isMoved ? 'account.address_changed' : 'account.password_changed';
    await trx.publish(event, { before, language, isReset: true });
  }
  const grant = grantOf(invitation, recovered);
  await openPlace(trx, recovered, grant);
  await linkGuardian(trx, child.id, recovered, grant);
}

export async function recoverAccount(context, { code, email, newPassword, ...answers }, language) {
  const { passwords } = context;
  const [codeDigest, passwordHash] = await Promise.all([
    digestOfInvitationCode(code),
    passwords.hash(newPassword),
  ]);
  async function find(trx) {
    const found = await invitationsWithCode(trx, codeDigest);
    if (found[0]?.kind !== 'guardian') return found;
    throw invalid({
      code: msg('This invitation is for a child. Sign in or sign up, and enter it there.'),
    });
  }
  const user = await withRightAnswers(context, answers, find, async (trx, invitation, child) => {
    const before = await lockUser(trx, invitation.guardianId);
    await whileAccepting(trx, before, invitation, () =>
      replaceSignIn(trx, { invitation, child, before, email, passwordHash, language }),
    );
    return lockUser(trx, before.id);
  });
  await passwords.forgetWrongTries(email);
  return user;
}
