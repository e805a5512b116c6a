import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { useSession } from '../../context/SessionContext';
import { useReadMarks } from '../../hooks/messages/useReadMarks';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { needsName, zoneOf } from '../../utils/threadLabels';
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
  const { unread, unseen, startsEarlier, inView, onSeen } = useReadMarks(conversation.id, history);
  useAnnouncement(unread.length > 0 && `New message from ${unread.at(-1).senderName}`);

  // The thread opens at its first unread message, which may lie before the newest page.
  const isCatchingUp = startsEarlier && Boolean(older) && !older.failed && !older.isPaused;
  useEffect(() => {
    if (isCatchingUp) older.load();
  });
  const [firstNewSeq, setFirstNewSeq] = useState(null);
  if (!firstNewSeq && !isCatchingUp && conversation.unread > 0 && unread.length > 0) {
    setFirstNewSeq(unread[0].seq);
  }

  const toFirstUnseen = () => list.current.showRow(unseen[0].id);
  const revealedSeq = useRef(0);
  useLayoutEffect(() => {
    if (isCatchingUp || !(unseen.at(-1)?.seq > revealedSeq.current)) return;
    revealedSeq.current = unseen.at(-1).seq;
    if (atEnd) toFirstUnseen();
  });

  const toEnd = () => list.current?.toEnd();
  const lastWritten = waiting.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) toEnd();
  }, [lastWritten]);

  // At the end, a new message is unseen only for a moment. Older ones there were scrolled past.
  const hasSkipped = unseen.length > 0 && unseen.at(-1) !== unread.at(-1);
  const toUnseen = unseen.length > 0 &&
    (!atEnd || hasSkipped) && {
      label: `${unseen.length} new`,
      icon: hasSkipped ? 'arrow-upward' : 'arrow-downward',
      onPress: toFirstUnseen,
    };
  const jump =
    toUnseen ||
    (!atEnd && { variant: 'secondary', label: 'Latest', icon: 'arrow-downward', onPress: toEnd });

  const renderRow = ({ entry, message, day, startsGroup }) =>
    entry ? (
      <UnsentMessage entry={entry} />
    ) : (
      <StoredMessage
        {...{ message, day, today, timezone, startsGroup }}
        isOurs={isOurs(message)}
        isRead={message.seq <= history.theyReadUpTo}
        isFirstNew={message.seq === firstNewSeq}
        showsName={needsName(message, conversation, user)}
        recordsChildId={user.role === 'staff' ? null : conversation.childId}
        onOpenFile={setViewed}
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
        watchedKeys={inView ? unseen.map(({ id }) => id) : NONE}
        onSeen={onSeen}
        onAtEnd={setAtEnd}
        onNearTop={() => older && !older.failed && older.load()}
      />
      {jump ? <Button pill {...jump} className="absolute bottom-3 self-center" /> : null}
      {viewed ? (
        <FileViewer
          file={{ fileKey: viewed.attachmentKey, mime: viewed.attachmentMime }}
          title={viewed.attachmentName?.replace(/\.pdf$/i, '') ?? conversation.child.fullName}
          onClose={() => setViewed(null)}
        />
      ) : null}
    </View>
  );
}
