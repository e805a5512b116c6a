import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { pdfOf, upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { addThread, deliver, sendFrame, wholeThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);

async function refusalOf(socket, frame) {
  socket.send(frame);
  return socket.next('error', error => error.clientId === frame.clientId);
}

test('a message reaches every device on both sides, as typed', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const [phone, ...others] = await Promise.all([family, family, doctor].map(who => who.connect()));
  const body = `<b>38,5°</b> '; --\n熱 🤒`;
  const message = await deliver(phone, sendFrame(thread, body));
  assert.deepEqual([message.body, message.senderId, message.readAt], [body, family.id, null]);
  for (const socket of others)
    assert.deepEqual((await socket.next('message.new')).message, message);
  assert.deepEqual(await wholeThread(doctor, thread), [message]);
});

test('a send that is repeated after a lost reply is one message, told again to its sender only', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const atDoctor = await doctor.connect();
  const frame = sendFrame(thread, 'Once');
  const sockets = await Promise.all(Array.from({ length: 8 }, family.connect));
  const copies = await Promise.all(sockets.map(socket => deliver(socket, frame)));
  for (const copy of copies) assert.deepEqual(copy, copies[0]);

  const changed = await refusalOf(await family.connect(), { ...frame, body: 'Changed' });
  assert.equal(changed.code, 'already_sent');

  await write(family, thread, 'Next');
  await atDoctor.next('message.new', ({ message }) => message.body === 'Next');
  assert.deepEqual(
    atDoctor.frames.flatMap(({ message }) => (message ? [[message.seq, message.body]] : [])),
    [
      [1, 'Once'],
      [2, 'Next'],
    ],
  );
  assert.equal((await doctor.ok.get(`/conversations/${thread.id}`)).unread, 2);
});

test("one person's clientId neither blocks nor reveals another's message", async () => {
  const [one, other] = [await addThread(practice), await addThread(practice)];
  const [{ clientId }] = await write(one.family, one.thread, 'Private');
  const frame = sendFrame(other.thread, 'Mine', { clientId });
  assert.equal((await deliver(await other.family.connect(), frame)).body, 'Mine');
});

test('both sides writing and reading at once leave one gapless order and true counts', async t => {
  const { doctor, family, thread } = await addThread(practice);
  const shared = practice.storage.variables.DATABASE_URL;
  const second = shared ? await startPractice({ storage: practice.storage }) : practice;
  if (shared) t.after(second.stop);
  const writers = [family, doctor, second.as(family.token), second.as(doctor.token)];
  const told = await Promise.all(
    writers.map(async (who, writer) => {
      const socket = await who.connect();
      const own = [];
      for (let count = 0; count < 60; count++) {
        own.push(await deliver(socket, sendFrame(thread, `${writer}.${count}`)));
        if (count % 7 === 0) await who.ok.post(`/conversations/${thread.id}/read`);
      }
      return own;
    }),
  );

  const stored = await wholeThread(family, thread);
  assert.deepEqual(
    stored.map(message => message.seq),
    Array.from({ length: 240 }, (_, index) => index + 1),
  );
  for (const message of told.flat()) assert.equal(stored[message.seq - 1].id, message.id);
  const times = stored.map(message => message.sentAt);
  assert.deepEqual(times, times.toSorted());
  for (const who of [family, doctor]) {
    const waiting = stored.filter(message => message.senderId !== who.id && !message.readAt);
    assert.equal((await who.ok.get(`/conversations/${thread.id}`)).unread, waiting.length);
  }
});

test('a message needs text or an image, and at most 2,000 characters', async () => {
  const { family, thread } = await addThread(practice);
  const socket = await family.connect();
  for (const blank of [' \n ', '\u200B', ' \u2060\uFE0F\u3164 ']) {
    assert.match((await refusalOf(socket, sendFrame(thread, blank))).message, /or add an image/);
  }
  assert.match((await refusalOf(socket, sendFrame(thread, 'a'.repeat(2001)))).message, /2000/);
  assert.equal((await deliver(socket, sendFrame(thread, 'a'.repeat(2000)))).seq, 1);
});

