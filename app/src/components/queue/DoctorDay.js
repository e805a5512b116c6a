import { useState } from 'react';
import { View } from 'react-native';
import { isInConsult } from '../../../../rules/queue.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useJustSeen } from '../../hooks/queue/useQueues';
import { t } from '../../utils/i18n';
import { Button, Card, EmptyState } from '../common';
import { HeldRows } from '../lists/HeldRow';
import { AppointmentRow, RowSection } from './AppointmentRow';
import { CurrentPatient } from './CurrentPatient';
import { appointmentsIn } from './goneNote';

// More than fill a screen. The rest of a long day is drawn on request.
const EXPECTED_SHOWN = 8;

const idOf = ({ appointment }) => appointment.id;

// On a day at several sites, each row names its own.
function noteWriter(queue) {
  const namesSites = new Set(appointmentsIn(queue).map(({ clinic }) => clinic.id)).size > 1;
  return ({ clinic, reason }) => [namesSites && clinic.name, reason].filter(Boolean).join(' · ');
}

// Each of `visits` is the props of its AppointmentRow.
function Section({ title, visits, hold, foldedTo = Infinity }) {
  const [limit, setLimit] = useState(foldedTo);
  const { rows } = useHeldList(visits, { keyOf: idOf, hold });
  if (rows.length === 0) return null;
  return (
    <Card className="pb-2">
      <RowSection title={title} count={visits.length}>
        <HeldRows rows={rows.slice(0, limit)}>{visit => <AppointmentRow {...visit} />}</HeldRows>
        {rows.length > limit ? (
          <Button
            variant="link"
            label={t('Show the rest of the day')}
            className="rounded-none border-t border-line"
            onPress={() => setLimit(Infinity)}
          />
        ) : null}
      </RowSection>
    </Card>
  );
}

// A doctor's own queue. Its sections hold still together, since each pushes down the next.
export function DoctorDay({ queue, hold, onSeeSchedule }) {
  const { doctorId, entries, expected, noShows } = queue;
  const current = useHeldList(entries.filter(isInConsult), { keyOf: idOf, hold });
  const justSeen = useJustSeen(doctorId, queue.date);

  const noteOf = noteWriter(queue);
  const start = entries.some(isInConsult) ? [] : ['start'];
  const visitWith = actions => appointment => ({ appointment, actions, note: noteOf(appointment) });
  const waiting = entries
    .filter(entry => !isInConsult(entry))
    .map(entry => ({
      // A family that is online cannot be marked as a no-show.
      ...visitWith(entry.online ? start : ['no-show', ...start])(entry.appointment),
      entry,
      position: entry.position,
    }));

  return (
    <View className="gap-4" {...hold.props}>
      <HeldRows rows={current.rows}>{entry => <CurrentPatient entry={entry} />}</HeldRows>
      <Section title={t('Waiting')} visits={waiting} hold={hold} />
      <NobodyWaiting {...{ queue, hold, onSeeSchedule }} />
      <Section
        title={t('Expected')}
        visits={expected.map(visitWith(['no-show', ...start]))}
        hold={hold}
        foldedTo={EXPECTED_SHOWN}
      />
      <Section title={t('No-shows')} visits={noShows.map(visitWith([]))} hold={hold} />
      <Section title={t('Just seen')} visits={justSeen.map(visitWith(['reopen']))} hold={hold} />
    </View>
  );
}

// It takes up room like a row, so it comes and goes only when the rows may move.
function NobodyWaiting({ queue: { entries, expected }, hold, onSeeSchedule }) {
  const { rows } = useHeldList(entries.length === 0 ? [{ id: 'nobody' }] : [], { hold });
  const seeSchedule = { label: t('See your schedule'), onPress: onSeeSchedule };
  return (
    <HeldRows rows={rows}>
      {() => (
        <EmptyState
          icon="event-seat"
          message={t('Nobody is waiting. Patients appear here as they check in.')}
          action={expected.length === 0 ? seeSchedule : null}
        />
      )}
    </HeldRows>
  );
}
