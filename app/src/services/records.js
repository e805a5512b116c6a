import { api } from './api';

export const fetchRecords = (childId, kind, cursor) =>
  api.get(`/children/${childId}/records`, { kind, cursor, limit: 30 });

export async function fetchAllRecords(childId, kind, cursor) {
  const { items, next } = await fetchRecords(childId, kind, cursor);
  return next ? [...items, ...(await fetchAllRecords(childId, kind, next))] : items;
}

export const fetchRecord = recordId => api.get(`/records/${recordId}`);

export const fetchVersions = async recordId =>
  (await api.get(`/records/${recordId}/versions`)).items;

export const fetchNotesDue = cursor => api.get('/notes-due', { cursor });

export const fetchSavedFiles = async childId =>
  (await api.get(`/children/${childId}/saved-files`)).items;

export const addRecord = (childId, fields, options) =>
  api.post(`/children/${childId}/records`, fields, options);

export const changeRecord = (recordId, changes) => api.patch(`/records/${recordId}`, changes);

export const removeRecord = recordId => api.delete(`/records/${recordId}`);

export const fetchPatients = (q, cursor) => api.get('/patients', { q, cursor });

export const fetchDiagnoses = async q => (await api.get('/diagnoses', { q })).items;
