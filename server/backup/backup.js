import { existsSync, statSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import { requirePractice } from '../data-folder.js';
import { copyFolder } from '../database/embedded/copy-folder.js';
import { ignoreMissing } from '../database/ignore-missing.js';
import { embeddedFolder, queryBuilderWithin, withConnection } from '../database/open.js';
import { syncToDisk } from '../database/sync-to-disk.js';
import { recordBackup } from '../files/last-backup.js';
import { writeArchive } from './archive.js';
import { dumpTables } from './dump-tables.js';
import { encrypt } from './encrypt.js';
import { backedUpFiles } from './kept-files.js';
import { listUploads, withoutSweptUploads } from './missing-uploads.js';
import { createProgress } from './progress.js';
import { withScratchFolder } from './scratch-folder.js';

function checkTarget(DATA_DIR, file) {
  if (file.startsWith(DATA_DIR + path.sep)) {
    throw new Error(`Keep the backup outside DATA_DIR (${DATA_DIR}).`);
  }
  if (!existsSync(path.dirname(file))) throw new Error(`There is no folder ${path.dirname(file)}.`);
  const existing = statSync(file, { throwIfNoEntry: false });
  if (existing && (existing.size > 0 || !existing.isFile())) {
    throw new Error(`${file} exists already. Give the backup a new name.`);
  }
}

// Adds every file that can be opened. Each upload that is complete is removed from `awaited`.
async function addFiles(dataFolder, archive, progress, awaited) {
  for await (const name of backedUpFiles(dataFolder)) {
    const handle = await open(path.join(dataFolder, name)).catch(error =>
      awaited.has(name) ? null : ignoreMissing(error),
    );
    if (!handle) continue;
    try {
      const { size } = await handle.stat();
      const bytes = size === 0 ? [] : handle.createReadStream({ end: size - 1 });
      await archive.addStream(`files/${name}`, size, bytes);
      progress.countFile(size);
      if (size === (awaited.get(name)?.size ?? size)) awaited.delete(name);
    } finally {
      await handle.close();
    }
  }
}

// Gives the names of the uploads that the rows need and the archive lacks.
async function addPractice(connection, dataFolder, archive, progress) {
  const db = queryBuilderWithin(connection);
  const { tables } = await dumpTables(connection, archive, progress);
  const awaited = tables.files ? await listUploads(db) : new Map();
  await addFiles(dataFolder, archive, progress, awaited);
  return withoutSweptUploads(db, awaited);
}

const incompleteBackup = (dataFolder, missing) =>
  new Error(
    [
      `The backup was written, but these uploads in ${dataFolder} are missing, cut short or unreadable:`,
      ...missing.map(name => `  ${name}`),
      'Check that their disk is mounted, or copy them back from an earlier backup.',
    ].join('\n'),
  );

// Rows are dumped before files. A file is written before any row refers to it and is deleted days
// after that row, so the later file pass finds every file that the rows need.
export async function backUp(settings, givenFile, print) {
  const file = path.resolve(givenFile);
  const { DATA_DIR, DATABASE_URL, BACKUP_PUBLIC_KEY } = settings;
  const isEncrypted = file.endsWith('.age');
  if (isEncrypted && !BACKUP_PUBLIC_KEY) {
    throw new Error('BACKUP_PUBLIC_KEY: Set it to the public key that age-keygen prints.');
  }
  requirePractice(settings);
  checkTarget(DATA_DIR, file);
  print(`Backing up ${DATABASE_URL ? 'PostgreSQL' : 'the embedded database'} and ${DATA_DIR}`);
  const progress = createProgress(print);

  let missing;
  await withScratchFolder(file, async scratch => {
    // A running server holds the embedded database, so its rows are read from a copy.
    if (!DATABASE_URL) await copyFolder(embeddedFolder(DATA_DIR), embeddedFolder(scratch));
    const draft = path.join(scratch, 'archive');
    await writeArchive(draft, async archive => {
      missing = await withConnection({ DATABASE_URL, DATA_DIR: scratch }, connection =>
        addPractice(connection, DATA_DIR, archive, progress),
      );
    });
    await rename(isEncrypted ? await encrypt(BACKUP_PUBLIC_KEY, draft) : draft, file);
    syncToDisk(path.dirname(file));
  });
  print(`Wrote ${progress.summary()} to ${file}`);
  if (!isEncrypted)
    print('It is not encrypted. For a copy that leaves here, end its name in .age.');
  if (missing.length > 0) throw incompleteBackup(DATA_DIR, missing);
  // A backup from a full or read-only data folder is still a good one.
  await recordBackup(DATA_DIR).catch(({ code }) => print(`Its time was not recorded (${code}).`));
}
