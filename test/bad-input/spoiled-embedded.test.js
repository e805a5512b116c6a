import { test } from 'node:test';
import { DATABASES } from '../support/databases.js';
import { spoilEverything } from './spoil-everything.js';

// Each database has a file of its own, so that the two longest tests run side by side.
for (const { database } of DATABASES.filter(one => one.database !== 'PostgreSQL')) {
  test(`bad input is never our fault, on ${database}`, { concurrency: 4 }, t =>
    spoilEverything(t, database),
  );
}
