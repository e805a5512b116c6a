import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { MINUTE } from '../../../../rules/calendar.js';
import { formatHourAndMinute } from '../../../../rules/clinic-time.js';
import { useReorder } from '../../hooks/queue/useQueues';
import { useNow } from '../../hooks/useNow';
import { ActionButton } from '../appointments/ActionButton';
import { Button, Card, Icon, Text } from '../common';
import { DeskRow } from './DeskRow';
import { HandOverAllButton } from './HandOver';
import { WaitingList } from './WaitingList';

const SHOWN_WHEN_FOLDED = 3;
// One who is overdue by more is folded away, or the morning's would hide the next to come.
const STILL_LIKELY = 30 * MINUTE;

function nextFew(appointments, now) {
  const from = appointments.findIndex(({ startsAt }) => now - new Date(startsAt) < STILL_LIKELY);
  const first = Math.max(
    0,
    Math.min(from < 0 ? Infinity : from, appointments.length - SHOWN_WHEN_FOLDED),
  );
  return appointments.slice(first, first + SHOWN_WHEN_FOLDED);
}

function ToCheckIn({ title, appointments, note }) {
  const [isOpen, setOpen] = useState(false);
  const few = nextFew(appointments, useNow(MINUTE));
  if (appointments.length === 0) return null;
  return (
    <View role="group" aria-label={title}>
      {(isOpen ? appointments : few).map(appointment => (
        <DeskRow
          key={appointment.id}
          appointment={appointment}
          left={
            <Text variant="caption" className="min-w-9 text-right">
              {formatHourAndMinute(appointment.startsAt, appointment.clinic.timezone)}
            </Text>
          }
          note={note}
          isNoteUrgent
          action={<ActionButton appointment={appointment} action="check-in" inList iconOnly />}
        />
      ))}
      {few.length < appointments.length ? (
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

function Header({ queue, order, hasColleagues }) {
  const { doctor, entries, expected, lateMinutes, dayOff } = queue;
  const isAbsent = dayOff || !doctor.active || queue.worksToday === false;
  const warning = isAbsent ? 'Away today' : lateMinutes > 0 && `${lateMinutes} min behind`;
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-end pl-1.5">
      <View className="shrink grow basis-[8rem] py-1">
        <Text variant="heading" className="text-sm">
          {doctor.fullName}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption">{order.waiting.length} waiting</Text>
          {warning ? (
            <Text variant="caption" className="font-semibold text-caution">
              {warning}
            </Text>
          ) : (
            <Text variant="caption">{expected.length} expected</Text>
          )}
        </View>
      </View>
      {order.byBookedTime && !isAbsent ? (
        <Button
          pill
          variant="link"
          icon="sort"
          label="By time"
          aria-label={`Order by time booked: ${doctor.fullName}`}
          className="gap-1"
          onPress={order.byBookedTime}
        />
      ) : null}
      {hasColleagues && entries.length + expected.length > 0 ? (
        <HandOverAllButton doctor={doctor} isUrgent={isAbsent} />
      ) : null}
    </View>
  );
}

// One doctor's day, on the desk's screen. With `fills` it takes the height that it is given, and
// scrolls inside. It is drawn again only when its own queue changes.
export const DoctorColumn = memo(function DoctorColumn({ queue, fills, hasColleagues }) {
  const { doctor, entries, expected, noShows } = queue;
  const order = useReorder(queue);
  const current = entries.find(entry => entry.status === 'in_consult');
  const rows = (
    <>
      {current ? (
        <DeskRow
          appointment={current.appointment}
          left={
            <View className="min-w-9 items-end pr-0.5">
              <Icon name="medical-services" size={18} color="link" />
            </View>
          }
          note="In consult"
          className="rounded-lg border-t-0 bg-brand-tint"
        />
      ) : null}
      <WaitingList order={order} />
      <ToCheckIn title="Expected" appointments={expected} />
      <ToCheckIn title="No-shows" appointments={noShows} note="No-show" />
      {entries.length + expected.length === 0 ? (
        <Text variant="quiet" className="rounded-lg bg-inset p-3 text-center">
          Nobody else is booked today.
        </Text>
      ) : null}
    </>
  );

  return (
    <Card role="region" aria-label={doctor.fullName} className="grow gap-0 px-2 pb-2 pt-1">
      <Header {...{ queue, order, hasColleagues }} />
      {fills ? <ScrollView className="h-0 grow">{rows}</ScrollView> : rows}
    </Card>
  );
});
