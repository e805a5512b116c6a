import { sql } from 'kysely';
import { attachFile } from '../files/attachments.js';
import { doctorHasLeft, requireThread } from './conversations.js';
import { messageColumns } from './history.js';
import { sideOf } from './view.js';

async function findSent(db, actor, clientId) {
  const { rows } = await sql`
    select ${messageColumns} from messages m
    where sender_id = ${actor.id} and client_id = ${clientId}`.execute(db);
  return rows[0];
}

// One statement. The thread's row lock hands out each `seq`, so every server agrees on the order,
// and a message never commits before the one ahead of it. Gives nothing for a repeated clientId.
async function append(db, actor, { conversationId, clientId, body, attachmentKey, writtenAt }) {
  const fromFamily = sideOf(actor) === 'family';
  const unread = sql.ref(fromFamily ? 'practiceUnread' : 'familyUnread');
  const now = Date.now();
  const written = writtenAt ? new Date(Math.min(Date.parse(writtenAt), now)) : null;
  const { rows } = await sql`
    with thread as (
      update conversations
      set last_seq = last_seq + 1, ${unread} = ${unread} + 1,
        last_message_at = greatest(last_message_at, ${new Date(now)})
      where id = ${conversationId}
        and not exists (select from messages where sender_id = ${actor.id} and client_id = ${clientId})
      returning id, last_seq, last_message_at
    )
    insert into messages as m (conversation_id, seq, sent_at, sender_id, from_family, client_id,
      body, attachment_key, written_at)
    select id, last_seq, last_message_at, ${actor.id}, ${fromFamily}, ${clientId},
      ${body ?? ''}, ${attachmentKey ?? null}, ${written}
    from thread
    returning ${messageColumns}`.execute(db);
  return rows[0];
}

async function store(trx, actor, thread, draft) {
  if (draft.attachmentKey) {
    await attachFile(trx, actor, draft.attachmentKey, { field: 'attachmentKey', imageOnly: true });
  }
  const message = await append(trx, actor, draft);
  if (message) await trx.publish('message.sent', { actor, thread, message });
  return message;
}

function unlessRepeated(error) {
  if (error.constraint !== 'messages_once') throw error;
}

// Gives the stored message, and whether this call stored it and told both sides.
export async function sendMessage({ db, transaction }, actor, draft) {
  const thread = await requireThread(db, actor, draft.conversationId);
  const message =
    thread.open &&
    (await transaction(trx => store(trx, actor, thread, draft)).catch(unlessRepeated));
  if (message) return { message, isNew: true };
  const earlier = await findSent(db, actor, draft.clientId);
  if (!earlier) throw doctorHasLeft();
  return { message: earlier, isNew: false };
}
