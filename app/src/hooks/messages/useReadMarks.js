import { useIsFocused } from '@react-navigation/native';
import { focusManager, useMutation } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { markRead } from '../../services/messages/conversations';
import { conversationInView } from '../../utils/conversationInView';
import { useSocketStatus } from '../useConnection';

const watchForeground = onChange => focusManager.subscribe(onChange);

// Marks messages as read, but only while the thread is visible and scrolled to its end.
export function useReadMarks(conversationId, newestUnreadSeq, atEnd) {
  const inForeground = useSyncExternalStore(watchForeground, () => focusManager.isFocused());
  const inView = useIsFocused() && inForeground;
  const connected = useSocketStatus() === 'ready';
  const { mutate } = useMutation({ mutationFn: seq => markRead(conversationId, seq), retry: 3 });

  useEffect(() => {
    if (inView && atEnd && connected && newestUnreadSeq) mutate(newestUnreadSeq);
  }, [inView, atEnd, connected, newestUnreadSeq, mutate]);

  useEffect(() => {
    if (!inView) return;
    conversationInView.setState({ id: conversationId });
    return () => conversationInView.setState({ id: null });
  }, [inView, conversationId]);
}
