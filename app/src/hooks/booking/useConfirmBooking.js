import { useQueryClient } from '@tanstack/react-query';
import { dateIn } from '../../../../rules/calendar.js';
import { bookAppointment, rescheduleAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { useAction } from '../useAction';

// After these errors only the time must be chosen again.
export const isSlotUnavailable = error =>
  ['slot_taken', 'not_a_slot', 'child_busy'].includes(error?.code);

export function useConfirmBooking({ rescheduling, onDone, onSlotLost }) {
  const queryClient = useQueryClient();

  function send({ child, doctor, type, startsAt, reason, clientId }) {
    const time = { doctorId: doctor.id, startsAt };
    if (rescheduling) return rescheduleAppointment(rescheduling.id, time);
    return bookAppointment({ ...time, childId: child.id, type, reason, clientId });
  }

  return useAction(send, {
    invalidates: [queryKeys.appointments.all, queryKeys.slots.all, queryKeys.doctors.all],
    onSuccess(appointment, request) {
      queryClient.setQueryData(queryKeys.appointments.detail(appointment.id), appointment);
      onDone(appointment, request);
    },
    onError(error, { doctor, startsAt }) {
      if (!isSlotUnavailable(error)) return;
      // The list that offered the lost slot must not be shown again.
      queryClient.removeQueries({
        queryKey: queryKeys.slots.ofDoctor(doctor.id),
        type: 'inactive',
      });
      onSlotLost({ doctorId: doctor.id, date: dateIn(doctor.clinic.timezone, startsAt) });
    },
  });
}
