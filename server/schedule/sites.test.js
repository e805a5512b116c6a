import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { act, noticeKindsOf, runTurnJobs } from '../testing/queue.js';

const practice = await startPractice();
after(practice.stop);
beforeEach(() => practice.clock.set(MONDAY_MORNING));
const admin = await practice.addAdmin();

const TODAY = '2027-03-01';
const block = (weekday, start, end, clinic) => ({
  weekday,
  start,
  end,
  slotMinutes: 30,
  clinicId: clinic.id,
});
const setHours = (doctor, ...blocks) => admin.put(`/doctors/${doctor.id}/availability`, { blocks });

// Mondays: the morning at the doctor's own clinic in New York, the afternoon in Chicago.
async function twoSites(timezone = 'America/Chicago') {
  const [own, far] = [await practice.addClinic(), await practice.addClinic({ timezone })];
  const doctor = await practice.addDoctor({ clinic: own });
  await setHours(doctor, block(1, '09:00', '12:00', own), block(1, '13:00', '16:00', far));
  const [ownDesk, farDesk] = [
    await practice.addDesk({ clinic: own }),
    await practice.addDesk({ clinic: far }),
  ];
  return { own, far, doctor, ownDesk, farDesk };
}

async function booked(doctor, startsAt) {
  const family = await practice.addFamily();
  return { family, ...(await book(family, doctor, startsAt)).body };
}

const queueAt = async (desk, doctor) =>
  (await desk.ok.get('/queues')).items.find(({ doctorId }) => doctorId === doctor.id);
const idsIn = ({ entries }) => entries.map(entry => entry.appointmentId);

test("a visit has its block's clinic and zone, and belongs to that desk, whoever booked it", async () => {
  const { own, far, doctor, ownDesk, farDesk } = await twoSites();
  const family = await practice.addFamily();
  const { body } = await book(ownDesk, doctor, at('14:00'), { childId: family.child.id });
  assert.deepEqual(
    [body.clinic.id, body.clinic.timezone, body.stranded],
    [far.id, 'America/Chicago', false],
  );
  assertRefused(await ownDesk.get(`/appointments/${body.id}`), 403, 'forbidden');

  const dayBook = async (desk, { id }) =>
    (await desk.ok.get(`/clinics/${id}/day-book?date=2027-03-08`)).items[0];
  const [here, there] = [await dayBook(ownDesk, own), await dayBook(farDesk, far)];
  assert.deepEqual(
    [here.freeSlots.length, here.appointments, there.freeSlots.length, there.appointments],
    [6, [], 5, [body]],
  );

  const moved = await farDesk.ok.post(`/appointments/${body.id}/reschedule`, {
    startsAt: at('09:00'),
  });
  assert.equal(moved.clinic.id, own.id);
  assert.equal((await ownDesk.ok.get('/appointments')).items.length, 1);
});

test('hours that overlap in real time are refused, also for only a few weeks a year', async () => {
  const { own, far, doctor } = await twoSites();
  const [london, tokyo] = [
    await practice.addClinic({ timezone: 'Europe/London' }),
    await practice.addClinic({ timezone: 'Asia/Tokyo' }),
  ];
  const morning = block(1, '09:00', '12:00', own);
  const refusal = async (...blocks) =>
    assertRefused(await setHours(doctor, ...blocks), 400, 'invalid').fields;
  assert.match(
    (await refusal(morning, block(1, '11:00', '13:00', await practice.addClinic())))[
      'blocks.1.start'
    ],
    /another clinic/,
  );
  assert.ok((await refusal(morning, block(1, '07:00', '08:30', far)))['blocks.1.start']);
  assert.ok((await refusal(morning, block(2, '00:00', '01:00', tokyo)))['blocks.1.start']);
  assert.match(
    (await refusal(morning, block(1, '12:00', '14:00', london)))['blocks.1.start'],
    /Mar 15, 2027/,
  );
  assert.ok((await refusal(block(1, '09:00', '10:00', doctor)))['blocks.0.clinicId']);
  assert.equal((await setHours(doctor, morning, block(1, '11:00', '12:00', far))).status, 200);
  const shifted = await admin.patch(`/admin/clinics/${far.id}`, { timezone: own.timezone });
  assert.match(assertRefused(shifted, 400, 'invalid').fields.timezone, /would overlap/);
});

test("a slot whose date is not its doctor's own is listed, booked once and queued by its own day", async () => {
  const { own, far, doctor, farDesk } = await twoSites('Asia/Tokyo');
  await setHours(doctor, block(1, '09:00', '10:00', own), block(2, '09:00', '10:00', far));
  const startsAt = at('19:00', TODAY);
  assert.equal((await slotStarts(farDesk, doctor, '2027-03-02'))[0], startsAt);
  const visit = await booked(doctor, startsAt);
  assert.equal(visit.date, '2027-03-02');
  assertRefused(await book(await practice.addFamily(), doctor, startsAt), 409, 'slot_taken');

  practice.clock.set(at('18:50', TODAY));
  assert.equal(
    (await visit.family.ok.post(`/appointments/${visit.id}/check-in`)).queue.position,
    1,
  );
  assert.deepEqual(idsIn(await queueAt(farDesk, doctor)), [visit.id]);
  assert.equal((await doctor.ok.post(`/doctors/${doctor.id}/queue/call-next`)).id, visit.id);
});

