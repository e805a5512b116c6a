import assert from 'node:assert/strict';
import { once } from 'node:events';
import https from 'node:https';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import WebSocket from 'ws';
import { MEGABYTE } from '../rules/files.js';
import { assertRefused } from '../server/testing/client.js';
import { formWith, pdfOf } from '../server/testing/files.js';
import { PASSWORD } from '../server/testing/people.js';
import { times } from '../server/testing/times.js';
import { backstage, closeAfter, storageOn } from './support/databases.js';
import { needsNginx, startNginx } from './support/nginx.js';
import { startProcess } from './support/server-process.js';
import { until } from './support/until.js';

const FAMILIES = 40;

// Calls the proxy from one loopback address, which stands for one place on the internet.
function callerAt(t, localAddress, { url, ca }) {
  const agent = new https.Agent({ ca, localAddress, keepAlive: true, maxSockets: 16 });
  closeAfter(t, () => agent.destroy());
  return async (method, path, { token, body, headers } = {}) => {
    const content = new Response(body instanceof FormData ? body : JSON.stringify(body));
    const bytes = Buffer.from(await content.arrayBuffer());
    const request = https.request(url + path, {
      method,
      agent,
      headers: {
        ...Object.fromEntries(content.headers),
        authorization: `Bearer ${token}`,
        ...headers,
      },
    });
    const [response] = await once(request.on('error', () => {}).end(bytes), 'response');
    const answer = await buffer(response);
    const isJson = response.headers['content-type']?.includes('json');
    return {
      status: response.statusCode,
      headers: response.headers,
      body: isJson ? JSON.parse(answer) : answer,
    };
  };
}

test('behind nginx with TLS, at the default limits', needsNginx, async t => {
  const storage = await storageOn(t, 'the embedded database');
  const [families, desk] = await backstage(storage, async practice => [
    await times(FAMILIES, () => practice.addFamily()),
    await practice.addDesk(),
  ]);
  const server = await startProcess({ ...storage.variables, RATE_LIMIT_FACTOR: undefined });
  closeAfter(t, server.stop);
  const proxy = await startNginx(server.port);
  closeAfter(t, proxy.stop);
  const [waitingRoom, pest, home] = [2, 3, 4].map(n => callerAt(t, `127.0.0.${n}`, proxy));
  const [{ token }] = families;

  await t.test('a whole waiting room behind one address gets in', async () => {
    await Promise.all(
      families.map(async ({ email }) => {
        const signedIn = await waitingRoom('POST', '/auth/login', {
          body: { email, password: PASSWORD },
        });
        assert.equal(signedIn.status, 200);
        for (let count = 0; count < 40; count += 1) {
          assert.equal(
            (await waitingRoom('GET', '/children', { token: signedIn.body.token })).status,
            200,
          );
        }
        const socket = new WebSocket(`${proxy.url}/ws`, {
          ca: proxy.ca,
          localAddress: '127.0.0.2',
        });
        await once(socket, 'open');
        socket.send(JSON.stringify({ type: 'auth', token: signedIn.body.token }));
        assert.equal(
          JSON.parse(await once(socket, 'message').then(([data]) => data)).type,
          'ready',
        );
        socket.close();
      }),
    );
  });

  await t.test('a flood locks out its own address alone, whatever it claims to be', async () => {
    const replies = await times(1300, n =>
      pest('POST', '/auth/login', {
        body: {},
        headers: { 'x-forwarded-for': `127.0.${n % 250}.4` },
      }),
    );
    const refused = replies.find(({ status }) => status === 429);
    assert.ok(Number(refused.headers['retry-after']) > 0);
    assertRefused(await home('POST', '/auth/login', { body: {} }), 400, 'invalid');
    assert.equal((await pest('GET', '/account', { token })).status, 200);
  });

  await t.test(
    "the largest upload passes, and a larger one gets the server's own refusal",
    async () => {
      const bytes = pdfOf(10 * MEGABYTE);
      const { fileKey } = (await home('POST', '/files', { token, body: formWith(bytes) })).body;
      assert.ok(bytes.equals((await home('GET', `/files/${fileKey}`, { token })).body));
      const reply = await home('POST', '/files', { token, body: formWith(pdfOf(12 * MEGABYTE)) });
      assert.match(assertRefused(reply, 413, 'too_large').message, /10 MB/);
    },
  );

  await t.test("replies carry the security headers, and nginx's log no searched name", async () => {
    const { headers } = await waitingRoom('GET', '/guardians?q=Rivera', { token: desk.token });
    assert.match(headers['strict-transport-security'], /max-age=31536000/);
    assert.match(headers['content-security-policy'], /script-src 'self' 'wasm-unsafe-eval';/);
    assert.match(headers['permissions-policy'], /geolocation=\(\)/);
    assert.equal(headers['x-content-type-options'], 'nosniff');
    assert.equal(headers['referrer-policy'], 'no-referrer');
    assert.equal(headers['cache-control'], 'no-store');
    await until('nginx has logged it', () => proxy.accessLog().includes('GET /guardians 200'));
    assert.doesNotMatch(proxy.accessLog(), /Rivera/);
  });
});
