import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { withSystemDialog } from '../utils/systemDialog';
import { authHeaders } from './api';
import { unreachable } from './ApiError';
import { downloadsFolder } from './localFiles';
import { serverUrl } from './serverUrl';

// expo-file-system leaves these as they are in a file's address, where Android refuses them.
const UNSAFE_IN_URI = /[[\]^|]/g;

export async function saveFile({ path, fileName, mimeType }) {
  const file = await File.downloadFileAsync(
    serverUrl + path,
    new File(downloadsFolder(), fileName.replace(UNSAFE_IN_URI, '_')),
    {
      headers: authHeaders(),
      idempotent: true,
    },
  ).catch(() => {
    throw unreachable();
  });
  await withSystemDialog(() => shareAsync(file.uri, { mimeType }));
}
