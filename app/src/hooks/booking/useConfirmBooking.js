import { useQueryClient } from '@tanstack/react-query';
import { bookAppointment, rescheduleAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

// After these errors only the time must be chosen again.
export const isSlotUnavailable = error =>
  ['slot_taken', 'not_a_slot', 'child_busy'].includes(error?.code);

export function useConfirmBooking({ rescheduling, onDone, onSlotLost }) {
  const queryClient = useQueryClient();

  function send({ child, doctor, type, purpose, startsAt, reason, clientId, attempt }) {
    const time = { doctorId: doctor.id, startsAt, purpose };
    if (rescheduling) return rescheduleAppointment(rescheduling.id, time);
    return bookAppointment({ ...time, childId: child.id, type, reason, clientId, attempt });
  }

  return useAction(send, {
    invalidates: [queryKeys.appointments.all, queryKeys.slots.all, queryKeys.doctors.all],
    onSuccess(appointment) {
      queryClient.setQueryData(queryKeys.appointments.detail(appointment.id), appointment);
      onDone(appointment);
    },
    onError(error, { doctor, clinic, startsAt }) {
      if (!isSlotUnavailable(error)) return;
      // No list that offered the lost slot may be shown again.
      queryClient.removeQueries({ queryKey: queryKeys.slots.all, type: 'inactive' });
      onSlotLost({ doctorId: doctor.id, startsAt, clinicId: clinic.id });
    },
  });
}
