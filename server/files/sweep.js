import { sql } from 'kysely';
import { HOUR } from '../../rules/calendar.js';
import { id } from '../../rules/schemas/common.js';
import { isHeld } from './attachments.js';
import { removeFromStore, removeUploadFolder, uploadFolders } from './disk.js';

// One file a transaction, so that no request waits long behind the sweep.
const reviewNextFile = ({ transaction, settings }) =>
  transaction(async trx => {
    const file = await trx
      .selectFrom('files')
      .select(['key', 'uploaderId', 'size'])
      .where('reviewAt', '<=', new Date(Date.now()))
      .orderBy('reviewAt')
      .limit(1)
      .forUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!file) return false;
    const { numUpdatedRows: kept } = await trx
      .updateTable('files')
      .set({ reviewAt: null })
      .where('key', '=', file.key)
      .where(isHeld)
      .executeTakeFirstOrThrow();
    if (kept) return true;
    await trx.deleteFrom('files').where('key', '=', file.key).execute();
    await trx
      .updateTable('fileUsage')
      .set({ bytes: sql`bytes - ${file.size}` })
      .where('uploaderId', '=', file.uploaderId)
      .execute();
    await removeFromStore(settings.DATA_DIR, file.key);
    return true;
  });

async function clearAbandonedUploads({ db, settings }) {
  for (const { folder, startedAt, key } of await uploadFolders(settings.DATA_DIR)) {
    const isAbandoned = id.safeParse(key).success && startedAt < Date.now() - HOUR;
    if (!isAbandoned) continue;
    const row = await db
      .selectFrom('files')
      .select('key')
      .where('key', '=', key)
      .executeTakeFirst();
    if (!row) await removeFromStore(settings.DATA_DIR, key);
    await removeUploadFolder(folder);
  }
}

const MAX_FILES_PER_SWEEP = 1000;

export async function sweepFiles(context) {
  await clearAbandonedUploads(context);
  for (let count = 0; count < MAX_FILES_PER_SWEEP; count++) {
    if (!(await reviewNextFile(context))) return;
  }
}
