import { useNavigation, useRoute } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { dateIn } from '../../../../rules/calendar.js';
import { formatWhen } from '../../../../rules/clinic-time.js';
import { date as dateSchema } from '../../../../rules/schemas/common.js';
import { useSession } from '../../context/SessionContext';
import { useClinics } from '../../hooks/clinics/useClinics';
import { useAlongWith } from '../../hooks/booking/useAlongWith';
import { printDay, useDayBook, useMoveAppointment } from '../../hooks/booking/useDayBook';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { useNow } from '../../hooks/useNow';
import { useStableCallback } from '../../hooks/useStableCallback';
import { now } from '../../utils/clock';
import { t } from '../../utils/i18n';
import { toastChange } from '../../utils/toastChange';
import { Button, confirm, EmptyState, Notice, QueryState } from '../common';
import { FreeSlotSheet, AppointmentSheet } from './DayBookSheets';
import { DayChooser } from './DayChooser';
import { DayGrid } from './DayGrid';
import { DayList } from './DayList';
import { printedDay } from './printedDay';

// While a visit is being moved, a free slot of any day or doctor takes it.
function useMoving(timezone) {
  const [moving, setMoving] = useState(null);
  const ask = useStableCallback(useAlongWith().ask);
  const { run } = useMoveAppointment((appointment, { alongWith }) => {
    const count = alongWith.length + 1;
    toastChange(
      t('{{count}} visits moved.', { count, defaultValue_one: 'Visit moved.' }),
      appointment,
    );
    setMoving(null);
  });
  const moveTo = useCallback(
    async ({ doctor, slot: { startsAt } }) => {
      const when = instant => formatWhen(instant, timezone, now());
      const agreed = await confirm({
        title: `Move the visit for ${moving.child.fullName}?`,
        message: `To: ${when(startsAt)}, with ${doctor.fullName}\nFrom: ${when(moving.startsAt)}, with ${moving.doctor.fullName}`,
        confirmLabel: 'Yes, move it',
        cancelLabel: 'Not there',
      });
      if (!agreed) return;
      const alongWith = (await ask(moving, 'reschedule')).map(({ id }) => id);
      run({ id: moving.id, doctorId: doctor.id, startsAt, alongWith });
    },
    [ask, moving, run, timezone],
  );
  return { moving, setMoving, moveTo };
}

function MovingNotice({ appointment, onStop }) {
  return (
    <Notice
      role="status"
      icon="open-with"
      title={`Choose a free slot for ${appointment.child.fullName}, on any day.`}
      className="z-20 border border-brand web:sticky web:bottom-2">
      <Button
        variant="link"
        label="Keep the visit where it is"
        className="self-start px-0"
        onPress={onStop}
      />
    </Notice>
  );
}

function ClinicDay({ clinic }) {
  const navigation = useNavigation();
  const { timezone } = clinic;
  const today = dateIn(timezone, useNow(60_000));
  const date = dateSchema.safeParse(useRoute().params?.dayId).data ?? today;
  const query = useDayBook(clinic.id, date, { persist: date === today });
  const isWide = useDeskWidth();
  const Day = isWide ? DayGrid : DayList;

  const { moving, setMoving, moveTo } = useMoving(timezone);
  const [opened, setOpened] = useState(null);
  const close = () => setOpened(null);
  const press = useCallback(
    entry => (moving && entry.slot ? moveTo(entry) : setOpened(entry)),
    [moving, moveTo],
  );
  // The sheet follows the visit, and closes when it is cancelled.
  const appointment = query.data?.items
    .flatMap(column => column.appointments)
    .find(({ id }) => id === opened?.key);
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
          label="Print"
          disabled={!query.data?.items.length}
          onPress={() => printDay(printedDay(query.data, clinic.name))}
        />
      </DayChooser>
      {query.data?.closure ? (
        <Notice
          tone="caution"
          title="The clinic is closed on this day."
          message={query.data.closure.reason}
        />
      ) : null}
      {isWide ? null : movingNotice}
      <QueryState
        query={query}
        empty={<EmptyState icon="event" message="No doctor has hours here on this day." />}>
        {({ items }) => (
          <Day columns={items} timezone={timezone} movingId={moving?.id} onPress={press} />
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
