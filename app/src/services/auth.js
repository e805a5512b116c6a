import { api } from './api';
import { endSession } from './session';

export const signUp = details => api.post('/auth/signup', details);

export const signIn = credentials => api.post('/auth/login', credentials);

export const fetchAccount = () => api.get('/account');

// The device forgets the person at once, also when the server cannot be told.
export function signOut() {
  api.post('/auth/logout', undefined, { keepSession: true }).catch(() => {});
  return endSession();
}
