import { View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { ActionButton } from '../appointments/ActionButton';
import { IconButton, Text } from '../common';
import { minutesSince } from './AppointmentSummary';
import { DeskRow } from './DeskRow';
import { ReorderList } from './ReorderList';

function noteOf({ away, online, enteredAt }, now) {
  if (away) return { note: 'Away', isNoteUrgent: true };
  if (online === false) return { note: 'Not online', isNoteUrgent: true };
  return { note: `${minutesSince(enteredAt, now)} min` };
}

function WaitingRow({ entry, left, onUp, onSkip }) {
  const { appointment } = entry;
  const name = appointment.child.fullName;
  const tool = (icon, label, onPress) => (
    <IconButton color="link" disabled={!onPress} {...{ icon, label, onPress }} />
  );
  const tools = (
    <>
      <ActionButton appointment={appointment} action="undo-check-in" inList iconOnly />
      {tool('arrow-upward', `Move up: ${name}`, onUp)}
      {tool('arrow-downward', `Skip: ${name}`, onSkip)}
    </>
  );
  const arrive = entry.away && (
    <ActionButton appointment={appointment} action="arrive" inList iconOnly />
  );
  return (
    <DeskRow
      {...{ appointment, left, tools }}
      {...noteOf(entry, useNow())}
      action={arrive || null}
    />
  );
}

// Those waiting for one doctor, as the desk reorders them. `order` is from `useReorder`.
export function WaitingList({ order: { waiting, positions, move, skip } }) {
  if (waiting.length === 0) return null;

  function renderRow(entry, index, withGrip) {
    const id = entry.appointmentId;
    const position = (
      <Text variant="label" className="min-w-4 text-center">
        {positions[index]}
      </Text>
    );
    return (
      <WaitingRow
        entry={entry}
        left={withGrip(position)}
        onUp={index > 0 ? () => move(id, index - 1) : null}
        onSkip={index < waiting.length - 1 ? () => skip(id) : null}
      />
    );
  }

  return (
    <View role="group" aria-label="Waiting">
      <ReorderList entries={waiting} renderRow={renderRow} onDrop={move} />
    </View>
  );
}
