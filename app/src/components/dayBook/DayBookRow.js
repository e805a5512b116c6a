import { View } from 'react-native';
import { isCall } from '../../../../rules/visit-type.js';
import { STATUS_DISPLAY, STRANDED_DISPLAY, TYPE_DISPLAY } from '../../utils/appointmentDisplay';
import { formatTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { StatusPill, Text, Touchable } from '../common';

// Nothing for a visit that is simply booked.
export const standingOf = ({ stranded, status }) =>
  stranded ? STRANDED_DISPLAY : status === 'booked' ? null : STATUS_DISPLAY[status];

export const topicOf = ({ type, reason, scheduled }) =>
  [!scheduled && !isCall(type) && t('Walk-in'), isCall(type) && TYPE_DISPLAY[type].label, reason]
    .filter(Boolean)
    .join(' · ');

// One line of a day's list: the clinic's time, then `children`.
export function TimedRow({ startsAt, timezone, children, ...props }) {
  return (
    <Touchable
      className="flex-row flex-wrap content-center items-center gap-x-3 px-4 py-2"
      {...props}>
      <Text variant="label" className="min-w-[4.5rem] text-quiet">
        {formatTime(startsAt, timezone)}
      </Text>
      <View className="shrink grow basis-40">{children}</View>
    </Touchable>
  );
}

export function DayBookRow({ appointment, note, onPress }) {
  const { child, startsAt, clinic } = appointment;
  const standing = standingOf(appointment);
  const details = [note, topicOf(appointment)].filter(Boolean).join(' · ');
  return (
    <TimedRow {...{ startsAt, onPress }} timezone={clinic.timezone}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="strong" className="shrink">
          {child.fullName}
        </Text>
        {standing ? <StatusPill {...standing} /> : null}
      </View>
      {details ? (
        <Text variant="quiet" numberOfLines={2}>
          {details}
        </Text>
      ) : null}
    </TimedRow>
  );
}
