import { hasQueueCard } from '../../../../rules/appointment-status.js';
import { useNow } from '../useNow';
import { useAppointments } from './useAppointments';

// A family's visits that have a card on Home. It only reads the list, which Home fetches.
export function useTodaysVisits() {
  const upcoming = useAppointments({ view: 'upcoming' }, { enabled: false }).data ?? [];
  const now = useNow(60_000);
  return upcoming.filter(appointment => hasQueueCard(appointment, now));
}
