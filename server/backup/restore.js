import { createWriteStream, statSync } from 'node:fs';
import { mkdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { MEGABYTE } from '../../rules/files.js';
import { prepareDataFolder } from '../data-folder.js';
import { refuseIfNewer } from '../database/migrate.js';
import { withConnection } from '../database/open.js';
import { syncToDisk } from '../database/sync-to-disk.js';
import { bytesOf, DamagedBackup, readArchive } from './archive.js';
import { beginLongTransaction, readTables } from './catalog.js';
import { isBackedUp, backedUpNames } from './kept-files.js';
import { startLoading } from './load-tables.js';
import { readManifest } from './manifest.js';
import { createProgress } from './progress.js';
import { withScratchFolder } from './scratch-folder.js';

const TABLE_ENTRY = /^tables\/([^/]+)\/\d+\.json$/;
const MAX_BATCH_BYTES = 256 * MEGABYTE;

const NEVER_OVERWRITES = 'A restore never overwrites: give it an empty DATA_DIR and database.';

function fileNameOf({ name, type }) {
  const [top, ...parts] = name.split('/');
  const staysInside = parts.length > 0 && parts.every(part => !['', '.', '..'].includes(part));
  if (top === 'files' && type === 'file' && staysInside && isBackedUp(parts[0]))
    return parts.join('/');
  throw new DamagedBackup(`it holds a stray entry, ${name}`);
}

// A first pass, so that a damaged file is refused before anything is made.
async function checkArchive(file) {
  let manifest;
  for await (const entry of readArchive(file)) {
    const { name, size } = entry.header;
    if (!manifest) {
      manifest = await readManifest(entry);
      await refuseIfNewer('This backup', manifest.migrations);
      continue;
    }
    if (!TABLE_ENTRY.test(name) || size > MAX_BATCH_BYTES) fileNameOf(entry.header);
    entry.resume();
  }
  if (!manifest) throw new DamagedBackup('it is empty');
  return manifest;
}

async function unpack(file, loader, scratch, progress) {
  const folders = new Set();
  for await (const entry of readArchive(file)) {
    const { name, size } = entry.header;
    const table = TABLE_ENTRY.exec(name)?.[1];
    if (table) progress.countRows(await loader.addRows(table, await text(bytesOf(entry))));
    else if (!name.startsWith('files/')) entry.resume();
    else {
      const fullPath = path.join(scratch, fileNameOf(entry.header));
      await mkdir(path.dirname(fullPath), { recursive: true, mode: 0o700 });
      await pipeline(bytesOf(entry), createWriteStream(fullPath, { mode: 0o600, flush: true }));
      for (let up = path.dirname(fullPath); up !== scratch; up = path.dirname(up)) folders.add(up);
      progress.countFile(size);
    }
  }
  folders.forEach(syncToDisk);
}

// The rows arrive in one transaction and the files in a scratch folder, so a restore that fails
// leaves the place empty and can be run again.
export async function restore(settings, file, print) {
  const { DATA_DIR } = settings;
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new Error(`There is no file ${file}.`);
  if ((await backedUpNames(DATA_DIR)).length > 0) {
    throw new Error(`DATA_DIR: ${DATA_DIR} is not empty. ${NEVER_OVERWRITES}`);
  }
  print(`Checking ${file}`);
  const manifest = await checkArchive(file);
  print(`Restoring the backup of ${manifest.createdAt}, made by version ${manifest.version}`);
  const progress = createProgress(print);
  progress.expectRows(manifest.tables);

  await prepareDataFolder(DATA_DIR);
  await mkdir(path.join(DATA_DIR, 'incoming'), { recursive: true, mode: 0o700 });
  await withConnection(settings, async connection => {
    if (Object.keys(await readTables(connection)).length > 0) {
      throw new Error(`The database already has tables. ${NEVER_OVERWRITES}`);
    }
    await beginLongTransaction(connection, 'read write');
    const loader = await startLoading(connection, manifest);
    await withScratchFolder(path.join(DATA_DIR, 'incoming', 'restore'), async scratch => {
      await unpack(file, loader, scratch, progress);
      await loader.finish();
      for (const name of await backedUpNames(scratch)) {
        await rename(path.join(scratch, name), path.join(DATA_DIR, name));
      }
    });
    syncToDisk(DATA_DIR);
    await connection.query('commit');
  });
  print(`Restored ${progress.summary()} to ${DATA_DIR}`);
}
