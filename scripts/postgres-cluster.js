import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { findProgram } from './run.js';

// A throwaway PostgreSQL server on loopback, from the machine's own binaries.

const execute = promisify(execFile);
const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export function findPostgres() {
  const versions = fs.existsSync(DEBIAN_VERSIONS) ? fs.readdirSync(DEBIAN_VERSIONS) : [];
  const newestFirst = versions.sort((a, b) => b - a);
  const initdb = findProgram(
    'initdb',
    newestFirst.map(version => path.join(DEBIAN_VERSIONS, version, 'bin')),
  );
  return initdb && path.dirname(fs.realpathSync(initdb));
}

export async function freePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise(resolve => server.close(resolve));
  return port;
}

// PostgreSQL refuses to run as root.
function unprivilegedUser() {
  if (process.getuid() !== 0) return {};
  const id = flag => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: id('-u'), gid: id('-g') };
}

// `settings` are postgresql.conf's; commits are durable unless they say otherwise.
export async function startCluster(settings = {}) {
  const binaries = findPostgres();
  if (!binaries) throw new Error('PostgreSQL 15 or newer is not installed.');
  const program = name => path.join(binaries, name);
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'postgres-'));
  const user = unprivilegedUser();
  if (user.uid) fs.chownSync(root, user.uid, user.gid);
  const options = { ...user, cwd: root, env: { ...process.env, LC_ALL: 'C' } };
  const locale = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';
  await execute(
    program('initdb'),
    ['-D', 'data', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync', '--locale', locale],
    options,
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const flags = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: '',
    max_connections: 200,
    ...settings,
  }).map(([name, value]) => `--${name}=${value}`);
  const logFile = path.join(root, 'log');
  const answers = () =>
    execute(program('pg_isready'), ['-d', url]).then(
      () => true,
      () => false,
    );
  let server;
  let exited;

  async function resume() {
    const log = fs.openSync(logFile, 'a');
    server = spawn(program('postgres'), ['-D', 'data', ...flags], {
      ...options,
      stdio: ['ignore', log, log],
    });
    fs.closeSync(log);
    exited = once(server, 'exit');
    while (!(await answers())) {
      if (server.exitCode !== null) throw new Error(fs.readFileSync(logFile, 'utf8'));
      await sleep(50);
    }
  }

  // SIGINT is PostgreSQL's ordinary shutdown; SIGQUIT stops it dead, as a crash would.
  async function halt(signal = 'SIGINT') {
    server.kill(signal);
    await exited;
  }

  // As on a host that hangs: connections stay open, and nothing answers. Gives the way back.
  function freeze() {
    server.kill('SIGSTOP');
    const children = execFileSync('pgrep', ['-P', server.pid], { encoding: 'utf8' }).match(/\d+/g);
    for (const pid of children) process.kill(pid, 'SIGSTOP');
    return () => [...children, server.pid].forEach(pid => process.kill(pid, 'SIGCONT'));
  }

  const removeFiles = () => fs.rmSync(root, { recursive: true, force: true, maxRetries: 5 });
  function abandon() {
    server.kill('SIGQUIT');
    removeFiles();
  }

  async function stop() {
    process.off('exit', abandon);
    await halt('SIGQUIT');
    removeFiles();
  }

  process.once('exit', abandon);
  await resume();
  return { url, halt, resume, freeze, stop };
}
