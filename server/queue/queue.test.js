import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';
import {
  act,
  addTimedConsults,
  bookedFamily,
  MID_MORNING,
  namesInQueue,
  queuedFamilies,
} from '../testing/queue.js';

const practice = await startPractice({ now: MID_MORNING });
after(practice.stop);

let doctor, desk, queuePath;
beforeEach(async () => {
  practice.clock.set(MID_MORNING);
  const clinic = await practice.addClinic();
  [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
  queuePath = `/doctors/${doctor.id}/queue`;
});

const queueUp = (...names) => queuedFamilies(practice, { doctor, desk }, names);
const cardOf = async family =>
  (await family.ok.get(`/appointments/${family.appointment.id}`)).queue;
const names = () => namesInQueue(desk, doctor);

test('three ahead is place 4 and 45 minutes, until the doctor completes one', async () => {
  const [first, , , ours] = await queueUp('A', 'B', 'C', 'D');
  assert.deepEqual(await cardOf(ours), { position: 4, waitMinutes: 45, range: null });
  assert.equal((await doctor.ok.post(`${queuePath}/call-next`)).id, first.appointment.id);
  assert.equal((await cardOf(ours)).position, 4);
  await act(doctor, 'complete', first.appointment);
  assert.deepEqual(await cardOf(ours), { position: 3, waitMinutes: 30, range: null });
  assert.equal(await cardOf(first), null);
});

test('the wait is in the slots of the block that holds the visit', async () => {
  const hours = [
    { weekday: 1, start: '09:00', end: '10:15', slotMinutes: 15 },
    { weekday: 1, start: '10:15', end: '12:00', slotMinutes: 40 },
  ];
  doctor = await practice.addDoctor({ clinic: desk.clinic, hours });
  const [, second] = await queueUp('A', 'B');
  assert.equal((await cardOf(second)).waitMinutes, 40);
});

test("the range appears with the doctor's thirtieth timed consult", async () => {
  await addTimedConsults(practice, doctor, Array(29).fill(20));
  const [first, , , ours] = await queueUp('A', 'B', 'C', 'D');
  await act(doctor, 'start', first.appointment);
  assert.equal((await cardOf(ours)).range, null);
  practice.clock.advance(19.5 * MINUTE);
  await act(doctor, 'complete', first.appointment);
  assert.deepEqual(await cardOf(ours), {
    position: 3,
    waitMinutes: 30,
    range: { lowMinutes: 40, highMinutes: 40 },
  });
});

test('a doctor has one patient at a time, who is ahead of everyone until returned', async () => {
  assertRefused(await doctor.post(`${queuePath}/call-next`), 409, 'wrong_status');
  const [first, , third] = await queueUp('A', 'B', 'C');
  await act(doctor, 'start', third.appointment);
  assert.deepEqual(await names(), ['C', 'A', 'B']);
  assertRefused(await doctor.post(`${queuePath}/call-next`), 409, 'wrong_status');
  assertRefused(
    await doctor.post(`/appointments/${first.appointment.id}/start`),
    409,
    'wrong_status',
  );
  assert.equal((await act(doctor, 'return', third.appointment)).status, 'checked_in');
  assert.deepEqual(await names(), ['A', 'B', 'C']);
});

test('the desk moves and skips, but never ahead of the patient in consult', async () => {
  const [a, b, , d] = await queueUp('A', 'B', 'C', 'D');
  const move = ({ appointment }, toPosition) =>
    desk.post(`${queuePath}/move`, { appointmentId: appointment.id, toPosition });
  await desk.ok.post(`${queuePath}/skip`, { appointmentId: b.appointment.id });
  assert.deepEqual(await names(), ['A', 'C', 'B', 'D']);
  await act(doctor, 'start', a.appointment);
  const { body } = await move(d, 1);
  assert.equal(body.entries[1].appointmentId, d.appointment.id);
  assert.deepEqual(await names(), ['A', 'D', 'C', 'B']);
  await move(d, 99);
  assert.deepEqual(await names(), ['A', 'C', 'B', 'D']);
  assertRefused(await move(a, 3), 409, 'wrong_status');
  assert.ok(assertRefused(await move(b, 0), 400, 'invalid').fields.toPosition);
});

test('a check-in that is undone and made again joins the back', async () => {
  const [first] = await queueUp('A', 'B');
  await act(desk, 'undo-check-in', first.appointment);
  const { entries, expected } = await doctor.ok.get(queuePath);
  assert.deepEqual(
    [entries.length, expected.map(appointment => appointment.id)],
    [1, [first.appointment.id]],
  );
  await act(desk, 'check-in', first.appointment);
  assert.deepEqual(await names(), ['B', 'A']);
});

test("a queue is its doctor's and their desk's alone", async () => {
  const [family] = await queueUp('A');
  const otherDesk = await practice.addDesk({ clinic: await practice.addClinic() });
  const colleague = await practice.addDoctor({ clinic: desk.clinic });
  for (const person of [family, otherDesk, colleague]) {
    assertRefused(await person.get(queuePath), 403, 'forbidden');
    assertRefused(await person.post(`${queuePath}/call-next`), 403, 'forbidden');
    const entry = { appointmentId: family.appointment.id };
    assertRefused(await person.post(`${queuePath}/skip`, entry), 403, 'forbidden');
  }
  assert.deepEqual((await otherDesk.ok.get('/queues')).items, []);
});

test("yesterday's leftovers are in no queue, and the desk can close each", async () => {
  const [seen, left] = await queueUp('A', 'B');
  const absent = await bookedFamily(practice, doctor, 120);
  await act(doctor, 'start', seen.appointment);
  assertRefused(await desk.post(`/appointments/${seen.appointment.id}/complete`), 403, 'forbidden');

  practice.clock.advance(DAY);
  const [today] = await queueUp('C');
  assert.equal(await cardOf(left), null);
  assert.equal((await doctor.ok.post(`${queuePath}/call-next`)).id, today.appointment.id);
  const { items, unfinished } = await desk.ok.get('/queues');
  assert.equal(items[0].entries.length, 1);
  assert.deepEqual(
    unfinished.map(appointment => appointment.status),
    ['in_consult', 'checked_in', 'booked'],
  );

  await act(desk, 'complete', seen.appointment);
  await act(desk, 'cancel', left.appointment);
  await act(desk, 'no-show', absent.appointment);
  assert.deepEqual((await desk.ok.get('/queues')).unfinished, []);
});
