// Taking a guardian off a child, and withdrawing an invitation.
import { checkMayWithdraw, checkMayRemove, requireChild } from '../access/access.js';
import { anyIsProtected, changeAccess, initialsOf, requestApproval } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { lockChild } from '../children/children.js';
import { notFound, Refusal } from '../http/refusal.js';
import { findUser } from '../users/users.js';
import { unlinkGuardian } from './guardianships.js';
import { childrenOffered, endInvitations, isInvitation, selectOpenInvitations } from './store.js';

async function requireGuardian(trx, child, guardianId) {
  if (child.deletedAt || !child.guardianIds.includes(guardianId)) throw notFound('guardian');
  return findUser(trx, guardianId);
}

// Gives the id of the approval that the removal waits for, or null if it is done.
export const removeGuardian = (context, actor, childId, guardianId) =>
  changeAccess(context, async trx => {
    const child = await requireChild(trx, actor, childId, 'book', { lock: true });
    checkMayRemove(actor, child, guardianId);
    const guardian = await requireGuardian(trx, child, guardianId);
    if (actor.id === guardianId && child.guardianIds.length === 1) {
      const message =
        "You are this child's only guardian. Invite another first, or delete the child.";
      throw new Refusal('wrong_status', message);
    }
    if (actor.role === 'staff' && (await anyIsProtected(trx, [childId]))) {
      return requestApproval(trx, actor, {
        kind: 'removal',
        details: { childId, guardianId },
        summary: `Remove ${guardian.fullName} as a guardian of ${initialsOf(child)}`,
      });
    }
    await unlinkGuardian(trx, actor, childId, guardian);
    return null;
  });

export async function carryOutRemoval(trx, requester, { childId, guardianId }, grant) {
  const guardian = await requireGuardian(trx, await lockChild(trx, childId), guardianId);
  await unlinkGuardian(trx, requester, childId, guardian, grant);
}

export const withdrawInvitation = (context, actor, id) =>
  changeAccess(context, async trx => {
    const invitation = await selectOpenInvitations(trx).where(isInvitation(id)).executeTakeFirst();
    if (!invitation) throw notFound('invitation');
    const children = await childrenOffered(trx, invitation);
    checkMayWithdraw(await findUser(trx, actor.id), invitation, children);
    await endInvitations(trx, isInvitation(id));
    await audit(trx, actor, 'invitation.withdrawn', { subjectId: id });
    for (const child of children) await trx.publish('child.changed', { childId: child.id });
  });
