import { useNavigation } from '@react-navigation/native';
import { dateIn } from '../../../../rules/calendar.js';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useNow } from '../../hooks/useNow';
import { formatDay } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { AppointmentList } from '../appointments/AppointmentList';
import { EmptyState, RowGroup } from '../common';
import { DayBookRow } from '../dayBook/DayBookRow';

function groupedByDay(appointments) {
  const days = new Map();
  for (const appointment of appointments) {
    days.set(appointment.date, [...(days.get(appointment.date) ?? []), appointment]);
  }
  return [...days.values()];
}

// A doctor's own visits, day by day.
export function ComingDays({ namesSites }) {
  const navigation = useNavigation();
  const now = useNow(60_000);
  const query = useAppointments({ view: 'upcoming' });
  const renderDay = appointments => {
    const [{ date, clinic }] = appointments;
    return (
      <RowGroup key={date} title={formatDay(date, dateIn(clinic.timezone, now))}>
        {appointments.map(appointment => (
          <DayBookRow
            key={appointment.id}
            appointment={appointment}
            note={namesSites && appointment.clinic.name}
            onPress={() =>
              navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
            }
          />
        ))}
      </RowGroup>
    );
  };
  return (
    <AppointmentList
      query={{ ...query, data: query.data && groupedByDay(query.data) }}
      empty={<EmptyState icon="event" message={t('No visits are booked with you yet.')} />}
      renderAppointment={renderDay}
    />
  );
}
