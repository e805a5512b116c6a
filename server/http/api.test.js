import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import { json } from 'node:stream/consumers';
import { after, before, test } from 'node:test';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';

let practice;
let login;
before(async () => {
  practice = await startPractice({ variables: { WEB_ORIGINS: 'http://localhost:8081/' } });
  login = JSON.stringify({ email: (await practice.addGuardian()).email, password: PASSWORD });
});
after(() => practice.stop());

async function post(body, headers) {
  const request = http.request(`${practice.url}/auth/login`, { method: 'POST', headers });
  const [response] = await once(request.end(body), 'response');
  return { status: response.statusCode, headers: response.headers, body: await json(response) };
}

test('JSON is read with no content type, and after a byte order mark', async () => {
  assert.equal((await post(login)).status, 200);
  assert.equal((await post(`\ufeff${login}`)).status, 200);
  assert.deepEqual((await post('{"email":')).body.error.fields, { body: 'Send well-formed JSON.' });
});

test('a client that offers HTTP/2 gets an ordinary answer', async () => {
  const offer = { connection: 'Upgrade, HTTP2-Settings', upgrade: 'h2c', 'http2-settings': '' };
  assert.equal((await post(login, offer)).status, 200);
});

test('only the sites in WEB_ORIGINS may read replies', async () => {
  const allowedFor = async origin =>
    (await post('{}', { origin })).headers['access-control-allow-origin'];
  assert.equal(await allowedFor('http://localhost:8081'), 'http://localhost:8081');
  assert.equal(await allowedFor('https://example.org'), undefined);
});
