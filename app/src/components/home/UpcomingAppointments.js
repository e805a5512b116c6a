import { useNavigation } from '@react-navigation/native';
import { hasQueueCard } from '../../../../rules/appointment-status.js';
import { formatAppointmentWhen } from '../../../../rules/clinic-time.js';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useNow } from '../../hooks/useNow';
import { STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { ListRow, QueryState, RowGroup } from '../common';
import { TodaysAppointment } from './TodaysAppointment';

const queuePosition = appointment => appointment.queue?.position ?? Number.MAX_SAFE_INTEGER;

const describe = ({ child, doctor, stranded }) =>
  `${child.fullName} with ${doctor.fullName}${stranded ? `\n${STRANDED_DISPLAY.label}` : ''}`;

// Today's appointments by queue position. Below them, all those of the next booked day (siblings
// often come together), and any that need a new time.
export function UpcomingAppointments({ family }) {
  const navigation = useNavigation();
  const query = useAppointments({ view: 'upcoming' });
  const now = useNow();

  function cards(appointments) {
    const todays = appointments.filter(appointment => hasQueueCard(appointment, now));
    const later = appointments.filter(
      appointment => !todays.includes(appointment) && new Date(appointment.startsAt) > now,
    );
    const next = later.filter(
      appointment => appointment.date === later[0].date || appointment.stranded,
    );
    return (
      <>
        {todays
          .sort((one, other) => queuePosition(one) - queuePosition(other))
          .map(appointment => (
            <TodaysAppointment
              key={appointment.id}
              appointment={appointment}
              child={family.find(child => child.id === appointment.childId)}
              query={query}
            />
          ))}
        {next.length > 0 ? (
          <RowGroup title={next.length === 1 ? 'Next visit' : 'Next visits'}>
            {next.map(appointment => (
              <ListRow
                key={appointment.id}
                {...(appointment.stranded
                  ? { icon: 'event-busy', tone: STRANDED_DISPLAY.tone }
                  : { icon: TYPE_DISPLAY[appointment.type].icon })}
                title={formatAppointmentWhen(appointment, now)}
                subtitle={describe(appointment)}
                onPress={() =>
                  navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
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
