import { createStore } from 'zustand/vanilla';

// The `id` of the thread on screen, whose new messages raise no notice. `endSeq` was its newest
// message when the list was last scrolled to its end.
export const conversationInView = createStore(() => ({ id: null, endSeq: 0 }));
