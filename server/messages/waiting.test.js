import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { isWaiting } from '../../rules/messages.js';
import { assertRefused } from '../testing/client.js';
import { upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { addThread, deliver, sendFrame, wholeThread } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const desk = await practice.addDesk();

async function send(person, thread, body, fields) {
  practice.clock.advance(MINUTE);
  const socket = await person.connect();
  const message = await deliver(socket, sendFrame(thread, body, fields));
  socket.close();
  return message;
}

const waitingSince = async (person, { id }) =>
  (await person.ok.get(`/conversations/${id}`)).waitingSince;
const kindsFor = async person => (await person.ok.get('/notices')).items.map(({ kind }) => kind);
const passOn = (person, { id }, body) => person.post(`/conversations/${id}/pass-on`, body);

async function addThreads() {
  const made = await addThread(practice);
  const pair = { childId: made.family.child.id, clinicId: desk.clinicId };
  return { ...made, deskThread: await made.family.ok.post('/conversations', pair) };
}

test('a reply answers only what its writer saw, and its repeat answers nothing more', async () => {
  const { doctor, family, thread } = await addThread(practice);
  await send(family, thread, 'May she swim?');
  const urgent = await send(family, thread, 'Her lips are swelling');
  const { clientId } = await send(doctor, thread, 'Yes, that is fine', { upToSeq: 1 });
  assert.equal(await waitingSince(doctor, thread), urgent.sentAt);
  await send(doctor, thread, 'Yes, that is fine', { clientId });
  const { items } = await doctor.ok.get('/conversations?needsReply=true');
  assert.deepEqual(
    items.map(({ lastMessage }) => lastMessage.preview),
    [urgent.body],
  );

  await doctor.ok.post(`/conversations/${thread.id}/done`, { upToSeq: urgent.seq });
  await send(doctor, thread, 'Written hours ago', { upToSeq: 0 });
  assert.equal(await waitingSince(doctor, thread), null);
});

test('a question that races a reply still needs one', async () => {
  const { doctor, family, thread } = await addThread(practice);
  for (let round = 0; round < 8; round++) {
    const [question] = await Promise.all([
      send(family, thread, 'And this?'),
      send(doctor, thread, 'Yes', { upToSeq: round * 2 }),
    ]);
    assert.equal(await waitingSince(doctor, thread), question.sentAt);
  }
});

test("a reply written before a merge does not answer the other thread's question", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const double = await practice.addChild(family, { primaryDoctorId: doctor.id });
  const other = await family.ok.post('/conversations', { childId: double.id, doctorId: doctor.id });
  const urgent = await send(family, other, 'Her lips are swelling');
  await send(family, thread, 'May she swim?');
  const { approvalId } = await desk.ok.post(`/children/${double.id}/merge`, {
    intoChildId: family.child.id,
  });
  if (approvalId) await (await practice.addAdmin()).ok.post(`/approvals/${approvalId}/approve`);
  await send(doctor, thread, 'Yes, that is fine', { upToSeq: 1 });
  assert.equal(await waitingSince(doctor, thread), urgent.sentAt);
  await send(doctor, thread, 'Call 911', { upToSeq: 2 });
  assert.equal(await waitingSince(doctor, thread), null);
});

test("a Done from before a merge does not clear the other thread's question", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const double = await practice.addChild(family, { primaryDoctorId: doctor.id });
  const other = await family.ok.post('/conversations', { childId: double.id, doctorId: doctor.id });
  await send(family, other, 'Her lips are swelling');
  await send(family, thread, 'Thanks');
  await send(doctor, thread, 'Written hours ago', { upToSeq: 0 });
  const { approvalId } = await desk.ok.post(`/children/${double.id}/merge`, {
    intoChildId: family.child.id,
  });
  if (approvalId) await (await practice.addAdmin()).ok.post(`/approvals/${approvalId}/approve`);
  const path = `/conversations/${thread.id}`;
  assertRefused(await doctor.post(`${path}/done`, { upToSeq: 2 }), 409, 'wrong_status');
  await doctor.ok.post(`${path}/read`, { upToSeq: 2 });
  await doctor.ok.post(`${path}/done`, { upToSeq: 2 });
  assert.equal(await waitingSince(doctor, thread), null);
});

test('a pass-on from before a merge copies no other message', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const double = await practice.addChild(family, { primaryDoctorId: doctor.id });
  const other = await family.ok.post('/conversations', { childId: double.id, doctorId: doctor.id });
  await send(family, other, 'For the doctor only');
  const parking = await send(family, thread, 'Where do we park?');
  const { approvalId } = await desk.ok.post(`/children/${double.id}/merge`, {
    intoChildId: family.child.id,
  });
  if (approvalId) await (await practice.addAdmin()).ok.post(`/approvals/${approvalId}/approve`);

  const byNumber = { clinicId: desk.clinicId, seqs: [1] };
  const withIds = { ...byNumber, messageIds: [parking.id] };
  assertRefused(await passOn(doctor, other, byNumber), 409, 'changed');
  assertRefused(await passOn(doctor, thread, byNumber), 409, 'changed');
  await doctor.ok.post(`/conversations/${thread.id}/read`, { upToSeq: 2 });
  assertRefused(await passOn(doctor, thread, withIds), 409, 'changed');

  const { body: into } = await passOn(doctor, thread, { ...withIds, seqs: [2] });
  const { items } = await desk.ok.get(`/conversations/${into.id}/messages`);
  assert.deepEqual(
    items.map(({ body }) => body),
    [parking.body],
  );
});

