import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { simulate } from '../bench/mornings/simulate.js';
import { MINUTE } from './calendar.js';
import { waitsOf } from './waits.js';

const at = time => Date.parse(`2027-03-01T${time}:00Z`);
const period = (start, end, rest) => ({
  start: at(start),
  end: at(end),
  endsInTimeOff: false,
  ...rest,
});

function appointment(id, status, start, rest) {
  const startsAt = typeof start === 'string' ? at(start) : start;
  const times = { startsAt, endsAt: startsAt + 15 * MINUTE, enteredAt: startsAt - 10 * MINUTE };
  return { id, status, type: 'clinic', scheduled: true, position: id, ...times, ...rest };
}

const consults = (count, slotMinutes, consultMinutes) =>
  Array.from({ length: count }, () => ({ scheduled: true, slotMinutes, consultMinutes }));

const dayOf = (appointments, rest) => ({
  appointments,
  periods: [period('09:00', '12:00'), period('13:00', '17:00')],
  history: [],
  ...rest,
});

const likelyTimes = (day, time) =>
  [...waitsOf(day, at(time)).values()].map(
    ({ forecast }) => forecast?.likelyAt.toISOString().slice(11, 16) ?? null,
  );

test('a doctor sees the morning out before a break, but not once it has begun or in time off', () => {
  const queue = [
    appointment(1, 'checked_in', '11:30'),
    appointment(2, 'checked_in', '11:45'),
    appointment(3, 'checked_in', '13:00'),
  ];
  const history = consults(60, 15, 15);
  assert.deepEqual(likelyTimes(dayOf(queue, { history }), '11:55'), ['11:55', '12:10', '13:00']);
  assert.deepEqual(likelyTimes(dayOf(queue, { history }), '12:30'), ['13:00', '13:15', '13:30']);
  const periods = [period('09:00', '12:00', { endsInTimeOff: true }), period('13:00', '17:00')];
  assert.deepEqual(likelyTimes(dayOf(queue, { history, periods }), '11:55'), [
    '11:55',
    '13:00',
    '13:15',
  ]);
});

test("each slot length has the doctor's own pace", () => {
  const history = [...consults(50, 15, 10), ...consults(50, 30, 42)];
  const queue = [
    appointment(1, 'checked_in', '09:00'),
    appointment(2, 'checked_in', '09:15', { endsAt: at('09:45') }),
    appointment(3, 'checked_in', '09:45'),
  ];
  assert.deepEqual(likelyTimes(dayOf(queue, { history }), '09:00'), ['09:00', '09:10', '09:50']);
});

test('a doctor whose families often stay away is forecast to get to the last one sooner', () => {
  const booked = Array.from({ length: 10 }, (_, index) =>
    appointment(index, 'booked', at('09:00') + index * 15 * MINUTE, { enteredAt: null }),
  );
  const slow = consults(50, 15, 25);
  const missed = Array(50).fill({ scheduled: true, missed: true, slotMinutes: 15 });
  const last = history => likelyTimes(dayOf(booked, { history }), '08:30').at(-1);
  assert.ok(last(slow) >= '12:20' && last([...slow, ...missed]) <= '11:40');
});

test("a child at the doctor's other clinic is not called until the doctor is there", () => {
  const periods = [
    period('09:00', '12:00', { clinicId: 'a' }),
    period('13:00', '17:00', { clinicId: 'b' }),
  ];
  const day = dayOf([appointment(1, 'checked_in', '13:00', { clinicId: 'b' })], { periods });
  assert.equal(waitsOf(day, at('11:30')).get(1).queue.isNext, false);
  assert.deepEqual(likelyTimes(day, '11:30'), ['13:00']);
});

test('a family that comes after the doctor has moved to another clinic is not next, and holds up nobody', () => {
  const periods = [
    period('09:00', '12:00', { clinicId: 'a' }),
    period('13:00', '17:00', { clinicId: 'b' }),
  ];
  const dayWith = arrivedAt =>
    dayOf(
      [
        appointment(1, 'checked_in', '11:45', { clinicId: 'a', arrivedAt: at(arrivedAt) }),
        appointment(2, 'checked_in', '13:15', { clinicId: 'b' }),
      ],
      { periods },
    );
  assert.equal(waitsOf(dayWith('13:10'), at('13:15')).get(2).queue.isNext, true);
  assert.deepEqual(likelyTimes(dayWith('13:10'), '13:15'), [null, '13:15']);
  // One who came in time is still seen by a doctor who overruns.
  const lastSeen = {
    clinicId: 'a',
    type: 'clinic',
    calledAt: at('12:58'),
    ...consults(1, 15, 15)[0],
  };
  const overrun = { ...dayWith('11:50'), history: [lastSeen] };
  assert.equal(waitsOf(overrun, at('13:15')).get(1).queue.isNext, true);
  assert.deepEqual(likelyTimes(dayWith('11:50'), '13:15'), [null, '13:15']);
});

