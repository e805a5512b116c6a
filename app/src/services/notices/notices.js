import { Platform } from 'react-native';
import { api } from '../api';

export const registerDevice = pushToken =>
  api.post('/devices', { pushToken, platform: Platform.OS });

export const fetchNotices = async () => (await api.get('/notices')).items;

export const dismissNotice = id => api.delete(`/notices/${id}`);
