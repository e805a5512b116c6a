import { isGoneOrForbidden } from '../../utils/errors';
import { refetch } from '../queryCache';
import { queryKeys } from '../queryKeys';
import { socket } from '../socket';
import { fetchMessages, markRead } from './conversations';
import {
  hasUnsentMark,
  isConsistentWith,
  isOwnMark,
  newestPageOf,
  newestSeq,
  oldestSeq,
  mergePage,
  applyReadMark,
} from './history';
import { unsent } from './unsent';

const KEPT_THREADS = 20;
const PREFETCHED_THREADS = 10;
const LIST_REFRESH_MS = 250;

function dropOldThreads(queryClient) {
  const cache = queryClient.getQueryCache();
  for (const queryKey of [queryKeys.messages.all, queryKeys.conversations.details]) {
    cache
      .findAll({ queryKey, type: 'inactive', fetchStatus: 'idle' })
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
      .slice(KEPT_THREADS - 1)
      .filter(query => !hasUnsentMark(query.state.data))
      .forEach(query => cache.remove(query));
  }
}

// Trims the history to its newest page on leaving a thread, so that it opens quickly next time.
export function dropOlder(queryClient, id) {
  const { data, error } = queryClient.getQueryState(queryKeys.messages.history(id)) ?? {};
  // Setting data would clear a 403 or 404 error, and the thread would be saved on the device again.
  if (data && !isGoneOrForbidden(error))
    queryClient.setQueryData(queryKeys.messages.history(id), newestPageOf(data));
}

// Fetches the newest page alone, however much was missed or has been scrolled through.
export const historyQuery = (queryClient, id) => ({
  queryKey: queryKeys.messages.history(id),
  structuralSharing: false,
  async queryFn() {
    const before = queryClient.getQueryData(queryKeys.messages.history(id));
    const page = await fetchMessages(id);
    unsent.getState().outbox?.confirm(page.items);
    dropOldThreads(queryClient);
    const held = queryClient.getQueryData(queryKeys.messages.history(id));
    return mergePage(isConsistentWith(before, page) ? held : undefined, page);
  },
});

export function prefetchThreads(queryClient, threads) {
  for (const { id, lastSeq } of threads.slice(0, PREFETCHED_THREADS)) {
    const isBehind = newestSeq(queryClient.getQueryData(queryKeys.messages.history(id))) < lastSeq;
    if (isBehind) queryClient.prefetchQuery(historyQuery(queryClient, id));
  }
}

export async function fetchOlder(queryClient, id) {
  const before = oldestSeq(queryClient.getQueryData(queryKeys.messages.history(id)));
  const page = await fetchMessages(id, { before });
  queryClient.setQueryData(queryKeys.messages.history(id), history => mergePage(history, page));
}

// The mark is saved with the history, so that one made offline is sent after a restart too.
export const noteSeen = (queryClient, id, seenUpTo) =>
  queryClient.setQueryData(
    queryKeys.messages.history(id),
    history => history && { ...history, seenUpTo },
  );

function changeLists(queryClient, filters, change) {
  const changePage = page => ({ ...page, items: change(page.items) });
  queryClient.setQueriesData(
    { queryKey: queryKeys.conversations.list(filters) },
    list => list && { ...list, pages: list.pages.map(changePage) },
  );
}

// With no connection the server cannot count again, so the saved lists and the badge are lowered.
export function lowerUnread(queryClient, id, count) {
  const lowered = unread => Math.max(0, unread - count);
  const inThread = thread =>
    thread.id === id ? { ...thread, unread: lowered(thread.unread) } : thread;
  changeLists(queryClient, {}, threads => threads.map(inThread));
  queryClient.setQueryData(
    queryKeys.conversations.unreadCount,
    badge => badge && { total: lowered(badge.total) },
  );
}

// A mark that fails stays in the cache for the next connection.
export function sendReadMarks(queryClient) {
  for (const [key, history] of queryClient.getQueriesData({ queryKey: queryKeys.messages.all })) {
    if (hasUnsentMark(history)) markRead(key.at(-1), history.seenUpTo).catch(() => {});
  }
}

// Takes a thread off Needs reply at once, so that Next cannot lead back to it.
export const dropFromNeedsReply = (queryClient, id) =>
  changeLists(queryClient, { needsReply: true }, threads => threads.filter(one => one.id !== id));

// Keeps threads, lists and the badge in step with the socket, until the result is called.
export function subscribeToThreads(queryClient, user) {
  let refreshing = null;

  function refreshLists() {
    refreshing ??= setTimeout(() => {
      refreshing = null;
      // The practice's open thread shows whether it still needs a reply.
      refetch(queryClient, queryKeys.conversations[user.role === 'guardian' ? 'inbox' : 'all']);
    }, LIST_REFRESH_MS);
  }

  function onMessage({ message, needsReply }) {
    const key = queryKeys.messages.history(message.conversationId);
    const history = queryClient.getQueryData(key);
    const follows = message.seq <= newestSeq(history) + 1;
    const isFromThisDevice = unsent
      .getState()
      .entries.some(entry => entry.clientId === message.clientId);
    const isWanted = isFromThisDevice || queryClient.getQueryState(key);
    if (!follows) refetch(queryClient, key);
    else if (isWanted) queryClient.setQueryData(key, mergePage(history, { items: [message] }));
    if (!needsReply) dropFromNeedsReply(queryClient, message.conversationId);
    refreshLists();
  }

  function onRead(mark) {
    const key = queryKeys.messages.history(mark.conversationId);
    const history = queryClient.getQueryData(key);
    if (history) queryClient.setQueryData(key, applyReadMark(history, mark, user));
    else refetch(queryClient, key);
    if (isOwnMark(mark, user)) refreshLists();
  }

  const subscriptions = [socket.on('message.new', onMessage), socket.on('message.read', onRead)];
  return () => {
    clearTimeout(refreshing);
    subscriptions.forEach(unsubscribe => unsubscribe());
  };
}
