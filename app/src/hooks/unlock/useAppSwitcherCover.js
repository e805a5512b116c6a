import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';
import { hideFromAppSwitcher } from '../../services/deviceUnlock';

// Keeps the app's content out of the app switcher. Gives whether the app must draw a cover of its
// own: the system's blur on iOS leaves an open sheet or viewer clear.
export function useAppSwitcherCover(enabled) {
  const [isInactive, setInactive] = useState(false);

  useEffect(() => {
    if (!enabled) return;
    const show = hideFromAppSwitcher();
    const watching = AppState.addEventListener('change', state => setInactive(state !== 'active'));
    return () => {
      show();
      watching.remove();
    };
  }, [enabled]);

  return Boolean(enabled) && isInactive && Platform.OS === 'ios';
}
