import { useQuery } from '@tanstack/react-query';
import { changeChild, fetchListHistory } from '../../services/children';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

export const useListHistory = childId =>
  useQuery({
    queryKey: queryKeys.children.listHistory(childId),
    queryFn: () => fetchListHistory(childId),
  });

// A doctor's change: `edits` of the lists, or `noKnownAllergies`.
export const useListChange = (childId, options) =>
  useAction(changes => changeChild(childId, changes), {
    invalidates: [queryKeys.children.detail(childId)],
    ...options,
  });
