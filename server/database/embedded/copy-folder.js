import fs from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { ignoreMissing } from '../ignore-missing.js';
import { lockForCopy } from './lock.js';

const CONTROL_FILE = 'global/pg_control';
const LOG_FOLDER = 'pg_wal';

// A file may be deleted during the copy. That is safe: replaying the log deletes it too.
async function copyTree(from, to, excluded) {
  await fs.mkdir(to, { mode: 0o700 });
  for (const entry of await fs.readdir(from, { withFileTypes: true })) {
    if (entry.name === excluded) continue;
    const copy = entry.isDirectory() ? copyTree : fs.copyFile;
    await copy(path.join(from, entry.name), path.join(to, entry.name)).catch(ignoreMissing);
  }
}

// Copies the database whether or not a server has it open, without pausing that server. As in
// PostgreSQL's own base backup, the tables go first and the write-ahead log last: opening the
// copy replays the log from the last checkpoint, which mends every page caught mid-change.
export async function copyFolder(folder, copy) {
  let unlock;
  while (!(unlock = lockForCopy(folder))) await sleep(50);
  try {
    const readControl = () => fs.readFile(path.join(folder, CONTROL_FILE));
    // A server that starts or stops during the copy writes a checkpoint despite the lock. That
    // changes the control file, and the copy is then made again.
    for (let isConsistent = false; !isConsistent;) {
      const control = await readControl();
      await fs.rm(copy, { recursive: true, force: true });
      await copyTree(folder, copy, LOG_FOLDER);
      await copyTree(path.join(folder, LOG_FOLDER), path.join(copy, LOG_FOLDER));
      isConsistent = control.equals(await readControl());
    }
  } finally {
    unlock();
  }
}
