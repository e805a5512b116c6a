import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery } from '@tanstack/react-query';
import { queryKeys } from '../../services/queryKeys';
import { fetchNotesDue } from '../../services/records';
import { pagedQuery } from '../usePagedQuery';

export const notesDueQuery = pagedQuery({
  queryKey: queryKeys.appointments.notesDue,
  fetchPage: fetchNotesDue,
  meta: { persist: false },
});

// It is fetched whenever Patients comes into view, as it does after a note is saved.
export const useNotesDue = () => useInfiniteQuery({ ...notesDueQuery, subscribed: useIsFocused() });
