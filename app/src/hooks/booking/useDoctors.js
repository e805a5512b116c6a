import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../../context/SessionContext';
import { fetchDoctors } from '../../services/booking';
import { queryKeys } from '../../services/queryKeys';
import { worksAt } from '../../utils/sites';

export const doctorsQuery = { queryKey: queryKeys.doctors.all, queryFn: () => fetchDoctors() };

export const useDoctors = options => useQuery({ ...doctorsQuery, ...options });

// The doctors whose hours this person sets: a desk's own clinic's, and an admin's all.
export function useManagedDoctors() {
  const { role, clinicId } = useSession().user;
  const select = useCallback(
    doctors => doctors.filter(doctor => role === 'admin' || worksAt(doctor, clinicId)),
    [role, clinicId],
  );
  return useDoctors({ select });
}

// The same doctors, with the next free time that fits `{ purpose?, clinicId?, count? }`.
export const useDoctorsFor = filters =>
  useQuery({
    queryKey: queryKeys.doctors.matching(filters),
    queryFn: () => fetchDoctors(filters),
    enabled: Boolean(filters.purpose || filters.clinicId || filters.count),
    meta: { persist: false },
  });
