import { api } from './api';

let deskAskedAt = -Infinity;

export async function fetchDesk() {
  const askedAt = performance.now();
  const desk = await api.get('/queues');
  deskAskedAt = askedAt;
  return desk;
}

// `moment` is on the clock of `performance.now()`.
export const isDeskNewerThan = moment => deskAskedAt > moment;

export const fetchQueue = doctorId => api.get(`/doctors/${doctorId}/queue`);

export const fetchJustSeen = doctorId => api.get(`/doctors/${doctorId}/queue/just-seen`);

export const callNext = (doctorId, appointmentId) =>
  api.post(`/doctors/${doctorId}/queue/call-next`, { appointmentId });

// Without `toPosition` it is a skip.
export const moveEntry = (doctorId, entry) =>
  api.post(`/doctors/${doctorId}/queue/${entry.toPosition ? 'move' : 'skip'}`, entry);

export const orderByBookedTime = doctorId =>
  api.post(`/doctors/${doctorId}/queue/order-by-booked-time`);

export const handOver = (appointmentId, to) =>
  api.post(`/appointments/${appointmentId}/hand-over`, to);

export const handOverAll = (doctorId, to) => api.post(`/doctors/${doctorId}/queue/hand-over`, to);
