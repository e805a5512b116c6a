import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { DAY, MINUTE } from '../../rules/calendar.js';
import { at } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';
import {
  act,
  addTimedConsults,
  bookedFamily,
  MID_MORNING,
  minutesFromNow,
  namesInQueue,
  noticeKindsOf,
  queuedFamilies,
  TODAY,
  runTurnJobs,
} from '../testing/queue.js';
import { queueDueCalls } from './jobs.js';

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
const waitOf = async family => {
  const { position, waitMinutes, likelyMinutes, range } = await cardOf(family);
  return { position, waitMinutes, likelyMinutes, range };
};
const names = () => namesInQueue(desk, doctor);

test('three ahead is place 4 and 45 minutes, until the doctor completes one', async () => {
  const [first, , , ours] = await queueUp('A', 'B', 'C', 'D');
  assert.deepEqual(await waitOf(ours), {
    position: 4,
    waitMinutes: 45,
    likelyMinutes: 45,
    range: null,
  });
  assert.equal((await doctor.ok.post(`${queuePath}/call-next`)).id, first.appointment.id);
  assert.equal((await cardOf(ours)).position, 4);
  await act(doctor, 'complete', first.appointment);
  assert.deepEqual(await waitOf(ours), {
    position: 3,
    waitMinutes: 30,
    likelyMinutes: 30,
    range: null,
  });
  assert.equal(await cardOf(first), null);
});

test('the wait is the slots of those ahead, whatever the length of their own', async () => {
  const hours = [{ weekday: 1, start: '09:00', end: '17:00', slotMinutes: 20 }];
  doctor = await practice.addDoctor({ clinic: desk.clinic, hours });
  const families = [];
  for (const [startsIn, minutes] of [
    [0, 10],
    [10, 40],
    [50, 10],
  ]) {
    families.push(await bookedFamily(practice, doctor, startsIn, { minutes }));
    await act(desk, 'check-in', families.at(-1).appointment);
  }
  for (const { child } of [await practice.addFamily(), await practice.addFamily()]) {
    const walkIn = { childId: child.id, doctorId: doctor.id, type: 'clinic' };
    await desk.ok.post('/appointments/unscheduled', walkIn);
  }
  const { entries } = await desk.ok.get(`/doctors/${doctor.id}/queue`);
  assert.deepEqual(
    entries.map(entry => entry.waitMinutes),
    [0, 10, 50, 60, 80],
  );
});

test("the card leads with the doctor's own pace where the slots' sum is out of range", async () => {
  await addTimedConsults(practice, doctor, Array(40).fill(25));
  const [, , ours] = await queueUp('A', 'B', 'C');
  const { queue, forecast } = await ours.ok.get(`/appointments/${ours.appointment.id}`);
  assert.deepEqual([queue.waitMinutes, queue.likelyMinutes], [30, 50]);
  assert.deepEqual(queue.range, { lowMinutes: 45, highMinutes: 55 });
  assert.deepEqual(forecast, {
    likelyAt: at('10:50', TODAY),
    earliestAt: at('10:45', TODAY),
    latestAt: at('10:55', TODAY),
  });
});

test("nobody is next before the doctor's start, in a break or in time off", async () => {
  const block = (start, end) => ({ weekday: 1, start, end, slotMinutes: 15 });
  const hours = [block('10:30', '12:00'), block('13:00', '17:00')];
  doctor = await practice.addDoctor({ clinic: desk.clinic, hours });
  const timeOff = { date: TODAY, start: '14:00', end: '15:00' };
  await desk.ok.post(`/doctors/${doctor.id}/blocked-dates`, timeOff);
  for (const [checkIn, start] of [
    ['10:01', '10:30'],
    ['12:31', '13:00'],
    ['14:31', '15:00'],
  ]) {
    practice.clock.set(at(checkIn, TODAY));
    const family = await bookedFamily(practice, doctor, 29);
    const { queue, forecast } = await act(family, 'check-in', family.appointment);
    assert.deepEqual([queue.isNext, forecast.likelyAt], [false, at(start, TODAY)]);
    assert.ok(queue.likelyMinutes >= 29, checkIn);
    assert.deepEqual(await noticeKindsOf(family), []);

    practice.clock.set(at(start, TODAY));
    await runTurnJobs(practice.context);
    assert.equal((await cardOf(family)).isNext, true);
    assert.deepEqual(await noticeKindsOf(family), ['next']);
    await act(doctor, 'start', family.appointment);
    await act(doctor, 'complete', family.appointment);
  }
});

test("a doctor who has gone home at lunch calls nobody, and the afternoon is spared the morning's lateness", async () => {
  const block = (start, end) => ({ weekday: 1, start, end, slotMinutes: 15 });
  const hours = [block('09:00', '12:00'), block('13:00', '17:00')];
  doctor = await practice.addDoctor({ clinic: desk.clinic, hours });
  practice.clock.set(at('11:15', TODAY));
  const [waiting] = await queueUp('A');
  const morning = await bookedFamily(practice, doctor, 30);
  const afternoon = await bookedFamily(practice, doctor, 105);
  practice.clock.set(at('11:44', TODAY));
  await runTurnJobs(practice.context);
  assert.deepEqual([await noticeKindsOf(morning), await noticeKindsOf(afternoon)], [['late'], []]);

  const timeOff = { date: TODAY, start: '12:30', end: '17:00' };
  await desk.ok.post(`/doctors/${doctor.id}/blocked-dates`, timeOff);
  practice.clock.set(at('13:00', TODAY));
  const { queue, forecast } = await waiting.ok.get(`/appointments/${waiting.appointment.id}`);
  assert.deepEqual([queue.isNext, forecast], [false, null]);
});

