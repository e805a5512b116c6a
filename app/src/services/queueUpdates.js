// Writes a `queue.updated` frame into whatever the cache holds of that queue.
import { isRoomOpen, OPEN_STATUSES } from '../../../rules/appointment-status.js';
import { refetch } from './queryCache';
import { queryKeys } from './queryKeys';

// The staff's frame has whole appointments. A family's has only what changes.
function applyToAppointment(appointment, { doctorId, date, entries, expected = [], lateMinutes }) {
  if (appointment.doctorId !== doctorId || !OPEN_STATUSES.includes(appointment.status)) {
    return appointment;
  }
  const isThis = ({ id, appointmentId = id }) => appointmentId === appointment.id;
  const entry = entries.find(isThis);
  if (entry?.appointment) return entry.appointment;
  if (entry) {
    const { appointmentId: id, status, stranded, doctorLeft, forecast, ...queue } = entry;
    const roomOpen = isRoomOpen({ ...appointment, status });
    return {
      ...appointment,
      id,
      status,
      stranded,
      doctorLeft,
      roomOpen,
      queue,
      forecast,
      lateMinutes: stranded ? 0 : lateMinutes,
    };
  }
  if (appointment.date !== date || appointment.stranded) return appointment;
  // The frame does not say why it left the queue. The change's `stale` frame refetches its status.
  const { forecast, checkInClosesAt } = expected.find(isThis) ?? appointment;
  return { ...appointment, queue: null, roomOpen: false, forecast, checkInClosesAt, lateMinutes };
}

// The cache holds an appointment alone, or in the pages of a list.
function applyToCachedData(data, frame) {
  if (data.pages) return { ...data, pages: data.pages.map(page => applyToCachedData(page, frame)) };
  if (data.items)
    return {
      ...data,
      items: data.items.map(appointment => applyToAppointment(appointment, frame)),
    };
  return applyToAppointment(data, frame);
}

// Returns undefined on a new day or for a new doctor, so that the caller refetches.
function applyToDesk(desk, queue) {
  const isThis = item => item.doctorId === queue.doctorId;
  if (desk.date !== queue.date || !desk.items.some(isThis)) return undefined;
  return { ...desk, items: desk.items.map(item => (isThis(item) ? { ...item, ...queue } : item)) };
}

// What no screen shows is not updated, but fetched when one does.
function update(queryClient, key, change) {
  refetch(queryClient, key, { type: 'inactive' });
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: key, type: 'active' })) {
    const data = state.data && change(state.data);
    if (data) queryClient.setQueryData(queryKey, data);
    // A fetch that started before the frame would overwrite it with older data.
    if (!data || state.fetchStatus === 'fetching') refetch(queryClient, queryKey);
  }
}

export function applyQueueFrame(queryClient, { type, ...queue }) {
  update(queryClient, queryKeys.appointments.all, data => applyToCachedData(data, queue));
  // A doctor's sites can be on different days. The server knows which one to show.
  update(
    queryClient,
    queryKeys.queue.ofDoctor(queue.doctorId),
    shown => shown.date === queue.date && queue,
  );
  update(queryClient, queryKeys.queue.desk, desk => applyToDesk(desk, queue));
}
