import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchVisit } from '../../services/visits';

// A visit that was tapped in a list opens at once, and offline, from that list's copy.
function newestListedCopy(queryClient, id) {
  const lists = queryClient.getQueryCache().findAll({ queryKey: ['appointments'] });
  const copies = lists.map(({ state }) => ({
    visit: state.data?.pages?.flatMap(page => page.items).find(visit => visit.id === id),
    updatedAt: state.dataUpdatedAt,
  }));
  return copies.filter(copy => copy.visit).sort((one, other) => other.updatedAt - one.updatedAt)[0];
}

export function useVisit(id) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['appointments', id],
    queryFn: () => fetchVisit(id),
    initialData: () => newestListedCopy(queryClient, id)?.visit,
    initialDataUpdatedAt: () => newestListedCopy(queryClient, id)?.updatedAt,
  });
}
