import { View } from 'react-native';
import { Avatar, Card, StatusPill, Text } from '../common';
import { PositionBadge, RowSection, AppointmentRow } from './AppointmentRow';
import { LatePill } from './LatePill';
import { WaitingList } from './WaitingList';

function ToCheckIn({ title, appointments }) {
  return (
    <RowSection title={title} count={appointments.length} level={3}>
      {appointments.map(appointment => (
        <AppointmentRow key={appointment.id} appointment={appointment} actions={['check-in']} />
      ))}
    </RowSection>
  );
}

// One doctor's day, on the desk's screen.
export function DoctorColumn({ queue }) {
  const { doctor, entries, expected, noShows, lateMinutes } = queue;
  const current = entries.find(entry => entry.status === 'in_consult');
  const emptyMessage =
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
        <AppointmentRow
          left={<PositionBadge position={1} />}
          appointment={current.appointment}
          entry={current}
          className="rounded-lg border-2 border-brand px-2"
        />
      ) : null}
      {entries.length === 0 ? (
        <Text variant="quiet" className="rounded-lg bg-inset p-3 text-center">
          {emptyMessage}
        </Text>
      ) : null}
      <WaitingList queue={queue} />
      <ToCheckIn title="Expected" appointments={expected} />
      <ToCheckIn title="No-shows" appointments={noShows} />
    </Card>
  );
}
