import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { MINUTE } from '../../../../rules/calendar.js';
import { fetchFile } from '../../services/files';
import { contentOf } from '../../services/localFiles';
import { queryKeys } from '../../services/queryKeys';
import { useContentUri } from './useContentUri';

function useContent(options) {
  const query = useQuery({
    // Bytes never change, so a reconnect does not fetch them again.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    gcTime: 5 * MINUTE,
    networkMode: 'offlineFirst',
    meta: { persist: false },
    ...options,
  });
  return { query, uri: useContentUri(query.data) };
}

// Each gives { query, uri }. A stored file is fetched with the token, and shown from the device.
export const useStoredFile = (fileKey, { thumb = false } = {}) =>
  useContent({
    queryKey: queryKeys.files.stored(fileKey, thumb),
    queryFn: () => fetchFile(fileKey, { thumb }),
    enabled: Boolean(fileKey),
  });

export const useLocalFile = file =>
  useContent({
    queryKey: queryKeys.files.local(file.keptAs ?? file.uri),
    queryFn: () => contentOf(file),
  });

// For an Image's or an Avatar's `source`; undefined until it is there.
export function useImageSource(fileKey, options) {
  const { uri } = useStoredFile(fileKey, options);
  return useMemo(() => uri && { uri }, [uri]);
}
