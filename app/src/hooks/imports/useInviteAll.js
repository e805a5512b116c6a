import { useQuery } from '@tanstack/react-query';
import { fetchUninvited, mailInvitations, takePrintedInvitations } from '../../services/imports';
import { queryKeys } from '../../services/queryKeys';
import { printInvitations } from '../guardians/useHandOver';
import { useAction } from '../useAction';
import { useSaveAttempts } from '../useSaveAttempts';

const invalidates = [queryKeys.guardians.all];

export const useUninvited = () =>
  useQuery({ queryKey: queryKeys.guardians.uninvited, queryFn: fetchUninvited });

export const useMailInvitations = () => useAction(mailInvitations, { invalidates });

// The server shows a code only once, so the last batch stays here for a printer that jams.
export function usePrintedInvitations() {
  const attempts = useSaveAttempts({ send: takePrintedInvitations, saves: 'new' });
  const action = useAction(() => attempts.save({}), {
    invalidates,
    onSuccess: slips => void printInvitations(slips),
  });
  const isBatchLost = attempts.unanswered().length > 0;
  return { ...action, isBatchLost, printAgain: () => printInvitations(action.result) };
}
