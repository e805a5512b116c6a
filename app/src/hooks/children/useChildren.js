import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchChartOpenings, fetchChild, fetchChildren } from '../../services/children';
import { usePagedQuery } from '../usePagedQuery';

export const childrenKey = guardianId => ['children', 'of', guardianId ?? 'me'];

// `data` is an array, eldest first. The desk names the family.
export const useChildren = (guardianId, options) =>
  useQuery({
    queryKey: childrenKey(guardianId),
    queryFn: () => fetchChildren(guardianId),
    ...options,
  });

// Starts from the family's list, so a profile opens at once, and offline.
export function useChild(childId) {
  const list = useQueryClient().getQueryState(childrenKey());
  return useQuery({
    queryKey: ['children', childId],
    queryFn: () => fetchChild(childId),
    initialData: list?.data?.find(child => child.id === childId),
    initialDataUpdatedAt: list?.dataUpdatedAt,
    enabled: Boolean(childId),
  });
}

export const useChartOpenings = childId =>
  usePagedQuery({
    queryKey: ['children', childId, 'chart-openings'],
    fetchPage: cursor => fetchChartOpenings(childId, cursor),
  });
