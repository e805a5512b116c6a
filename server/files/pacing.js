import { setTimeout as sleep } from 'node:timers/promises';
import { MEGABYTE } from '../../rules/files.js';

// If many uploads were read as fast as they arrive, other requests would have to wait. So all uploads
// share one speed limit, which is higher than a clinic's internet connection reaches.
const BYTES_PER_MS = (25 * MEGABYTE) / 1000;
const BURST_MS = MEGABYTE / BYTES_PER_MS;

// Waiting and writing once for each chunk would be slow, so chunks are passed on in batches.
const CHUNKS_A_TURN = 4;
const FIRST_TURN_BYTES = CHUNKS_A_TURN * 64 * 1024;

let busyUntil = -Infinity;

async function awaitTurn(bytes) {
  const now = performance.now();
  busyUntil = Math.max(busyUntil, now - BURST_MS) + bytes / BYTES_PER_MS;
  if (busyUntil > now) await sleep(busyUntil - now);
}

// A stream pipeline's step that passes the chunks on within the shared speed limit.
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
