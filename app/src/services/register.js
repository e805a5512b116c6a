// The desk's upkeep of the register. A change gives `{ approvalId }` where an admin is needed.
import { api } from './api';

export const findFamiliesLike = async fields =>
  (await api.post('/duplicates/families', fields)).items;

export const findChildrenLike = async fields =>
  (await api.post('/duplicates/children', fields)).items;

export const fetchDuplicates = () => api.get('/duplicates');

export const dismissDuplicates = childIds => api.post('/duplicates/dismiss', { childIds });

export const undoDismissal = childIds => api.post('/duplicates/undismiss', { childIds });

export const dismissFamilies = guardianIds =>
  api.post('/duplicates/families/dismiss', { guardianIds });

export const compareChildren = childIds => api.post('/duplicates/compare', { childIds });

export const findRestorable = async fields =>
  (await api.post('/duplicates/children', fields)).restorable;

export const restoreChild = ({ childId, intoGuardianId }) =>
  api.post(`/children/${childId}/restore`, { intoGuardianId });

export const mergeChild = ({ childId, intoChildId }) =>
  api.post(`/children/${childId}/merge`, { intoChildId });

export const moveChild = ({ childId, intoGuardianId }) =>
  api.post(`/children/${childId}/move`, { intoGuardianId });

export const mergeFamily = ({ guardianId, intoGuardianId }) =>
  api.post(`/guardians/${guardianId}/merge`, { intoGuardianId });
