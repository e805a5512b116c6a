import { sql } from 'kysely';
import { practiceChanges } from '../../rules/schemas/admin.js';
import { audit } from '../access/audit.js';
import { readPractice } from '../clinics/practice.js';
import { readPhone } from '../users/phone.js';
import { managedPracticeReply } from './replies.js';

// Their open apps then show the screen that asks for one.
async function refreshStaffWithoutAuthenticator(trx) {
  const { rows } = await sql`
    select id from users where role <> 'guardian' and authenticator_added_at is null`.execute(trx);
  for (const { id } of rows) await trx.publish('account.changed', { userId: id });
}

const changePractice = (context, actor, changes) =>
  context.transaction(async trx => {
    const phone = readPhone(changes.phone, context.settings);
    await trx
      .updateTable('practice')
      .set({ ...changes, phone, isOnlyRow: true })
      .execute();
    await audit(trx, actor, 'practice.changed', { detail: changes });
    if ('requiresAuthenticator' in changes) await refreshStaffWithoutAuthenticator(trx);
    return readPractice(trx);
  });

export const practiceRoutes = [
  {
    method: 'GET',
    path: '/admin/practice',
    summary: "Read the practice's details, and whether its staff need an authenticator app",
    roles: ['admin'],
    reply: managedPracticeReply,
    handle: ({ db }) => readPractice(db),
  },
  {
    method: 'PATCH',
    path: '/admin/practice',
    summary: "Set the practice's name, phone or privacy policy, or require authenticator apps",
    roles: ['admin'],
    body: practiceChanges,
    reply: managedPracticeReply,
    handle: (context, { actor, body }) => changePractice(context, actor, body),
  },
];
