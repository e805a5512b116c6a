import { createStore } from 'zustand/vanilla';

// The signed-in person's outbox, and the messages that wait in it.
export const unsent = createStore(() => ({ outbox: null, entries: [] }));
