import { createStore } from 'zustand/vanilla';

export const toasts = createStore(() => ({ current: null, hosts: [] }));

export function toast(message, { tone = 'good', action } = {}) {
  toasts.setState({ current: { message, tone, action } });
}

export const dismissToast = () => toasts.setState({ current: null });
