import { useMemo } from 'react';
import { DAYS_AHEAD } from '../../../../rules/booking.js';
import { addDays, dateIn, daysBetween } from '../../../../rules/calendar.js';
import { isCall } from '../../../../rules/visit-type.js';
import { useAllSlots, useDays, useSlots } from '../../hooks/booking/useSlots';
import { useNow } from '../../hooks/useNow';
import { foreignZoneName, formatAppointmentWhen, ownDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { siteOf, sitesOf } from '../../utils/sites';
import { EmptyState, Notice, PhoneLink, QueryState } from '../common';
import { DayStrip } from './DayStrip';
import { SlotGroups } from './SlotGroups';

// Siblings who move together can move into each other's times.
const searchOf = ({ purpose, count, moving }) => ({
  purpose,
  count,
  moving: moving.length > 1 ? moving.map(({ id }) => id).join() : undefined,
});

function HeldNotice({ day: { heldSlots, opensAt }, doctor, type }) {
  const when = formatAppointmentWhen({ startsAt: opensAt, type, clinic: doctor.clinic }, useNow());
  return (
    <Notice
      icon="lock-clock"
      title={t('{{count}} times on this day are held', {
        count: heldSlots,
        defaultValue_one: '1 time on this day is held',
      })}
      message={t('Booking starts: {{when}}', { when })}
    />
  );
}

// The day last looked at, else that of the chosen time or of the visit, else the nearest with room
// to a follow-up's date, else the first with room.
function dayToShow(days, { day, dueOn, doctor, clinic, startsAt, rescheduling, dateOf }) {
  const firstWithRoom = (from = '') => days.find(one => one.date >= from && one.freeSlots > 0);
  const daysFromDue = ({ date }) => Math.abs(daysBetween(date, dueOn));
  const nearestToDue = () =>
    days
      .filter(one => one.freeSlots > 0)
      .sort((one, other) => daysFromDue(one) - daysFromDue(other))[0];
  const on = date => days.find(one => one.date === date);
  const ownDay = rescheduling && dateOf({ ...rescheduling, clinicId: rescheduling.clinic.id });
  const keepsItsDay = rescheduling?.doctorId === doctor.id && !rescheduling.stranded;
  return (
    (day?.doctorId === doctor.id && on(day.date ?? dateOf(day))) ||
    (startsAt && on(dateOf({ startsAt, clinicId: clinic.id }))) ||
    (ownDay && (keepsItsDay ? on(ownDay) : firstWithRoom(ownDay))) ||
    (dueOn && nearestToDue()) ||
    firstWithRoom() ||
    days.find(one => one.heldSlots > 0)
  );
}

// The day's free slots, with the present time of the visit that is being moved among them.
function DaySlots({ slots, shown, rescheduling, dateOf, ...props }) {
  const booked = rescheduling && {
    ...rescheduling,
    clinicId: rescheduling.clinic.id,
    isBooked: true,
  };
  const isAmongThem =
    booked?.scheduled &&
    !booked.stranded &&
    booked.doctorId === props.doctor.id &&
    dateOf(booked) === shown.date &&
    slots.every(({ startsAt }) => startsAt !== booked.startsAt);
  const all = isAmongThem
    ? [...slots, booked].sort((one, other) => Date.parse(one.startsAt) - Date.parse(other.startsAt))
    : slots;
  if (all.length > 0) return <SlotGroups slots={all} {...props} />;
  return shown.heldSlots ? null : (
    <EmptyState icon="event-busy" message={t('This day is full. Choose another.')} />
  );
}

function Days({ days, today, onChooseDay, renderSlots, ...props }) {
  const { doctor, type, showsRestrictions } = props;
  const shown = dayToShow(days, props);
  if (!shown) {
    const message = t(
      '{{doctor}} has no free times in the next {{days}} days. Choose another doctor, or call the clinic.',
      { doctor: doctor.fullName, days: DAYS_AHEAD },
    );
    return (
      <>
        <EmptyState icon="event-busy" message={message} />
        <PhoneLink phone={doctor.clinic.phone} className="self-center" />
      </>
    );
  }
  const chooseDay = date => onChooseDay({ doctorId: doctor.id, date });
  return (
    <>
      <DayStrip {...{ days, today }} date={shown.date} onChoose={chooseDay} />
      {shown.heldSlots && !showsRestrictions ? (
        <HeldNotice day={shown} {...{ doctor, type }} />
      ) : null}
      {renderSlots({ ...props, shown })}
    </>
  );
}

function FetchedDaySlots(props) {
  const query = useSlots(props.doctor.id, props.shown.date, searchOf(props));
  return <QueryState query={query}>{slots => <DaySlots slots={slots} {...props} />}</QueryState>;
}

function ClinicDays({ days, ...props }) {
  const { doctor } = props;
  const today = dateIn(doctor.clinic.timezone, useNow(60_000));
  const isTodayHereToo = today === ownDate(useNow(60_000));
  return (
    <Days
      {...props}
      days={days}
      today={isTodayHereToo ? today : null}
      dateOf={({ startsAt, clinicId }) => dateIn(siteOf(doctor, clinicId).timezone, startsAt)}
      renderSlots={slotProps => <FetchedDaySlots {...slotProps} />}
    />
  );
}

function byOwnDate(slots = []) {
  const byDate = {};
  for (const slot of slots) (byDate[ownDate(slot.startsAt)] ??= []).push(slot);
  return byDate;
}

// The reader's days are not the clinic's, so all slots are fetched and sorted into them here.
function OwnDays({ days: clinicDays, ...props }) {
  const query = useAllSlots(props.doctor.id, searchOf(props));
  const slotsOn = useMemo(() => byOwnDate(query.data), [query.data]);
  const today = ownDate(useNow(60_000));
  const days = Array.from({ length: DAYS_AHEAD + 1 }, (_, index) => addDays(today, index)).map(
    date => ({
      ...clinicDays.find(day => day.date === date),
      date,
      freeSlots: slotsOn[date]?.length ?? 0,
    }),
  );
  return (
    <QueryState query={query}>
      {() => (
        <Days
          {...props}
          {...{ days, today }}
          dateOf={({ startsAt }) => ownDate(startsAt)}
          renderSlots={slotProps => (
            <DaySlots {...slotProps} slots={slotsOn[slotProps.shown.date] ?? []} byOwnClock />
          )}
        />
      )}
    </QueryState>
  );
}

function FirstDayAhead({ doctor, date, search }) {
  useSlots(doctor.id, date, search);
  return null;
}

// Draws nothing. It fetches what SlotPicker will show first, while the step before it is answered.
export function SlotsAhead({ doctor, ...props }) {
  const search = searchOf(props);
  const date = useDays(doctor.id, search).data?.find(day => day.freeSlots > 0)?.date;
  return date ? <FirstDayAhead {...{ doctor, date, search }} /> : null;
}

// `day` is the `{ doctorId, date }` last looked at, or a slot whose day to show. A call with a
// clinic in another zone is chosen by the reader's own days and times.
export function SlotPicker(props) {
  const { doctor, type } = props;
  const now = useNow(60_000);
  const isElsewhere = sitesOf(doctor).some(({ timezone }) => foreignZoneName(timezone, now));
  const Calendar = isCall(type) && isElsewhere ? OwnDays : ClinicDays;
  return (
    <QueryState query={useDays(doctor.id, searchOf(props))}>
      {days => <Calendar days={days} {...props} />}
    </QueryState>
  );
}
