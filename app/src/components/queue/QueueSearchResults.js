import { matchesEveryWord } from '../../../../rules/search.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { STATUS_DISPLAY } from '../../utils/appointmentDisplay';
import { t } from '../../utils/i18n';
import { Card, EmptyState } from '../common';
import { HeldRow } from '../lists/HeldRow';
import { RowSection, AppointmentRow } from './AppointmentRow';
import { appointmentsIn } from './goneNote';

// Today's appointments, across the doctors, whose child or guardian has each word in their name.
export function QueueSearchResults({ queues, search, fold, hold, onBook }) {
  const matches = ({ child, guardians }) =>
    matchesEveryWord(
      [child, ...guardians].map(({ fullName }) => fullName),
      search,
      fold,
    );
  const appointments = queues.flatMap(appointmentsIn).filter(matches);
  const { rows } = useHeldList(appointments, { hold, scope: search, growsAtEnd: true });

  if (rows.length === 0) {
    const action = { label: t('Book or add a walk-in'), onPress: onBook };
    return (
      <EmptyState icon="search" message={t('Nobody by that name is due today.')} action={action} />
    );
  }
  const statusLabel = ({ queue, status }) =>
    queue ? t('Position {{position}}', { position: queue.position }) : STATUS_DISPLAY[status].label;
  return (
    <Card className="max-w-[720px] pb-2" {...hold.props}>
      <RowSection title={t('Found')} count={appointments.length}>
        {rows.map(({ key, item: appointment, isGone }) => (
          // A new status puts Undo where Check in was, so it counts as a move.
          <HeldRow key={key} id={key} place={appointment.status} isGone={isGone}>
            <AppointmentRow
              appointment={appointment}
              note={`${appointment.doctor.fullName} · ${statusLabel(appointment)}`}
              actions={['check-in', 'arrive', 'undo-check-in']}
            />
          </HeldRow>
        ))}
      </RowSection>
    </Card>
  );
}
