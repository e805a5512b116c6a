import fs from 'node:fs';

// For a folder, this makes the names in it outlast a power cut.
export function syncToDisk(fileOrFolder) {
  const descriptor = fs.openSync(fileOrFolder, 'r');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}
