import { AppointmentCard } from '../../components/appointments/AppointmentCard';
import { VisitList } from '../../components/appointments/VisitList';
import { Columns, Notice, QueryState, Screen } from '../../components/common';
import { BlockedDates } from '../../components/schedule/BlockedDates';
import { WeeklyHours } from '../../components/schedule/WeeklyHours';
import { useSession } from '../../context/SessionContext';
import { useAppointments } from '../../hooks/booking/useAppointments';
import { useHours } from '../../hooks/schedule/useSchedule';

function StrandedVisits({ navigation }) {
  const stranded = useAppointments({ view: 'stranded' });
  if (!stranded.data?.length) return null;
  return (
    <>
      <Notice
        tone="caution"
        title="Booked outside your schedule"
        message="These visits are kept. The front desk has them listed, to move or cancel."
      />
      <VisitList
        query={stranded}
        renderVisit={visit => (
          <AppointmentCard
            key={visit.id}
            appointment={visit}
            onPress={() => navigation.navigate('AppointmentDetail', { appointmentId: visit.id })}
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
                <StrandedVisits navigation={navigation} />
              </>
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
