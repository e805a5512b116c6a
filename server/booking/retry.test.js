import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, beforeEach, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
beforeEach(() => practice.clock.set(MONDAY_MORNING));
const desk = await practice.addDesk();

const TODAY = '2027-03-01';

async function firstTry(startsAt = at('09:00')) {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const clientId = randomUUID();
  const send = (time, fields) =>
    book(family, doctor, time, { clientId, reason: 'Cough', ...fields });
  const visits = async () => (await family.ok.get('/appointments')).items;
  const first = (await send(startsAt, { attempt: 1 })).body;
  return { family, doctor, send, visits, first, path: `/appointments/${first.id}` };
}

test('a retry with a corrected reason, time, type or doctor leaves one visit, as corrected', async () => {
  const { family, doctor, send, visits, first } = await firstTry();
  const reason = 'Cough, blue lips at night';
  const corrected = await send(at('09:00'), { reason });
  assert.deepEqual([corrected.status, corrected.body], [200, { ...first, reason }]);

  assert.equal((await send(at('13:00'), { reason })).body.startsAt, at('13:00'));
  assert.equal((await slotStarts(family, doctor))[0], at('09:00'));
  assert.equal((await send(at('13:00'), { reason, type: 'video' })).body.type, 'video');
  const { id: doctorId } = await practice.addDoctor();
  await send(at('13:00'), { doctorId });
  assert.deepEqual(
    (await visits()).map(one => [one.id, one.doctorId, one.type, one.reason]),
    [[first.id, doctorId, 'clinic', 'Cough']],
  );
});

test('a delayed request undoes neither a correction nor a later move', async () => {
  const { send, path } = await firstTry();
  await send(at('09:00'), { reason: 'Blue lips', attempt: 2 });
  assert.equal((await send(at('09:00'), { attempt: 1 })).body.reason, 'Blue lips');
  await desk.ok.post(`${path}/reschedule`, { startsAt: at('11:00') });
  const repeat = await send(at('09:00'), { reason: 'Blue lips', attempt: 3 });
  assert.deepEqual([repeat.status, repeat.body.startsAt], [200, at('11:00')]);
});

test('when the corrected time is gone, the reason is saved and the first time is named', async () => {
  const { doctor, send, visits } = await firstTry();
  await book(await practice.addFamily(), doctor, at('10:00'));
  for (let tries = 0; tries < 2; tries++) {
    const reply = await send(at('10:00'), { reason: 'Blue lips' });
    assert.match(
      assertRefused(reply, 409, 'slot_taken').message,
      /booked, for Mon, Mar 8, 2027 at 9:00 AM/,
    );
  }
  assert.deepEqual(
    (await visits()).map(one => [one.startsAt, one.reason]),
    [[at('09:00'), 'Blue lips']],
  );
});

test('a correction passes the cutoff only for a few minutes, and never changes the child', async () => {
  practice.clock.set(at('07:30', TODAY));
  const { family, send } = await firstTry(at('09:00', TODAY));
  assert.equal((await send(at('09:15', TODAY))).body.startsAt, at('09:15', TODAY));
  practice.clock.advance(16 * MINUTE);
  assertRefused(await send(at('15:00')), 403, 'staff_only');
  const { id: childId } = await practice.addChild(family);
  assertRefused(await send(at('15:00'), { childId }), 400, 'invalid');
});

test('a desk corrects what it booked at another site', async () => {
  const { family, doctor } = await firstTry();
  const farDesk = await practice.addDesk({ clinic: await practice.addClinic() });
  const fields = { childId: family.child.id, clientId: randomUUID() };
  const { id } = (await book(farDesk, doctor, at('14:00'), fields)).body;
  const { body } = await book(farDesk, doctor, at('14:15'), fields);
  assert.deepEqual([body.id, body.startsAt], [id, at('14:15')]);
});

test('the reason can be edited, by the family or the desk, until the consult starts', async () => {
  const { family, doctor, path } = await firstTry(at('09:00', TODAY));
  assert.equal((await family.ok.patch(path, { reason: ' Worse ' })).reason, 'Worse');
  assert.equal((await family.ok.patch(path, { wantsEarlier: true })).reason, 'Worse');
  assertRefused(await family.patch(path, { reason: 'é'.repeat(301) }), 400, 'invalid');
  await desk.ok.post(`${path}/check-in`);
  const socket = await doctor.connect();
  assert.equal((await desk.ok.patch(path, { reason: 'Wheezing' })).queue.position, 1);
  await socket.next('queue.updated', ({ entries }) => entries[0].appointment.reason === 'Wheezing');
  await doctor.ok.post(`${path}/start`);
  assertRefused(await family.patch(path, { reason: 'Late' }), 409, 'wrong_status');
  assert.equal((await family.ok.get(path)).reason, 'Wheezing');
});