test('while a queue stands still, no card flips between the sum of the slots and the forecast', () => {
  const queue = Array.from({ length: 8 }, (_, index) => appointment(index, 'checked_in', '10:00'));
  for (let minutes = 8; minutes <= 22; minutes++) {
    const day = dayOf(queue, { history: consults(60, 15, minutes) });
    const leadsWithSum = time =>
      [...waitsOf(day, at(time)).values()].map(
        ({ queue }) => queue.likelyMinutes === queue.waitMinutes,
      );
    for (const time of ['10:01', '10:02', '10:03', '10:04']) {
      assert.deepEqual(leadsWithSum(time), leadsWithSum('10:00'), `${minutes} min, at ${time}`);
    }
  }
});

test('a visit is missed 30 minutes after its turn came, however late the doctor was', () => {
  const overdue = appointment(2, 'booked', '09:15', { enteredAt: null });
  const waitAt = (time, day) => waitsOf(day, at(time)).get(2);
  assert.deepEqual(waitAt('09:20', dayOf([overdue])).checkInClosesAt, new Date(at('09:45')));
  assert.ok(waitAt('09:45', dayOf([overdue])).forecast);
  assert.equal(waitAt('09:46', dayOf([overdue])).forecast, null);

  const long = appointment(1, 'in_consult', '09:00', { calledAt: at('09:00') });
  const meanwhile = waitAt('10:10', dayOf([long, overdue]));
  assert.ok(meanwhile.forecast && meanwhile.checkInClosesAt === null);
  const after = dayOf([overdue], { history: [{ ...long, slotMinutes: 15, consultMinutes: 75 }] });
  assert.deepEqual(waitAt('10:20', after).checkInClosesAt, new Date(at('10:45')));
  assert.equal(waitAt('14:00', after).forecast, null);
});

test('on any day the parts of a card agree, and two servers give the same', () => {
  const visit = fc.record({
    status: fc.constantFrom('booked', 'checked_in', 'checked_in', 'no_show'),
    slot: fc.nat(31),
    minutes: fc.constantFrom(10, 15, 30),
    travelMinutes: fc.constantFrom(0, 0, 20),
  });
  const lengths = fc.array(fc.integer({ min: 0, max: 200 }), { maxLength: 100, size: 'max' });
  const inputs = [fc.array(visit, { maxLength: 20 }), lengths, fc.nat(600), fc.option(fc.nat(90))];
  const property = fc.property(...inputs, (visits, lengths, minute, elapsed) => {
    const now = at('08:00') + minute * MINUTE;
    const appointments = visits.map(({ status, slot, minutes, travelMinutes }, index) => {
      const startsAt = at('09:00') + slot * 15 * MINUTE;
      const endsAt = startsAt + minutes * MINUTE;
      return appointment(index, status, startsAt, { endsAt, travelMinutes });
    });
    const calledAt = now - elapsed * MINUTE;
    if (elapsed !== null) appointments.push(appointment(99, 'in_consult', '09:00', { calledAt }));
    const day = dayOf(appointments, { history: lengths.flatMap(one => consults(1, 15, one)) });
    const waits = waitsOf(day, now);
    assert.deepEqual(waitsOf({ ...day }, now + 900), waits);

    for (const { id, status } of appointments) {
      const { queue, forecast, checkInClosesAt } = waits.get(id);
      const isExpected = status === 'booked' && now <= (checkInClosesAt ?? Infinity);
      assert.equal(Boolean(forecast), isExpected || status === 'checked_in');
      if (!forecast) continue;
      const { earliestAt, likelyAt, latestAt } = forecast;
      assert.ok(earliestAt <= likelyAt && likelyAt <= latestAt && likelyAt >= now);
      assert.ok([earliestAt, likelyAt, latestAt].every(time => time % (5 * MINUTE) === 0));
      if (!queue) continue;
      const leadAt = now + queue.likelyMinutes * MINUTE;
      assert.ok(earliestAt <= leadAt && leadAt <= latestAt);
      const { lowMinutes = 0, highMinutes = Infinity } = queue.range ?? {};
      const isInRange = lowMinutes <= queue.waitMinutes && queue.waitMinutes <= highMinutes;
      assert.equal(queue.likelyMinutes === queue.waitMinutes, isInRange);
      assert.equal(queue.comeInAt !== null, queue.away);
      assert.ok(!queue.away || (queue.comeInAt <= likelyAt && !queue.isNext));
    }
  });
  fc.assert(property, { seed: 2027 });
});

// The benchmark plays more mornings, of every kind.
test('on overbooked mornings it beats "running late", holds, and empties the waiting room', () => {
  const figures = simulate('overbooked', { seed: 7, mornings: 40 });
  const { inRoom, elsewhere, error, baselineError, coverage } = figures;
  const all = JSON.stringify(figures);
  assert.ok(error < 0.75 * baselineError && coverage >= 0.75 && coverage <= 0.88, all);
  assert.ok(inRoom.roomMinutes > 35 && elsewhere.roomMinutes < 12, all);
  assert.ok(elsewhere.minutes < 1.05 * inRoom.minutes, all);
});
