import { isWaiting } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { useCachedHistory } from './useHistory';
import { useUnsentIn } from './useUnsent';

// For the practice: the family's messages in this thread that still need a reply, newest first.
// `wasPassedOver` marks one that has a reply after it which did not answer it.
export function useWaitingMessages(conversation) {
  const { user } = useSession();
  const messages = useCachedHistory(conversation.id)?.newestFirst ?? [];
  const sending = useUnsentIn(conversation).filter(({ state }) => state === 'sending');
  if (user.role === 'guardian') return [];

  const { lastSeq } = conversation;
  const replySeq = messages.find(({ fromFamily }) => !fromFamily)?.seq ?? 0;
  const answeredSeq = Math.max(0, ...sending.map(({ upToSeq }) => upToSeq ?? 0));
  // Until the conversation is fetched again, it says nothing about the messages after `lastSeq`.
  const waits = message =>
    message.seq > lastSeq || replySeq > lastSeq
      ? isWaiting(message, { waitingFromSeq: replySeq + 1 })
      : isWaiting(message, conversation);
  return messages
    .filter(one => one.seq > answeredSeq && waits(one))
    .map(({ seq }) => ({ seq, wasPassedOver: seq < replySeq || sending.length > 0 }));
}
