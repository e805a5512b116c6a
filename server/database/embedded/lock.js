import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';

// Two engines on one folder lose each other's rows. The system frees this lock when its holder
// dies, so a killed server leaves nothing to clean up. Returns the function that unlocks.
export function lockFolder(folder) {
  fs.mkdirSync(path.dirname(folder), { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(`${folder}.lock`, 'a', 0o600);
  if (tryLock(descriptor)) return () => fs.closeSync(descriptor);
  fs.closeSync(descriptor);
  const message =
    `Another process is using the database in ${folder}. ` +
    'Stop it first, or set DATABASE_URL to run several servers.';
  throw Object.assign(new Error(message), { code: 'folder_in_use' });
}
