import { useQuery } from '@tanstack/react-query';
import {
  fetchMailing,
  fetchUninvited,
  mailInvitations,
  takePrintedInvitations,
} from '../../services/imports';
import { queryKeys } from '../../services/queryKeys';
import { usePractice } from '../account/usePractice';
import { printInvitations } from '../guardians/useHandOver';
import { useAction } from '../useAction';
import { useSaveAttempts } from '../useSaveAttempts';

const invalidates = [queryKeys.guardians.all];

export const useUninvited = () =>
  useQuery({ queryKey: queryKeys.guardians.uninvited, queryFn: fetchUninvited });

// { sent, waiting, endsAt } of the invitations that are being mailed.
export const useMailing = () =>
  useQuery({
    queryKey: queryKeys.guardians.mailing,
    queryFn: fetchMailing,
    refetchInterval: ({ state }) => state.data?.waiting > 0 && 10_000,
  }).data;

export const useMailInvitations = () => useAction(mailInvitations, { invalidates });

// The server shows a code only once, so the last batch stays here for a printer that jams.
export function usePrintedInvitations() {
  const practice = usePractice();
  const attempts = useSaveAttempts({ send: takePrintedInvitations, saves: 'new' });
  const action = useAction(() => attempts.save({}), {
    invalidates,
    onSuccess: slips => void printInvitations(slips, practice),
  });
  const isBatchLost = attempts.unanswered().length > 0;
  return { ...action, isBatchLost, printAgain: () => printInvitations(action.result, practice) };
}
