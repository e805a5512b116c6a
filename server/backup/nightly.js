// What the timer runs: a backup that is encrypted with `age`, and the removal of the oldest.
import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { backUp } from './backup.js';

// These sort by age. No other file in the folder is ever removed.
const NIGHTLY_NAME = /^clinic-\d{4}-\d\d-\d\dT\d{6}Z\.tar\.gz\.age$/;
const newName = () =>
  `clinic-${new Date(Date.now()).toISOString().replace(/:|\.\d+/g, '')}.tar.gz.age`;

export async function backUpNightly(settings, folder, print) {
  const name = newName();
  await backUp(settings, path.join(folder, name), print);
  // Only after a whole backup, so that a run of failures cannot remove the last good one.
  const older = (await readdir(folder)).filter(one => NIGHTLY_NAME.test(one) && one !== name);
  for (const oldest of older
    .sort()
    .reverse()
    .slice(settings.BACKUPS_KEPT - 1)) {
    await rm(path.join(folder, oldest));
    print(`Removed ${oldest}`);
  }
}
