import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { queueReminders } from '../notifications/reminders.js';
import { assertRefused } from '../testing/client.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import {
  act,
  actTogether,
  bookedFamily,
  familyOnTrip,
  MID_MORNING,
  namesInQueue,
  noticeKindsOf,
  queuedFamilies,
  runTurnJobs,
} from '../testing/queue.js';
import { queueDueSiblings } from './jobs.js';

const { practice, mailbox } = await startPracticeWithMail({ now: MID_MORNING });

let doctor, allergist, desk;
beforeEach(async () => {
  await practice.context.mail.sendDue();
  practice.clock.set(MID_MORNING);
  const clinic = await practice.addClinic();
  doctor = await practice.addDoctor({ clinic });
  allergist = await practice.addDoctor({ clinic });
  desk = await practice.addDesk({ clinic });
});

// Mail names children only to a confirmed address.
const CONFIRMED = { emailProvenAt: new Date(MID_MORNING) };
const tripOf = (...visits) => familyOnTrip(practice, visits, CONFIRMED);
const queueUp = (...names) => queuedFamilies(practice, { doctor, desk }, names);
const read = family =>
  Promise.all(family.appointments.map(({ id }) => family.ok.get(`/appointments/${id}`)));
const statusesOf = async family => (await read(family)).map(({ status }) => status);
const together = (family, action, fields) =>
  actTogether(family.ok, action, family.appointments, fields);

async function pass(minutes) {
  await practice.context.mail.sendDue();
  practice.clock.advance(minutes * MINUTE);
  await queueDueSiblings(practice.context);
  await runTurnJobs(practice.context);
}

async function mailsTo({ email }, subject) {
  await pass(0.1);
  await practice.context.mail.sendDue();
  return mailbox.mails.filter(mail => mail.to === email && subject.test(mail.subject));
}

test('siblings back to back join side by side once the first one’s check-in opens', async () => {
  const family = await tripOf(['Mia', doctor, 35], ['Leo', doctor, 50]);
  const fromLeosPage = () => actTogether(family, 'check-in', family.appointments.toReversed());
  assertRefused(await fromLeosPage(), 409, 'too_early');
  await pass(5);
  const [one, other] = await Promise.all([fromLeosPage(), fromLeosPage()]);
  assert.deepEqual([one.status, other.status].sort(), [200, 409]);
  assert.equal((one.body.child ?? other.body.child).fullName, 'Leo');
  assert.deepEqual(await namesInQueue(desk, doctor), ['Mia', 'Leo']);
});

test('by booked time, a late family’s children stay side by side', async () => {
  const { db } = practice.context;
  await db
    .updateTable('clinics')
    .set({ queueOrder: 'booked' })
    .where('id', '=', doctor.clinic.id)
    .execute();
  await act(
    desk,
    'check-in',
    (await bookedFamily(practice, doctor, 21, { name: 'Ada' })).appointment,
  );
  await together(await tripOf(['Mia', doctor, -10], ['Leo', doctor, 5]), 'check-in');
  assert.deepEqual(await namesInQueue(desk, doctor), ['Ada', 'Mia', 'Leo']);
});

test('any other sibling joins when its own check-in opens, also after the desk’s click', async () => {
  const family = await tripOf(['Mia', doctor, 10], ['Leo', allergist, 60]);
  await actTogether(desk.ok, 'check-in', family.appointments, { travelMinutes: 10 });
  assert.deepEqual(await statusesOf(family), ['checked_in', 'booked']);
  await together(family, 'arrive');
  await act(
    desk,
    'check-in',
    (await bookedFamily(practice, allergist, 30, { name: 'Ada' })).appointment,
  );
  await pass(29);
  assert.deepEqual(await namesInQueue(desk, allergist), ['Ada']);
  await pass(1);
  const [, { queue, joinsAt }] = await read(family);
  assert.deepEqual([queue.position, queue.away, joinsAt], [2, false, null]);
});

test('a check-in that is undone brings no sibling after it', async () => {
  for (const undone of [0, 1]) {
    const family = await tripOf(['Mia', doctor, 10], ['Leo', allergist, 60]);
    await together(family, 'check-in');
    await act(desk, 'undo-check-in', family.appointments[undone]);
    await pass(30);
    const [, leo] = await read(family);
    assert.deepEqual([leo.status, leo.joinsAt], ['booked', null]);
  }
});

test('a trip has one time to leave, one "Time to come in" and one "I’m here"', async () => {
  await queueUp('A', 'B', 'C');
  const ahead = await queuedFamilies(practice, { doctor: allergist, desk }, ['D', 'E']);
  const family = await tripOf(['Mia', doctor, -15], ['Leo', allergist, -15]);
  const onlyMias = await practice.addSecondGuardian(family.appointments[0].child, CONFIRMED);
  await together(family, 'check-in', { travelMinutes: 5 });
  const [mia, leo] = await read(family);
  assert.equal(mia.queue.comeInAt, leo.queue.comeInAt);
  assert.deepEqual(await noticeKindsOf(family), []);

  for (const { appointment } of ahead) await act(desk, 'undo-check-in', appointment);
  assert.ok((await read(family)).every(({ queue }) => queue.toldToComeIn));
  assert.deepEqual(await noticeKindsOf(family), ['come_in']);
  assert.equal((await mailsTo(family, /Time to come in/)).length, 1);
  const told = [await onlyMias.ok.get('/notices'), await mailsTo(onlyMias, /Time to come in/)];
  assert.deepEqual([told[0].items.length, told[1].length], [1, 1]);
  assert.doesNotMatch(JSON.stringify(told), /\bLeo\b/);

  await together(family, 'arrive');
  await together(family, 'arrive');
  assert.ok((await read(family)).every(({ queue }) => !queue.away));
  assert.deepEqual(await noticeKindsOf(family), ['next']);
});

