import path from 'node:path';
import { sql } from 'kysely';
import { isImage } from '../../rules/files.js';
import { isHeld } from '../files/attachments.js';
import { pathOfFile, pathOfThumbnail } from '../files/disk.js';

const inArchive = filePath => filePath.split(path.sep).join('/');

// What the database expects on disk, by path from the data folder. A thumbnail has no `size`.
export async function listUploads(db) {
  const rows = await db.selectFrom('files').select(['key', 'mime', 'size']).execute();
  const expected = new Map();
  for (const { key, mime, size } of rows) {
    expected.set(inArchive(pathOfFile('', key)), { key, size });
    if (isImage(mime)) expected.set(inArchive(pathOfThumbnail('', key)), { key });
  }
  return expected;
}

// The uploads that are really missing. An unused one may just have been cleaned up during the backup.
export async function withoutSweptUploads(db, notFound) {
  if (notFound.size === 0) return [];
  const keys = [...notFound.values()].map(({ key }) => key);
  const rows = await db
    .selectFrom('files')
    .select('key')
    .where(sql`key = any(${keys})`)
    .where(sql`(review_at is null or review_at > ${new Date(Date.now())} or ${isHeld})`)
    .execute();
  const needed = new Set(rows.map(({ key }) => key));
  return [...notFound].filter(([, { key }]) => needed.has(key)).map(([name]) => name);
}
