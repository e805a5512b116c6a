import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useContext, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { UnlockContext } from '../context/UnlockContext';
import { overlays } from '../utils/overlays';

const watchForeground = onChange => focusManager.subscribe(onChange);

export const isInForeground = () => focusManager.isFocused();

// Whether someone can see the app: it is in the foreground, and not behind the unlock cover.
export function useAppInView() {
  const isLocked = useContext(UnlockContext)?.locked;
  return useSyncExternalStore(watchForeground, isInForeground) && !isLocked;
}

// Whether someone can see this screen: it is on top, with no sheet or viewer over it.
export function useScreenInView() {
  const isAppInView = useAppInView();
  const isCovered = useStore(overlays, ({ open }) => open > 0);
  return useIsFocused() && isAppInView && !isCovered;
}
