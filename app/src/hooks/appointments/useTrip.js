import { hasQueueCard, OPEN_STATUSES } from '../../../../rules/appointment-status.js';
import { tripOf } from '../../../../rules/trips.js';
import { useSession } from '../../context/SessionContext';
import { cardOf } from '../../utils/tripCards';
import { useAppointments } from './useAppointments';
import { useStatusChange } from './useStatusChange';

const isOpen = visit => OPEN_STATUSES.includes(visit?.status);

// The open visits of this one's trip, itself included. On the day, those that share its card.
export function useTrip(appointment, now) {
  const { role } = useSession().user;
  const filters =
    role === 'guardian'
      ? { view: 'upcoming' }
      : { guardianId: appointment?.guardian.id, date: appointment?.date };
  const enabled = role !== 'doctor' && isOpen(appointment);
  const { data = [] } = useAppointments(filters, { enabled });
  if (!enabled) return appointment ? [appointment] : [];
  return hasQueueCard(appointment, now)
    ? cardOf(appointment, data, now)
    : tripOf(appointment, data.filter(isOpen));
}

// One step for all of these visits.
export function useTripStep([first, ...others], action, onDone) {
  const { run, busy } = useStatusChange(first?.id, action, onDone);
  const alongWith = others.map(({ id }) => id);
  return { busy, run: fields => run({ ...fields, alongWith }) };
}
