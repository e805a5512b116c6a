import { api } from './api';

export const fetchClinics = async () => (await api.get('/clinics')).items;

export const saveClinic = (id, fields) =>
  id ? api.patch(`/admin/clinics/${id}`, fields) : api.post('/admin/clinics', fields);

export const fetchUsers = async email => (await api.get('/admin/users', { email })).items;

export const saveUser = (id, fields) =>
  id ? api.patch(`/admin/users/${id}`, fields) : api.post('/admin/users', fields);

export const setUpPractice = fields => api.post('/admin/setup', fields);

export const fetchPracticeSettings = () => api.get('/admin/practice');

export const changePractice = changes => api.patch('/admin/practice', changes);

export const clearAuthenticator = userId => api.delete(`/admin/users/${userId}/authenticator`);

export const fetchProblems = async () => (await api.get('/admin/status')).problems;

export const fetchMailStatus = () => api.get('/practice/mail');

export const sendTestMail = () => api.post('/admin/test-mail');
