import { sql } from 'kysely';
import { audit } from '../access/audit.js';
import { Refusal } from '../http/refusal.js';
import { requireThread } from './conversations.js';

const lockThread = (trx, id) =>
  trx
    .selectFrom('conversations')
    .select(['lastSeq', 'isDone', sql`waiting_since is not null`.as('isWaiting')])
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();

// Takes a thread off Needs reply, or puts it back. `upToSeq` is the last message that this person
// has seen, so that a Done from an older copy cannot bury a newer one.
export async function setDone(trx, actor, conversationId, { isDone, upToSeq = Infinity }) {
  const thread = await requireThread(trx, actor, conversationId);
  const before = await lockThread(trx, thread.id);
  if (!before.isWaiting || before.isDone === isDone) return;
  if (upToSeq < before.lastSeq) {
    throw new Refusal(
      'wrong_status',
      'There is a message here that you have not seen. Read it first.',
    );
  }
  await trx.updateTable('conversations').set({ isDone }).where('id', '=', thread.id).execute();
  const action = isDone ? 'conversation.done' : 'conversation.reopened';
  await audit(trx, actor, action, { childId: thread.childId, subjectId: thread.id });
  await trx.publish('conversation.changed', { thread });
}
