// Which of a family's messages still need a reply. An action by the practice settles only those that
// its user saw.
import { sql } from 'kysely';
import { msg } from '../../rules/text.js';
import { audit } from '../access/audit.js';
import { notFound, Refusal } from '../http/refusal.js';
import { requireThread } from './conversations.js';

export const lockThread = (trx, id) =>
  trx
    .selectFrom('conversations')
    .select(['isDone', 'waitingSince'])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => notFound(msg('This conversation could not be found.')));

// Ends the wait of the messages that meet the SQL condition `isSettled`. Gives whether the thread
// still needs a reply. The caller holds the thread's lock.
export async function settleMessages(trx, conversationId, isSettled) {
  const isWaiting = sql`conversation_id = ${conversationId} and m.waiting_since is not null`;
  const { rows } = await sql`
    with settled as (update messages m set waiting_since = null where ${isWaiting} and ${isSettled})
    update conversations set is_done = false, waiting_since = (
      select min(m.waiting_since) from messages m
      where ${isWaiting} and not m.is_done and not (${isSettled}))
    where id = ${conversationId}
    returning waiting_since`.execute(trx);
  return rows[0].waitingSince !== null;
}

// A reply answers the messages that its writer had seen. If a merge may have renumbered them since,
// it answers none.
export const settleByReply = (trx, conversationId, upToSeq) =>
  settleMessages(
    trx,
    conversationId,
    sql`seq <= ${upToSeq}
      and ${upToSeq} > (select renumbered_up_to from conversations where id = ${conversationId})`,
  );

// If a merge may have renumbered the messages since `upToSeq` was read, an unread one below it
// counts as unseen too.
async function checkAllSeen(trx, conversationId, upToSeq) {
  const { rows: unseen } = await sql`
    select from conversations c join messages on conversation_id = c.id
    where c.id = ${conversationId} and from_family and seq > least(${upToSeq},
      case when ${upToSeq} <= renumbered_up_to then practice_read_seq end)
    limit 1`.execute(trx);
  if (unseen.length === 0) return;
  throw new Refusal(
    'wrong_status',
    msg('There is a message here that you have not seen. Read it first.'),
  );
}

// Takes a thread off Needs reply, or puts it back. `upToSeq` is the last message that this person
// has seen, so that a Done from an older copy cannot bury a newer one.
export async function setDone(trx, actor, conversationId, { isDone, upToSeq }) {
  const thread = await requireThread(trx, actor, conversationId);
  const before = await lockThread(trx, thread.id);
  if (!before.waitingSince || before.isDone === isDone) return;
  if (upToSeq !== undefined) await checkAllSeen(trx, thread.id, upToSeq);
  // A new Done makes the one before it final, so that Undo takes back only the new one.
  await sql`
    update messages
    set waiting_since = case when not (is_done and ${isDone}) then waiting_since end, is_done = ${isDone}
    where conversation_id = ${thread.id} and waiting_since is not null`.execute(trx);
  await trx.updateTable('conversations').set({ isDone }).where('id', '=', thread.id).execute();
  const action = isDone ? 'conversation.done' : 'conversation.reopened';
  await audit(trx, actor, action, { childId: thread.childId, subjectId: thread.id });
  await trx.publish('conversation.changed', { thread });
}
