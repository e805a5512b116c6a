import { createStore } from 'zustand/vanilla';

// The id of the thread on screen. Its new messages raise no notice.
export const conversationInView = createStore(() => ({ id: null }));
