// When the last whole backup was made. It is a file, since the backup command cannot write to an
// embedded database that a server holds.
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { ignoreMissing } from '../database/ignore-missing.js';

export const LAST_BACKUP_FILE = 'last-backup';

export const recordBackup = dataFolder =>
  writeFile(path.join(dataFolder, LAST_BACKUP_FILE), new Date(Date.now()).toISOString());

// In milliseconds, or null.
export async function readLastBackup(dataFolder) {
  const text = await readFile(path.join(dataFolder, LAST_BACKUP_FILE), 'utf8').catch(ignoreMissing);
  return Date.parse(text?.trim()) || null;
}
