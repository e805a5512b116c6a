// Mails an invitation, and tells `invitations` whether that mail went out.
import { sql } from 'kysely';
import { links } from '../../rules/links.js';
import { isOpenInvitation } from '../access/ways-in.js';
import { changeAccess } from '../access/gate.js';
import { readPractice } from '../clinics/practice.js';
import { startCodeLives, takeBackInvitations } from '../invitations/mailed.js';
import { SECRET_MAIL_PREFIX, withdrawMail } from '../mail/outbox.js';
import { invitationMail } from './kinds/access.js';
import { linkTo } from './mailing.js';

const KEY_PREFIX = `${SECRET_MAIL_PREFIX}invitation:`;
const BATCH = 200;

export async function mailInvitation({ mail, settings }, trx, invitation) {
  const { id, code, email, expiresAt, isBulk } = invitation;
  const link = linkTo(settings, links.invitation(code));
  const content = invitationMail(invitation, link, await readPractice(trx));
  const delivery = { key: KEY_PREFIX + id, to: email, expiresAt, isBulk, reportsSent: true };
  await mail.queue(trx, { ...content, ...delivery });
}

export const invitationMailListeners = {
  'mail.sent': (_context, trx, { keys }) =>
    startCodeLives(
      trx,
      keys.map(key => key.slice(KEY_PREFIX.length)),
    ),
};

// Their mail ran out, bounced or was left out of a backup, or they ended while it waited.
// One made by 2.0.0 is not `from_import` and its mail has another key, so it is left until it runs out.
async function findUnsent(db) {
  const { rows } = await sql`
    select id, guardian_id, child_ids, ended_at from invitations
    where awaits_mail and (from_import or expires_at <= ${new Date(Date.now())}) and not exists (
      select from mails where key = ${KEY_PREFIX} || invitations.id and sealed is not null
        and ${isOpenInvitation()})
    limit ${BATCH}`.execute(db);
  return rows;
}

async function takeBackBatch(trx) {
  const unsent = await findUnsent(trx);
  await takeBackInvitations(trx, unsent);
  await Promise.all(unsent.map(({ id }) => withdrawMail(trx, KEY_PREFIX + id)));
}

export async function takeBackUnsentInvitations(context) {
  while ((await findUnsent(context.db)).length > 0) await changeAccess(context, takeBackBatch);
}
