import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { at, book } from '../testing/booking.js';
import { startMailbox } from '../testing/mailbox.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { times } from '../testing/times.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});
beforeEach(() => practice.clock.set(MONDAY_MORNING));
const desk = await practice.addDesk();

const FREED = at('09:00');
const later = index =>
  new Date(
    Date.parse(at('09:00', index < 25 ? '2027-03-10' : '2027-03-11')) + (index % 25) * 900_000,
  ).toISOString();

async function bookedFamily(doctor, startsAt, fields) {
  const family = await practice.addFamily();
  const { id } = (await book(family, doctor, startsAt, fields)).body;
  const path = `/appointments/${id}`;
  return {
    ...family,
    path,
    ask: (wantsEarlier = true) => family.ok.patch(path, { wantsEarlier }),
    take: offer => family.post(`${path}/reschedule`, offer),
    cancel: () => desk.ok.post(`${path}/cancel`),
    async offers() {
      const { items } = await family.ok.get('/notices');
      return items.filter(({ kind }) => kind === 'earlier_slot').map(({ offer }) => offer);
    },
  };
}

// They ask in the order given.
async function waitingFamilies(doctor, count) {
  const families = await times(count, index => bookedFamily(doctor, later(count - index)));
  for (const family of families) await family.ask();
  return families;
}

const offerCounts = async families =>
  Promise.all(families.map(async family => (await family.offers()).length));

test('a freed slot goes to the three who asked first; the first to take it has it, and the rest keep their turn', async () => {
  const doctor = await practice.addDoctor();
  const [holder, nextHolder] = [
    await bookedFamily(doctor, FREED),
    await bookedFamily(doctor, at('10:00')),
  ];
  practice.clock.freeze();
  const families = await waitingFamilies(doctor, 5);
  await families[0].ask();
  await holder.cancel();
  assert.deepEqual(await offerCounts(families), [1, 1, 1, 0, 0]);

  const [offer] = await families[1].offers();
  assert.deepEqual(offer, { doctorId: doctor.id, startsAt: FREED });
  const { body } = await families[1].take(offer);
  assert.deepEqual([body.startsAt, body.wantsEarlier], [FREED, false]);
  // The slot that the winner left is earlier only for the first family.
  assert.deepEqual(await families[0].offers(), [{ doctorId: doctor.id, startsAt: later(4) }]);
  assert.deepEqual(await offerCounts(families), [1, 0, 0, 0, 0]);

  await nextHolder.cancel();
  assert.deepEqual(await offerCounts(families), [2, 0, 1, 1, 0]);
  await families[0].ask(false);
  await bookedFamily(doctor, at('10:00'));
  assert.deepEqual(await offerCounts(families), [0, 0, 0, 0, 0]);
});

test('50 racers for an offered slot leave one winner, and nobody without their visit', async () => {
  const doctor = await practice.addDoctor();
  const holder = await bookedFamily(doctor, FREED);
  const families = await times(50, index => bookedFamily(doctor, later(index)));
  await Promise.all(families.map(family => family.ask()));
  await holder.cancel();
  const replies = await Promise.all(
    families.map(family => family.take({ doctorId: doctor.id, startsAt: FREED })),
  );

  const winner = replies.findIndex(({ status }) => status === 200);
  assert.deepEqual(
    replies.map(({ body }) => body.error?.code ?? 'won'),
    families.map((_, index) => (index === winner ? 'won' : 'slot_taken')),
  );
  const visits = await Promise.all(families.map(family => family.ok.get(family.path)));
  assert.deepEqual(
    visits.map(({ status, startsAt, wantsEarlier }) => [status, startsAt, wantsEarlier]),
    families.map((_, index) => [
      'booked',
      index === winner ? FREED : later(index),
      index !== winner,
    ]),
  );
  const offers = (await Promise.all(families.map(family => family.offers()))).flat();
  assert.ok(offers.every(({ startsAt }) => startsAt !== FREED));
});

test('nobody is offered a slot that is held, for the other purpose, or while the child is busy', async () => {
  const hours = [
    { weekday: 1, start: '09:00', end: '10:00', slotMinutes: 15, purpose: 'sick' },
    { weekday: 1, start: '10:00', end: '11:00', slotMinutes: 15, opensHoursBefore: 24 },
    { weekday: 3, start: '09:00', end: '17:00', slotMinutes: 15 },
  ];
  const doctor = await practice.addDoctor({ hours });
  const purposes = ['checkup', undefined, 'sick', 'sick'];
  const families = await times(4, index =>
    bookedFamily(doctor, later(index), { purpose: purposes[index] }),
  );
  for (const family of families) await family.ask();
  await book(families[2], await practice.addDoctor(), FREED);
  for (const startsAt of [at('10:00'), FREED]) {
    const { id: childId } = (await practice.addFamily()).child;
    await desk.ok.post(
      `/appointments/${(await book(desk, doctor, startsAt, { childId })).body.id}/cancel`,
    );
  }
  assert.deepEqual(await offerCounts(families), [0, 0, 0, 1]);
});

test('an offer goes when the child gets a visit with another doctor at its time', async () => {
  const doctor = await practice.addDoctor();
  const holder = await bookedFamily(doctor, FREED);
  const families = await waitingFamilies(doctor, 2);
  await holder.cancel();
  assert.deepEqual(await offerCounts(families), [1, 1]);
  await book(families[0], await practice.addDoctor(), FREED);
  await book(families[1], await practice.addDoctor(), at('09:15'));
  assert.deepEqual(await offerCounts(families), [0, 1]);
});

test('a day that opens again is offered once to each, and one that is blocked takes its offers back', async () => {
  const doctor = await practice.addDoctor();
  const path = `/doctors/${doctor.id}/blocked-dates`;
  await desk.ok.post(path, { date: '2027-03-08' });
  const families = await waitingFamilies(doctor, 4);
  await desk.ok.delete(`${path}/2027-03-08`);
  assert.deepEqual(
    await Promise.all(
      families.map(async family => (await family.offers()).map(offer => offer.startsAt)),
    ),
    [[FREED], [FREED], [FREED], [at('09:15')]],
  );
  await desk.ok.post(path, { date: '2027-03-08', start: '08:00', end: '09:15' });
  assert.deepEqual(await offerCounts(families), [0, 0, 0, 1]);
});

test('at night, only a slot within a day is mailed at once, and a slot that is gone by morning never', async () => {
  const doctor = await practice.addDoctor();
  const starts = [at('09:00', '2027-03-02'), FREED, at('10:00')];
  const holders = await times(3, index => bookedFamily(doctor, starts[index]));
  const [family] = await waitingFamilies(doctor, 1);
  async function mailed() {
    await practice.context.mail.sendDue();
    const mails = mailbox.mails.filter(
      ({ to, subject }) => to === family.email && /earlier/.test(subject),
    );
    return mails.map(({ text }) => /Free: (.*) \(/.exec(text)[1]);
  }
  practice.clock.set(at('23:00', '2027-03-01'));
  for (const holder of holders) await holder.cancel();
  assert.deepEqual(
    [await mailed(), (await family.offers()).length],
    [['Tue, Mar 2, 2027 at 9:00 AM'], 3],
  );
  await bookedFamily(doctor, at('10:00'));
  practice.clock.set(at('07:01', '2027-03-02'));
  assert.deepEqual((await mailed()).slice(1), ['Mon, Mar 8, 2027 at 9:00 AM']);
});
