import { useState } from 'react';
import { uploadFile } from '../../services/files';
import { idOfFile } from './useFileContent';

// Gives `keysOf(files, { onProgress, signal })`, which uploads picked files in order and resolves to
// their keys. A form that is sent again after an error does not upload the same file twice.
export function useUploads() {
  const [uploaded] = useState(() => new Map());

  return async function keysOf(files, { onProgress, signal } = {}) {
    for (const [index, file] of files.entries()) {
      if (file.fileKey || uploaded.has(idOfFile(file))) continue;
      const report = share => onProgress?.((index + share) / files.length);
      uploaded.set(
        idOfFile(file),
        (await uploadFile(file, { onProgress: report, signal })).fileKey,
      );
    }
    return files.map(file => file.fileKey ?? uploaded.get(idOfFile(file)));
  };
}
