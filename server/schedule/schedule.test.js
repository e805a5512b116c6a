import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateUser } from '../users/users.js';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const [desk, admin] = [await practice.addDesk(), await practice.addAdmin()];

const monday = (start, end, slotMinutes = 15) => ({ weekday: 1, start, end, slotMinutes });
const setHours = (person, doctor, ...blocks) =>
  person.put(`/doctors/${doctor.id}/availability`, { blocks });
const ids = appointments => appointments.map(appointment => appointment.id);
const strandedOf = async doctor =>
  ids((await desk.ok.get(`/appointments?view=stranded&doctorId=${doctor.id}`)).items);

async function withAppointment(startsAt, hours) {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor({ hours })];
  return { family, doctor, appointment: (await book(family, doctor, startsAt)).body };
}

test('an admin sets Monday 09:00 to 12:00, which gives 12 slots', async () => {
  const doctor = await practice.addDoctor({ hours: [] });
  const plain = { purpose: 'any', clinicId: doctor.clinicId };
  const { body } = await setHours(admin, doctor, monday('09:00', '12:00'));
  assert.deepEqual(
    [body.blocks, body.stranded],
    [[{ ...monday('09:00', '12:00'), ...plain, opensHoursBefore: null }], []],
  );
  const slots = await admin.ok.get(`/doctors/${doctor.id}/slots?from=2027-03-08&to=2027-03-09`);
  assert.deepEqual(
    [slots.timezone, slots.items.length, slots.items[0]],
    ['America/New_York', 12, { startsAt: at('09:00'), endsAt: at('09:15'), ...plain }],
  );
});

test('any range of dates gives only the booking window, and a backward one is refused', async () => {
  const doctor = await practice.addDoctor({ hours: [monday('07:30', '09:00', 45)] });
  const starts = await slotStarts(desk, doctor, '1900-01-01', '2999-12-31');
  assert.deepEqual(
    [starts[0], starts.at(-1)],
    [at('08:15', '2027-03-01'), at('07:15', '2027-04-26')],
  );
  assert.deepEqual(await slotStarts(desk, doctor, '2026-01-01', '2026-12-31'), []);
  assert.deepEqual(await slotStarts(desk, doctor, '2028-01-01', '2028-12-31'), []);
  const backward = await desk.get(`/doctors/${doctor.id}/slots?from=2027-03-09&to=2027-03-08`);
  assertRefused(backward, 400, 'invalid');
});

test('bad hours are refused at their field, and the old ones stay', async () => {
  const doctor = await practice.addDoctor({ hours: [monday('09:00', '12:00')] });
  const faults = [
    ['blocks.1.start', monday('09:00', '12:00'), monday('11:45', '13:00')],
    ['blocks.0.end', monday('12:00', '09:00')],
    ['blocks.0.end', monday('09:00', '09:10')],
    ['blocks.0.start', monday('9', '12:00')],
    ['blocks.0.slotMinutes', monday('09:00', '12:00', 5)],
  ];
  for (const [field, ...blocks] of faults) {
    const { fields } = assertRefused(await setHours(doctor, doctor, ...blocks), 400, 'invalid');
    assert.deepEqual(Object.keys(fields), [field]);
  }
  assert.equal((await slotStarts(desk, doctor)).length, 12);
});

test('after slots get shorter, a longer visit still takes all of its time', async () => {
  const { family, doctor } = await withAppointment(at('09:00'), [monday('09:00', '12:00', 30)]);
  assert.deepEqual((await setHours(doctor, doctor, monday('09:00', '12:00'))).body.stranded, []);
  assert.equal((await slotStarts(family, doctor))[0], at('09:30'));
  assertRefused(await book(await practice.addFamily(), doctor, at('09:15')), 409, 'slot_taken');
});

