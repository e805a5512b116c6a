import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { correctAddress } from './address-correction.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});

const { stranger } = practice;
const proven = { emailProvenAt: new Date(Date.now()) };
const signIn = (email, password = PASSWORD) => stranger.post('/auth/login', { email, password });
const verify = body => stranger.post('/auth/otp/verify', body);
async function codeFor(email) {
  await stranger.ok.post('/auth/otp/request', { email });
  return { email, code: await mailbox.nextCode(email) };
}

test('a new address becomes a guardian with a proven address', async () => {
  assert.equal((await stranger.ok.get('/practice')).signInByCode, true);
  const { token, arrival } = (await verify(await codeFor('new@example.org'))).body;
  const { role, emailProven, hasPassword } = await practice.as(token).ok.get('/account');
  assert.deepEqual([arrival, role, emailProven, hasPassword], ['new', 'guardian', true, false]);
});

test('a code for a proven address leaves its password and devices alone', async () => {
  const doctor = await practice.addDoctor();
  const { user, arrival } = (await verify(await codeFor(doctor.email))).body;
  assert.deepEqual([user.id, user.role, arrival], [doctor.id, 'doctor', 'known']);
  await doctor.ok.get('/account');
  assert.equal((await signIn(doctor.email)).status, 200);
});

test('a code does not open an account that is switched off', async () => {
  const { email } = await practice.addDoctor({ active: false });
  assertRefused(await verify(await codeFor(email)), 401, 'unauthorized');
});

test("an address's owner puts a squatter out, with all that the squatter has under way", async () => {
  const squatter = await practice.addGuardian();
  const { email } = squatter;
  const socket = await squatter.connect();
  const code = await codeFor(email);
  const [owner, , ...signIns] = await Promise.all([
    verify(code),
    squatter.post('/account/password', { currentPassword: PASSWORD, newPassword: 'still mine' }),
    ...Array.from({ length: 4 }, () => signIn(email)),
  ]);
  assert.deepEqual([owner.body.user.id, owner.body.arrival], [squatter.id, 'first']);
  assert.equal(await socket.closed, 4401);
  for (const token of [squatter.token, ...signIns.map(reply => reply.body.token)]) {
    assertRefused(await practice.as(token).get('/account'), 401, 'unauthorized');
  }
  for (const password of [PASSWORD, 'still mine']) {
    assertRefused(await signIn(email, password), 401, 'unauthorized');
  }
  await practice.as(owner.body.token).ok.post('/account/password', { newPassword: 'really mine' });
  assert.equal((await signIn(email, 'really mine')).status, 200);
});

test("a family takes over the desk's account with one child's birth date", async () => {
  const family = await practice.addFamily({ passwordHash: null });
  await practice.addChild(family, { dateOfBirth: '2024-01-31' });
  const code = await codeFor(family.email);
  for (let asked = 0; asked < 6; asked++)
    assertRefused(await verify(code), 401, 'needs_birth_date');
  const { token } = (await verify({ ...code, childDateOfBirth: '2024-01-31' })).body;
  assert.equal((await practice.as(token).ok.get('/children')).items.length, 2);
  assert.equal((await verify(await codeFor(family.email))).status, 200);
});

test('wrong birth dates use up the code, also for a reset, and harm nobody', async () => {
  const family = await practice.addFamily();
  const reset = { ...(await codeFor(family.email)), newPassword: 'a stranger chose this' };
  const guess = childDateOfBirth =>
    stranger.post('/auth/password-reset', { ...reset, childDateOfBirth });
  for (const day of [1, 2, 3, 4, 6]) {
    assertRefused(await guess(`2020-04-0${day}`), 401, 'needs_birth_date');
  }
  assertRefused(await guess('2020-04-05'), 401, 'unauthorized');
  assert.equal((await family.ok.get('/account')).emailProven, false);
  assert.equal((await signIn(family.email)).status, 200);
});

test('a reset sets the password, ends earlier tokens and lifts a lock-out', async () => {
  const family = await practice.addFamily(proven);
  const { email } = family;
  await Promise.all(Array.from({ length: 10 }, () => signIn(email, 'forgotten')));
  const code = await codeFor(email);
  const reset = newPassword => stranger.post('/auth/password-reset', { ...code, newPassword });
  assertRefused(await reset('short'), 400, 'invalid');
  assert.equal((await reset('a fresh start')).body.user.id, family.id);
  assertRefused(await family.get('/account'), 401, 'unauthorized');
  assertRefused(await signIn(email), 401, 'unauthorized');
  assert.equal((await signIn(email, 'a fresh start')).status, 200);
});

test("the desk's correction is shown to the family, and shuts out the old address", async () => {
  const [desk, family] = [await practice.addDesk(), await practice.addFamily()];
  const oldCode = await codeFor(family.email);
  await correctAddress(practice.context, desk, family.id, 'right@example.org');
  const intruder = await verify({ ...oldCode, childDateOfBirth: '2020-04-05' });
  assert.notEqual(intruder.body.user.id, family.id);

  const { from, to } = (await family.ok.get('/account')).emailCorrection;
  assert.deepEqual([from, to], [family.email, 'right@example.org']);
  await family.ok.delete('/account/email/correction');
  assert.equal((await family.ok.get('/account')).emailCorrection, null);
});
