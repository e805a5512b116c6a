import { opendir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissing } from '../database/ignore-missing.js';
import { LAST_BACKUP_FILE } from '../files/last-backup.js';

// The database is backed up as rows, and the other two folders hold only temporary files.
const EXCLUDED = /^(database(\..*)?|incoming|lost\+found)$/;

export const isBackedUp = relativePath =>
  relativePath !== LAST_BACKUP_FILE && !EXCLUDED.test(relativePath.split('/')[0]);

export async function backedUpNames(dataFolder) {
  return ((await readdir(dataFolder).catch(ignoreMissing)) ?? []).filter(isBackedUp);
}

// Every file at or under `name`, as a path from the data folder. Links are followed, since
// uploads may have been moved to another disk.
async function* filesUnder(dataFolder, name) {
  const fullPath = path.join(dataFolder, name);
  const stats = await stat(fullPath).catch(ignoreMissing);
  if (stats?.isFile()) yield name;
  if (!stats?.isDirectory()) return;
  for await (const entry of (await opendir(fullPath).catch(ignoreMissing)) ?? []) {
    if (entry.name !== 'lost+found') yield* filesUnder(dataFolder, `${name}/${entry.name}`);
  }
}

export async function* backedUpFiles(dataFolder) {
  for (const name of await backedUpNames(dataFolder)) yield* filesUnder(dataFolder, name);
}
