import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { checkInOpensAt } from './appointment-status.js';
import { MINUTE } from './calendar.js';
import { checkInPlanOf, firstToLeaveFor, isBackToBack, tripsOf } from './trips.js';

const NINE = Date.parse('2027-03-01T09:00:00Z');

const visit = (id, minute, rest) => ({
  id,
  childId: id,
  doctorId: 'doctor',
  clinicId: 'clinic',
  type: 'clinic',
  status: 'booked',
  date: '2027-03-01',
  startsAt: NINE + minute * MINUTE,
  endsAt: NINE + (minute + 15) * MINUTE,
  ...rest,
});

const idsOf = trips => trips.map(trip => trip.map(({ id }) => id).join(''));

test('visits within an hour of the last one’s end are one trip, whichever the doctors', () => {
  const visits = [visit('c', 150), visit('a', 0), visit('b', 75, { doctorId: 'other' })];
  assert.deepEqual(idsOf(tripsOf([...visits, visit('d', 226)])), ['abc', 'd']);
});

test('a call, another clinic, another day and a canceled visit are not part of it', () => {
  for (const change of [{ type: 'video' }, { clinicId: 'other' }, { date: '2027-03-02' }]) {
    assert.deepEqual(idsOf(tripsOf([visit('a', 0), visit('b', 15, change)])), ['a', 'b']);
  }
  const canceled = visit('b', 60, { status: 'cancelled' });
  assert.deepEqual(idsOf(tripsOf([visit('a', 0), canceled, visit('c', 120)])), ['a', 'c']);
});

test('nobody joins before their own check-in opens, except right behind a sibling', () => {
  const slots = fc.uniqueArray(fc.nat(10), { minLength: 1, maxLength: 5 });
  const property = fc.property(slots, fc.func(fc.nat(1)), fc.nat(40), (slots, doctorOf, minute) => {
    const [trip] = tripsOf(slots.map(slot => visit(slot, 15 * slot, { doctorId: doctorOf(slot) })));
    const now = checkInOpensAt(trip[0]) + minute * MINUTE;
    const plan = checkInPlanOf(trip, now);
    assert.equal(plan.length, trip.length);
    for (const [index, { visit, behind, joinsAt }] of plan.entries()) {
      const last = plan[index - 1];
      const isBeside = Boolean(last) && !last.joinsAt && isBackToBack(last.visit, visit);
      assert.equal(behind, isBeside ? last.visit : undefined);
      const waits = !isBeside && now < checkInOpensAt(visit);
      assert.equal(joinsAt, waits ? checkInOpensAt(visit) : undefined);
    }
  });
  fc.assert(property, { seed: 2027 });
});

test('a child’s second visit waits, since a child holds one place at a time', () => {
  const plan = checkInPlanOf([visit('a', 0), visit('b', 15, { childId: 'a' })], NINE);
  assert.deepEqual(
    plan.map(({ joinsAt }) => Boolean(joinsAt)),
    [false, true],
  );
});

test('a family leaves at the earliest of its times', () => {
  const away = comeInAt => ({ queue: { away: true, toldToComeIn: false, comeInAt } });
  const visits = [{ queue: null }, away(null), away(NINE + MINUTE), away(NINE)];
  assert.equal(firstToLeaveFor(visits).comeInAt, NINE);
});
