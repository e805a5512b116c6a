import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { URI } from 'otpauth';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { SIGNED_OUT } from '../../rules/socket.js';
import { resetAdminPassword } from '../admin/rescue.js';
import { AUTHENTICATOR_STEP, authenticatorCodeOf } from '../testing/authenticator.js';
import { assertRefused } from '../testing/client.js';
import { otherThan } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import { endIdleSessions } from './sessions.js';

const { practice, mailbox } = await startPracticeWithMail();
const { stranger, clock } = practice;

async function withAuthenticator(person) {
  const { secret, uri } = await person.ok.post('/account/authenticator');
  await person.ok.put('/account/authenticator', { authenticatorCode: authenticatorCodeOf(secret) });
  function nextCode() {
    clock.advance(AUTHENTICATOR_STEP);
    return authenticatorCodeOf(secret);
  }
  return { ...person, secret, uri, nextCode };
}

const signIn = ({ email }, authenticatorCode, password = PASSWORD) =>
  stranger.post('/auth/login', { email, password, authenticatorCode });

const auditOf = ({ id }) =>
  practice.context.db
    .selectFrom('auditEvents')
    .select(['action', 'actorId'])
    .where('subjectId', '=', id)
    .orderBy('id')
    .execute();

test('an authenticator counts once a code confirms it, and other devices are signed out', async () => {
  const doctor = await practice.addDoctor();
  clock.advance(11 * MINUTE);
  assertRefused(await doctor.post('/account/authenticator'), 400, 'invalid');
  const { secret, uri } = await doctor.ok.post('/account/authenticator', {
    currentPassword: PASSWORD,
  });
  const app = URI.parse(uri);
  assert.deepEqual([app.issuer, app.label], ['Riverside Pediatrics', doctor.email]);
  const other = practice.as((await signIn(doctor)).body.token);

  const authenticatorCode = app.generate({ timestamp: Date.now() });
  const wrong = { authenticatorCode: otherThan(authenticatorCode) };
  assertRefused(await doctor.put('/account/authenticator', wrong), 401, 'unauthorized');
  for (let tap = 0; tap < 2; tap++) {
    const account = await doctor.ok.put('/account/authenticator', { authenticatorCode });
    assert.equal(account.hasAuthenticator, true);
  }
  assertRefused(await other.get('/account'), 401, 'unauthorized');
  assert.equal((await mailbox.next(doctor.email)).subject, 'You added an authenticator app');
  const stored = await practice.context.db.selectFrom('users').selectAll().execute();
  assert.ok(!JSON.stringify(stored).includes(secret));
});

test('no way in skips it, and a refused reset changes nothing', async () => {
  const desk = await withAuthenticator(await practice.addDesk());
  const { email } = desk;
  assertRefused(await signIn(desk, undefined, 'a wrong password'), 401, 'unauthorized');
  assertRefused(await signIn(desk), 401, 'needs_authenticator');
  assert.equal((await signIn(desk, desk.nextCode().replace(/.../, '$& '))).status, 200);

  for (const path of ['/auth/otp/verify', '/auth/password-reset']) {
    await stranger.ok.post('/auth/otp/request', { email });
    const proof = { email, code: await mailbox.nextCode(email), newPassword: 'a new password' };
    const authenticatorCode = desk.nextCode();
    assertRefused(await stranger.post(path, proof), 401, 'needs_authenticator');
    const guess = { ...proof, authenticatorCode: otherThan(authenticatorCode) };
    assertRefused(await stranger.post(path, guess), 401, 'unauthorized');
    await desk.ok.get('/account');
    assertRefused(await signIn(desk), 401, 'needs_authenticator');
    await stranger.ok.post(path, { ...proof, authenticatorCode });
  }
  assertRefused(await signIn(desk, undefined, 'a new password'), 401, 'needs_authenticator');
});

test('a code works once, also when sent twice at once, and an old one never', async () => {
  const desk = await withAuthenticator(await practice.addDesk());
  const code = desk.nextCode();
  const replies = await Promise.all([signIn(desk, code), signIn(desk, code)]);
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 401]);
  clock.advance(10 * MINUTE);
  assertRefused(await signIn(desk, authenticatorCodeOf(desk.secret, -2)), 401, 'unauthorized');
});

