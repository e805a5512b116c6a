import { useQuery } from '@tanstack/react-query';
import { formatPhone } from '../../../../rules/phone.js';
import { newClinic } from '../../../../rules/schemas/admin.js';
import { fetchClinics, saveClinic } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { useSchemaForm } from '../useSchemaForm';

export const useClinics = () => useQuery({ queryKey: queryKeys.clinics, queryFn: fetchClinics });

export const useClinicForm = (clinic, onSuccess) =>
  useSchemaForm({
    schema: newClinic,
    defaultValues: {
      name: clinic.name ?? '',
      timezone: clinic.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      phone: formatPhone(clinic.phone),
      address: clinic.address ?? '',
    },
    saves: clinic.id ? 'changes' : 'new',
    send: fields => saveClinic(clinic.id, fields),
    invalidates: [queryKeys.clinics],
    onSuccess,
  });
