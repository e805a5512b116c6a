import { useNavigation } from '@react-navigation/native';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { hasQueueCard } from '../../../../rules/appointment-status.js';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { useNow } from '../../hooks/useNow';
import { STRANDED_LOOK, TYPE_LOOKS } from '../../utils/visitLooks';
import { ListRow, QueryState, RowGroup } from '../common';
import { TodaysVisit } from './TodaysVisit';

const placeOf = visit => visit.queue?.position ?? Number.MAX_SAFE_INTEGER;

const describe = ({ child, doctor, stranded }) =>
  `${child.fullName} with ${doctor.fullName}${stranded ? `\n${STRANDED_LOOK.label}` : ''}`;

// Each of today's visits, the most pressing first. Then those of the next day that has any, since
// siblings come together, and any that need a new time.
export function Visits({ family }) {
  const navigation = useNavigation();
  const query = useAppointments({ view: 'upcoming' });
  const now = useNow();

  function cards(visits) {
    const todays = visits.filter(visit => hasQueueCard(visit, now));
    const later = visits.filter(visit => !todays.includes(visit) && new Date(visit.startsAt) > now);
    const next = later.filter(visit => visit.date === later[0].date || visit.stranded);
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
        {next.length > 0 ? (
          <RowGroup title={next.length === 1 ? 'Next visit' : 'Next visits'}>
            {next.map(visit => (
              <ListRow
                key={visit.id}
                {...(visit.stranded
                  ? { icon: 'event-busy', tone: STRANDED_LOOK.tone }
                  : { icon: TYPE_LOOKS[visit.type].icon })}
                title={formatWhen(visit.startsAt, visit.clinic.timezone, now)}
                subtitle={describe(visit)}
                onPress={() =>
                  navigation.navigate('AppointmentDetail', { appointmentId: visit.id })
                }
              />
            ))}
          </RowGroup>
        ) : null}
        {next.length + todays.length > 0 ? null : (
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
