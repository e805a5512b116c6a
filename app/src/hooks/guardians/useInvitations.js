import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { fetchInvitations } from '../../services/invitations';
import { linkedInvitation, setLinkedCode } from '../../services/linkedInvitation';
import { queryKeys } from '../../services/queryKeys';

// Those to this account's confirmed address, and those for siblings whom its code did not open.
export function useWaitingInvitations() {
  const { data } = useQuery({ queryKey: queryKeys.invitations, queryFn: fetchInvitations });
  return data ?? [];
}

// The code from an invitation's link, or null.
export const useLinkedCode = () => useStore(linkedInvitation, ({ code }) => code);

export const useIsLinkAccepted = () => useStore(linkedInvitation, ({ isAccepted }) => isAccepted);

export const forgetLinkedCode = () => setLinkedCode(null);
