import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Piscina } from 'piscina';
import { MINUTE } from '../../rules/calendar.js';
import { newUploadFolder, removeUploadFolder } from '../files/disk.js';
import { receiveFile } from '../files/multipart.js';
import { Refusal } from '../http/refusal.js';

const MAX_HEAP_MB = 512;
const MAX_READING_MS = MINUTE;

// A small workbook can name a cell so far out that its grid fills any memory.
function explainOverrun(error) {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError') throw error;
  throw new Refusal('too_large', 'This file holds too much to read. Import it in parts.');
}

// Gives `read(task, { request, response }, options)`, which runs a task of reader-worker.js on the
// uploaded spreadsheet. The file is not kept.
export function createReader({ settings, onStop }) {
  const worker = new Piscina({
    filename: new URL('./reader-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    execArgv: [],
  });
  onStop(() => worker.destroy());

  return async (name, { request, response }, options) => {
    const folder = await newUploadFolder(settings.DATA_DIR, randomUUID());
    try {
      const file = path.join(folder, 'spreadsheet');
      await receiveFile(request, response, file);
      const { result, refusal } = await worker
        .run({ path: file, ...options }, { name, signal: AbortSignal.timeout(MAX_READING_MS) })
        .catch(explainOverrun);
      if (refusal) throw new Refusal(refusal.code, refusal.message, refusal);
      return result;
    } finally {
      await removeUploadFolder(folder);
    }
  };
}
