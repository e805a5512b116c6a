import { useQuery } from '@tanstack/react-query';
import { fetchPractice } from '../../services/auth';

// { signInByCode, needsFirstAdmin }: neither is offered until the server has said so.
export const usePractice = () =>
  useQuery({ queryKey: ['practice'], queryFn: fetchPractice }).data ?? {};
