import { api } from './api';

// Into memory only: the browser keeps no copy.
export const download = path => api.get(path, undefined, { responseType: 'blob', timeout: 0 });
