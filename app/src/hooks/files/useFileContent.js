import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { CONTENT_QUERY, storedFileQuery } from '../../services/files';
import { contentOf } from '../../services/localFiles';
import { queryKeys } from '../../services/queryKeys';
import { useContentUri } from './useContentUri';

function useContent(options) {
  const query = useQuery(options);
  return { query, uri: useContentUri(query.data) };
}

// Each gives { query, uri }. A stored file is fetched with the token, and shown from the device.
export const useStoredFile = (fileKey, { thumb = false } = {}) =>
  useContent({ ...storedFileQuery(fileKey, thumb), enabled: Boolean(fileKey) });

const localFileQuery = file => ({
  ...CONTENT_QUERY,
  queryKey: queryKeys.files.local(file.keptAs ?? file.uri),
  queryFn: () => contentOf(file),
});

// `file` is on the server if it has a `fileKey`, and otherwise on this device.
export const useFile = (file, { thumb = false } = {}) =>
  useContent(file.fileKey ? storedFileQuery(file.fileKey, thumb) : localFileQuery(file));

export const idOfFile = file => file.fileKey ?? file.keptAs ?? file.uri;

// For an Image's or an Avatar's `source`; undefined until it is there.
export function useImageSource(fileKey, options) {
  const { uri } = useStoredFile(fileKey, options);
  return useMemo(() => uri && { uri }, [uri]);
}
