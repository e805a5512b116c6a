import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { at, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import {
  act,
  bookedFamily,
  MID_MORNING,
  namesInQueue,
  noticeKindsOf,
  queuedFamilies,
  TODAY,
} from '../testing/queue.js';

const { practice, mailbox } = await startPracticeWithMail({ now: MID_MORNING });

let clinic, doctor, colleague, desk;
beforeEach(async () => {
  practice.clock.set(MID_MORNING);
  clinic = await practice.addClinic();
  doctor = await practice.addDoctor({ clinic });
  colleague = await practice.addDoctor({ clinic, fullName: 'Dr. Daniel Haddad' });
  desk = await practice.addDesk({ clinic });
});

const queueUp = (doctor, ...names) => queuedFamilies(practice, { doctor, desk }, names);
const handOver = ({ appointment }, to) =>
  desk.post(`/appointments/${appointment.id}/hand-over`, { doctorId: to.id });

test('a waiting child keeps the visit and the time waited, and the family is told once', async () => {
  await queueUp(colleague, 'Longer');
  practice.clock.advance(20 * MINUTE);
  const [family] = await queueUp(doctor, 'Ours');
  practice.clock.advance(20 * MINUTE);
  await queueUp(colleague, 'Shorter');

  for (const { status, body } of [
    await handOver(family, colleague),
    await handOver(family, colleague),
  ]) {
    assert.deepEqual(
      [status, body.id, body.doctorId, body.status],
      [200, family.appointment.id, colleague.id, 'checked_in'],
    );
  }
  assert.deepEqual(await namesInQueue(desk, colleague), ['Longer', 'Ours', 'Shorter']);
  assert.deepEqual(await namesInQueue(desk, doctor), []);
  const { items } = await family.ok.get('/notices');
  assert.deepEqual(
    items.map(({ kind, title }) => [kind, title]),
    [['handed_over', 'Dr. Daniel Haddad will see Ours']],
  );
  const mail = await mailbox.next(family.email, ({ subject }) => /another doctor/.test(subject));
  assert.match(mail.attachments[0].content.toString(), /SEQUENCE:1\b/);
  assert.deepEqual((await desk.ok.get('/calls-to-make')).items, []);
});

test("a booked visit takes the new doctor's slot if it is free, and keeps its time if not", async () => {
  const bookAt = async (doctor, time) => {
    const family = await practice.addFamily();
    const startsAt = at(time, TODAY);
    return {
      appointment: await practice.addAppointment({ child: family.child, doctor, startsAt }),
    };
  };
  await bookAt(colleague, '14:00');
  for (const time of ['14:00', '15:00']) {
    const { body } = await handOver(await bookAt(doctor, time), colleague);
    assert.deepEqual(
      [body.status, body.startsAt, body.scheduled],
      ['booked', at(time, TODAY), true],
    );
  }
  const isFree = async doctor =>
    (await slotStarts(desk, doctor, TODAY)).includes(at('15:00', TODAY));
  assert.deepEqual([await isFree(doctor), await isFree(colleague)], [true, false]);
});

test('one that got no slot is still a booking: it can ask for an earlier time, and lose its doctor', async () => {
  await bookedFamily(practice, colleague, 240);
  const family = await bookedFamily(practice, doctor, 240);
  const path = `/appointments/${family.appointment.id}`;
  await handOver(family, colleague);
  assert.equal((await family.ok.patch(path, { wantsEarlier: true })).wantsEarlier, true);

  const takeOff = (start, end) =>
    desk.ok.post(`/doctors/${colleague.id}/blocked-dates`, { date: TODAY, start, end });
  await takeOff('11:00', '12:00');
  assert.equal((await family.ok.get(path)).stranded, false);
  await takeOff('13:30', '17:00');
  assert.equal((await family.ok.get(path)).stranded, true);
  assert.ok((await noticeKindsOf(family)).includes('stranded'));
});

test('the slot that a sick doctor gives up is offered to nobody', async () => {
  const keen = await bookedFamily(practice, doctor, 24 * 60);
  await keen.ok.patch(`/appointments/${keen.appointment.id}`, { wantsEarlier: true });
  const bookAt = async time => {
    const { child } = await practice.addFamily();
    return practice.addAppointment({ child, doctor, startsAt: at(time, TODAY) });
  };
  await handOver({ appointment: await bookAt('15:00') }, colleague);
  assert.deepEqual(await noticeKindsOf(keen), []);
  await act(desk, 'cancel', await bookAt('16:00'));
  assert.deepEqual(await noticeKindsOf(keen), ['earlier_slot']);
});

test("a sick doctor's whole day goes at once, but for what the colleague does not offer", async () => {
  const taker = await practice.addDoctor({ clinic, consultTypes: ['clinic', 'video'] });
  const call = await bookedFamily(practice, doctor, -20, { name: 'Call', type: 'video' });
  await act(doctor, 'start', call.appointment);
  const [, second] = await queueUp(doctor, 'A', 'B');
  await bookedFamily(practice, doctor, 120, { name: 'Later' });
  await bookedFamily(practice, doctor, 180, { name: 'Audio', type: 'remote' });
  await desk.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: TODAY });
  const socket = await second.connect();

  const { items, left } = await desk.ok.post(`/doctors/${doctor.id}/queue/hand-over`, {
    doctorId: taker.id,
  });
  assert.deepEqual(
    items.map(({ child, status, stranded, roomOpen }) => [
      child.fullName,
      status,
      stranded || roomOpen,
    ]),
    [
      ['Call', 'waiting', false],
      ['A', 'checked_in', false],
      ['B', 'checked_in', false],
      ['Later', 'booked', false],
    ],
  );
  assert.deepEqual(
    left.map(({ child }) => child.fullName),
    ['Audio'],
  );
  assert.deepEqual(await namesInQueue(desk, taker), ['Call', 'A', 'B']);
  assert.deepEqual(await noticeKindsOf(second), ['handed_over']);
  assert.equal((await socket.next('notice.new')).kind, 'handed_over');
  assertRefused(
    await doctor.post(`/appointments/${call.appointment.id}/complete`),
    403,
    'forbidden',
  );
});

