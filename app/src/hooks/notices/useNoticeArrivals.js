import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef } from 'react';
import { useSession } from '../../context/SessionContext';
import { createLocalNotifier } from '../../services/notices/localNotifier';
import { registerDevice } from '../../services/notices/notices';
import { queryKeys } from '../../services/queryKeys';
import { useSocketEvent } from '../useConnection';
import { useStableCallback } from '../useStableCallback';
import { useNoticeQuery } from './useNotices';

// Keeps the list of notices up to date, and gives it. Calls `onArrival` once for each new one, also
// for one that came while the connection was down. What is there at the start is not new.
export function useNoticeArrivals(onArrival) {
  const { user, store } = useSession();
  const queryClient = useQueryClient();
  const notifier = useMemo(() => createLocalNotifier(store), [store]);
  const { data, isFetchedAfterMount } = useNoticeQuery({ enabled: user.role !== 'admin' });
  const knownIds = useRef(new Set());
  const hasStarted = useRef(false);

  const learnOf = useStableCallback((notice, isNew) => {
    if (knownIds.current.has(notice.id)) return;
    knownIds.current.add(notice.id);
    if (isNew && !notice.seen) onArrival(notice);
  });

  // Notices also work on an unregistered device, and registration is retried on the next
  // connection.
  useSocketEvent('ready', () =>
    notifier
      .register()
      .then(registerDevice)
      .catch(() => {}),
  );

  // The frame is shown without waiting for the list, since the mail about a turn waits 2 seconds.
  useEffect(
    () =>
      notifier.onReceive(notice => {
        queryClient.setQueryData(
          queryKeys.notices,
          listed => listed && [notice, ...listed.filter(({ id }) => id !== notice.id)],
        );
        learnOf(notice, true);
      }),
    [notifier, queryClient, learnOf],
  );

  useEffect(() => {
    if (!data) return;
    [...data].reverse().forEach(notice => learnOf(notice, hasStarted.current));
    hasStarted.current = isFetchedAfterMount;
  }, [data, isFetchedAfterMount, learnOf]);

  return data;
}
