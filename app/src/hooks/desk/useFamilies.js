import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { formatPhone } from '../../../../rules/phone.js';
import {
  addressCorrection,
  guardianContact,
  newGuardian,
} from '../../../../rules/schemas/guardians.js';
import { walkIn } from '../../../../rules/schemas/booking.js';
import { addWalkIn } from '../../services/booking';
import {
  correctAddress,
  correctContact,
  fetchFamily,
  registerFamily,
  searchFamilies,
} from '../../services/guardians';
import { takeStep } from '../../services/visits';
import { useSchemaForm } from '../useSchemaForm';

export const useFamilySearch = search =>
  useQuery({
    queryKey: ['guardians', 'search', search],
    queryFn: () => searchFamilies(search),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });

export const useFamily = guardianId =>
  useQuery({ queryKey: ['guardians', guardianId], queryFn: () => fetchFamily(guardianId) });

// What was searched for in vain is the first thing known about the new family.
function fieldsFrom(search) {
  const field = search.includes('@') ? 'email' : /\p{L}/u.test(search) ? 'fullName' : 'phone';
  return { fullName: '', phone: '', email: '', [field]: search };
}

export function useRegisterForm(search, onDone) {
  const queryClient = useQueryClient();
  return useSchemaForm({
    schema: newGuardian,
    defaultValues: fieldsFrom(search),
    send: registerFamily,
    invalidates: [['guardians']],
    onSuccess(family) {
      queryClient.setQueryData(['guardians', family.id], family);
      onDone(family);
    },
  });
}

export const useAddressForm = (family, onSuccess) =>
  useSchemaForm({
    schema: addressCorrection,
    defaultValues: { email: family.email ?? '' },
    send: fields => correctAddress(family.id, fields),
    invalidates: [['guardians']],
    onSuccess,
  });

export const useContactForm = ({ id, fullName, phone }, onSuccess) =>
  useSchemaForm({
    schema: guardianContact,
    defaultValues: { fullName, phone: formatPhone(phone) },
    send: fields => correctContact(id, fields),
    invalidates: [['guardians'], ['appointments']],
    onSuccess,
  });

// The visit that it is `replacing` is cancelled only once the child has the new place.
export const useWalkInForm = ({ child, doctors, replacing }, onSuccess) =>
  useSchemaForm({
    schema: walkIn,
    defaultValues: {
      doctorId: doctors.length === 1 ? doctors[0].id : '',
      reason: replacing?.reason ?? '',
    },
    async send(fields) {
      const visit = await addWalkIn({ ...fields, childId: child.id });
      if (replacing) await takeStep(replacing.id, 'cancel');
      return visit;
    },
    invalidates: [['appointments'], ['queue']],
    onSuccess,
  });
