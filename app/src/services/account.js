import { api } from './api';

export const changeAccount = (changes, options) => api.patch('/account', changes, options);

export const changePassword = (passwords, options) =>
  api.post('/account/password', passwords, options);

export const requestAddressCode = request => api.post('/account/email/request', request);

export const confirmAddress = proof =>
  api.post('/account/email/verify', proof, { keepSession: true });

export const dismissCorrection = () => api.delete('/account/email/correction');

export const fetchDevices = async () => (await api.get('/account/sessions')).items;

export const signOutDevice = ({ id }) => api.delete(`/account/sessions/${id}`);

export const signOutOtherDevices = () => api.delete('/account/sessions');

export const deleteAccount = () => api.delete('/account');

export const familyZip = {
  path: '/account/export',
  fileName: 'family-data.zip',
  mimeType: 'application/zip',
};
