// Against a token server that answers as RFC 6749 says, and a mail server that takes only XOAUTH2.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { after, beforeEach, test } from 'node:test';
import { HOUR } from '../../rules/calendar.js';
import { readSettings } from '../settings.js';
import { clock } from '../testing/clock.js';
import { startMailbox } from '../testing/mailbox.js';
import { startPractice } from '../testing/practice.js';
import { createTransport } from './transport.js';

let [grants, signIns, validToken] = [[], []];
beforeEach(() => ([grants, signIns] = [[], []]));

const tokenServer = createServer(async (request, response) => {
  const grant = Object.fromEntries(new URLSearchParams(await text(request)));
  const isKnown = grant.client_secret === 's3cret+&';
  validToken = `token-${grants.push(grant)}`;
  const reply = isKnown
    ? { token_type: 'Bearer', expires_in: 3599, access_token: validToken }
    : { error: 'invalid_client', error_description: 'AADSTS7000215: Invalid client secret.' };
  response.writeHead(isKnown ? 200 : 401, {
    'Content-Type': 'application/json',
    Connection: 'close',
  });
  response.end(JSON.stringify(reply));
});
await once(tokenServer.listen(0, '127.0.0.1'), 'listening');

const mailbox = await startMailbox({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  authMethods: ['XOAUTH2'],
  onAuth({ username, accessToken }, _session, done) {
    signIns.push(`${username} ${accessToken}`);
    done(null, accessToken === validToken ? { user: username } : { data: { status: '401' } });
  },
});
after(() => Promise.all([mailbox.stop(), tokenServer.close()]));

const address = `smtp://desk%40example.org@${new URL(mailbox.variables.SMTP_URL).host}`;
const variables = {
  SMTP_URL: `${address}?requireTLS=false`,
  SMTP_OAUTH_TOKEN_URL: `http://127.0.0.1:${tokenServer.address().port}/token`,
  SMTP_OAUTH_CLIENT_ID: 'clinic',
  SMTP_OAUTH_CLIENT_SECRET: 's3cret+&',
};
const client = { client_id: 'clinic', client_secret: 's3cret+&' };

function senderWith(changes) {
  const settings = readSettings({ ...variables, ...changes });
  const send = createTransport({ ...settings, from: 'desk@example.org' });
  return () => send({ to: 'pat@example.org', subject: 'Hello', text: 'Hi' });
}

for (const [changes, grant] of [
  [{}, { grant_type: 'client_credentials', scope: 'https://outlook.office365.com/.default' }],
  [{ SMTP_OAUTH_REFRESH_TOKEN: 'again' }, { grant_type: 'refresh_token', refresh_token: 'again' }],
]) {
  test(`by ${grant.grant_type}, a token serves until it runs out or is refused`, async () => {
    const send = senderWith(changes);
    await send();
    await send();
    clock.advance(HOUR);
    await send();
    validToken = null;
    await send();
    assert.deepEqual(grants, Array(3).fill({ ...client, ...grant }));
    assert.deepEqual(
      signIns,
      [1, 1, 2, 2, 3].map(n => `desk@example.org token-${n}`),
    );
  });
}

test('a token is not given to a mail server without TLS', async () => {
  await assert.rejects(senderWith({ SMTP_URL: address })(), { code: 'ETLS' });
  assert.deepEqual(signIns, []);
});

test('settings that cannot work are named at the start', () => {
  for (const [name, value] of [
    ['SMTP_OAUTH_TOKEN_URL', 'http://example.org/token'],
    ['SMTP_OAUTH_CLIENT_SECRET', ''],
    ['SMTP_URL', mailbox.variables.SMTP_URL],
    ['MAIL_PER_MINUTE', '0'],
    ['MAIL_REPLY_TO', 'the desk'],
  ]) {
    assert.throws(() => readSettings({ ...variables, [name]: value }), new RegExp(`\n${name}: `));
  }
});

test("the admin reads the token server's refusal", async t => {
  const wrong = { ...variables, SMTP_OAUTH_CLIENT_SECRET: 'expired' };
  const practice = await startPractice({ variables: wrong });
  t.after(practice.stop);
  const admin = await practice.addAdmin();
  const { outcome, message } = await admin.ok.post('/admin/test-mail');
  assert.equal(outcome, 'failed');
  assert.match(message, /does not accept the sign-in.*AADSTS7000215/);
});
