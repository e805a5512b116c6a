import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { dateIn, DAY, MINUTE, minutesOf, offsetAt } from './calendar.js';
import { blocksOn } from './hours.js';
import { openPeriodsOf } from './open-periods.js';
import { openingAt } from './opening.js';

const clinic = { id: 'river', timezone: 'America/New_York' };
// The clocks change within the week after it.
const SAVED_AT = Date.parse('2027-03-10T15:00:00Z');

const clock = hour => `${String(hour).padStart(2, '0')}:00`;
const block = fc
  .tuple(fc.nat(6), fc.integer({ min: 4, max: 18 }), fc.integer({ min: 1, max: 5 }), fc.boolean())
  .map(([weekday, hour, hours, isHere]) => ({
    weekday,
    start: clock(hour),
    end: clock(hour + hours),
    clinicId: isHere ? clinic.id : 'hill',
  }));
const dates = fc.array(
  fc.nat(7).map(day => ({ clinicId: clinic.id, date: dateIn('UTC', SAVED_AT + day * DAY) })),
  { maxLength: 2 },
);
const schedule = fc.record({ blocks: fc.array(block), timeOff: dates, closures: dates });

function isAnyoneIn(schedules, now) {
  const date = dateIn(clinic.timezone, now);
  const minute = (now + offsetAt(clinic.timezone, now) - Date.parse(date)) / MINUTE;
  return schedules
    .flatMap(one => blocksOn(one, date))
    .some(
      at =>
        at.clinicId === clinic.id && minutesOf(at.start) <= minute && minute < minutesOf(at.end),
    );
}

test('periods that were saved earlier tell whether any doctor is in, and when one will be', () => {
  fc.assert(
    fc.property(fc.array(schedule, { maxLength: 3 }), fc.nat(7 * 48), (schedules, halfHours) => {
      const now = SAVED_AT + halfHours * 30 * MINUTE;
      const opening = openingAt(openPeriodsOf(clinic, schedules, SAVED_AT), now);
      fc.pre(opening !== null);
      assert.equal(opening.isOpen, isAnyoneIn(schedules, now));
      if (!opening.opensAt) return;
      assert.ok(isAnyoneIn(schedules, +opening.opensAt));
      assert.ok(!isAnyoneIn(schedules, opening.opensAt - MINUTE));
    }),
    { seed: 14, numRuns: 200 },
  );
});

test('past the last saved period, it is not known', () => {
  const periods = [{ opensAt: '2027-03-01T14:00:00Z', closesAt: '2027-03-01T22:00:00Z' }];
  assert.equal(openingAt(periods, SAVED_AT), null);
  assert.deepEqual(openingAt([], SAVED_AT), { isOpen: false, opensAt: null });
});
