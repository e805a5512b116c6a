import { api } from './api';

export const fetchDoctors = async filters => (await api.get('/doctors', filters)).items;

export const fetchDays = async (doctorId, search) =>
  (await api.get(`/doctors/${doctorId}/days`, search)).items;

// search: { from, to, purpose?, count?, moving? }
export const fetchSlots = async (doctorId, search) =>
  (await api.get(`/doctors/${doctorId}/slots`, search)).items;

// search: { type, purpose?, clinicId?, count? }
export const fetchFirstSlots = async search => (await api.get('/slots/first', search)).items;

export const fetchDayBook = (clinicId, date) => api.get(`/clinics/${clinicId}/day-book`, { date });

export const editAppointment = (id, changes) => api.patch(`/appointments/${id}`, changes);
