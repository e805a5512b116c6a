import fs from 'node:fs';

// fsync. On a folder, it makes created and renamed entries survive a power cut.
export function syncToDisk(fileOrFolder) {
  const descriptor = fs.openSync(fileOrFolder, 'r');
  fs.fsyncSync(descriptor);
  fs.closeSync(descriptor);
}
