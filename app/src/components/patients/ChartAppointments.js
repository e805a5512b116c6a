import { useNavigation } from '@react-navigation/native';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { t } from '../../utils/i18n';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { EmptyState } from '../common';
import { PagedList } from '../common/PagedList';

// A child's appointments with the doctor who is signed in, newest first.
export function ChartAppointments({ childId, header }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useAppointments({ childId })}
      header={header}
      empty={<EmptyState icon="event" message={t('No visits with you yet.')} />}
      renderItem={appointment => (
        <AppointmentCard
          appointment={appointment}
          onPress={() => navigation.push('AppointmentDetail', { appointmentId: appointment.id })}
        />
      )}
    />
  );
}
