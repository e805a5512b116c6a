import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { useSession } from '../../context/SessionContext';
import { useReadMarks } from '../../hooks/messages/useReadMarks';
import { useWaitingMessages } from '../../hooks/messages/useWaitingMessages';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useNow } from '../../hooks/useNow';
import { t } from '../../utils/i18n';
import { isCovering, needsName, zoneOf } from '../../utils/threadLabels';
import { fileOf, timelineOf } from '../../utils/timeline';
import { Button } from '../common';
import { FileViewer } from '../files/FileViewer';
import { BottomUpList } from './BottomUpList';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

const NEAR_END = 80;
const NONE = [];

function OlderMessages({ load, busy, failed, isPaused }) {
  const waiting = isPaused && t('Older messages will load when you reconnect');
  const label =
    waiting || (failed ? t("Couldn't load older messages. Try again") : t('Older messages'));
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
  const { unread, unseen, startsEarlier, inView, onSeen } = useReadMarks(
    conversation.id,
    history,
    atEnd,
  );
  const unseenRows = rows.filter(({ group }) => unseen.includes(group?.at(-1)));
  const onRowsSeen = keys =>
    onSeen(
      unseenRows
        .filter(({ key }) => keys.includes(key))
        .flatMap(({ group }) => group.map(({ id }) => id)),
    );
  const passedOver = useWaitingMessages(conversation).filter(one => one.wasPassedOver);
  const savesToRecords = user.role !== 'staff' && !isCovering(conversation, user);
  useAnnouncement(
    unread.length > 0 && t('New message from {{sender}}', { sender: unread.at(-1).senderName }),
  );

  // The thread opens at its first unread message, which may lie before the newest page.
  const isCatchingUp = startsEarlier && Boolean(older) && !older.failed && !older.isPaused;
  useEffect(() => {
    if (isCatchingUp) older.load();
  });
  const [firstNewSeq, setFirstNewSeq] = useState(null);
  if (!firstNewSeq && !isCatchingUp && conversation.unread > 0 && unread.length > 0) {
    setFirstNewSeq(unread[0].seq);
  }

  const toFirstUnseen = () => list.current.showRow(unseenRows.at(-1).key);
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
      label: t('{{count}} new', { count: unseen.length, defaultValue_one: '1 new' }),
      icon: hasSkipped ? 'arrow-upward' : 'arrow-downward',
      onPress: toFirstUnseen,
    };
  const jump =
    toUnseen ||
    (!atEnd && {
      variant: 'secondary',
      label: t('Latest'),
      icon: 'arrow-downward',
      onPress: toEnd,
    });

  const renderRow = ({ entry, group, day, startsTurn }) =>
    entry ? (
      <UnsentMessage entry={entry} />
    ) : (
      <StoredMessage
        {...{ group, day, today, timezone, startsTurn, savesToRecords }}
        childId={conversation.childId}
        isOurs={isOurs(group[0])}
        isRead={group.at(-1).seq <= history.theyReadUpTo}
        isFirstNew={group.some(({ seq }) => seq === firstNewSeq)}
        stillWaits={passedOver.some(({ seq }) => seq === group.at(-1).seq)}
        showsName={needsName(group[0], conversation, user)}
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
        watchedKeys={inView ? unseenRows.map(({ key }) => key) : NONE}
        onSeen={onRowsSeen}
        onAtEnd={setAtEnd}
        onNearTop={() => older && !older.failed && older.load()}
      />
      {jump ? <Button pill {...jump} className="absolute bottom-3 self-center" /> : null}
      {viewed ? (
        <FileViewer
          file={fileOf(viewed)}
          files={rows
            .find(({ group }) => group?.some(({ id }) => id === viewed.id))
            ?.group.map(fileOf)}
          title={conversation.child.fullName}
          onClose={() => setViewed(null)}
        />
      ) : null}
    </View>
  );
}
