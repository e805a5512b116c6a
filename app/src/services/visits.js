import { api } from './api';

export const fetchVisit = id => api.get(`/appointments/${id}`);

export const takeStep = (id, action) => api.post(`/appointments/${id}/${action}`);
