import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { startOutbox } from '../../services/messages/startOutbox';
import {
  prefetchThreads,
  sendReadMarks,
  subscribeToThreads,
} from '../../services/messages/threadCache';
import { useSocketStatus } from '../useConnection';
import { useClosingWarning } from './useClosingWarning';
import { useInbox, useRecipients } from './useInbox';
import { useUnsentCount } from './useUnsent';

// Runs while someone is signed in. Prefetches a family's latest threads and recipients for use
// offline.
export function useMessaging() {
  const { user, store } = useSession();
  const queryClient = useQueryClient();
  const { id, role } = user;
  const isFamily = role === 'guardian';
  const isRestoring = useIsRestoring();
  const canSendMarks = useSocketStatus() === 'ready' && !isRestoring;
  const { data: threads, isFetching } = useInbox({ enabled: isFamily });
  useRecipients();
  // Staff keep their outbox in session storage, so closing the tab would lose it.
  useClosingWarning(useUnsentCount() > 0 && !isFamily);

  useEffect(() => subscribeToThreads(queryClient, { id, role }), [queryClient, id, role]);
  useEffect(() => {
    if (canSendMarks) sendReadMarks(queryClient);
  }, [queryClient, canSendMarks]);
  useEffect(() => startOutbox(store), [store]);
  useEffect(() => {
    if (isFamily && threads && !isFetching) prefetchThreads(queryClient, threads);
  }, [queryClient, isFamily, threads, isFetching]);
}
