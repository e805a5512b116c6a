import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { at, book, slotStarts } from '../testing/booking.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';
import { times } from '../testing/times.js';
import { bookVisits } from './book.js';

const practice = await startPractice();
after(practice.stop);

const cast = async doctor => [await practice.addFamily(), await practice.addDoctor(doctor)];

function tally(replies) {
  const counts = {};
  for (const { status, body } of replies) {
    const outcome = body.error?.code ?? status;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test('a booked slot is gone for others, and is free again once canceled', async () => {
  const [family, doctor] = await cast();
  const other = await practice.addFamily();
  const { status, body } = await book(family, doctor, '2027-03-08T09:00:00-05:00');
  assert.deepEqual(
    [status, body.status, body.startsAt, body.endsAt, body.date, body.bookedBy],
    [201, 'booked', at('09:00'), at('09:15'), '2027-03-08', family.id],
  );
  assert.deepEqual(body, await family.ok.get(`/appointments/${body.id}`));
  assert.equal((await slotStarts(other, doctor))[0], at('09:15'));
  const refusal = assertRefused(await book(other, doctor, at('09:00')), 409, 'slot_taken');
  assert.match(refusal.message, /^Slot just taken/);

  await family.ok.post(`/appointments/${body.id}/cancel`);
  assert.equal((await book(other, doctor, at('09:00'))).status, 201);
});

test('50 bookings of one slot at once give one winner', async () => {
  const doctor = await practice.addDoctor();
  const families = await times(50, () => practice.addFamily());
  const replies = await Promise.all(families.map(family => book(family, doctor, at('09:00'))));
  assert.deepEqual(tally(replies), { 201: 1, slot_taken: 49 });
});

test('8 bookings at once for one child, by the family and the desk, give three', async () => {
  const [family, desk] = [await practice.addFamily(), await practice.addDesk()];
  const doctors = await times(8, () => practice.addDoctor());
  const replies = await times(8, index =>
    book(index % 2 ? desk : family, doctors[index], at(`${index + 9}:00`.padStart(5, '0')), {
      childId: family.child.id,
    }),
  );
  assert.deepEqual(tally(replies), { 201: 3, limit_reached: 5 });
});

test('a child cannot be with two doctors at once, though a sibling can', async () => {
  const [family, doctor] = await cast();
  const others = await times(4, () => practice.addDoctor());
  const replies = await Promise.all(others.map(other => book(family, other, at('10:00'))));
  assert.deepEqual(tally(replies), { 201: 1, child_busy: 3 });
  const sibling = await practice.addChild(family);
  assert.equal((await book(family, doctor, at('10:00'), { childId: sibling.id })).status, 201);
});

test("the limit counts today's overdue visit, but not yesterday's or a closed one", async () => {
  const [family, doctor] = await cast();
  const add = (startsAt, status) =>
    practice.addAppointment({ child: family.child, doctor, startsAt, status });
  await add(at('23:00', '2027-02-28'), 'booked');
  await add(at('05:00', '2027-03-01'), 'completed');
  await add(at('06:00', '2027-03-01'), 'booked');
  assert.equal((await book(family, doctor, at('09:00'))).status, 201);
  assert.equal((await book(family, doctor, at('10:00'))).status, 201);
  assertRefused(await book(family, doctor, at('11:00')), 409, 'limit_reached');
  assertRefused(await book(family, doctor, at('10:00')), 409, 'slot_taken');
  assertRefused(await book(family, doctor, at('10:05')), 400, 'not_a_slot');
});

test('a time that is not on offer is refused', async () => {
  const hours = [1, 5, 6].map(weekday => ({
    weekday,
    start: '07:00',
    end: '12:00',
    slotMinutes: 30,
  }));
  const [family, doctor] = await cast({ hours, consultTypes: ['clinic'] });
  await doctor.ok.post(`/doctors/${doctor.id}/blocked-dates`, { date: '2027-03-05' });
  const starts = {
    'off the grid': at('09:10'),
    'a second late': '2027-03-08T14:00:01Z',
    'at closing time': at('12:00'),
    'on a day without hours': at('09:00', '2027-03-09'),
    'on a blocked date': at('09:00', '2027-03-05'),
    'in the past': at('09:00', '2027-02-22'),
    'within the hour': at('07:30', '2027-03-01'),
    'on the 61st day': '2027-05-01T13:00:00Z',
  };
  for (const [name, startsAt] of Object.entries(starts)) {
    assert.equal((await book(family, doctor, startsAt)).body.error?.code, 'not_a_slot', name);
  }
  assertRefused(await book(family, doctor, at('09:00'), { type: 'video' }), 400, 'not_a_slot');
  const gone = await practice.addDoctor({ active: false });
  assertRefused(await book(family, gone, at('09:00')), 400, 'not_a_slot');
  assert.deepEqual((await family.ok.get('/appointments')).items, []);
});

test('a repeated clientId gives the first booking, also at once', async () => {
  const [family, doctor] = await cast();
  const clientId = randomUUID();
  const replies = await times(6, () => book(family, doctor, at('09:00'), { clientId }));
  assert.deepEqual(tally(replies), { 200: 5, 201: 1 });
  assert.equal(new Set(replies.map(({ body }) => body.id)).size, 1);

  const other = await practice.addFamily();
  assertRefused(await book(other, doctor, at('09:00'), { clientId }), 409, 'slot_taken');
});

test('the reason may be left out, and holds 300 characters', async () => {
  const [family, doctor] = await cast();
  const tooLong = await book(family, doctor, at('09:00'), { reason: 'é'.repeat(301) });
  assert.match(assertRefused(tooLong, 400, 'invalid').fields.reason, /300/);
  assert.equal((await book(family, doctor, at('09:00'), { reason: undefined })).body.reason, '');
});

test("nobody books for another family's child", async () => {
  const [family, doctor] = await cast();
  const childId = family.child.id;
  for (const person of [await practice.addFamily(), doctor]) {
    assertRefused(await book(person, doctor, at('09:00'), { childId }), 403, 'forbidden');
  }
  assertRefused(await book(family, { id: randomUUID() }, at('09:00')), 404, 'not_found');
  assertRefused(await book(family, doctor, at('09:00'), { childId: doctor.id }), 404, 'not_found');
});

test('in a crowd each booking gets its own answer, and only those made are logged', async () => {
  const [family, doctor] = await cast();
  const [other, stranger] = await times(2, () => practice.addFamily());
  const replies = await Promise.all([
    book(stranger, doctor, at('09:00'), { childId: family.child.id }),
    book(stranger, doctor, at('09:07')),
    book(stranger, { id: randomUUID() }, at('09:00')),
    book(family, doctor, at('09:00')),
    book(other, doctor, at('09:15')),
  ]);
  assert.deepEqual(
    replies.map(({ body }) => body.error?.code ?? body.childId),
    ['forbidden', 'not_a_slot', 'not_found', family.child.id, other.child.id],
  );
  const logged = await practice.context.db
    .selectFrom('auditEvents')
    .select(['actorId', 'subjectId'])
    .where('actorId', 'in', [family.id, other.id, stranger.id])
    .execute();
  assert.deepEqual(
    new Set(logged.map(event => `${event.actorId} ${event.subjectId}`)),
    new Set(replies.slice(3).map(({ body }) => `${body.bookedBy} ${body.id}`)),
  );
});

test('a booking that the database turns down costs those in its transaction nothing', async () => {
  const [family, doctor] = await cast();
  const [unstorable, neighbour] = await times(2, () => practice.addFamily());
  const clientId = randomUUID();
  const request = (person, time, { reason = '', ...fields } = {}) =>
    bookVisits(practice.context, person.user, {
      visits: [{ childId: person.child.id, reason, photoKeys: [] }],
      doctorId: doctor.id,
      type: 'clinic',
      startsAt: at(time),
      ...fields,
    });
  // The neighbour wants the slots that the repeat and the unstorable one claim before they fail.
  const outcomes = await Promise.allSettled([
    request(family, '09:00', { clientId, attempt: 2 }),
    request(family, '09:15', { clientId, attempt: 1 }),
    request(unstorable, '09:30', { reason: null }),
    request(neighbour, '09:15'),
    request(neighbour, '09:30'),
  ]);
  const NOT_NULL_VIOLATION = '23502';
  assert.deepEqual(
    outcomes.map(({ value, reason }) => reason?.code ?? (value.isRepeat ? 'repeat' : 'booked')),
    ['booked', 'repeat', NOT_NULL_VIOLATION, 'booked', 'booked'],
  );
  const { items } = await doctor.ok.get('/appointments?view=upcoming');
  assert.deepEqual(
    items.map(appointment => appointment.id),
    [0, 3, 4].map(index => outcomes[index].value.rows[0].id),
  );
});
