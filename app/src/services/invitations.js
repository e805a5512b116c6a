import { api } from './api';

export const fetchAccess = childId => api.get(`/children/${childId}/guardians`);

// Gives `{ approvalId }` where an admin is needed, and otherwise nothing.
export const removeGuardian = ({ childId, guardianId }) =>
  api.delete(`/children/${childId}/guardians/${guardianId}`);

export const invite = offer => api.post('/invitations', offer);

export const fetchInvitations = async () => (await api.get('/invitations')).items;

export const acceptInvitation = async answers =>
  (await api.post('/invitations/accept', answers)).items;

export const endInvitation = id => api.delete(`/invitations/${id}`);
