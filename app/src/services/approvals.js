import { MAX_PAGE_SIZE } from '../../../rules/limits.js';
import { api } from './api';

export const fetchApprovals = cursor => api.get('/approvals', { cursor, limit: MAX_PAGE_SIZE });

export const approveAll = ids => api.post('/approvals/approve', { ids }, { timeout: 0 });

export const decline = id => api.delete(`/approvals/${id}`);
