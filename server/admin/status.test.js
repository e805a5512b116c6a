import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { recordBackup } from '../files/last-backup.js';
import { assertRefused } from '../testing/client.js';
import { startMailbox } from '../testing/mailbox.js';
import { startPractice } from '../testing/practice.js';
import { isNearlyFull } from './status.js';

let refusal;
const mailbox = await startMailbox({ onRcptTo: (_address, _session, done) => done(refusal) });
const MAIL_REPLY_TO = 'desk@example.org';
const practice = await startPractice({ variables: { ...mailbox.variables, MAIL_REPLY_TO } });
after(() => practice.stop().then(mailbox.stop));
const { stranger, clock } = practice;
const admin = await practice.addAdmin();

// The admin's message of this kind, once /health has been seen to agree.
async function problemWith(kind) {
  const problem = (await admin.ok.get('/admin/status')).problems.find(one => one.kind === kind);
  const { status, problems } = await stranger.ok.get('/health');
  assert.deepEqual([status, problems.includes(kind)], ['ok', Boolean(problem)]);
  return problem?.message;
}

test("the practice goes by its first clinic's name and phone until an admin sets its own", async () => {
  async function details() {
    const { name, phone, privacyUrl } = await stranger.ok.get('/practice');
    return [name, phone, privacyUrl];
  }
  assert.deepEqual(await details(), [null, null, null]);
  const timezone = 'America/New_York';
  await admin.ok.post('/admin/clinics', { name: 'West', timezone, phone: '212 555 0100' });
  await admin.ok.post('/admin/clinics', { name: 'East', timezone });
  assert.deepEqual(await details(), ['West', '+12125550100', null]);

  await admin.ok.patch('/admin/practice', { name: 'Hill Kids', phone: '(212) 555-0199' });
  await admin.ok.patch('/admin/practice', { privacyUrl: ' example.org/privacy' });
  assert.deepEqual(await details(), ['Hill Kids', '+12125550199', 'https://example.org/privacy']);
  for (const privacyUrl of ['javascript:alert(1)', 'our policy']) {
    assertRefused(await admin.patch('/admin/practice', { privacyUrl }), 400, 'invalid');
  }
  await admin.ok.patch('/admin/practice', { name: '', phone: '', privacyUrl: '' });
  assert.deepEqual(await details(), ['West', '+12125550100', null]);
});

test('a refused relay is known at once to the admin, the desk and a monitor, until mail goes', async () => {
  const desk = await practice.addDesk();
  assert.equal(await problemWith('mail'), undefined);
  refusal = Object.assign(new Error('5.4.1 <pat@example.org>: Relay Access Denied'), {
    responseCode: 550,
  });
  const { outcome, message } = await admin.ok.post('/admin/test-mail');
  assert.equal(outcome, 'failed');
  assert.match(message, /refuses .* It says: 550 5\.4\.1 Relay Access Denied$/);
  assert.equal(await problemWith('mail'), message);
  assert.deepEqual(await desk.ok.get('/practice/mail'), { isFailing: true });

  refusal = null;
  clock.advance(MINUTE);
  assert.equal((await mailbox.next(admin.email)).replyTo, MAIL_REPLY_TO);
  assert.equal((await admin.ok.post('/admin/test-mail')).outcome, 'sent');
  assert.equal(await problemWith('mail'), undefined);
  assert.deepEqual(await desk.ok.get('/practice/mail'), { isFailing: false });
});

test('a mail server that is down is a problem after a minute', async () => {
  await mailbox.stop();
  await stranger.ok.post('/auth/otp/request', { email: 'pat@example.org' });
  await practice.context.mail.sendDue();
  assert.equal(await problemWith('mail'), undefined);
  clock.advance(MINUTE);
  assert.match(await problemWith('mail'), /cannot be reached/);
  await mailbox.resume();
});

test('a backup is missed after two days', async () => {
  assert.equal(await problemWith('backup'), undefined);
  clock.advance(2 * DAY);
  assert.match(await problemWith('backup'), /no record of a backup/);
  await recordBackup(practice.context.settings.DATA_DIR);
  clock.advance(2 * DAY - MINUTE);
  assert.equal(await problemWith('backup'), undefined);
  clock.advance(2 * MINUTE);
  assert.match(await problemWith('backup'), /2 days ago/);
});

test('a disk is nearly full under a tenth, but always under 1 GB and never over 10', () => {
  const isFull = (free, size) => isNearlyFull({ free: free * 1e9, size: size * 1e9 });
  assert.deepEqual([isFull(0.9, 2), isFull(4, 50), isFull(9, 2000)], [true, true, true]);
  assert.deepEqual([isFull(1.1, 2), isFull(6, 50), isFull(11, 2000)], [false, false, false]);
});
