import { MAX_UPCOMING_APPOINTMENTS } from '../../../../rules/booking.js';
import { useChildren } from '../children/useChildren';
import { useAppointments } from './useAppointments';
import { useSlots } from './useSlots';

// The doctor's next free slot after a visit, and the family's children with no visit that day.
export function useSiblingOffer({ guardian, childId, doctorId, date, endsAt, status }) {
  const children = useChildren(guardian.id).data ?? [];
  const upcoming = useAppointments({ view: 'upcoming', guardianId: guardian.id }).data;

  function couldCome({ id }) {
    const visits = upcoming.filter(visit => visit.childId === id);
    const isFree = visits.every(visit => visit.date !== date);
    return id !== childId && isFree && visits.length < MAX_UPCOMING_APPOINTMENTS;
  }
  const siblings = upcoming && status === 'booked' ? children.filter(couldCome) : [];
  const slots = useSlots(doctorId, date, { enabled: siblings.length > 0 }).data;
  return { siblings, slot: slots?.find(slot => slot.startsAt >= endsAt) };
}
