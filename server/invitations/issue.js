// Making invitations. Nobody is linked to a child until one is accepted.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { INVITATION_DAYS } from '../../rules/invitations.js';
import { msg } from '../../rules/text.js';
import { requireChild } from '../access/access.js';
import { audit } from '../access/audit.js';
import { usesApp } from '../access/families.js';
import { changeAccess, passGate } from '../access/gate.js';
import { batchedInsert } from '../database/batching.js';
import { forbidden, invalid } from '../http/refusal.js';
import { findUser, lockFamily, updateUser } from '../users/users.js';
import { newInvitationCode } from './codes.js';
import { endInvitations, offersPlaceOf } from './store.js';
import { withWordings } from './wordings.js';

const insertRow = batchedInsert('invitations');

function kindOf({ family, children }) {
  if (children) return 'guardian';
  return usesApp(family) ? 'recovery' : 'family';
}

// It offers `children`, or else the place of `family`: its entry or account, with all its children.
// One without a `code` does not expire, and waits for its email or its `inviteeId` to sign in.
// With a `bulkDeadline`, its mail is part of a slow mass mailing, and it stays open until then.
// Calls that run concurrently share their statements.
export async function storeInvitation(trx, actor, offer) {
  const { family, children, email = null, code, codeDigest, approvalId = null } = offer;
  const id = randomUUID();
  const now = Date.now();
  const isBulk = Boolean(offer.bulkDeadline);
  const expiresAt = offer.bulkDeadline ?? (code ? new Date(now + INVITATION_DAYS * DAY) : null);
  const childIds = children?.map(child => child.id);
  await insertRow(trx, {
    id,
    kind: kindOf(offer),
    childIds,
    guardianId: children ? null : family.id,
    email,
    inviteeId: offer.inviteeId,
    codeDigest,
    expiresAt,
    invitedBy: actor.id,
    byDesk: actor.role !== 'guardian',
    fromImport: Boolean(offer.fromImport),
    awaitsMail: isBulk,
    approvalId,
    createdAt: new Date(now),
  });
  await audit(trx, actor, 'invitation.made', {
    subjectId: id,
    detail: { childIds, guardianId: family.id, email },
  });
  // A second guardian may not read the language of the first.
  const isToFamily = !children || (email && email === family.email);
  const language = isToFamily ? family.language : null;
  const made = { id, code, expiresAt, email, childIds, isBulk, language };
  // Its mail says whether an admin must approve it, which is known only after the gate.
  const announce = needsApproval => trx.publish('invitation.made', { ...made, needsApproval });
  return { invitation: { id, code, expiresAt, language }, announce };
}

export const insertInvitation = async (trx, actor, offer) =>
  (await storeInvitation(trx, actor, offer)).announce(false);

async function offerChildren(trx, actor, { childIds, email }) {
  const children = [];
  for (const childId of [...new Set(childIds)].sort()) {
    children.push(await requireChild(trx, actor, childId, 'invite'));
  }
  if (new Set(children.map(child => child.guardianId)).size > 1) {
    throw invalid({ childIds: msg('Choose the children of one family.') });
  }
  // A second try to the same address, as after a lost reply, replaces the first.
  await endInvitations(
    trx,
    sql`email = ${email ?? null} and child_ids <@ ${childIds}::uuid[] and invited_by = ${actor.id}`,
  );
  return { family: await findUser(trx, children[0].guardianId), children, email };
}

async function offerPlace(trx, actor, { guardianId, email }) {
  if (actor.role !== 'staff') throw forbidden();
  const family = await lockFamily(trx, guardianId);
  await endInvitations(trx, sql`${offersPlaceOf(family.id)} and code_digest is not null`);
  if (usesApp(family)) return { family, email };
  if (family.imported) await updateUser(trx, family.id, { imported: false });
  return { family, email: email ?? family.email, fromImport: family.imported };
}

export async function invite(context, actor, details) {
  if (actor.role === 'guardian') await context.limitInvitations(actor.id);
  const secret = await newInvitationCode();
  return changeAccess(context, async trx => {
    let stored;
    async function work() {
      const offer = await (details.childIds ? offerChildren : offerPlace)(trx, actor, details);
      stored = await storeInvitation(trx, actor, { ...offer, ...secret });
    }
    const outcome = await passGate(trx, actor, { kind: 'invitation', details, work });
    await stored.announce(Boolean(outcome.approvalId));
    const [invitation] = await withWordings(trx, [stored.invitation]);
    return { ...invitation, ...outcome };
  });
}

// The address that the desk typed for a family stands as an invitation.
export async function standByAddress(trx, actor, family, approvalId) {
  if (!family.email || family.imported) return;
  await insertInvitation(trx, actor, { family, email: family.email, approvalId });
}

// For a child whom the desk has put under a family on the app.
export async function inviteFamilyToChild(trx, actor, { family, child, approvalId }) {
  const offer = { family, children: [child], email: family.email, approvalId };
  await insertInvitation(trx, actor, { ...offer, ...(await newInvitationCode()) });
}
