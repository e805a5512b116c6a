import { useQueryClient } from '@tanstack/react-query';
import { isWaiting, threadKey } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { draftOf, saveDraft } from '../../services/messages/drafts';
import { queryKeys } from '../../services/queryKeys';
import { useOpenConversation } from './useOpenConversation';
import { useUnsentIn } from './useUnsent';

// Opens another doctor's thread. What this doctor never answered becomes its draft, unless it has one.
export function useAskAnotherDoctor(conversation) {
  const { store } = useSession();
  const queryClient = useQueryClient();
  const open = useOpenConversation();
  const unsent = useUnsentIn(conversation);

  return recipient => {
    const history = queryClient.getQueryData(queryKeys.messages.history(conversation.id));
    const unanswered = (history?.newestFirst ?? [])
      .filter(message => isWaiting(message, conversation))
      .reverse();
    const texts = [...unanswered, ...unsent].map(({ body }) => body);
    const text = [...texts, draftOf(threadKey(conversation)).text].filter(Boolean).join('\n');
    if (!draftOf(threadKey(recipient)).text) saveDraft(store, threadKey(recipient), text);
    open(recipient);
  };
}
