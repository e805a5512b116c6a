import { threadKey } from '../../../../rules/messages.js';
import { useInbox, useRecipients } from './useInbox';
import { useDrafts, useUnsent } from './useUnsent';

// The inbox merged with this device's drafts and unsent messages. Threads with unsent messages come
// first, and empty threads are left out.
export function useThreadList({ unread }) {
  const inbox = useInbox({ unread });
  const recipients = useRecipients().data ?? [];
  const entries = useUnsent();
  const drafts = useDrafts();
  if (!inbox.data) return inbox;

  const threads = new Map();
  for (const thread of [...inbox.data, ...(unread ? [] : recipients)]) {
    const key = threadKey(thread);
    const waiting = entries.filter(entry => entry.thread === key);
    const draft = drafts[key]?.trim();
    const hasContent = thread.lastMessage || waiting.length > 0 || draft;
    if (hasContent && !threads.has(key)) threads.set(key, { ...thread, key, waiting, draft });
  }
  const all = [...threads.values()];
  const isOrphan = entry => !unread && entry.state !== 'sending' && !threads.has(entry.thread);
  const isWaiting = thread => thread.waiting.length > 0;
  return {
    ...inbox,
    orphans: entries.filter(isOrphan),
    data: [...all.filter(isWaiting), ...all.filter(thread => !isWaiting(thread))],
  };
}
