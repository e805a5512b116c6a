import { useQueryClient } from '@tanstack/react-query';
import { appointmentChanges } from '../../../../rules/schemas/booking.js';
import { editAppointment } from '../../services/booking';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';
import { useSchemaForm } from '../useSchemaForm';

const invalidates = [queryKeys.appointments.all];

export const useReasonForm = ({ id, reason }, onSuccess) =>
  useSchemaForm({
    schema: appointmentChanges,
    defaultValues: { reason },
    send: changes => editAppointment(id, changes),
    invalidates,
    onSuccess,
  });

// The switch shows the new state while it is being saved.
export function useWantsEarlier({ id, wantsEarlier }) {
  const queryClient = useQueryClient();
  const { run, busy, input } = useAction(value => editAppointment(id, { wantsEarlier: value }), {
    invalidates,
    onSuccess: saved => queryClient.setQueryData(queryKeys.appointments.detail(id), saved),
  });
  return [busy ? input : Boolean(wantsEarlier), run];
}
