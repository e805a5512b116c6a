import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchChartOpenings, fetchChild, fetchChildren } from '../../services/children';
import { queryKeys } from '../../services/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

export const childrenQuery = guardianId => ({
  queryKey: queryKeys.children.ofGuardian(guardianId),
  queryFn: () => fetchChildren(guardianId),
});

// `data` is an array, eldest first. Only the desk passes `guardianId`.
export const useChildren = (guardianId, options) =>
  useQuery({ ...childrenQuery(guardianId), ...options });

// Uses the cached family list as initial data, so a profile opens at once, even offline.
export function useChild(childId) {
  const list = useQueryClient().getQueryState(queryKeys.children.ofGuardian());
  return useQuery({
    queryKey: queryKeys.children.detail(childId),
    queryFn: () => fetchChild(childId),
    initialData: list?.data?.find(child => child.id === childId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    enabled: Boolean(childId),
  });
}

export const useChartOpenings = childId =>
  usePagedQuery({
    queryKey: queryKeys.children.chartOpenings(childId),
    fetchPage: cursor => fetchChartOpenings(childId, cursor),
  });
