import { useStore } from 'zustand';
import { unsent } from '../../services/messages/unsent';

export const useUnsent = () => useStore(unsent);

export const useUnsentCount = () => useStore(unsent, ({ entries }) => entries.length);
