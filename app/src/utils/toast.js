import { createStore } from 'zustand/vanilla';

export const toasts = createStore(() => ({ current: null, hosts: [] }));

// `onShown` is called once someone can see it.
export function toast(message, { tone = 'good', action, onShown } = {}) {
  toasts.setState({ current: { message, tone, action, onShown } });
}

export const dismissToast = () => toasts.setState({ current: null });
