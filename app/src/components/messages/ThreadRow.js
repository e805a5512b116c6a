import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { formatDay, formatTime } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { threadLabels, zoneOf } from '../../utils/threadLabels';
import {
  Avatar,
  CountBadge,
  Icon,
  IconCircle,
  MediaRow,
  StatusPill,
  Text,
  Touchable,
} from '../common';
import { memoRow } from '../lists/memoRow';
import { previewOf, statusesOf } from './threadRowText';

function timeOf(thread, now) {
  const zone = zoneOf(thread);
  const [day, today] = [dateIn(zone, thread.lastMessageAt), dateIn(zone, now)];
  return day === today ? formatTime(thread.lastMessageAt, zone) : formatDay(day, today);
}

// Names are never cut short: twins' threads may differ only at the end of one.
export const ThreadRow = memoRow(function ThreadRow({ thread, user, now, isOpen, onOpen }) {
  const { title, subtitle } = threadLabels(thread, user.role, now);
  const { prefix, color, text, file } = previewOf(thread, user);
  const statuses = statusesOf(thread, user, now);
  const { unread, lastMessageAt } = thread;
  const time = lastMessageAt && timeOf(thread, now);
  const spoken = [
    title,
    subtitle,
    unread && t('{{count}} unread', { count: unread, defaultValue_one: '1 unread' }),
    prefix,
    text,
    file?.name,
    time,
  ];
  const picture =
    user.role === 'guardian' && !thread.doctor ? (
      <IconCircle name="support-agent" tone="good" size={48} />
    ) : (
      <Avatar name={title} size={48} />
    );

  return (
    <Touchable
      aria-label={[...spoken, ...statuses.map(({ label }) => label)].filter(Boolean).join(', ')}
      aria-current={isOpen || undefined}
      onPress={() => onOpen(thread)}
      className={`rounded-2xl border-2 bg-card p-3.5 ${isOpen ? 'border-brand' : 'border-card'}`}>
      <MediaRow picture={picture}>
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          <Text variant="caption" className={unread ? 'font-semibold text-link' : ''}>
            {time}
          </Text>
        </View>
        <Text variant="caption">{subtitle}</Text>
        <View className="flex-row items-center gap-1.5">
          {file ? <Icon name={file.icon} size={16} /> : null}
          <Text variant={unread ? 'label' : 'quiet'} numberOfLines={2} className="flex-1">
            {prefix ? <Text className={`text-sm ${color}`}>{prefix}: </Text> : null}
            {text || file?.name}
          </Text>
          <CountBadge count={unread} />
        </View>
        {statuses.length > 0 ? (
          <View className="flex-row flex-wrap gap-1.5 pt-1.5">
            {statuses.map(status => (
              <StatusPill key={status.label} {...status} />
            ))}
          </View>
        ) : null}
      </MediaRow>
    </Touchable>
  );
});
