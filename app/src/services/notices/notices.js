import { Platform } from 'react-native';
import { api } from '../api';

export const registerDevice = pushToken =>
  api.post('/devices', { pushToken, platform: Platform.OS });

export const fetchNotices = async () => (await api.get('/notices')).items;

export const dismissNotice = id => api.delete(`/notices/${id}`);

const shownIds = new Set();

export const wasShown = ({ id, seen }) => seen || shownIds.has(id);

// Call this only for a notice that someone can see: it stops the mail about a turn, and takes the
// family off the desk's list. After a failure the next call tries again.
export function reportShown(notice) {
  if (wasShown(notice)) return;
  shownIds.add(notice.id);
  api.post(`/notices/${notice.id}/seen`).catch(() => shownIds.delete(notice.id));
}

export const fetchCallsToMake = async () => (await api.get('/calls-to-make')).items;

export const tickOffCall = id => api.delete(`/calls-to-make/${id}`);
