import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { startOutbox } from '../../services/messages/startOutbox';
import { followThreads, prefetchThreads } from '../../services/messages/threadCache';
import { useClosingWarning } from './useClosingWarning';
import { useInbox, useRecipients } from './useInbox';
import { useUnsentCount } from './useUnsent';

// Runs while someone is signed in. A family's latest threads, and whom they can write to, are
// fetched ahead for when the signal is gone.
export function useMessaging() {
  const { user, store } = useSession();
  const queryClient = useQueryClient();
  const isFamily = user.role === 'guardian';
  const { data: threads, isFetching } = useInbox({ enabled: isFamily });
  useRecipients();
  // On a clinic's PC the outbox goes with the tab.
  useClosingWarning(useUnsentCount() > 0 && !isFamily);

  useEffect(() => followThreads(queryClient, isFamily), [queryClient, isFamily]);
  useEffect(() => startOutbox(store), [store]);
  useEffect(() => {
    if (isFamily && threads && !isFetching) prefetchThreads(queryClient, threads);
  }, [queryClient, isFamily, threads, isFetching]);
}
