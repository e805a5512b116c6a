import { useQuery } from '@tanstack/react-query';
import { fetchMailStatus, fetchProblems, sendTestMail } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

// No event tells of a disk that fills or a backup that is missed, so the app keeps asking.
const watched = { refetchInterval: 30_000, meta: { persist: false } };

export const useProblems = () =>
  useQuery({ queryKey: queryKeys.problems, queryFn: fetchProblems, ...watched }).data ?? [];

export const useMailIsFailing = () =>
  useQuery({ queryKey: queryKeys.mailStatus, queryFn: fetchMailStatus, ...watched }).data
    ?.isFailing;

export const useTestMail = onSuccess =>
  useAction(sendTestMail, { invalidates: [queryKeys.problems], onSuccess });
