import { api } from './api';

export const fetchFollowUps = async childId =>
  (await api.get(`/children/${childId}/follow-ups`)).items;

export const fetchOverdueFollowUps = cursor => api.get('/follow-ups/overdue', { cursor });

export const addFollowUp = (childId, fields) => api.post(`/children/${childId}/follow-ups`, fields);

export const removeFollowUp = id => api.delete(`/follow-ups/${id}`);
