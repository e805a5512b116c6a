import { createStore } from 'zustand/vanilla';

// How many sheets and viewers lie over the screen.
export const overlays = createStore(() => ({ open: 0 }));
