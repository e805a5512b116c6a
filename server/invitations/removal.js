// Taking a guardian off a child, and withdrawing an invitation.
import { msg } from '../../rules/text.js';
import { checkMayWithdraw, checkMayRemove, requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { changeAccess, gated } from '../access/gate.js';
import { notFound, Refusal } from '../http/refusal.js';
import { findUser } from '../users/users.js';
import { unlinkGuardian } from './guardianships.js';
import { childrenOffered, endInvitations, isInvitation, requireInvitation } from './store.js';

export async function takeGuardianOff(trx, actor, { childId, guardianId }) {
  const child = await requireChild(trx, actor, childId, 'book', { lock: true });
  checkMayRemove(actor, child, guardianId);
  if (!child.guardianIds.includes(guardianId))
    throw notFound(msg('This guardian could not be found.'));
  if (actor.id === guardianId && child.guardianIds.length === 1) {
    const message = msg(
      "You are this child's only parent or guardian. Invite another first, or delete the child.",
    );
    throw new Refusal('wrong_status', message);
  }
  await unlinkGuardian(trx, actor, childId, { id: guardianId });
}

export const removeGuardian = gated('removal', takeGuardianOff);

export const withdrawInvitation = (context, actor, id) =>
  changeAccess(context, async trx => {
    const invitation = await requireInvitation(trx, id);
    const children = await childrenOffered(trx, invitation);
    checkMayWithdraw(await findUser(trx, actor.id), invitation, children);
    await endInvitations(trx, isInvitation(id));
    await audit(trx, actor, 'invitation.withdrawn', { subjectId: id });
    for (const child of children) await trx.publish('child.changed', { childId: child.id });
  });
