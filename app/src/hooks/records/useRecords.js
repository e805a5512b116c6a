import { useFocusEffect } from '@react-navigation/native';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { recordChanges } from '../../../../rules/schemas/records.js';
import { isGone } from '../../services/lostReply';
import { queryKeys } from '../../services/queryKeys';
import {
  changeRecord,
  fetchDiagnoses,
  fetchPatients,
  fetchRecord,
  fetchRecords,
  removeRecord,
} from '../../services/records';
import { useAction } from '../useAction';
import { useDebounced } from '../useDebounced';
import { pagedQuery, usePagedQuery } from '../usePagedQuery';
import { useSchemaForm } from '../useSchemaForm';

export const useRecords = (childId, kind) =>
  usePagedQuery({
    queryKey: queryKeys.records.list(childId, kind),
    fetchPage: cursor => fetchRecords(childId, kind, cursor),
  });

const listedRecord = (queryClient, recordId) =>
  queryClient
    .getQueriesData({ queryKey: queryKeys.records.all })
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap(page => page.items)
    .find(record => record.id === recordId);

// Uses the cached list as initial data, so a record opens at once, even offline.
export function useRecord(recordId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.records.detail(recordId),
    queryFn: () => fetchRecord(recordId),
    initialData: () => listedRecord(queryClient, recordId),
    meta: { persist: false },
  });
}

export const useRecordChangeForm = (record, onSuccess) =>
  useSchemaForm({
    schema: recordChanges,
    defaultValues: {
      title: record.title,
      occurredOn: record.occurredOn,
      keptFromFamily: record.keptFromFamily ?? false,
    },
    saves: 'changes',
    send: changes => changeRecord(record.id, changes),
    invalidates: [queryKeys.records.ofChild(record.childId), queryKeys.records.detail(record.id)],
    onSuccess,
  });

export const useRemoveRecord = (record, onSuccess) =>
  useAction(() => removeRecord(record.id), {
    findResult: () => isGone(() => fetchRecord(record.id)),
    invalidates: [queryKeys.records.ofChild(record.childId)],
    onSuccess,
  });

export const patientsQuery = q =>
  pagedQuery({
    queryKey: queryKeys.children.patients(q),
    fetchPage: cursor => fetchPatients(q, cursor),
    meta: { persist: q === '' },
  });

export function usePatients(typed) {
  const query = useInfiniteQuery({
    ...patientsQuery(useDebounced(typed.trim())),
    placeholderData: keepPreviousData,
  });
  // The tab stays mounted, and a new booking may have added a patient since it was last in view.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

export function useDiagnoses(typed) {
  const q = useDebounced(typed.trim(), 150);
  return useQuery({
    queryKey: queryKeys.diagnoses(q),
    queryFn: () => fetchDiagnoses(q),
    enabled: q !== '',
    placeholderData: keepPreviousData,
    meta: { persist: false },
  });
}
