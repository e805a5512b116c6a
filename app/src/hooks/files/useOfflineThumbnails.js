import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { prefetchThumbnails } from '../../services/prefetchThumbnails';
import { useSocketStatus } from '../useConnection';

// Only a family's files are kept on a device. Each reconnect picks up what failed before it.
export function useOfflineThumbnails() {
  const queryClient = useQueryClient();
  const isFamily = useSession().user.role === 'guardian';
  const isConnected = useSocketStatus() === 'ready';
  useEffect(
    () => (isFamily && isConnected ? prefetchThumbnails(queryClient) : undefined),
    [queryClient, isFamily, isConnected],
  );
}
