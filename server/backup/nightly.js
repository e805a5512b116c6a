// What the timer runs: a backup that is encrypted with `age`, and the removal of the oldest.
import { execFile } from 'node:child_process';
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { syncToDisk } from '../database/sync-to-disk.js';
import { backUp } from './backup.js';

// These sort by age. No other file in the folder is ever removed.
const NIGHTLY_NAME = /^clinic-\d{4}-\d\d-\d\dT\d{6}Z\.tar\.gz\.age$/;
const newName = () =>
  `clinic-${new Date(Date.now()).toISOString().replace(/:|\.\d+/g, '')}.tar.gz.age`;

async function encrypt(publicKey, archive) {
  const encrypted = `${archive}.age`;
  try {
    await promisify(execFile)('age', ['--recipient', publicKey, '--output', encrypted, archive]);
  } catch ({ code, stderr }) {
    const cause = code === 'ENOENT' ? 'Install age: apt install age' : stderr;
    throw new Error(`The backup could not be encrypted, so none was made. ${cause}`);
  }
  syncToDisk(encrypted);
  return encrypted;
}

export async function backUpNightly(settings, folder, print) {
  const { BACKUP_PUBLIC_KEY, BACKUPS_KEPT } = settings;
  if (!BACKUP_PUBLIC_KEY) {
    throw new Error('BACKUP_PUBLIC_KEY: Set it to the public key that age-keygen prints.');
  }
  const name = newName();
  await backUp(settings, path.join(folder, name), print, archive =>
    encrypt(BACKUP_PUBLIC_KEY, archive),
  );
  // Only after a whole backup, so that a run of failures cannot remove the last good one.
  const older = (await readdir(folder)).filter(one => NIGHTLY_NAME.test(one) && one !== name);
  for (const oldest of older
    .sort()
    .reverse()
    .slice(BACKUPS_KEPT - 1)) {
    await rm(path.join(folder, oldest));
    print(`Removed ${oldest}`);
  }
}
