import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instant } from './common.js';

test('an instant may carry any real offset, and no other', () => {
  const isTaken = zone => instant.safeParse(`2027-03-01T14:00:00${zone}`).success;
  assert.deepEqual(['Z', '+14:00', '-12:00', '+05:45'].map(isTaken), [true, true, true, true]);
  assert.deepEqual(['+16:00', '-23:59'].map(isTaken), [false, false]);
});
