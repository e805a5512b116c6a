import { useQuery, useQueryClient } from '@tanstack/react-query';
import { threadKey } from '../../../../rules/messages.js';
import {
  fetchConversation,
  openThread,
  startRemoteConsult,
} from '../../services/messages/conversations';
import { partiesKey } from '../../services/messages/threadCache';
import { useAction } from '../useAction';
import { useRecipients } from './useInbox';

function knownThreads(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: ['conversations'] })
    .flatMap(([, data]) => data?.pages?.flatMap(page => page.items) ?? (data?.child ? [data] : []));
}

// Who is in a thread, named by `conversationId` or by its child and its doctor or clinic. What the
// lists know stands in until the server answers; a thread that it has yet to start has no `id`.
export function useConversation({ conversationId, ...pair }) {
  const queryClient = useQueryClient();
  const recipients = useRecipients().data ?? [];
  const isIt = thread =>
    conversationId ? thread.id === conversationId : threadKey(thread) === threadKey(pair);

  const query = useQuery({
    queryKey: partiesKey(conversationId ?? threadKey(pair)),
    queryFn: () => (conversationId ? fetchConversation(conversationId) : openThread(pair)),
  });
  return { ...query, data: query.data ?? [...knownThreads(queryClient), ...recipients].find(isIt) };
}

export const useRemoteConsult = onStarted =>
  useAction(startRemoteConsult, { invalidates: [['appointments']], onSuccess: onStarted });
