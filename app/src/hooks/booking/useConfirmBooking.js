import { useQueryClient } from '@tanstack/react-query';
import { dateIn } from '../../../../rules/calendar.js';
import { bookVisit, rescheduleVisit } from '../../services/booking';
import { useAction } from '../useAction';

// These are about the time alone: everything else that was chosen still stands.
export const needsAnotherTime = error =>
  ['slot_taken', 'not_a_slot', 'child_busy'].includes(error?.code);

export function useConfirmBooking({ moving, onDone, onTimeLost }) {
  const queryClient = useQueryClient();

  function send({ child, doctor, type, startsAt, reason, clientId }) {
    const time = { doctorId: doctor.id, startsAt };
    if (moving) return rescheduleVisit(moving.id, time);
    return bookVisit({ ...time, childId: child.id, type, reason, clientId });
  }

  return useAction(send, {
    invalidates: [['appointments'], ['slots'], ['doctors']],
    onSuccess(visit, wanted) {
      queryClient.setQueryData(['appointments', visit.id], visit);
      onDone(visit, wanted);
    },
    onError(error, { doctor, startsAt }) {
      if (!needsAnotherTime(error)) return;
      // The list that offered the lost slot must not be shown again.
      queryClient.removeQueries({ queryKey: ['slots', doctor.id], type: 'inactive' });
      onTimeLost({ doctorId: doctor.id, date: dateIn(doctor.clinic.timezone, startsAt) });
    },
  });
}
