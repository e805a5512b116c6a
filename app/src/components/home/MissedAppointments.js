import { isToday } from '../../../../rules/appointment-status.js';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useNow } from '../../hooks/useNow';
import { formatAppointmentTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Notice, PhoneLink } from '../common';

const LATEST = 10;

// Tells a family that today's appointment was marked as a no-show. Its queue card would otherwise
// vanish with no explanation.
export function MissedAppointments() {
  const past = useAppointments({ view: 'past', limit: LATEST }).data ?? [];
  const now = useNow();
  return past
    .filter(appointment => appointment.status === 'no_show' && isToday(appointment, now))
    .map(({ id, child, clinic, startsAt, type }) => (
      <Notice
        key={id}
        role="status"
        tone="caution"
        title={t('{{child}} missed the visit at {{time}}', {
          child: child.fullName,
          time: formatAppointmentTime({ type, startsAt, clinic }),
        })}
        message={t('The front desk can put you back in line today, or you can book again.')}
        className="rounded-2xl p-4">
        <PhoneLink phone={clinic.phone} />
      </Notice>
    ));
}
