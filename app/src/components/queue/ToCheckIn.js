import { useState } from 'react';
import { View } from 'react-native';
import { MINUTE } from '../../../../rules/calendar.js';
import { formatHourAndMinute } from '../../../../rules/clinic-time.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useNow } from '../../hooks/useNow';
import { ActionButton } from '../appointments/ActionButton';
import { Button, Text } from '../common';
import { HeldRows } from '../lists/HeldRow';
import { memoRow } from '../lists/memoRow';
import { DeskRow } from './DeskRow';

const SHOWN_WHEN_FOLDED = 3;
// One who is overdue by more is folded away, or the morning's would hide the next to come.
const STILL_LIKELY = 30 * MINUTE;

function nextFew(rows, now) {
  const from = rows.findIndex(({ item }) => now - new Date(item.startsAt) < STILL_LIKELY);
  const first = Math.max(0, Math.min(from < 0 ? Infinity : from, rows.length - SHOWN_WHEN_FOLDED));
  return rows.slice(first, first + SHOWN_WHEN_FOLDED);
}

const ExpectedRow = memoRow(function ExpectedRow({ appointment, note, goneNote }) {
  return (
    <DeskRow
      {...{ appointment, note, goneNote }}
      left={
        <Text variant="caption" className="min-w-9 text-right">
          {formatHourAndMinute(appointment.startsAt, appointment.clinic.timezone)}
        </Text>
      }
      isNoteUrgent
      action={<ActionButton appointment={appointment} action="check-in" inList iconOnly />}
    />
  );
});

// Visits that the desk can check in, folded to the next few.
export function ToCheckIn({ title, appointments, note, hold, goneNoteOf }) {
  const [isOpen, setOpen] = useState(false);
  const { rows } = useHeldList(appointments, { hold });
  const few = nextFew(rows, useNow(MINUTE));
  if (rows.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      <HeldRows rows={isOpen ? rows : few}>
        {(appointment, isGone) => (
          <ExpectedRow {...{ appointment, note }} goneNote={isGone && goneNoteOf(appointment.id)} />
        )}
      </HeldRows>
      {few.length < rows.length ? (
        <Button
          variant="link"
          label={isOpen ? 'Show fewer' : `All ${appointments.length} ${title.toLowerCase()}`}
          aria-expanded={isOpen}
          className="rounded-none border-t border-line"
          onPress={() => setOpen(!isOpen)}
        />
      ) : null}
    </View>
  );
}
