// A whole waiting room, and its desk, can come from one network address.
import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';

const mailbox = await startMailbox();
// A fifth of the usual limits: 20 codes, 40 tries for an address, 120 for the network.
const variables = { ...mailbox.variables, RATE_LIMIT_FACTOR: '0.2' };
const practice = await startPractice({ variables });
after(() => practice.stop().then(mailbox.stop));
const { stranger } = practice;
const desk = await practice.addDesk();

const signIn = (email, password = PASSWORD) => stranger.post('/auth/login', { email, password });
const askForCode = email => stranger.post('/auth/otp/request', { email });

async function statusesOf(times, request) {
  const statuses = new Set();
  for (let n = 0; n < times; n++) statuses.add((await request(n)).status);
  return [...statuses];
}

test("one person's refused requests for a code leave the others theirs", async () => {
  assert.deepEqual(await statusesOf(130, () => askForCode('eager@example.org')), [202, 429]);
  assert.deepEqual(await statusesOf(9, n => askForCode(`other${n}@example.org`)), [202]);
  // Codes that are sent still count.
  assert.deepEqual(await statusesOf(3, n => askForCode(`more${n}@example.org`)), [202, 429]);
});

test("one person's malformed and wrong sign-ins do not stop the desk's right one", async () => {
  assert.deepEqual(await statusesOf(130, () => signIn(desk.email, '')), [400, 429]);
  assert.deepEqual(await statusesOf(130, () => signIn('clumsy@example.org')), [401, 429]);
  assert.equal((await signIn(desk.email)).status, 200);
  await stranger.ok.get('/practice');
});

test('an address that is locked out is refused while every turn at hashing is taken', async () => {
  const { email } = await practice.addGuardian();
  await statusesOf(10, () => signIn(email, 'forgotten'));
  let release;
  const held = new Promise(resolve => (release = resolve));
  const { passwords } = practice.context;
  const turns = [1, 2, 3, 4].map(n => passwords.inTurn(`${n}@example.org`, () => held));
  assertRefused(await signIn(email), 429, 'rate_limited');
  release();
  await Promise.all(turns);
});