test('Undo brings back only what the last Done cleared', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const done = `/conversations/${thread.id}/done`;
  await send(family, thread, 'Thanks');
  await doctor.ok.post(done);
  const question = await send(family, thread, 'How much?');
  await doctor.ok.post(done);
  await doctor.ok.delete(done);
  await send(doctor, thread, 'Written hours ago', { upToSeq: 0 });
  assert.equal(await waitingSince(doctor, thread), question.sentAt);
});

test('the desk passes a question on once, with its file and its waiting time', async () => {
  const { doctor, family, thread, deskThread } = await addThreads();
  const attachmentKey = (await upload(family)).fileKey;
  const rash = await send(family, deskThread, 'Is this rash bad?', { attachmentKey });
  const parking = await send(family, deskThread, 'Where do we park?');
  const pass = () => passOn(desk, deskThread, { doctorId: doctor.id, seqs: [1, 1] });
  for (const { body } of await Promise.all([pass(), pass()]))
    assert.deepEqual(body, { id: thread.id });

  assert.deepEqual(
    (await wholeThread(doctor, thread)).map(one => [
      one.body,
      one.senderId,
      one.passedByName,
      one.writtenAt,
    ]),
    [[rash.body, family.id, desk.fullName, rash.sentAt]],
  );
  await doctor.ok.get(`/files/${attachmentKey}`);
  assert.equal(await waitingSince(doctor, thread), rash.sentAt);
  assert.equal(await waitingSince(desk, deskThread), parking.sentAt);
  assert.deepEqual(
    (await wholeThread(family, deskThread)).map(({ passedTo }) => passedTo?.doctorName),
    [doctor.fullName, undefined],
  );
  assert.deepEqual([await kindsFor(doctor), await kindsFor(family)], [['message'], ['passed_on']]);
  assertRefused(await desk.get(`/conversations/${thread.id}`), 403, 'forbidden');
  assertRefused(await doctor.get(`/conversations/${deskThread.id}`), 403, 'forbidden');

  await passOn(doctor, thread, { clinicId: desk.clinicId, seqs: [1] });
  assert.deepEqual(
    [await waitingSince(doctor, thread), await waitingSince(desk, deskThread)],
    [null, rash.sentAt],
  );
});

test("only the family's messages are passed, only to the child's doctors, and to one of them", async () => {
  const { doctor, family, deskThread } = await addThreads();
  const other = await practice.addDoctor();
  await send(family, deskThread, 'Is this rash bad?');
  await send(desk, deskThread, 'I will ask');
  const pass = ({ id }, seqs) => passOn(desk, deskThread, { doctorId: id, seqs });
  assertRefused(await pass(other, [1]), 403, 'forbidden');
  for (const seqs of [[], [1, 2], [3]]) assertRefused(await pass(doctor, seqs), 400, 'invalid');
  assert.equal((await pass(doctor, [1])).status, 200);
  await practice.addAppointment({
    child: family.child,
    doctor: other,
    startsAt: '2027-02-01T15:00Z',
  });
  assertRefused(await pass(other, [1]), 409, 'wrong_status');
});

test('a group of photos gives one notice, which stands until the last is read', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const noticeIds = new Set();
  for (const body of ['Her arm', '', '']) {
    await send(family, thread, body, { attachmentKey: (await upload(family)).fileKey });
    for (const { id } of (await doctor.ok.get('/notices')).items) noticeIds.add(id);
  }
  assert.equal(noticeIds.size, 1);
  await doctor.ok.post(`/conversations/${thread.id}/read`, { upToSeq: 2 });
  assert.deepEqual(await kindsFor(doctor), ['message']);
  await doctor.ok.post(`/conversations/${thread.id}/read`, { upToSeq: 3 });
  assert.deepEqual(await kindsFor(doctor), []);
});

test('a question that is passed on does not make answered ones wait again', async () => {
  const { doctor, family, thread, deskThread } = await addThreads();
  const rash = await send(family, deskThread, 'Is this rash bad?');
  await send(family, thread, 'May she swim?');
  await send(doctor, thread, 'Yes');
  await passOn(desk, deskThread, { doctorId: doctor.id, seqs: [rash.seq] });
  await send(doctor, thread, 'In a pool, too', { upToSeq: 2 });
  const conversation = await doctor.ok.get(`/conversations/${thread.id}`);
  const waiting = (await wholeThread(doctor, thread)).filter(one => isWaiting(one, conversation));
  assert.deepEqual(
    waiting.map(({ body }) => body),
    [rash.body],
  );
});
