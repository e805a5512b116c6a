import { useQuery, useQueryClient } from '@tanstack/react-query';
import { threadKey } from '../../../../rules/messages.js';
import { fetchConversation, openThread } from '../../services/messages/conversations';
import { queryKeys } from '../../services/queryKeys';
import { isGoneOrForbidden } from '../../utils/errors';
import { useRecipients } from './useInbox';
import { useMergedDrafts } from './useMergedDrafts';

function knownThreads(queryClient) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.conversations.all })
    .flatMap(([, data]) => data?.pages?.flatMap(page => page.items) ?? (data?.child ? [data] : []));
}

// A conversation, by `conversationId` or by its child and its doctor or clinic. Cached list data is
// used until the server answers. A conversation that the server has not created yet has no `id`.
export function useConversation({ conversationId, ...pair }) {
  const queryClient = useQueryClient();
  const recipients = useRecipients().data ?? [];
  const enabled = Boolean(conversationId ?? pair.childId);
  const isIt = thread =>
    conversationId ? thread.id === conversationId : threadKey(thread) === threadKey(pair);

  const query = useQuery({
    queryKey: queryKeys.conversations.detail(conversationId ?? threadKey(pair)),
    queryFn: () => (conversationId ? fetchConversation(conversationId) : openThread(pair)),
    enabled,
  });
  useMergedDrafts([query.data?.child]);
  if (!enabled || isGoneOrForbidden(query.error)) return { ...query, data: undefined };
  return { ...query, data: query.data ?? [...knownThreads(queryClient), ...recipients].find(isIt) };
}
