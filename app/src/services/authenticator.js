import { api } from './api';

const PATH = '/account/authenticator';

// A 401 here means a wrong code.
const keepSession = { keepSession: true };

export const beginAuthenticator = proof => api.post(PATH, proof);

export const confirmAuthenticator = proof => api.put(PATH, proof, keepSession);

export const removeAuthenticator = proof => api.delete(PATH, proof, keepSession);

export const dismissAuthenticatorOffer = () => api.delete(`${PATH}/offer`);
