import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { dateIn } from '../../../../rules/calendar.js';
import { now } from '../../utils/clock';
import { foreignZoneName, formatDay, formatTime, formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { StatusPill, Text } from '../common';
import { Attachments } from './Attachments';
import { Bubble } from './Bubble';
import { PassedOnNote } from './PassedOnNote';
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

// One bubble: a message, or a `group` of files that were sent together.
function MessageGroup(props) {
  const { group, childId, day, today, timezone, startsTurn, isOurs, isRead, isFirstNew } = props;
  const { senderName, body, attachmentKey, writtenAt, sentAt, passedTo, passedByName } = group[0];
  const side = isOurs ? 'self-end' : 'self-start';
  const zone = day && foreignZoneName(timezone, sentAt);
  const wasDelayed = writtenAt && !isOurs;
  const written =
    wasDelayed &&
    (dateIn(timezone, writtenAt) === dateIn(timezone, sentAt)
      ? `Written at ${formatTime(writtenAt, timezone)}`
      : `Written ${formatWhen(writtenAt, timezone, now())}`);
  const time = formatTime(sentAt, timezone);
  const caption = [
    startsTurn && props.showsName && senderName,
    passedByName && t('Passed on by {{name}}', { name: passedByName }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <View>
      {day ? <Divider label={formatDay(day, today) + (zone ? ` · ${zone}` : '')} /> : null}
      {isFirstNew ? <Divider isNew label={t('New messages')} /> : null}
      <View
        role="article"
        aria-label={t('From {{sender}}', { sender: senderName })}
        className={startsTurn ? 'pt-3' : 'pt-1'}>
        {caption ? (
          <Text variant="caption" className={`px-3 pb-1 ${side}`}>
            {caption}
          </Text>
        ) : null}
        <Bubble
          variant={isOurs ? 'ours' : 'theirs'}
          attachment={attachmentKey && <Attachments group={group} onOpen={props.onOpenFile} />}
          body={body}
          note={written ? `${written} · arrived ${time}` : time}
          mark={isOurs && (isRead ? READ : SENT)}
        />
        {passedTo ? <PassedOnNote {...{ passedTo, childId }} className={side} /> : null}
        {props.stillWaits ? (
          <StatusPill
            tone="caution"
            icon="priority-high"
            label={t('Still needs a reply')}
            className="mt-1"
          />
        ) : null}
        {attachmentKey && props.savesToRecords ? (
          <SaveToRecords {...{ group, childId }} className={side} />
        ) : null}
      </View>
    </View>
  );
}

// The groups are made anew whenever a message arrives.
const isUnchanged = ({ group: one, ...before }, { group: other, ...after }) =>
  shallow(one, other) && shallow(before, after);

export const StoredMessage = memo(MessageGroup, isUnchanged);
