import { sql } from 'kysely';
import { pageOf } from '../http/paging.js';
import { requireThread } from './conversations.js';
import { sideOf } from './view.js';

// The API's fields of a message `m`.
export const messageColumns = sql`
  m.id, m.conversation_id, m.seq, m.sender_id, m.from_family, m.client_id, m.body,
  m.attachment_key, m.written_at, m.sent_at, m.read_at,
  (select mime from files where key = m.attachment_key) as attachment_mime,
  (select full_name from users where id = m.sender_id) as sender_name`;

// A thread's `seq` has no gaps, so a page is a range of it however long the thread is.
export async function listMessages(db, actor, conversationId, { cursor, before, limit }) {
  const thread = await requireThread(db, actor, conversationId);
  const below = Math.min(cursor?.[0] ?? before ?? Infinity, thread.lastSeq + 1);
  const { rows } = await sql`
    select ${messageColumns} from messages m
    where conversation_id = ${conversationId} and seq >= ${below - limit - 1} and seq < ${below}
    order by seq desc`.execute(db);
  const otherSide = sideOf(actor) === 'family' ? 'practice' : 'family';
  return { ...pageOf(rows, limit, row => [row.seq]), theyReadUpTo: thread[`${otherSide}ReadSeq`] };
}

// A desk reads as one: whoever opens a message has read it for their colleagues too.
export async function markRead(trx, actor, conversationId, seenSeq) {
  const thread = await requireThread(trx, actor, conversationId);
  const side = sideOf(actor);
  const readSoFar = thread[`${side}ReadSeq`];
  const upToSeq = Math.min(seenSeq ?? Infinity, thread.lastSeq);
  if (upToSeq <= readSoFar) return;

  const readAt = new Date(Date.now());
  const [unread, readSeq] = [sql.ref(`${side}Unread`), sql.ref(`${side}ReadSeq`)];
  const { rows } = await sql`
    with marked as (
      update messages set read_at = ${readAt}
      where conversation_id = ${conversationId} and seq > ${readSoFar} and seq <= ${upToSeq}
        and from_family = ${side !== 'family'} and read_at is null
      returning seq
    )
    update conversations
    set ${unread} = ${unread} - (select count(*) from marked),
      ${readSeq} = greatest(${readSeq}, ${upToSeq})
    where id = ${conversationId}
    returning exists (select from marked) as changed`.execute(trx);
  if (rows[0].changed) await trx.publish('conversation.read', { actor, thread, readAt, upToSeq });
}
