import { sql } from 'kysely';
import { MAX_WRONG_ANSWERS } from '../../rules/invitations.js';
import { msg } from '../../rules/text.js';
import { closeApprovals } from '../access/approvals.js';
import { guardianIdsColumn, registeredChildIdsOf } from '../access/guardians.js';
import { isOpenInvitation } from '../access/ways-in.js';
import { selectChildren } from '../children/children.js';
import { notFound } from '../http/refusal.js';

// Those that can still be used, now or once an admin approves. Oldest first.
export const selectOpenInvitations = db =>
  db
    .selectFrom('invitations')
    .leftJoin('approvals', 'approvals.id', 'invitations.approvalId')
    .selectAll('invitations')
    .select(['approvals.approvedBy', 'approvals.closedAt as decidedAt'])
    .where(isOpenInvitation())
    .orderBy('invitations.createdAt')
    .orderBy('invitations.id');

// Conditions on a query of `invitations`.
export const namesAnyOf = childIds => sql`invitations.child_ids && ${childIds}::uuid[]`;
export const offersPlaceOf = guardianId => sql`invitations.guardian_id = ${guardianId}`;
export const isInvitation = id => sql`invitations.id = ${id}`;

export async function requireInvitation(trx, id) {
  const found = await selectOpenInvitations(trx).where(isInvitation(id)).executeTakeFirst();
  if (!found) throw notFound(msg('This invitation could not be found.'));
  return found;
}

// Their requests to an admin end with them.
export async function endInvitations(trx, condition) {
  const { rows } = await sql`
    update invitations set ended_at = ${new Date(Date.now())}
    where ended_at is null and ${condition} returning approval_id, email`.execute(trx);
  if (rows.length === 0) return;
  await trx.publish('invitations.changed', { emails: rows.map(row => row.email) });
  const approvalIds = rows.map(row => row.approvalId).filter(Boolean);
  if (approvalIds.length === 0) return;
  await closeApprovals(trx, approvalIds);
  await trx.publish('approvals.changed', {});
}

export const childrenOffered = (db, { childIds, guardianId }) =>
  selectChildren(db)
    .select(guardianIdsColumn('children.id'))
    .where(sql`id = any(${childIds ?? registeredChildIdsOf(guardianId)})`)
    .execute();

// Counts against these, and against every other invitation to the same place, or each would give
// five more tries. Gives the most tries that any of these has left.
export async function countWrongAnswer(trx, invitations) {
  const isAffected = sql`(id = any(${invitations.map(({ id }) => id)})
    or guardian_id = any(${invitations.map(({ guardianId }) => guardianId)}))`;
  await sql`update invitations set wrong_answers = wrong_answers + 1
    where ended_at is null and ${isAffected}`.execute(trx);
  await endInvitations(trx, sql`${isAffected} and wrong_answers >= ${MAX_WRONG_ANSWERS}`);
  return Math.max(
    0,
    ...invitations.map(({ wrongAnswers }) => MAX_WRONG_ANSWERS - wrongAnswers - 1),
  );
}
