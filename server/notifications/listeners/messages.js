import { TOPICS } from '../../../rules/topics.js';
import { audiencesOfThread, findChildToTell, practiceSideOf } from '../audiences.js';
import { markStale, sendFrame } from '../frames.js';
import { noticesAbout, notify, withdrawNotices } from '../notify.js';

export const messageListeners = {
  async 'message.sent'(context, trx, { thread, message }) {
    sendFrame(context, trx, audiencesOfThread(thread), { type: 'message.new', message });
    const { fromFamily, senderName, seq } = message;
    const { childName } = await findChildToTell(trx, thread.childId);
    await notify(context, trx, {
      kind: 'message',
      to: fromFamily ? await practiceSideOf(trx, thread) : thread.guardianIds,
      childId: thread.childId,
      conversationId: thread.id,
      facts: { childName, senderName, fromFamily, seq },
    });
  },

  'conversation.changed'(context, trx, { thread }) {
    markStale(context, trx, audiencesOfThread(thread), [TOPICS.conversations]);
  },

  async 'conversation.read'(context, trx, { actor, thread, readAt, upToSeq }) {
    sendFrame(context, trx, audiencesOfThread(thread), {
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
};
