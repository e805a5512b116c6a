import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startPractice } from '../testing/practice.js';
import { addThread, wholeThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const bodies = page => page.items.map(message => message.body).join('');

test('paging back repeats and skips nothing while new messages arrive', async () => {
  const { doctor, family, thread } = await addThread(practice);
  await write(family, thread, ...'abcde');
  const page = query => doctor.ok.get(`/conversations/${thread.id}/messages?limit=2&${query}`);
  const first = await page('');
  await write(doctor, thread, 'f');
  const second = await page(`cursor=${first.next}`);
  const third = await page(`cursor=${second.next}`);
  assert.deepEqual([first, second, third].map(bodies), ['ed', 'cb', 'a']);
  assert.equal(third.next, undefined);
  assert.equal(bodies(await page('before=4')), 'cb');
});

test('only what was seen is marked as read, and the sender is told', async () => {
  const { doctor, family, thread } = await addThread(practice);
  await write(family, thread, 'a', 'b');
  await write(doctor, thread, 'c');
  await write(family, thread, 'd');
  const atFamily = await family.connect();
  const path = `/conversations/${thread.id}`;
  assert.equal((await doctor.post(`${path}/read`, { upToSeq: 3 })).status, 204);

  const { conversationId, readerId, readAt } = await atFamily.next('message.read');
  assert.deepEqual([conversationId, readerId], [thread.id, doctor.id]);
  const marks = (await wholeThread(family, thread)).map(message => message.readAt);
  assert.deepEqual(marks, [readAt, readAt, null, null]);
  assert.equal((await family.ok.get(`${path}/messages`)).theyReadUpTo, 3);
  assert.equal((await doctor.ok.get(path)).unread, 1);
  assert.equal((await family.ok.get(path)).unread, 1);
});

test('a mark past the end does not cover messages that come later', async () => {
  const { doctor, family, thread } = await addThread(practice);
  const path = `/conversations/${thread.id}`;
  await write(family, thread, 'a');
  await doctor.ok.post(`${path}/read`, { upToSeq: 500 });
  await write(family, thread, 'b');
  assert.deepEqual(await doctor.ok.get('/conversations/unread'), { total: 1 });
  await doctor.ok.post(`${path}/read`);
  assert.deepEqual(await doctor.ok.get('/conversations/unread'), { total: 0 });
});

test('a desk reads and answers as one', async () => {
  const clinic = await practice.addClinic();
  const sam = await practice.addDesk({ clinic });
  const kim = await practice.addDesk({ clinic, fullName: 'Kim Osei' });
  const family = await practice.addFamily();
  const pair = { childId: family.child.id, clinicId: clinic.id };
  const thread = await family.ok.post('/conversations', pair);
  await write(family, thread, 'Is there parking?');
  await kim.ok.post(`/conversations/${thread.id}/read`);
  const [answer] = await write(kim, thread, 'Behind the building.');
  assert.deepEqual([answer.senderName, answer.fromFamily], ['Kim Osei', false]);
  assert.deepEqual(await sam.ok.get('/conversations/unread'), { total: 0 });
  assert.deepEqual(await family.ok.get('/conversations/unread'), { total: 1 });
});

test("each guardian reads for themselves, and a co-guardian's message is unread too", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const path = `/conversations/${thread.id}`;
  await write(doctor, thread, 'Read before Robin came');
  await family.ok.post(`${path}/read`);
  const robin = await practice.addSecondGuardian(family.child);
  const unread = () =>
    Promise.all([family, robin].map(async who => (await who.ok.get(path)).unread));
  assert.deepEqual(await unread(), [0, 0]);

  await write(family, thread, 'A fever');
  await write(doctor, thread, 'How high?');
  assert.deepEqual(await unread(), [1, 2]);
  await family.ok.post(`${path}/read`);
  assert.deepEqual(await unread(), [0, 2]);
  assert.deepEqual(await robin.ok.get('/conversations/unread'), { total: 2 });
  assert.equal((await robin.ok.get(`${path}/messages`)).readUpTo, 1);
  assert.equal((await doctor.ok.get(`${path}/messages`)).theyReadUpTo, 3);
  const notices = who => who.ok.get('/notices').then(({ items }) => items.map(({ kind }) => kind));
  assert.deepEqual([await notices(family), await notices(robin)], [[], ['message']]);

  await robin.ok.post(`${path}/read`, { upToSeq: 2 });
  assert.deepEqual(await unread(), [0, 1]);
  await robin.ok.post(`${path}/read`);
  assert.deepEqual([await unread(), await notices(robin)], [[0, 0], []]);
  assert.equal((await doctor.ok.get(path)).unread, 1);
});
