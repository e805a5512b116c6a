// An admin approves or declines what the desk has asked.
import { sql } from 'kysely';
import {
  basisOf,
  changeAccess,
  closeApprovals,
  involvedIn,
  selectOpenApprovals,
} from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { carryOutChildMerge } from '../duplicates/merge-children.js';
import { carryOutFamilyMerge } from '../duplicates/merge-families.js';
import { carryOutDeletion, carryOutMove } from '../guardians/misplaced-children.js';
import { notFound, Refusal } from '../http/refusal.js';
import { carryOutRemoval } from '../invitations/removal.js';
import { endInvitations, isInvitation, selectOpenInvitations } from '../invitations/store.js';

async function releaseInvitation(trx, _requester, { invitationId }) {
  const found = await selectOpenInvitations(trx)
    .where(isInvitation(invitationId))
    .executeTakeFirst();
  if (!found) throw notFound('invitation');
  await trx.publish('invitation.approved', found);
}

// Each is `(trx, requester, details, grant, approvalId)`.
export const CARRY_OUT = {
  invitation: releaseInvitation,
  removal: carryOutRemoval,
  child_merge: carryOutChildMerge,
  family_merge: carryOutFamilyMerge,
  move: carryOutMove,
  deletion: carryOutDeletion,
};

const findOpen = (trx, id) => selectOpenApprovals(trx).where('id', '=', id).executeTakeFirst();

async function close(trx, actor, { id, kind, details }, isApproved) {
  await closeApprovals(trx, [id], isApproved ? actor.id : null);
  const action = isApproved ? 'approval.granted' : 'approval.declined';
  await audit(trx, actor, action, { childId: details.childId, subjectId: id, detail: { kind } });
  await trx.publish('approvals.changed', {});
}

// A second tap finds it approved, and succeeds.
async function checkWasApproved(trx, id) {
  const { rows } = await sql`
    select from approvals where id = ${id} and approved_by is not null`.execute(trx);
  if (rows.length === 0) throw notFound('request');
}

export const approve = (context, actor, id) =>
  changeAccess(context, async trx => {
    const request = await findOpen(trx, id);
    if (!request) return checkWasApproved(trx, id);
    const { kind, details, basis, requestedBy } = request;
    if (requestedBy === actor.id) {
      throw new Refusal('forbidden', 'You asked for this yourself, so another admin must approve.');
    }
    if (basis && basis !== (await basisOf(trx, involvedIn(details)))) {
      const message =
        'These families have changed since the desk asked. Decline it, and have the desk ask again.';
      throw new Refusal('wrong_status', message);
    }
    await close(trx, actor, request, true);
    const grant = { addedBy: requestedBy, approvedBy: actor.id };
    await CARRY_OUT[kind](trx, { id: requestedBy, role: 'staff' }, details, grant, id);
  });

// Each stands alone: one that is refused holds up no other.
export async function approveMany(context, actor, ids) {
  const refused = [];
  const distinct = new Set(ids);
  for (const id of distinct) {
    await approve(context, actor, id).catch(error => {
      if (!(error instanceof Refusal)) throw error;
      refused.push({ id, message: error.message });
    });
  }
  return { approved: distinct.size - refused.length, refused };
}

export const decline = (context, actor, id) =>
  changeAccess(context, async trx => {
    const request = await findOpen(trx, id);
    if (!request) throw notFound('request');
    await close(trx, actor, request, false);
    await endInvitations(trx, sql`approval_id = ${id}`);
  });
