import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, DAY, HOUR, MINUTE, minutesOf } from './calendar.js';
import { isWithinHours, overlaps } from './hours.js';
import { datesInWindow, freeDays, offeredSlots, runStarts, slotsInBlock } from './slots.js';

const iso = instant => new Date(instant).toISOString();
const weekBefore = date => Date.parse(date) - 7 * DAY;
const everyDay = block => [0, 1, 2, 3, 4, 5, 6].map(weekday => ({ ...block, weekday }));
const calendarOf = (timezone, blocks, rest) => ({
  blocks: blocks.flatMap(block => everyDay({ ...block, timezone, clinicId: 'main' })),
  timeOff: [],
  closures: [],
  busy: [],
  ...rest,
});

function newYorkStarts(date, start, end, slotMinutes = 15) {
  const calendar = calendarOf('America/New_York', [{ start, end, slotMinutes }]);
  return offeredSlots(calendar, date, weekBefore(date)).map(slot =>
    iso(slot.period[0]).slice(11, 16),
  );
}

test('09:00 stays 09:00 on the wall when the clocks go back', () => {
  assert.equal(newYorkStarts('2027-11-01', '09:00', '12:00')[0], '13:00');
  assert.equal(newYorkStarts('2027-11-08', '09:00', '12:00')[0], '14:00');
});

test('an afternoon on the day that the clocks go forward keeps all its slots', () => {
  const starts = newYorkStarts('2027-03-14', '13:00', '18:00');
  assert.deepEqual([starts.length, starts[0]], [20, '17:00']);
});

test('a skipped hour has no slots, and a repeated one has them once', () => {
  assert.deepEqual(newYorkStarts('2027-03-14', '01:00', '04:00', 60), ['06:00', '07:00']);
  assert.deepEqual(newYorkStarts('2027-11-07', '00:00', '03:00', 60), ['04:00', '05:00', '07:00']);
});

const clock = minutes =>
  [Math.floor(minutes / 60), minutes % 60].map(part => String(part).padStart(2, '0')).join(':');

const someBlocks = fc
  .tuple(
    fc.uniqueArray(fc.integer({ min: 0, max: 288 }), { minLength: 2, maxLength: 6 }),
    fc.integer({ min: 10, max: 60 }),
  )
  .map(([marks, slotMinutes]) => {
    const times = marks.sort((one, other) => one - other).map(mark => clock(mark * 5));
    return times.slice(1).map((end, index) => ({ start: times[index], end, slotMinutes }));
  });

// Clocks that change at 02:00, at midnight, by half an hour and by two hours, and that never do.
const somePlace = fc
  .tuple(
    fc.constantFrom(
      ['America/New_York', '2027-03-14'],
      ['America/New_York', '2027-11-07'],
      ['America/Santiago', '2027-04-04'],
      ['America/Santiago', '2027-09-05'],
      ['America/Havana', '2027-11-07'],
      ['Australia/Lord_Howe', '2027-04-04'],
      ['Australia/Lord_Howe', '2027-10-03'],
      ['Antarctica/Troll', '2027-10-31'],
      ['Asia/Kathmandu', '2027-06-01'],
      ['Pacific/Kiritimati', '2027-12-31'],
      ['Pacific/Pago_Pago', '2028-02-29'],
    ),
    fc.integer({ min: -1, max: 1 }),
  )
  .map(([[timezone, date], shift]) => ({ timezone, date: addDays(date, shift) }));

const check = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 300 });