test('a booking for today has its forecast at once', async () => {
  const family = await practice.addFamily();
  const booking = { childId: family.child.id, doctorId: doctor.id, type: 'clinic' };
  const { forecast } = await family.ok.post('/appointments', {
    ...booking,
    startsAt: at('14:00', TODAY),
  });
  assert.ok(forecast.earliestAt <= at('14:00', TODAY) && at('14:00', TODAY) <= forecast.latestAt);
});

test('a forecast and lateness are there before check-in, and move while a consult overruns', async () => {
  const [first, waiting] = await queueUp('A', 'B');
  const expected = await bookedFamily(practice, doctor, 31);
  await act(doctor, 'start', first.appointment);
  const read = family => family.ok.get(`/appointments/${family.appointment.id}`);
  const before = await read(expected);
  practice.clock.advance(69 * MINUTE);
  const [queued, booked] = [await read(waiting), await read(expected)];
  assert.deepEqual([queued.lateMinutes, booked.lateMinutes], [50, 50]);
  assert.ok(before.forecast.likelyAt < at('10:45', TODAY));
  assert.ok(queued.forecast.likelyAt > at('11:09', TODAY));
  assert.ok(booked.forecast.likelyAt > queued.forecast.likelyAt);
});

test('a punctual call goes ahead of those who came early: by one tap, or by standing order', async () => {
  async function arrive() {
    const early = [
      await bookedFamily(practice, doctor, 31, { name: 'Third' }),
      await bookedFamily(practice, doctor, 15, { name: 'Second' }),
      await bookedFamily(practice, doctor, -30, { name: 'Late' }),
    ];
    for (const { appointment } of early) await act(desk, 'check-in', appointment);
    await bookedFamily(practice, doctor, -0.1, { name: 'First', type: 'video' });
    await queueDueCalls(practice.context);
  }
  await arrive();
  assert.deepEqual(await names(), ['Third', 'Second', 'Late', 'First']);
  await desk.ok.post(`${queuePath}/order-by-booked-time`);
  assert.deepEqual(await names(), ['First', 'Second', 'Third', 'Late']);

  const admin = await practice.addAdmin();
  const clinic = await admin.ok.patch(`/admin/clinics/${desk.clinic.id}`, { queueOrder: 'booked' });
  assert.equal(clinic.queueOrder, 'booked');
  doctor = await practice.addDoctor({ clinic: desk.clinic });
  await arrive();
  assert.deepEqual(await names(), ['First', 'Second', 'Third', 'Late']);
});

test('a Complete is taken back, to the consult or the front of the queue, and is never timed', async () => {
  const [first, second] = await queueUp('A', 'B', 'C');
  await act(doctor, 'start', first.appointment);
  await act(doctor, 'complete', first.appointment);
  assert.equal((await act(doctor, 'reopen', first.appointment)).status, 'in_consult');
  await act(doctor, 'complete', first.appointment);
  await act(doctor, 'start', second.appointment);
  assert.equal((await act(desk, 'reopen', first.appointment)).status, 'checked_in');
  assert.deepEqual(await names(), ['B', 'A', 'C']);

  await act(doctor, 'complete', second.appointment);
  await act(doctor, 'start', first.appointment);
  await act(doctor, 'complete', first.appointment);
  const timed = practice.context.db
    .selectFrom('appointments')
    .select('id')
    .where('doctorId', '=', doctor.id)
    .where('consultMinutes', 'is not', null);
  assert.deepEqual(await timed.execute(), [{ id: second.appointment.id }]);
});

test('a call that waits at midnight stays in the queue and on Home, and can be started', async () => {
  practice.clock.set(at('23:50', TODAY));
  const family = await bookedFamily(practice, doctor, -5, { type: 'video', name: 'Owl' });
  await queueDueCalls(practice.context);
  practice.clock.advance(20 * MINUTE);
  await queueUp('Lark');
  assert.deepEqual(await names(), ['Owl', 'Lark']);
  assert.deepEqual((await desk.ok.get('/queues')).unfinished, []);
  const [upcoming] = (await family.ok.get('/appointments?view=upcoming')).items;
  const { position, isNext } = upcoming.queue;
  assert.deepEqual([position, isNext], [1, true]);
  assert.ok(Date.parse(upcoming.forecast.likelyAt) <= Date.now() + 5 * MINUTE);
  const called = await doctor.ok.post(`${queuePath}/call-next`);
  assert.deepEqual([called.id, called.roomOpen], [family.appointment.id, true]);
  await family.ok.post(`/appointments/${called.id}/call-token`);
});

test('the count of unfinished visits goes past those that are listed', async () => {
  const { child } = await practice.addFamily();
  for (let hours = 24; hours < 24 + 53; hours++) {
    await practice.addAppointment({ child, doctor, startsAt: minutesFromNow(-60 * hours) });
  }
  const { unfinished, unfinishedCount } = await desk.ok.get('/queues');
  assert.deepEqual([unfinished.length, unfinishedCount], [50, 53]);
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
  const [seen, left, alsoSeen] = await queueUp('A', 'B', 'D');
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
    ['in_consult', 'checked_in', 'checked_in', 'booked'],
  );

  await act(desk, 'complete', seen.appointment);
  await act(desk, 'no-show', left.appointment);
  await act(desk, 'complete', alsoSeen.appointment);
  assert.deepEqual([await noticeKindsOf(left), await noticeKindsOf(alsoSeen)], [[], []]);
  await act(desk, 'no-show', absent.appointment);
  assert.deepEqual((await desk.ok.get('/queues')).unfinished, []);
});
