import { hasQueueCard } from '../../../../rules/appointment-status.js';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useNow } from '../../hooks/useNow';
import { NoticeCards } from '../notices/NoticeCards';

// On the day of a visit, a second notice would push its queue card off a small screen.
export function FamilyNoticeCards() {
  const upcoming = useAppointments({ view: 'upcoming' }, { enabled: false }).data ?? [];
  const now = useNow(60_000);
  const hasVisitToday = upcoming.some(appointment => hasQueueCard(appointment, now));
  return <NoticeCards shownAtFirst={hasVisitToday ? 1 : 2} />;
}