test('after five wrong codes even the right one must wait, longer each time', async () => {
  const desk = await withAuthenticator(await practice.addDesk());
  const guess = () => signIn(desk, otherThan(authenticatorCodeOf(desk.secret)));
  const replies = await Promise.all(Array.from({ length: 7 }, guess));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [...Array(5).fill(401), 429, 429]);
  clock.advance(5 * MINUTE);
  assertRefused(await guess(), 401, 'unauthorized');
  clock.advance(5 * MINUTE);
  assertRefused(await signIn(desk, desk.nextCode()), 429, 'rate_limited');
  clock.advance(5 * MINUTE);
  assert.equal((await signIn(desk, desk.nextCode())).status, 200);
});

test("an admin clears a colleague's, which is audited and mailed; one's own takes a code", async () => {
  const admin = await withAuthenticator(await practice.addAdmin());
  const doctor = await withAuthenticator(await practice.addDoctor());
  await admin.ok.patch(`/admin/users/${doctor.id}`, { password: PASSWORD });
  assertRefused(await signIn(doctor), 401, 'needs_authenticator');
  await admin.ok.delete(`/admin/users/${doctor.id}/authenticator`);
  await mailbox.next(doctor.email, ({ subject }) => subject.startsWith('An admin removed'));
  assert.deepEqual((await auditOf(doctor)).at(-1), {
    action: 'authenticator.cleared',
    actorId: admin.id,
  });
  assert.equal((await signIn(doctor)).status, 200);

  assertRefused(await admin.delete(`/admin/users/${admin.id}/authenticator`), 403, 'forbidden');
  const remove = authenticatorCode => admin.delete('/account/authenticator', { authenticatorCode });
  const code = admin.nextCode();
  assertRefused(await remove(otherThan(code)), 401, 'unauthorized');
  assert.equal((await remove(code)).body.hasAuthenticator, false);
});

test('once it is required, staff without one can only add one, and families go on', async t => {
  const admin = await withAuthenticator(await practice.addAdmin());
  const [desk, family] = [await practice.addDesk(), await practice.addFamily()];
  await admin.ok.patch('/admin/practice', { requiresAuthenticator: true });
  t.after(() => admin.ok.patch('/admin/practice', { requiresAuthenticator: false }));
  assert.equal((await signIn(desk)).body.user.mustAddAuthenticator, true);
  assertRefused(await desk.get('/clinics'), 403, 'must_add_authenticator');
  await family.ok.get('/clinics');
  await withAuthenticator(desk);
  await desk.ok.get('/clinics');
});

test('a doctor who is in a call when it is required can finish the call first', async t => {
  const admin = await withAuthenticator(await practice.addAdmin());
  const [doctor, { child }] = [await practice.addDoctor(), await practice.addFamily()];
  const call = {
    startsAt: Date.now(),
    type: 'video',
    status: 'in_consult',
    roomName: randomUUID(),
  };
  const { id } = await practice.addAppointment({ child, doctor, ...call });
  await admin.ok.patch('/admin/practice', { requiresAuthenticator: true });
  t.after(() => admin.ok.patch('/admin/practice', { requiresAuthenticator: false }));
  (await doctor.connect()).close();
  await doctor.ok.post(`/appointments/${id}/call-token`);
  await doctor.ok.post(`/appointments/${id}/complete`);
  assertRefused(await doctor.get('/clinics'), 403, 'must_add_authenticator');
});

test('it is offered to staff until they answer', async () => {
  const desk = await practice.addDesk({ authenticatorOffered: false });
  assert.equal((await signIn(desk)).body.user.offerAuthenticator, true);
  await desk.ok.delete('/account/authenticator/offer');
  assert.equal((await signIn(desk)).body.user.offerAuthenticator, false);
});

test("a browser's session ends 30 minutes after its last input, and a script's does not", async () => {
  const [desk, script] = [await practice.addDesk(), await practice.addDesk()];
  const socket = await desk.connect();
  for (let round = 0; round < 2; round++) {
    assert.deepEqual(await desk.ok.post('/auth/activity'), { idleMinutes: 30 });
    clock.advance(29 * MINUTE);
    await desk.ok.get('/clinics');
  }
  clock.advance(2 * MINUTE);
  assertRefused(await desk.post('/auth/activity'), 401, 'unauthorized');
  await endIdleSessions(practice.context);
  assert.equal(await socket.closed, SIGNED_OUT);
  clock.advance(DAY);
  await script.ok.get('/clinics');
});

test("reset-admin clears an admin's", async () => {
  const admin = await withAuthenticator(await practice.addAdmin());
  const { settings } = practice.context;
  let password;
  await practice.restart(async () => (password = await resetAdminPassword(settings, admin.email)));
  assert.equal((await signIn(admin, undefined, password)).body.user.hasAuthenticator, false);
});
