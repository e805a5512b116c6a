import { api } from './api';

export const fetchDoctors = async () => (await api.get('/doctors')).items;

export const fetchDays = async doctorId => (await api.get(`/doctors/${doctorId}/days`)).items;

export const fetchSlots = async (doctorId, date) =>
  (await api.get(`/doctors/${doctorId}/slots`, { from: date, to: date })).items;
