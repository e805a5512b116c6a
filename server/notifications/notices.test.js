import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { addThread, write } from '../testing/threads.js';
import { startPractice } from '../testing/practice.js';
import { booked, cancel, move } from '../testing/appointment-changes.js';

const practice = await startPractice();
after(practice.stop);
const desk = await practice.addDesk();

const TUESDAY = '2027-03-02T14:00:00.000Z';
const WEDNESDAY = '2027-03-03T15:00:00.000Z';
const noticesOf = async family => (await family.ok.get('/notices')).items;

async function addBooking() {
  const family = await practice.addFamily();
  return { family, appointment: await booked(family, await practice.addDoctor(), TUESDAY) };
}

test("the clinic's move waits for the family until it is dismissed", async () => {
  const { family, appointment } = await addBooking();
  assert.deepEqual(await noticesOf(family), []);
  await move(desk, appointment, WEDNESDAY);
  const [{ id, createdAt, ...notice }] = await noticesOf(family);
  assert.ok(createdAt);
  assert.deepEqual(notice, {
    kind: 'moved',
    appointmentId: appointment.id,
    childId: family.child.id,
    title: 'The clinic moved the visit for Mia Rivera',
    text: 'It is now on Wed, Mar 3, 2027 at 10:00 AM (New York time), instead of Tue, Mar 2, 2027 at 9:00 AM.',
    path: `/app/appointments/${appointment.id}`,
    toggle: 'visits',
    seen: false,
    previousStartsAt: TUESDAY,
    startsAt: WEDNESDAY,
    timezone: 'America/New_York',
    childName: 'Mia Rivera',
    doctorName: 'Dr. Amara Okafor',
  });

  const other = await practice.addFamily();
  assert.deepEqual(await noticesOf(other), []);
  assertRefused(await other.delete(`/notices/${id}`), 403, 'forbidden');
  await family.ok.delete(`/notices/${id}`);
  await family.ok.delete(`/notices/${id}`);
  assert.deepEqual(await noticesOf(family), []);
});

test('a second change replaces the first, and dismissing the first does not hide it', async () => {
  const { family, appointment } = await addBooking();
  const moved = await move(desk, appointment, WEDNESDAY);
  const [first] = await noticesOf(family);
  const socket = await family.connect();
  await cancel(desk, moved);
  await socket.next('stale', ({ keys }) => keys.flat().includes('notices'));
  await socket.next('notice.new', ({ kind }) => kind === 'cancelled');
  await family.ok.delete(`/notices/${first.id}`);
  const left = (await noticesOf(family)).map(notice => [notice.kind, notice.previousStartsAt]);
  assert.deepEqual(left, [['cancelled', TUESDAY]]);
});

test("the family's own change raises no notice and ends an earlier one", async () => {
  const { family, appointment } = await addBooking();
  await cancel(family, await move(desk, appointment, WEDNESDAY));
  assert.deepEqual(await noticesOf(family), []);
});

test('a message is a notice for the other side until it is read, whoever at the desk reads it', async () => {
  const { family } = await addThread(practice);
  const colleague = await practice.addDesk();
  const pair = { childId: family.child.id, clinicId: desk.clinic.id };
  const thread = await family.ok.post('/conversations', pair);
  const socket = await colleague.connect();
  await write(family, thread, 'A rash', 'And a fever');
  const [notice, ...others] = await noticesOf(colleague);
  const { type, ...frame } = await socket.next('notice.new', ({ id }) => id === notice.id);
  assert.deepEqual([frame, others, await noticesOf(family)], [notice, [], []]);
  assert.deepEqual(
    [notice.kind, notice.conversationId, notice.title],
    ['message', thread.id, 'A new message about Mia Rivera'],
  );
  await desk.ok.post(`/conversations/${thread.id}/read`, { upToSeq: 1 });
  assert.equal((await noticesOf(colleague)).length, 1);
  await desk.ok.post(`/conversations/${thread.id}/read`, {});
  assert.deepEqual(await noticesOf(colleague), []);
});

test("a record's notice goes when the doctor withdraws the entry", async () => {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  await booked(family, doctor, TUESDAY);
  const note = { kind: 'visit_note', title: 'Otitis', body: 'Left ear' };
  const record = await doctor.ok.post(`/children/${family.child.id}/records`, note);
  const notices = await noticesOf(family);
  assert.deepEqual(
    notices.map(({ kind, recordId }) => [kind, recordId]),
    [['record', record.id]],
  );
  assert.doesNotMatch(JSON.stringify(notices), /Otitis|Left ear/);
  await doctor.ok.delete(`/records/${record.id}`);
  assert.deepEqual(await noticesOf(family), []);
});

test('a device is stored once, follows its last user, and goes on sign-out', async () => {
  const [first, second] = [await practice.addGuardian(), await practice.addGuardian()];
  const stored = () =>
    practice.context.db.selectFrom('devices').select(['userId', 'pushToken']).execute();
  const register = (person, pushToken) =>
    person.ok.post('/devices', { pushToken, platform: 'ios' });

  await register(first, 'old');
  const device = await register(first, 'new');
  assert.deepEqual(device, { id: device.id, userId: first.id, pushToken: 'new', platform: 'ios' });
  assert.deepEqual(await register(first, 'new'), device);
  await register(second, 'new');
  assert.deepEqual(await stored(), [{ userId: second.id, pushToken: 'new' }]);
  await second.ok.post('/auth/logout');
  assert.deepEqual(await stored(), []);
  assertRefused(await first.post('/devices', { platform: 'ios' }), 400, 'invalid');
});
