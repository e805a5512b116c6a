import path from 'node:path';
import * as z from 'zod';
import { MINUTE } from '../../rules/calendar.js';
import { isImage, JPEG } from '../../rules/files.js';
import { CARE_ROLES } from '../../rules/roles.js';
import { id } from '../../rules/schemas/common.js';
import { msg, schemaMsg } from '../../rules/text.js';
import { auditChartRead } from '../access/audit.js';
import { notFound, Refusal } from '../http/refusal.js';
import { requireFile } from './attachments.js';
import { pathOfFile, pathOfThumbnail } from './disk.js';
import { receiveFile } from './multipart.js';
import { uploadReply } from './replies.js';
import { storeFile } from './store.js';
import { sweepFiles } from './sweep.js';

const roles = CARE_ROLES;

// The database lists a file that is not on the disk, as after restoring an incomplete backup.
function reportMissing(log, filePath) {
  log.error({ file: path.basename(filePath) }, 'a stored file is missing');
  return new Refusal(
    'not_found',
    msg("This file is missing from the clinic's server. Tell the clinic."),
  );
}

function send({ response, log }, filePath, mime) {
  const options = {
    root: path.dirname(filePath),
    headers: { 'Content-Type': mime },
    cacheControl: false,
    lastModified: false,
    acceptRanges: false,
  };
  return new Promise((resolve, reject) => {
    response.sendFile(path.basename(filePath), options, error => {
      const clientDisconnected = error?.code === 'ECONNABORTED' || error?.syscall === 'write';
      if (!error || clientDisconnected) resolve();
      else if (error.code === 'ENOENT') reject(reportMissing(log, filePath));
      else reject(new Error('A stored file could not be read.', { cause: error }));
    });
  });
}

const routes = [
  {
    method: 'POST',
    path: '/files',
    summary: 'Upload a JPEG, PNG or PDF, as multipart form data in the field "file"',
    roles,
    consumes: 'multipart/form-data',
    status: 201,
    reply: uploadReply,
    async handle(context, { actor, request, response }) {
      await context.limitUploads(actor.id);
      return storeFile(context, actor, target => receiveFile(request, response, target));
    },
  },
  {
    method: 'GET',
    path: '/files/:fileKey',
    summary: "Download a file, or a picture's thumbnail",
    roles,
    params: z.object({ fileKey: id }),
    query: z.object({
      size: z.literal('thumb', schemaMsg('Ask for "thumb", or for no size.')).optional(),
    }),
    produces: 'application/octet-stream',
    async handle({ db, log, settings: { DATA_DIR } }, { actor, params, query, response }) {
      const { file, holder } = await requireFile(db, actor, params.fileKey);
      if (query.size) {
        if (!isImage(file.mime)) throw notFound(msg('This thumbnail could not be found.'));
        return send({ response, log }, pathOfThumbnail(DATA_DIR, file.key), JPEG);
      }
      if (holder?.need === 'records') await auditChartRead(db, actor, holder.childId, file.key);
      return send({ response, log }, pathOfFile(DATA_DIR, file.key), file.mime);
    },
  },
];

export const files = {
  routes,
  jobs: [{ name: 'sweep files', everyMs: 5 * MINUTE, run: sweepFiles }],
  start: ({ rateLimits }) => ({
    limitUploads: rateLimits.approximate({
      name: 'uploads',
      points: 200,
      seconds: 600,
      tooMany: msg('Too many uploads.'),
    }),
  }),
};
