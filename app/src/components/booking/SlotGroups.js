import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { partOfDay } from '../../../../rules/clinic-time.js';
import { isInClinic } from '../../../../rules/visit-type.js';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { foreignZoneName, formatDate, formatOwnTime, formatTime, ownDate } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { siteOf, sitesOf } from '../../utils/sites';
import { minutesOfSlot, restrictionsOf } from '../../utils/slotDisplay';
import { Icon, Notice, Text, Touchable } from '../common';

const PART_ICONS = { Morning: 'wb-twilight', Afternoon: 'wb-sunny', Evening: 'nights-stay' };

function SlotButton({ time, notes, selected, ...props }) {
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={[time, ...notes].join(', ')}
      className={`grow items-center justify-center rounded-lg border px-1 py-1 ${selected ? 'border-brand bg-brand' : 'border-line bg-card'}`}
      {...props}>
      <Text variant="label" className={`text-center ${selected ? 'text-on-brand' : ''}`}>
        {time}
      </Text>
      {notes.length > 0 ? (
        <Text variant="caption" className={`text-center ${selected ? 'text-on-brand' : ''}`}>
          {notes.join(' · ')}
        </Text>
      ) : null}
    </Touchable>
  );
}

// "9:00 AM", or "Mon 9:00 AM" where the clinic is on another day.
function clinicTimeOf({ startsAt }, timezone) {
  const date = dateIn(timezone, startsAt);
  const time = formatTime(startsAt, timezone);
  return date === ownDate(startsAt) ? time : `${formatDate(date, 'shortWeekday')} ${time}`;
}

// Neighboring slots of one part of the day and one site.
function groupsOf(slots, doctor, byOwnClock) {
  const groups = [];
  for (const slot of slots) {
    const site = siteOf(doctor, slot.clinicId);
    const part = partOfDay(slot.startsAt, byOwnClock ? undefined : site.timezone);
    const last = groups.at(-1);
    if (last?.part.key === part.key && last.site === site) last.slots.push(slot);
    else groups.push({ part, site, slots: [slot] });
  }
  return groups;
}

function ZoneNotice({ groups, byOwnClock }) {
  const names = groups.map(({ site, slots }) => foreignZoneName(site.timezone, slots[0].startsAt));
  const zones = [...new Set(names)];
  if (!zones.some(Boolean)) return null;
  const messages = byOwnClock
    ? [
        t("Times are in your time zone. Under each is the clinic's, in {{zone}}.", {
          zone: zones[0],
        }),
        t("Times are in your time zone. Under each is the clinic's."),
      ]
    : [
        t("Times are the clinic's, in {{zone}}.", { zone: zones[0] }),
        t("Times are in each clinic's time zone."),
      ];
  return <Notice icon="public" message={messages[zones.length === 1 ? 0 : 1]} />;
}

// One day's slots. One that `isBooked` is the present time of a visit that is being moved.
// `byOwnClock` puts the reader's time first. `showsRestrictions` is for the desk.
export function SlotGroups(props) {
  const { slots, doctor, type, startsAt, byOwnClock, showsRestrictions, clashes, onChoose } = props;
  const column = useDeskWidth() ? 'w-1/6' : 'w-1/3';
  const groups = groupsOf(slots, doctor, byOwnClock);
  const namesSite = isInClinic(type) && sitesOf(doctor).length > 1;
  const lengthsDiffer = new Set(slots.map(minutesOfSlot)).size > 1;

  function notesOf(slot, { timezone }) {
    if (slot.isBooked) return [t('Booked now')];
    return [
      byOwnClock && foreignZoneName(timezone, slot.startsAt) && clinicTimeOf(slot, timezone),
      lengthsDiffer && t('{{minutes}} min', { minutes: minutesOfSlot(slot) }),
      ...(showsRestrictions ? restrictionsOf(slot) : []),
    ].filter(Boolean);
  }

  return (
    <>
      <ZoneNotice {...{ groups, byOwnClock }} />
      {groups.map(({ part, site, slots: inGroup }) => {
        const title = namesSite ? `${t(part)} · ${site.name}` : t(part);
        return (
          <View key={inGroup[0].startsAt} className="gap-1">
            <View className="flex-row items-center gap-1.5">
              <Icon name={PART_ICONS[part.key]} size={18} />
              <Text variant="label" className="shrink text-quiet">
                {title}
              </Text>
            </View>
            <View role="radiogroup" aria-label={title} className="-mx-1 flex-row flex-wrap">
              {inGroup.map(slot => (
                <View key={slot.startsAt} className={`p-1 ${column}`}>
                  <SlotButton
                    time={
                      byOwnClock
                        ? formatOwnTime(slot.startsAt)
                        : formatTime(slot.startsAt, site.timezone)
                    }
                    notes={notesOf(slot, site)}
                    selected={slot.startsAt === startsAt}
                    disabled={slot.isBooked || clashes(slot)}
                    onPress={() => onChoose(slot)}
                  />
                </View>
              ))}
            </View>
          </View>
        );
      })}
      {slots.some(clashes) ? (
        <Text variant="quiet">{t('Gray times overlap another visit for this child.')}</Text>
      ) : null}
    </>
  );
}
