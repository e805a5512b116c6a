import { useQuery } from '@tanstack/react-query';
import {
  addFollowUp,
  fetchFollowUps,
  fetchOverdueFollowUps,
  removeFollowUp,
} from '../../services/followUps';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { usePagedQuery } from '../usePagedQuery';

const invalidates = [queryKeys.followUps.all];

export const useFollowUps = (childId, options) =>
  useQuery({
    queryKey: queryKeys.followUps.ofChild(childId),
    queryFn: () => fetchFollowUps(childId),
    meta: { persist: false },
    ...options,
  });

export const useOverdueFollowUps = () =>
  usePagedQuery({
    queryKey: queryKeys.followUps.overdue,
    fetchPage: fetchOverdueFollowUps,
    meta: { persist: false },
  });

export const useAddFollowUp = (childId, onSuccess) =>
  useAction(fields => addFollowUp(childId, fields), { invalidates, onSuccess, onError: null });

export const useRemoveFollowUp = () => useAction(removeFollowUp, { invalidates });
