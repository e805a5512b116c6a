// Playwright drives only its own builds of WebKit and Firefox, so the system's are driven by
// WebDriver's commands. Each starter gives `send(command, parameters)` for a new session.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { freePort } from '../../scripts/postgres-cluster.js';
import { closeAfter } from '../support/databases.js';
import { until } from '../support/until.js';

function newHome(t) {
  const home = fs.mkdtempSync(path.join(os.tmpdir(), 'browser-'));
  closeAfter(t, () => fs.rmSync(home, { recursive: true, maxRetries: 10 }));
  return home;
}

// In a process group of its own, so that its helpers end with it.
function startProgram(t, home, [command, ...args]) {
  const env = { PATH: process.env.PATH, HOME: home, TMPDIR: home, LANG: 'en_US.UTF-8' };
  const child = spawn(command, args, { env, stdio: 'ignore', detached: true });
  const exited = once(child, 'exit');
  closeAfter(t, () => {
    if (child.exitCode === null) process.kill(-child.pid);
    return exited;
  });
}

function connectTo(port) {
  const socket = net.connect(port, '127.0.0.1');
  return once(socket, 'connect').then(
    () => socket,
    () => null,
  );
}

const HTTP_ROUTES = {
  Navigate: () => 'POST /url',
  SetWindowRect: () => 'POST /window/rect',
  ExecuteScript: () => 'POST /execute/sync',
  ElementClick: ({ id }) => `POST /element/${id}/click`,
  ElementSendKeys: ({ id }) => `POST /element/${id}/value`,
  TakeScreenshot: () => 'GET /screenshot',
};

export async function startWebKit(t) {
  const port = await freePort();
  startProgram(t, newHome(t), ['xvfb-run', '-a', 'WebKitWebDriver', `--port=${port}`]);
  (await until('WebKitWebDriver listens', () => connectTo(port))).destroy();

  async function request(method, route, parameters) {
    const body = method === 'POST' ? JSON.stringify(parameters) : undefined;
    const reply = await fetch(`http://127.0.0.1:${port}/session${route}`, { method, body });
    const { value } = await reply.json();
    if (!reply.ok) throw new Error(`${value.error}: ${value.message}`);
    return value;
  }

  const { sessionId } = await request('POST', '', { capabilities: {} });
  closeAfter(t, () => request('DELETE', `/${sessionId}`));
  return (command, parameters = {}) => {
    const [method, route] = HTTP_ROUTES[command](parameters).split(' ');
    return request(method, `/${sessionId}${route}`, parameters);
  };
}

// Marionette, which is built into Firefox, sends JSON after its length in bytes and a colon.
async function* marionetteMessages(socket) {
  let unread = Buffer.alloc(0);
  for await (const chunk of socket) {
    unread = Buffer.concat([unread, chunk]);
    for (let start; (start = unread.indexOf(':') + 1);) {
      const end = start + parseInt(unread.toString('latin1', 0, start));
      if (unread.length < end) break;
      yield JSON.parse(unread.subarray(start, end));
      unread = unread.subarray(end);
    }
  }
}

export async function startFirefox(t) {
  const [port, home] = [await freePort(), newHome(t)];
  // With no name lookups, Firefox reaches none of its own services.
  const preferences = { 'marionette.port': port, 'network.dns.disabled': true };
  const lines = Object.entries(preferences).map(([name, to]) => `user_pref("${name}", ${to});\n`);
  fs.writeFileSync(path.join(home, 'user.js'), lines.join(''));
  startProgram(t, home, ['firefox-esr', '--headless', '--marionette', '--profile', home]);
  const socket = await until('Firefox listens', () => connectTo(port));
  closeAfter(t, () => socket.destroy());
  const messages = marionetteMessages(socket);
  await messages.next();

  let count = 0;
  async function send(command, parameters = {}) {
    const json = JSON.stringify([0, ++count, `WebDriver:${command}`, parameters]);
    socket.write(`${Buffer.byteLength(json)}:${json}`);
    const [, , failure, result] = (await messages.next()).value;
    if (failure) throw new Error(`${failure.error}: ${failure.message}`);
    return result?.value;
  }
  await send('NewSession');
  return send;
}
