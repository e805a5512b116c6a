import { useQuery } from '@tanstack/react-query';
import { fetchNumbers } from '../../services/numbers';
import { queryKeys } from '../../services/queryKeys';

export const useNumbers = (clinicId, range) =>
  useQuery({
    queryKey: queryKeys.numbers(clinicId, range),
    queryFn: () => fetchNumbers(clinicId, range),
    meta: { persist: false },
  });
