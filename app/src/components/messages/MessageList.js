import { useEffect, useMemo, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { dateIn } from '../../../../rules/calendar.js';
import { useSession } from '../../context/SessionContext';
import { useReadMarks } from '../../hooks/messages/useReadMarks';
import { useNow } from '../../hooks/useNow';
import { zoneOf } from '../../utils/threadLabels';
import { timelineOf } from '../../utils/timeline';
import { Button } from '../common';
import { FileViewer } from '../files/FileViewer';
import { StoredMessage } from './StoredMessage';
import { UnsentMessage } from './UnsentMessage';

const NEAR_END = 80;
const NONE = [];
const keepsPlace = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_END };

function OlderMessages({ load, busy, failed, waitsForSignal }) {
  const waiting = waitsForSignal && 'Older messages will load when you reconnect';
  const label = waiting || (failed ? "Couldn't load older messages. Try again" : 'Older messages');
  return <Button variant="link" label={label} busy={busy} onPress={load} />;
}

// Drawn from the bottom up, so a long thread opens at its end with no scrolling.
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

  const toEnd = () => list.current?.scrollToOffset({ offset: 0, animated: false });
  const lastWritten = waiting.at(-1)?.clientId;
  useEffect(() => {
    if (lastWritten) toEnd();
  }, [lastWritten]);

  const renderItem = ({ item: { entry, message, day, startsBurst } }) =>
    entry ? (
      <UnsentMessage entry={entry} />
    ) : (
      <StoredMessage
        {...{ message, day, today, timezone, startsBurst }}
        isOurs={isOurs(message)}
        isRead={message.seq <= history.theyReadUpTo}
        isFirstNew={message.seq === firstNewSeq}
        showsName={Boolean(conversation.clinicId) && !message.fromFamily}
        onOpenImage={setViewed}
      />
    );

  return (
    <View className="flex-1">
      <FlatList
        ref={list}
        inverted
        role="region"
        aria-label="Messages, newest first"
        tabIndex={0}
        data={rows}
        renderItem={renderItem}
        initialNumToRender={20}
        maintainVisibleContentPosition={keepsPlace}
        onScroll={({ nativeEvent }) => setAtEnd(nativeEvent.contentOffset.y <= NEAR_END)}
        scrollEventThrottle={100}
        onEndReached={() => older && !older.failed && older.load()}
        ListFooterComponent={older ? <OlderMessages {...older} /> : null}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="px-4 py-3"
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
          file={{ fileKey: viewed.attachmentKey }}
          title={conversation.child.fullName}
          onClose={() => setViewed(null)}
        />
      ) : null}
    </View>
  );
}
