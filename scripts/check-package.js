// Installs the package outside the checkout, as a clinic would, and tries its demo.
// It installs the tarball, or with --git this repository's last commit.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { pathToFileURL } from 'node:url';
import { root } from './run.js';

const TIMEOUT_MS = 180_000;

const place = fs.mkdtempSync(path.join(os.tmpdir(), 'package-'));
process.once('exit', () => fs.rmSync(place, { recursive: true, force: true, maxRetries: 5 }));
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'inherit' });

function pack() {
  npm(root, 'pack', '--loglevel=warn', `--pack-destination=${place}`);
  return `./${fs.readdirSync(place)[0]}`;
}

async function addressPrintedBy(child) {
  const printed = [];
  for await (const line of createInterface(child.stdout)) {
    printed.push(line);
    const address = line.match(/http:\/\/127\.0\.0\.1:\d+/)?.[0];
    if (address) return address;
  }
  assert.fail(`The demo printed no address:\n${printed.join('\n')}`);
}

const source = process.argv.includes('--git') ? `git+${pathToFileURL(root)}` : pack();
fs.writeFileSync(path.join(place, 'package.json'), '{ "private": true }');
npm(place, 'install', '--no-audit', '--no-fund', source);

const installed = JSON.parse(fs.readFileSync(path.join(place, 'package-lock.json'))).packages;
const phoneParts = Object.keys(installed).filter(name => /\/@?(react|expo|metro)\b/.test(name));
assert.deepEqual(phoneParts, [], "The server's install holds the phone app's packages.");

for (const folder of ['deploy', 'locales', 'server/database/migrations']) {
  assert.deepEqual(
    fs.readdirSync(path.join(place, 'node_modules/pediatric-telemedicine', folder)),
    fs.readdirSync(path.join(root, folder)),
    `The package lacks part of ${folder}/.`,
  );
}

const demo = spawn(path.join(place, 'node_modules/.bin/pediatric-telemedicine'), ['demo'], {
  cwd: place,
  env: { PATH: process.env.PATH, PORT: '0' },
  stdio: ['ignore', 'pipe', 'inherit'],
  timeout: TIMEOUT_MS,
});
const exited = once(demo, 'exit');
try {
  const address = await addressPrintedBy(demo);
  demo.stdout.resume();
  assert.equal((await fetch(`${address}/health`)).status, 200);
  const page = await (await fetch(address)).text();
  const script = page.match(/<script[^>]* src="([^"]+)"/)?.[1];
  assert.ok(script, 'The demo serves no web app.');
  assert.equal((await fetch(new URL(script, address))).status, 200);
} finally {
  demo.kill();
  await exited;
}
console.log(`The demo runs from ${source}, with ${Object.keys(installed).length - 1} packages.`);
