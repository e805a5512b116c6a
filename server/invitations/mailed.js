// An invitation follows its mail: its days start when that is sent, and if it never is, the family
// counts as not invited. notifications/invitation-mail.js knows which is the case.
import { sql } from 'kysely';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { INVITATION_DAYS } from '../../rules/invitations.js';
import { isAccount } from '../access/families.js';
import { isOpenInvitation } from '../access/ways-in.js';
import { lockAccessChanges } from '../access/gate.js';
import { endInvitations } from './store.js';

const CODE_LIFE = INVITATION_DAYS * DAY;

// An admin can approve an invitation for as long as it lasts.
export const extendApprovals = (trx, invitationIds) =>
  sql`update approvals set expires_at = invitations.expires_at from invitations
    where invitations.id = any(${invitationIds}) and approvals.id = approval_id and closed_at is null`.execute(
    trx,
  );

// One that was sent at once keeps the date that its inviter was shown.
export async function startCodeLives(trx, ids) {
  const expiresAt = new Date(Date.now() + CODE_LIFE);
  await lockAccessChanges(trx);
  const { rows } = await sql`
    update invitations set awaits_mail = false, expires_at = ${expiresAt}
    where id = any(${ids}) and (awaits_mail or expires_at < ${new Date(expiresAt - MINUTE)})
    returning id, approval_id`.execute(trx);
  const heldIds = rows.filter(({ approvalId }) => approvalId).map(({ id }) => id);
  if (heldIds.length > 0) await extendApprovals(trx, heldIds);
}

// When a run of so many more invitations is given up: a code's life after it should have ended.
export const bulkDeadlineFor = async ({ mail }, count) =>
  new Date(+(await mail.bulkProgress(count)).endsAt + CODE_LIFE);

export async function mailingProgress({ mail }) {
  const { sent, waiting, endsAt } = await mail.bulkProgress();
  const isMoving = waiting > 0 && !(await mail.findProblem());
  return { sent, waiting, endsAt: isMoving ? endsAt : null };
}

// Call it under `lockAccessChanges`, with the rows of invitations whose mail will never go.
export async function takeBackInvitations(trx, unsent) {
  const ids = unsent.map(({ id }) => id);
  await endInvitations(trx, sql`id = any(${ids})`);
  await sql`update invitations set awaits_mail = false where id = any(${ids})`.execute(trx);

  // Not those that someone used, replaced or withdrew, nor a family with another invitation.
  const missed = unsent.filter(({ endedAt }) => !endedAt);
  const familyIds = missed.flatMap(({ guardianId }) => guardianId ?? []);
  const childIds = missed.flatMap(invitation => invitation.childIds ?? []);
  await sql`
    update users set imported = true
    where id = any(${familyIds}) and not ${isAccount()} and not exists (
      select from invitations where guardian_id = users.id and ${isOpenInvitation()})`.execute(trx);
  await sql`update children set uninvited = true where id = any(${childIds})`.execute(trx);
}
