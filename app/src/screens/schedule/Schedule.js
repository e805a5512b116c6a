import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { AppointmentList } from '../../components/appointments/AppointmentList';
import { Columns, Notice, QueryState, Screen } from '../../components/common';
import { BlockedDates } from '../../components/schedule/BlockedDates';
import { WeeklyHours } from '../../components/schedule/WeeklyHours';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/appointments/useAppointments';
import { useHours } from '../../hooks/schedule/useSchedule';

function StrandedAppointments({ navigation }) {
  const stranded = useAppointments({ view: 'stranded' });
  if (!stranded.data?.length) return null;
  return (
    <>
      <Notice
        tone="caution"
        title="Booked outside your schedule"
        message="These visits are kept. The front desk has them listed, to move or cancel."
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

export default function Schedule({ navigation }) {
  const { user } = useSession();
  return (
    <Screen title="Schedule" subtitle="When families can book you" wide>
      <QueryState query={useHours(user.id)}>
        {hours => (
          <Columns
            first={<WeeklyHours doctorId={user.id} hours={hours} />}
            second={
              <>
                <BlockedDates doctor={user} timezone={hours.timezone} />
                <StrandedAppointments navigation={navigation} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
