import { api } from './api';
import { endSession } from './session';

export const signUp = details => api.post('/auth/signup', details);

export const signIn = credentials => api.post('/auth/login', credentials);

export const requestCode = ({ email }) => api.post('/auth/otp/request', { email });

export const signInByCode = proof => api.post('/auth/otp/verify', proof);

export const resetPassword = proof => api.post('/auth/password-reset', proof);

export const recoverAccount = proof => api.post('/auth/recover', proof);

export const fetchPractice = () => api.get('/practice');

export const fetchAccount = () => api.get('/account');

// Clears the local session at once, even if the server cannot be reached.
export function signOut() {
  api.post('/auth/logout', undefined, { keepSession: true }).catch(() => {});
  return endSession();
}
