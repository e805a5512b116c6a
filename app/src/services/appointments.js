import { api } from './api';

export const fetchAppointment = id => api.get(`/appointments/${id}`);

export const changeStatus = (id, action, fields) =>
  api.post(`/appointments/${id}/${action}`, fields);

export const fetchAppointments = (filters, cursor) =>
  api.get('/appointments', { ...filters, cursor });

export const bookAppointment = booking => api.post('/appointments', booking);

export const rescheduleAppointment = (appointmentId, time) =>
  api.post(`/appointments/${appointmentId}/reschedule`, time);

export const addWalkIn = appointment =>
  api.post('/appointments/unscheduled', { ...appointment, type: 'clinic' });
