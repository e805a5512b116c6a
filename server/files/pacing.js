import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '../../rules/files.js';

// Read as fast as they come, many uploads at once keep the event loop from every other request. So
// they share one rate, above what a clinic's line carries, and only a little passes at once.
const BYTES_PER_MS = (25 * MEGABYTE) / 1000;
const BURST_MS = MEGABYTE / BYTES_PER_MS;

// A timer and a write cost more than a chunk's bytes do, so several chunks share them.
const CHUNKS_A_TURN = 4;
const FIRST_TURN_BYTES = CHUNKS_A_TURN * 64 * 1024;

let busyUntil = -Infinity;

async function awaitTurn(bytes) {
  const now = performance.now();
  busyUntil = Math.max(busyUntil, now - BURST_MS) + bytes / BYTES_PER_MS;
  if (busyUntil > now) await sleep(busyUntil - now);
}

// A step of a pipeline.
export async function* paced(chunks) {
  const held = [];
  await awaitTurn(FIRST_TURN_BYTES);
  for await (const chunk of chunks) {
    if (held.push(chunk) < CHUNKS_A_TURN) continue;
    const bytes = Buffer.concat(held.splice(0));
    yield bytes;
    await awaitTurn(bytes.length);
  }
  yield Buffer.concat(held);
}
