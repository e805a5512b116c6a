import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findPostgres, startCluster } from '../postgres-cluster.js';
import { findProgram, root, run } from '../run.js';
import { NODE_FLAGS } from './node-flags.js';

// Each suite's `run` takes a file for its runner's report and the words that narrow it to some
// test files. It gives `{ passed, results }`, where a result is `{ name, skip }`.

const SOAK_FOLDER = path.join('test', 'soak');
const IN_PRIVATE_NETWORK = ['unshare', '--map-root-user', '--net'];

const readReport = file => (existsSync(file) ? JSON.parse(readFileSync(file)) : null);

function testFiles(folder, words) {
  return readdirSync(path.join(root, folder), { recursive: true })
    .map(name => path.join(folder, name))
    .filter(file => file.endsWith('.test.js') && !file.startsWith(SOAK_FOLDER))
    .filter(file => words.length === 0 || words.some(word => file.includes(word)))
    .sort();
}

// `prefix` is a command that the runner is started under.
async function runNodeTests(files, report, env, prefix = []) {
  if (files.length === 0) return { passed: true, results: [] };
  const flags = [
    ...NODE_FLAGS,
    '--test',
    `--test-timeout=${(process.env.SOAK ? 60 : 15) * 60_000}`,
    `--test-concurrency=${Math.min(os.availableParallelism(), 4)}`,
    '--test-reporter=spec',
    '--test-reporter-destination=stdout',
    '--test-reporter=./scripts/testing/results-reporter.js',
    `--test-reporter-destination=${report}`,
  ];
  const [command, ...args] = [...prefix, process.execPath, ...flags, ...files];
  const passed = await run(command, args, env);
  return { passed, results: readReport(report) ?? [] };
}

const onEmbedded = folder => (report, words) =>
  runNodeTests(testFiles(folder, words), report, { TEST_DATABASE_URL: undefined });

// Gives `work` the variables that point tests at a throwaway PostgreSQL, where one is installed.
async function withPostgres(work) {
  if (!findPostgres()) return work({});
  const cluster = await startCluster({ fsync: 'off' });
  return work({ TEST_DATABASE_URL: cluster.url }).finally(cluster.stop);
}

function serverOnPostgres(report, words) {
  const files = testFiles('server', words).filter(file => !file.includes('embedded'));
  return withPostgres(env => runNodeTests(files, report, env));
}

async function app(report, words) {
  const flags = ['--json', `--outputFile=${report}`];
  const passed = await run('npm', ['test', '-w', 'app', '--', ...flags, ...words]);
  const results = (readReport(report)?.testResults ?? [])
    .flatMap(file => file.assertionResults)
    .map(({ fullName, status }) => ({ name: fullName, skip: status === 'pending' }));
  return { passed, results };
}

const build = async () => ({ passed: await run('npm', ['run', 'build']), results: [] });

const specsIn = suite => [...(suite.specs ?? []), ...(suite.suites ?? []).flatMap(specsIn)];

async function browser(report, words) {
  const passed =
    (await build()).passed &&
    (await withPostgres(env =>
      run('npx', ['playwright', 'test', '--reporter=list,json', ...words], {
        ...env,
        PLAYWRIGHT_JSON_OUTPUT_NAME: report,
      }),
    ));
  const results = specsIn(readReport(report) ?? {}).flatMap(({ title, tests }) =>
    tests.map(({ status, annotations }) => ({
      name: title,
      skip:
        status === 'skipped' &&
        (annotations.find(({ type }) => type === 'skip')?.description ?? true),
    })),
  );
  return { passed, results };
}

const soakTest = (name, prefix) => async report => {
  const built = await build();
  const files = [path.join(SOAK_FOLDER, `${name}.test.js`)];
  return built.passed
    ? runNodeTests(files, report, { TEST_DATABASE_URL: undefined }, prefix)
    : built;
};

const program = (name, debianPackage) => ({
  found: () => findProgram(name, ['/usr/sbin']),
  install: `${name} (apt install ${debianPackage})`,
});
const postgres = {
  found: findPostgres,
  install: 'PostgreSQL 15 or newer (apt install postgresql)',
};
const chromium = {
  found: () => process.env.CHROMIUM || findProgram('chromium'),
  install: 'Chromium (apt install chromium)',
};
const namespaces = {
  found: () =>
    spawnSync(IN_PRIVATE_NETWORK[0], [...IN_PRIVATE_NETWORK.slice(1), 'true']).status === 0,
  install: 'Linux with user and network namespaces',
};

// A plain `npm test` leaves out those that are `soakOnly`.
export const suites = {
  rules: { run: onEmbedded('rules') },
  embedded: { run: onEmbedded('server') },
  postgres: { run: serverOnPostgres, needs: [postgres] },
  system: { run: onEmbedded('test') },
  app: { run: app },
  build: { run: build },
  browser: { run: browser, needs: [chromium] },
  'other-browsers': {
    run: soakTest('other-browsers'),
    soakOnly: true,
    needs: [
      program('firefox-esr', 'firefox-esr'),
      program('WebKitWebDriver', 'webkit2gtk-driver'),
      program('xvfb-run', 'xvfb xauth'),
    ],
  },
  relay: {
    run: soakTest('relay', IN_PRIVATE_NETWORK),
    soakOnly: true,
    needs: [
      chromium,
      namespaces,
      program('turnserver', 'coturn'),
      program('ip', 'iproute2'),
      program('nft', 'nftables'),
    ],
  },
};
