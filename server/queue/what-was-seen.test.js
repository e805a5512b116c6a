import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';
import { act, bookedFamily, MID_MORNING, namesInQueue, queuedFamilies } from '../testing/queue.js';

const practice = await startPractice({ now: MID_MORNING });
after(practice.stop);
const desk = await practice.addDesk();

async function morning() {
  const doctor = await practice.addDoctor();
  const families = await queuedFamilies(practice, { doctor, desk }, ['Ada', 'Ben', 'Cleo']);
  const [ada, ben, cleo] = families.map(family => family.appointment);
  return { doctor, ada, ben, cleo, path: `/doctors/${doctor.id}/queue` };
}

test('Call next calls the child that it named, or nobody', async () => {
  const { doctor, ada, ben, path } = await morning();
  const named = async () =>
    (await doctor.ok.get(path)).entries
      .filter(one => one.isFirstToCall)
      .map(one => one.appointmentId);
  const call = ({ id }) => doctor.post(`${path}/call-next`, { appointmentId: id });
  assert.deepEqual(await named(), [ada.id]);
  await desk.ok.post(`/appointments/${ada.id}/wait-elsewhere`, { travelMinutes: 20 });
  assertRefused(await call(ada), 409, 'changed');
  assert.deepEqual(await named(), [ben.id]);
  assert.equal((await call(ben)).status, 200);
  await act(doctor, 'complete', ben);
  assertRefused(await call(ben), 409, 'changed');
});

test('a skip that is sent twice moves the child once', async () => {
  const { doctor, ada, ben, cleo, path } = await morning();
  const skip = ({ id }) => desk.post(`${path}/skip`, { appointmentId: ada.id, behindId: id });
  const replies = await Promise.all([skip(ben), skip(ben)]);
  assert.deepEqual(
    replies.map(reply => reply.status),
    [200, 200],
  );
  assert.deepEqual(await namesInQueue(desk, doctor), ['Ben', 'Ada', 'Cleo']);
  await act(desk, 'undo-check-in', cleo);
  assertRefused(await skip(cleo), 409, 'changed');
});

test('Just seen goes by when each visit was completed', async () => {
  const { doctor, ada, ben, cleo, path } = await morning();
  async function see(appointment, step = 'start') {
    await act(doctor, step, appointment);
    practice.clock.advance(MINUTE);
    await act(doctor, 'complete', appointment);
    return (await doctor.ok.get(`${path}/just-seen`)).items.map(one => one.child.fullName);
  }
  await see(cleo);
  await see(ben);
  assert.deepEqual(await see(ada), ['Ada', 'Ben']);
  assert.deepEqual(await see(ben, 'reopen'), ['Ben', 'Ada']);
  assertRefused(await desk.post(`/appointments/${ada.id}/undo-close`), 409, 'wrong_status');
});

test('closing an unfinished visit can be undone, once', async () => {
  const doctor = await practice.addDoctor();
  for (const [index, status] of ['booked', 'checked_in', 'in_consult'].entries()) {
    const { appointment } = await bookedFamily(practice, doctor, 30 * index - 24 * 60, { status });
    const listedAs = async () =>
      (await desk.ok.get('/queues')).unfinished.find(({ id }) => id === appointment.id)?.status;
    for (const step of status === 'in_consult' ? ['complete'] : ['complete', 'no-show']) {
      await act(desk, step, appointment);
      assert.equal(await listedAs(), undefined);
      await act(desk, 'undo-close', appointment);
      assert.equal(await listedAs(), status);
    }
    assertRefused(
      await desk.post(`/appointments/${appointment.id}/undo-close`),
      409,
      'wrong_status',
    );
  }
});
