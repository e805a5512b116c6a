import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { MAX_IMAGE_PIXELS, storedSize } from '../../rules/files.js';
import { Refusal } from '../http/refusal.js';
import { render } from './render.js';

const RENDER_PROCESS = fileURLToPath(new URL('render-process.js', import.meta.url));
const RENDER_TIMEOUT_MS = 120_000;

// A progressive or rotated picture is decoded whole in memory; others are streamed in strips.
const COSTLY_PIXELS = { whole: 2_000_000, inStrips: 16_000_000 };

// Leaves two of libuv's four threads free for disk work. A costly picture takes both permits.
const RENDER_PERMITS = 2;
const renderSemaphore = new Semaphore(RENDER_PERMITS);

// sharp's errors have no codes.
function throwImageError({ message }) {
  if (/: write error|unable to open for write/.test(message)) {
    const isFull = /no space|quota|too large/i.test(message);
    throw Object.assign(new Error(message), isFull && { code: 'ENOSPC' });
  }
  throw new Refusal('unsupported_type', 'This picture is damaged or cut off. Choose it again.');
}

// Threads keep their peak memory, while a child process returns it on exit. And if the child is
// killed for lack of memory, only this upload fails.
async function renderInChildProcess(job) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [RENDER_PROCESS, JSON.stringify(job)],
    {
      timeout: RENDER_TIMEOUT_MS,
    },
  );
  const { failure, ...rendered } = JSON.parse(stdout);
  return failure ? throwImageError({ message: failure }) : rendered;
}

export async function prepareImage(source, mime) {
  const header = await sharp(source, { limitInputPixels: false }).metadata().catch(throwImageError);
  const pixels = header.width * header.height;
  if (pixels > MAX_IMAGE_PIXELS) {
    const limit = MAX_IMAGE_PIXELS / 1e6;
    throw new Refusal('too_large', `This picture has more than ${limit} megapixels.`);
  }
  const job = { source, mime, ...storedSize(header.autoOrient) };
  const needsFullDecode = header.isProgressive || header.orientation > 1;
  return pixels > COSTLY_PIXELS[needsFullDecode ? 'whole' : 'inStrips']
    ? renderSemaphore.runExclusive(() => renderInChildProcess(job), RENDER_PERMITS)
    : renderSemaphore.runExclusive(() => render(job).catch(throwImageError));
}
