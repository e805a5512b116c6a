import { isWithdrawn } from '../../utils/errors';
import { refetch } from '../queryCache';
import { socket } from '../socket';
import { fetchMessages } from './conversations';
import { agreesWith, newestPageOf, newestSeq, oldestSeq, withPage, withReadMark } from './history';
import { unsent } from './unsent';

const KEPT_THREADS = 20;
const PREFETCHED_THREADS = 10;
const LIST_REFRESH_MS = 250;

const historyKey = id => ['messages', id];

export const partiesKey = idOrPair => ['conversations', 'parties', idOrPair];

function dropOldThreads(queryClient) {
  const cache = queryClient.getQueryCache();
  for (const queryKey of [['messages'], ['conversations', 'parties']]) {
    cache
      .findAll({ queryKey, type: 'inactive', fetchStatus: 'idle' })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(KEPT_THREADS - 1)
      .forEach(query => cache.remove(query));
  }
}

// On leaving a thread, so that it opens as fast the next time however far it was scrolled.
export function dropOlder(queryClient, id) {
  const { data, error } = queryClient.getQueryState(historyKey(id)) ?? {};
  // Setting data would also clear a refusal, and so save a withdrawn thread again.
  if (data && !isWithdrawn(error)) queryClient.setQueryData(historyKey(id), newestPageOf(data));
}

// Fetches the newest page alone, however much was missed or has been scrolled through.
export const historyQuery = (queryClient, id) => ({
  queryKey: historyKey(id),
  structuralSharing: false,
  async queryFn() {
    const before = queryClient.getQueryData(historyKey(id));
    const page = await fetchMessages(id);
    unsent.getState().outbox?.confirm(page.items);
    dropOldThreads(queryClient);
    const held = queryClient.getQueryData(historyKey(id));
    return withPage(agreesWith(before, page) ? held : undefined, page);
  },
});

export function prefetchThreads(queryClient, threads) {
  for (const { id, lastSeq } of threads.slice(0, PREFETCHED_THREADS)) {
    const isBehind = newestSeq(queryClient.getQueryData(historyKey(id))) < lastSeq;
    if (isBehind) queryClient.prefetchQuery(historyQuery(queryClient, id));
  }
}

export async function fetchOlder(queryClient, id) {
  const before = oldestSeq(queryClient.getQueryData(historyKey(id)));
  const page = await fetchMessages(id, { before });
  queryClient.setQueryData(historyKey(id), history => withPage(history, page));
}

// Keeps threads, lists and the badge in step with the socket, until the result is called.
export function followThreads(queryClient, isFamily) {
  let refreshing = null;

  function refreshLists() {
    refreshing ??= setTimeout(() => {
      refreshing = null;
      refetch(queryClient, ['conversations', 'inbox']);
    }, LIST_REFRESH_MS);
  }

  function onMessage({ message }) {
    const key = historyKey(message.conversationId);
    const history = queryClient.getQueryData(key);
    const follows = message.seq <= newestSeq(history) + 1;
    const isFromHere = unsent.getState().entries.some(entry => entry.clientId === message.clientId);
    const isWanted = isFromHere || queryClient.getQueryState(key);
    if (!follows) refetch(queryClient, key);
    else if (isWanted) queryClient.setQueryData(key, withPage(history, { items: [message] }));
    refreshLists();
  }

  function onRead(mark) {
    const key = historyKey(mark.conversationId);
    const history = queryClient.getQueryData(key);
    if (history) queryClient.setQueryData(key, withReadMark(history, mark, isFamily));
    else refetch(queryClient, key);
    if (mark.byFamily === isFamily) refreshLists();
  }

  const subscriptions = [socket.on('message.new', onMessage), socket.on('message.read', onRead)];
  return () => {
    clearTimeout(refreshing);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
