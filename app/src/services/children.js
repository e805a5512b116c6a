import { api } from './api';

export const fetchChildren = async guardianId => (await api.get('/children', { guardianId })).items;

export const fetchChild = childId => api.get(`/children/${childId}`);

export const addChild = fields => api.post('/children', fields);

export const changeChild = (childId, changes) => api.patch(`/children/${childId}`, changes);

export const deleteChild = childId => api.delete(`/children/${childId}`);

export const fetchListHistory = async childId =>
  (await api.get(`/children/${childId}/list-history`)).items;

export const fetchChartOpenings = (childId, cursor) =>
  api.get(`/children/${childId}/chart-openings`, { cursor });
