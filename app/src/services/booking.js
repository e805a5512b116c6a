import { api } from './api';

export const fetchDoctors = async filters => (await api.get('/doctors', filters)).items;

export const fetchDays = async (doctorId, purpose) =>
  (await api.get(`/doctors/${doctorId}/days`, { purpose })).items;

// search: { from, to, purpose? }
export const fetchSlots = async (doctorId, search) =>
  (await api.get(`/doctors/${doctorId}/slots`, search)).items;

// search: { type, purpose?, clinicId? }
export const fetchFirstSlots = async search => (await api.get('/slots/first', search)).items;

export const fetchDayBook = (clinicId, date) => api.get(`/clinics/${clinicId}/day-book`, { date });

export const editAppointment = (id, changes) => api.patch(`/appointments/${id}`, changes);
