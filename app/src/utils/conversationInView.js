import { createStore } from 'zustand/vanilla';

// The thread on screen, whose new messages need no notice.
export const conversationInView = createStore(() => ({ id: null }));
