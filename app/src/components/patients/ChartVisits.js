import { useNavigation } from '@react-navigation/native';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { AppointmentCard } from '../appointments/AppointmentCard';
import { EmptyState, PagedList } from '../common';

// A child's visits with the doctor who is signed in, newest first.
export function ChartVisits({ childId, header }) {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useAppointments({ childId })}
      header={header}
      empty={<EmptyState icon="event" message="No visits with you yet." />}
      renderItem={visit => (
        <AppointmentCard
          appointment={visit}
          onPress={() => navigation.push('AppointmentDetail', { appointmentId: visit.id })}
        />
      )}
    />
  );
}
