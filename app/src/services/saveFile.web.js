import { api } from './api';

const DOWNLOAD_START_MS = 60_000;

function saveBlob(blob, fileName) {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export async function saveFile({ path, fileName }) {
  saveBlob(await api.get(path, undefined, { responseType: 'blob', timeout: 0 }), fileName);
}

export async function saveText({ text, fileName, mimeType }) {
  saveBlob(new Blob([text], { type: mimeType }), fileName);
}
