// Raising and withdrawing notices. The caller holds the lock of what they are about. Calls that
// run concurrently share their statements.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { TOPICS } from '../../rules/topics.js';
import { batchedInsert, batchedOn } from '../database/batching.js';
import { translateAll } from '../http/language.js';
import { withdrawMail } from '../mail/outbox.js';
import { toDesk, toUser } from '../realtime/audiences.js';
import { markStale, sendFrame } from './frames.js';
import { KINDS } from './kinds/index.js';
import { mailPerson } from './mailing.js';
import { noticeView } from './notice-view.js';
import { recipientsOf } from './recipients.js';

// Longer than a booking's horizon: an unseen notice outlives the date that the family remembers.
const NOTICE_LIFE = 90 * DAY;

export const keyOf = (series, aboutId) => `${series}:${aboutId}`;

const loadByKey = batchedOn(async (trx, keys) => {
  const { rows } = await sql`select * from notices where key = any(${keys})`.execute(trx);
  const found = new Map(keys.map(key => [key, []]));
  for (const row of rows) found.get(row.key).push(row);
  return found;
});

const insertNotice = batchedInsert('notices');

// Rows are locked in one order everywhere, so that two withdrawals do not wait for each other.
const deleteNotice = batchedOn(async (trx, ids) => {
  await sql`
    delete from notices where id = any(array(
      select id from notices where id = any(${ids}) order by id for update))`.execute(trx);
});

// Everyone's notices of a series about an appointment, conversation, record or child.
export const noticesAbout = (trx, series, aboutId) => loadByKey(trx, keyOf(series, aboutId));

export function refreshNoticeLists(context, trx, { userId, deskClinicId }) {
  markStale(context, trx, [toUser(userId)], [TOPICS.notices]);
  if (deskClinicId) markStale(context, trx, [toDesk(deskClinicId)], [TOPICS.callsToMake]);
}

async function remove(trx, notice, { keepMail = KINDS[notice.kind].mail?.outlivesNotice } = {}) {
  await deleteNotice(trx, notice.id);
  const wasMailed = notice.mailKey && (keepMail || (await withdrawMail(trx, notice.mailKey)));
  return Boolean(wasMailed || notice.seenAt || notice.phonedAt);
}

// Takes back these stored notices, and their mail that still waits. Gives whether any of them may
// have reached someone.
export async function withdrawNotices(context, trx, notices) {
  for (const notice of notices) refreshNoticeLists(context, trx, notice);
  return (await Promise.all(notices.map(notice => remove(trx, notice)))).includes(true);
}

export const withdrawSeries = async (context, trx, series, aboutId) =>
  withdrawNotices(context, trx, await noticesAbout(trx, series, aboutId));

async function notifyPerson(context, trx, person, news, { key, earlier }) {
  const keptMailKey = KINDS[news.kind].mail?.oncePerSeries && earlier?.mailKey;
  if (earlier) await remove(trx, earlier, keptMailKey ? { keepMail: true } : {});
  const now = Date.now();
  const notice = {
    id: randomUUID(),
    userId: person.id,
    kind: news.kind,
    key,
    childId: news.childId,
    appointmentId: news.appointmentId,
    conversationId: news.conversationId,
    recordId: news.recordId,
    facts: { ...news.facts, ...news.noticeFacts },
    createdAt: new Date(now),
    expiresAt: news.expiresAt ?? new Date(now + NOTICE_LIFE),
    queueDoctorId: news.queueDoctorId,
    deskClinicId: news.deskClinicId,
    mailKey:
      keptMailKey || (news.mail === false ? null : await mailPerson(context, trx, person, news)),
  };
  await insertNotice(trx, notice);
  const frame = { type: 'notice.new', ...translateAll(person.language, noticeView(notice)) };
  if (!news.nameless) sendFrame(context, trx, [toUser(person.id)], frame);
  refreshNoticeLists(context, trx, notice);
}

// Stores a notice for each user in `to`, queues its mail, and tells their open apps. `news` has:
// - `kind`, `to` and `facts`, and the `childId`, `appointmentId`, `conversationId` or `recordId`;
// - `aboutId`, where it is about something else than the last of those;
// - `noticeFacts`, where the notice says more than its mail; `mail: false` to send none;
// - `nameless`, for someone without access to the child: no frame, and a mail that names nobody;
// - `mailOptions(person, named)`, which gives more for `mail.queue`;
// - `expiresAt`, for its mail too, and `queueDoctorId` and `deskClinicId`, as in the table.
export async function notify(context, trx, news) {
  const { aboutId, recordId, conversationId, appointmentId, childId } = news;
  const about = aboutId ?? recordId ?? conversationId ?? appointmentId ?? childId;
  const key = keyOf(KINDS[news.kind].series, about);
  const people = await recipientsOf(trx, news.to);
  const stored = await loadByKey(trx, key);
  await Promise.all(
    people.map(person => {
      const earlier = stored.find(notice => notice.userId === person.id);
      return notifyPerson(context, trx, person, news, { key, earlier });
    }),
  );
}