test('each desk sees, hears of and adds to only its own part of the queue', async () => {
  const { far, doctor, ownDesk, farDesk } = await twoSites();
  const [morning, afternoon] = [
    await booked(doctor, at('11:30', TODAY)),
    await booked(doctor, at('14:00', TODAY)),
  ];
  practice.clock.set(at('11:20', TODAY));
  const [ownSocket, farSocket] = [await ownDesk.connect(), await farDesk.connect()];
  await farDesk.ok.post(`/appointments/${afternoon.id}/check-in`);
  assertRefused(await farDesk.post(`/appointments/${morning.id}/check-in`), 403, 'forbidden');
  await ownDesk.ok.post(`/appointments/${morning.id}/check-in`);
  const { id: childId } = (await practice.addFamily()).child;
  const walkIn = await farDesk.ok.post('/appointments/unscheduled', {
    childId,
    doctorId: doctor.id,
    type: 'clinic',
  });
  assert.deepEqual([walkIn.clinic.id, walkIn.stranded], [far.id, false]);

  assert.deepEqual(idsIn(await queueAt(ownDesk, doctor)), [morning.id]);
  assert.deepEqual(idsIn(await farDesk.ok.get(`/doctors/${doctor.id}/queue`)), [
    afternoon.id,
    walkIn.id,
  ]);
  const frameWith = (socket, count) =>
    socket.next('queue.updated', ({ entries }) => entries.length >= count);
  assert.deepEqual(idsIn(await frameWith(farSocket, 2)), [afternoon.id, walkIn.id]);
  assert.deepEqual(idsIn(await frameWith(ownSocket, 1)), [morning.id]);
  assert.equal(idsIn(await doctor.ok.get(`/doctors/${doctor.id}/queue`)).length, 3);

  const skipped = await farDesk.ok.post(`/doctors/${doctor.id}/queue/skip`, {
    appointmentId: afternoon.id,
  });
  assert.deepEqual(
    skipped.entries.map(entry => [entry.appointmentId, entry.position]),
    [
      [walkIn.id, 1],
      [afternoon.id, 2],
    ],
  );
  assert.equal((await morning.family.ok.get(`/appointments/${morning.id}`)).queue.position, 1);
  assert.equal((await doctor.ok.post(`/doctors/${doctor.id}/queue/call-next`)).id, morning.id);
});

test("children left waiting at the morning site are that desk's, and no part of the afternoon", async () => {
  const { own, doctor, ownDesk, farDesk } = await twoSites('America/New_York');
  const [handed, moved, missed, afternoon] = await Promise.all(
    ['10:30', '11:00', '11:30', '13:00'].map(time => booked(doctor, at(time, TODAY))),
  );
  practice.clock.set(at('11:00', TODAY));
  for (const visit of [handed, moved, missed]) await act(ownDesk, 'check-in', visit);
  practice.clock.set(at('13:00', TODAY));
  await runTurnJobs(practice.context);
  assert.deepEqual(await noticeKindsOf(afternoon.family), []);
  const { lateMinutes, queue } = await act(farDesk, 'check-in', afternoon);
  assert.deepEqual([lateMinutes, queue.isNext], [0, true]);
  assert.equal((await doctor.ok.post(`/doctors/${doctor.id}/queue/call-next`)).id, afternoon.id);

  const toPhone = async desk => (await desk.ok.get('/calls-to-make')).items;
  assert.deepEqual(
    (await toPhone(ownDesk)).map(({ appointment }) => [appointment.id, appointment.doctorLeft]),
    [handed, moved, missed].map(({ id }) => [id, true]),
  );
  assert.deepEqual(await toPhone(farDesk), []);
  const { id: doctorId } = await practice.addDoctor({ clinic: own });
  const settled = [
    await ownDesk.ok.post(`/appointments/${handed.id}/hand-over`, { doctorId }),
    await ownDesk.ok.post(`/appointments/${moved.id}/reschedule`, { startsAt: at('09:00') }),
    await act(ownDesk, 'no-show', missed),
  ];
  assert.deepEqual(
    settled.map(({ status, stranded }) => [status, stranded]),
    [
      ['checked_in', false],
      ['booked', false],
      ['no_show', false],
    ],
  );
});

test('hours that move to another site strand their visits, which can then follow them', async () => {
  const { own, far, doctor, farDesk } = await twoSites('America/New_York');
  const visit = await booked(doctor, at('14:00', TODAY));
  assert.equal((await setHours(doctor, block(1, '09:00', '16:00', own))).body.strandedCount, 1);
  assert.deepEqual(
    (await queueAt(farDesk, doctor)).expected.map(({ stranded, clinic }) => [stranded, clinic.id]),
    [[true, far.id]],
  );
  const moved = await visit.family.ok.post(`/appointments/${visit.id}/reschedule`, {
    startsAt: visit.startsAt,
  });
  assert.deepEqual([moved.stranded, moved.clinic.id], [false, own.id]);
  assert.equal(await queueAt(farDesk, doctor), undefined);
});

test('a doctor of one site takes their hours along to another clinic', async () => {
  const { own, far, doctor, farDesk } = await twoSites();
  await setHours(doctor, block(1, '09:00', '10:00', own));
  await admin.ok.patch(`/admin/users/${doctor.id}`, { clinicId: far.id });
  assert.deepEqual(await slotStarts(farDesk, doctor), [at('10:00'), at('10:30')]);
});
