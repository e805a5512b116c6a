import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onErrand } from '../utils/errand';
import { authHeaders } from './api';
import { unreachable } from './ApiError';
import { serverUrl } from './serverUrl';

export async function saveFile({ path, fileName, mimeType }) {
  const file = await File.downloadFileAsync(serverUrl + path, new File(Paths.cache, fileName), {
    headers: authHeaders(),
    idempotent: true,
  }).catch(() => {
    throw unreachable();
  });
  await onErrand(() => shareAsync(file.uri, { mimeType }));
}
