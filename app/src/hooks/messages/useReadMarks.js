import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useSession } from '../../context/SessionContext';
import { markRead } from '../../services/messages/conversations';
import {
  hasUnsentMark,
  newestSeq,
  oldestSeq,
  readSeqOf,
  unreadIn,
} from '../../services/messages/history';
import { lowerUnread, noteSeen } from '../../services/messages/threadCache';
import { conversationInView } from '../../utils/conversationInView';
import { useSocketStatus } from '../useConnection';
import { useScreenInView } from '../useInView';

// Marks a message as read once it, and every unread one before it, has been on screen. The list
// reports those through `onSeen(ids)`, while `inView`.
export function useReadMarks(conversationId, history, atEnd) {
  const { user } = useSession();
  const queryClient = useQueryClient();
  const inView = useScreenInView();
  const connected = useSocketStatus() === 'ready';
  const [seenIds, setSeenIds] = useState(new Set());
  const { mutate } = useMutation({ mutationFn: seq => markRead(conversationId, seq), retry: 3 });

  const unread = unreadIn(history, user);
  const startsEarlier = oldestSeq(history) > readSeqOf(history) + 1;
  const unseen = unread.filter(({ id }) => !seenIds.has(id));
  const firstUnseenSeq = unseen[0]?.seq ?? Infinity;
  const newlyRead = startsEarlier ? [] : unread.filter(({ seq }) => seq < firstUnseenSeq);
  const seenUpTo = newlyRead.at(-1)?.seq;
  const readOffline = connected ? 0 : newlyRead.length;
  const markToSend = connected && hasUnsentMark(history) && history.seenUpTo;

  useEffect(() => {
    if (seenUpTo) noteSeen(queryClient, conversationId, seenUpTo);
    if (readOffline) lowerUnread(queryClient, conversationId, readOffline);
  }, [queryClient, conversationId, seenUpTo, readOffline]);

  useEffect(() => {
    if (markToSend) mutate(markToSend);
  }, [markToSend, mutate]);

  useEffect(() => {
    if (!inView) return;
    conversationInView.setState({ id: conversationId });
    return () => conversationInView.setState(conversationInView.getInitialState());
  }, [inView, conversationId]);

  const endSeq = inView && atEnd && newestSeq(history);
  useEffect(() => {
    if (endSeq) conversationInView.setState({ endSeq });
  }, [endSeq, conversationId]);

  const onSeen = ids =>
    setSeenIds(seen => (ids.every(id => seen.has(id)) ? seen : new Set([...seen, ...ids])));
  return { unread, unseen, startsEarlier, inView, onSeen };
}
