import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});

const { stranger } = practice;
const desk = await practice.addDesk();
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

async function register(email, ...children) {
  const family = await desk.ok.post('/guardians', { fullName: 'Pat Rivera', email });
  for (const child of children) {
    await desk.ok.post('/children', { sex: 'f', guardianId: family.id, ...child });
  }
  return family;
}
const mia = { fullName: 'Mía Rivera', dateOfBirth: '2020-04-05' };
const aboutMia = { childName: 'MIA', childDateOfBirth: '2020-04-05' };
const childrenOf = async ({ token }) => (await practice.as(token).ok.get('/children')).items;

test("a family takes over the desk's entry with one child's name and birth date", async () => {
  const family = await register('first@example.org', mia, { ...mia, fullName: 'Leo' });
  const code = await codeFor(family.email);
  for (const half of [{}, {}, {}, {}, { childName: 'Mia' }, { childDateOfBirth: '2020-04-05' }]) {
    assertRefused(await verify({ ...code, ...half }), 401, 'needs_birth_date');
  }
  const { body } = await verify({ ...code, ...aboutMia });
  assert.deepEqual([body.user.id, body.arrival], [family.id, 'first']);
  assert.equal((await childrenOf(body)).length, 2);
  assert.equal((await verify(await codeFor(family.email))).body.arrival, 'known');
});

test("the desk's address blocks no sign-up, and a squatter does not keep a parent out", async () => {
  const family = await register('squatted@example.org', mia);
  const form = { fullName: 'Pat Rivera', email: family.email, password: PASSWORD };
  const squatter = await stranger.ok.post('/auth/signup', form);
  const theirs = { fullName: 'Fake', dateOfBirth: '2019-01-01', sex: 'm' };
  await practice.as(squatter.token).ok.post('/children', theirs);
  const { body } = await verify({ ...(await codeFor(family.email)), ...aboutMia });
  assert.equal(body.user.id, family.id);
  const namesOf = async person => (await childrenOf(person)).map(child => child.fullName);
  assert.deepEqual([await namesOf(body), await namesOf(squatter)], [['Mía Rivera'], ['Fake']]);
  assertRefused(await signIn(family.email), 401, 'unauthorized');
});

test("a parent who signed up and was registered too ends with one account, and both entries' children", async () => {
  const parent = await practice.addFamily();
  await register(parent.email, mia);
  const { body } = await verify({ ...(await codeFor(parent.email)), ...aboutMia });
  assert.deepEqual([body.user.id, (await childrenOf(body)).length], [parent.id, 2]);
});

test("a mailbox's owner who is not that family can start an empty account", async () => {
  const family = await register('not-mine@example.org', mia);
  const { body } = await verify({ ...(await codeFor(family.email)), newAccount: true });
  assert.deepEqual([body.arrival, await childrenOf(body)], ['new', []]);
});

test('a reset for an unknown address makes an account only once the person agrees', async () => {
  const reset = { ...(await codeFor('unknown@example.org')), newPassword: PASSWORD };
  assertRefused(await stranger.post('/auth/password-reset', reset), 404, 'no_account');
  assertRefused(await signIn(reset.email), 401, 'unauthorized');
  await stranger.ok.post('/auth/password-reset', { ...reset, newAccount: true });
  assert.equal((await signIn(reset.email)).status, 200);
});

test('an unconfirmed account takes five wrong answers in all, also for a reset, and is unharmed', async () => {
  const family = await practice.addFamily();
  const reset = { ...(await codeFor(family.email)), newPassword: 'a stranger chose this' };
  const guess = childDateOfBirth =>
    stranger.post('/auth/password-reset', { ...reset, childName: 'Mia', childDateOfBirth });
  for (const day of [1, 2, 3, 4, 6]) {
    assertRefused(await guess(`2020-04-0${day}`), 401, 'needs_birth_date');
  }
  assertRefused(await guess('2020-04-05'), 401, 'unauthorized');
  assertRefused(await verify({ ...(await codeFor(family.email)), ...aboutMia }), 403, 'forbidden');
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
  const registered = await register('wrong@example.org', mia);
  const oldCode = await codeFor(registered.email);
  await desk.ok.patch(`/guardians/${registered.id}`, { email: 'right@example.org' });
  assert.deepEqual(await childrenOf((await verify({ ...oldCode, ...aboutMia })).body), []);

  const { token, user } = (await verify({ ...(await codeFor('right@example.org')), ...aboutMia }))
    .body;
  const { from, to } = user.emailCorrection;
  assert.deepEqual([user.id, from, to], [registered.id, 'wrong@example.org', 'right@example.org']);
  await practice.as(token).ok.delete('/account/email/correction');
  assert.equal((await practice.as(token).ok.get('/account')).emailCorrection, null);
});
