import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../context/SessionContext';
import { fetchAccount } from '../services/auth';
import { startLiveUpdates } from '../services/liveUpdates';
import { queryKeys } from '../services/queryKeys';

// Keeps the session's user in step with the account on the server.
export function useFreshAccount() {
  const { updateUser } = useSession();
  const { data: account } = useQuery({
    queryKey: queryKeys.account.all,
    queryFn: fetchAccount,
    meta: { persist: false },
    structuralSharing: false,
  });

  useEffect(() => {
    if (account) updateUser(account);
  }, [account, updateUser]);
}

export function useLiveSession() {
  const { token } = useSession();
  const queryClient = useQueryClient();
  useEffect(() => startLiveUpdates(token, queryClient), [token, queryClient]);
  useFreshAccount();
}
