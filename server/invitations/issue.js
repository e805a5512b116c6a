// Making invitations. Nobody is linked to a child until one is accepted.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { INVITATION_DAYS } from '../../rules/invitations.js';
import { requireChild } from '../access/access.js';
import {
  anyIsProtected,
  changeAccess,
  initialsOf,
  insertApproval,
  isOpenInvitation,
} from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { batchedInsert } from '../database/batching.js';
import { forbidden, invalid, notFound } from '../http/refusal.js';
import { findUser, lockUser, updateUser } from '../users/users.js';
import { newInvitationCode } from './codes.js';
import { childrenOffered, endInvitations, offersPlaceOf } from './store.js';

const insertRow = batchedInsert('invitations');

// What an admin is asked. `family` is the guardian whose place or children are offered.
export function invitationSummary({ family, children, email }) {
  const invitee = email ?? 'whoever the desk hands the code to';
  if (children) {
    const initials = children.map(initialsOf).join(', ');
    return `Let ${invitee} become a guardian of ${initials}, in the family of ${family.fullName}.`;
  }
  return family.keptByDesk
    ? `Let ${invitee} sign in as ${family.fullName}, who has never used the app.`
    : `${family.fullName} is locked out. Let ${invitee} take over the account.`;
}

// It offers `children`, or else the place of `family`. Without a `code` it is a standing one.
// Calls that run concurrently share their statements.
export async function insertInvitation(trx, actor, offer) {
  const { family, children, email = null, code, codeDigest, needsApproval } = offer;
  const id = randomUUID();
  const now = Date.now();
  const expiresAt = code ? new Date(now + INVITATION_DAYS * DAY) : null;
  const request = { kind: 'invitation', details: { invitationId: id }, expiresAt };
  const approvalId = needsApproval
    ? await insertApproval(trx, actor, { ...request, summary: invitationSummary(offer) })
    : (offer.approvalId ?? null);
  const childIds = children?.map(child => child.id);
  await insertRow(trx, {
    id,
    childIds,
    guardianId: children ? null : family.id,
    email,
    inviteeId: offer.inviteeId,
    codeDigest,
    expiresAt,
    invitedBy: actor.id,
    byDesk: actor.role !== 'guardian',
    approvalId,
    createdAt: new Date(now),
  });
  await audit(trx, actor, 'invitation.made', {
    subjectId: id,
    detail: { childIds, guardianId: family.id, email },
  });
  const invitation = { id, code, expiresAt, approvalId };
  await trx.publish('invitation.made', { ...invitation, email, childIds, needsApproval });
  return invitation;
}

async function offerChildren(trx, actor, { childIds, email }) {
  const children = [];
  for (const childId of [...new Set(childIds)].sort()) {
    children.push(await requireChild(trx, actor, childId, 'invite'));
  }
  if (new Set(children.map(child => child.guardianId)).size > 1) {
    throw invalid({ childIds: 'Choose the children of one family.' });
  }
  const needsApproval = actor.role === 'staff' && (await anyIsProtected(trx, childIds));
  // A second try to the same address, as after a lost reply, replaces the first.
  await endInvitations(
    trx,
    sql`email = ${email ?? null} and child_ids <@ ${childIds}::uuid[] and invited_by = ${actor.id}`,
  );
  return { family: await findUser(trx, children[0].guardianId), children, email, needsApproval };
}

async function placeIsProtected(trx, family) {
  const children = await childrenOffered(trx, { guardianId: family.id });
  return anyIsProtected(
    trx,
    children.map(child => child.id),
  );
}

async function offerPlace(trx, actor, { guardianId, email }) {
  if (actor.role !== 'staff') throw forbidden();
  const family = await lockUser(trx, guardianId);
  if (family?.role !== 'guardian') throw notFound('family');
  await endInvitations(trx, sql`${offersPlaceOf(family.id)} and code_digest is not null`);
  if (!family.keptByDesk) return { family, email, needsApproval: true };
  if (family.imported) await updateUser(trx, family.id, { imported: false });
  const needsApproval = await placeIsProtected(trx, family);
  return { family, email: email ?? family.email, needsApproval };
}

export async function invite(context, actor, input) {
  if (actor.role === 'guardian') await context.limitInvitations(actor.id);
  const secret = await newInvitationCode();
  return changeAccess(context, async trx => {
    const offer = await (input.childIds ? offerChildren : offerPlace)(trx, actor, input);
    return insertInvitation(trx, actor, { ...offer, ...secret });
  });
}

// The address that the desk typed for a family stands as an invitation. Gives the id of the
// approval that it waits for, or null.
export async function standByAddress(trx, actor, family) {
  if (!family.email || family.imported) return null;
  const needsApproval = await placeIsProtected(trx, family);
  const offer = { family, email: family.email, needsApproval };
  return (await insertInvitation(trx, actor, offer)).approvalId;
}

// For a child whom the desk has put under a family on the app.
export async function inviteFamilyToChild(
  trx,
  actor,
  { family, child, approvalId, needsApproval },
) {
  const offer = { family, children: [child], email: family.email, approvalId, needsApproval };
  await insertInvitation(trx, actor, { ...offer, ...(await newInvitationCode()) });
}

// Whether anyone has a way to take this family's place.
export async function isReachable(db, family) {
  if (!family.keptByDesk) return true;
  const open = db.selectFrom('invitations').select('id').where(isOpenInvitation());
  return Boolean(await open.where(offersPlaceOf(family.id)).executeTakeFirst());
}
