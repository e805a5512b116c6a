import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { version } from '../../package.json';
import { isWithdrawn } from '../utils/errors';

const KEEP_MS = 14 * 24 * 60 * 60 * 1000;
const SAVED_PAGES = 2;

const mayPass = error => !(error.status < 500);

export const createQueryClient = () =>
  new QueryClient({
    defaultOptions: {
      queries: { gcTime: KEEP_MS, retry: (failures, error) => failures < 2 && mayPass(error) },
      // A booking must never wait for a connection and then happen unasked.
      mutations: { networkMode: 'always' },
    },
  });

const firstPages = data =>
  data?.pageParams
    ? { pages: data.pages.slice(0, SAVED_PAGES), pageParams: data.pageParams.slice(0, SAVED_PAGES) }
    : data;

// A query stays off the disk with `meta: { persist: false }`.
export const persistenceIn = storage => ({
  persister: createAsyncStoragePersister({
    storage,
    key: 'cache',
    throttleTime: 300,
    retry: removeOldestQuery,
  }),
  maxAge: KEEP_MS,
  buster: version,
  dehydrateOptions: {
    serializeData: firstPages,
    shouldDehydrateMutation: () => false,
    shouldDehydrateQuery: ({ state, meta }) =>
      state.data !== undefined &&
      meta?.persist !== false &&
      !isWithdrawn(state.error) &&
      Date.now() - state.dataUpdatedAt < KEEP_MS,
  },
});

// Invalidating alone would accept a first fetch that set out before the change.
export async function refetch(queryClient, queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}
