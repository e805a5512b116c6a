import { focusManager, hashKey, onlineManager } from '@tanstack/react-query';
import { setServerTime } from '../utils/clock';
import { api } from './api';
import { refetch, whenIdle } from './queryCache';
import { queryKeys } from './queryKeys';
import { isDeskNewerThan } from './queue';
import { applyQueueFrame } from './queueUpdates';
import { expireSession } from './session';
import { socket } from './socket';

const ASK_WHY_MS = 3000;

// A change's `stale` frame comes just before its queue frame, which would restart any fetch under
// way. So the fetch waits this long.
const QUEUE_FRAME_MS = 100;

let lastPushAt = 0;

// Fetches `keys` if the socket stays silent about a change that began at `since`. On a weak signal,
// a socket can die unnoticed.
export async function fetchUnlessPushed(queryClient, keys, since) {
  await new Promise(resolve => setTimeout(resolve, 2 * QUEUE_FRAME_MS));
  if (lastPushAt < since) await Promise.all(keys.map(key => refetch(queryClient, key)));
}

// A socket is closed without a reason. A request's refusal says if the account is deleted.
const endRefusedSession = token =>
  api
    .get('/account', undefined, { timeout: ASK_WHY_MS })
    .catch(() => {})
    .then(() => expireSession(token));

// Keeps the socket open and the cache in step with the server, until the result is called.
export function startLiveUpdates(token, queryClient) {
  let isFirstConnection = true;
  const subscriptions = [
    socket.on('ready', async frame => {
      setServerTime(frame.now);
      if (!isFirstConnection) return refetch(queryClient);
      isFirstConnection = false;
      const readyAt = performance.now();
      // Cancelling the first screen's requests would make it wait for them twice.
      await whenIdle(queryClient);
      // The desk's queues are large. They are fetched again only if news came before the socket did.
      const isCurrent = ({ queryKey }) =>
        hashKey(queryKey) === hashKey(queryKeys.queue.desk) &&
        isDeskNewerThan(readyAt - frame.quietMs);
      refetch(queryClient, undefined, { predicate: query => !isCurrent(query) });
    }),
    socket.on('resync', () => refetch(queryClient)),
    socket.on('stale', ({ keys }) =>
      setTimeout(() => keys.forEach(key => refetch(queryClient, key)), QUEUE_FRAME_MS),
    ),
    socket.on('queue.updated', frame => applyQueueFrame(queryClient, frame)),
    ...['stale', 'queue.updated'].map(type => socket.on(type, () => (lastPushAt = Date.now()))),
    socket.on('refused', endRefusedSession),
    onlineManager.subscribe(online => (online ? socket.wake() : socket.drop())),
    focusManager.subscribe(focused => focused && socket.wake()),
  ];
  socket.connect(token);

  return () => {
    subscriptions.forEach(unsubscribe => unsubscribe());
    socket.close();
  };
}
