import fs from 'node:fs';
import path from 'node:path';
import { syncToDisk } from '../sync-to-disk.js';
import { startEngine } from './engine.js';

// A half-made database never opens, so it is made beside its place and moved there once whole.
export async function createFolder(folder) {
  const draft = `${folder}.new`;
  fs.rmSync(draft, { recursive: true, force: true });
  fs.mkdirSync(draft, { mode: 0o700 });
  await (await startEngine(draft)).close();
  for (const name of fs.readdirSync(draft, { recursive: true })) syncToDisk(path.join(draft, name));
  syncToDisk(draft);
  fs.renameSync(draft, folder);
  syncToDisk(path.dirname(folder));
}
