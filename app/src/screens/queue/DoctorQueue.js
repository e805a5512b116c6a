import { Button, Card, EmptyState, QueryState, Screen } from '../../components/common';
import { CurrentPatient } from '../../components/queue/CurrentPatient';
import { dayInWords } from '../../components/queue/dayInWords';
import { LatePill } from '../../components/queue/LatePill';
import { PlaceNumber, RowSection, VisitRow } from '../../components/queue/VisitRow';
import { useSession } from '../../context/SessionContext';
import { useDoctorQueue } from '../../hooks/queue/useQueues';
import { useCallNext } from '../../hooks/visits/useVisitStep';

function VisitList({ title, visits, steps }) {
  if (visits.length === 0) return null;
  return (
    <Card className="pb-2">
      <RowSection title={title} count={visits.length}>
        {visits.map(visit => (
          <VisitRow key={visit.id} visit={visit} note={visit.reason} steps={steps} />
        ))}
      </RowSection>
    </Card>
  );
}

export default function DoctorQueue({ navigation }) {
  const query = useDoctorQueue(useSession().user.id);
  const callNext = useCallNext();
  const entries = query.data?.entries ?? [];
  const current = entries.find(entry => entry.status === 'in_consult');
  const waiting = entries.filter(entry => entry !== current);
  const start = current ? [] : ['start'];
  const steps = ['no-show', ...start];

  // Complete is on the patient's card and never here, so a double tap cannot finish a consult.
  const footer = (
    <Button
      label="Call next"
      icon="campaign"
      disabled={Boolean(current) || waiting.length === 0}
      busy={callNext.busy}
      onPress={callNext.run}
    />
  );
  const seeSchedule = {
    label: 'See your schedule',
    onPress: () => navigation.navigate('Schedule'),
  };

  return (
    <Screen title="Queue" subtitle={query.data && dayInWords(query.data)} footer={footer}>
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
                    <VisitRow
                      key={entry.appointmentId}
                      left={<PlaceNumber position={entry.position} />}
                      visit={entry.appointment}
                      entry={entry}
                      note={entry.appointment.reason}
                      // A family that is online has shown up, however late the doctor is.
                      steps={entry.online ? start : steps}
                    />
                  ))}
                </RowSection>
              </Card>
            ) : null}
            <VisitList title="Expected" visits={expected} steps={steps} />
            <VisitList title="No-shows" visits={noShows} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
