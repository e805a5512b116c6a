import { MAX_UPCOMING_APPOINTMENTS } from '../../../../rules/booking.js';
import { useAppointments } from '../appointments/useAppointments';
import { useChildren } from '../children/useChildren';
import { useSlots } from './useSlots';

// The doctor's next free slot after an appointment, and the family's children with no appointment
// that day.
export function useSiblingOffer({ guardian, childId, doctorId, date, endsAt, status }) {
  const children = useChildren(guardian.id).data ?? [];
  const upcoming = useAppointments({ view: 'upcoming', guardianId: guardian.id }).data;

  function couldCome({ id }) {
    const appointments = upcoming.filter(appointment => appointment.childId === id);
    const isFree = appointments.every(appointment => appointment.date !== date);
    return id !== childId && isFree && appointments.length < MAX_UPCOMING_APPOINTMENTS;
  }
  const siblings = upcoming && status === 'booked' ? children.filter(couldCome) : [];
  const slots = useSlots(doctorId, date, { enabled: siblings.length > 0 }).data;
  return { siblings, slot: slots?.find(slot => slot.startsAt >= endsAt) };
}
