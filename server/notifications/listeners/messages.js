import { TOPICS } from '../../../rules/topics.js';
import { coversOf } from '../../access/cover.js';
import { toUser } from '../../realtime/audiences.js';
import { audiencesOfThread, findChildToTell, practiceSideOf } from '../audiences.js';
import { markStale, sendFrame } from '../frames.js';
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

export const messageListeners = {
  async 'message.sent'(context, trx, { thread, message }) {
    const { covers, audiences } = await readersOf(trx, thread);
    sendFrame(context, trx, audiences, { type: 'message.new', message });
    const { fromFamily, senderName, seq } = message;
    const { childName, guardianIds } = await findChildToTell(trx, thread.childId);
    const news = {
      kind: 'message',
      childId: thread.childId,
      conversationId: thread.id,
      facts: { childName, senderName, fromFamily, seq },
    };
    const to = fromFamily ? await practiceSideOf(trx, thread) : guardianIds;
    await notify(context, trx, { ...news, to });
    for (const { id, endsAt } of fromFamily ? covers : []) {
      const noticeFacts = { coveredDoctorId: thread.doctorId };
      await notify(context, trx, { ...news, to: [id], noticeFacts, expiresAt: endsAt });
    }
  },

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
    // The practice reads as one, and each guardian for themselves.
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
