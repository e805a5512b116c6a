import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { batchedInsert, batchedOn } from '../database/batching.js';
import { PRIORITY } from './allowance.js';

const LONGEST_LIFE = 14 * DAY;
// Longer than a booking's horizon, so a visit's mail cannot be queued a second time.
const KEY_LIFE = 90 * DAY;
// A mail whose server died while sending it is taken up again after this long.
const CLAIM_LIFE = 3 * MINUTE;
const FIRST_WAIT = 5000;
const LONGEST_WAIT = 15 * MINUTE;
const URGENT_WAIT = 8000;

// For a mail that holds a code. A backup leaves these out, since it has the key that decrypts them.
export const SECRET_MAIL_PREFIX = 'secret:';
export const secretMailKey = () => SECRET_MAIL_PREFIX + randomUUID();

const inMs = ms => new Date(Date.now() + ms);

const insertMail = batchedInsert('mails', 'on conflict do nothing');

function priorityOf({ isUrgent, isBulk, isCode, isAddressKnown }) {
  if (isUrgent) return PRIORITY.urgent;
  if (isCode) return isAddressKnown ? PRIORITY.code : PRIORITY.firstCode;
  return isBulk ? PRIORITY.bulk : PRIORITY.ordinary;
}

export function storeMail(trx, mail) {
  const { key, sealed, userId, follows, isBulk, delayMs = 0, expiresAt } = mail;
  const times = {
    nextTryAt: inMs(delayMs),
    // Bulk mail may have weeks to wait for its turn.
    expiresAt: isBulk ? expiresAt : new Date(Math.min(expiresAt ?? Infinity, inMs(LONGEST_LIFE))),
  };
  return insertMail(trx, { key, sealed, userId, follows, priority: priorityOf(mail), ...times });
}

// Keeps a mail from going out, if it has not yet. Gives whether its recipient may have it anyway.
export const withdrawMail = batchedOn(async (trx, keys) => {
  const { rows } = await sql`
    update mails set sealed = null
    where key = any(array(select key from mails where key = any(${keys}) order by key for update))
    returning key, tries`.execute(trx);
  return new Map(rows.map(({ key, tries }) => [key, tries > 0]));
});

export async function sentAmong(db, keys) {
  const { rows } = await sql`
    select key from mails where key = any(${keys}) and sent_at is not null`.execute(db);
  return rows.map(({ key }) => key);
}

// 'sent', 'failed' or 'waiting'. A failed one may yet be tried again.
export async function stateOfMail(db, key) {
  const { rows } = await sql`
    select case when sent_at is not null then 'sent'
      when has_failed or sealed is null then 'failed' else 'waiting' end as state
    from mails where key = ${key}`.execute(db);
  return rows[0].state;
}

// A run of bulk mail shares one expiry, so this counts from the oldest run that is not over.
export async function countBulkMail(db) {
  const isBulk = sql`priority = ${sql.lit(PRIORITY.bulk)}`;
  const { rows } = await sql`
    select count(sent_at)::int as sent, count(sealed)::int as waiting from mails
    where ${isBulk} and expires_at >= (
      select min(expires_at) from mails
      where ${isBulk} and sealed is not null and expires_at > ${inMs(0)})`.execute(db);
  return rows[0];
}

const isDueBy = time => sql`sealed is not null and next_try_at <= ${time}
  and (select sealed from mails earlier where earlier.key = mails.follows) is null`;

// A range with gaps, and not a list: given a list, PostgreSQL sorts the whole backlog for each mail
// instead of reading the index in order.
function isOfKinds(kinds = Object.keys(PRIORITY)) {
  if (kinds.length === 0) return sql`false`;
  const allowed = kinds.map(kind => PRIORITY[kind]);
  const lowest = Math.min(...allowed);
  const gaps = Object.values(PRIORITY).filter(one => one > lowest && !allowed.includes(one));
  const range = lowest > PRIORITY.bulk ? sql`priority >= ${sql.lit(lowest)}` : sql`true`;
  return sql.join([range, ...gaps.map(gap => sql`priority <> ${sql.lit(gap)}`)], sql` and `);
}

export async function hasDueMail(db, { kinds, forMs = 0 } = {}) {
  const { rows } = await sql`
    select key from mails where ${isOfKinds(kinds)} and ${isDueBy(inMs(-forMs))}
    order by priority, next_try_at limit 1`.execute(db);
  return rows.length > 0;
}

// The urgent first, and then the newest: after an outage, today's news goes ahead of the backlog.
export async function claimDueMails(db, { limit, kinds, except = [] }) {
  const { rows } = await sql`
    with due as materialized (
      select key from mails
      where ${isOfKinds(kinds)} and ${isDueBy(inMs(0))} and key <> all(${except})
      order by priority desc, next_try_at desc limit ${limit} for update skip locked
    )
    update mails set tries = tries + 1, next_try_at = ${inMs(CLAIM_LIFE)}
    from due where mails.key = due.key
    returning mails.key, sealed, tries, priority, has_failed, expires_at, (
      select json_build_object('email', email, 'proven', email_proven_at is not null)
      from users where id = mails.user_id) as account`.execute(db);
  return rows;
}

const update = (db, { key }, columns) =>
  db.updateTable('mails').set(columns).where('key', '=', key).execute();

// Rows that another transaction has locked are skipped, and then updated one at a time. So this never
// waits for one row while it holds another, and cannot deadlock.
export async function markAllSent(db, keys) {
  const sentAt = inMs(0);
  const { rows } = await sql`
    update mails set sealed = null, sent_at = ${sentAt}
    where key = any(array(select key from mails where key = any(${keys}) for update skip locked))
    returning key`.execute(db);
  const held = keys.filter(key => !rows.some(row => row.key === key));
  for (const key of held) await update(db, { key }, { sealed: null, sentAt });
}

export const giveUp = (db, mail) => update(db, mail, { sealed: null });

export const renewClaim = (db, mail) => update(db, mail, { nextTryAt: inMs(CLAIM_LIFE) });

// The mail server failed, not this mail, so it is due as soon as the server is tried again.
export const release = (db, mail) => update(db, mail, { hasFailed: true, nextTryAt: inMs(0) });

export function tryLater(db, mail) {
  const wait =
    mail.priority > PRIORITY.ordinary
      ? URGENT_WAIT
      : Math.min(FIRST_WAIT * 2 ** (mail.tries - 1), LONGEST_WAIT);
  return update(db, mail, {
    hasFailed: true,
    nextTryAt: new Date(Math.min(inMs(wait), mail.expiresAt)),
  });
}

export const forgetOldMails = db =>
  db.deleteFrom('mails').where('expiresAt', '<', inMs(-KEY_LIFE)).execute();
