import { useInfiniteQuery } from '@tanstack/react-query';
import { fetchAppointments } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { pagedQuery } from '../usePagedQuery';

// filters: { view, childId, guardianId, doctorId, date }
export const appointmentsQuery = filters =>
  pagedQuery({
    queryKey: queryKeys.appointments.list(filters),
    fetchPage: cursor => fetchAppointments(filters, cursor),
  });

export const useAppointments = (filters, options) =>
  useInfiniteQuery({ ...appointmentsQuery(filters), ...options });
