// The layout on disk. A file under `files` is complete and immutable. An upload in progress has a
// folder under `incoming`, named by its start time and its key.
import { mkdir, open, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const OWNER_ONLY = { recursive: true, mode: 0o700 };

export const filesFolder = dataDir => path.join(dataDir, 'files');
const incomingFolder = dataDir => path.join(dataDir, 'incoming');

export const pathOfFile = (dataDir, key) => path.join(filesFolder(dataDir), key.slice(0, 2), key);
export const pathOfThumbnail = (dataDir, key) => `${pathOfFile(dataDir, key)}.thumb`;

async function sync(fileOrFolder) {
  const handle = await open(fileOrFolder);
  await handle.sync().finally(() => handle.close());
}

export async function newUploadFolder(dataDir, key) {
  const folder = path.join(incomingFolder(dataDir), `${Date.now()}_${key}`);
  await mkdir(folder, OWNER_ONLY);
  return folder;
}

export async function uploadFolders(dataDir) {
  await mkdir(incomingFolder(dataDir), OWNER_ONLY);
  const names = await readdir(incomingFolder(dataDir));
  return names.map(name => {
    const [startedAt, key] = name.split('_');
    return { folder: path.join(incomingFolder(dataDir), name), startedAt: Number(startedAt), key };
  });
}

export const removeUploadFolder = folder => rm(folder, { recursive: true, force: true });

// Once this returns, the file and its name survive a power cut.
export async function moveIntoStore(dataDir, key, { contentPath, thumbnailPath }) {
  const shardFolder = path.dirname(pathOfFile(dataDir, key));
  const isNewShard = await mkdir(shardFolder, OWNER_ONLY);
  const move = (from, to) => sync(from).then(() => rename(from, to));
  await move(contentPath, pathOfFile(dataDir, key));
  if (thumbnailPath) await move(thumbnailPath, pathOfThumbnail(dataDir, key));
  await sync(shardFolder);
  if (isNewShard) await Promise.all([sync(filesFolder(dataDir)), sync(dataDir)]);
}

export async function removeFromStore(dataDir, key) {
  await rm(pathOfFile(dataDir, key), { force: true });
  await rm(pathOfThumbnail(dataDir, key), { force: true });
}
