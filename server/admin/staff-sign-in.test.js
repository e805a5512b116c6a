import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice, mailbox } = await startPracticeWithMail();
const admin = await practice.addAdmin();
const signIn = (email, password) => practice.stranger.post('/auth/login', { email, password });

test('whoever an admin gives a password is mailed, and can do nothing but choose another', async () => {
  const password = 'the admin knows';
  const doctor = await practice.addDoctor();
  await admin.ok.patch(`/admin/users/${doctor.id}`, { password });
  const form = { role: 'doctor', fullName: 'Dr. Wu', email: 'wu@example.org', password };
  await admin.ok.post('/admin/users', { ...form, mustChangePassword: true });

  for (const { email } of [doctor, form]) {
    assert.equal((await mailbox.next(email)).subject, 'An admin set your password');
    const person = practice.as((await signIn(email, password)).body.token);
    assert.equal((await person.ok.get('/account')).mustChangePassword, true);
    assertRefused(await person.get('/patients'), 403, 'must_change_password');
    await assert.rejects(person.connect(), { code: 'SOCKET_CLOSED' });
    const change = newPassword =>
      person.post('/account/password', { currentPassword: password, newPassword });
    assertRefused(await change(password), 400, 'invalid');
    assert.equal((await change('only I know this')).body.mustChangePassword, false);
    await person.ok.get('/patients');
  }
});

test("an admin corrects a staff member's address, which signs them out and tells the old one", async () => {
  const desk = await practice.addDesk();
  const change = email => admin.patch(`/admin/users/${desk.id}`, { email });
  assertRefused(await change(admin.email), 409, 'email_taken');
  assert.equal((await change(' Sam@Example.org')).body.email, 'sam@example.org');
  assert.match((await mailbox.next(desk.email)).subject, /email was changed/);
  assertRefused(await desk.get('/account'), 401, 'unauthorized');
  assertRefused(await signIn(desk.email, PASSWORD), 401, 'unauthorized');
  assert.equal((await signIn('sam@example.org', PASSWORD)).status, 200);
});
