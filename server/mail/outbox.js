import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { batchedInsert, batchedOn } from '../database/batching.js';

const LONGEST_LIFE = 14 * DAY;
// Longer than a booking's horizon, so a visit's mail cannot be queued a second time.
const KEY_LIFE = 90 * DAY;
// A mail whose server died while sending it is taken up again after this long.
const CLAIM_LIFE = 3 * MINUTE;
const FIRST_WAIT = 5000;
const LONGEST_WAIT = 15 * MINUTE;

// For a mail that holds a code. Backups leave these out, since they hold the key that opens them.
export const SECRET_MAIL_PREFIX = 'secret:';
export const secretMailKey = () => SECRET_MAIL_PREFIX + randomUUID();

const inMs = ms => new Date(Date.now() + ms);

const insertMail = batchedInsert('mails', 'on conflict do nothing');

export function storeMail(trx, mail) {
  const { key, sealed, userId, follows, isUrgent = false, delayMs = 0, expiresAt } = mail;
  const times = {
    nextTryAt: inMs(delayMs),
    expiresAt: new Date(Math.min(expiresAt ?? Infinity, inMs(LONGEST_LIFE))),
  };
  return insertMail(trx, { key, sealed, userId, follows, isUrgent, ...times });
}

// Keeps a mail from going out, if it has not yet. Gives whether its recipient may have it anyway.
export const withdrawMail = batchedOn(async (trx, keys) => {
  const { rows } = await sql`
    update mails set sealed = null where key = any(${keys}) returning key, tries`.execute(trx);
  return new Map(rows.map(({ key, tries }) => [key, tries > 0]));
});

export async function sentAmong(db, keys) {
  const { rows } = await sql`
    select key from mails where key = any(${keys}) and sent_at is not null`.execute(db);
  return rows.map(({ key }) => key);
}

// The urgent first, and then the newest: after an outage, today's news goes ahead of the backlog.
export async function claimDueMails(db, limit) {
  const { rows } = await sql`
    with due as materialized (
      select key from mails where sealed is not null and next_try_at <= ${inMs(0)}
        and (select sealed from mails earlier where earlier.key = mails.follows) is null
      order by is_urgent desc, next_try_at desc limit ${limit} for update skip locked
    )
    update mails set tries = tries + 1, next_try_at = ${inMs(CLAIM_LIFE)}
    from due where mails.key = due.key
    returning mails.key, sealed, tries, expires_at, (
      select json_build_object('email', email, 'proven', email_proven_at is not null)
      from users where id = mails.user_id) as account`.execute(db);
  return rows;
}

const update = (db, { key }, columns) =>
  db.updateTable('mails').set(columns).where('key', '=', key).execute();

export async function markAllSent(db, keys) {
  await sql`update mails set sealed = null, sent_at = ${inMs(0)} where key = any(${keys})`.execute(
    db,
  );
}

export const giveUp = (db, mail) => update(db, mail, { sealed: null });

export function tryLater(db, mail) {
  const wait = Math.min(FIRST_WAIT * 2 ** (mail.tries - 1), LONGEST_WAIT);
  return update(db, mail, {
    hasFailed: true,
    nextTryAt: new Date(Math.min(inMs(wait), mail.expiresAt)),
  });
}

export const forgetOldMails = db =>
  db.deleteFrom('mails').where('expiresAt', '<', inMs(-KEY_LIFE)).execute();
