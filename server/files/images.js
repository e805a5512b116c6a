import { execFile } from 'node:child_process';
import os from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { Mutex, Semaphore } from 'async-mutex';
import sharp from 'sharp';
import { JPEG, MEGABYTE, pictureSizeProblem, storedSize } from '../../rules/files.js';
import { msg } from '../../rules/text.js';
import { Refusal } from '../http/refusal.js';
import { render } from './render.js';

const RENDER_PROCESS = fileURLToPath(new URL('render-process.js', import.meta.url));
const RENDER_TIMEOUT_MS = 120_000;

// Up to here, starting a process would take longer than the picture does.
const MAX_PIXELS_IN_SERVER = 1_000_000;

// With the process's own 70 MB and its output, no picture costs more than 500 MB.
const MAX_WORKING_BYTES = 330 * MEGABYTE;
const COSTLY_WORKING_BYTES = 64 * MEGABYTE;

// The most rows that libvips was seen to hold while it scales a picture down.
const BUFFERED_ROWS = 2200;

// Two pictures at a time. A costly one takes both permits.
const RENDER_PERMITS = 2;
const renderSemaphore = new Semaphore(RENDER_PERMITS);

// Small pictures do not wait behind large ones, and leave libuv's other threads free for the disk.
const smallRenders = new Mutex();

// The system's errors, such as a full disk, have an errno. sharp's have none.
function throwImageError({ message, code, errno }) {
  if (errno) throw Object.assign(new Error(message), { code, errno });
  throw new Refusal(
    'unsupported_type',
    msg('This picture is damaged or cut off. Choose it again.'),
  );
}

// A picture streams through in strips, but a progressive one is first decoded whole (a JPEG at two
// bytes a sample), and a rotated one is held whole once it is scaled.
function estimateWorkingBytes(header, job) {
  const { width, height, channels, depth, isProgressive, orientation } = header;
  const pixelBytes = channels * (depth === 'uchar' ? 1 : 2);
  const strips = width * Math.min(height, BUFFERED_ROWS) * pixelBytes;
  const decoded = width * height * (job.mime === JPEG ? channels * 2 : pixelBytes);
  const scaled = job.width * job.height * pixelBytes;
  return strips + (isProgressive ? decoded : 0) + (orientation > 1 ? scaled : 0);
}

// A child process returns its memory on exit, which a thread does not, and its lower priority lets
// requests go first. (At the lowest, a busy machine would starve it.) If it is killed, only this
// upload fails.
async function renderInChildProcess(job) {
  const args = [RENDER_PROCESS, JSON.stringify(job)];
  const finished = promisify(execFile)(process.execPath, args, { timeout: RENDER_TIMEOUT_MS });
  const { pid } = finished.child;
  if (pid) os.setPriority(pid, os.constants.priority.PRIORITY_BELOW_NORMAL);
  const { failure, ...rendered } = JSON.parse((await finished).stdout);
  return failure ? throwImageError(failure) : rendered;
}

export async function prepareImage(source, mime) {
  const header = await sharp(source, { limitInputPixels: false }).metadata().catch(throwImageError);
  const problem = pictureSizeProblem(header);
  if (problem) throw new Refusal('too_large', problem);
  const job = { source, mime, ...storedSize(header.autoOrient) };
  const workingBytes = estimateWorkingBytes(header, job);
  if (workingBytes > MAX_WORKING_BYTES) {
    const message = msg(
      'This picture is too large for the way it was saved. Save it at a smaller size.',
    );
    throw new Refusal('too_large', message);
  }
  if (header.width * header.height <= MAX_PIXELS_IN_SERVER) {
    return smallRenders.runExclusive(() => render(job).catch(throwImageError));
  }
  const permits = workingBytes > COSTLY_WORKING_BYTES ? RENDER_PERMITS : 1;
  return renderSemaphore.runExclusive(() => renderInChildProcess(job), permits);
}
