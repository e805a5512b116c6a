import { File } from 'expo-file-system';
import { authHeaders } from './api';
import { fileIsGone, unreachable } from './ApiError';
import { serverUrl } from './serverUrl';

// On Android a download task waits out 60 seconds of silence, and File.downloadFileAsync only 10.
// An iOS background session would wait for days, and store the token while it does.
export async function downloadTo(file, path) {
  const options = { headers: authHeaders(), sessionType: 'foreground' };
  const task = File.createDownloadTask(serverUrl + path, file, options);
  try {
    await task.downloadAsync();
  } catch (error) {
    if (file.exists) file.delete();
    throw /HTTP 40[34]/.test(error.message) ? fileIsGone() : unreachable();
  } finally {
    task.release();
  }
}
