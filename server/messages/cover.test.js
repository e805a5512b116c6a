import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { coverJob } from '../notifications/cover-news.js';
import { assertRefused } from '../testing/client.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { addThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
beforeEach(() => practice.clock.set(MONDAY_MORNING));

const itemsAt = async (who, path) => (await who.ok.get(path)).items;
const kindsFor = async who => (await itemsAt(who, '/notices')).map(({ kind }) => kind);

async function addLeave(days) {
  const made = await addThread(practice);
  const cover = await practice.addDoctor({ fullName: 'Dr. Lee' });
  const timeOff = { ...days, reason: 'Surgery', coverDoctorId: cover.id };
  await made.doctor.ok.post(`/doctors/${made.doctor.id}/blocked-dates`, timeOff);
  return { ...made, cover, path: `/conversations/${made.thread.id}` };
}

test("a cover answers under their own name from midnight to midnight, by the clinic's clock", async () => {
  const { family, thread, cover, path } = await addLeave({
    date: '2027-03-02',
    until: '2027-03-03',
  });
  await write(family, thread, 'Left from before');
  practice.clock.set('2027-03-02T04:59:00Z');
  assertRefused(await cover.get(path), 403, 'forbidden');
  assert.equal((await family.ok.get(path)).away, null);

  practice.clock.set('2027-03-02T05:00:00Z');
  const away = { until: '2027-03-03', cover: { id: cover.id, fullName: 'Dr. Lee' } };
  assert.deepEqual((await family.ok.get(path)).away, away);
  assert.deepEqual((await itemsAt(family, '/conversations/recipients'))[0].away, away);
  const atCover = await cover.connect();
  await write(family, thread, 'A fever');
  assert.equal((await atCover.next('message.new')).message.body, 'A fever');
  assert.equal((await write(cover, thread, 'How high?'))[0].senderName, 'Dr. Lee');
  await write(family, thread, '39.5');

  practice.clock.set('2027-03-04T04:59:00Z');
  assert.deepEqual(await kindsFor(cover), ['message']);
  practice.clock.set('2027-03-04T05:00:00Z');
  assertRefused(await cover.get(`${path}/messages`), 403, 'forbidden');
  assert.deepEqual([await itemsAt(cover, '/conversations'), await kindsFor(cover)], [[], []]);
});

test("a cover's lists merge both inboxes, and the family sees that its thread was shown", async () => {
  const { doctor, family, thread, cover } = await addLeave({ date: '2027-03-01' });
  const own = await addThread(practice, { doctor: cover });
  const later = await addThread(practice, { doctor });
  for (const made of [{ family, thread }, own, later]) {
    await write(made.family, made.thread, 'Hello');
    practice.clock.advance(MINUTE);
  }
  const openingsPath = `/children/${family.child.id}/chart-openings`;
  const ownOnly = await itemsAt(cover, '/conversations?needsReply=true&own=true');
  assert.deepEqual(
    [ownOnly.map(({ id }) => id), await itemsAt(family, openingsPath)],
    [[own.thread.id], []],
  );

  const inOrder = [thread.id, own.thread.id, later.thread.id];
  for (const [filter, expected] of [
    ['needsReply=true', inOrder],
    ['', inOrder.toReversed()],
  ]) {
    const first = await cover.ok.get(`/conversations?${filter}&limit=2`);
    const rest = await itemsAt(cover, `/conversations?${filter}&cursor=${first.next}`);
    assert.deepEqual(
      [...first.items, ...rest].map(({ id }) => id),
      expected,
    );
  }
  assert.deepEqual(await cover.ok.get('/conversations/needs-reply'), { total: 3 });

  const openings = await itemsAt(family, openingsPath);
  assert.deepEqual(
    openings.map(opening => [opening.doctor.fullName, opening.coveredFor]),
    [['Dr. Lee', doctor.fullName]],
  );
});

test('cover holds from the weekend before a leave, with news of what waits, until it ends', async () => {
  const { family, thread, cover, path } = await addLeave({ date: '2027-03-08' });
  await write(family, thread, 'Left from Monday');
  assert.deepEqual(await kindsFor(cover), []);

  practice.clock.set('2027-03-06T05:00:00Z');
  await coverJob.run(practice.context);
  assert.equal((await family.ok.get(path)).away.cover.id, cover.id);
  assert.equal((await cover.ok.get(path)).id, thread.id);
  const [notice] = await itemsAt(cover, '/notices');
  assert.equal(notice.conversationId, thread.id);
  await cover.ok.delete(`/notices/${notice.id}`);
  await coverJob.run(practice.context);
  assert.deepEqual(await kindsFor(cover), []);
  await write(family, thread, 'A fever');
  assert.deepEqual(await kindsFor(cover), ['message']);

  const atCover = await cover.connect();
  practice.clock.set('2027-03-09T05:00:00Z');
  await coverJob.run(practice.context);
  await atCover.next('stale', ({ keys }) => keys.join() === 'conversations,messages');
  assertRefused(await cover.get(path), 403, 'forbidden');
});

