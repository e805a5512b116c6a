import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { onErrand } from '../utils/errand';
import { authHeaders } from './api';
import { unreachable } from './ApiError';
import { downloadsFolder } from './localFiles';
import { serverUrl } from './serverUrl';

export async function saveFile({ path, fileName, mimeType }) {
  const file = await File.downloadFileAsync(
    serverUrl + path,
    new File(downloadsFolder(), fileName),
    {
      headers: authHeaders(),
      idempotent: true,
    },
  ).catch(() => {
    throw unreachable();
  });
  await onErrand(() => shareAsync(file.uri, { mimeType }));
}
