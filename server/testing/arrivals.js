import assert from 'node:assert/strict';
import { once } from 'node:events';

const PATIENCE_MS = 20_000;

// `items` grows with each `event`. Gives `take(fits, complaint)`: the first item, past or future,
// that fits and that no earlier call took.
export function takerOf(items, emitter, event) {
  const taken = new Set();
  return async (fits, complaint) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    for (;;) {
      const item = items.find(seen => !taken.has(seen) && fits(seen));
      if (item) {
        taken.add(item);
        return item;
      }
      await once(emitter, event, { signal }).catch(() => assert.fail(complaint()));
    }
  };
}
