import { formatClinicTime } from '../../../../rules/clinic-time.js';
import { isToday } from '../../../../rules/appointment-status.js';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { useNow } from '../../hooks/useNow';
import { Notice, PhoneLink } from '../common';

const LATEST = 10;

// Without this, the card of a family that is on its way would simply vanish.
export function MissedVisits() {
  const past = useAppointments({ view: 'past', limit: LATEST }).data ?? [];
  const now = useNow();
  return past
    .filter(visit => visit.status === 'no_show' && isToday(visit, now))
    .map(({ id, child, clinic, startsAt }) => (
      <Notice
        key={id}
        role="status"
        tone="caution"
        title={`${child.fullName} missed the visit at ${formatClinicTime(startsAt, clinic.timezone)}`}
        message="The front desk can put you back in today's queue, or you can book again."
        className="rounded-2xl p-4">
        <PhoneLink phone={clinic.phone} />
      </Notice>
    ));
}
