import { fetchAppointments } from '../../services/booking';
import { usePagedQuery } from '../usePagedQuery';

// filters: { view, childId, guardianId, doctorId, date }
export const useAppointments = (filters, options) =>
  usePagedQuery({
    queryKey: ['appointments', 'list', filters],
    fetchPage: cursor => fetchAppointments(filters, cursor),
    ...options,
  });
