import { findMoved, rescheduleAppointment } from '../../services/appointments';
import { queryKeys } from '../../services/queryKeys';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';

const LOST = 'Another family has just taken that time. You keep your visit, and your turn.';

// Moves a visit to the earlier time that a notice offers.
export const useTakeOffer = ({ appointmentId, offer }) =>
  useAction(() => rescheduleAppointment(appointmentId, offer), {
    findResult: () => findMoved(appointmentId, offer),
    invalidates: [queryKeys.appointments.all, queryKeys.notices, queryKeys.slots.all],
    onSuccess: () => toast('Visit moved to the earlier time.'),
    onError: ({ code, message }) =>
      code === 'slot_taken' ? toast(LOST, { tone: 'note' }) : toast(message, { tone: 'bad' }),
  });
