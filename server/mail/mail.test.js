import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { MINUTE } from '../../rules/calendar.js';
import { mailOnly } from '../notifications/mailing.js';
import { startMailbox } from '../testing/mailbox.js';
import { startPractice } from '../testing/practice.js';
import { mail as mailSubject } from './index.js';
import { hasDueMail, sentAmong } from './outbox.js';
import { createTransport } from './transport.js';

const refusals = {
  'nobody@example.org': { responseCode: 550, message: '5.1.1 No such user' },
  'gone@example.org': { responseCode: 550, message: 'No such user here' },
  'nomx@example.org': { responseCode: 550, message: '5.1.10 RESOLVER.ADR.RecipientNotFound' },
  'busy@example.org': { responseCode: 451, message: '4.3.0 Try later' },
  'relayed@example.org': { responseCode: 550, message: '5.7.1 Relaying denied' },
};
let senderRefusal;
const hanging = new EventEmitter();
const mailbox = await startMailbox({
  onMailFrom: (_address, _session, done) => done(senderRefusal),
  onRcptTo({ address }, _session, done) {
    if (address === 'slow@example.org') return void hanging.emit('held', done);
    done(refusals[address] && Object.assign(new Error(), refusals[address]));
  },
});
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});

const sendDue = () => practice.context.mail.sendDue();
const countFor = to => mailbox.mails.filter(mail => mail.to === to).length;
const rowOf = key =>
  practice.context.db.selectFrom('mails').selectAll().where('key', '=', key).executeTakeFirst();
const queue = (to, more) =>
  practice.context.transaction(trx =>
    practice.context.mail.queue(trx, { key: to, to, subject: 'Hello', text: 'A secret', ...more }),
  );

test('a mail arrives as written, and its text cannot add headers or recipients', async () => {
  await queue('pat@example.org', { subject: 'José\r\nBcc: spy@example.org', text: 'Núñez 王' });
  const { from, subject, text } = await mailbox.next('pat@example.org');
  assert.deepEqual([from, text.trim()], ['clinic@example.org', 'Núñez 王']);
  assert.equal(subject, 'José Bcc: spy@example.org');
});

test('a key is mailed once, and a rolled-back mail never', async () => {
  const { transaction, mail } = practice.context;
  const undone = transaction(async trx => {
    await mail.queue(trx, { to: 'undone@example.org', subject: 'No', text: 'No' });
    throw new Error('undone');
  });
  await assert.rejects(undone);
  for (let round = 0; round < 3; round++) {
    await queue('once@example.org');
    await sendDue();
  }
  assert.deepEqual([countFor('once@example.org'), countFor('undone@example.org')], [1, 0]);
});

test('two senders on one outbox send each mail once', async () => {
  const { mail: other } = mailSubject.start(practice.context);
  await Promise.all(Array.from({ length: 20 }, (_, n) => queue('many@example.org', { key: n })));
  await Promise.all([sendDue(), other.sendDue()]);
  assert.equal(countFor('many@example.org'), 20);
});

test('mail waits unreadable through an outage and a restart, unless it expires', async () => {
  await mailbox.stop();
  await queue('patient@example.org');
  await queue('late@example.org', { expiresAt: new Date(Date.now() + 10 * MINUTE) });
  await sendDue();
  const waiting = await rowOf('patient@example.org');
  assert.ok(waiting.tries > 0);
  const decoded = waiting.sealed.split('.').map(part => Buffer.from(part, 'base64'));
  assert.doesNotMatch(waiting.sealed + decoded.join(), /secret/);
  await practice.restart(async () => {
    practice.clock.advance(20 * MINUTE);
    await mailbox.resume();
  });
  await sendDue();
  assert.deepEqual([countFor('patient@example.org'), countFor('late@example.org')], [1, 0]);
  assert.equal((await rowOf('patient@example.org')).sealed, null);
  assert.equal((await rowOf('late@example.org')).sealed, null);
});

test('an unknown recipient is given up, and any other refusal is tried again', async () => {
  for (const address of Object.keys(refusals)) {
    // Past the pause that the last refusal may have begun.
    practice.clock.advance(2 * MINUTE);
    await queue(address);
    await sendDue();
  }
  for (const name of ['nobody', 'gone', 'nomx']) {
    assert.equal((await rowOf(`${name}@example.org`)).sealed, null, name);
  }
  delete refusals['busy@example.org'];
  delete refusals['relayed@example.org'];
  practice.clock.advance(15 * MINUTE);
  await mailbox.next('busy@example.org');
  await mailbox.next('relayed@example.org');
});

