import { useIsFetching, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { prefetch } from '../hooks/firstQueries';
import { useOnline } from '../hooks/useConnection';
import { loadCipher } from '../utils/lazyCipher';

// Long enough for a screen that has just got its data to ask for more.
const QUIET_MS = 100;

// Fetches the role's screens, so that each still opens once the signal is gone. A screen that exports
// `firstQueries(user)` also gets those, so that it has something to show when it is first opened.
// All this waits for the first screen's data, which needs the connection more.
export function PreloadScreens({ routes, user }) {
  const queryClient = useQueryClient();
  const online = useOnline();
  const isFetching = useIsFetching({ predicate: query => query.state.data === undefined }) > 0;
  useEffect(() => {
    if (!online || isFetching) return;
    async function preload(route) {
      const screen = await route.preload();
      for (const query of screen?.firstQueries?.(user) ?? []) {
        if (!queryClient.getQueryState(query.queryKey)) prefetch(queryClient, query);
      }
    }
    const preloadAll = () =>
      Promise.allSettled([loadCipher(), ...[...routes.tabs, ...routes.stack].map(preload)]);
    const timer = setTimeout(preloadAll, QUIET_MS);
    return () => clearTimeout(timer);
  }, [routes, user, queryClient, online, isFetching]);
  return null;
}
