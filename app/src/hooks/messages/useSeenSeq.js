import { useQueryClient } from '@tanstack/react-query';
import { useRef } from 'react';
import { newestSeq, readSeqOf } from '../../services/messages/history';
import { queryKeys } from '../../services/queryKeys';
import { conversationInView } from '../../utils/conversationInView';

// How much of a thread a reply or a Done may count for.
export function useSeenSeq(conversation) {
  const queryClient = useQueryClient();
  const newestAtStart = useRef(null);
  const history = () => queryClient.getQueryData(queryKeys.messages.history(conversation.id));

  // The practice shares one read mark, so a colleague may have read past what this screen showed.
  function seenSeq() {
    const readAndShown = Math.min(readSeqOf(history()), conversationInView.getState().endSeq);
    return Math.max(history()?.seenUpTo ?? 0, readAndShown);
  }

  return {
    seenSeq,
    // Someone who is typing is not reading, so a reply does not answer what arrives meanwhile.
    answeredSeq: () => Math.min(seenSeq(), newestAtStart.current ?? Infinity),
    setTyping(isTyping) {
      if (isTyping)
        newestAtStart.current ??= Math.max(newestSeq(history()), conversation.lastSeq ?? 0);
      else newestAtStart.current = null;
    },
  };
}
