import { useQuery } from '@tanstack/react-query';
import { fetchPractice } from '../../services/auth';
import { queryKeys } from '../../services/queryKeys';

// { name, phone, privacyUrl, signInByCode, needsFirstAdmin }, all undefined until the server answers.
export const usePractice = () =>
  useQuery({ queryKey: queryKeys.practice, queryFn: fetchPractice }).data ?? {};
