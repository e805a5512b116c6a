import { sql } from 'kysely';
import { approvalExpiry, changeAccess, insertApproval } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { childrenOf } from '../children/children.js';
import { invalid, Refusal, signedOut } from '../http/refusal.js';
import { findUser, lockUser, updateUser } from '../users/users.js';
import { childNamedBy, wrongAnswerMessage } from './answers.js';
import { digestOf } from './codes.js';
import { handOverChildren, linkGuardian } from './guardianships.js';
import { invitationSummary } from './issue.js';
import {
  childrenOffered,
  countWrongAnswer,
  endInvitations,
  isInvitation,
  selectOpenInvitations,
} from './store.js';

export function deadInvitation() {
  const message =
    'This invitation is unknown, used or has run out. Check the code, or ask for a new one.';
  return new Refusal('not_found', message, { fields: { code: message } });
}

const awaitsApproval = () =>
  new Refusal(
    'needs_approval',
    'The practice has yet to approve this invitation. Try again later.',
  );

// The desk's word was enough when it invited. It no longer is once another guardian uses the app.
async function wasOvertaken(db, { byDesk, approvalId, children }, inviteeId) {
  if (!byDesk || approvalId) return false;
  const { rows } = await sql`
    select from guardianships join users on users.id = guardian_id
    where child_id = any(${children.map(child => child.id)}) and not kept_by_desk
      and guardian_id is distinct from ${inviteeId ?? null} limit 1`.execute(db);
  return rows.length > 0;
}

// Adds its `children`, and `isUsable`: whether it needs nothing more of an admin.
export async function withOffer(db, row, inviteeId) {
  const invitation = { ...row, children: await childrenOffered(db, row) };
  const isWaiting = row.approvalId
    ? !row.approvedBy
    : await wasOvertaken(db, invitation, inviteeId);
  return { ...invitation, isUsable: !isWaiting };
}

// The invitations to an address that offer at least one child.
export async function invitationsTo(db, email, inviteeId) {
  const found = [];
  for (const row of await selectOpenInvitations(db).where('email', '=', email).execute()) {
    found.push(await withOffer(db, row, inviteeId));
  }
  return found.filter(({ children }) => children.length > 0);
}

// A standing invitation's request runs out after 14 days, so a later try asks again.
async function askAdmin(trx, invitation) {
  const { id, approvalId, guardianId, children, email, expiresAt, invitedBy } = invitation;
  if (approvalId) {
    const renewed = sql`greatest(expires_at, ${expiresAt ?? approvalExpiry()})`;
    await sql`update approvals set expires_at = ${renewed} where id = ${approvalId}`.execute(trx);
  } else {
    const family = await findUser(trx, guardianId ?? children[0].guardianId);
    const summary = invitationSummary({ family, children: guardianId ? null : children, email });
    const request = { kind: 'invitation', details: { invitationId: id }, summary, expiresAt };
    const asked = await insertApproval(trx, invitedBy && { id: invitedBy }, request);
    await sql`update invitations set approval_id = ${asked} where id = ${id}`.execute(trx);
  }
  await trx.publish('approvals.changed', {});
}

export const grantOf = ({ invitedBy, approvedBy }, invitee) => ({
  addedBy: invitedBy ?? invitee.id,
  approvedBy,
});

// The desk's phone number is kept for someone who gave none.
async function takePlace(trx, invitee, invitation) {
  const place = await lockUser(trx, invitation.guardianId);
  if (place.id === invitee.id) return;
  if (place.phone && !invitee.phone) await updateUser(trx, invitee.id, { phone: place.phone });
  await handOverChildren(trx, invitee, place, invitee, grantOf(invitation, invitee));
  await trx.publish('account.changed', { userId: invitee.id });
}

// Gives `invitee` what a usable invitation offers. `namedChild` is the one whom they answered for.
export async function useInvitation(trx, invitee, invitation, namedChild) {
  await endInvitations(trx, isInvitation(invitation.id));
  await audit(trx, invitee, 'invitation.accepted', { subjectId: invitation.id });
  if (invitation.guardianId) await takePlace(trx, invitee, invitation);
  for (const child of invitation.guardianId ? [namedChild] : invitation.children) {
    await linkGuardian(trx, invitee, child.id, invitee, grantOf(invitation, invitee));
  }
}

// Runs `use(trx, invitation, namedChild)` once the answers are right and no admin is awaited.
// `find(trx)` gives `{ row, inviteeId }`.
export async function withRightAnswers(context, answers, find, use) {
  const outcome = await changeAccess(context, async trx => {
    const { row, inviteeId } = await find(trx);
    const invitation = row && (await withOffer(trx, row, inviteeId));
    if (!invitation?.children.length) throw deadInvitation();
    const namedChild = childNamedBy(invitation.children, answers);
    // These two refusals are returned, not thrown, so that what they write is committed.
    if (!namedChild) {
      return invalid({ childName: wrongAnswerMessage(await countWrongAnswer(trx, invitation)) });
    }
    if (invitation.isUsable) return use(trx, invitation, namedChild);
    await askAdmin(trx, invitation);
    return awaitsApproval();
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

export const findByDigest = (db, codeDigest) =>
  selectOpenInvitations(db).where('codeDigest', '=', codeDigest).executeTakeFirst();

const findForAddress = (db, id, { email, emailProvenAt }) =>
  emailProvenAt &&
  selectOpenInvitations(db).where(isInvitation(id)).where('email', '=', email).executeTakeFirst();

// Gives the children that the invitation opened.
export async function acceptInvitation(context, actor, { code, invitationId, ...answers }) {
  const codeDigest = code && (await digestOf(code));
  let invitee;
  async function find(trx) {
    invitee = await lockUser(trx, actor.id);
    if (invitee?.role !== 'guardian') throw signedOut();
    const row = await (code
      ? findByDigest(trx, codeDigest)
      : findForAddress(trx, invitationId, invitee));
    if (row?.invitedBy === actor.id) {
      throw invalid({
        code: 'This is your own invitation. The other person enters it in their app.',
      });
    }
    return { row, inviteeId: actor.id };
  }
  return withRightAnswers(context, answers, find, async (trx, invitation, namedChild) => {
    await useInvitation(trx, invitee, invitation, namedChild);
    const offered = new Set(invitation.children.map(child => child.id));
    return (await childrenOf(trx, actor.id)).filter(child => offered.has(child.id));
  });
}
