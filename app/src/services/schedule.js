import { api } from './api';

export const fetchHours = doctorId => api.get(`/doctors/${doctorId}/availability`);

export const saveHours = (doctorId, hours) => api.put(`/doctors/${doctorId}/availability`, hours);

export const countUpcomingVisits = async doctorId =>
  (await api.get(`/doctors/${doctorId}/upcoming-count`)).count;

export const fetchBlockedDates = async doctorId =>
  (await api.get(`/doctors/${doctorId}/blocked-dates`)).items;

export const blockDates = (doctorId, days) => api.post(`/doctors/${doctorId}/blocked-dates`, days);

export const unblockDates = (doctorId, { date, until, start }) =>
  api.delete(`/doctors/${doctorId}/blocked-dates/${date}`, undefined, {
    params: { until, start, keepParts: !start },
  });

export const fetchClosures = async clinicId =>
  (await api.get(`/clinics/${clinicId}/closures`)).items;

export const closeClinic = (clinicId, days) => api.post(`/clinics/${clinicId}/closures`, days);

export const reopenClinic = (clinicId, { date, until }) =>
  api.delete(`/clinics/${clinicId}/closures/${date}?until=${until}`);
