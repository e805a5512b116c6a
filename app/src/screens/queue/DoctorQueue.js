import { Button, Card, EmptyState, QueryState, Screen } from '../../components/common';
import { StaffNotices } from '../../components/notices/StaffNotices';
import { PositionBadge, RowSection, AppointmentRow } from '../../components/queue/AppointmentRow';
import { CurrentPatient } from '../../components/queue/CurrentPatient';
import { formatQueueDay } from '../../components/queue/formatQueueDay';
import { LatePill } from '../../components/queue/LatePill';
import { useSession } from '../../context/SessionContext';
import { useCallNext } from '../../hooks/appointments/useStatusChange';
import { useDoctorQueue, useJustSeen } from '../../hooks/queue/useQueues';

// On a day at several sites, each row names its own.
function noteWriter({ entries = [], expected = [] } = {}) {
  const all = [...entries.map(entry => entry.appointment), ...expected];
  const namesSites = new Set(all.map(({ clinic }) => clinic.id)).size > 1;
  return ({ clinic, reason }) => [namesSites && clinic.name, reason].filter(Boolean).join(' · ');
}

function AppointmentList({ title, appointments, actions, noteOf }) {
  if (appointments.length === 0) return null;
  return (
    <Card className="pb-2">
      <RowSection title={title} count={appointments.length}>
        {appointments.map(appointment => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            note={noteOf(appointment)}
            actions={actions}
          />
        ))}
      </RowSection>
    </Card>
  );
}

// On its own, so that showing it busy does not draw the whole day again.
function CallNextButton({ disabled }) {
  const { run, busy } = useCallNext();
  return <Button label="Call next" icon="campaign" onPress={run} {...{ disabled, busy }} />;
}

export default function DoctorQueue({ navigation }) {
  const query = useDoctorQueue(useSession().user.id);
  const entries = query.data?.entries ?? [];
  const current = entries.find(entry => entry.status === 'in_consult');
  const waiting = entries.filter(entry => entry !== current);
  const start = current ? [] : ['start'];
  const actions = ['no-show', ...start];
  const noteOf = noteWriter(query.data);
  const justSeen = useJustSeen();

  // Complete is on the patient's card and never in this spot, so a double tap on Call next cannot
  // finish a consult.
  const footer = (
    <CallNextButton disabled={Boolean(current) || waiting.every(entry => entry.away)} />
  );
  const seeSchedule = {
    label: 'See your schedule',
    onPress: () => navigation.navigate('Schedule'),
  };

  return (
    <Screen title="Queue" subtitle={query.data && formatQueueDay(query.data)} footer={footer}>
      <StaffNotices />
      <QueryState query={query}>
        {({ expected, noShows, lateMinutes }) => (
          <>
            <LatePill minutes={lateMinutes} />
            {current ? <CurrentPatient entry={current} /> : null}
            {entries.length === 0 ? (
              <EmptyState
                icon="event-seat"
                message="Nobody is waiting. Patients appear here as they check in."
                action={expected.length === 0 ? seeSchedule : null}
              />
            ) : null}
            {waiting.length > 0 ? (
              <Card className="pb-2">
                <RowSection title="Waiting" count={waiting.length}>
                  {waiting.map(entry => (
                    <AppointmentRow
                      key={entry.appointmentId}
                      left={<PositionBadge position={entry.position} />}
                      appointment={entry.appointment}
                      entry={entry}
                      note={noteOf(entry.appointment)}
                      // A family that is online cannot be marked as a no-show.
                      actions={entry.online ? start : actions}
                    />
                  ))}
                </RowSection>
              </Card>
            ) : null}
            <AppointmentList title="Expected" appointments={expected} {...{ actions, noteOf }} />
            <AppointmentList title="No-shows" appointments={noShows} noteOf={noteOf} />
            <AppointmentList
              title="Just seen"
              appointments={justSeen}
              actions={['reopen']}
              noteOf={noteOf}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