test('walk-ins and hand-overs go only to a doctor who works today and offers the type', async () => {
  const [family] = await queueUp(doctor, 'A');
  const { child } = await practice.addFamily();
  const [dayOff, goneHome] = [
    await practice.addDoctor({ clinic }),
    await practice.addDoctor({ clinic }),
  ];
  await desk.ok.post(`/doctors/${dayOff.id}/blocked-dates`, { date: TODAY });
  await desk.ok.post(`/doctors/${goneHome.id}/blocked-dates`, {
    date: TODAY,
    start: '09:45',
    end: '17:00',
  });
  const absent = [
    dayOff,
    goneHome,
    await practice.addDoctor({
      clinic,
      hours: [{ weekday: 2, start: '09:00', end: '17:00', slotMinutes: 15 }],
    }),
    await practice.addDoctor({ clinic, active: false }),
    await practice.addDoctor({ clinic, consultTypes: ['video'] }),
  ];
  for (const other of absent) {
    const walkIn = { childId: child.id, doctorId: other.id, type: 'clinic' };
    for (const reply of [
      await handOver(family, other),
      await desk.post('/appointments/unscheduled', walkIn),
    ]) {
      assert.ok(assertRefused(reply, 400, 'invalid').fields.doctorId);
    }
  }
  const elsewhere = await practice.addDoctor({ clinic: await practice.addClinic() });
  assertRefused(await handOver(family, elsewhere), 403, 'forbidden');
  assert.deepEqual(await namesInQueue(desk, doctor), ['A']);
});

test('hand-overs that cross leave each child in one queue', async () => {
  const [[ours], [theirs]] = [await queueUp(doctor, 'A'), await queueUp(colleague, 'B')];
  const replies = await Promise.all([handOver(ours, colleague), handOver(theirs, doctor)]);
  assert.deepEqual(
    replies.map(({ status }) => status),
    [200, 200],
  );
  assert.deepEqual(
    [await namesInQueue(desk, doctor), await namesInQueue(desk, colleague)],
    [['B'], ['A']],
  );
});
