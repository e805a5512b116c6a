import { sql } from 'kysely';
import { pageOf } from '../http/paging.js';
import { requireThread } from './conversations.js';
import { saveGuardianMark } from './read-marks.js';
import { sideOf } from './view.js';

// The API's fields of a message `m`.
export const messageColumns = sql`
  m.id, m.conversation_id, m.seq, m.sender_id, m.from_family, m.client_id, m.body,
  m.attachment_key, m.attachment_name, m.written_at, m.sent_at, m.read_at,
  (select mime from files where key = m.attachment_key) as attachment_mime,
  (select full_name from users where id = m.sender_id) as sender_name,
  (select full_name from users where id = m.passed_by) as passed_by_name,
  case when coalesce(m.passed_to_doctor_id, m.passed_to_clinic_id) is not null then json_build_object(
    'doctorId', m.passed_to_doctor_id, 'clinicId', m.passed_to_clinic_id,
    'doctorName', (select full_name from users where id = m.passed_to_doctor_id)) end as passed_to`;

// A thread's `seq` has no gaps, so a page is a range of it however long the thread is.
export async function listMessages(db, actor, conversationId, { cursor, before, limit }) {
  const thread = await requireThread(db, actor, conversationId);
  const below = Math.min(cursor?.[0] ?? before ?? Infinity, thread.lastSeq + 1);
  const { rows } = await sql`
    select ${messageColumns} from messages m
    where conversation_id = ${conversationId} and seq >= ${below - limit - 1} and seq < ${below}
    order by seq desc`.execute(db);
  const otherSide = sideOf(actor) === 'family' ? 'practice' : 'family';
  return {
    ...pageOf(rows, limit, row => [row.seq]),
    readUpTo: thread.ownReadSeq,
    theyReadUpTo: thread[`${otherSide}ReadSeq`],
  };
}

// A message's `readAt` is when the first person on the other side read it. A desk reads as one:
// whoever opens a message has read it for their colleagues too.
export async function markRead(trx, actor, conversationId, seenSeq) {
  const thread = await requireThread(trx, actor, conversationId);
  const upToSeq = Math.min(seenSeq ?? Infinity, thread.lastSeq);
  if (upToSeq <= thread.ownReadSeq) return;

  const isFamily = sideOf(actor) === 'family';
  if (isFamily) await saveGuardianMark(trx, actor.id, thread, upToSeq);
  const readAt = new Date(Date.now());
  const counters = isFamily
    ? sql`family_read_seq = greatest(family_read_seq, ${upToSeq})`
    : sql`practice_read_seq = greatest(practice_read_seq, ${upToSeq}),
        practice_unread = practice_unread - (select count(*) from marked)`;
  await sql`
    with marked as (
      update messages set read_at = ${readAt}
      where conversation_id = ${conversationId} and seq > ${thread.ownReadSeq} and seq <= ${upToSeq}
        and from_family = ${!isFamily} and read_at is null
      returning seq
    )
    update conversations set ${counters} where id = ${conversationId}`.execute(trx);
  await trx.publish('conversation.read', { actor, thread, readAt, upToSeq });
}
