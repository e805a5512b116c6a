import { existsSync, readdirSync, statSync } from 'node:fs';
import { open, rename } from 'node:fs/promises';
import path from 'node:path';
import { requirePractice } from '../data-folder.js';
import { copyFolder } from '../database/embedded/copy-folder.js';
import { ignoreMissing } from '../database/ignore-missing.js';
import { embeddedFolder, withConnection } from '../database/open.js';
import { syncToDisk } from '../database/sync-to-disk.js';
import { filesFolder } from '../files/disk.js';
import { writeArchive } from './archive.js';
import { dumpTables } from './dump-tables.js';
import { backedUpFiles } from './kept-files.js';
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

// Uploads may be on a separate disk. If it is not mounted, the backup must fail.
function checkUploadsExist(dataFolder) {
  const folder = filesFolder(dataFolder);
  if (existsSync(folder) && readdirSync(folder).length > 0) return;
  throw new Error(`The database lists uploads, but ${folder} holds none. Is its disk mounted?`);
}

async function addFiles(dataFolder, archive, progress) {
  for await (const name of backedUpFiles(dataFolder)) {
    const handle = await open(path.join(dataFolder, name)).catch(ignoreMissing);
    if (!handle) continue;
    try {
      const { size } = await handle.stat();
      const bytes = size === 0 ? [] : handle.createReadStream({ end: size - 1 });
      await archive.addStream(`files/${name}`, size, bytes);
      progress.countFile(size);
    } finally {
      await handle.close();
    }
  }
}

// Rows are dumped before files. A file is written before any row refers to it and is deleted days
// after that row, so the later file pass finds every file that the rows need.
export async function backUp(settings, givenFile, print) {
  const file = path.resolve(givenFile);
  const { DATA_DIR, DATABASE_URL } = settings;
  requirePractice(settings);
  checkTarget(DATA_DIR, file);
  print(`Backing up ${DATABASE_URL ? 'PostgreSQL' : 'the embedded database'} and ${DATA_DIR}`);
  const progress = createProgress(print);

  await withScratchFolder(`${file}.unfinished-`, async scratch => {
    // A running server holds the embedded database, so its rows are read from a copy.
    if (!DATABASE_URL) await copyFolder(embeddedFolder(DATA_DIR), embeddedFolder(scratch));
    const draft = path.join(scratch, 'archive');
    await writeArchive(draft, async archive => {
      const { tables } = await withConnection({ DATABASE_URL, DATA_DIR: scratch }, connection =>
        dumpTables(connection, archive, progress),
      );
      if (tables.files?.rows > 0) checkUploadsExist(DATA_DIR);
      await addFiles(DATA_DIR, archive, progress);
    });
    await rename(draft, file);
    syncToDisk(path.dirname(file));
  });
  print(`Wrote ${progress.summary()} to ${file}`);
}
