import { useNavigation } from '@react-navigation/native';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSession } from '../../context/SessionContext';
import { startOutbox } from '../../services/messages/startOutbox';
import {
  prefetchThreads,
  sendReadMarks,
  subscribeToThreads,
} from '../../services/messages/threadCache';
import { conversationInView } from '../../utils/conversationInView';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useSocketEvent, useSocketStatus } from '../useConnection';
import { useClosingWarning } from './useClosingWarning';
import { useInbox, useRecipients } from './useInbox';
import { useUnsentCount } from './useUnsent';

// A reply can leave the outbox long after its writer has left the thread.
function useUnansweredWarning(userId) {
  const navigation = useNavigation();
  useSocketEvent('message.new', ({ message, needsReply }) => {
    const { conversationId, senderId, fromFamily } = message;
    const isOwnReply = senderId === userId && !fromFamily;
    if (!isOwnReply || !needsReply || conversationInView.getState().id === conversationId) return;
    toast(t('Your reply was sent. A newer message from that family still needs a reply.'), {
      tone: 'caution',
      action: {
        label: t('Open', { context: 'verb' }),
        onPress: () => navigation.navigate('Conversation', { conversationId }),
      },
    });
  });
}

// Runs while someone is signed in. Prefetches a family's latest threads and recipients for use
// offline.
export function useMessaging() {
  const { user, store } = useSession();
  const queryClient = useQueryClient();
  const { id, role } = user;
  const isFamily = role === 'guardian';
  const isRestoring = useIsRestoring();
  const canSendMarks = useSocketStatus() === 'ready' && !isRestoring;
  const { data: threads, isFetching } = useInbox({ enabled: isFamily });
  useRecipients();
  useUnansweredWarning(id);
  // Staff keep their outbox in session storage, so closing the tab would lose it.
  useClosingWarning(useUnsentCount() > 0 && !isFamily);

  useEffect(() => subscribeToThreads(queryClient, { id, role }), [queryClient, id, role]);
  useEffect(() => {
    if (canSendMarks) sendReadMarks(queryClient);
  }, [queryClient, canSendMarks]);
  useEffect(() => startOutbox(store), [store]);
  useEffect(() => {
    if (isFamily && threads && !isFetching) prefetchThreads(queryClient, threads);
  }, [queryClient, isFamily, threads, isFetching]);
}
