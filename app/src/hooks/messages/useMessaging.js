import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { startOutbox } from '../../services/messages/startOutbox';
import { followThreads, prefetchThreads } from '../../services/messages/threadCache';
import { useInbox, useRecipients } from './useInbox';

// Runs while someone is signed in. A family's latest threads, and whom they can write to, are
// fetched ahead for when the signal is gone.
export function useMessaging() {
  const { user, store } = useSession();
  const queryClient = useQueryClient();
  const isFamily = user.role === 'guardian';
  const { data: threads, isFetching } = useInbox({ enabled: isFamily });
  useRecipients();

  useEffect(() => followThreads(queryClient, isFamily), [queryClient, isFamily]);
  useEffect(() => startOutbox(store), [store]);
  useEffect(() => {
    if (isFamily && threads && !isFetching) prefetchThreads(queryClient, threads);
  }, [queryClient, isFamily, threads, isFetching]);
}
