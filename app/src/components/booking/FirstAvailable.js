import { useState } from 'react';
import { View } from 'react-native';
import { DAYS_AHEAD } from '../../../../rules/booking.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useFirstSlots } from '../../hooks/booking/useSlots';
import { useNow } from '../../hooks/useNow';
import { TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatAppointmentWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { siteOf, sitesOf } from '../../utils/sites';
import { minutesOfSlot } from '../../utils/slotDisplay';
import { Button, Card, Chip, Icon, QueryState, StatusPill, Text, Touchable } from '../common';

const [SHOWN_AT_FIRST, SHOWN_AT_MOST] = [3, 10];

function SlotRow({ slot, doctor, type, details, isPrimary, onPress }) {
  const clinic = siteOf(doctor, slot.clinicId);
  const when = formatAppointmentWhen({ ...slot, type, clinic }, useNow());
  const facts = [
    doctor.fullName,
    details.site && isInClinic(type) && clinic.name,
    details.length && t('{{minutes}} min', { minutes: minutesOfSlot(slot) }),
    slot.opensAt && t('Held'),
  ];
  return (
    <Touchable
      onPress={onPress}
      className="min-h-16 flex-row items-center gap-2 border-t border-line py-2">
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" className="shrink text-good">
            {when}
          </Text>
          {isPrimary ? <StatusPill label={t('Primary doctor')} icon="favorite" /> : null}
        </View>
        <Text variant="quiet">{facts.filter(Boolean).join(' · ')}</Text>
      </View>
      <Icon name="chevron-right" size={24} />
    </Touchable>
  );
}

function SlotRows({ slots, doctors, primaryId, type, onChoose }) {
  const [showsMore, setShowsMore] = useState(false);
  if (slots.length === 0) {
    return (
      <Text variant="quiet">
        {t('No time like this is free in the next {{days}} days.', { days: DAYS_AHEAD })}
      </Text>
    );
  }
  const shown = slots.slice(0, showsMore ? SHOWN_AT_MOST : SHOWN_AT_FIRST);
  const details = {
    site: new Set(doctors.flatMap(sitesOf).map(({ id }) => id)).size > 1,
    length: new Set(slots.map(minutesOfSlot)).size > 1,
  };
  return (
    <>
      {shown.map(slot => (
        <SlotRow
          key={slot.doctorId + slot.startsAt}
          {...{ slot, type, details }}
          doctor={doctors.find(({ id }) => id === slot.doctorId)}
          isPrimary={slot.doctorId === primaryId}
          onPress={() => onChoose(slot, type)}
        />
      ))}
      {slots.length > SHOWN_AT_FIRST ? (
        <Button
          variant="link"
          label={showsMore ? t('Fewer times') : t('More times')}
          aria-expanded={showsMore}
          onPress={() => setShowsMore(!showsMore)}
        />
      ) : null}
    </>
  );
}

// The soonest times across doctors. One tap answers the doctor, the type and the time.
// `types` are those to choose from, if not all that the doctors offer.
export function FirstAvailable(props) {
  const { doctors, purpose, clinicId, count, primaryId, clashes, onChoose } = props;
  const types = (props.types ?? Object.keys(TYPE_DISPLAY)).filter(type =>
    doctors.some(({ consultTypes }) => consultTypes.includes(type)),
  );
  const [type, setType] = useState(types.includes(props.type) ? props.type : types[0]);
  const query = useFirstSlots({ type, purpose, clinicId, count });
  const isPrimary = slot => slot.doctorId === primaryId;
  const usable = slots =>
    slots
      .filter(slot => !clashes(slot) && doctors.some(({ id }) => id === slot.doctorId))
      .sort(
        (one, other) =>
          Date.parse(one.startsAt) - Date.parse(other.startsAt) ||
          isPrimary(other) - isPrimary(one),
      );

  return (
    <Card title={t('First available')} className="pb-1">
      {types.length > 1 ? (
        <View
          role="radiogroup"
          aria-label={t('Show times for')}
          className="flex-row flex-wrap gap-2">
          {types.map(one => (
            <Chip
              key={one}
              label={TYPE_DISPLAY[one].label}
              selected={one === type}
              className="px-3"
              onPress={() => setType(one)}
            />
          ))}
        </View>
      ) : null}
      {/* As high as the first rows, so that nothing moves under a finger when they arrive. */}
      <View className={query.data?.length === 0 ? 'pb-3' : 'min-h-[236px]'}>
        <QueryState query={query}>
          {slots => <SlotRows slots={usable(slots)} {...{ doctors, primaryId, type, onChoose }} />}
        </QueryState>
      </View>
    </Card>
  );
}
