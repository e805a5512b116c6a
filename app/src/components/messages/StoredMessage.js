import { memo } from 'react';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import {
  foreignZoneName,
  formatDay,
  formatTime,
  formatWhen,
} from '../../../../rules/clinic-time.js';
import { PDF } from '../../../../rules/files.js';
import { now } from '../../utils/clock';
import { Text, Touchable } from '../common';
import { StoredImage } from '../files/StoredImage';
import { Bubble, PICTURE } from './Bubble';
import { PdfTile } from './PdfTile';
import { SaveToRecords } from './SaveToRecords';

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

function Attachment({ message, onOpen }) {
  const { senderName, attachmentKey, attachmentMime, attachmentName } = message;
  const isPdf = attachmentMime === PDF;
  const label = isPdf ? `Open ${attachmentName ?? 'the PDF'}` : 'Open the photo';
  return (
    <Touchable aria-label={`${label} from ${senderName}`} onPress={() => onOpen(message)}>
      {isPdf ? (
        <PdfTile name={attachmentName} />
      ) : (
        <StoredImage
          thumb
          fileKey={attachmentKey}
          label={`Photo from ${senderName}`}
          className={PICTURE}
        />
      )}
    </Touchable>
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
          attachment={attachmentKey && <Attachment message={message} onOpen={props.onOpenFile} />}
          body={body}
          note={written ? `${written} · arrived ${time}` : time}
          mark={isOurs && (isRead ? READ : SENT)}
        />
        {attachmentKey && props.recordsChildId ? (
          <SaveToRecords
            message={message}
            childId={props.recordsChildId}
            className={isOurs ? 'self-end' : 'self-start'}
          />
        ) : null}
      </View>
    </View>
  );
});
