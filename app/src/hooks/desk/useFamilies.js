import { keepPreviousData, useQuery, useQueryClient } from '@tanstack/react-query';
import { formatPhone } from '../../../../rules/phone.js';
import { walkIn } from '../../../../rules/schemas/booking.js';
import {
  addressCorrection,
  guardianContact,
  newGuardian,
  withLanguageChoice,
} from '../../../../rules/schemas/guardians.js';
import { ApiError } from '../../services/ApiError';
import { addWalkIn, fetchAppointments } from '../../services/appointments';
import { editAppointment } from '../../services/booking';
import {
  correctAddress,
  correctContact,
  fetchFamily,
  registerFamily,
  searchFamilies,
} from '../../services/guardians';
import { queryKeys } from '../../services/queryKeys';
import { handOver } from '../../services/queue';
import { findFamiliesLike } from '../../services/register';
import { t } from '../../utils/i18n';
import { useMatchCheck } from '../useMatchCheck';
import { useSchemaForm } from '../useSchemaForm';

export const useFamilySearch = search =>
  useQuery({
    queryKey: queryKeys.guardians.search(search),
    queryFn: () => searchFamilies(search),
    placeholderData: keepPreviousData,
    gcTime: 60_000,
    meta: { persist: false },
  });

export const useFamily = guardianId =>
  useQuery({
    queryKey: queryKeys.guardians.detail(guardianId),
    queryFn: () => fetchFamily(guardianId),
  });

const DATE_LIKE = /^\d{1,4}([/.-])\d\d?\1\d{1,4}$|^(?=.*\p{L})(?!.*@).*\d/u;

// Prefills the registration form with the search text that found nobody, unless it is a birth date.
function fieldsFrom(typed) {
  const search = DATE_LIKE.test(typed) ? '' : typed;
  const field = search.includes('@') ? 'email' : /\p{L}/u.test(search) ? 'fullName' : 'phone';
  return { fullName: '', phone: '', email: '', [field]: search };
}

export function useRegisterForm(search, onDone) {
  const queryClient = useQueryClient();
  const { matches, check } = useMatchCheck();
  const form = useSchemaForm({
    schema: withLanguageChoice(newGuardian),
    defaultValues: fieldsFrom(search),
    saves: 'new',
    async send(fields) {
      // After a lost reply the match would be this very family.
      if (form.unanswered().length === 0) {
        check(
          await findFamiliesLike(fields),
          t('Not saved yet. This family may be registered already.'),
        );
      }
      return registerFamily(fields);
    },
    invalidates: [queryKeys.guardians.all],
    onSuccess(family) {
      queryClient.setQueryData(queryKeys.guardians.detail(family.id), family);
      onDone(family);
    },
  });
  return { ...form, matches };
}

export const useAddressForm = (family, onSuccess) =>
  useSchemaForm({
    schema: addressCorrection,
    defaultValues: { email: family.email ?? '' },
    send: fields => correctAddress(family.id, fields),
    invalidates: [queryKeys.guardians.all],
    onSuccess,
  });

export const useContactForm = (family, onSuccess) =>
  useSchemaForm({
    schema: withLanguageChoice(guardianContact),
    defaultValues: {
      fullName: family.fullName,
      homeAddress: family.homeAddress ?? '',
      phone: formatPhone(family.phone),
      secondPhone: formatPhone(family.secondPhone),
      language: family.languageKnown ? family.language : undefined,
    },
    saves: 'changes',
    send: fields => correctContact(family.id, fields),
    invalidates: [queryKeys.guardians.all, queryKeys.appointments.all],
    onSuccess,
  });

// A try that got no reply may have put the child in a queue. That walk-in gets the corrections.
async function correctWalkIn(childId, { doctorId, reason }, unanswered) {
  const { items } = await fetchAppointments({ view: 'upcoming', childId });
  const wasTried = visit => unanswered.some(tried => tried.doctorId === visit.doctorId);
  const added = items.find(visit => !visit.scheduled && visit.queue && wasTried(visit));
  if (!added) throw new ApiError({ code: 'not_found', status: 404 });
  const corrected = await editAppointment(added.id, { reason: reason ?? '' });
  return doctorId === added.doctorId ? corrected : handOver(added.id, { doctorId });
}

export const useWalkInForm = ({ child, doctors }, onSuccess) =>
  useSchemaForm({
    schema: walkIn,
    defaultValues: { doctorId: doctors.length === 1 ? doctors[0].id : '', reason: '' },
    send: fields => addWalkIn({ ...fields, childId: child.id }),
    recover: (fields, unanswered) => correctWalkIn(child.id, fields, unanswered),
    invalidates: [queryKeys.appointments.all, queryKeys.queue.all],
    onSuccess,
  });
