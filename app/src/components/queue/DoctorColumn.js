import { View } from 'react-native';
import { Avatar, Card, StatusPill, Text } from '../common';
import { LatePill } from './LatePill';
import { PlaceNumber, RowSection, VisitRow } from './VisitRow';
import { WaitingList } from './WaitingList';

function ToCheckIn({ title, visits }) {
  return (
    <RowSection title={title} count={visits.length} level={3}>
      {visits.map(visit => (
        <VisitRow key={visit.id} visit={visit} steps={['check-in']} />
      ))}
    </RowSection>
  );
}

// One doctor's day, on the desk's screen.
export function DoctorColumn({ queue }) {
  const { doctor, entries, expected, noShows, lateMinutes } = queue;
  const current = entries.find(entry => entry.status === 'in_consult');
  const emptyWords =
    expected.length > 0 ? 'Nobody is waiting yet.' : 'Nobody else is booked today.';

  return (
    <Card role="region" aria-label={doctor.fullName}>
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <Avatar name={doctor.fullName} />
        <View className="shrink grow basis-32">
          <Text variant="heading">{doctor.fullName}</Text>
          {doctor.specialty ? <Text variant="quiet">{doctor.specialty}</Text> : null}
        </View>
        {queue.dayOff ? <StatusPill label="Away today" tone="caution" icon="event-busy" /> : null}
        <LatePill minutes={lateMinutes} />
      </View>
      {current ? (
        <VisitRow
          left={<PlaceNumber position={1} />}
          visit={current.appointment}
          entry={current}
          className="rounded-lg border-2 border-brand px-2"
        />
      ) : null}
      {entries.length === 0 ? (
        <Text variant="quiet" className="rounded-lg bg-inset p-3 text-center">
          {emptyWords}
        </Text>
      ) : null}
      <WaitingList queue={queue} />
      <ToCheckIn title="Expected" visits={expected} />
      <ToCheckIn title="No-shows" visits={noShows} />
    </Card>
  );
}
