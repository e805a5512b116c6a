import { api } from './api';
import { signOut } from './auth';
import { currentToken, endSession } from './session';
import { socket } from './socket';

export const changeAccount = (changes, options) => api.patch('/account', changes, options);

export const changePassword = (passwords, options) =>
  api.post('/account/password', passwords, { ...options, keepSession: true });

export const requestAddressCode = request =>
  api.post('/account/email/request', request, { keepSession: true });

export const confirmAddress = proof =>
  api.post('/account/email/verify', proof, { keepSession: true });

export const dismissCorrection = () => api.delete('/account/email/correction');

export const fetchDevices = async () => (await api.get('/account/sessions')).items;

export const signOutDevice = ({ id }) => api.delete(`/account/sessions/${id}`);

export const signOutOtherDevices = () => api.delete('/account/sessions');

// The socket is closed first. Otherwise the server closes it before replying, and the app reports
// an expired session.
export async function deleteAccount(proof) {
  socket.close();
  await api.delete('/account', proof, { keepSession: true }).catch(error => {
    // An earlier try worked, and only its reply was lost.
    if (error.fields?.deletedAccount) return;
    if (currentToken()) socket.connect(currentToken());
    throw error;
  });
  await (currentToken() ? signOut() : endSession());
}

export const familyZip = {
  path: '/account/export',
  fileName: 'family-data.zip',
  mimeType: 'application/zip',
};
