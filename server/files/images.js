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

// A progressive or turned picture is held in memory whole; the others pass through in strips.
const COSTLY_PIXELS = { whole: 2_000_000, inStrips: 16_000_000 };

// Two of Node's four pool threads stay free for the disk, and a costly picture takes both turns.
const TURNS = 2;
const turns = new Semaphore(TURNS);

// sharp's errors have no codes.
function explain({ message }) {
  if (/: write error|unable to open for write/.test(message)) {
    const isFull = /no space|quota|too large/i.test(message);
    throw Object.assign(new Error(message), isFull && { code: 'ENOSPC' });
  }
  throw new Refusal('unsupported_type', 'This picture is damaged or cut off. Choose it again.');
}

// Each of the server's threads would keep the memory that it once needed. A process gives it all
// back, and if the system kills it for want of memory, only this upload fails.
async function renderApart(job) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [RENDER_PROCESS, JSON.stringify(job)],
    {
      timeout: RENDER_TIMEOUT_MS,
    },
  );
  const { failure, ...rendered } = JSON.parse(stdout);
  return failure ? explain({ message: failure }) : rendered;
}

export async function prepareImage(source, mime) {
  const header = await sharp(source, { limitInputPixels: false }).metadata().catch(explain);
  const pixels = header.width * header.height;
  if (pixels > MAX_IMAGE_PIXELS) {
    const limit = MAX_IMAGE_PIXELS / 1e6;
    throw new Refusal('too_large', `This picture has more than ${limit} megapixels.`);
  }
  const job = { source, mime, ...storedSize(header.autoOrient) };
  const isHeldWhole = header.isProgressive || header.orientation > 1;
  return pixels > COSTLY_PIXELS[isHeldWhole ? 'whole' : 'inStrips']
    ? turns.runExclusive(() => renderApart(job), TURNS)
    : turns.runExclusive(() => render(job).catch(explain));
}
