import { MINUTE } from '../../../rules/calendar.js';
import { api } from './api';
import { unreachable } from './ApiError';
import { download } from './download';
import { toFormData } from './localFiles';
import { queryKeys } from './queryKeys';

// A slow upload may take as long as it needs; one that makes no progress for this long is lost.
const STALLED_AFTER_MS = 90_000;

// `onProgress` gets a share from 0 to 1. Gives { fileKey, mime, size, width, height }.
export async function uploadFile(file, { onProgress, signal } = {}) {
  const form = await toFormData(file);
  const request = new AbortController();
  const stop = () => request.abort();
  let stall = setTimeout(stop, STALLED_AFTER_MS);
  if (signal?.aborted) stop();
  signal?.addEventListener('abort', stop);
  try {
    return await api.post('/files', form, {
      timeout: 0,
      signal: request.signal,
      // Without it axios labels a phone's form as URL-encoded. The platform adds the boundary.
      headers: { 'Content-Type': 'multipart/form-data' },
      onUploadProgress({ progress = 0 }) {
        clearTimeout(stall);
        stall = setTimeout(stop, STALLED_AFTER_MS);
        onProgress?.(Math.min(1, progress));
      },
    });
  } catch (error) {
    const hasStalled = error.code === 'cancelled' && !signal?.aborted;
    // An upload counts only once something is saved with it, so a lost reply leaves no doubt.
    throw hasStalled || error.code === 'unreachable' ? unreachable() : error;
  } finally {
    clearTimeout(stall);
    signal?.removeEventListener('abort', stop);
  }
}

export const filePath = fileKey => `/files/${fileKey}`;

export const fetchFileType = fileKey =>
  api.get(filePath(fileKey), undefined, {
    method: 'head',
    transformResponse: (_body, headers) => headers['content-type'],
  });

export const fetchFile = (fileKey, { thumb }) =>
  thumb
    ? download(`${filePath(fileKey)}?size=thumb`, `${fileKey}-thumb`)
    : download(filePath(fileKey), fileKey);

export const CONTENT_QUERY = {
  // Bytes never change, so a reconnect does not fetch them again.
  staleTime: ({ state }) => (state.data ? 'static' : 0),
  gcTime: 5 * MINUTE,
  networkMode: 'offlineFirst',
  meta: { persist: false },
};

export const storedFileQuery = (fileKey, thumb) => ({
  ...CONTENT_QUERY,
  queryKey: queryKeys.files.stored(fileKey, thumb),
  queryFn: () => fetchFile(fileKey, { thumb }),
});
