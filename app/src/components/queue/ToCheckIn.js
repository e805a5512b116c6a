import { useState } from 'react';
import { View } from 'react-native';
import { joinsLater } from '../../../../rules/appointment-status.js';
import { MINUTE } from '../../../../rules/calendar.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useNow } from '../../hooks/useNow';
import { formatHourAndMinute } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { ActionButton } from '../appointments/ActionButton';
import { Button, Text } from '../common';
import { HeldRows } from '../lists/HeldRow';
import { memoRow } from '../lists/memoRow';
import { RowStepButton, useDueTogether } from '../trips/DeskTrips';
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
  const isCheckedIn = joinsLater(appointment);
  // Where the row's button is for the whole trip, its tool is for this child alone.
  const isWithSiblings = Boolean(useDueTogether(appointment, 'check-in'));
  const tool = isCheckedIn ? 'undo-check-in' : isWithSiblings && 'check-in';
  return (
    <DeskRow
      {...{ appointment, goneNote }}
      note={isCheckedIn ? t('Checked in') : note}
      tools={tool && <ActionButton appointment={appointment} action={tool} inList iconOnly />}
      left={
        <Text variant="caption" className="min-w-9 text-right">
          {formatHourAndMinute(appointment.startsAt, appointment.clinic.timezone)}
        </Text>
      }
      isNoteUrgent
      action={
        isCheckedIn ? null : <RowStepButton appointment={appointment} action="check-in" iconOnly />
      }
    />
  );
});

// Visits that the desk can check in, folded to the next few.
export function ToCheckIn({ title, showAllLabel, appointments, note, hold, goneNoteOf }) {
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
          label={isOpen ? t('Show fewer') : showAllLabel}
          aria-expanded={isOpen}
          className="rounded-none border-t border-line"
          onPress={() => setOpen(!isOpen)}
        />
      ) : null}
    </View>
  );
}
