import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { addThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const change = (table, id, columns) =>
  practice.context.db.updateTable(table).set(columns).where('id', '=', id).execute();

test('a child and a doctor have one conversation, also when it is opened many times at once', async () => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  await practice.addAppointment({ child: family.child, doctor, startsAt: MONDAY_MORNING });
  const pair = { childId: family.child.id, doctorId: doctor.id };
  const openers = [family, doctor, family, doctor, family, doctor];
  const opened = await Promise.all(openers.map(who => who.ok.post('/conversations', pair)));
  assert.equal(new Set(opened.map(thread => thread.id)).size, 1);
  const { unread, lastMessageAt, clinic } = opened[0];
  assert.deepEqual([unread, lastMessageAt, clinic.phone], [0, null, '+12125550100']);
});

test("a doctor gains no access to a stranger's child by opening a thread", async () => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const pair = { childId: family.child.id, doctorId: doctor.id };
  assertRefused(await doctor.post('/conversations', pair), 403, 'forbidden');
  assertRefused(await doctor.get(`/children/${family.child.id}`), 403, 'forbidden');
});

test("nobody opens a thread in another's name", async () => {
  const { doctor, family } = await addThread(practice);
  const [colleague, desk] = [await practice.addDoctor(), await practice.addDesk()];
  await practice.addAppointment({
    child: family.child,
    doctor: colleague,
    startsAt: MONDAY_MORNING,
  });
  const farDesk = await practice.addDesk({ clinic: await practice.addClinic() });
  const otherFamily = await practice.addFamily();
  const withDoctor = { childId: family.child.id, doctorId: doctor.id };
  const withDesk = { childId: family.child.id, clinicId: desk.clinic.id };
  for (const who of [colleague, desk, otherFamily]) {
    assertRefused(await who.post('/conversations', withDoctor), 403, 'forbidden');
  }
  for (const who of [doctor, farDesk, otherFamily]) {
    assertRefused(await who.post('/conversations', withDesk), 403, 'forbidden');
  }
  assertRefused(
    await family.post('/conversations', { ...withDoctor, ...withDesk }),
    400,
    'invalid',
  );
});

test('a guardian can write to exactly the listed recipients', async () => {
  const [primary, visited, unknown, gone] = await Promise.all(
    ['Dr. Z', 'Dr. V', 'Dr. U', 'Dr. G'].map(fullName => practice.addDoctor({ fullName })),
  );
  const family = await practice.addFamily({ child: { primaryDoctorId: primary.id } });
  for (const doctor of [visited, gone]) {
    await practice.addAppointment({ child: family.child, doctor, startsAt: MONDAY_MORNING });
  }
  await change('users', gone.id, { active: false });

  const { items } = await family.ok.get('/conversations/recipients');
  assert.deepEqual(
    items.flatMap(item => item.doctor?.fullName ?? []),
    ['Dr. Z', 'Dr. V'],
  );
  assert.ok(items.some(item => item.clinicId === primary.clinic.id));
  for (const { childId, doctorId, clinicId } of items) {
    await family.ok.post('/conversations', { childId, doctorId, clinicId });
  }
  const open = doctor =>
    family.post('/conversations', { childId: family.child.id, doctorId: doctor.id });
  assert.match(assertRefused(await open(unknown), 403, 'forbidden').message, /primary doctor/);
  assertRefused(await open(gone), 409, 'wrong_status');
});

test("a doctor's thread and a desk's are each closed to the other, on sockets too", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const desk = await practice.addDesk({ clinic: doctor.clinic });
  const deskThread = await desk.ok.post('/conversations', {
    childId: family.child.id,
    clinicId: desk.clinic.id,
  });
  const [atDesk, atDoctor] = [await desk.connect(), await doctor.connect()];
  await write(family, thread, 'A rash');
  await write(family, deskThread, 'A form');
  await write(family, thread, 'It itches');

  const nextBody = async socket => (await socket.next('message.new')).message.body;
  assert.equal(await nextBody(atDesk), 'A form');
  assert.deepEqual([await nextBody(atDoctor), await nextBody(atDoctor)], ['A rash', 'It itches']);
  for (const [who, { id }] of [
    [desk, thread],
    [doctor, deskThread],
  ]) {
    assertRefused(await who.get(`/conversations/${id}`), 403, 'forbidden');
    assertRefused(await who.get(`/conversations/${id}/messages`), 403, 'forbidden');
    assertRefused(await who.post(`/conversations/${id}/read`), 403, 'forbidden');
    assert.ok((await who.ok.get('/conversations')).items.every(item => item.id !== id));
  }
});

test('an inbox is paged, latest first, with empty threads last', async () => {
  const doctor = await practice.addDoctor();
  const made = [];
  for (let count = 0; count < 5; count++) made.push(await addThread(practice, { doctor }));
  for (const index of [1, 3, 0, 4]) {
    practice.clock.advance(1000);
    await write(made[index].family, made[index].thread, `From\n${index}`);
  }
  const first = await doctor.ok.get('/conversations?limit=3');
  const second = await doctor.ok.get(`/conversations?limit=3&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(item => item.lastMessage?.preview),
    ['From 4', 'From 0', 'From 3', 'From 1', undefined],
  );
  assert.equal(second.next, undefined);

  await doctor.ok.post(`/conversations/${made[0].thread.id}/read`);
  assert.equal((await doctor.ok.get('/conversations?unread=true')).items.length, 3);
  assert.deepEqual(await doctor.ok.get('/conversations/unread'), { total: 3 });
});

test("a deleted child's thread is gone from every list and count", async () => {
  const { doctor, family, thread } = await addThread(practice);
  await write(family, thread, 'Hello');
  await change('children', family.child.id, { deletedAt: new Date(Date.now()) });
  assertRefused(await doctor.get(`/conversations/${thread.id}/messages`), 404, 'not_found');
  assert.deepEqual((await doctor.ok.get('/conversations')).items, []);
  assert.deepEqual(await doctor.ok.get('/conversations/unread'), { total: 0 });
});
