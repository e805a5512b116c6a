import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { selectOpenApprovals } from '../access/approvals.js';
import { audit } from '../access/audit.js';
import { isAccount } from '../access/families.js';
import { askAboutInvitation, changeAccess, passGate } from '../access/gate.js';
import { forgetRemoval } from '../access/removals.js';
import { childrenOf } from '../children/children.js';
import { invalid, Refusal, signedOut } from '../http/refusal.js';
import { lockUser } from '../users/users.js';
import { childNamedBy, wrongAnswerMessage } from './answers.js';
import { digestOfInvitationCode } from './codes.js';
import { handOverChildren, linkGuardian } from './guardianships.js';
import { holdBackLateEntries } from './late-entries.js';
import {
  childrenOffered,
  countWrongAnswer,
  endInvitations,
  isInvitation,
  selectOpenInvitations,
} from './store.js';

function deadInvitation() {
  const message = msg(
    'This invitation is unknown, used, or expired. Check the code, or ask for a new one.',
  );
  return new Refusal('not_found', message, { fields: { code: message } });
}

const awaitsApproval = () =>
  new Refusal(
    'needs_approval',
    msg('The practice has not approved this invitation yet. Try again later.'),
  );

// Whether an invitation that the desk made alone needs an admin after all, because another guardian
// has joined the app since. It does not if both parents came from an import, or if an admin has
// since given this family the child.
async function wasOvertaken(db, invitation, inviteeId) {
  const { byDesk, fromImport, approvalId, guardianId, children } = invitation;
  if (!byDesk || fromImport || approvalId) return false;
  const { rows } = await sql`
    select from guardianships other join users on users.id = other.guardian_id
    where other.child_id = any(${children.map(child => child.id)}) and ${isAccount()}
      and other.guardian_id is distinct from ${inviteeId ?? null}
      and not exists (select from guardianships
        where child_id = other.child_id and guardian_id = ${guardianId} and approved_by is not null)
    limit 1`.execute(db);
  return rows.length > 0;
}

// An approval to recover an account covers the children whom it named, and none who came later.
async function hasGrownSince(db, { kind, guardianId, decidedAt }) {
  if (kind !== 'recovery') return false;
  const { rows } = await sql`
    select from guardianships where guardian_id = ${guardianId} and since > ${decidedAt}`.execute(
    db,
  );
  return rows.length > 0;
}

// Adds its `children`, and `isUsable`: whether it needs nothing more of an admin.
async function withOffer(db, row, inviteeId) {
  const invitation = { ...row, children: await childrenOffered(db, row) };
  const isWaiting = row.approvalId
    ? !row.approvedBy || (await hasGrownSince(db, row))
    : await wasOvertaken(db, invitation, inviteeId);
  return { ...invitation, isUsable: !isWaiting };
}

async function offersWhere(db, condition, inviteeId) {
  const found = [];
  for (const row of await selectOpenInvitations(db).where(condition).execute()) {
    found.push(await withOffer(db, row, inviteeId));
  }
  return found.filter(({ children }) => children.length > 0);
}

// These three give open invitations that offer at least one child.
export const invitationsTo = (db, email, inviteeId) =>
  offersWhere(db, sql`invitations.email = ${email}`, inviteeId);

export const invitationsWithCode = (db, codeDigest, inviteeId) =>
  offersWhere(db, sql`code_digest = ${codeDigest}`, inviteeId);

export const invitationsWaitingFor = (db, { id, email, emailProvenAt }) =>
  offersWhere(db, sql`(invitee_id = ${id} or invitations.email = ${emailProvenAt && email})`, id);

// An invitation without a code outlasts its request to an admin, so a later try asks again.
async function askAdmin(trx, invitation) {
  const waiting = selectOpenApprovals(trx).where('id', '=', invitation.approvalId);
  if (!(await waiting.executeTakeFirst())) await askAboutInvitation(trx, invitation);
}

export const grantOf = ({ invitedBy, approvedBy }, invitee) => ({
  addedBy: invitedBy ?? invitee.id,
  approvedBy,
});

