// An admin approves or declines what the desk has asked.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { closeApprovals, selectOpenApprovals } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { changeAccess, foreseeEffect, passWithApproval } from '../access/gate.js';
import { joinChildren } from '../duplicates/merge-children.js';
import { joinFamilies } from '../duplicates/merge-families.js';
import { linkParents } from '../guardians/added-parents.js';
import { replaceAddress } from '../guardians/address-correction.js';
import { hideEntry, putUnderFamily, reopenEntry } from '../guardians/misplaced-children.js';
import { notFound, Refusal } from '../http/refusal.js';
import { takeGuardianOff } from '../invitations/removal.js';
import { endInvitations, requireInvitation } from '../invitations/store.js';

// The work of each kind of request. An invitation has only to be announced.
export const WORK = {
  invitation: (trx, _requester, invitation) => trx.publish('invitation.approved', invitation),
  address: replaceAddress,
  added_parent: linkParents,
  removal: takeGuardianOff,
  child_merge: joinChildren,
  family_merge: joinFamilies,
  move: putUnderFamily,
  restore: reopenEntry,
  deletion: hideEntry,
};

// Hands `pass`, a function of the gate, the change that approving this request makes.
async function asApprovedBy(adminId, pass, trx, { id, kind, details, effect, requestedBy }) {
  const change = {
    kind,
    effect,
    details: kind === 'invitation' ? await requireInvitation(trx, details.invitationId) : details,
    async work(...given) {
      await closeApprovals(trx, [id], adminId);
      return WORK[kind](...given);
    },
  };
  const grant = { addedBy: requestedBy, approvedBy: adminId, approvalId: id };
  return pass(trx, { id: requestedBy, role: 'staff' }, change, grant);
}

const findOpen = (trx, id) => selectOpenApprovals(trx).where('id', '=', id).executeTakeFirst();

async function recordDecision(trx, actor, request, isApproved) {
  const { id, kind, details } = request;
  const action = isApproved ? 'approval.granted' : 'approval.declined';
  await audit(trx, actor, action, { childId: details.childId, subjectId: id, detail: { kind } });
  await trx.publish('approval.decided', { request, isApproved });
}

// A second tap finds it approved, and succeeds.
async function checkWasApproved(trx, id) {
  const { rows } = await sql`
    select from approvals where id = ${id} and approved_by is not null`.execute(trx);
  if (rows.length === 0) throw notFound(msg('This request could not be found.'));
}

export const approve = (context, actor, id) =>
  changeAccess(context, async trx => {
    const request = await findOpen(trx, id);
    if (!request) return checkWasApproved(trx, id);
    if (request.requestedBy === actor.id) {
      throw new Refusal(
        'forbidden',
        msg('You asked for this yourself, so another admin must approve.'),
      );
    }
    await asApprovedBy(actor.id, passWithApproval, trx, request);
    await recordDecision(trx, actor, request, true);
  });

function onlyRefusal(error) {
  if (error instanceof Refusal) return error;
  throw error;
}

// Each stands alone: one that is refused holds up no other.
export async function approveMany(context, actor, ids) {
  const refused = [];
  const distinct = new Set(ids);
  for (const id of distinct) {
    const refusal = await approve(context, actor, id).catch(onlyRefusal);
    if (refusal) refused.push({ id, message: refusal.text });
  }
  return { approved: distinct.size - refused.length, refused };
}

export const decline = (context, actor, id) =>
  changeAccess(context, async trx => {
    const request = await findOpen(trx, id);
    if (!request) throw notFound(msg('This request could not be found.'));
    await closeApprovals(trx, [id]);
    await endInvitations(trx, sql`approval_id = ${id}`);
    await recordDecision(trx, actor, request, false);
  });

// A request that 2.0.0 left waiting gets its effect before any admin can read it. One that can no
// longer be carried out gets none, and can only be declined.
export async function measureEarlierRequests(context) {
  const requests = await selectOpenApprovals(context.db)
    .select(sql`(select id from users where role = 'admin' limit 1)`.as('anyAdminId'))
    .where('effect', 'is', null)
    .execute();
  for (const request of requests) {
    await changeAccess(context, async trx => {
      const effect = await asApprovedBy(request.anyAdminId, foreseeEffect, trx, request);
      await sql`update approvals set effect = ${JSON.stringify(effect)}
        where id = ${request.id} and effect is null`.execute(trx);
    }).catch(onlyRefusal);
  }
}
