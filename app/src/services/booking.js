import { api } from './api';

export const fetchDoctors = async () => (await api.get('/doctors')).items;

export const fetchDays = async doctorId => (await api.get(`/doctors/${doctorId}/days`)).items;

export const fetchSlots = async (doctorId, date) =>
  (await api.get(`/doctors/${doctorId}/slots`, { from: date, to: date })).items;

export const fetchAppointments = (filters, cursor) =>
  api.get('/appointments', { ...filters, cursor });

export const bookVisit = booking => api.post('/appointments', booking);

export const rescheduleVisit = (appointmentId, time) =>
  api.post(`/appointments/${appointmentId}/reschedule`, time);

export const addWalkIn = visit =>
  api.post('/appointments/unscheduled', { ...visit, type: 'clinic' });
