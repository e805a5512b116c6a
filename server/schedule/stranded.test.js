import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { updateUser } from '../users/users.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';
import { act, bookedFamily, MID_MORNING } from '../testing/queue.js';

const practice = await startPractice({ now: MID_MORNING });
after(practice.stop);
const desk = await practice.addDesk();

const TODAY = '2027-03-01';
const ids = appointments => appointments.map(appointment => appointment.id).sort();
const blockToday = doctor => desk.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: TODAY });
const strandedOf = async doctor =>
  ids((await desk.ok.get(`/appointments?view=stranded&doctorId=${doctor.id}`)).items);

async function walkIn(doctor) {
  const { child } = await practice.addFamily();
  const appointment = { childId: child.id, doctorId: doctor.id, type: 'clinic' };
  return desk.ok.post('/appointments/unscheduled', appointment);
}

test("everyone who waits for a sick doctor is on the desk's list, however they got there", async () => {
  const doctor = await practice.addDoctor();
  const [called, waiting] = [await walkIn(doctor), await walkIn(doctor)];
  const { appointment: missed } = await bookedFamily(practice, doctor, -30);
  await act(doctor, 'start', called);
  await act(doctor, 'no-show', missed);
  assert.deepEqual(ids((await blockToday(doctor)).stranded), [waiting.id]);

  await act(doctor, 'return', called);
  await act(desk, 'check-in', missed);
  assert.deepEqual(await strandedOf(doctor), ids([called, waiting, missed]));

  await desk.ok.delete(`/doctors/${doctor.id}/blocked-dates/${TODAY}`);
  assert.deepEqual(await strandedOf(doctor), []);
});

test('a change of hours strands no walk-in', async () => {
  const doctor = await practice.addDoctor();
  await walkIn(doctor);
  const { stranded } = await desk.ok.put(`/doctors/${doctor.id}/availability`, { blocks: [] });
  assert.deepEqual(stranded, []);
});

test('the family of a stranded visit hears of it, and is sent to the desk to check in', async () => {
  const doctor = await practice.addDoctor();
  const family = await bookedFamily(practice, doctor, 20);
  const path = `/appointments/${family.appointment.id}`;
  assert.equal((await family.ok.get(path)).stranded, false);
  const socket = await family.connect();
  await blockToday(doctor);
  assert.deepEqual((await socket.next('stale')).keys, [['appointments']]);
  assert.equal((await family.ok.get(path)).stranded, true);
  const { message } = assertRefused(await family.post(`${path}/check-in`), 403, 'staff_only');
  assert.match(message, /doctor is not available/);
  assert.equal((await act(desk, 'cancel', family.appointment)).stranded, false);
});

test('a doctor who is away is not said to be late', async () => {
  const doctor = await practice.addDoctor();
  const waitingSince = { status: 'checked_in', position: 1, enteredAt: '2027-03-01T14:00:00Z' };
  await bookedFamily(practice, doctor, -42, waitingSince);
  const read = async () => {
    const { dayOff, lateMinutes } = await desk.ok.get(`/doctors/${doctor.id}/queue`);
    return [dayOff, lateMinutes > 0];
  };
  assert.deepEqual(await read(), [false, true]);
  await blockToday(doctor);
  assert.deepEqual(await read(), [true, false]);
});

test("a deactivated doctor's visits are stranded too", async () => {
  const doctor = await practice.addDoctor();
  const appointment = await walkIn(doctor);
  await updateUser(practice.context.db, doctor.id, { active: false });
  assert.deepEqual(await strandedOf(doctor), [appointment.id]);
  assert.equal((await desk.ok.get(`/appointments/${appointment.id}`)).stranded, true);
});