test("every slot is on its block's grid by the wall clock, and no two overlap", () => {
  check(somePlace, someBlocks, ({ timezone, date }, blocks) => {
    const wall = new Intl.DateTimeFormat('sv', {
      timeZone: timezone,
      dateStyle: 'short',
      timeStyle: 'short',
    });
    const calendar = calendarOf(timezone, blocks);
    const slots = offeredSlots(calendar, date, weekBefore(date));
    for (const [start, end] of slots.map(slot => slot.period)) {
      const [day, time] = wall.format(start).split(' ');
      const block = blocks.find(one => one.start <= time && time < one.end);
      const [lastDay, lastTime] = wall.format(end - MINUTE).split(' ');
      assert.deepEqual([day, lastDay, end - start], [date, date, block.slotMinutes * MINUTE]);
      assert.equal((minutesOf(time) - minutesOf(block.start)) % block.slotMinutes, 0);
      assert.ok(time < lastTime && lastTime < block.end);
      assert.ok(isWithinHours(calendar, 'main', [start, end]));
    }
    const around = [-1, 0, 1].flatMap(shift =>
      offeredSlots(calendar, addDays(date, shift), weekBefore(date)),
    );
    assert.ok(around.slice(1).every((slot, index) => slot.period[0] >= around[index].period[1]));

    const lost = blocks.reduce((sum, block) => sum + slotsInBlock(block), 0) - slots.length;
    assert.ok(lost >= 0 && lost <= 60 / blocks[0].slotMinutes + 2, `${lost} slots lost`);
  });
});

test('the free slots are exactly the offered ones that no visit touches', () => {
  const someAppointments = fc.array(
    fc.tuple(fc.integer({ min: -900, max: 2300 }), fc.integer({ min: 10, max: 60 })),
  );
  check(somePlace, someBlocks, someAppointments, ({ timezone, date }, blocks, appointments) => {
    const minute = offset => Date.parse(date) + offset * MINUTE;
    const busy = appointments.map(([start, length]) => [minute(start), minute(start + length)]);
    const timeOff = [{ date: addDays(date, 1) }];
    const calendar = calendarOf(timezone, blocks, { busy, timeOff });
    const [day, dayOff] = freeDays(calendar, date, timeOff[0].date, weekBefore(date));
    const offered = offeredSlots(calendar, date, weekBefore(date));
    assert.deepEqual(
      day.slots,
      offered.filter(slot => !busy.some(appointment => overlaps(appointment, slot.period))),
    );
    assert.deepEqual(dayOff.slots, []);
  });
});

test('in every zone the window runs from an hour ahead to 60 days ahead', () => {
  const roundTheClock = [{ start: '00:00', end: '24:00', slotMinutes: 30 }];
  const property = fc.property(somePlace, fc.nat(DAY), ({ timezone, date }, elapsed) => {
    const now = Date.parse(date) + elapsed;
    const { from, to } = datesInWindow(now);
    const days = [...freeDays(calendarOf(timezone, roundTheClock), from, to, now)];
    const starts = days.flatMap(day => day.slots.map(slot => slot.period[0] - now));
    assert.ok(starts[0] >= HOUR && starts[0] < 3.5 * HOUR);
    assert.ok(starts.at(-1) <= 60 * DAY && starts.at(-1) > 60 * DAY - 2.5 * HOUR);
  });
  fc.assert(property, { seed: 2027, numRuns: 60 });
});

test('a slot begins a run exactly if it and the next ones are free, with no break between', () => {
  const date = '2027-03-08';
  const blocks = [
    { start: '09:00', end: '11:00', slotMinutes: 15 },
    { start: '11:15', end: '13:00', slotMinutes: 15 },
  ];
  const slots = offeredSlots(calendarOf('America/New_York', blocks), date, weekBefore(date));
  const startsOf = some => some.map(({ period }) => period[0]);
  fc.assert(
    fc.property(fc.subarray(slots), fc.integer({ min: 1, max: 4 }), (free, count) => {
      const starts = startsOf(free);
      const beginsRun = start =>
        [0, 1, 2, 3].slice(0, count).every(n => starts.includes(start + n * 15 * MINUTE));
      assert.deepEqual(startsOf(runStarts(free, count)), starts.filter(beginsRun));
    }),
    { seed: 1 },
  );
});
