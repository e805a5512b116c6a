import { api } from './api';

export const fetchAppointment = id => api.get(`/appointments/${id}`);

export const changeStatus = (id, action, fields) =>
  api.post(`/appointments/${id}/${action}`, fields);

export const fetchAppointments = (filters, cursor) =>
  api.get('/appointments', { ...filters, cursor });

// Gives the first of the visits.
export async function bookVisits({ visits, ...booking }) {
  if (visits.length === 1) return api.post('/appointments', { ...booking, ...visits[0] });
  return (await api.post('/appointments/together', { ...booking, visits })).items[0];
}

export const rescheduleAppointment = (appointmentId, time) =>
  api.post(`/appointments/${appointmentId}/reschedule`, time);

// The visit if it is at this time now, and otherwise false.
export async function findMoved(appointmentId, { startsAt, doctorId }) {
  const appointment = await fetchAppointment(appointmentId);
  const hasTime = Date.parse(appointment.startsAt) === Date.parse(startsAt);
  return hasTime && (!doctorId || appointment.doctorId === doctorId) && appointment;
}

export const addWalkIn = appointment =>
  api.post('/appointments/unscheduled', { ...appointment, type: 'clinic' });
