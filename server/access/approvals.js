// What one member of staff may not do alone, and the requests that the desk makes of an admin.
import { createHash, randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { INVITATION_DAYS } from '../../rules/invitations.js';
import { batchedInsert } from '../database/batching.js';
import { audit } from './audit.js';
import { hasGuardianOnApp, registeredChildIdsOf } from './guardians.js';

// Changes of who has access are rare, so they take turns: none decides on what another is changing.
// Take it before any row's lock.
export const lockAccessChanges = trx =>
  sql`select pg_advisory_xact_lock(hashtext('access changes'))`.execute(trx);

export const changeAccess = (context, work) =>
  context.transaction(async trx => {
    await lockAccessChanges(trx);
    return work(trx);
  });

// A SQL condition: it takes an admin to let someone in to this child, or to shut someone out.
export const isProtected = childId => sql`(${hasGuardianOnApp(childId)}
  or exists (select from records where child_id = ${childId} and author_role = 'doctor'
    and withdrawn_at is null))`;

export async function anyIsProtected(db, childIds) {
  const { rows } = await sql`
    select from unnest(${childIds}::uuid[]) asked (id)
    where ${isProtected(sql.ref('asked.id'))} limit 1`.execute(db);
  return rows.length > 0;
}

// A condition on a query of `invitations`.
export const isOpenInvitation = () => sql`(invitations.ended_at is null
  and (invitations.expires_at is null or invitations.expires_at > ${new Date(Date.now())}))`;

// Who these children and families are, and every way in to them. An admin approves what was true
// when the desk asked, so a request whose basis has changed since is void.
export async function basisOf(db, { childIds = [], guardianIds = [] }) {
  const { rows } = await sql`
    with people as (
      select id, kept_by_desk, email from users where id = any(${guardianIds}::uuid[] || array(
        select guardian_id from guardianships where child_id = any(${childIds})))
    )
    select concat_ws(' ', id, kept_by_desk, email) as fact from people
    union all select id::text from invitations
      where ${isOpenInvitation()} and guardian_id = any(array(select id from people))
    union all select distinct unnest(${registeredChildIdsOf(sql.ref('family.id'))})::text
      from unnest(${guardianIds}::uuid[]) family (id)
    order by fact`.execute(db);
  return createHash('sha256').update(JSON.stringify(rows)).digest('base64');
}

export const approvalExpiry = () => new Date(Date.now() + INVITATION_DAYS * DAY);

const insertRow = batchedInsert('approvals');

// `summary` is read by an admin, so it gives only a child's initials. Gives the request's id.
export async function insertApproval(trx, actor, { kind, details, summary, basis, expiresAt }) {
  const id = randomUUID();
  await insertRow(trx, {
    id,
    kind,
    details,
    summary,
    basis,
    requestedBy: actor?.id,
    createdAt: new Date(Date.now()),
    expiresAt: expiresAt ?? approvalExpiry(),
  });
  const detail = { kind, ...details };
  await audit(trx, actor, 'approval.requested', {
    childId: details.childId,
    subjectId: id,
    detail,
  });
  return id;
}

export const selectOpenApprovals = db =>
  db
    .selectFrom('approvals')
    .selectAll('approvals')
    .where('closedAt', 'is', null)
    .where('expiresAt', '>', new Date(Date.now()));

// The children and the families that a request's `details` name.
export const involvedIn = ({ childId, intoChildId, guardianId, intoGuardianId }) => ({
  childIds: [childId, intoChildId].filter(Boolean),
  guardianIds: intoGuardianId ? [guardianId, intoGuardianId].filter(Boolean) : [],
});

// Asking again gives the request that is already waiting.
export async function requestApproval(trx, actor, { kind, details, summary }) {
  const basis = await basisOf(trx, involvedIn(details));
  const waiting = await selectOpenApprovals(trx)
    .where('kind', '=', kind)
    .where('details', '=', JSON.stringify(details))
    .executeTakeFirst();
  if (waiting?.basis === basis) return waiting.id;
  if (waiting) await closeApprovals(trx, [waiting.id]);
  const id = await insertApproval(trx, actor, { kind, details, summary, basis });
  await trx.publish('approvals.changed', {});
  return id;
}

export const closeApprovals = (trx, ids, approvedBy = null) =>
  sql`update approvals set closed_at = ${new Date(Date.now())}, approved_by = ${approvedBy}
    where id = any(${ids}) and closed_at is null`.execute(trx);

export const initialsOf = ({ fullName }) =>
  fullName
    .split(/\s+/)
    .map(word => `${[...word][0]}.`)
    .join(' ');
