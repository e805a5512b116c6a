import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { otherThan, startMailbox } from '../testing/mailbox.js';
import { startPractice } from '../testing/practice.js';
import { times } from '../testing/times.js';
import { forgetOldCodes } from './codes.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});

const ask = email => practice.stranger.post('/auth/otp/request', { email });
const verify = (email, code) => practice.stranger.post('/auth/otp/verify', { email, code });
async function codeFor(email) {
  assert.equal((await ask(email)).status, 202);
  return mailbox.nextCode(email);
}

test('a known and an unknown address get the same replies', async () => {
  const { email } = await practice.addGuardian();
  const repliesFor = async address => {
    const asked = await ask(address);
    const guessed = await verify(address, otherThan(await mailbox.nextCode(address)));
    return [asked.status, asked.body, guessed.status, guessed.body];
  };
  assert.deepEqual(await repliesFor(email), await repliesFor('unknown@example.org'));
});

test('a code works once, typed with spaces too, and only for its address', async () => {
  const code = await codeFor('once@example.org');
  assertRefused(await verify('else@example.org', code), 401, 'unauthorized');
  const typed = ` ${code.slice(0, 3)} ${code.slice(3)}\n`;
  const replies = await times(5, () => verify(' Once@Example.org', typed));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 401, 401, 401, 401]);
});

test('a code lasts 10 minutes, or until the next is sent', async () => {
  const [early, late] = [await codeFor('early@example.org'), await codeFor('late@example.org')];
  practice.clock.advance(9 * MINUTE);
  assert.equal((await verify('early@example.org', early)).status, 200);
  practice.clock.advance(2 * MINUTE);
  assertRefused(await verify('late@example.org', late), 401, 'unauthorized');

  const [first, second] = [await codeFor('two@example.org'), await codeFor('two@example.org')];
  if (first !== second) assertRefused(await verify('two@example.org', first), 401, 'unauthorized');
  assert.equal((await verify('two@example.org', second)).status, 200);
});

test('a code survives four wrong tries and dies of five, even when they come at once', async () => {
  for (const [wrongTries, status] of [
    [4, 200],
    [5, 401],
    [40, 401],
  ]) {
    const code = await codeFor('tries@example.org');
    await times(wrongTries, () => verify('tries@example.org', otherThan(code)));
    assert.equal((await verify('tries@example.org', code)).status, status);
  }
  assert.equal((await verify('tries@example.org', await codeFor('tries@example.org'))).status, 200);
});

test('new codes bring no more than twenty wrong tries a day', async () => {
  const email = 'guessed@example.org';
  let code;
  for (let round = 0; round < 5; round++) {
    code = await codeFor(email);
    await times(4, () => verify(email, otherThan(code)));
  }
  assertRefused(await verify(email, code), 429, 'rate_limited');
  assertRefused(await ask(email), 429, 'rate_limited');
  practice.clock.advance(DAY);
  assert.equal((await verify(email, await codeFor(email))).status, 200);
});

test('an address is sent at most ten codes an hour', async () => {
  const replies = await times(14, () => ask('flooded@example.org'));
  assert.equal(replies.filter(reply => reply.status === 202).length, 10);
  await practice.context.mail.sendDue();
  practice.clock.advance(HOUR);
  assert.equal((await ask('flooded@example.org')).status, 202);
});

test('with the mail server down a code is asked for as usual, and kept unreadable', async () => {
  await practice.context.mail.sendDue();
  await mailbox.stop();
  assert.equal((await ask('outage@example.org')).status, 202);
  await practice.context.mail.sendDue();
  const rowsOf = table => practice.context.db.selectFrom(table).selectAll().execute();
  const stored = JSON.stringify([await rowsOf('codes'), await rowsOf('mails')]);
  await mailbox.resume();
  practice.clock.advance(MINUTE);
  const code = await mailbox.nextCode('outage@example.org');
  assert.doesNotMatch(stored, new RegExp(`\\b${code}\\b`));
  assert.equal((await verify('outage@example.org', code)).status, 200);

  practice.clock.advance(DAY);
  await forgetOldCodes(practice.context.db);
  assert.deepEqual(await rowsOf('codes'), []);
});
