import { useQuery } from '@tanstack/react-query';
import { newUser, userChanges } from '../../../../rules/schemas/admin.js';
import { email, APPOINTMENT_TYPES } from '../../../../rules/schemas/common.js';
import { clearAuthenticator, fetchUsers, saveUser } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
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

export const useStaffForm = (person, clinics, onSuccess) =>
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
    saves: person.id ? 'changes' : 'new',
    send: fields =>
      saveUser(person.id, person.id ? fields : { ...fields, mustChangePassword: true }),
    invalidates: [queryKeys.staff.all],
    onSuccess,
  });

export const useClearAuthenticator = () =>
  useAction(clearAuthenticator, { invalidates: [queryKeys.staff.all] });
