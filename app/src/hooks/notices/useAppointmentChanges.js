import { useQuery } from '@tanstack/react-query';
import { dismissNotice, fetchNotices } from '../../services/notices/notices';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

// The appointments that the clinic moved or cancelled, until the family has seen each.
export const useAppointmentChanges = () =>
  useQuery({ queryKey: queryKeys.notices, queryFn: fetchNotices }).data ?? [];

export const useAppointmentChangeCount = () => useAppointmentChanges().length;

export const useDismissNotice = () =>
  useAction(dismissNotice, { invalidates: [queryKeys.notices] });
