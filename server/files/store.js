import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileTypeFromFile } from 'file-type';
import { sql } from 'kysely';
import { fileFormatOf, SIGNATURE_BYTES } from '../../rules/file-format.js';
import { JPEG, MEGABYTE, PDF, PNG, wrongTypeMessage } from '../../rules/files.js';
import { msg } from '../../rules/text.js';
import { invalid, Refusal } from '../http/refusal.js';
import { reviewTime } from './attachments.js';
import { moveIntoStore, newUploadFolder, removeFromStore, removeUploadFolder } from './disk.js';
import { prepareImage } from './images.js';
import { isWholePdf } from './pdf.js';

const GIGABYTE = 1024 * MEGABYTE;
export const MAX_STORED_BYTES = {
  guardian: 5 * GIGABYTE,
  doctor: 100 * GIGABYTE,
  staff: 100 * GIGABYTE,
};

const MIME_OF_FORMAT = { jpg: JPEG, png: PNG, apng: PNG, pdf: PDF };

async function formatOf(source) {
  const head = await buffer(createReadStream(source, { end: SIGNATURE_BYTES }));
  const detected = await fileTypeFromFile(source).catch(() => undefined);
  return fileFormatOf(head, { mime: detected?.mime, extension: detected?.ext }).extension;
}

async function prepare(source) {
  const { size } = await stat(source);
  if (size === 0) throw invalid({ file: msg('This file is empty.') });
  const format = await formatOf(source);
  const mime = MIME_OF_FORMAT[format];
  if (!mime) throw new Refusal('unsupported_type', wrongTypeMessage(format));
  if (mime !== PDF) return { mime, ...(await prepareImage(source, mime)) };
  if (!(await isWholePdf(source))) {
    throw invalid({ file: msg('This PDF is cut off. Download or scan it again.') });
  }
  return { mime, size, contentPath: source };
}

const register = (transaction, actor, file) =>
  transaction(async trx => {
    const { bytes } = await trx
      .insertInto('fileUsage')
      .values({ uploaderId: actor.id, bytes: file.size })
      .onConflict(conflict =>
        conflict
          .column('uploaderId')
          .doUpdateSet({ bytes: sql`file_usage.bytes + excluded.bytes` }),
      )
      .returning('bytes')
      .executeTakeFirstOrThrow();
    const cap = MAX_STORED_BYTES[actor.role];
    if (bytes > cap) {
      const message = msg(
        'This account has used its {{gigabytes}} GB for files. Please tell the clinic.',
        { gigabytes: cap / GIGABYTE },
      );
      throw new Refusal('limit_reached', message);
    }
    const times = { createdAt: new Date(Date.now()), reviewAt: reviewTime() };
    await trx
      .insertInto('files')
      .values({ ...file, ...times, uploaderId: actor.id })
      .execute();
  });

// `write(target)` puts the uploaded bytes at that path. After a crash the upload's folder remains,
// which lets the sweep find a stored file that never got its row.
export async function storeFile({ transaction, settings }, actor, write) {
  const key = randomUUID();
  const folder = await newUploadFolder(settings.DATA_DIR, key);
  try {
    const source = path.join(folder, 'upload');
    await write(source);
    const { contentPath, thumbnailPath, ...file } = await prepare(source);
    await moveIntoStore(settings.DATA_DIR, key, { contentPath, thumbnailPath });
    await register(transaction, actor, { key, ...file });
    return { fileKey: key, ...file };
  } catch (error) {
    await removeFromStore(settings.DATA_DIR, key);
    throw error;
  } finally {
    await removeUploadFolder(folder);
  }
}
