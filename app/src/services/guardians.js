import { api } from './api';

export const searchFamilies = q => api.get('/guardians', { q });

export const fetchFamily = guardianId => api.get(`/guardians/${guardianId}`);

export const registerFamily = fields => api.post('/guardians', fields);

export const correctAddress = (guardianId, fields) => api.patch(`/guardians/${guardianId}`, fields);

export const correctContact = (guardianId, fields) =>
  api.put(`/guardians/${guardianId}/contact`, fields);
