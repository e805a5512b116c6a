import { fitsAppointment } from '../../../../rules/earlier.js';
import { overlaps } from '../../../../rules/hours.js';
import { periodOf } from '../../../../rules/slots.js';
import { useAppointments } from '../appointments/useAppointments';
import { useNow } from '../useNow';
import { useAllSlots } from './useSlots';

// The soonest slot that is free now, and that this visit would be offered if it had just opened.
export function useEarlierSlot({ id, childId, doctorId, date, startsAt, type, purpose, clinic }) {
  const now = useNow();
  const slots = useAllSlots(doctorId, { to: date }).data ?? [];
  const upcoming = useAppointments({ view: 'upcoming', childId }).data;
  const visit = { type, purpose, clinicId: clinic.id, startsAt: Date.parse(startsAt) };
  const isChildFree = period =>
    upcoming?.every(other => other.id === id || !overlaps(periodOf(other), period));
  return slots.find(slot => {
    const period = periodOf(slot);
    return (
      !slot.opensAt && fitsAppointment({ period, block: slot }, visit, now) && isChildFree(period)
    );
  });
}
