import { api, authHeaders } from './api';

export const addFollowLink = ([first, ...others]) =>
  api.post(`/appointments/${first.id}/follow-link`, { alongWith: others.map(({ id }) => id) });

export const endFollowLinks = visits =>
  Promise.all(visits.map(({ id }) => api.delete(`/appointments/${id}/follow-link`)));

// A link that has ended must not sign out whoever uses this browser.
const withLink = token => ({ headers: authHeaders(token), keepSession: true });

export const fetchFollowed = token => api.get('/follow', undefined, withLink(token));

export const takeFollowedStep = (token, action, fields) =>
  api.post(`/follow/${action}`, fields, withLink(token));
