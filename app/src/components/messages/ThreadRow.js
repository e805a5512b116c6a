import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { formatDay, formatTime } from '../../../../rules/clinic-time.js';
import { threadLabels, zoneOf } from '../../utils/threadLabels';
import { Avatar, MediaRow, CountBadge, IconCircle, Text, Touchable } from '../common';

function timeOf(thread, now) {
  const zone = zoneOf(thread);
  const [day, today] = [dateIn(zone, thread.lastMessageAt), dateIn(zone, now)];
  return day === today ? formatTime(thread.lastMessageAt, zone) : formatDay(day, today);
}

function previewOf({ waiting, draft, lastMessage }, isFamily) {
  if (waiting.length > 0) {
    const stuck = waiting.find(entry => entry.state !== 'sending');
    const text = (stuck ?? waiting.at(-1)).body || 'Photo';
    return stuck
      ? { prefix: 'Not sent', color: 'text-bad', text }
      : { prefix: 'Sending', color: 'text-caution', text };
  }
  if (draft) return { prefix: 'Draft', color: 'text-link', text: draft };
  const { preview, hasImage, fromFamily } = lastMessage;
  const text = [hasImage && 'Photo', preview].filter(Boolean).join(' · ');
  return { prefix: fromFamily === isFamily && 'You', color: 'text-quiet', text };
}

// Names are never cut short: twins' threads may differ only at the end of one.
export function ThreadRow({ thread, role, now, onPress }) {
  const isFamily = role === 'guardian';
  const { title, subtitle } = threadLabels(thread, role, now);
  const { prefix, color, text } = previewOf(thread, isFamily);
  const { unread, lastMessageAt } = thread;
  const time = lastMessageAt && timeOf(thread, now);
  const spoken = [title, subtitle, unread && `${unread} unread`, prefix, text, time];
  const picture =
    isFamily && !thread.doctor ? (
      <IconCircle name="support-agent" tone="good" size={48} />
    ) : (
      <Avatar name={title} size={48} />
    );

  return (
    <Touchable
      aria-label={spoken.filter(Boolean).join(', ')}
      onPress={onPress}
      className="rounded-2xl bg-card p-4">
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
        <View className="flex-row items-center gap-2">
          <Text variant={unread ? 'label' : 'quiet'} numberOfLines={1} className="flex-1">
            {prefix ? <Text className={`text-sm ${color}`}>{prefix}: </Text> : null}
            {text}
          </Text>
          <CountBadge count={unread} />
        </View>
      </MediaRow>
    </Touchable>
  );
}
