import { useQuery } from '@tanstack/react-query';
import { newUser, userChanges } from '../../../../rules/schemas/admin.js';
import { email, APPOINTMENT_TYPES } from '../../../../rules/schemas/common.js';
import { clearAuthenticator, fetchUsers, saveUser } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { countUpcomingVisits } from '../../services/schedule';
import { useSchemaForm } from '../useSchemaForm';

export const useStaff = () =>
  useQuery({ queryKey: queryKeys.staff.all, queryFn: () => fetchUsers() });

// Finds any account, including a guardian's, once a complete e-mail address is typed.
export function useAccountByEmail(typed) {
  const { data: address } = email.safeParse(typed);
  return useQuery({
    queryKey: queryKeys.staff.byEmail(address),
    queryFn: () => fetchUsers(address),
    enabled: Boolean(address),
    meta: { persist: false },
  });
}

// `confirmSwitchOff(count)` asks before a doctor who has visits is switched off. The count is null
// if it could not be read.
export const useStaffForm = (person, clinics, onSuccess, confirmSwitchOff) =>
  useSchemaForm({
    schema: person.id ? userChanges : newUser,
    defaultValues: {
      role: person.role ?? 'doctor',
      fullName: person.fullName ?? '',
      email: person.email ?? '',
      password: '',
      clinicId: person.clinicId ?? (clinics.length === 1 ? clinics[0].id : ''),
      specialty: person.specialty ?? '',
      consultTypes: person.consultTypes ?? APPOINTMENT_TYPES,
      active: person.active ?? true,
    },
    async confirmFirst({ active }) {
      if (person.role !== 'doctor' || !person.active || active) return true;
      const count = await countUpcomingVisits(person.id).catch(() => null);
      return count === 0 || confirmSwitchOff(count);
    },
    saves: person.id ? 'changes' : 'new',
    send: fields =>
      saveUser(person.id, person.id ? fields : { ...fields, mustChangePassword: true }),
    invalidates: [queryKeys.staff.all],
    onSuccess,
  });

export const useClearAuthenticator = () =>
  useAction(clearAuthenticator, { invalidates: [queryKeys.staff.all] });
