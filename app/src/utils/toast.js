import { createStore } from 'zustand/vanilla';

export const toasts = createStore(() => ({ current: null, hosts: [] }));

// `onShown` is called once someone can see it. `noticeId` names the notice that it announces.
export function toast(message, { tone = 'good', action, onShown, noticeId } = {}) {
  toasts.setState({ current: { message, tone, action, onShown, noticeId } });
}

export const dismissToast = () => toasts.setState({ current: null });