test("a doctor and their cover see the child's allergies, medications and last shared weight", async () => {
  const { doctor, family, cover, path } = await addLeave({ date: '2027-03-01' });
  const { child } = family;
  await practice.addAppointment({ child, doctor, startsAt: '2027-02-01T15:00Z' });
  await family.ok.patch(`/children/${child.id}`, { allergies: ['Egg'], medicines: ['Iron'] });
  const note = (occurredOn, vitals, more) =>
    doctor.ok.post(`/children/${child.id}/records`, {
      kind: 'visit_note',
      title: 'Visit',
      occurredOn,
      vitals,
      ...more,
    });
  await note('2027-02-02', { weightKg: 20.5 });
  await note('2027-02-01', { weightKg: 19 });
  await note('2027-02-03', { tempC: 38 });
  await note('2027-02-04', { weightKg: 17 }, { keptFromFamily: true });
  await doctor.ok.delete(`/records/${(await note('2027-02-05', { weightKg: 40 })).id}`);
  for (const reader of [doctor, cover]) {
    assert.deepEqual((await reader.ok.get(path)).careFacts, {
      allergies: ['Egg'],
      noKnownAllergies: false,
      medicines: ['Iron'],
      lastWeight: { kg: 20.5, date: '2027-02-02' },
    });
  }
});

test('taking the leave back ends the cover at once', async () => {
  const { doctor, family, thread, cover, path } = await addLeave({ date: '2027-03-01' });
  await write(family, thread, 'A fever');
  await doctor.ok.delete(`/doctors/${doctor.id}/blocked-dates/2027-03-01`);
  assertRefused(await cover.get(path), 403, 'forbidden');
  assert.deepEqual([await kindsFor(cover), await kindsFor(doctor)], [[], ['message']]);
});

test("a leave that is cut short takes the cover's notices with it", async () => {
  const leave = { date: '2027-03-01', until: '2027-03-02' };
  const { doctor, family, thread, cover } = await addLeave(leave);
  await write(family, thread, 'A fever');
  await doctor.ok.delete(`/doctors/${doctor.id}/blocked-dates/2027-03-02`);
  assert.deepEqual(await kindsFor(cover), ['message']);
  practice.clock.set('2027-03-02T05:00:00Z');
  assert.deepEqual(await kindsFor(cover), []);
});

test('switching the absent doctor off ends the cover, who could answer nothing more', async () => {
  const { doctor, family, thread, cover, path } = await addLeave({ date: '2027-03-01' });
  await write(family, thread, 'A fever');
  await (await practice.addAdmin()).ok.patch(`/admin/users/${doctor.id}`, { active: false });
  assertRefused(await cover.get(path), 403, 'forbidden');
  assert.deepEqual(await cover.ok.get('/conversations/needs-reply'), { total: 0 });
  assert.deepEqual([await kindsFor(cover), await kindsFor(family)], [[], ['unanswered']]);
});

test('a family is not promised a cover who is away too', async () => {
  const { family, cover, path } = await addLeave({ date: '2027-03-01', until: '2027-03-02' });
  await cover.ok.post(`/doctors/${cover.id}/blocked-dates`, { date: '2027-03-01' });
  assert.deepEqual((await family.ok.get(path)).away, { until: '2027-03-02', cover: null });
  practice.clock.set('2027-03-02T15:00:00Z');
  assert.equal((await family.ok.get(path)).away.cover.id, cover.id);
});

test('a family whose doctor is switched off before answering is told, and can ask a colleague', async () => {
  const clinic = await practice.addClinic();
  const [doctor, colleague] = [
    await practice.addDoctor({ clinic }),
    await practice.addDoctor({ clinic }),
  ];
  const [waiting, thankful] = [
    await addThread(practice, { doctor }),
    await addThread(practice, { doctor }),
  ];
  for (const { family, thread } of [waiting, thankful]) await write(family, thread, 'Hello');
  await doctor.ok.post(`/conversations/${thankful.thread.id}/done`);
  const admin = await practice.addAdmin();
  const pair = { childId: waiting.family.child.id, doctorId: colleague.id };
  assertRefused(await waiting.family.post('/conversations', pair), 403, 'forbidden');

  await admin.ok.patch(`/admin/users/${doctor.id}`, { active: false });
  assert.deepEqual(
    [await kindsFor(waiting.family), await kindsFor(thankful.family)],
    [['unanswered'], []],
  );
  const [listed] = await itemsAt(waiting.family, '/conversations');
  assert.deepEqual([listed.open, Boolean(listed.waitingSince)], [false, true]);
  const offered = await itemsAt(waiting.family, '/conversations/recipients');
  assert.deepEqual(
    offered.flatMap(({ doctorId }) => doctorId ?? []),
    [colleague.id],
  );
  await waiting.family.ok.post('/conversations', pair);

  await admin.ok.patch(`/admin/users/${doctor.id}`, { active: true });
  assert.deepEqual(await kindsFor(waiting.family), []);
});
