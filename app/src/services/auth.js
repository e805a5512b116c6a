import { isUnanswered } from '../utils/errors';
import { api, authHeaders } from './api';
import { linkedInvitation, setLinkedCode } from './linkedInvitation';
import { endSession } from './session';

export const signUp = details => api.post('/auth/signup', details);

export const signIn = credentials => api.post('/auth/login', credentials);

export const requestCode = ({ email }) => api.post('/auth/otp/request', { email });

// A first sign-in by code asks about a child, and those answers accept the invitation that led here.
// The server has used it already if it was mailed to the same address.
async function acceptLinkedInvitation({ token }, { childName, childDateOfBirth }) {
  const { code } = linkedInvitation.getState();
  if (!code || !childName) return;
  const answers = { code, childName, childDateOfBirth };
  const isAccepted = await api
    .post('/invitations/accept', answers, { headers: authHeaders(token) })
    .then(Boolean, error => error.code === 'not_found');
  if (isAccepted) setLinkedCode(null, { isAccepted });
}

const enterByCode = path => async proof => {
  const entry = await api.post(path, proof);
  await acceptLinkedInvitation(entry, proof);
  return entry;
};

export const signInByCode = enterByCode('/auth/otp/verify');

export const resetPassword = enterByCode('/auth/password-reset');

export const recoverAccount = proof => api.post('/auth/recover', proof);

export const fetchPractice = () => api.get('/practice');

export const fetchAccount = () => api.get('/account');

const RETRY_MS = 5000;

// Keeps trying while the app is open. The token stays only in memory, so nobody can find it later.
const endToken = headers =>
  api
    .post('/auth/logout', undefined, { keepSession: true, headers })
    .catch(error => isUnanswered(error) && setTimeout(endToken, RETRY_MS, headers));

// Clears the local session at once, even if the server cannot be reached.
export function signOut() {
  endToken(authHeaders());
  return endSession();
}
