import { api } from './api';

export const fetchNumbers = (clinicId, range) => api.get(`/clinics/${clinicId}/numbers`, range);
