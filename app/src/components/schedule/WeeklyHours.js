import { useState } from 'react';
import { View } from 'react-native';
import { USUAL_SLOT_MINUTES } from '../../../../rules/queue.js';
import { slotsInBlock } from '../../../../rules/slots.js';
import { useClinics } from '../../hooks/clinics/useClinics';
import { formatClock, zoneName } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { purposeDisplay } from '../../utils/slotDisplay';
import { IconButton, Notice, RowGroup, Text, Touchable } from '../common';
import { HoursSheet, weekdayOptions } from './HoursSheet';

// The default for new hours: a day's first block copies another day's times, and a further one starts
// where the last ends. They are for any visit, and not held, until someone says otherwise.
function suggestion(weekday, blocks) {
  const last = blocks.findLast(block => block.weekday === weekday);
  const {
    start = '09:00',
    end = '17:00',
    slotMinutes = USUAL_SLOT_MINUTES,
    clinicId,
  } = last ?? blocks[0] ?? {};
  const times = last ? { start: end === '24:00' ? '' : end, end: '' } : { start, end };
  return { weekday, ...times, slotMinutes, clinicId };
}

// Only what sets these hours apart from ordinary ones.
const detailsOf = ({ purpose, opensHoursBefore }, clinic) =>
  [
    clinic?.name,
    purposeDisplay()[purpose]?.label,
    opensHoursBefore && t('Opens {{hours}} h ahead', { hours: opensHoursBefore }),
  ].filter(Boolean);

function Block({ day, block, clinic, onPress }) {
  const details = detailsOf(block, clinic);
  const hours = `${formatClock(block.start)} – ${formatClock(block.end)}`;
  const slots = t('{{count}} slots of {{minutes}} min', {
    count: slotsInBlock(block),
    minutes: block.slotMinutes,
    defaultValue_one: '1 slot of {{minutes}} min',
  });
  return (
    <Touchable
      aria-label={[day, hours, slots, ...details].join(', ')}
      onPress={onPress}
      className="max-w-full rounded-lg bg-brand-tint px-3 py-1.5">
      <Text variant="label" className="text-link">
        {hours}
      </Text>
      <Text variant="caption" className="text-link">
        {slots}
      </Text>
      {details.length > 0 ? (
        <Text variant="caption" className="font-semibold text-link">
          {details.join(' · ')}
        </Text>
      ) : null}
    </Touchable>
  );
}

export function WeeklyHours({ doctor, isOwn, hours: { blocks, timezone } }) {
  const clinics = useClinics().data ?? [];
  const namesSites = blocks.some(({ clinicId }) => clinicId && clinicId !== doctor.clinicId);
  const siteOf = block => clinics.find(({ id }) => id === block.clinicId);
  const hasOneZone = blocks.every(block => (siteOf(block)?.timezone ?? timezone) === timezone);
  const [editing, setEditing] = useState(null);
  return (
    <>
      {blocks.length === 0 ? (
        <Notice
          message={
            isOwn
              ? t('Families cannot book you yet. Add your hours for a day.')
              : t('Families cannot book {{doctor}} yet. Add hours for a day.', {
                  doctor: doctor.fullName,
                })
          }
        />
      ) : null}
      <RowGroup
        title={t('Weekly hours')}
        footnote={
          hasOneZone
            ? t('In {{zone}}. Tap hours to change them.', { zone: zoneName(timezone) })
            : t("In each clinic's own time. Tap hours to change them.")
        }>
        {weekdayOptions().map(({ value: weekday, label, name }) => {
          const ofDay = blocks.filter(block => block.weekday === weekday);
          return (
            <View key={weekday} className="flex-row items-center gap-2 py-2 pl-4 pr-2">
              <View className="flex-1 flex-row flex-wrap items-center gap-2">
                <Text variant="strong" className="min-w-12">
                  {label}
                </Text>
                <View className="shrink grow basis-40 flex-row flex-wrap gap-2">
                  {ofDay.length === 0 ? <Text variant="quiet">{t('No hours')}</Text> : null}
                  {ofDay.map(block => (
                    <Block
                      key={block.start + block.clinicId}
                      day={name}
                      block={block}
                      clinic={namesSites ? siteOf(block) : null}
                      onPress={() => setEditing({ block })}
                    />
                  ))}
                </View>
              </View>
              <IconButton
                icon="add"
                color="link"
                label={t('Add hours on {{weekday}}', { weekday: name })}
                onPress={() => setEditing({ block: suggestion(weekday, blocks), isNew: true })}
              />
            </View>
          );
        })}
      </RowGroup>
      {editing ? (
        <HoursSheet
          {...{ doctor, blocks, clinics }}
          {...editing}
          onClose={() => setEditing(null)}
        />
      ) : null}
    </>
  );
}
