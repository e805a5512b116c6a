// The layout on disk. A file under `files` is complete and immutable. An upload in progress has a
// folder under `incoming`, named by its start time and its key.
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { Mutex } from 'async-mutex';

const filesFolder = dataDir => path.join(dataDir, 'files');
const incomingFolder = dataDir => path.join(dataDir, 'incoming');

export const pathOfFile = (dataDir, key) => path.join(filesFolder(dataDir), key.slice(0, 2), key);
export const pathOfThumbnail = (dataDir, key) => `${pathOfFile(dataDir, key)}.thumb`;

async function sync(fileOrFolder) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

// Gives whether it is new. Node's recursive mkdir would report a full disk as ENOENT.
async function makeFolder(folder) {
  try {
    await mkdir(folder, { mode: 0o700 });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

export async function newUploadFolder(dataDir, key) {
  const folder = path.join(incomingFolder(dataDir), `${Date.now()}_${key}`);
  await makeFolder(incomingFolder(dataDir));
  await makeFolder(folder);
  return folder;
}

export async function uploadFolders(dataDir) {
  await makeFolder(incomingFolder(dataDir));
  const names = await readdir(incomingFolder(dataDir));
  return names.map(name => {
    const [startedAt, key] = name.split('_');
    return { folder: path.join(incomingFolder(dataDir), name), startedAt: Number(startedAt), key };
  });
}

export const removeUploadFolder = folder => rm(folder, { recursive: true, force: true });

// The database's commits wait behind whatever the disk is flushing, so files take turns.
const flushing = new Mutex();

// Once this returns, the file and its name survive a power cut.
export async function moveIntoStore(dataDir, key, { contentPath, thumbnailPath }) {
  const shardFolder = path.dirname(pathOfFile(dataDir, key));
  await makeFolder(filesFolder(dataDir));
  const isNewShard = await makeFolder(shardFolder);
  const move = (from, to) => flushing.runExclusive(() => sync(from)).then(() => rename(from, to));
  await move(contentPath, pathOfFile(dataDir, key));
  if (thumbnailPath) await move(thumbnailPath, pathOfThumbnail(dataDir, key));
  await sync(shardFolder);
  if (isNewShard) await Promise.all([sync(filesFolder(dataDir)), sync(dataDir)]);
}

export async function removeFromStore(dataDir, key) {
  await rm(pathOfFile(dataDir, key), { force: true });
  await rm(pathOfThumbnail(dataDir, key), { force: true });
}
