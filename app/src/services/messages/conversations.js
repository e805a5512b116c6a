import { api } from '../api';

export const fetchConversations = params => api.get('/conversations', params);

export const fetchConversation = id => api.get(`/conversations/${id}`);

export const openThread = ({ childId, doctorId, clinicId }) =>
  api.post('/conversations', { childId, doctorId, clinicId });

export const fetchRecipients = () => api.get('/conversations/recipients');

export const fetchUnread = () => api.get('/conversations/unread');

export const fetchNeedsReplyCount = () => api.get('/conversations/needs-reply');

export const fetchMessages = (id, params) => api.get(`/conversations/${id}/messages`, params);

export const markRead = (id, upToSeq) => api.post(`/conversations/${id}/read`, { upToSeq });

export const markDone = (id, upToSeq) => api.post(`/conversations/${id}/done`, { upToSeq });

export const undoDone = id => api.delete(`/conversations/${id}/done`);

export const fetchDestinations = async id => (await api.get(`/conversations/${id}/pass-on`)).items;

export const passOn = (id, fields) => api.post(`/conversations/${id}/pass-on`, fields);

// Starts today's open call appointment with this child, or creates one that takes no slot.
export const startRemoteConsult = ({ childId, doctorId }) =>
  api.post('/appointments/unscheduled', { childId, doctorId, type: 'remote' });
