import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { Semaphore } from 'async-mutex';
import { Piscina } from 'piscina';
import { MINUTE } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { newUploadFolder, removeUploadFolder } from '../files/disk.js';
import { receiveFile } from '../files/multipart.js';
import { Refusal } from '../http/refusal.js';

const MAX_HEAP_MB = 512;
const MAX_READING_MS = MINUTE;
// A slow file does not hold up the next one.
const FILES_AT_ONCE = 2;

function explainOverrun(error) {
  if (error.code !== 'ERR_WORKER_OUT_OF_MEMORY' && error.name !== 'AbortError') throw error;
  throw new Refusal('too_large', msg('This file holds too much to read. Import it in parts.'));
}

// Gives `read(task, { request, response }, options)`, which runs a task of reader-worker.js on the
// uploaded spreadsheet. The file is not kept.
export function createReader({ settings, log, onStop }) {
  const worker = new Piscina({
    filename: new URL('./reader-worker.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: FILES_AT_ONCE,
    idleTimeout: 30_000,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MB },
    execArgv: [],
  });
  // A thread can fail after its file was given up on. Unheard, that error would end the server.
  worker.on('error', ({ code }) => log.warn({ code }, 'a spreadsheet reader stopped'));
  onStop(() => worker.destroy());

  // A file's time starts with its turn, so that it is never refused for another's slowness.
  const turns = new Semaphore(FILES_AT_ONCE);
  const run = (name, input) =>
    turns.runExclusive(() =>
      worker
        .run(input, { name, signal: AbortSignal.timeout(MAX_READING_MS) })
        .catch(explainOverrun),
    );

  return async (name, { request, response }, options) => {
    const folder = await newUploadFolder(settings.DATA_DIR, randomUUID());
    try {
      const file = path.join(folder, 'spreadsheet');
      await receiveFile(request, response, file);
      const { result, refusal } = await run(name, { path: file, ...options });
      if (refusal) throw new Refusal(refusal.code, refusal.text, refusal);
      return result;
    } finally {
      await removeUploadFolder(folder);
    }
  };
}
