import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { forgetUnusedSessions } from './sessions.js';

const practice = await startPractice();
after(practice.stop);
const { stranger } = practice;
const signIn = (email, password = PASSWORD) => stranger.post('/auth/login', { email, password });

test('an address is one account however it is typed', async () => {
  const form = { fullName: 'Pat', email: ' Pat@Example.org', password: PASSWORD, role: 'admin' };
  const { user } = await stranger.ok.post('/auth/signup', { ...form, phone: '(212) 555-0142' });
  assert.deepEqual([user.role, user.phone], ['guardian', '+12125550142']);
  assert.equal((await signIn('pat@example.org')).body.user.id, user.id);
  const again = await stranger.post('/auth/signup', { ...form, email: 'PAT@example.org' });
  assertRefused(again, 409, 'email_taken');
});

test('a bad form names each field', async () => {
  const reply = await stranger.post('/auth/signup', { fullName: ' ', email: 'x', password: 'y' });
  const { fields } = assertRefused(reply, 400, 'invalid');
  assert.deepEqual(Object.keys(fields), ['fullName', 'email', 'password']);
});

test('the end of a long password counts', async () => {
  const form = { fullName: 'Lee', email: 'lee@example.org', password: `${'a'.repeat(80)}1` };
  await stranger.ok.post('/auth/signup', form);
  assertRefused(await signIn(form.email, `${'a'.repeat(80)}2`), 401, 'unauthorized');
});

test('ten wrong passwords lock an address for 15 minutes, even when sent at once', async () => {
  const { email } = await practice.addGuardian();
  const replies = await Promise.all(Array.from({ length: 14 }, () => signIn(email, 'wrong')));
  assert.equal(replies.filter(reply => reply.status === 401).length, 10);
  const locked = await signIn(email);
  assertRefused(locked, 429, 'rate_limited');
  assert.ok(Number(locked.headers.get('retry-after')) > 0);
  practice.clock.advance(16 * MINUTE);
  assert.equal((await signIn(email)).status, 200);
});

test('signing out ends the token and closes its socket, and no other', async () => {
  const guardian = await practice.addGuardian();
  const otherDevice = practice.as((await signIn(guardian.email)).body.token);
  const socket = await guardian.connect();
  await guardian.ok.post('/auth/logout');
  assert.equal(await socket.closed, 4401);
  assertRefused(await guardian.get('/account'), 401, 'unauthorized');
  assert.equal((await otherDevice.ok.get('/account')).id, guardian.id);
});

test('a token ends after 30 days unused', async () => {
  const [regular, absent] = [await practice.addGuardian(), await practice.addGuardian()];
  const idleSocket = await absent.connect();
  // Once this is answered, the server is done with the socket's sign-in.
  idleSocket.send({ type: 'ping' });
  await idleSocket.next('pong');
  practice.clock.advance(29 * DAY);
  await regular.ok.get('/account');
  practice.clock.advance(2 * DAY);
  await regular.ok.get('/account');
  assertRefused(await absent.get('/account'), 401, 'unauthorized');
  await forgetUnusedSessions(practice.context);
  assert.equal(await idleSocket.closed, 4401);
  await regular.ok.get('/account');
});
