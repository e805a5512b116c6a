import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_FILE_BYTES, MEGABYTE } from '../../rules/files.js';

// Read as fast as they come, many uploads at once keep the event loop from every other request. So
// they share one rate, above what a clinic's line carries, and one file's worth passes at once.
const BYTES_PER_MS = (25 * MEGABYTE) / 1000;
const BURST_MS = MAX_FILE_BYTES / BYTES_PER_MS;

let busyUntil = -Infinity;

// A step of a pipeline.
export async function* paced(chunks) {
  for await (const chunk of chunks) {
    const now = performance.now();
    busyUntil = Math.max(busyUntil, now - BURST_MS) + chunk.length / BYTES_PER_MS;
    if (busyUntil > now) await sleep(busyUntil - now);
    yield chunk;
  }
}
