import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { installIfNeeded } from './install.js';
import { findPostgres } from './postgres-cluster.js';
import { buildInBackground, suites } from './testing/suites.js';

// npm test        each suite's `everyday` part, on one database and one phone platform
// npm test all    every test, on both of each
// npm test SUITE... [PART OF A TEST FILE'S PATH...]

const isSuite = word => Object.hasOwn(suites, word);
const isAll = process.argv[2] === 'all';
const given = process.argv.slice(isAll ? 3 : 2);
const words = given.filter(word => !isSuite(word));
if (words.length > 0 && !given.some(isSuite)) {
  console.error(`Name a suite first: ${Object.keys(suites).join(', ')}.`);
  process.exit(2);
}
const isEveryday = given.length === 0 && !isAll;
if (isEveryday) process.env.TEST_ONE_OF_EACH = '1';
const secondDatabase = isEveryday && (findPostgres() ? 'embedded' : 'postgres');
const usual = Object.keys(suites).filter(
  name => !suites[name].onlyWhenNamed && name !== secondDatabase,
);
const chosen = given.length > 0 ? given.filter(isSuite) : usual;

// Lets the exit handlers remove what was started.
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit(1));

await installIfNeeded();
const reports = mkdtempSync(path.join(os.tmpdir(), 'test-reports-'));
process.once('exit', () => rmSync(reports, { recursive: true }));

if (given.length === 0) buildInBackground();

const summary = [];
const results = [];
let failed = false;
for (const name of chosen) {
  const { run, needs = [], everyday = [] } = suites[name];
  const lacking = needs.filter(({ found }) => !found()).map(({ install }) => install);
  if (lacking.length > 0) {
    results.push({ name: `the ${name} suite`, skip: `install ${lacking.join(', ')}` });
    continue;
  }
  console.log(`\n=== ${name} ===`);
  const startedAt = performance.now();
  const outcome = await run(path.join(reports, `${name}.json`), isEveryday ? everyday : words);
  const seconds = Math.round((performance.now() - startedAt) / 1000);
  summary.push(`${outcome.passed ? 'passed ' : 'FAILED '} ${name} (${seconds} s)`);
  results.push(...outcome.results);
  failed ||= !outcome.passed;
}

// A test that suits only one of the two databases has not been skipped if it ran on that one.
const ran = new Set(results.filter(({ skip }) => !skip).map(({ name }) => name));
const skips = results.filter(({ name }) => !ran.has(name));
const skipLines = skips.map(
  ({ name, skip }) => `skipped ${name}${skip === true ? '' : `: ${skip}`}`,
);
if (isEveryday) summary.push('`npm test all` adds the slower tests.');
console.log(['', ...summary, ...new Set(skipLines)].join('\n'));

// The samples in ../shared are no part of the repository, so CI may lack them.
if (process.env.CI === 'true' && skips.some(({ skip }) => !String(skip).includes('shared'))) {
  console.error('Under CI=true a skip is a failure.');
  failed = true;
}
process.exitCode = failed ? 1 : 0;
