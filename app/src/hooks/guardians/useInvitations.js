import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useSession } from '../../context/SessionContext';
import { fetchInvitations } from '../../services/invitations';
import { linkedInvitation, setLinkedCode } from '../../services/linkedInvitation';
import { queryKeys } from '../../services/queryKeys';

// Those that wait for this account's address, which must be confirmed.
export function useWaitingInvitations() {
  const { emailProven } = useSession().user;
  const { data } = useQuery({
    queryKey: queryKeys.invitations,
    queryFn: fetchInvitations,
    enabled: Boolean(emailProven),
  });
  return data ?? [];
}

// The code from an invitation's link, or null.
export const useLinkedCode = () => useStore(linkedInvitation, ({ code }) => code);

export const forgetLinkedCode = () => setLinkedCode(null);
