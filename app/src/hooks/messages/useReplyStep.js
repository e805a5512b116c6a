import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { threadKey } from '../../../../rules/messages.js';
import { useSession } from '../../context/SessionContext';
import { markDone, undoDone } from '../../services/messages/conversations';
import { readSeqOf } from '../../services/messages/history';
import { dropFromNeedsReply, historyQuery } from '../../services/messages/threadCache';
import { refetch } from '../../services/queryCache';
import { queryKeys } from '../../services/queryKeys';
import { toast } from '../../utils/toast';
import { useAction } from '../useAction';
import { useInbox } from './useInbox';
import { useUnsent } from './useUnsent';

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
      toast(`Done: ${child.fullName}`, { action: { label: 'Undo', onPress: undo } });
      onDone();
    },
  });
}

// The one step that finishes a thread for a doctor or the desk, as `{ label, icon, run, busy }`, or
// null. `onMoveOn(nextId)` is given while they work through Needs reply, and gets no id at its end.
export function useReplyStep(conversation, composer, onMoveOn) {
  const { user } = useSession();
  const queryClient = useQueryClient();
  const entries = useUnsent();
  const isAnswered = thread =>
    entries.some(entry => entry.thread === threadKey(thread) && entry.state === 'sending');
  const isStaff = user.role !== 'guardian';
  const next = useNextThread(conversation, isAnswered, isStaff && Boolean(onMoveOn));
  const history = useQuery({ ...historyQuery(queryClient, conversation.id), enabled: false }).data;
  const moveOn = () => onMoveOn?.(next?.id);
  const done = useDone(conversation, moveOn);
  if (!isStaff) return null;

  if (composer.canSend) {
    const run = async () => (await composer.send()) && moveOn();
    return onMoveOn
      ? { label: next ? 'Send and next' : 'Send and close', icon: 'skip-next', run }
      : null;
  }
  const newest = history?.newestFirst[0];
  const isWaiting =
    newest?.seq > conversation.lastSeq ? newest.fromFamily : conversation.waitingSince;
  if (isWaiting && !isAnswered(conversation)) {
    const run = () => done.run(readSeqOf(history));
    return { label: 'Done', icon: 'check', hint: 'No reply needed?', busy: done.busy, run };
  }
  return next ? { label: 'Next', icon: 'skip-next', run: moveOn } : null;
}
