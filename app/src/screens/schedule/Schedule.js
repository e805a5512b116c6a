import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { AppointmentList } from '../../components/appointments/AppointmentList';
import { Columns, Notice, QueryState, Screen, Segments } from '../../components/common';
import { BlockedDates } from '../../components/schedule/BlockedDates';
import { Closures } from '../../components/schedule/Closures';
import { ComingDays } from '../../components/schedule/ComingDays';
import { WeeklyHours } from '../../components/schedule/WeeklyHours';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useDoctors } from '../../hooks/booking/useDoctors';
import { hoursQuery, useHours } from '../../hooks/schedule/useSchedule';
import { useParamState } from '../../hooks/useParamState';
import { t } from '../../utils/i18n';
import { sitesOf } from '../../utils/sites';

const views = () => [
  { value: 'hours', label: t('Hours') },
  { value: 'days', label: t('Coming days') },
];

function StrandedAppointments({ navigation }) {
  const stranded = useAppointments({ view: 'stranded' });
  if (!stranded.data?.length) return null;
  return (
    <>
      <Notice
        tone="caution"
        title={t('Booked outside your schedule')}
        message={t('These visits are kept. The front desk has them listed, to move or cancel.')}
      />
      <AppointmentList
        query={stranded}
        renderAppointment={appointment => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            onPress={() =>
              navigation.navigate('AppointmentDetail', { appointmentId: appointment.id })
            }
          />
        )}
      />
    </>
  );
}

function OwnHours({ doctor, sites, navigation }) {
  return (
    <QueryState query={useHours(doctor.id)}>
      {hours => (
        <Columns
          first={<WeeklyHours isOwn {...{ doctor, hours }} />}
          second={
            <>
              <BlockedDates doctor={doctor} timezone={hours.timezone} />
              {sites.map(clinic => (
                <Closures key={clinic.id} clinic={clinic} isReadOnly />
              ))}
              <StrandedAppointments navigation={navigation} />
            </>
          }
        />
      )}
    </QueryState>
  );
}

export const firstQueries = user => [hoursQuery(user.id)];

export default function Schedule({ navigation }) {
  const { user } = useSession();
  const [view, setView] = useParamState(
    'viewId',
    views().map(({ value }) => value),
  );
  const listed = useDoctors().data?.find(({ id }) => id === user.id);
  const sites = listed ? sitesOf(listed) : [];
  return (
    <Screen title={t('Schedule')} subtitle={t('When families can book you')} wide>
      <Segments
        label={t('Part of the schedule')}
        options={views()}
        value={view}
        onChange={setView}
      />
      {view === 'hours' ? (
        <OwnHours doctor={user} {...{ sites, navigation }} />
      ) : (
        <ComingDays namesSites={sites.length > 1} />
      )}
    </Screen>
  );
}
