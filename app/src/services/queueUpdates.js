// Writes a `queue.updated` frame into whatever the cache holds of that queue.
import { isRoomOpen, OPEN_STATUSES } from '../../../rules/appointment-status.js';
import { refetch } from './queryCache';
import { DESK_KEY } from './queue';

function updatedVisit(visit, { doctorId, date, entries, lateMinutes }) {
  const isInThisQueue = visit.doctorId === doctorId && visit.date === date;
  if (!isInThisQueue || !OPEN_STATUSES.includes(visit.status)) return visit;
  const entry = entries.find(({ appointmentId }) => appointmentId === visit.id);
  // Why it left is not in the frame. The `stale` frame that comes with it fetches that.
  if (!entry) return { ...visit, queue: null, roomOpen: false, lateMinutes };
  const { status, position, waitMinutes, range } = entry;
  const roomOpen = isRoomOpen({ ...visit, status });
  return { ...visit, status, roomOpen, queue: { position, waitMinutes, range }, lateMinutes: 0 };
}

// The cache holds a visit alone, or in the pages of a list.
function updatedVisits(data, frame) {
  if (data.pages) return { ...data, pages: data.pages.map(page => updatedVisits(page, frame)) };
  if (data.items) return { ...data, items: data.items.map(visit => updatedVisit(visit, frame)) };
  return updatedVisit(data, frame);
}

// Gives nothing on a new day or for a new doctor, when more has changed than the frame tells.
function updatedDesk(desk, queue) {
  const isThis = item => item.doctorId === queue.doctorId;
  if (desk.date !== queue.date || !desk.items.some(isThis)) return undefined;
  return { ...desk, items: desk.items.map(item => (isThis(item) ? { ...item, ...queue } : item)) };
}

// What no screen is showing is fetched when one does, and keeps its true age until then.
function update(queryClient, key, change) {
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: key, type: 'active' })) {
    const data = state.data && change(state.data);
    if (data) queryClient.setQueryData(queryKey, data);
    // A fetch that set out before the frame would put the older queue back.
    if (!data || state.fetchStatus === 'fetching') refetch(queryClient, queryKey);
  }
}

export function applyQueueFrame(queryClient, { type, ...queue }) {
  update(queryClient, ['appointments'], data => updatedVisits(data, queue));
  update(queryClient, ['queue', queue.doctorId], () => queue);
  update(queryClient, DESK_KEY, desk => updatedDesk(desk, queue));
}
