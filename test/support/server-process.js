import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { NODE_FLAGS } from '../../scripts/testing/node-flags.js';
import { clientFor } from '../../server/testing/client.js';
import { until } from './until.js';

const CLI = fileURLToPath(new URL('../../server/cli.js', import.meta.url));
const SET_CLOCK = import.meta.resolve('./set-clock.js');

const running = new Set();
process.once('exit', () => running.forEach(child => child.kill('SIGKILL')));

export function launch(args, variables) {
  const TEST_CLOCK_SHIFT = Date.now() - new Date().getTime();
  const child = spawn(process.execPath, [...NODE_FLAGS, '--import', SET_CLOCK, CLI, ...args], {
    env: { PORT: '0', RATE_LIMIT_FACTOR: '1000', TEST_CLOCK_SHIFT, ...variables },
  });
  running.add(child);
  const launched = { child, output: '' };
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (launched.output += text));
  }
  launched.exited = once(child, 'close').then(([status]) => {
    running.delete(child);
    return status;
  });
  return launched;
}

// Runs the real command to its end.
export async function runCommand(args, variables) {
  const launched = launch(args, variables);
  return { status: await launched.exited, output: launched.output };
}

export async function mustRun(args, variables) {
  const { status, output } = await runCommand(args, variables);
  assert.equal(status, 0, output);
  return output;
}

// The real `serve`, as a process of its own. `as(person)` is that person's client for it.
export async function startProcess(variables) {
  const server = launch(['serve'], variables);
  const { child } = server;
  const url = await until('the server listens', () => {
    assert.ok(running.has(child), server.output);
    return server.output.match(/^Serving (\S+)$/m)?.[1];
  });
  return Object.assign(server, {
    url,
    port: new URL(url).port,
    as: person => clientFor(url, person?.token),
    logLines: () => (server.output.match(/^\{.*\}$/gm) ?? []).map(line => JSON.parse(line)),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return server.exited;
    },
  });
}
