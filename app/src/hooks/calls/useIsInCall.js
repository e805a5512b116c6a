import { create } from 'zustand';

// Whether this device has a call open, also under another screen.
export const useIsInCall = create(() => false);