test('shorter hours strand a visit until the desk moves it', async () => {
  const { family, doctor, appointment } = await withAppointment(at('11:45'));
  const { body } = await setHours(doctor, doctor, monday('09:00', '11:55'));
  assert.deepEqual(ids(body.stranded), [appointment.id]);
  assert.equal(body.stranded[0].guardian.phone, family.phone);
  assert.deepEqual(await strandedOf(doctor), [appointment.id]);
  await desk.ok.post(`/appointments/${appointment.id}/reschedule`, { startsAt: at('09:00') });
  assert.deepEqual(await strandedOf(doctor), []);
});

test('a blocked run of dates keeps and lists its visits, until it is opened again', async () => {
  const { family, doctor, appointment } = await withAppointment(at('09:00', '2027-03-09'));
  const path = `/doctors/${doctor.id}/blocked-dates`;
  const reply = await desk.post(path, { date: '2027-03-08', until: '2027-03-10', reason: 'Sick' });
  assert.deepEqual([reply.status, reply.body.date], [201, '2027-03-08']);
  assert.deepEqual(
    [ids(reply.body.stranded), await strandedOf(doctor)],
    [[appointment.id], [appointment.id]],
  );
  assert.equal((await family.ok.get(`/appointments/${appointment.id}`)).status, 'booked');
  assert.deepEqual(await slotStarts(family, doctor, '2027-03-08', '2027-03-10'), []);

  const again = await admin.ok.post(path, { date: '2027-03-09' });
  assert.deepEqual([again.reason, again.stranded, again.strandedCount], ['Sick', [], 1]);

  await doctor.ok.delete(`${path}/2027-03-09?until=2027-03-10`);
  assert.deepEqual(
    (await doctor.ok.get(path)).items.map(({ date }) => date),
    ['2027-03-08'],
  );
  assert.deepEqual(await strandedOf(doctor), []);
  assertRefused(await desk.post(path, { date: '2027-02-28' }), 400, 'invalid');
});

test('a deactivated doctor is not offered, and their visits wait for the desk', async () => {
  const { family, doctor, appointment } = await withAppointment(at('09:00'));
  await updateUser(practice.context.db, doctor.id, { active: false });
  assert.ok(!ids((await family.ok.get('/doctors')).items).includes(doctor.id));
  assert.deepEqual(await slotStarts(family, doctor), []);
  assert.deepEqual(await strandedOf(doctor), [appointment.id]);
  const { id: doctorId } = await practice.addDoctor();
  await desk.ok.post(`/appointments/${appointment.id}/reschedule`, {
    startsAt: at('09:00'),
    doctorId,
  });
  assert.deepEqual(await strandedOf(doctor), []);
});

test('the next free time skips what is taken or blocked, however far off it is', async () => {
  const { family, doctor } = await withAppointment(at('09:00', '2027-03-01'), [
    monday('09:00', '09:30'),
  ]);
  const nextFree = async () =>
    (await family.ok.get('/doctors')).items.find(({ id }) => id === doctor.id).nextFreeAt;
  const block = until =>
    doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: '2027-03-01', until });
  assert.equal(await nextFree(), at('09:15', '2027-03-01'));
  const { items } = await family.ok.get(`/doctors/${doctor.id}/days`);
  assert.deepEqual([items.length, ...[0, 1, 7].map(day => items[day].freeSlots)], [61, 1, 0, 2]);
  await block('2027-04-25');
  assert.equal(await nextFree(), '2027-04-26T13:00:00.000Z');
  await block('2027-04-26');
  assert.equal(await nextFree(), null);
});

test("a colleague, a family and another clinic's desk cannot touch a schedule", async () => {
  const doctor = await practice.addDoctor();
  const farDesk = await practice.addDesk({ clinic: await practice.addClinic() });
  for (const person of [await practice.addDoctor(), await practice.addFamily(), farDesk]) {
    assertRefused(await setHours(person, doctor), 403, 'forbidden');
    assertRefused(await person.get(`/doctors/${doctor.id}/blocked-dates`), 403, 'forbidden');
  }
});
