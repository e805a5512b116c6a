import { useQuery } from '@tanstack/react-query';
import { MINUTE } from '../../../../rules/calendar.js';
import { fetchClinics } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { useRecipients } from '../messages/useInbox';

// Many screens show them, and they seldom change.
export const useClinics = () =>
  useQuery({ queryKey: queryKeys.clinics, queryFn: fetchClinics, staleTime: MINUTE });

// The clinics of a family's doctors. A family that has no doctor yet gets them all. A
// practice's only clinic needs no name.
export function useFamilyClinics() {
  const clinics = useClinics().data ?? [];
  const recipients = useRecipients();
  if (clinics.length === 1) return [{ ...clinics[0], name: t('The clinic'), isOnlyClinic: true }];
  if (recipients.isLoading) return [];
  const doctors = (recipients.data ?? []).filter(({ doctorId }) => doctorId);
  const own = clinics.filter(({ id }) => doctors.some(({ clinic }) => clinic.id === id));
  return own.length > 0 ? own : clinics;
}
