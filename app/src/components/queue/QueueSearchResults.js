import { matchesEveryWord } from '../../../../rules/search.js';
import { STATUS_DISPLAY } from '../../utils/appointmentDisplay';
import { Card, EmptyState } from '../common';
import { RowSection, AppointmentRow } from './AppointmentRow';

// Today's appointments, across the doctors, whose child or guardian has each word in their name.
export function QueueSearchResults({ queues, search, fold, onBook }) {
  const matches = ({ child, guardian, guardians = [guardian] }) =>
    matchesEveryWord(
      [child, ...guardians].map(({ fullName }) => fullName),
      search,
      fold,
    );
  const appointments = queues
    .flatMap(({ entries, expected, noShows }) => [
      ...expected,
      ...noShows,
      ...entries.map(entry => entry.appointment),
    ])
    .filter(matches);

  if (appointments.length === 0) {
    const action = { label: 'Book or add a walk-in', onPress: onBook };
    return <EmptyState icon="search" message="Nobody by that name is due today." action={action} />;
  }
  const statusLabel = ({ queue, status }) =>
    queue ? `Position ${queue.position}` : STATUS_DISPLAY[status].label;
  return (
    <Card className="max-w-[720px] pb-2">
      <RowSection title="Found" count={appointments.length}>
        {appointments.map(appointment => (
          <AppointmentRow
            key={appointment.id}
            appointment={appointment}
            note={`${appointment.doctor.fullName} · ${statusLabel(appointment)}`}
            actions={['check-in', 'arrive', 'undo-check-in']}
          />
        ))}
      </RowSection>
    </Card>
  );
}
