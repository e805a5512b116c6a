import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { queueDueCalls } from '../queue/jobs.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';
import {
  act,
  bookedFamily,
  MID_MORNING,
  namesInQueue,
  noticeKindsOf,
  queuedFamilies,
} from '../testing/queue.js';
import { cancelFamilyAppointments } from './steps.js';

const practice = await startPractice({ now: MID_MORNING });
after(practice.stop);

let doctor, desk;
beforeEach(async () => {
  practice.clock.set(MID_MORNING);
  [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
});

const booked = (minutes, columns) => bookedFamily(practice, doctor, minutes, columns);
const attempt = (person, action, appointment) =>
  person.post(`/appointments/${appointment.id}/${action}`);
const unscheduled = (person, { child }, type) =>
  person.post('/appointments/unscheduled', { childId: child.id, doctorId: doctor.id, type });
const openThread = family =>
  family.ok.post('/conversations', { childId: family.child.id, doctorId: doctor.id });

test('a guardian cancels until two hours before; after that only the desk does', async () => {
  const [early, late] = [await booked(180), await booked(90)];
  const cancelled = await act(early, 'cancel', early.appointment);
  assert.deepEqual([cancelled.status, Boolean(cancelled.cancelledAt)], ['cancelled', true]);
  assertRefused(await attempt(early, 'cancel', early.appointment), 409, 'wrong_status');

  const { message } = assertRefused(
    await attempt(late, 'cancel', late.appointment),
    403,
    'staff_only',
  );
  assert.match(message, /staff.*\+1 212 555 0100/);
  assert.equal((await act(desk, 'cancel', late.appointment)).status, 'cancelled');
});

test('a guardian checks in once, near the start, and learns their place', async () => {
  const family = await booked(40);
  assertRefused(await attempt(family, 'check-in', family.appointment), 409, 'too_early');
  practice.clock.advance(15 * MINUTE);
  const { queue } = await act(family, 'check-in', family.appointment);
  assert.deepEqual([queue.position, queue.waitMinutes, queue.away], [1, 0, false]);
  assertRefused(await attempt(family, 'check-in', family.appointment), 409, 'wrong_status');
});

test('nobody outside a visit reads it or acts on it', async () => {
  const { appointment } = await booked(10);
  const otherDesk = await practice.addDesk({ clinic: await practice.addClinic() });
  for (const person of [await practice.addFamily(), await practice.addDoctor(), otherDesk]) {
    assertRefused(await person.get(`/appointments/${appointment.id}`), 403, 'forbidden');
    for (const action of ['cancel', 'check-in', 'no-show']) {
      assertRefused(await attempt(person, action, appointment), 403, 'forbidden');
    }
  }
});

test('a no-show who turns up joins the back, and every correction is logged', async () => {
  const { appointment } = await booked(-14, { name: 'Late', minutes: 10 });
  assertRefused(await attempt(doctor, 'no-show', appointment), 409, 'too_early');
  practice.clock.advance(MINUTE);
  await act(doctor, 'no-show', appointment);
  await queuedFamilies(practice, { doctor, desk }, ['A']);
  await act(desk, 'check-in', appointment);
  assert.deepEqual(await namesInQueue(doctor, doctor), ['A', 'Late']);

  await act(desk, 'undo-check-in', appointment);
  const trail = await practice.context.db
    .selectFrom('auditEvents')
    .select(['actorId', 'action'])
    .where('subjectId', '=', appointment.id)
    .orderBy('id')
    .execute();
  assert.deepEqual(trail, [
    { actorId: doctor.id, action: 'appointment.no_show' },
    { actorId: desk.id, action: 'appointment.checked_in' },
    { actorId: desk.id, action: 'appointment.check_in_undone' },
  ]);
});

test("a call's room is open only while the doctor has it in consult, and is new each time", async () => {
  const family = await booked(120, { type: 'video' });
  const first = await act(doctor, 'start', family.appointment);
  assert.deepEqual([first.roomOpen, first.queue.position], [true, 1]);
  const returned = await act(doctor, 'return', family.appointment);
  assert.deepEqual(
    [returned.status, returned.roomOpen, returned.roomName],
    ['booked', false, null],
  );
  assert.notEqual((await act(doctor, 'start', family.appointment)).roomName, first.roomName);
  assert.equal((await act(doctor, 'complete', family.appointment)).roomOpen, false);
});

test('a walk-in joins the back once, even with three visits booked', async () => {
  await queuedFamilies(practice, { doctor, desk }, ['A']);
  const family = await practice.addFamily();
  for (const day of ['02', '03', '04']) {
    await practice.addAppointment({
      child: family.child,
      doctor,
      startsAt: `2027-03-${day}T15:00:00Z`,
    });
  }
  const replies = await Promise.all([1, 2].map(() => unscheduled(desk, family, 'clinic')));
  const [added, repeat] = replies.sort((one, other) => one.status - other.status);
  assert.deepEqual([added.status, added.body.status], [201, 'checked_in']);
  assert.deepEqual([added.body.queue.position, added.body.queue.waitMinutes], [2, 15]);
  assertRefused(repeat, 409, 'child_busy');
});

test('a walk-in that is moved to a slot meets the limit of three, and one undone leaves nothing', async () => {
  const family = await practice.addFamily();
  for (const day of ['02', '03', '04']) {
    const startsAt = `2027-03-${day}T15:00:00Z`;
    await practice.addAppointment({ child: family.child, doctor, startsAt });
  }
  const { body: walkIn } = await unscheduled(desk, family, 'clinic');
  const slot = { startsAt: '2027-03-05T15:00:00Z' };
  assertRefused(
    await desk.post(`/appointments/${walkIn.id}/reschedule`, slot),
    409,
    'limit_reached',
  );

  assert.equal((await act(desk, 'undo-check-in', walkIn)).status, 'cancelled');
  assert.equal((await family.ok.get('/appointments?view=upcoming')).items.length, 3);
  assert.deepEqual(await noticeKindsOf(family), []);
});

test('a child holds one place, also when two doctors are asked at once', async () => {
  const colleague = await practice.addDoctor();
  const family = await booked(120);
  const walkIn = { childId: family.child.id, doctorId: colleague.id, type: 'clinic' };
  const replies = await Promise.all([
    desk.post('/appointments/unscheduled', walkIn),
    attempt(desk, 'check-in', family.appointment),
  ]);
  const [queued, refused] = replies.sort((one, other) => one.status - other.status);
  assertRefused(refused, 409, 'child_busy');

  const call = await practice.addAppointment({
    child: family.child,
    doctor: await practice.addDoctor(),
    type: 'video',
    startsAt: Date.now(),
  });
  const statusOfCall = async () => {
    await queueDueCalls(practice.context);
    return (await desk.ok.get(`/appointments/${call.id}`)).status;
  };
  assert.equal(await statusOfCall(), 'booked');
  await act(desk, 'cancel', queued.body);
  assert.equal(await statusOfCall(), 'waiting');
});

test('a doctor starts a consult only from a conversation, and only one', async () => {
  const family = await practice.addFamily({ child: { primaryDoctorId: doctor.id } });
  assertRefused(await unscheduled(doctor, family, 'remote'), 403, 'forbidden');
  await openThread(family);
  assertRefused(await unscheduled(doctor, family, 'clinic'), 400, 'invalid');
  const first = await unscheduled(doctor, family, 'remote');
  assert.deepEqual([first.status, first.body.roomOpen], [201, true]);
  const again = await unscheduled(doctor, family, 'remote');
  assert.deepEqual([again.status, again.body.roomName], [200, first.body.roomName]);
});

test('a consult from a conversation leaves a later call booked, and waits for a free doctor', async () => {
  const family = await booked(180, { type: 'video' });
  await openThread(family);
  const [current] = await queuedFamilies(practice, { doctor, desk }, ['A']);
  await act(doctor, 'start', current.appointment);
  assertRefused(await unscheduled(doctor, family, 'remote'), 409, 'wrong_status');
  await act(doctor, 'complete', current.appointment);
  const { status, body } = await unscheduled(doctor, family, 'remote');
  assert.deepEqual([status, body.type, body.status], [201, 'remote', 'in_consult']);
  await act(doctor, 'complete', body);
  assert.equal((await family.ok.get(`/appointments/${family.appointment.id}`)).status, 'booked');
});

test('a consult from a conversation takes up a call that is waiting in the queue', async () => {
  const family = await booked(0, { type: 'remote' });
  await openThread(family);
  const statusNow = async () =>
    (await family.ok.get(`/appointments/${family.appointment.id}`)).status;
  await act(doctor, 'start', family.appointment);
  await act(doctor, 'return', family.appointment);
  assert.equal(await statusNow(), 'waiting');
  const { status, body } = await unscheduled(doctor, family, 'remote');
  assert.deepEqual([status, body.id, body.status], [200, family.appointment.id, 'in_consult']);
});

test("a family that leaves has its open visits canceled, and nobody else's", async () => {
  const [leaving] = await queuedFamilies(practice, { doctor, desk }, ['A', 'B']);
  const later = await practice.addAppointment({
    child: leaving.child,
    doctor: await practice.addDoctor(),
    startsAt: '2027-03-08T15:00:00Z',
  });
  const { context } = practice;
  await context.transaction(trx => cancelFamilyAppointments(trx, leaving, [leaving.child.id]));
  assert.deepEqual(await namesInQueue(desk, doctor), ['B']);
  assert.equal((await desk.ok.get(`/appointments/${later.id}`)).status, 'cancelled');
});

test('the unfinished visits of a doctor who has left can be closed, and hold no family back', async () => {
  const [closing, leaving] = [await booked(-24 * 60), await booked(-23 * 60)];
  await doctor.ok.delete('/account');
  assert.equal((await act(desk, 'no-show', closing.appointment)).status, 'no_show');
  assert.equal((await leaving.delete('/account')).status, 204);
});
