import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, dateIn, HOUR, MINUTE } from './calendar.js';
import { coversAt, leaveOn } from './leave.js';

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

test('a cover holds exactly while the family is told of them', () => {
  const zones = fc.constantFrom('America/New_York', 'Asia/Kolkata', 'Pacific/Kiritimati');
  const dayOff = fc.record({
    date: fc.nat(9).map(day => addDays(MONDAY, day)),
    cover: fc.constantFrom('Lee', 'Kim', null),
  });
  const leaves = fc.uniqueArray(dayOff, { selector: off => off.date });
  const weeks = fc.subarray([0, 1, 2, 3, 4, 5, 6]);
  fc.assert(
    fc.property(zones, leaves, weeks, fc.nat(12 * 24), (timezone, timeOff, weekdays, hours) => {
      const now = Date.parse('2027-03-05T00:00Z') + hours * HOUR;
      const namedAt = time =>
        leaveOn(dateIn(timezone, time), { daysOff: timeOff, weekdays })?.cover;
      const covers = coversAt(now, { timeOff, weekdays, timezone });
      assert.deepEqual(
        covers.map(({ id }) => id),
        [namedAt(now)].filter(Boolean),
      );
      for (const { id, endsAt } of covers) {
        assert.equal(namedAt(endsAt - MINUTE), id);
        assert.notEqual(namedAt(+endsAt), id);
      }
    }),
    { seed: 14, numRuns: 500 },
  );
});

test('cover for part of a day holds for those hours', () => {
  const timeOff = [{ date: MONDAY, start: '13:00', end: '15:00', cover: 'Lee' }];
  const doctor = { timeOff, weekdays: [1], timezone: 'America/New_York' };
  const at = time => coversAt(Date.parse(`${MONDAY}T${time}Z`), doctor);
  const lee = [{ id: 'Lee', endsAt: new Date('2027-03-08T20:00Z') }];
  assert.deepEqual(['17:59', '18:00', '19:59', '20:00'].map(at), [[], lee, lee, []]);
});
