import { useIsFocused } from '@react-navigation/native';
import { queryKeys } from '../../services/queryKeys';
import { fetchNotesDue } from '../../services/records';
import { usePagedQuery } from '../usePagedQuery';

// It is fetched whenever Patients comes into view, as it does after a note is saved.
export const useNotesDue = () =>
  usePagedQuery({
    queryKey: queryKeys.appointments.notesDue,
    fetchPage: fetchNotesDue,
    subscribed: useIsFocused(),
    staleTime: 0,
    meta: { persist: false },
  });
