import { createStore } from 'zustand/vanilla';

// The signed-in person's outbox, the messages that wait in it, and their drafts by thread.
export const unsent = createStore(() => ({ outbox: null, entries: [], drafts: {} }));
