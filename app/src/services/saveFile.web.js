import { api } from './api';

const DOWNLOAD_START_MS = 60_000;

export async function saveFile({ path, fileName }) {
  const blob = await api.get(path, undefined, { responseType: 'blob', timeout: 0 });
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
