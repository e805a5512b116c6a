import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { isGoneOrForbidden, isUnanswered } from '../utils/errors';
import { newestPageOf } from './messages/history';

// A saved cache with another value is discarded. Raise it whenever a reply's shape changes, so
// that no screen meets an older shape. Drafts and unsent messages are kept apart, and stay.
const CACHE_FORMAT = '3';

const SAVED_PAGES = 2;

// Android cannot read back a value of over 2 MB, and has 6 MB in all, the outbox included.
// A character takes up to three bytes.
const SAVED_CHARACTERS = 600_000;

export const createQueryClient = () =>
  new QueryClient({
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

// However far a list or a thread was scrolled, only its start is saved.
function firstPages(data) {
  if (data?.newestFirst) return newestPageOf(data);
  if (!data?.pageParams) return data;
  return {
    pages: data.pages.slice(0, SAVED_PAGES),
    pageParams: data.pageParams.slice(0, SAVED_PAGES),
  };
}

function serializeWithinLimit(saved) {
  const whole = JSON.stringify(saved);
  if (whole.length <= SAVED_CHARACTERS) return whole;
  let room = SAVED_CHARACTERS;
  const queries = [...saved.clientState.queries]
    .sort((one, other) => other.state.dataUpdatedAt - one.state.dataUpdatedAt)
    .filter(query => {
      const { length } = JSON.stringify(query);
      const fits = length <= room;
      if (fits) room -= length;
      return fits;
    });
  return JSON.stringify({ ...saved, clientState: { ...saved.clientState, queries } });
}

// A query stays off the disk with `meta: { persist: false }`.
export const persistOptionsFor = storage => ({
  persister: createAsyncStoragePersister({
    storage,
    key: 'cache',
    throttleTime: 300,
    serialize: serializeWithinLimit,
    retry: removeOldestQuery,
  }),
  // It lasts until sign-out: a visit may be 60 days ahead, and the signal bad on that very day.
  maxAge: Infinity,
  buster: CACHE_FORMAT,
  dehydrateOptions: {
    serializeData: firstPages,
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined && meta?.persist !== false && !isGoneOrForbidden(state.error),
  },
});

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
