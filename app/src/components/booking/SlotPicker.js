import { View } from 'react-native';
import { DAYS_AHEAD } from '../../../../rules/booking.js';
import { dateIn } from '../../../../rules/calendar.js';
import { foreignZoneName, formatTime, partOfDay } from '../../../../rules/clinic-time.js';
import { overlaps } from '../../../../rules/hours.js';
import { periodOf } from '../../../../rules/slots.js';
import { useDays, useSlots } from '../../hooks/booking/useSlots';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { Chip, EmptyState, Icon, Notice, QueryState, Text } from '../common';
import { DayStrip } from './DayStrip';

const PART_ICONS = { Morning: 'wb-twilight', Afternoon: 'wb-sunny', Evening: 'nights-stay' };

function SlotGroups({ slots, timezone, startsAt, otherAppointments, onChoose }) {
  const column = useDeskWidth() ? 'w-1/6' : 'w-1/3';
  const zone = foreignZoneName(timezone, slots[0].startsAt);
  const clashes = slot =>
    otherAppointments.some(appointment => overlaps(periodOf(appointment), periodOf(slot)));
  const parts = Object.keys(PART_ICONS)
    .map(part => [part, slots.filter(slot => partOfDay(slot.startsAt, timezone) === part)])
    .filter(([, inPart]) => inPart.length > 0);
  return (
    <>
      {zone ? <Notice icon="public" message={`Times are the clinic's, in ${zone}.`} /> : null}
      {parts.map(([part, inPart]) => (
        <View key={part} className="gap-1">
          <View className="flex-row items-center gap-1.5">
            <Icon name={PART_ICONS[part]} size={18} />
            <Text variant="label" className="text-quiet">
              {part}
            </Text>
          </View>
          <View role="radiogroup" aria-label={part} className="-mx-1 flex-row flex-wrap">
            {inPart.map(slot => (
              <View key={slot.startsAt} className={`p-1 ${column}`}>
                <Chip
                  label={formatTime(slot.startsAt, timezone)}
                  selected={slot.startsAt === startsAt}
                  disabled={clashes(slot)}
                  onPress={() => onChoose(slot.startsAt)}
                  className="rounded-lg px-1"
                />
              </View>
            ))}
          </View>
        </View>
      ))}
      {slots.some(clashes) ? (
        <Text variant="quiet">Dimmed times overlap another of this child's visits.</Text>
      ) : null}
    </>
  );
}

function DaySlots({ doctor, date, ...props }) {
  const empty = <EmptyState icon="event-busy" message="This day is full. Choose another." />;
  return (
    <QueryState query={useSlots(doctor.id, date)} empty={empty}>
      {slots => <SlotGroups slots={slots} timezone={doctor.clinic.timezone} {...props} />}
    </QueryState>
  );
}

// `day` is the `{ doctorId, date }` last looked at. Without one, the first day with room is shown.
export function SlotPicker({ day, onChooseDay, ...props }) {
  const { doctor, startsAt } = props;
  const wanted =
    day?.doctorId === doctor.id ? day.date : startsAt && dateIn(doctor.clinic.timezone, startsAt);
  return (
    <QueryState query={useDays(doctor.id)}>
      {days => {
        const shown = days.find(one => one.date === wanted) ?? days.find(one => one.freeSlots > 0);
        if (!shown) {
          const message = `${doctor.fullName} has no free times in the next ${DAYS_AHEAD} days. Choose another doctor, or call the clinic.`;
          return <EmptyState icon="event-busy" message={message} />;
        }
        const chooseDay = date => onChooseDay({ doctorId: doctor.id, date });
        return (
          <>
            <DayStrip days={days} date={shown.date} onChoose={chooseDay} />
            <DaySlots date={shown.date} {...props} />
          </>
        );
      }}
    </QueryState>
  );
}
