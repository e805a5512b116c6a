import fs from 'node:fs';
import path from 'node:path';
import { tryLock } from 'fs-native-extensions';

// The system frees these locks when their holder dies, so a kill leaves nothing to clean up.
// Gives the function that unlocks, or null if the lock is taken.
export function lockFile(file, options) {
  fs.mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const descriptor = fs.openSync(file, 'a+', 0o600);
  if (tryLock(descriptor, options)) return () => fs.closeSync(descriptor);
  fs.closeSync(descriptor);
  return null;
}

// Two engines on one folder lose each other's rows.
export function lockFolder(folder) {
  const unlock = lockFile(`${folder}.lock`);
  if (unlock) return unlock;
  throw new Error(
    `Another process is using the database in ${folder}. ` +
      'Stop it first, or set DATABASE_URL to run several servers.',
  );
}

// A checkpoint recycles the log that a copy in progress still needs.
export const lockForCheckpoint = folder => lockFile(`${folder}.copy.lock`);
export const lockForCopy = folder => lockFile(`${folder}.copy.lock`, { shared: true });
