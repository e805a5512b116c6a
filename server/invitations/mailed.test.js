// Invite all, through a mail server that has a real one's limits.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { mail as mailSubject } from '../mail/index.js';
import { mailOnly } from '../notifications/mailing.js';
import { addImportedFamilies } from '../testing/imported-families.js';
import { startLimitedMailbox } from '../testing/limited-mailbox.js';
import { startPractice } from '../testing/practice.js';

async function startScene(t, familyCount, limits) {
  const mailbox = await startLimitedMailbox(limits);
  const practice = await startPractice({ variables: mailbox.variables });
  t.after(() => practice.stop().then(mailbox.stop));
  // As a second server would, this one sends from the same outbox.
  const senders = [practice.context.mail, mailSubject.start(practice.context).mail];
  const desk = await practice.addDesk();
  return {
    practice,
    mailbox,
    desk,
    families: await addImportedFamilies(practice, familyCount),
    uninvited: async () => (await desk.ok.get('/imports/uninvited')).withAddress,
    async pass(ms) {
      practice.clock.advance(ms);
      await Promise.all(senders.map(sender => sender.sendDue()));
      // The first one's timer may have woken it again meanwhile.
      await senders[0].sendDue();
    },
  };
}

async function statusOfCodeIn(practice, { to, text }) {
  const { status } = await practice.stranger.post('/auth/recover', {
    code: /\w{4}-\w{4}-\w{4}/.exec(text)[0],
    email: to,
    newPassword: 'a long password',
    childName: 'Mia',
    childDateOfBirth: '2020-04-05',
  });
  return status;
}

test('500 invitations take half of each minute, and sign-in codes go at once', async t => {
  const { practice, mailbox, desk, pass } = await startScene(t, 500);
  await desk.ok.post('/imports/invitations');
  await pass(0);
  const askers = Array.from({ length: 6 }, (_, n) => `asker${n}@example.org`);
  await Promise.all(askers.map(email => practice.stranger.ok.post('/auth/otp/request', { email })));
  await pass(0);
  assert.deepEqual(
    mailbox.mails
      .slice(15)
      .map(({ to }) => to)
      .sort(),
    askers,
  );

  await pass(62_000);
  const { sent, waiting, endsAt } = await desk.ok.get('/imports/invitations');
  assert.deepEqual(
    [sent, waiting, mailbox.state.connections, mailbox.state.overLimit],
    [30, 470, 36, 0],
  );
  assert.equal(Math.ceil((Date.parse(endsAt) - Date.now()) / MINUTE), 33);
  assert.deepEqual(await desk.ok.get('/practice/mail'), { isFailing: false });
  assert.match(mailbox.mails[0].subject, /Riverside Pediatrics/);
  assert.match(mailbox.mails[0].text, /555.0100/);
});

test("a run may last weeks, and each code's 14 days start when it is sent", async t => {
  const { practice, mailbox, desk, pass, uninvited } = await startScene(t, 17, { perDay: 2 });
  await desk.ok.post('/imports/invitations');
  for (let day = 0; day < 17; day++) {
    await pass(day && DAY + 1000);
    assert.deepEqual([mailbox.mails.length, await uninvited()], [day + 1, 0]);
  }
  await pass(14 * DAY - MINUTE);
  assert.equal(await statusOfCodeIn(practice, mailbox.mails.at(-1)), 200);
  assert.equal(await statusOfCodeIn(practice, mailbox.mails.at(-2)), 404);
});

test('a practice that is refused for 15 days knows it, and can invite those families again', async t => {
  const { practice, mailbox, desk, families, pass, uninvited } = await startScene(t, 20);
  mailbox.state.isBlocked = true;
  await desk.ok.post('/imports/invitations');
  await pass(0);
  assert.ok((await practice.stranger.ok.get('/health')).problems.includes('mail'));
  assert.deepEqual(await desk.ok.get('/imports/invitations'), {
    sent: 0,
    waiting: 20,
    endsAt: null,
  });
  for (let round = 0; round < 5; round++) await pass(3 * DAY);
  assert.ok(mailbox.state.connections < 10, 'The server is tried as a whole, not mail by mail.');
  assert.equal(await uninvited(), 20);

  mailbox.state.isBlocked = false;
  await practice.stranger.ok.post('/auth/otp/request', { email: 'asker@example.org' });
  assert.equal((await desk.ok.post('/imports/invitations')).invited, 20);
  await pass(5000);
  assert.equal(mailbox.mails.shift().to, 'asker@example.org');
  for (let round = 0; round < 3; round++) await pass(2 * MINUTE);
  assert.deepEqual(
    mailbox.mails.map(({ to }) => to).sort(),
    families.map(({ email }) => email).sort(),
  );
  assert.equal(await statusOfCodeIn(practice, mailbox.mails[0]), 200);
});

test('an invitation that is withdrawn while it waits is not mailed', async t => {
  const { mailbox, desk, families, pass, uninvited } = await startScene(t, 1);
  mailbox.state.isBlocked = true;
  await desk.ok.post('/imports/invitations');
  await pass(0);
  const access = await desk.ok.get(`/children/${families[0].child.id}/guardians`);
  const [{ id, awaitsMail }] = access.invitations;
  assert.equal(awaitsMail, true);
  await desk.ok.delete(`/invitations/${id}`);
  assert.equal(await uninvited(), 0);
  mailbox.state.isBlocked = false;
  await pass(MINUTE);
  assert.deepEqual(mailbox.mails, []);
});

test("codes for strangers cannot use up the day's mail, and the admin is told of what waits", async t => {
  const { practice, mailbox, pass } = await startScene(t, 0, { perDay: 10 });
  const { context, stranger } = practice;
  const family = await practice.addFamily({ emailProvenAt: new Date(Date.now()) });
  async function askForCodes(emailOf) {
    for (let n = 0; n < 10; n++) await stranger.ok.post('/auth/otp/request', { email: emailOf(n) });
    await pass(0);
  }
  await askForCodes(n => `stranger${n}@example.org`);
  assert.equal(mailbox.mails.length, 4);
  await pass(6 * MINUTE);
  const { problems } = await (await practice.addAdmin()).ok.get('/admin/status');
  assert.match(problems[0].message, /MAIL_PER_DAY/);

  await askForCodes(() => family.email);
  assert.equal(mailbox.mails.length, 9);
  const facts = { type: 'clinic', childName: 'Mia', doctorName: 'Dr. Rao', clinicPhone: null };
  const news = { kind: 'come_in', to: [family.id], appointmentId: randomUUID(), facts };
  await context.transaction(trx => mailOnly(context, trx, news));
  await pass(MINUTE);
  assert.match(mailbox.mails.at(-1).subject, /come in/i);
  assert.deepEqual([mailbox.mails.length, mailbox.state.overLimit], [10, 0]);
});
