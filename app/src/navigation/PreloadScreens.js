import { useIsFetching } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useOnline } from '../hooks/useConnection';
import { loadCipher } from '../utils/lazyCipher';

// Long enough for a screen that has just got its data to ask for more.
const QUIET_MS = 100;

// Fetches the role's screens, so that each still opens once the signal is gone. It waits for the
// first screen's data, which needs the connection more.
export function PreloadScreens({ routes }) {
  const online = useOnline();
  const isFetching = useIsFetching({ predicate: query => query.state.data === undefined }) > 0;
  useEffect(() => {
    if (!online || isFetching) return;
    const screens = [...routes.tabs, ...routes.stack];
    const preload = () =>
      Promise.allSettled([loadCipher(), ...screens.map(route => route.preload())]);
    const timer = setTimeout(preload, QUIET_MS);
    return () => clearTimeout(timer);
  }, [routes, online, isFetching]);
  return null;
}
