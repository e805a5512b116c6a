// The copy of the query cache that is kept on the device.
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { focusManager } from '@tanstack/react-query';
import { removeOldestQuery } from '@tanstack/react-query-persist-client';
import { isGoneOrForbidden } from '../utils/errors';
import { newestPageOf } from './messages/history';

// A saved cache with another value is discarded. Raise it whenever a reply's shape changes, so
// that no screen meets an older shape. Drafts and unsent messages are kept apart, and stay.
const CACHE_FORMAT = '3';

const SAVED_PAGES = 2;

// The desk's copy is large, and changes all day.
const saveDelayMs = role => (role === 'staff' ? 30_000 : 300);

// Android cannot read back a value of over 2 MB, and has 6 MB in all, the outbox included.
// A character takes up to three bytes.
const SAVED_CHARACTERS = 600_000;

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

// The library saves at the first of a run of changes, which delays the tap that began them. This
// saves `delayMs` later, or as soon as the app is left.
function savingLater(delayMs, persister) {
  let newest = null;
  function saveLater() {
    const timer = setTimeout(save, delayMs);
    const unsubscribe = focusManager.subscribe(save);
    function save() {
      clearTimeout(timer);
      unsubscribe();
      persister.persistClient(newest);
      newest = null;
    }
  }
  return {
    ...persister,
    persistClient(client) {
      if (!newest) saveLater();
      newest = client;
    },
  };
}

// A query stays off the disk with `meta: { persist: false }`.
export const persistOptionsFor = (storage, role) => ({
  persister: savingLater(
    saveDelayMs(role),
    createAsyncStoragePersister({
      storage,
      key: 'cache',
      throttleTime: 0,
      serialize: serializeWithinLimit,
      retry: removeOldestQuery,
    }),
  ),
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
