import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, MINUTE } from './calendar.js';
import { endOfCover, isUnderWay, leaveOn } from './leave.js';

const MONDAY = '2027-03-08';

test('two working weeks off are one leave, which the weekend before already shows', () => {
  const daysOff = [0, 1, 2, 3, 4, 7, 8, 9, 10, 11].map(day => ({
    date: addDays(MONDAY, day),
    cover: day < 7 ? 'Lee' : 'Kim',
  }));
  const on = day => leaveOn(addDays(MONDAY, day), { daysOff, weekdays: [1, 2, 3, 4, 5] });
  assert.deepEqual([on(-3), on(12)], [null, null]);
  assert.deepEqual(on(-2), { until: '2027-03-19', cover: 'Lee' });
  assert.deepEqual(on(7), { until: '2027-03-19', cover: 'Kim' });
  assert.equal(leaveOn(MONDAY, { daysOff, weekdays: [] }).until, '2027-03-12');
});

test('a cover ends at the first moment when none of its days is under way', () => {
  const zones = fc.constantFrom('America/New_York', 'Asia/Kolkata', 'Pacific/Kiritimati');
  fc.assert(
    fc.property(zones, fc.uniqueArray(fc.nat(9), { minLength: 1 }), (timezone, days) => {
      const timeOff = days.map(day => ({ date: addDays(MONDAY, day), timezone }));
      const end = +endOfCover(timeOff[0], timeOff);
      const isCovered = now => timeOff.some(off => isUnderWay(off, now));
      assert.deepEqual([isCovered(end - MINUTE), isCovered(end)], [true, false]);
    }),
    { seed: 14 },
  );
});

test('cover for part of a day holds for those hours', () => {
  const off = { date: MONDAY, start: '13:00', end: '15:00', timezone: 'America/New_York' };
  const at = time => isUnderWay(off, Date.parse(`${MONDAY}T${time}Z`));
  assert.deepEqual(['17:59', '18:00', '19:59', '20:00'].map(at), [false, true, true, false]);
  assert.equal(endOfCover(off, [off]).toISOString(), '2027-03-08T20:00:00.000Z');
});
