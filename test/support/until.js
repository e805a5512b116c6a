import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 60_000;

export async function until(what, check) {
  const deadline = performance.now() + TIMEOUT_MS;
  for (;;) {
    const found = await check();
    if (found) return found;
    assert.ok(performance.now() < deadline, `Gave up waiting until ${what}.`);
    await sleep(25);
  }
}
