import { test } from 'node:test';
import { needsPostgres } from '../support/databases.js';
import { spoilEverything } from './spoil-everything.js';

test('bad input is never our fault, on PostgreSQL', { ...needsPostgres, concurrency: 4 }, t =>
  spoilEverything(t, 'PostgreSQL'),
);
