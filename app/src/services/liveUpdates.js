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
    socket.on('stale', ({ keys }) => keys.forEach(key => refetch(queryClient, key))),
    socket.on('queue.updated', frame => applyQueueFrame(queryClient, frame)),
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