test('mail waits while the mail server does not know its sender', async () => {
  senderRefusal = Object.assign(new Error('5.1.1 No such user'), { responseCode: 550 });
  await queue('kept@example.org');
  await sendDue();
  senderRefusal = null;
  practice.clock.advance(MINUTE);
  await mailbox.next('kept@example.org');
});

test('a mail server that hangs holds up no request', async () => {
  const held = once(hanging, 'held');
  await practice.stranger.ok.post('/auth/otp/request', { email: 'slow@example.org' });
  const [letGo] = await held;
  await practice.stranger.ok.post('/auth/otp/request', { email: 'behind@example.org' });
  letGo();
  await mailbox.next('slow@example.org');
  await mailbox.next('behind@example.org');
});

test('a mail that takes minutes to be accepted is delivered once', async () => {
  const before = countFor('slow@example.org');
  const held = once(hanging, 'held');
  await queue('slow@example.org');
  const [letGo] = await held;
  practice.clock.advance(9 * MINUTE);
  await queue('meanwhile@example.org');
  await mailbox.next('meanwhile@example.org');
  // Another server keeps off it too, since this one renews its claim.
  while ((await rowOf('slow@example.org')).nextTryAt < Date.now()) await sleep(100);
  await mailSubject.start(practice.context).mail.sendDue();
  letGo();
  await sendDue();
  assert.deepEqual(
    [countFor('slow@example.org') - before, (await rowOf('slow@example.org')).tries],
    [1, 1],
  );
});

test("a sign-in code and a family's turn go ahead of older and of newer mail", async () => {
  const { context } = practice;
  const family = await practice.addFamily({ emailProvenAt: new Date(Date.now()) });
  const facts = { type: 'clinic', childName: 'Mia', doctorName: 'Dr. Rao', clinicPhone: null };
  senderRefusal = Object.assign(new Error('4.3.0 Try later'), { responseCode: 451 });
  const backlog = name =>
    Promise.all(Array.from({ length: 8 }, (_, n) => queue('pile@example.org', { key: name + n })));
  await backlog('older');
  await practice.stranger.ok.post('/auth/otp/request', { email: 'waits@example.org' });
  for (const kind of ['next', 'ready', 'come_in']) {
    const news = { kind, to: [family.id], appointmentId: randomUUID(), facts };
    await context.transaction(trx => mailOnly(context, trx, news));
  }
  practice.clock.advance(5000);
  await backlog('newer');
  await sendDue();
  const before = mailbox.mails.length;
  senderRefusal = null;
  practice.clock.advance(2 * MINUTE);
  await sendDue();
  const order = mailbox.mails.slice(before).map(mail => mail.to);
  assert.equal(order.length, 20);
  // The fourth urgent mail and the first other one are on their way at the same time.
  assert.equal(order.slice(0, 5).filter(to => to !== 'pile@example.org').length, 4, order.join());
});

test('with a mail folder, each mail is an .eml file', async t => {
  const MAIL_DIR = await mkdtemp(path.join(tmpdir(), 'pediatric-mail-'));
  t.after(() => rm(MAIL_DIR, { recursive: true }));
  await createTransport({ MAIL_DIR })({ to: 'pat@example.org', subject: 'Hello', text: 'Hi' });
  const [name, ...others] = await readdir(MAIL_DIR);
  const { subject, to } = await simpleParser(await readFile(path.join(MAIL_DIR, name)));
  assert.deepEqual([path.extname(name), others], ['.eml', []]);
  assert.deepEqual([subject, to.text], ['Hello', 'pat@example.org']);
});

test('a mail folder takes every waiting mail once, also after a write failed', async t => {
  const parent = await mkdtemp(path.join(tmpdir(), 'pediatric-mail-'));
  const MAIL_DIR = path.join(parent, 'mail');
  await writeFile(MAIL_DIR, 'A file is in the way.');
  const { context, stop } = await startPractice({ variables: { MAIL_DIR } });
  t.after(() => stop().then(() => rm(parent, { recursive: true })));
  const { db, mail, transaction } = context;
  const keys = ['a', 'b', 'c', 'd', 'e', 'f'];
  const message = { to: 'pat@example.org', subject: 'Hello', text: 'Hi' };
  await transaction(trx => Promise.all(keys.map(key => mail.queue(trx, { key, ...message }))));
  await mail.sendDue();
  assert.deepEqual(await sentAmong(db, keys), []);

  await rm(MAIL_DIR);
  await db
    .updateTable('mails')
    .set({ nextTryAt: new Date(0) })
    .execute();
  assert.equal(await hasDueMail(db, { kinds: [] }), false);
  await mail.sendDue();
  assert.deepEqual((await sentAmong(db, keys)).sort(), keys);
  assert.equal((await readdir(MAIL_DIR)).length, keys.length);
});
