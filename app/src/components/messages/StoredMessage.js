import { memo } from 'react';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import {
  foreignZoneName,
  formatDay,
  formatTime,
  formatWhen,
} from '../../../../rules/clinic-time.js';
import { now } from '../../utils/clock';
import { Text, Touchable } from '../common';
import { StoredImage } from '../files/StoredImage';
import { Bubble, PICTURE } from './Bubble';

const SENT = { label: 'sent', icon: 'done' };
const READ = { label: 'read', icon: 'done-all' };

function Divider({ label, isNew }) {
  const line = `h-px flex-1 ${isNew ? 'bg-brand' : 'bg-line'}`;
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-3">
      <View className={line} />
      <Text className={`shrink font-semibold text-xs ${isNew ? 'text-link' : 'text-quiet'}`}>
        {label}
      </Text>
      <View className={line} />
    </View>
  );
}

export const StoredMessage = memo(function StoredMessage(props) {
  const { message, day, today, timezone, startsGroup, isOurs, isRead, isFirstNew } = props;
  const { senderName, body, attachmentKey, writtenAt, sentAt } = message;
  const zone = day && foreignZoneName(timezone, sentAt);
  const wasDelayed = writtenAt && !isOurs;
  const written =
    wasDelayed &&
    (dateIn(timezone, writtenAt) === dateIn(timezone, sentAt)
      ? `Written at ${formatTime(writtenAt, timezone)}`
      : `Written ${formatWhen(writtenAt, timezone, now())}`);
  const time = formatTime(sentAt, timezone);

  const picture = attachmentKey && (
    <Touchable
      aria-label={`Open the photo from ${senderName}`}
      onPress={() => props.onOpenImage(message)}>
      <StoredImage
        thumb
        fileKey={attachmentKey}
        label={`Photo from ${senderName}`}
        className={PICTURE}
      />
    </Touchable>
  );

  return (
    <View>
      {day ? <Divider label={formatDay(day, today) + (zone ? ` · ${zone}` : '')} /> : null}
      {isFirstNew ? <Divider isNew label="New messages" /> : null}
      <View
        role="article"
        aria-label={`From ${senderName}`}
        className={startsGroup ? 'pt-3' : 'pt-1'}>
        {startsGroup && props.showsName ? (
          <Text variant="caption" className={`px-3 pb-1 ${isOurs ? 'self-end' : ''}`}>
            {senderName}
          </Text>
        ) : null}
        <Bubble
          variant={isOurs ? 'ours' : 'theirs'}
          picture={picture}
          body={body}
          note={written ? `${written} · arrived ${time}` : time}
          mark={isOurs && (isRead ? READ : SENT)}
        />
      </View>
    </View>
  );
});
