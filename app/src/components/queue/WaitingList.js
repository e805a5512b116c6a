import { View } from 'react-native';
import { useValueNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';
import { ActionButton } from '../appointments/ActionButton';
import { IconButton, Text } from '../common';
import { HeldRow } from '../lists/HeldRow';
import { memoRow } from '../lists/memoRow';
import { RowStepButton } from '../trips/DeskTrips';
import { minutesSince } from './AppointmentSummary';
import { DeskRow } from './DeskRow';
import { Grip } from './Grip';
import { ReorderList } from './ReorderList';

function noteOf({ away, online, enteredAt }, now) {
  if (away) return { note: t('Away'), isNoteUrgent: true };
  if (online === false) return { note: t('Not online'), isNoteUrgent: true };
  return { note: t('{{minutes}} min', { minutes: minutesSince(enteredAt, now) }) };
}

const WaitingRow = memoRow(function WaitingRow({ entry, goneNote, onUp, onSkip }) {
  const { appointment } = entry;
  const note = useValueNow(now => noteOf(entry, now));
  const name = appointment.child.fullName;
  const tool = (icon, label, move) => (
    <IconButton
      color="link"
      disabled={!move}
      onPress={() => move(appointment.id)}
      {...{ icon, label }}
    />
  );
  const tools = (
    <>
      <ActionButton appointment={appointment} action="undo-check-in" inList iconOnly />
      {tool('arrow-upward', t('Move up: {{name}}', { name }), onUp)}
      {tool('arrow-downward', t('Skip: {{name}}', { name }), onSkip)}
    </>
  );
  const arrive = entry.away && <RowStepButton appointment={appointment} action="arrive" iconOnly />;
  return (
    <DeskRow
      {...{ appointment, tools, goneNote }}
      {...note}
      action={arrive || null}
      className="flex-1 border-t-0"
    />
  );
});

// Those waiting for one doctor, as the desk reorders them. `order` is from `useReorder`.
export function WaitingList({ order: { rows, drop, moveUp, skip }, hold, goneNoteOf }) {
  if (rows.length === 0) return null;

  // The position stands outside WaitingRow, which so need not be drawn again as the queue moves up.
  const renderRow = ({ key, item: entry, isGone }, place) => (
    <HeldRow
      key={key}
      id={key}
      {...{ place, isGone }}
      className="flex-row items-center border-t border-line bg-card">
      <Grip>
        <Text variant="label" className="min-w-4 text-center">
          {isGone ? '' : entry.position}
        </Text>
      </Grip>
      <WaitingRow
        entry={entry}
        goneNote={isGone && goneNoteOf(key)}
        onUp={place > 0 ? moveUp : null}
        onSkip={place < rows.length - 1 ? skip : null}
      />
    </HeldRow>
  );

  return (
    <View role="group" aria-label={t('Waiting')} dataSet={{ sliding: true }}>
      <ReorderList {...{ rows, renderRow, hold }} onDrop={drop} />
    </View>
  );
}
