import { useQuery } from '@tanstack/react-query';
import { fetchDestinations, passOn } from '../../services/messages/conversations';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

export const useDestinations = conversationId =>
  useQuery({
    queryKey: queryKeys.conversations.destinations(conversationId),
    queryFn: () => fetchDestinations(conversationId),
    meta: { persist: false },
  });

export const usePassOn = (conversationId, onSuccess) =>
  useAction(fields => passOn(conversationId, fields), {
    invalidates: [queryKeys.conversations.all, queryKeys.messages.history(conversationId)],
    onSuccess,
    onError: null,
  });
