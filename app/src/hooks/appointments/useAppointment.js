import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';

// An appointment that was tapped in a list opens at once, and offline, from that list's copy.
function newestListedCopy(queryClient, id) {
  const lists = queryClient.getQueryCache().findAll({ queryKey: queryKeys.appointments.all });
  const copies = lists.map(({ state }) => ({
    appointment: state.data?.pages
      ?.flatMap(page => page.items)
      .find(appointment => appointment.id === id),
    updatedAt: state.dataUpdatedAt,
  }));
  return copies
    .filter(copy => copy.appointment)
    .sort((one, other) => other.updatedAt - one.updatedAt)[0];
}

export function useAppointment(id, options) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.appointments.detail(id),
    queryFn: () => fetchAppointment(id),
    initialData: () => newestListedCopy(queryClient, id)?.appointment,
    initialDataUpdatedAt: () => newestListedCopy(queryClient, id)?.updatedAt,
    ...options,
  });
}
