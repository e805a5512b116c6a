import { MAX_UPCOMING_APPOINTMENTS } from '../../../../rules/booking.js';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../appointments/useAppointments';
import { useChildren } from '../children/useChildren';
import { useSlots } from './useSlots';

// The doctor's next free slot after an appointment, at its site and for its purpose, and the family's children with no appointment
// that day.
export function useSiblingOffer(booked) {
  const { guardian, childId, doctorId, clinic, date, endsAt, status } = booked;
  const purpose = booked.purpose === 'any' ? undefined : booked.purpose;
  // A second guardian books from their own list, and may not read the main one's.
  const guardianId = useSession().user.role === 'staff' ? guardian.id : undefined;
  const children = useChildren(guardianId).data ?? [];
  const upcoming = useAppointments({ view: 'upcoming', guardianId }).data;

  function couldCome({ id }) {
    const appointments = upcoming.filter(appointment => appointment.childId === id);
    const isFree = appointments.every(appointment => appointment.date !== date);
    return id !== childId && isFree && appointments.length < MAX_UPCOMING_APPOINTMENTS;
  }
  const siblings = upcoming && status === 'booked' ? children.filter(couldCome) : [];
  const slots = useSlots(doctorId, date, { purpose, enabled: siblings.length > 0 }).data;
  const slot = slots?.find(one => one.startsAt >= endsAt && one.clinicId === clinic.id);
  return { guardianId, siblings, slot, purpose };
}
