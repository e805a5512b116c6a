import { api } from './api';

export const fetchHours = doctorId => api.get(`/doctors/${doctorId}/availability`);

export const saveHours = (doctorId, hours) => api.put(`/doctors/${doctorId}/availability`, hours);

export const fetchBlockedDates = async doctorId =>
  (await api.get(`/doctors/${doctorId}/blocked-dates`)).items;

export const blockDates = (doctorId, days) => api.post(`/doctors/${doctorId}/blocked-dates`, days);

export const unblockDates = (doctorId, { date, until }) =>
  api.delete(`/doctors/${doctorId}/blocked-dates/${date}?until=${until}`);
