import { fetchAppointments } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { usePagedQuery } from '../usePagedQuery';

// filters: { view, childId, guardianId, doctorId, date }
export const useAppointments = (filters, options) =>
  usePagedQuery({
    queryKey: queryKeys.appointments.list(filters),
    fetchPage: cursor => fetchAppointments(filters, cursor),
    ...options,
  });
