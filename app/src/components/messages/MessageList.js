import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { useSession } from '../../context/SessionContext';
import { useReadMarks } from '../../hooks/messages/useReadMarks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { zoneOf } from '../../utils/threadLabels';
import { timelineOf } from '../../utils/timeline';
import { Button } from '../common';
import { FileViewer } from '../files/FileViewer';
import { BottomUpList } from './BottomUpList';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

const NEAR_END = 80;
const NONE = [];

function OlderMessages({ load, busy, failed, isPaused }) {
  const waiting = isPaused && 'Older messages will load when you reconnect';
  const label = waiting || (failed ? "Couldn't load older messages. Try again" : 'Older messages');
  return <Button variant="link" label={label} busy={busy} onPress={load} />;
}

export function MessageList({ conversation, history, older, waiting }) {
  const { user } = useSession();
  const list = useRef(null);
  const [atEnd, setAtEnd] = useState(true);
  const [viewed, setViewed] = useState(null);
  const timezone = zoneOf(conversation);
  const today = dateIn(timezone, useNow(60_000));
  const messages = history?.newestFirst ?? NONE;
  const rows = useMemo(
    () => timelineOf({ messages, waiting, timezone }),
    [messages, waiting, timezone],
  );

  const isOurs = message => message.fromFamily === (user.role === 'guardian');
  const unread = messages.filter(message => !isOurs(message) && !message.readAt);
  const [firstNewSeq, setFirstNewSeq] = useState(null);
  if (!firstNewSeq && conversation.unread > 0 && unread.length > 0)
    setFirstNewSeq(unread.at(-1).seq);
  useReadMarks(conversation.id, unread[0]?.seq, atEnd);
  useAnnouncement(unread[0] && `New message from ${unread[0].senderName}`);

  const toEnd = () => list.current?.toEnd();
  const lastWritten = waiting.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) toEnd();
  }, [lastWritten]);

  const renderRow = ({ entry, message, day, startsGroup }) =>
    entry ? (
      <UnsentMessage entry={entry} />
    ) : (
      <StoredMessage
        {...{ message, day, today, timezone, startsGroup }}
        isOurs={isOurs(message)}
        isRead={message.seq <= history.theyReadUpTo}
        isFirstNew={message.seq === firstNewSeq}
        showsName={Boolean(conversation.clinicId) && !message.fromFamily}
        onOpenImage={setViewed}
      />
    );

  return (
    <View className="flex-1">
      <BottomUpList
        ref={list}
        rows={rows}
        renderRow={renderRow}
        top={older ? <OlderMessages {...older} /> : null}
        nearEnd={NEAR_END}
        onAtEnd={setAtEnd}
        onNearTop={() => older && !older.failed && older.load()}
      />
      {atEnd ? null : (
        <Button
          pill
          variant={unread.length > 0 ? 'main' : 'secondary'}
          icon="arrow-downward"
          label={unread.length > 0 ? `${unread.length} new` : 'Latest'}
          onPress={toEnd}
          className="absolute bottom-3 self-center"
        />
      )}
      {viewed ? (
        <FileViewer
          file={{ fileKey: viewed.attachmentKey, mime: viewed.attachmentMime }}
          title={conversation.child.fullName}
          onClose={() => setViewed(null)}
        />
      ) : null}
    </View>
  );
}
