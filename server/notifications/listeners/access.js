// Invitations, approvals, and changes to who has a child.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { links } from '../../../rules/links.js';
import { TOPICS } from '../../../rules/topics.js';
import { isAccount, usesApp } from '../../access/families.js';
import { guardiansOfChild } from '../../access/guardians.js';
import { readPractice } from '../../clinics/practice.js';
import { batchedOn } from '../../database/batching.js';
import { withdrawMail } from '../../mail/outbox.js';
import { toUser } from '../../realtime/audiences.js';
import { findUser } from '../../users/users.js';
import { withdrawAppointmentMails } from '../appointment-news.js';
import { audiencesOfChild } from '../audiences.js';
import { markStale } from '../frames.js';
import { mailInvitation } from '../invitation-mail.js';
import { invitationApprovedMail } from '../kinds/access.js';
import { linkTo } from '../mailing.js';
import { notify, withdrawNotices } from '../notify.js';

const { children, appointments, conversations, queue, records, notices } = TOPICS;
const ALL_OF_A_CHILD = [children, appointments, conversations, queue, records, notices];

// Each change is a notice of its own, so that a later one cannot hide it.
const tell = (context, trx, people, { childId, ...facts }) =>
  notify(context, trx, {
    kind: 'access',
    to: people.filter(usesApp).map(person => person.id),
    aboutId: randomUUID(),
    childId,
    facts,
  });

async function tellGuardians(context, trx, { childId, ...facts }, exceptIds = []) {
  markStale(context, trx, await audiencesOfChild(trx, childId), ALL_OF_A_CHILD);
  const guardians = (await guardiansOfChild(trx, childId)).filter(
    ({ id }) => !exceptIds.includes(id),
  );
  const { rows } = await sql`select full_name from children where id = ${childId}`.execute(trx);
  await tell(context, trx, guardians, { childId, childName: rows[0].fullName, ...facts });
}

// Even the mail that would outlive its notice stays unsent.
async function withdrawNewsOfChild(context, trx, childId, guardianId) {
  const theirs = await trx
    .selectFrom('notices')
    .selectAll()
    .where('userId', '=', guardianId)
    .where('childId', '=', childId)
    .execute();
  await withdrawNotices(context, trx, theirs);
  await Promise.all(theirs.map(({ mailKey }) => mailKey && withdrawMail(trx, mailKey)));
  await withdrawAppointmentMails(trx, childId, guardianId);
}

async function accessChanged(context, trx, { actor, change, childId, guardian, isNews = true }) {
  const facts = { childId, change, personName: guardian.fullName };
  if (isNews) await tellGuardians(context, trx, facts, [actor.id, guardian.id]);
  if (change === 'added') return;
  markStale(context, trx, [toUser(guardian.id)], ALL_OF_A_CHILD);
  await withdrawNewsOfChild(context, trx, childId, guardian.id);
  if (change === 'removed') await tell(context, trx, [guardian], { change: 'lost' });
}

async function childMerged(context, trx, { childId, mergedId, joinedThreads }) {
  for (const { fromId, intoId } of joinedThreads) {
    const key = sql`replace(notices.key, ${fromId}::text, ${intoId}::text)`;
    await sql`
      update notices set conversation_id = ${intoId}, key = ${key}
      where child_id = ${mergedId} and conversation_id = ${fromId} and not exists (
        select from notices twin where twin.key = ${key} and twin.user_id = notices.user_id)`.execute(
      trx,
    );
    const twins = trx.selectFrom('notices').selectAll().where('childId', '=', mergedId);
    await withdrawNotices(context, trx, await twins.where('conversationId', '=', fromId).execute());
  }
  await sql`update notices set child_id = ${childId} where child_id = ${mergedId}`.execute(trx);
  await tellGuardians(context, trx, { childId, change: 'merged' });
}

// What the old entry was still to be told goes to whoever takes its place.
async function familyHandedOver(context, trx, { from, to }) {
  await sql`
    update notices set user_id = ${to.id}
    where user_id = ${from.id} and not exists (
      select from notices twin where twin.key = notices.key and twin.user_id = ${to.id})`.execute(
    trx,
  );
  markStale(context, trx, [toUser(to.id)], [notices]);
}

// Concurrent calls share one query.
const accountAt = batchedOn(async (trx, emails) => {
  const { rows } = await sql`
    select id, email, language from users
    where email = any(${emails}) and ${isAccount()} and deleted_at is null
      and email_proven_at is not null`.execute(trx);
  return new Map(rows.map(account => [account.email, account]));
});

async function refreshInvitees(context, trx, { emails }) {
  const found = await Promise.all(emails.filter(Boolean).map(email => accountAt(trx, email)));
  for (const { id } of found.filter(Boolean))
    markStale(context, trx, [toUser(id)], [TOPICS.invitations]);
}

// Whoever has an account at that email has chosen their own language.
const languageAt = async (trx, email, familyLanguage) =>
  (await accountAt(trx, email))?.language ?? familyLanguage;

async function refreshAdmins(context, trx) {
  const { rows } = await sql`select id from users where role = 'admin' and active`.execute(trx);
  markStale(
    context,
    trx,
    rows.map(({ id }) => toUser(id)),
    [TOPICS.approvals],
  );
}

// Invite all can ask for hundreds of approvals. Those that are granted share one notice.
async function approvalDecided(context, trx, { request, isApproved }) {
  const { id, requestedBy, kind, effect, summary } = request;
  await refreshAdmins(context, trx);
  if (!requestedBy) return;
  const { rows: imported } = await sql`
    select from invitations where approval_id = ${id} and from_import and kind = 'family'`.execute(
    trx,
  );
  await notify(context, trx, {
    kind: 'decision',
    to: [requestedBy],
    aboutId: isApproved && imported.length > 0 ? requestedBy : id,
    facts: { isApproved, request: { kind, effect, summary } },
  });
}

async function refreshAccessLists(context, trx, childIds) {
  for (const childId of childIds ?? []) {
    markStale(context, trx, await audiencesOfChild(trx, childId), [children]);
  }
}

export const accessListeners = {
  'access.changed': accessChanged,
  'child.merged': childMerged,
  'family.handed_over': familyHandedOver,
  'invitations.changed': refreshInvitees,
  'approvals.changed': refreshAdmins,
  'approval.decided': approvalDecided,

  'child.corrected': (context, trx, { childId }) =>
    tellGuardians(context, trx, { childId, change: 'corrected' }),

  async 'child.withdrawn'(context, trx, { actor, child }) {
    const others = (await guardiansOfChild(trx, child.id)).filter(({ id }) => id !== actor.id);
    await tell(context, trx, others, { change: 'deleted' });
  },

  async 'invitation.made'(context, trx, invitation) {
    const { code, email, childIds } = invitation;
    await refreshInvitees(context, trx, { emails: [email] });
    await refreshAccessLists(context, trx, childIds);
    if (!code || !email) return;
    const language = await languageAt(trx, email, invitation.language);
    await mailInvitation(context, trx, { ...invitation, language });
  },

  async 'invitation.approved'(context, trx, { email, childIds, guardianId }) {
    await refreshInvitees(context, trx, { emails: [email] });
    await refreshAccessLists(context, trx, childIds);
    if (!email) return;
    const family = guardianId && (await findUser(trx, guardianId));
    const language = await languageAt(trx, email, family?.language);
    const link = linkTo(context.settings, links.home());
    const content = invitationApprovedMail(language, link, await readPractice(trx));
    await context.mail.queue(trx, { ...content, to: email });
  },
};
