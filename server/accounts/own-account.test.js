import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { translate } from '../http/language.js';
import { assertRefused } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { deviceName } from './device-name.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});

const { stranger } = practice;
const proven = { emailProvenAt: new Date(Date.now()) };
const signIn = (email, password = PASSWORD) => stranger.post('/auth/login', { email, password });
const secondDevice = async ({ email }) => practice.as((await signIn(email)).body.token);
async function codeFor(person, email, currentPassword) {
  await person.ok.post('/account/email/request', { email, currentPassword });
  return { email, code: await mailbox.nextCode(email) };
}

test('phones are read as typed, and a field that is not sent stays', async () => {
  const guardian = await practice.addGuardian();
  const change = changes => guardian.ok.patch('/account', changes);
  await change({ phone: '(212) 555-0142', secondPhone: '+44 20 7946 0958' });
  await change({ notifications: { queue: false } });
  const { phone, secondPhone, notifications } = await change({ notifications: { visits: false } });
  assert.deepEqual([phone, secondPhone], ['+12125550142', '+442079460958']);
  assert.deepEqual(notifications, {
    messages: true,
    queue: false,
    visits: false,
    reminders: true,
    records: true,
  });
  assert.equal((await change({ secondPhone: ' ' })).secondPhone, null);
  const cutShort = await guardian.patch('/account', { secondPhone: '555' });
  assert.ok(assertRefused(cutShort, 400, 'invalid').fields.secondPhone);
});

test('proving an address from inside keeps the password and the devices', async () => {
  const family = await practice.addFamily();
  const tablet = await secondDevice(family);
  const code = await codeFor(family, family.email);
  const other = await practice.addGuardian();
  assertRefused(await other.post('/account/email/verify', code), 401, 'unauthorized');
  assertRefused(await stranger.post('/auth/otp/verify', code), 401, 'unauthorized');
  await family.ok.post('/account/email/verify', code);
  assert.equal((await tablet.ok.get('/account')).emailProven, true);
  assert.equal((await signIn(family.email)).status, 200);
});

test('a new address needs the password and its own code, and the old one is told', async () => {
  const guardian = await practice.addGuardian(proven);
  const email = 'moved@example.org';
  const refused = await guardian.post('/account/email/request', { email });
  assert.ok(assertRefused(refused, 400, 'invalid').fields.currentPassword);
  const code = await codeFor(guardian, email, PASSWORD);
  assert.equal((await guardian.ok.patch('/account', { email })).email, guardian.email);
  await guardian.ok.post('/account/email/verify', code);
  assert.equal((await signIn(email)).body.user.id, guardian.id);
  assertRefused(await signIn(guardian.email), 401, 'unauthorized');
  assert.match((await mailbox.next(guardian.email)).subject, /email was changed/);
});

test('that an address is taken is told only with its code', async () => {
  const [guardian, other] = [await practice.addGuardian(), await practice.addGuardian()];
  const code = await codeFor(guardian, other.email, PASSWORD);
  assertRefused(await guardian.post('/account/email/verify', code), 409, 'email_taken');
});

test('a password change needs the current one, and signs out the other devices', async () => {
  const guardian = await practice.addGuardian(proven);
  const tablet = await secondDevice(guardian);
  const socket = await tablet.connect();
  const change = currentPassword =>
    guardian.post('/account/password', { currentPassword, newPassword: 'something new' });
  for (const wrong of [undefined, 'not it']) assertRefused(await change(wrong), 400, 'invalid');
  assert.equal((await change(PASSWORD)).status, 200);
  assert.equal(await socket.closed, 4401);
  assertRefused(await tablet.get('/account'), 401, 'unauthorized');
  await guardian.ok.get('/account');
  assert.equal((await signIn(guardian.email, 'something new')).status, 200);
  assert.match((await mailbox.next(guardian.email)).subject, /password was changed/);
});

test('a device is signed out by its owner alone', async () => {
  const [guardian, other] = [await practice.addGuardian(), await practice.addGuardian()];
  const socket = await (await secondDevice(guardian)).connect();
  const list = async () => (await guardian.ok.get('/account/sessions')).items;
  const [mine, tablet] = await list();
  assert.deepEqual([mine.current, tablet.current], [true, false]);
  assertRefused(await other.delete(`/account/sessions/${tablet.id}`), 403, 'forbidden');
  await guardian.ok.delete(`/account/sessions/${tablet.id}`);
  assert.equal(await socket.closed, 4401);

  await Promise.all([secondDevice(guardian), secondDevice(guardian)]);
  await guardian.ok.delete('/account/sessions');
  assert.deepEqual(await list(), [mine]);
});

test('a device is named as its owner knows it', () => {
  const names = [
    'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:130.0) Gecko/20100101 Firefox/130.0',
    'okhttp/4.12.0',
    'PediatricTelemedicine/1 CFNetwork/1568.100.1 Darwin/24.0.0',
    null,
  ].map(agent => translate('en', deviceName(agent)));
  assert.deepEqual(names, [
    'Firefox on Windows',
    'Android app',
    'iPhone or iPad app',
    'Unknown device',
  ]);
});

test('details that were pasted, or typed on another keyboard, are read as clean ones', async () => {
  const guardian = await practice.addGuardian();
  for (const phone of [
    '(212)\u2009555\u200e-0142',
    '212\u00a0555\u202f0142',
    '＋１ ２１２ ５５５ ０１４２',
  ]) {
    assert.equal((await guardian.ok.patch('/account', { phone })).phone, '+12125550142');
  }
  const email = `\u202a${guardian.email.replace('@', '＠')}\u202c`;
  const { user } = await practice.stranger.ok.post('/auth/login', { email, password: PASSWORD });
  assert.equal(user.id, guardian.id);
});

test('a name keeps the unseen marks that its script needs, but cannot be only those', async () => {
  const guardian = await practice.addGuardian();
  const fullName = 'علی\u200cرضا';
  assert.equal((await guardian.ok.patch('/account', { fullName })).fullName, fullName);
  const blank = await guardian.patch('/account', { fullName: '\u200b \u200e' });
  assert.equal(assertRefused(blank, 400, 'invalid').fields.fullName, 'Enter a name.');
});
