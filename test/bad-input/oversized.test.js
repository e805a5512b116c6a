import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { MEGABYTE } from '../../rules/files.js';
import { assertRefused } from '../../server/testing/client.js';
import { formWith, pictureOf } from '../../server/testing/files.js';
import { times } from '../../server/testing/times.js';
import { backstage, closeAfter, storageOn } from '../support/databases.js';
import { startProcess } from '../support/server-process.js';
import { deeplyNested } from './spoilers.js';

const PART =
  '--x\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n%PDF-1.4\n';

function peakMegabytes({ child }) {
  return readFileSync(`/proc/${child.pid}/status`, 'utf8').match(/VmHWM:\s+(\d+)/)[1] / 1024;
}

// Sends a body that has no end. The refusal must come while it is still being sent.
async function sendEndlessBody(url, headers, start) {
  const request = http.request(url, {
    method: 'POST',
    headers,
    agent: new http.Agent({ keepAlive: true }),
  });
  const answered = once(request, 'response');
  let response;
  request.write(start);
  for (let sent = 0; !response; sent += 1) {
    assert.ok(sent < 200, `${url} is still reading after 200 MB.`);
    const written = new Promise(resolve =>
      request.write(Buffer.alloc(MEGABYTE, 'x'), () => resolve([])),
    );
    [response] = await Promise.race([answered, written]);
  }
  const body = await json(response);
  request.on('error', () => {}).destroy();
  return { status: response.statusCode, body };
}

const onLinux = { skip: process.platform !== 'linux' && 'reads memory use from Linux' };

test('input past a limit is refused early, under a memory cap', onLinux, async t => {
  const storage = await storageOn(t, 'the embedded database');
  const family = await backstage(storage, practice => practice.addFamily());
  const server = await startProcess({
    ...storage.variables,
    NODE_OPTIONS: '--max-old-space-size=128',
  });
  closeAfter(t, () => server.stop('SIGKILL'));
  const parent = server.as(family);
  const authorization = `Bearer ${family.token}`;
  const post = async body => {
    const response = await fetch(`${server.url}/children`, {
      method: 'POST',
      headers: { authorization },
      body,
    });
    return { status: response.status, body: await response.json() };
  };
  const peakBefore = peakMegabytes(server);

  await t.test('endless JSON and endless uploads, with and without a stated length', async () => {
    for (const length of [{}, { 'content-length': 2 ** 32 }]) {
      await times(4, async () => {
        const headers = { authorization, ...length };
        const reply = await sendEndlessBody(`${server.url}/children`, headers, '{"fullName":"');
        assert.match(assertRefused(reply, 413, 'too_large').message, /64 KB/);
        headers['content-type'] = 'multipart/form-data; boundary=x';
        assertRefused(
          await sendEndlessBody(`${server.url}/files`, headers, PART),
          413,
          'too_large',
        );
      });
    }
  });

  await t.test('deep nesting', async () => {
    const reply = await post(`{"allergies":${deeplyNested(30_000)}}`);
    assert.match(assertRefused(reply, 400, 'invalid').message, /16 levels/);
  });

  await t.test('images that are cut off anywhere', async () => {
    for (const format of ['jpeg', 'png']) {
      const whole = await pictureOf({ width: 600, height: 400 }).toFormat(format).toBuffer();
      for (const share of [0, 0.001, 0.01, 0.05, 0.2, 0.5, 0.9]) {
        const { status } = await parent.post(
          '/files',
          formWith(whole.subarray(0, whole.length * share)),
        );
        assert.ok([400, 413].includes(status), `${share} of a ${format} gave ${status}`);
      }
    }
  });

  await t.test('a huge header', async () => {
    const response = await fetch(`${server.url}/health`, {
      headers: { padding: 'x'.repeat(20_000) },
    });
    assert.equal(response.status, 431);
  });

  await parent.ok.get('/account');
  assert.ok(peakMegabytes(server) - peakBefore < 200);
  assert.deepEqual(
    server.logLines().filter(({ level }) => level >= 50),
    [],
  );
});