test('a travel time can be corrected, also after it was time to come in', async () => {
  await queueUp('A', 'B', 'C');
  const family = await tripOf(['Mia', doctor, -29], ['Leo', doctor, -14]);
  await together(family, 'check-in', { travelMinutes: 45 });
  const told = await family.ok.get('/notices');
  assert.equal(told.items[0].kind, 'come_in');
  await together(family, 'wait-elsewhere', { travelMinutes: 60 });
  assert.deepEqual(await family.ok.get('/notices'), told);
  await together(family, 'wait-elsewhere', { travelMinutes: 5 });
  assert.ok(
    (await read(family)).every(({ queue }) => queue.travelMinutes === 5 && !queue.toldToComeIn),
  );
  assert.deepEqual(await noticeKindsOf(family), []);
});

test('a step is for all of the named visits or none, and only for one trip of the caller’s', async () => {
  const family = await tripOf(
    ['Mia', doctor, 0],
    ['Leo', doctor, 60],
    ['Zoe', doctor, 120],
    ['Max', doctor, 300],
  );
  const [mia, leo, zoe, max] = family.appointments;
  const { appointment: strangers } = await bookedFamily(practice, doctor, 16);
  assertRefused(await actTogether(family, 'check-in', [mia, strangers]), 403, 'forbidden');
  assertRefused(await actTogether(desk, 'check-in', [mia, strangers]), 400, 'invalid');
  assertRefused(await actTogether(family, 'check-in', [mia, max]), 400, 'invalid');
  await actTogether(family.ok, 'check-in', [mia, zoe]);
  await pass(90);
  assert.deepEqual(await statusesOf(family), ['checked_in', 'booked', 'checked_in', 'booked']);

  await act(doctor, 'start', mia);
  assertRefused(await actTogether(desk, 'cancel', [leo, mia]), 409, 'wrong_status');
  assert.deepEqual(await statusesOf(family), ['in_consult', 'booked', 'checked_in', 'booked']);
  await actTogether(desk.ok, 'cancel', [leo, zoe]);
  assert.deepEqual(await statusesOf(family), ['in_consult', 'cancelled', 'cancelled', 'booked']);
});

test('a trip has one reminder, which names only its reader’s children', async () => {
  const family = await tripOf(['Mia', doctor, 24 * 60 + 5], ['Leo', allergist, 24 * 60 + 45]);
  const onlyLeos = await practice.addSecondGuardian(family.appointments[1].child, CONFIRMED);
  for (const minutes of [10, 40]) {
    await pass(minutes);
    await queueReminders(practice.context);
  }
  const namesIn = async person =>
    (await mailsTo(person, /reminder/)).map(({ text }) => text.match(/\b(Mia|Leo)\b/g));
  assert.deepEqual(await namesIn(family), [['Mia', 'Leo']]);
  assert.deepEqual(await namesIn(onlyLeos), [['Leo']]);
});

test('a reminder does not name a child whom its reader has yet to accept', async () => {
  const family = await tripOf(['Mia', doctor, 24 * 60 + 5], ['Leo', doctor, 24 * 60 + 20]);
  const { childId } = family.appointments[1];
  await practice.context.db.deleteFrom('guardianships').where('childId', '=', childId).execute();
  await pass(30);
  await queueReminders(practice.context);
  const mails = await mailsTo(family, /reminder/);
  assert.equal(mails.length, 2);
  assert.deepEqual(
    mails.flatMap(({ text }) => text.match(/\b(Mia|Leo)\b/g) ?? []),
    ['Mia'],
  );
});

test('check-in stays open while the doctor is late, and a missed visit promises no time', async () => {
  const [first] = await queueUp('A');
  const family = await tripOf(['Mia', doctor, 20], ['Leo', doctor, 35]);
  const absent = await tripOf(['Zoe', doctor, 50]);
  await act(doctor, 'start', first.appointment);
  await pass(75);
  assert.deepEqual(await noticeKindsOf(family), ['late']);
  await together(family, 'check-in');

  await act(doctor, 'complete', first.appointment);
  await actTogether(desk.ok, 'cancel', family.appointments);
  await pass(25);
  const [{ checkInClosesAt }] = await read(absent);
  assert.equal(Math.round((Date.parse(checkInClosesAt) - Date.now()) / MINUTE), 5);
  await pass(7);
  assert.equal((await read(absent))[0].forecast, null);
  assertRefused(await actTogether(absent, 'check-in', absent.appointments), 403, 'staff_only');
});

test('a family whose trip is canceled never hears that its second child is next', async () => {
  const family = await tripOf(['Mia', doctor, 5], ['Leo', doctor, 20]);
  await together(family, 'check-in');
  const socket = await family.connect();
  await actTogether(desk.ok, 'cancel', family.appointments);
  await socket.next(
    'notice.new',
    ({ kind, childName }) => kind === 'cancelled' && childName === 'Leo',
  );
  const notices = socket.frames.filter(({ type }) => type === 'notice.new');
  assert.deepEqual([...new Set(notices.map(({ kind }) => kind))], ['cancelled']);
});
