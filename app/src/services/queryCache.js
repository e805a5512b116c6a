import { QueryClient } from '@tanstack/react-query';
import { MINUTE } from '../../../rules/calendar.js';
import { isUnanswered } from '../utils/errors';
import { queryKeys } from './queryKeys';
import { socket } from './socket';

// The socket tells of every change to these, so a screen that opens need not ask again.
const { appointments, children, conversations } = queryKeys;
const pushedTo = role =>
  role === 'guardian'
    ? [conversations.inbox, appointments.list({ view: 'upcoming' }), children.ofGuardian()]
    : [conversations.inbox];

// Not for long, since some of it changes with the time of day alone.
const FRESH_WHILE_CONNECTED = {
  staleTime: () => (socket.status() === 'ready' ? MINUTE : 0),
  refetchOnWindowFocus: 'always',
};

export function createQueryClient(role) {
  const client = new QueryClient({
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failures, error) => failures < 2 && isUnanswered(error),
      },
      // React Query would otherwise queue an offline mutation and run it later, such as a booking
      // that nobody expects any more.
      mutations: { networkMode: 'always' },
    },
  });
  for (const key of pushedTo(role)) client.setQueryDefaults(key, FRESH_WHILE_CONNECTED);
  return client;
}

// Cancels first, because invalidateQueries does not restart an initial fetch, which may predate the
// change.
export async function refetch(queryClient, queryKey, filters) {
  await queryClient.cancelQueries({ queryKey, ...filters });
  await queryClient.invalidateQueries({ queryKey, ...filters });
}

// Settles when the queries that are fetching now have ended.
export function whenIdle(queryClient) {
  const queries = queryClient.getQueryCache().findAll({ fetchStatus: 'fetching' });
  return Promise.allSettled(queries.map(query => query.promise));
}
