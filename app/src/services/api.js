import axios from 'axios';
import { isUnanswered } from '../utils/errors';
import { i18n, t } from '../utils/i18n';
import { ApiError, unreachable } from './ApiError';
import { serverUrl } from './serverUrl';
import { currentToken, expireSession } from './session';

const TIMEOUT_MS = 20_000;

export const authHeaders = (token = currentToken()) =>
  token ? { Authorization: `Bearer ${token}` } : {};

async function toApiError({ response }) {
  const body = response?.data;
  const isJsonBlob = body instanceof Blob && body.type.includes('json');
  const refusal = (isJsonBlob ? JSON.parse(await body.text()) : body)?.error;
  return refusal?.code ? new ApiError({ ...refusal, status: response.status }) : unreachable();
}

// Options are axios's, and `keepSession` for a route whose 401 means a wrong password or code.
async function request({ keepSession, headers, ...options }) {
  const token = currentToken();
  try {
    const response = await axios.request({
      baseURL: serverUrl,
      timeout: TIMEOUT_MS,
      // There are no cookies, and looking for one would hold the request until the page is idle.
      withXSRFToken: false,
      headers: { 'Accept-Language': i18n.language, ...authHeaders(token), ...headers },
      ...options,
    });
    return response.data;
  } catch (failure) {
    if (axios.isCancel(failure)) throw new ApiError({ code: 'cancelled', message: t('Canceled.') });
    const error = await toApiError(failure);
    // A change that got no reply may still have been made.
    if (error.code === 'unreachable' && token && options.method && options.method !== 'head')
      error.details.mayHaveActed = true;
    if (error.code === 'unauthorized' && !keepSession) expireSession(token, error);
    throw error;
  }
}

const withBody = method => (url, data, options) => request({ method, url, data, ...options });

const unansweredDeletes = new Set();

// When a delete got no reply and its retry finds nothing to delete, the first one worked.
async function remove(url, data, options) {
  try {
    const reply = await request({ method: 'delete', url, data, ...options });
    unansweredDeletes.delete(url);
    return reply;
  } catch (error) {
    if (isUnanswered(error)) unansweredDeletes.add(url);
    if (error.code === 'not_found' && unansweredDeletes.delete(url)) return '';
    throw error;
  }
}

export const api = {
  get: (url, params, options) => request({ url, params, ...options }),
  post: withBody('post'),
  put: withBody('put'),
  patch: withBody('patch'),
  delete: remove,
};
