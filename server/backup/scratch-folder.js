import { mkdirSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { lockFile } from '../database/embedded/lock.js';

const SCRATCH_NAME = /\.unfinished-[a-z\d]{6}$/i;

const removeFolder = folder => rmSync(folder, { recursive: true, force: true, maxRetries: 5 });

// The lock ends when its process dies, so a folder that can be locked is no longer in use.
const lockScratch = folder => lockFile(path.join(folder, 'lock'));

function removeAbandoned(parent) {
  for (const entry of readdirSync(parent, { withFileTypes: true })) {
    if (!entry.isDirectory() || !SCRATCH_NAME.test(entry.name)) continue;
    const folder = path.join(parent, entry.name);
    try {
      // An empty one may be just about to be locked.
      const unlock = readdirSync(folder).length > 0 && lockScratch(folder);
      if (!unlock) continue;
      unlock();
      removeFolder(folder);
    } catch (error) {
      // It is another user's, or has just been finished.
      if (!['EACCES', 'EPERM', 'ENOENT'].includes(error.code)) throw error;
    }
  }
}

// Runs `work` with a private temporary folder beside `target`, which is removed on exit. One that a
// kill or a power cut left there is removed by the next run.
export async function withScratchFolder(target, work) {
  removeAbandoned(path.dirname(target));
  const folder = mkdtempSync(`${target}.unfinished-`);
  const remove = () => removeFolder(folder);
  const interrupt = () => process.exit(1);
  process.once('exit', remove).once('SIGINT', interrupt).once('SIGTERM', interrupt);
  let unlock;
  try {
    unlock = lockScratch(folder);
    const workFolder = path.join(folder, 'work');
    mkdirSync(workFolder, { mode: 0o700 });
    return await work(workFolder);
  } finally {
    process.off('exit', remove).off('SIGINT', interrupt).off('SIGTERM', interrupt);
    unlock?.();
    remove();
  }
}
