import { useNavigation } from '@react-navigation/native';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { isToday } from '../../../../rules/visit-status.js';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { useNow } from '../../hooks/useNow';
import { TYPE_LOOKS } from '../../utils/visitLooks';
import { ListRow, QueryState, RowGroup } from '../common';
import { TodaysVisit } from './TodaysVisit';

const placeOf = visit => visit.queue?.position ?? Number.MAX_SAFE_INTEGER;

// Each of today's visits, the most pressing first, and then the next one after today.
export function Visits({ family }) {
  const navigation = useNavigation();
  const query = useAppointments({ view: 'upcoming' });
  const now = useNow();

  function cards(visits) {
    const todays = visits.filter(visit => isToday(visit, now));
    const next = visits.find(visit => !todays.includes(visit) && new Date(visit.startsAt) > now);
    return (
      <>
        {todays
          .sort((one, other) => placeOf(one) - placeOf(other))
          .map(visit => (
            <TodaysVisit
              key={visit.id}
              visit={visit}
              child={family.find(child => child.id === visit.childId)}
              query={query}
            />
          ))}
        {next ? (
          <RowGroup title="Next visit">
            <ListRow
              icon={TYPE_LOOKS[next.type].icon}
              title={formatWhen(next.startsAt, next.clinic.timezone, now)}
              subtitle={`${next.child.fullName} with ${next.doctor.fullName}`}
              onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: next.id })}
            />
          </RowGroup>
        ) : null}
        {next || todays.length > 0 ? null : (
          <RowGroup>
            <ListRow
              icon="event-available"
              title="No visits are booked"
              subtitle="On the day of a visit, your place in the queue shows here."
            />
          </RowGroup>
        )}
      </>
    );
  }

  return <QueryState query={query}>{cards}</QueryState>;
}
