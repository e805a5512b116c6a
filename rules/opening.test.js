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

function isInWorkingDay(schedules, now) {
  const date = dateIn(clinic.timezone, now);
  const minute = (now + offsetAt(clinic.timezone, now) - Date.parse(date)) / MINUTE;
  const here = schedules
    .flatMap(one => blocksOn(one, date))
    .filter(at => at.clinicId === clinic.id);
  return (
    here.some(at => minutesOf(at.start) <= minute) && here.some(at => minute < minutesOf(at.end))
  );
}

test('periods that were saved earlier tell whether the working day is on, and when it will be', () => {
  fc.assert(
    fc.property(fc.array(schedule, { maxLength: 3 }), fc.nat(7 * 48), (schedules, halfHours) => {
      const now = SAVED_AT + halfHours * 30 * MINUTE;
      const opening = openingAt(openPeriodsOf(clinic, schedules, SAVED_AT), now);
      fc.pre(opening !== null);
      assert.equal(opening.isOpen, isInWorkingDay(schedules, now));
      if (!opening.opensAt) return;
      assert.ok(isInWorkingDay(schedules, +opening.opensAt));
      assert.ok(!isInWorkingDay(schedules, opening.opensAt - MINUTE));
    }),
    { seed: 14, numRuns: 200 },
  );
});

test('past the last saved period, it is not known', () => {
  const periods = [{ opensAt: '2027-03-01T14:00:00Z', closesAt: '2027-03-01T22:00:00Z' }];
  assert.equal(openingAt(periods, SAVED_AT), null);
  assert.deepEqual(openingAt([], SAVED_AT), { isOpen: false, opensAt: null });
});

test('lunch is not after hours, but the day between two night shifts is', () => {
  const isOpenAtHalfPastNoon = (...hours) => {
    const blocks = hours.map(([start, end]) => ({ weekday: 3, start, end, clinicId: clinic.id }));
    const periods = openPeriodsOf(clinic, [{ blocks, timeOff: [], closures: [] }], SAVED_AT);
    return openingAt(periods, Date.parse('2027-03-10T17:30:00Z')).isOpen;
  };
  assert.equal(isOpenAtHalfPastNoon(['09:00', '12:00'], ['13:00', '17:00']), true);
  assert.equal(isOpenAtHalfPastNoon(['00:00', '02:00'], ['18:00', '24:00']), false);
});
