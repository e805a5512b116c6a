import { useQueryClient } from '@tanstack/react-query';
import { threadKey } from '../../../../rules/messages.js';
import { ownNeedsReplyQuery, useInbox, useRecipients } from './useInbox';
import { useMergedDrafts } from './useMergedDrafts';
import { useDrafts, useUnsent } from './useUnsent';

// The inbox merged with this device's drafts and unsent messages. Empty threads are left out, and
// in the whole list those with unsent messages come first.
export function useThreadList(filters) {
  const fetchedAhead = useQueryClient().getQueryData(ownNeedsReplyQuery.queryKey);
  const inbox = useInbox({
    ...filters,
    ...(filters.needsReply && { placeholderData: fetchedAhead }),
  });
  const isFiltered = Object.values(filters).some(Boolean);
  const recipients = useRecipients().data ?? [];
  const entries = useUnsent();
  const drafts = useDrafts();
  useMergedDrafts(inbox.data?.map(thread => thread.child));
  if (!inbox.data) return inbox;

  const threads = new Map();
  for (const thread of [...inbox.data, ...(isFiltered ? [] : recipients)]) {
    const key = threadKey(thread);
    const waiting = entries.filter(entry => entry.thread === key);
    const draft = drafts[key];
    const hasContent =
      thread.lastMessage || waiting.length > 0 || draft?.files.length > 0 || draft?.text.trim();
    if (hasContent && !threads.has(key)) threads.set(key, { ...thread, key, waiting, draft });
  }
  const all = [...threads.values()];
  const isOrphan = entry => !isFiltered && entry.state !== 'sending' && !threads.has(entry.thread);
  const isWaiting = thread => !isFiltered && thread.waiting.length > 0;
  return {
    ...inbox,
    orphans: entries.filter(isOrphan),
    data: [...all.filter(isWaiting), ...all.filter(thread => !isWaiting(thread))],
  };
}
