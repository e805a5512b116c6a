import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '../../../../rules/calendar.js';
import { fetchCallsToMake, tickOffCall } from '../../services/notices/notices';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

// No frame says that a mail has failed, which also puts a family on the list.
export const useCallsToMake = () =>
  useQuery({ queryKey: queryKeys.callsToMake, queryFn: fetchCallsToMake, refetchInterval: MINUTE });

export const useTickOffCall = () =>
  useAction(tickOffCall, { invalidates: [queryKeys.callsToMake] });
