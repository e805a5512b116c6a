import fs from 'node:fs';
import path from 'node:path';
import { syncToDisk } from '../sync-to-disk.js';
import { startEngine } from './engine.js';

// A partly created database cannot be opened, so it is built in a temporary folder and renamed.
export async function createFolder(folder) {
  const temporary = `${folder}.new`;
  fs.rmSync(temporary, { recursive: true, force: true });
  fs.mkdirSync(temporary, { mode: 0o700 });
  await (await startEngine(temporary)).close();
  for (const name of fs.readdirSync(temporary, { recursive: true }))
    syncToDisk(path.join(temporary, name));
  syncToDisk(temporary);
  fs.renameSync(temporary, folder);
  syncToDisk(path.dirname(folder));
}
