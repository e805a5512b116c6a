// A child whom the desk entered under the wrong family, or should not have entered at all.
import { requireChild } from '../access/access.js';
import { anyIsProtected, changeAccess, initialsOf, requestApproval } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { addGuardianships, guardiansOfChild } from '../access/guardians.js';
import { checkNoUpcomingAppointment, hideChild } from '../children/deletion.js';
import { notFound } from '../http/refusal.js';
import { dropLink, setMainGuardian } from '../invitations/guardianships.js';
import { inviteFamilyToChild } from '../invitations/issue.js';
import { endInvitations, namesAnyOf } from '../invitations/store.js';
import { findUser, lockUser } from '../users/users.js';

async function lockForMove(trx, actor, { childId, intoGuardianId }) {
  const family = await lockUser(trx, intoGuardianId);
  if (family?.role !== 'guardian') throw notFound('family');
  return { family, child: await requireChild(trx, actor, childId, 'register', { lock: true }) };
}

// Every other guardian loses the child. A family on the app gets an invitation.
async function move(trx, actor, { child, family }, { approvalId, ...grant }) {
  const childId = child.id;
  for (const guardian of await guardiansOfChild(trx, childId)) {
    if (guardian.id === family.id) continue;
    await dropLink(trx, childId, guardian.id);
    await trx.publish('access.changed', { actor, change: 'removed', childId, guardian });
  }
  await endInvitations(trx, namesAnyOf([childId]));
  await setMainGuardian(trx, childId, family.id);
  if (family.keptByDesk)
    await addGuardianships(trx, [{ childId, guardianId: family.id, ...grant }]);
  else if (!child.guardianIds.includes(family.id)) {
    await inviteFamilyToChild(trx, actor, { family, child, approvalId });
  }
  const detail = { from: child.guardianId, ...grant };
  await audit(trx, actor, 'child.moved', { childId, subjectId: family.id, detail });
  await trx.publish('child.changed', { childId });
}

// These two give the id of the approval that they wait for, or null if they are done.
export const moveChild = (context, actor, details) =>
  changeAccess(context, async trx => {
    const { child, family } = await lockForMove(trx, actor, details);
    if (child.guardianId === family.id) return null;
    if (!(await anyIsProtected(trx, [child.id]))) {
      await move(trx, actor, { child, family }, { addedBy: actor.id });
      return null;
    }
    // The wrong family's invitation must not wait for the admin to end it.
    if (child.guardianIds.length === 0) await endInvitations(trx, namesAnyOf([child.id]));
    const { fullName } = await findUser(trx, child.guardianId);
    const summary = `Move ${initialsOf(child)} from the family of ${fullName} to that of ${family.fullName} (${family.email ?? 'no address'}).`;
    return requestApproval(trx, actor, { kind: 'move', details, summary });
  });

export const removeFromRegister = (context, actor, childId) =>
  changeAccess(context, async trx => {
    const child = await requireChild(trx, actor, childId, 'register', { lock: true });
    if (!(await anyIsProtected(trx, [childId]))) {
      await hideChild(trx, actor, child);
      return null;
    }
    await checkNoUpcomingAppointment(trx, child);
    const { fullName } = await findUser(trx, child.guardianId);
    const summary = `Delete ${initialsOf(child)}, in the family of ${fullName}, who was entered by mistake.`;
    return requestApproval(trx, actor, { kind: 'deletion', details: { childId }, summary });
  });

export async function carryOutMove(trx, requester, details, grant, approvalId) {
  await move(trx, requester, await lockForMove(trx, requester, details), { ...grant, approvalId });
}

export async function carryOutDeletion(trx, requester, { childId }) {
  const child = await requireChild(trx, requester, childId, 'register', { lock: true });
  await hideChild(trx, requester, child);
}
