import { useQueryClient } from '@tanstack/react-query';
import { reasonForm } from '../../../../rules/schemas/booking.js';
import { editAppointment } from '../../services/booking';
import { queryKeys } from '../../services/queryKeys';
import { useUploads } from '../files/useUploads';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [queryKeys.appointments.all];

// `photos` are those that the visit has now. The form's own may also be files picked on this device.
export function useReasonForm({ id, reason }, photos, onSuccess) {
  const keysOf = useUploads();
  return useSchemaForm({
    schema: reasonForm,
    defaultValues: { reason, photos },
    saves: 'changes',
    send: async changes =>
      editAppointment(id, {
        reason: changes.reason,
        photoKeys: changes.photos && (await keysOf(changes.photos)),
      }),
    invalidates,
    onSuccess,
  });
}

// The switch shows the new state while it is being saved.
export function useWantsEarlier({ id, wantsEarlier }) {
  const queryClient = useQueryClient();
  const { run, busy, input } = useAction(value => editAppointment(id, { wantsEarlier: value }), {
    invalidates,
    onSuccess: saved => queryClient.setQueryData(queryKeys.appointments.detail(id), saved),
  });
  return [busy ? input : Boolean(wantsEarlier), run];
}
