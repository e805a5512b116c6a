import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { bookingWindow, DAYS_AHEAD } from '../../../../rules/booking.js';
import { addDays, dateIn } from '../../../../rules/calendar.js';
import { date as dateSchema } from '../../../../rules/schemas/common.js';
import { useSession } from '../../context/SessionContext';
import { useClinics } from '../../hooks/clinics/useClinics';
import { printDay, useDayBook } from '../../hooks/booking/useDayBook';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { useNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { formatDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { Button, EmptyState, Notice, QueryState } from '../common';
import { FreeSlotSheet, AppointmentSheet } from './DayBookSheets';
import { DayChooser } from './DayChooser';
import { DayGrid } from './DayGrid';
import { DayList } from './DayList';
import { printedDay } from './printedDay';
import { useMoving } from './useMoving';

function MovingNotice({ appointment, onStop }) {
  return (
    <Notice
      role="status"
      icon="open-with"
      title={t('Choose a free slot for {{child}}, on any day.', {
        child: appointment.child.fullName,
      })}
      className="z-20 border border-brand web:sticky web:bottom-2">
      <Button
        variant="link"
        label={t('Keep the visit where it is')}
        className="self-start px-0"
        onPress={onStop}
      />
    </Notice>
  );
}

function ClinicDay({ clinic }) {
  const navigation = useNavigation();
  const { timezone } = clinic;
  const now = useNow(60_000);
  const today = dateIn(timezone, now);
  const date = dateSchema.safeParse(useRoute().params?.dayId).data ?? today;
  const query = useDayBook(clinic.id, date, { persist: date === today });
  const isWide = useDeskWidth();
  const Day = isWide ? DayGrid : DayList;

  const { moving, setMoving, moveTo } = useMoving(timezone);
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  const press = useStableCallback(entry =>
    moving && entry.slot ? moveTo(entry) : setOpened(entry),
  );
  // The sheet follows the visit, and closes when it is cancelled.
  const appointment = query.data?.items
    .flatMap(column => column.appointments)
    .find(({ id }) => id === opened?.appointment?.id);
  function startMoving() {
    setMoving(appointment);
    close();
  }

  // Below the grid, it appears without moving a slot under the pointer.
  const movingNotice = moving && (
    <MovingNotice appointment={moving} onStop={() => setMoving(null)} />
  );

  return (
    <>
      <DayChooser {...{ date, today }} onChoose={dayId => navigation.setParams({ dayId })}>
        <Button
          pill
          variant="secondary"
          icon="print"
          label={t('Print')}
          disabled={!query.data?.items.length}
          onPress={() => printDay(printedDay(query.data, clinic.name))}
        />
      </DayChooser>
      {query.data?.closure ? (
        <Notice
          tone="caution"
          title={t('The clinic is closed on this day.')}
          message={query.data.closure.reason}
        />
      ) : null}
      {date > dateIn(timezone, bookingWindow(now).latest) ? (
        <Notice
          title={t('This day is not open for booking yet.')}
          message={t(
            'Visits can be booked up to {{days}} days ahead. This day opens on {{date}}.',
            {
              days: DAYS_AHEAD,
              date: formatDate(addDays(date, -DAYS_AHEAD)),
            },
          )}
        />
      ) : null}
      {isWide ? null : movingNotice}
      <QueryState
        query={query}
        empty={<EmptyState icon="event" message={t('No doctor has hours here on this day.')} />}>
        {({ items }) => (
          <Day
            key={date}
            columns={items}
            timezone={timezone}
            movingId={moving?.id}
            onPress={press}
          />
        )}
      </QueryState>
      {isWide ? movingNotice : null}
      {opened?.slot ? <FreeSlotSheet entry={opened} timezone={timezone} onClose={close} /> : null}
      {appointment ? (
        <AppointmentSheet appointment={appointment} onMove={startMoving} onClose={close} />
      ) : null}
    </>
  );
}

export function DayBook() {
  const { clinicId } = useSession().user;
  return (
    <QueryState query={useClinics()}>
      {clinics => {
        const clinic = clinics.find(({ id }) => id === clinicId);
        return clinic ? <ClinicDay clinic={clinic} /> : null;
      }}
    </QueryState>
  );
}
