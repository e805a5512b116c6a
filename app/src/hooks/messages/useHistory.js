import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { oldestSeq } from '../../services/messages/history';
import { dropOlder, fetchOlder, historyQuery } from '../../services/messages/threadCache';

// What the open thread has loaded. It fetches nothing itself.
export const useCachedHistory = conversationId =>
  useQuery({ ...historyQuery(useQueryClient(), conversationId), enabled: false }).data;

export function useHistory(conversationId) {
  const queryClient = useQueryClient();
  const query = useQuery({
    ...historyQuery(queryClient, conversationId),
    enabled: Boolean(conversationId),
  });
  const older = useMutation({
    mutationFn: () => fetchOlder(queryClient, conversationId),
    networkMode: 'online',
  });
  useEffect(() => () => dropOlder(queryClient, conversationId), [queryClient, conversationId]);
  const hasOlder = oldestSeq(query.data) > 1;

  return {
    query,
    older: hasOlder && {
      load: () => older.isPending || older.mutate(),
      busy: older.isPending && !older.isPaused,
      isPaused: older.isPaused,
      failed: older.isError,
    },
  };
}
