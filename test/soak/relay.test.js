/* global window */
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import fs from 'node:fs';
import { test } from 'node:test';
import { chromium, expect } from '@playwright/test';
import { addOpenCall, caller, expectHearing, expectSeeing } from '../../e2e/support/calls.js';
import { launchOptions } from '../../e2e/support/chromium.js';
import { signIn } from '../../e2e/support/sign-in.js';
import { startPractice } from '../../server/testing/practice.js';
import { scratchFolder } from '../backup/places.js';
import { closeAfter } from '../support/databases.js';
import { addNetwork, becomeInternet, PUBLIC_ADDRESS } from './networks.js';

const TURN_PORT = 3478;
const PATIENCE = { timeout: 60_000 };

// coturn and ICE_SERVERS, set up word for word as the manual says. Gives the setting.
function startRelay(t) {
  const manual = fs
    .readFileSync(new URL('../../docs/calls.md', import.meta.url), 'utf8')
    .replaceAll('SECRET', randomBytes(32).toString('hex'))
    .replaceAll('turn.example.org', PUBLIC_ADDRESS);
  const folder = scratchFolder(t);
  fs.writeFileSync(`${folder}/turnserver.conf`, /```ini\n(.*?)```/s.exec(manual)[1]);
  const here = [`--listening-ip=${PUBLIC_ADDRESS}`, `--relay-ip=${PUBLIC_ADDRESS}`];
  const files = ['--log-file=stdout', `--pidfile=${folder}/pid`, `--db=${folder}/db`];
  const coturn = spawn('turnserver', ['-c', `${folder}/turnserver.conf`, ...here, ...files], {
    stdio: 'ignore',
  });
  closeAfter(t, () => coturn.kill('SIGKILL'));
  return /export ICE_SERVERS='(.*)'/.exec(manual)[1];
}

async function joinFrom(t, network, person, url) {
  const executablePath = `${scratchFolder(t)}/chromium`;
  const script = `#!/bin/sh\nexec ${network.enter.join(' ')} '${launchOptions.executablePath}' "$@"`;
  fs.writeFileSync(executablePath, script, { mode: 0o700 });
  const asIfHttps = `--unsafely-treat-insecure-origin-as-secure=${new URL(url).origin}`;
  const browser = await chromium.launch({
    executablePath,
    args: [...launchOptions.args, asIfHttps],
  });
  closeAfter(t, () => browser.close());
  const { before, permissions } = caller();
  const page = await browser.newPage({ permissions });
  await before(page);
  await page.goto(url);
  await signIn(page, person.email);
  return page;
}

// Runs in the page. Gives, say, "relay over udp".
async function describePath() {
  const reports = await window.connections.at(-1).getStats();
  const transport = [...reports.values()].find(({ type }) => type === 'transport');
  const local = reports.get(reports.get(transport?.selectedCandidatePairId)?.localCandidateId);
  return `${local?.candidateType} over ${local?.relayProtocol}`;
}

test('a call between two closed networks goes through coturn, and outlives a cut', async t => {
  becomeInternet();
  const [home, clinic] = [await addNetwork(t, 1), await addNetwork(t, 2)];
  const variables = { HOST: PUBLIC_ADDRESS, ICE_SERVERS: startRelay(t) };
  // coturn checks a login's expiry by the real clock.
  const practice = await startPractice({ now: Date.now(), variables });
  closeAfter(t, practice.stop);
  const { family, doctor, path } = await addOpenCall(practice);
  const parent = await joinFrom(t, home, family, practice.url + path);
  const doctors = await joinFrom(t, clinic, doctor, practice.url + path);

  async function expectLiveCall() {
    for (const page of [parent, doctors]) {
      await expect(page.getByLabel(/^Video of /)).toBeVisible(PATIENCE);
      await expectSeeing(page);
      await expectHearing(page);
      await expect(page.getByRole('alert').filter({ hasText: 'not connecting' })).toHaveCount(0);
    }
  }

  await expectLiveCall();
  assert.equal(await parent.evaluate(describePath), 'relay over udp');
  assert.equal(await doctors.evaluate(describePath), 'relay over udp');

  home.block(TURN_PORT, 'udp, tcp');
  for (const page of [parent, doctors]) {
    await expect(page.getByText('Reconnecting…')).toBeVisible(PATIENCE);
  }
  await expect(parent.getByText('The call is not connecting')).toBeVisible(PATIENCE);
  home.unblock();
  await expectLiveCall();

  // As on a guest Wi-Fi that lets no UDP out.
  home.block(TURN_PORT, 'udp');
  await expect.poll(() => parent.evaluate(describePath), PATIENCE).toBe('relay over tcp');
  await expectLiveCall();
});
