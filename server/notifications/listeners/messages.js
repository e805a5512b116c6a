import { audiencesOfThread } from '../audiences.js';
import { sendFrame } from '../frames.js';

export const messageListeners = {
  'message.sent'(context, trx, { thread, message }) {
    sendFrame(context, trx, audiencesOfThread(thread), { type: 'message.new', message });
  },

  'conversation.read'(context, trx, { actor, thread, readAt, upToSeq }) {
    sendFrame(context, trx, audiencesOfThread(thread), {
      type: 'message.read',
      conversationId: thread.id,
      readerId: actor.id,
      readAt,
      upToSeq,
      byFamily: actor.role === 'guardian',
    });
  },
};
