import { memo } from 'react';
import { ScrollView, View } from 'react-native';
import { isInConsult } from '../../../../rules/queue.js';
import { useHeldList } from '../../hooks/lists/useHeldList';
import { useReorder } from '../../hooks/queue/useReorder';
import { useLanguage } from '../../hooks/useLanguage';
import { t } from '../../utils/i18n';
import { Button, Card, Icon, Text } from '../common';
import { HeldRows } from '../lists/HeldRow';
import { memoRow } from '../lists/memoRow';
import { DeskRow } from './DeskRow';
import { goneNoteIn } from './goneNote';
import { HandOverAllButton } from './HandOver';
import { ToCheckIn } from './ToCheckIn';
import { WaitingList } from './WaitingList';

const CurrentRow = memoRow(function CurrentRow({ appointment, goneNote }) {
  return (
    <DeskRow
      {...{ appointment, goneNote }}
      left={
        <View className="min-w-9 items-end pr-0.5">
          <Icon name="medical-services" size={18} color="link" />
        </View>
      }
      note={t('In visit')}
      className="rounded-lg border-t-0 bg-brand-tint"
    />
  );
});

function Header({ queue, order, hasColleagues }) {
  const { doctor, entries, expected, lateMinutes, dayOff } = queue;
  const isAbsent = dayOff || !doctor.active || queue.worksToday === false;
  const warning = isAbsent
    ? t('Away today')
    : lateMinutes > 0 && t('{{minutes}} min behind', { minutes: lateMinutes });
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-end pl-1.5">
      <View className="shrink grow basis-[8rem] py-1">
        <Text variant="heading" className="text-sm">
          {doctor.fullName}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption">
            {t('{{count}} waiting', { count: order.count, defaultValue_one: '1 waiting' })}
          </Text>
          {warning ? (
            <Text variant="caption" className="font-semibold text-caution">
              {warning}
            </Text>
          ) : (
            <Text variant="caption">
              {t('{{count}} expected', { count: expected.length, defaultValue_one: '1 expected' })}
            </Text>
          )}
        </View>
      </View>
      {order.byBookedTime && !isAbsent ? (
        <Button
          pill
          variant="link"
          icon="sort"
          label={t('By time')}
          aria-label={t('Order by time booked: {{doctor}}', { doctor: doctor.fullName })}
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
export const DoctorColumn = memo(function DoctorColumn({ queue, fills, hasColleagues, hold }) {
  const { doctor, entries, expected, noShows } = queue;
  useLanguage();
  const order = useReorder(queue, hold);
  const inConsult = entries.filter(isInConsult).map(entry => entry.appointment);
  const current = useHeldList(inConsult, { hold });
  const goneNoteOf = appointmentId => goneNoteIn(queue, appointmentId);
  const held = { hold, goneNoteOf };
  const rows = (
    <>
      <HeldRows rows={current.rows}>
        {(appointment, isGone) => (
          <CurrentRow appointment={appointment} goneNote={isGone && goneNoteOf(appointment.id)} />
        )}
      </HeldRows>
      <WaitingList order={order} {...held} />
      <ToCheckIn
        title={t('Expected')}
        showAllLabel={t('All {{total}} expected', { total: expected.length })}
        appointments={expected}
        {...held}
      />
      <ToCheckIn
        title={t('No-shows')}
        showAllLabel={t('All {{total}} no-shows', { total: noShows.length })}
        appointments={noShows}
        note={t('No-show')}
        {...held}
      />
      {entries.length + expected.length === 0 ? (
        <Text variant="quiet" className="rounded-lg bg-inset p-3 text-center">
          {t('Nobody else is booked today.')}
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
