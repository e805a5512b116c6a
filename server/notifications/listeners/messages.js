import { sql } from 'kysely';
import { TOPICS } from '../../../rules/topics.js';
import { coversOf } from '../../access/cover.js';
import { toUser } from '../../realtime/audiences.js';
import { audiencesOfThread, findChildToTell } from '../audiences.js';
import { markStale, sendFrame } from '../frames.js';
import { tellOfMessage } from '../message-news.js';
import { noticesAbout, notify, withdrawNotices } from '../notify.js';
import { tellOfUnanswered } from '../unanswered-news.js';

const toEach = people => people.map(({ id }) => toUser(id));

async function readersOf(trx, thread) {
  const covers = await coversOf(trx, thread.doctorId);
  return { covers, audiences: [...audiencesOfThread(thread), ...toEach(covers)] };
}

const takesMessages = ({ role, active }) => role === 'doctor' && active;

async function doctorCameOrLeft(context, trx, { before, user }) {
  if (takesMessages(before) === takesMessages(user)) return;
  const told = await tellOfUnanswered(context, trx, user, { hasLeft: takesMessages(before) });
  // A family's list of recipients is kept under its children.
  const topics = [TOPICS.conversations, TOPICS.children];
  if (told.length > 0) markStale(context, trx, told.map(toUser), topics);
}

// The head of a doctor's thread shows the child's allergies, medicines and weight, to a cover too.
async function refreshCareFacts(context, trx, childId) {
  const { rows } = await sql`
    select doctor_id, cover_id from conversations left join announced_covers using (doctor_id)
    where child_id = ${childId} and doctor_id is not null`.execute(trx);
  const doctorIds = rows.flatMap(({ doctorId, coverId }) => [doctorId, coverId]).filter(Boolean);
  if (rows.length > 0) markStale(context, trx, doctorIds.map(toUser), [TOPICS.conversations]);
}

const afterChangeOfChild = (context, trx, { childId }) => refreshCareFacts(context, trx, childId);

const afterChangeOfRecord = (context, trx, { record, before }) =>
  (record.vitals ?? before?.vitals) && refreshCareFacts(context, trx, record.childId);

async function deliver(context, trx, thread, messages, needsReply) {
  const { covers, audiences } = await readersOf(trx, thread);
  for (const message of messages) {
    sendFrame(context, trx, audiences, { type: 'message.new', message, needsReply });
  }
  await tellOfMessage(context, trx, { thread, message: messages.at(-1), covers });
}

export const messageListeners = {
  'message.sent': (context, trx, { thread, message, needsReply }) =>
    deliver(context, trx, thread, [message], needsReply),

  async 'messages.passed_on'(context, trx, { from, into, messages, doctorName }) {
    await deliver(context, trx, into, messages, true);
    const { audiences } = await readersOf(trx, from);
    markStale(context, trx, audiences, [TOPICS.conversations, [TOPICS.messages, from.id]]);
    const { childName, guardianIds } = await findChildToTell(trx, from.childId);
    await notify(context, trx, {
      kind: 'passed_on',
      to: guardianIds,
      childId: from.childId,
      conversationId: into.id,
      facts: { childName, doctorName, seq: messages.at(-1).seq },
    });
  },

  'child.changed': afterChangeOfChild,
  'child.deleted': afterChangeOfChild,
  'record.added': afterChangeOfRecord,
  'record.corrected': afterChangeOfRecord,
  'record.removed': afterChangeOfRecord,

  async 'conversation.changed'(context, trx, { thread }) {
    const { audiences } = await readersOf(trx, thread);
    markStale(context, trx, audiences, [TOPICS.conversations]);
  },

  async 'conversation.read'(context, trx, { actor, thread, readAt, upToSeq }) {
    const { audiences } = await readersOf(trx, thread);
    sendFrame(context, trx, audiences, {
      type: 'message.read',
      conversationId: thread.id,
      readerId: actor.id,
      readAt,
      upToSeq,
      byFamily: actor.role === 'guardian',
    });
    // One staff member's reading counts for the whole practice. A guardian's counts only for them.
    const isTheirs = notice =>
      actor.role === 'guardian' ? notice.userId === actor.id : notice.facts.fromFamily;
    const notices = await noticesAbout(trx, 'thread', thread.id);
    const read = notices.filter(notice => isTheirs(notice) && notice.facts.seq <= upToSeq);
    await withdrawNotices(context, trx, read);
  },

  'user.changed': doctorCameOrLeft,
  'account.deleted': (context, trx, { before }) =>
    doctorCameOrLeft(context, trx, { before, user: { ...before, active: false } }),
};
