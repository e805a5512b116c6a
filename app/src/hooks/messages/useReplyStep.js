import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { threadKey } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { markDone, undoDone } from '../../services/messages/conversations';
import { dropFromNeedsReply, historyQuery } from '../../services/messages/threadCache';
import { refetch } from '../../services/queryCache';
import { queryKeys } from '../../services/queryKeys';
import { t } from '../../utils/i18n';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';
import { stepKey } from './stepKey';
import { useInbox } from './useInbox';
import { useUnsent } from './useUnsent';
import { useWaitingMessages } from './useWaitingMessages';

// The thread that has waited next longest, or else the first that was skipped.
function useNextThread(conversation, isAnswered, enabled) {
  const queryClient = useQueryClient();
  const [place] = useState(conversation.waitingSince ?? '');
  const threads = useInbox({ needsReply: true, enabled }).data ?? [];
  const others = threads.filter(thread => thread.id !== conversation.id && !isAnswered(thread));
  const next = enabled ? (others.find(one => one.waitingSince >= place) ?? others[0]) : undefined;
  const nextId = next?.id;
  useEffect(() => {
    if (nextId) queryClient.prefetchQuery(historyQuery(queryClient, nextId));
  }, [queryClient, nextId]);
  return next;
}

function useDone(conversation, onDone) {
  const queryClient = useQueryClient();
  const { id, child } = conversation;
  // The thread has left the screen by the time of an Undo.
  const undo = () =>
    undoDone(id).then(
      () => refetch(queryClient, queryKeys.conversations.all),
      error => toast(error.message, { tone: 'bad' }),
    );
  return useAction(upToSeq => markDone(id, upToSeq), {
    invalidates: [queryKeys.conversations.all],
    onSuccess() {
      dropFromNeedsReply(queryClient, id);
      toast(t('Done: {{child}}', { child: child.fullName }), {
        action: { label: t('Undo'), onPress: undo },
      });
      onDone();
    },
  });
}

// A slow Done must not move someone away from another thread that they have opened meanwhile.
function useWhileOpen(action) {
  const isOpen = useRef(false);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);
  return () => isOpen.current && action();
}

// The one step that finishes a thread for a doctor or the desk, as `{ label, icon, run, busy }`, or
// null. `onMoveOn(nextId)` is given while they work through Needs reply, and gets no id at its end.
export function useReplyStep(conversation, composer, onMoveOn) {
  const { user } = useSession();
  const entries = useUnsent();
  const waiting = useWaitingMessages(conversation);
  const isAnswered = thread =>
    entries.some(entry => entry.thread === threadKey(thread) && entry.state === 'sending');
  const isStaff = user.role !== 'guardian';
  const next = useNextThread(conversation, isAnswered, isStaff && Boolean(onMoveOn));
  const moveOn = useWhileOpen(() => {
    stepKey.threadChanged();
    onMoveOn?.(next?.id);
  });
  const done = useDone(conversation, moveOn);
  if (!isStaff) return null;

  if (composer.canSend) {
    // The thread stays open while it holds a question that the reply did not answer.
    async function run() {
      const sent = await composer.send();
      if (sent && waiting.every(({ seq }) => seq <= sent.upToSeq)) moveOn();
    }
    return onMoveOn
      ? { label: next ? t('Send and next') : t('Send and close'), icon: 'skip-next', run }
      : null;
  }
  if (waiting.length > 0) {
    const run = () => done.run(composer.seenSeq());
    return { label: t('Done'), icon: 'check', hint: t('No reply needed?'), busy: done.busy, run };
  }
  return next ? { label: t('Next'), icon: 'skip-next', run: moveOn } : null;
}
