import { useQuery } from '@tanstack/react-query';
import { dismissNotice, fetchNotices } from '../../services/notices/notices';
import { useAction } from '../useAction';

const KEY = ['notices'];

// The visits that the clinic moved or cancelled, until the family has seen each.
export const useVisitChanges = () => useQuery({ queryKey: KEY, queryFn: fetchNotices }).data ?? [];

export const useVisitChangeCount = () => useVisitChanges().length;

export const useDismissNotice = () => useAction(dismissNotice, { invalidates: [KEY] });
