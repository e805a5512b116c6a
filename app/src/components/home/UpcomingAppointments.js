import { useNavigation } from '@react-navigation/native';
import { hasQueueCard } from '../../../../rules/appointment-status.js';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useNow } from '../../hooks/useNow';
import { STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { cardsOf } from '../../utils/tripCards';
import { ListRow, QueryState, RowGroup } from '../common';
import { TripCard } from './TripCard';

const describe = ({ child, doctor, stranded }) =>
  t('{{child}} with {{doctor}}', { child: child.fullName, doctor: doctor.fullName }) +
  (stranded ? `\n${STRANDED_DISPLAY.label}` : '');

// A card for each of today's trips, or else the visits of the next booked day. A later visit that
// needs a new time is always listed.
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
      appointment =>
        (todays.length === 0 && appointment.date === later[0].date) || appointment.stranded,
    );
    return (
      <>
        {cardsOf(todays, now).map(visits => (
          <TripCard key={visits[0].id} {...{ visits, family, query, now }} />
        ))}
        {next.length > 0 ? (
          <RowGroup title={next.length === 1 ? t('Next visit') : t('Next visits')}>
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
              title={t('No visits are booked')}
              subtitle={t('On the day of a visit, your place in line shows here.')}
            />
          </RowGroup>
        )}
      </>
    );
  }

  return <QueryState query={query}>{cards}</QueryState>;
}
