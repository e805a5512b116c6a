import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useSession } from '../../context/SessionContext';
import { fetchDoctors } from '../../services/booking';
import { queryKeys } from '../../services/queryKeys';

// The doctors that this person can book with: the practice's, or at a desk its own clinic's.
export function useDoctors() {
  const { role, clinicId } = useSession().user;
  const select = useCallback(
    doctors => doctors.filter(doctor => role !== 'staff' || doctor.clinicId === clinicId),
    [role, clinicId],
  );
  return useQuery({ queryKey: queryKeys.doctors.all, queryFn: fetchDoctors, select });
}
