// The requests that the gate makes of an admin, in the desk's name.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { INVITATION_DAYS } from '../../rules/invitations.js';
import { batchedInsert } from '../database/batching.js';
import { audit } from './audit.js';
import { isSameEffect, wordsOfRequest } from './effects.js';

export const NOT_ASKED = { approvalId: null };

// What the desk is told of a request that it has just made.
export function askedView(request) {
  const { summary, warnings } = wordsOfRequest(request);
  return { approvalId: request.id, summary, warnings };
}

const insertRow = batchedInsert('approvals');

async function insertApproval(trx, actor, { kind, details, effect }) {
  const request = {
    id: randomUUID(),
    kind,
    details,
    effect,
    requestedBy: actor.id,
    createdAt: new Date(Date.now()),
    expiresAt: new Date(Date.now() + INVITATION_DAYS * DAY),
  };
  await insertRow(trx, request);
  await audit(trx, actor, 'approval.requested', {
    childId: details.childId,
    subjectId: request.id,
    detail: { kind, ...details, effect },
  });
  return request;
}

export const selectOpenApprovals = db =>
  db
    .selectFrom('approvals')
    .selectAll('approvals')
    .where('closedAt', 'is', null)
    .where('expiresAt', '>', new Date(Date.now()));

export const closeApprovals = (trx, ids, approvedBy = null) =>
  sql`update approvals set closed_at = ${new Date(Date.now())}, approved_by = ${approvedBy}
    where id = any(${ids}) and closed_at is null`.execute(trx);

// Asking again gives the request that is already waiting.
export async function requestApproval(trx, actor, asked) {
  const waiting = await selectOpenApprovals(trx)
    .where('kind', '=', asked.kind)
    .where('details', '=', JSON.stringify(asked.details))
    .executeTakeFirst();
  if (isSameEffect(waiting?.effect, asked.effect)) return askedView(waiting);
  if (waiting) await closeApprovals(trx, [waiting.id]);
  const request = await insertApproval(trx, actor, asked);
  await trx.publish('approvals.changed', {});
  return askedView(request);
}

// Each of `held` is `{ invitationId, effect }`. Gives the first request.
export async function holdInvitations(trx, actor, held) {
  if (held.length === 0) return NOT_ASKED;
  const requests = await Promise.all(
    held.map(({ invitationId, effect }) =>
      insertApproval(trx, actor, { kind: 'invitation', details: { invitationId }, effect }),
    ),
  );
  await sql`
    update invitations set approval_id = approvals.id from approvals
    where approvals.id = any(${requests.map(({ id }) => id)})
      and invitations.id = (details ->> 'invitationId')::uuid`.execute(trx);
  await trx.publish('approvals.changed', {});
  return askedView(requests[0]);
}
