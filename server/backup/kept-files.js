import { opendir, readdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissing } from '../database/ignore-missing.js';

// The database is saved as rows, and the others hold nothing that lasts.
const NOT_KEPT = /^(database(\..*)?|incoming|lost\+found)$/;

export const isKept = relativePath => !NOT_KEPT.test(relativePath.split('/')[0]);

export async function keptNames(dataFolder) {
  return ((await readdir(dataFolder).catch(ignoreMissing)) ?? []).filter(isKept);
}

// Every file at or under `name`, as a path from the data folder. Links are followed, since
// uploads may have been moved to another disk.
async function* filesUnder(dataFolder, name) {
  const place = path.join(dataFolder, name);
  const stats = await stat(place).catch(ignoreMissing);
  if (stats?.isFile()) yield name;
  if (!stats?.isDirectory()) return;
  for await (const entry of (await opendir(place).catch(ignoreMissing)) ?? []) {
    if (entry.name !== 'lost+found') yield* filesUnder(dataFolder, `${name}/${entry.name}`);
  }
}

export async function* keptFiles(dataFolder) {
  for (const name of await keptNames(dataFolder)) yield* filesUnder(dataFolder, name);
}
