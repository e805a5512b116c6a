import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { dateIn } from '../../../../rules/calendar.js';
import { useLanguage } from '../../hooks/useLanguage';
import { now } from '../../utils/clock';
import { foreignZoneName, formatDay, formatTime, formatWhen } from '../../utils/dates';
import { t } from '../../utils/i18n';
import { StatusPill, Text } from '../common';
import { Attachments } from './Attachments';
import { Bubble } from './Bubble';
import { PassedOnNote } from './PassedOnNote';
import { SaveToRecords } from './SaveToRecords';

const markOf = isRead =>
  isRead
    ? { label: t('read', { context: 'status' }), icon: 'done-all' }
    : { label: t('sent'), icon: 'done' };

// A message that was held up, in an outbox or in another thread, also says when it was written.
function timesOf({ writtenAt, sentAt }, timezone, isOurs) {
  const arrived = formatTime(sentAt, timezone);
  if (!writtenAt || isOurs) return arrived;
  return dateIn(timezone, writtenAt) === dateIn(timezone, sentAt)
    ? t('Written at {{time}} · arrived {{arrived}}', {
        time: formatTime(writtenAt, timezone),
        arrived,
      })
    : t('Written {{when}} · arrived {{arrived}}', {
        when: formatWhen(writtenAt, timezone, now()),
        arrived,
      });
}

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
  useLanguage();
  const { group, childId, day, today, timezone, startsTurn, isOurs, isRead, isFirstNew } = props;
  const { senderName, body, attachmentKey, sentAt, passedTo, passedByName } = group[0];
  const side = isOurs ? 'self-end' : 'self-start';
  const zone = day && foreignZoneName(timezone, sentAt);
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
          note={timesOf(group[0], timezone, isOurs)}
          mark={isOurs && markOf(isRead)}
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
