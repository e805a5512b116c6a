import { useCallback } from 'react';
import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { Button, EmptyState, Screen, Segments } from '../../components/common';
import { PagedList } from '../../components/common/PagedList';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';

const views = () => [
  { value: 'upcoming', label: t('Upcoming'), empty: t('No upcoming visits.') },
  { value: 'past', label: t('Past'), empty: t('No past visits yet.') },
  {
    value: 'cancelled',
    label: t('Canceled', { context: 'visits' }),
    empty: t('No canceled visits.'),
  },
];

export default function Appointments({ navigation }) {
  const [view, setView] = useParamState(
    'viewId',
    views().map(({ value }) => value),
  );
  const { empty } = views().find(({ value }) => value === view);
  const appointments = useAppointments({ view });
  const book = {
    label: t('Book a visit'),
    icon: 'add',
    onPress: () => navigation.navigate('BookAppointment'),
  };
  const renderCard = useCallback(
    appointment => (
      <AppointmentCard
        appointment={appointment}
        className="grow"
        onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })}
      />
    ),
    [navigation],
  );

  return (
    <Screen
      title={t('Appointments')}
      subtitle={t("Your children's visits")}
      scroll={false}
      footer={<Button {...book} />}>
      <PagedList
        query={appointments}
        columns={useDeskWidth() ? 2 : 1}
        header={
          <Segments label={t('Visits to show')} options={views()} value={view} onChange={setView} />
        }
        empty={<EmptyState icon="event" message={empty} />}
        renderItem={renderCard}
      />
    </Screen>
  );
}
