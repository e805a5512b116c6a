import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { Button, EmptyState, PagedList, Screen, Segments } from '../../components/common';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { useDeskWidth } from '../../hooks/useDeskWidth';

const VIEWS = [
  { value: 'upcoming', label: 'Upcoming', empty: 'No upcoming visits.' },
  { value: 'past', label: 'Past', empty: 'No past visits yet.' },
  { value: 'cancelled', label: 'Cancelled', empty: 'No cancelled visits.' },
];

export default function Appointments({ route, navigation }) {
  const { value: view, empty } = VIEWS.find(one => one.value === route.params?.viewId) ?? VIEWS[0];
  const setView = viewId => navigation.setParams({ viewId });
  const visits = useAppointments({ view });
  const book = {
    label: 'Book a visit',
    icon: 'add',
    onPress: () => navigation.navigate('BookVisit'),
  };
  const isEmpty = visits.data?.length === 0;

  return (
    <Screen
      title="Appointments"
      subtitle="Your children's visits"
      scroll={false}
      footer={isEmpty ? null : <Button {...book} />}>
      <PagedList
        query={visits}
        columns={useDeskWidth() ? 2 : 1}
        header={<Segments label="Visits to show" options={VIEWS} value={view} onChange={setView} />}
        empty={<EmptyState icon="event" message={empty} action={book} />}
        renderItem={visit => (
          <AppointmentCard
            appointment={visit}
            className="grow"
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}
          />
        )}
      />
    </Screen>
  );
}
