import { getDocumentAsync } from 'expo-document-picker';
import { MAX_FILE_BYTES, tooLargeMessage } from '../../../rules/files.js';
import { t } from '../utils/i18n';
import { withSystemDialog } from '../utils/systemDialog';
import { api } from './api';
import { ApiError } from './ApiError';
import { toFormData } from './localFiles';

// Any type is offered: systems disagree on the type of a CSV file, and the server reads the bytes.
export async function pickSpreadsheet() {
  const { assets } = await withSystemDialog(() => getDocumentAsync({ base64: false }));
  if (!assets) return null;
  const [{ uri, name, size }] = assets;
  if (size > MAX_FILE_BYTES) {
    throw new ApiError({ code: 'too_large', message: t(tooLargeMessage(size)) });
  }
  return { uri, name, mime: 'application/octet-stream' };
}

const postFile = async (path, file, params) =>
  api.post(path, await toFormData(file), {
    params,
    timeout: 0,
    headers: { 'Content-Type': 'multipart/form-data' },
  });

export const readColumns = async file => (await postFile('/imports/families/columns', file)).items;

export const importFamilies = ({ file, columns, dateOrder, dryRun, fromRow }) =>
  postFile('/imports/families', file, {
    dryRun,
    dateOrder,
    fromRow,
    columns: columns.map(({ field }) => field ?? '').join(','),
  });

export const fetchUninvited = () => api.get('/imports/uninvited');

export const mailInvitations = () => api.post('/imports/invitations', undefined, { timeout: 0 });

export const takePrintedInvitations = async request =>
  (await api.post('/imports/invitations/printed', request)).items;

export const fetchMailing = () => api.get('/imports/invitations');