// Takes `work`, by which `invitee` gets what the invitation offers, through the gate.
export const whileAccepting = (trx, invitee, { childIds, guardianId }, work) =>
  passGate(trx, invitee, { kind: 'acceptance', details: { childIds, guardianId }, work });

async function takePlace(trx, invitee, invitation, namedChild) {
  const place = await lockUser(trx, invitation.guardianId);
  if (place.id === invitee.id) return;
  await holdBackLateEntries(trx, { invitation, place, inviteeId: invitee.id, namedChild });
  await handOverChildren(trx, invitee, place, invitee, grantOf(invitation, invitee));
}

// A removal ends every invitation to the child, so this one was made after it. It was made to bring
// this person back only if it names their email: a bare code may have been meant for anyone.
const invitesBack = ({ kind, email }, invitee) =>
  kind === 'guardian' && Boolean(email) && email === invitee.email;

// Gives `invitee` what a usable invitation offers. `namedChild` is the one whom they answered for.
export const useInvitation = (trx, invitee, invitation, namedChild) =>
  whileAccepting(trx, invitee, invitation, async () => {
    await endInvitations(trx, isInvitation(invitation.id));
    await audit(trx, invitee, 'invitation.accepted', { subjectId: invitation.id });
    if (invitesBack(invitation, invitee)) await forgetRemoval(trx, invitation.childIds, invitee);
    const isForChildren = invitation.kind === 'guardian';
    if (!isForChildren) await takePlace(trx, invitee, invitation, namedChild);
    for (const child of isForChildren ? invitation.children : [namedChild]) {
      await linkGuardian(trx, child.id, invitee, grantOf(invitation, invitee));
    }
  });

// The invitation that these answers fit, a usable one first, and the child whom they name.
export function matchAnswers(invitations, answers) {
  const fitting = invitations.filter(({ children }) => childNamedBy(children, answers));
  const invitation = fitting.find(({ isUsable }) => isUsable) ?? fitting[0];
  return { invitation, namedChild: invitation && childNamedBy(invitation.children, answers) };
}

// Runs `use(trx, invitation, namedChild)` once the answers fit one of the invitations that
// `find(trx)` gives, and no admin is awaited.
export async function withRightAnswers(context, answers, find, use) {
  const outcome = await changeAccess(context, async trx => {
    const invitations = await find(trx);
    if (invitations.length === 0) throw deadInvitation();
    const { invitation, namedChild } = matchAnswers(invitations, answers);
    // These two refusals are returned, not thrown, so that what they write is committed.
    if (!invitation) {
      return invalid({ childName: wrongAnswerMessage(await countWrongAnswer(trx, invitations)) });
    }
    if (invitation.isUsable) return use(trx, invitation, namedChild);
    await askAdmin(trx, invitation);
    return awaitsApproval();
  });
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
}

// Waiting invitations name no child, so nobody can tell them apart: the answers choose among them.
async function waitingWith(trx, invitee, invitationId) {
  const waiting = await invitationsWaitingFor(trx, invitee);
  return waiting.some(({ id }) => id === invitationId) ? waiting : [];
}

// Gives the children that the invitation opened.
export async function acceptInvitation(context, actor, { code, invitationId, ...answers }) {
  const codeDigest = code && (await digestOfInvitationCode(code));
  let invitee;
  async function find(trx) {
    invitee = await lockUser(trx, actor.id);
    if (invitee?.role !== 'guardian') throw signedOut();
    if (!code) return waitingWith(trx, invitee, invitationId);
    const found = await invitationsWithCode(trx, codeDigest, actor.id);
    if (found[0]?.invitedBy !== actor.id) return found;
    throw invalid({
      code: msg('This is your own invitation. The other person enters it in their app.'),
    });
  }
  return withRightAnswers(context, answers, find, async (trx, invitation, namedChild) => {
    await useInvitation(trx, invitee, invitation, namedChild);
    const offered = new Set(invitation.children.map(child => child.id));
    return (await childrenOf(trx, actor.id)).filter(child => offered.has(child.id));
  });
}
