import { formatPhone } from '../../../../rules/phone.js';
import { newClinic } from '../../../../rules/schemas/admin.js';
import { saveClinic } from '../../services/admin';
import { queryKeys } from '../../services/queryKeys';
import { useSchemaForm } from '../useSchemaForm';

export const useClinicForm = (clinic, onSuccess) =>
  useSchemaForm({
    schema: newClinic,
    defaultValues: {
      name: clinic.name ?? '',
      timezone: clinic.timezone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
      phone: formatPhone(clinic.phone),
      address: clinic.address ?? '',
      queueOrder: clinic.queueOrder ?? 'arrival',
      afterHoursPhone: formatPhone(clinic.afterHoursPhone),
      emergencyNumber: clinic.emergencyNumber ?? '',
      afterHoursNote: clinic.afterHoursNote ?? '',
    },
    saves: clinic.id ? 'changes' : 'new',
    send: fields => saveClinic(clinic.id, fields),
    invalidates: [queryKeys.clinics],
    onSuccess,
  });
