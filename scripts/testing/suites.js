import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { findPostgres, startCluster } from '../postgres-cluster.js';
import { findProgram, root, run } from '../run.js';
import { NODE_FLAGS } from './node-flags.js';

// Each suite's `run` takes a file for its runner's report and the words that narrow it to some
// test files. It gives `{ passed, results }`, where a result is `{ name, skip }`.

const CORES = os.availableParallelism();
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
    `--test-concurrency=${Math.min(CORES, 4)}`,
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
  const flags = ['--json', `--outputFile=${report}`, `--maxWorkers=${Math.min(CORES, 4)}`];
  const platforms = process.env.TEST_ONE_OF_EACH ? ['--selectProjects', 'android'] : [];
  const passed = await run('npm', ['test', '-w', 'app', '--', ...flags, ...words, ...platforms]);
  const results = (readReport(report)?.testResults ?? [])
    .flatMap(file => file.assertionResults)
    .map(({ fullName, status }) => ({ name: fullName, skip: status === 'pending' }));
  return { passed, results };
}

// Made once in a run, however many suites need it. The slow compression is left to the package's check.
let building;
async function build(prefix = []) {
  const [command, ...args] = [...prefix, 'npm', 'run', 'build', '--', '--quick'];
  building ??= run(command, args);
  return { passed: await building, results: [] };
}

// A first build can use the CPU that the other suites leave. A later one would remove web/ from
// under their servers.
export function buildInBackground() {
  const isFirst = !existsSync(path.join(root, 'web'));
  if (isFirst && CORES >= 4 && findProgram('nice')) build(['nice', '-n', '19']);
}

// The rules, the server's core, and the app's logic on one platform.
const QUICK_SERVER = [
  'access/leaks',
  'appointments/',
  'booking/',
  'children/',
  'files/',
  'messages/',
  'queue/',
  'records/',
];
const QUICK_APP = [
  'src/services',
  'src/utils',
  'src/hooks/use',
  'src/components/common',
  '--selectProjects',
  'android',
];

async function quick(report) {
  const files = [...testFiles('rules', []), ...testFiles('server', QUICK_SERVER)];
  const outcomes = [
    await withPostgres(env => runNodeTests(files, report, env)),
    await app(`${report}.app`, QUICK_APP),
  ];
  return {
    passed: outcomes.every(({ passed }) => passed),
    results: outcomes.flatMap(({ results }) => results),
  };
}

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

// What a plain `npm test` runs of the two slowest suites: running a server, and the main flows.
const EVERYDAY_SYSTEM = [
  'catalog',
  'command',
  'logs',
  'phone-config',
  'round-trip',
  'several-servers',
];
const EVERYDAY_BROWSER = [
  'booking',
  'booking-together',
  'call-from-thread',
  'first-booking',
  'guardians',
  'messages',
  'spanish',
  'trip',
  'uploads',
].map(name => `e2e/${name}.spec.js`);

export const suites = {
  rules: { run: onEmbedded('rules') },
  embedded: { run: onEmbedded('server') },
  postgres: { run: serverOnPostgres, needs: [postgres] },
  system: { run: onEmbedded('test'), everyday: EVERYDAY_SYSTEM },
  app: { run: app },
  build: { run: () => build() },
  browser: { run: browser, needs: [chromium], everyday: EVERYDAY_BROWSER },
  quick: { run: quick, onlyWhenNamed: true },
  'other-browsers': {
    run: soakTest('other-browsers'),
    onlyWhenNamed: true,
    needs: [
      program('firefox-esr', 'firefox-esr'),
      program('WebKitWebDriver', 'webkit2gtk-driver'),
      program('xvfb-run', 'xvfb xauth'),
    ],
  },
  relay: {
    run: soakTest('relay', IN_PRIVATE_NETWORK),
    onlyWhenNamed: true,
    needs: [
      chromium,
      namespaces,
      program('turnserver', 'coturn'),
      program('ip', 'iproute2'),
      program('nft', 'nftables'),
    ],
  },
};
