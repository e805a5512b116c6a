import { useMemo } from 'react';
import { useStore } from 'zustand';
import { threadKey } from '../../../../rules/messages.js';
import { isInDoubt, stateOf } from '../../services/messages/outbox';
import { unsent } from '../../services/messages/unsent';
import { useSocketStatus } from '../useConnection';
import { useNow } from '../useNow';

const USUAL_SEND_MS = 3000;
const IDLE_TICK_MS = 3_600_000;

export const useUnsentCount = () => useStore(unsent, ({ entries }) => entries.length);

// Those that are no longer tried: out of time, or refused.
export const useStuckMessages = () => useUnsent().filter(({ state }) => state !== 'sending');

// Those of one conversation.
export function useUnsentIn(conversation) {
  const key = threadKey(conversation);
  const entries = useUnsent();
  return useMemo(() => entries.filter(entry => entry.thread === key), [entries, key]);
}

export const useOutbox = () => useStore(unsent, ({ outbox }) => outbox);

export const useDrafts = () => useStore(unsent, ({ drafts }) => drafts);

// The outbox's messages, each with its `state`, and `isLate` once it has waited longer than a
// normal send takes.
export function useUnsent() {
  const entries = useStore(unsent, state => state.entries);
  const connected = useSocketStatus() === 'ready';
  useNow(entries.length > 0 ? USUAL_SEND_MS : IDLE_TICK_MS);
  const now = entries.length > 0 ? Date.now() : 0;

  return useMemo(
    () =>
      entries.map(entry => ({
        ...entry,
        state: stateOf(entry, now),
        isInDoubt: isInDoubt(entry),
        isLate: !connected || Boolean(entry.refusal) || now - entry.writtenAt >= USUAL_SEND_MS,
      })),
    [entries, connected, now],
  );
}
