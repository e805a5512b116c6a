import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readSettings } from '../settings.js';
import { assertRefused } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { setupCodeOf } from './first-admin.js';
import { resetAdminPassword } from './rescue.js';

test('the setup code makes one admin, once', async t => {
  const practice = await startPractice();
  t.after(practice.stop);
  const setUp = (setupCode, email) =>
    practice.stranger.post('/admin/setup', { setupCode, email, fullName: 'A', password: PASSWORD });
  assertRefused(await setUp('0000-0000-0000-0000-0000', 'a@example.org'), 400, 'invalid');
  const asTyped = ` ${setupCodeOf(practice.context).toUpperCase().replaceAll('-', ' ')}`;
  const replies = await Promise.all(
    ['a', 'b', 'c'].map(name => setUp(asTyped, `${name}@example.org`)),
  );
  assert.deepEqual(replies.map(reply => reply.status).sort(), [201, 403, 403]);
  assert.equal(replies.find(reply => reply.status === 201).body.user.role, 'admin');
});

test('the settings make an admin only where there is none', async t => {
  const variables = { ADMIN_EMAIL: 'Boss@example.org', ADMIN_PASSWORD: PASSWORD };
  const practice = await startPractice({ variables });
  t.after(practice.stop);
  variables.ADMIN_EMAIL = 'other@example.org';
  await practice.restart();
  const signIn = email => practice.stranger.post('/auth/login', { email, password: PASSWORD });
  assert.equal((await signIn('boss@example.org')).body.user.role, 'admin');
  assertRefused(await signIn('other@example.org'), 401, 'unauthorized');
});

test("the server's operator can give a locked-out admin, and nobody else, a new password", async t => {
  const practice = await startPractice();
  t.after(practice.stop);
  const [admin, doctor] = [await practice.addAdmin(), await practice.addDoctor()];
  const settings = readSettings(practice.storage.variables);
  const guess = { email: admin.email, password: 'wrong' };
  await Promise.all(Array.from({ length: 10 }, () => practice.stranger.post('/auth/login', guess)));
  let password;
  await practice.restart(async () => {
    await assert.rejects(resetAdminPassword(settings, doctor.email), /No admin has/);
    password = await resetAdminPassword(settings, admin.email.toUpperCase());
  });
  assertRefused(await admin.get('/account'), 401, 'unauthorized');
  const { user } = await practice.stranger.ok.post('/auth/login', { email: admin.email, password });
  assert.equal(user.id, admin.id);
});
