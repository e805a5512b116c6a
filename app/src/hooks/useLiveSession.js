import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { fetchAccount } from '../services/auth';
import { startLiveUpdates } from '../services/liveUpdates';
import { queryKeys } from '../services/queryKeys';

export function useLiveSession() {
  const { token, updateUser } = useSession();
  const queryClient = useQueryClient();
  const { data: account } = useQuery({
    queryKey: queryKeys.account.all,
    queryFn: fetchAccount,
    meta: { persist: false },
    structuralSharing: false,
  });

  useEffect(() => startLiveUpdates(token, queryClient), [token, queryClient]);
  useEffect(() => {
    if (account) updateUser(account);
  }, [account, updateUser]);
}
