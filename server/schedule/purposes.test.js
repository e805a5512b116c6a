import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
beforeEach(() => practice.clock.set(MONDAY_MORNING));
const desk = await practice.addDesk();

const block = (weekday, start, end, rest) => ({ weekday, start, end, slotMinutes: 30, ...rest });
const MIXED = [
  block(1, '08:00', '09:00', { purpose: 'sick', opensHoursBefore: 18 }),
  block(1, '09:00', '10:00', { purpose: 'checkup' }),
  block(1, '10:00', '11:00'),
];

async function cast(blocks = MIXED, columns) {
  const doctor = await practice.addDoctor({ hours: [], ...columns });
  await doctor.ok.put(`/doctors/${doctor.id}/availability`, { blocks });
  return [await practice.addFamily(), doctor];
}

const slotsFor = async (person, doctor, purpose) =>
  (
    await person.ok.get(
      `/doctors/${doctor.id}/slots?from=2027-03-08&to=2027-03-08&purpose=${purpose}`,
    )
  ).items;

test("a family books only a slot that serves its purpose; without one the visit takes its block's", async () => {
  const [family, doctor] = await cast();
  const purposes = async purpose =>
    (await slotsFor(family, doctor, purpose)).map(slot => slot.purpose);
  assert.deepEqual(await purposes('sick'), ['any', 'any']);
  assert.deepEqual(await purposes('checkup'), ['checkup', 'checkup', 'any', 'any']);

  const refused = await book(family, doctor, at('09:00'), { purpose: 'sick' });
  assert.match(assertRefused(refused, 400, 'not_a_slot').message, /kept for checkups/);
  assert.equal((await book(family, doctor, at('09:00'))).body.purpose, 'checkup');
  const { id, purpose } = (await book(family, doctor, at('10:00'), { purpose: 'sick' })).body;
  assert.equal(purpose, 'sick');

  const move = person => person.post(`/appointments/${id}/reschedule`, { startsAt: at('09:30') });
  assertRefused(await move(family), 400, 'not_a_slot');
  assert.equal((await move(desk)).body.purpose, 'sick');
});

test('a held slot opens to families on time, its day says when, and the desk can use it before', async () => {
  const [family, doctor] = await cast();
  const monday = async () =>
    (await family.ok.get(`/doctors/${doctor.id}/days?purpose=sick`)).items.find(
      ({ date }) => date === '2027-03-08',
    );
  const opensAt = at('14:00', '2027-03-07');
  assert.deepEqual(await monday(), { date: '2027-03-08', freeSlots: 2, heldSlots: 2, opensAt });
  assert.match(
    assertRefused(await book(family, doctor, at('08:00')), 400, 'not_a_slot').message,
    /18 hours/,
  );
  assert.equal((await slotsFor(desk, doctor, 'sick'))[0].opensAt, opensAt);
  assert.equal((await book(desk, doctor, at('08:30'), { childId: family.child.id })).status, 201);

  practice.clock.set(Date.parse(opensAt) - 5000);
  assert.equal((await slotStarts(family, doctor))[0], at('09:00'));
  practice.clock.set(opensAt);
  assert.deepEqual(await monday(), { date: '2027-03-08', freeSlots: 3 });
  assert.equal((await book(family, doctor, at('08:00'), { purpose: 'sick' })).status, 201);
});

test('first available is the soonest across doctors and zones that fits, however far off', async () => {
  const tokyo = await practice.addClinic({ timezone: 'Asia/Tokyo' });
  const main = await practice.addClinic();
  const [family, near] = await cast([block(1, '20:00', '21:00', { purpose: 'sick' })], {
    clinic: main,
  });
  const [, far] = await cast([block(2, '09:45', '10:45')], {
    clinic: tokyo,
    consultTypes: ['video'],
  });
  const first = async query => (await family.ok.get(`/slots/first?${query}`)).items;
  const ours = async query =>
    (await first(`limit=100&${query}`)).filter(slot => [near.id, far.id].includes(slot.doctorId));
  const tonight = time => at(time, '2027-03-01');

  assert.deepEqual(
    (await ours('purpose=sick'))
      .slice(0, 4)
      .map(slot => [slot.startsAt, slot.doctorId, slot.clinicId]),
    [
      [tonight('19:45'), far.id, tokyo.id],
      [tonight('20:00'), near.id, main.id],
      [tonight('20:15'), far.id, tokyo.id],
      [tonight('20:30'), near.id, main.id],
    ],
  );
  assert.ok((await ours('purpose=checkup')).every(slot => slot.doctorId === far.id));
  assert.ok((await ours('type=clinic')).every(slot => slot.doctorId === near.id));

  const all = await first('limit=100');
  assert.deepEqual(await first('limit=3'), all.slice(0, 3));
  await near.ok.post(`/doctors/${near.id}/blocked-dates`, {
    date: '2027-03-01',
    until: '2027-04-25',
  });
  assert.deepEqual(
    (await first(`clinicId=${main.id}`)).map(slot => slot.startsAt),
    ['2027-04-27T00:00:00.000Z', '2027-04-27T00:30:00.000Z'],
  );
});
