import { test } from 'node:test';
import { spoilEverything } from './spoil-everything.js';

// Each database has a file of its own, so that the two longest tests run side by side.
test('bad input is never our fault, on the embedded database', { concurrency: 4 }, t =>
  spoilEverything(t, 'the embedded database'),
);
