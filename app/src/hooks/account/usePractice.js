import { useQuery } from '@tanstack/react-query';
import { fetchPractice } from '../../services/auth';
import { queryKeys } from '../../services/queryKeys';

// { signInByCode, needsFirstAdmin }: neither is offered until the server has said so.
export const usePractice = () =>
  useQuery({ queryKey: queryKeys.practice, queryFn: fetchPractice }).data ?? {};