test('another family cannot write into a thread', async () => {
  const { doctor, thread } = await addThread(practice);
  const socket = await (await practice.addFamily()).connect();
  assert.equal((await refusalOf(socket, sendFrame(thread, 'Hello'))).code, 'forbidden');
  assert.deepEqual(await wholeThread(doctor, thread), []);
});

test('the time of writing is kept, but never lies after the sending', async () => {
  const { family, thread } = await addThread(practice);
  const socket = await family.connect();
  const writtenAt = '2027-03-01T03:00:00.000Z';
  assert.equal((await deliver(socket, sendFrame(thread, 'A', { writtenAt }))).writtenAt, writtenAt);
  const early = await deliver(
    socket,
    sendFrame(thread, 'B', { writtenAt: '2031-01-01T00:00:00Z' }),
  );
  assert.ok(early.writtenAt <= early.sentAt);
});

test('a doctor who has left gets nothing new, and what was stored stays confirmed', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const socket = await family.connect();
  const frame = sendFrame(thread, 'Before');
  const stored = await deliver(socket, frame);
  const { db } = practice.context;
  await db.updateTable('users').set({ active: false }).where('id', '=', doctor.id).execute();
  assert.match((await refusalOf(socket, sendFrame(thread, 'After'))).message, /front desk/);
  assert.deepEqual(await deliver(socket, frame), stored);
  assert.equal((await family.ok.get(`/conversations/${thread.id}`)).open, false);
});

test('an image is seen by the two sides of its thread alone', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const desk = await practice.addDesk({ clinic: doctor.clinic });
  const { fileKey } = await upload(family);
  const statusFor = async who => (await who.get(`/files/${fileKey}`)).status;
  assert.equal(await statusFor(doctor), 403);
  const frame = sendFrame(thread, undefined, { attachmentKey: fileKey });
  const message = await deliver(await family.connect(), frame);
  assert.deepEqual([message.body, message.attachmentKey], ['', fileKey]);
  assert.deepEqual(await Promise.all([family, doctor, desk].map(statusFor)), [200, 200, 403]);
});

test("only the sender's own file can be attached, and it may be a PDF", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const socket = await family.connect();
  const attach = ({ fileKey }) =>
    refusalOf(socket, sendFrame(thread, '', { attachmentKey: fileKey }));
  assert.equal((await attach(await upload(doctor))).code, 'forbidden');
  assert.deepEqual(await wholeThread(family, thread), []);

  const { fileKey: attachmentKey } = await upload(family, pdfOf());
  await deliver(socket, sendFrame(thread, '', { attachmentKey, attachmentName: 'School.pdf' }));
  const [{ attachmentMime, attachmentName }] = await wholeThread(doctor, thread);
  assert.deepEqual([attachmentMime, attachmentName], ['application/pdf', 'School.pdf']);
  assert.equal((await doctor.ok.get(`/files/${attachmentKey}`)).toString('latin1', 0, 4), '%PDF');
});

test("a message's file can be saved to that child's records by either side, and by nobody else", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const colleague = await practice.addDoctor();
  for (const who of [doctor, colleague]) {
    await practice.addAppointment({
      child: family.child,
      doctor: who,
      startsAt: who === doctor ? '2027-02-01T15:00Z' : '2027-02-02T15:00Z',
      status: 'completed',
    });
  }
  async function fileFrom(sender) {
    const { fileKey } = await upload(sender, pdfOf());
    await deliver(await sender.connect(), sendFrame(thread, '', { attachmentKey: fileKey }));
    return fileKey;
  }
  const save = (who, fileKey, child = family.child) =>
    who.post(`/children/${child.id}/records`, { kind: 'document', title: 'Form', fileKey });
  const [form, signed] = [await fileFrom(family), await fileFrom(doctor)];
  assert.equal((await save(colleague, form)).status, 403);
  assert.equal((await save(family, signed, await practice.addChild(family))).status, 403);
  assert.equal((await save(doctor, form)).status, 201);
  const { body: record } = await save(family, signed);
  assert.equal(record.fileMime, 'application/pdf');
  await family.ok.delete(`/records/${record.id}`);
  assert.equal((await family.get(`/files/${signed}`)).status, 200);
});
