import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { attachFile } from '../files/attachments.js';
import { Refusal } from '../http/refusal.js';
import { doctorHasLeft, requireThread } from './conversations.js';
import { messageColumns } from './history.js';
import { sideOf } from './view.js';
import { settleByReply } from './waiting.js';

async function findSent(db, actor, clientId) {
  const { rows } = await sql`
    select ${messageColumns} from messages m
    where sender_id = ${actor.id} and client_id = ${clientId}`.execute(db);
  return rows[0];
}

// One statement. The thread's row lock hands out each `seq`, so every server agrees on the order,
// and a message never commits before the one ahead of it. Gives nothing for a repeated clientId.
async function append(db, actor, draft) {
  const { conversationId, clientId, body, attachmentKey, attachmentName, writtenAt } = draft;
  const fromFamily = sideOf(actor) === 'family';
  const now = Date.now();
  const written = writtenAt ? new Date(Math.min(Date.parse(writtenAt), now)) : null;
  const sentAt = sql`greatest(last_message_at, ${new Date(now)})`;
  const waiting = fromFamily
    ? sql`, practice_unread = practice_unread + 1, is_done = false,
        waiting_since = coalesce(case when not is_done then waiting_since end, ${sentAt})`
    : sql``;
  const { rows } = await sql`
    with thread as (
      update conversations
      set last_seq = last_seq + 1, last_message_at = ${sentAt} ${waiting}
      where id = ${conversationId}
        and not exists (select from messages where sender_id = ${actor.id} and client_id = ${clientId})
      returning id, last_seq, last_message_at
    )
    insert into messages as m (conversation_id, seq, sent_at, sender_id, from_family, client_id,
      body, attachment_key, attachment_name, written_at, waiting_since)
    select id, last_seq, last_message_at, ${actor.id}, ${fromFamily}, ${clientId},
      ${body ?? ''}, ${attachmentKey ?? null}, ${(attachmentKey && attachmentName) ?? null},
      ${written}, case when ${fromFamily} then last_message_at end
    from thread
    returning ${messageColumns}`.execute(db);
  return rows[0];
}

async function store(trx, actor, thread, draft) {
  if (draft.attachmentKey) {
    await attachFile(trx, actor, draft.attachmentKey, { field: 'attachmentKey' });
  }
  const message = await append(trx, actor, draft);
  if (!message) return null;
  const needsReply =
    message.fromFamily || (await settleByReply(trx, thread.id, draft.upToSeq ?? message.seq));
  await trx.publish('message.sent', { actor, thread, message, needsReply });
  return message;
}

function unlessRepeated(error) {
  if (error.constraint !== 'messages_once') throw error;
}

const isRepeatOf = (message, draft) =>
  message.conversationId === draft.conversationId &&
  message.body === (draft.body ?? '') &&
  message.attachmentKey === (draft.attachmentKey ?? null);

// A message written offline may name a thread that a merge has since joined to another.
export const requireThreadOrHeir = (db, actor, conversationId) =>
  requireThread(db, actor, conversationId).catch(async error => {
    if (error.code !== 'not_found') throw error;
    const { rows } = await sql`
      select id from conversations where former_ids @> array[${conversationId}::uuid]`.execute(db);
    if (rows.length === 0) throw error;
    return requireThread(db, actor, rows[0].id);
  });

// Gives the stored message, and whether this call stored it and told both sides.
export async function sendMessage({ db, transaction }, actor, written) {
  const thread = await requireThreadOrHeir(db, actor, written.conversationId);
  const draft = { ...written, conversationId: thread.id };
  const message =
    thread.open &&
    (await transaction(trx => store(trx, actor, thread, draft)).catch(unlessRepeated));
  if (message) return { message, isNew: true };
  const earlier = await findSent(db, actor, draft.clientId);
  if (!earlier) throw doctorHasLeft();
  if (!isRepeatOf(earlier, draft)) {
    throw new Refusal(
      'already_sent',
      msg('The first version of this message was delivered. Send the change as a new message.'),
    );
  }
  return { message: earlier, isNew: false };
}
