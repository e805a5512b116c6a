import { createStore } from 'zustand/vanilla';

// A phone app is installed already.
export const installation = createStore(() => ({ way: null }));

export function watchInstallation() {}
