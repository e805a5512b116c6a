import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { addDays, DAY, HOUR, MINUTE } from './calendar.js';
import { chooseOffers, fitsAppointment, offerMailDelay } from './earlier.js';
import { findOverlap, isWithinHours, overlaps } from './hours.js';
import { heldUntil, servesPurpose, slotsOn, soonestFirst } from './slots.js';

const clock = quarters =>
  [Math.floor(quarters / 4), (quarters % 4) * 15]
    .map(part => String(part).padStart(2, '0'))
    .join(':');

const someTimes = fc
  .tuple(fc.nat(92), fc.integer({ min: 4, max: 24 }))
  .map(([from, length]) => ({ start: clock(from), end: clock(Math.min(96, from + length)) }));

// Two sites, and a Saturday on which the clocks of at least one are about to change.
const somePlace = fc.constantFrom(
  { zones: ['America/New_York', 'Europe/London'], saturday: '2027-03-13' },
  { zones: ['America/New_York', 'Europe/London'], saturday: '2027-10-30' },
  { zones: ['America/New_York', 'America/Chicago'], saturday: '2027-11-06' },
  { zones: ['America/Phoenix', 'America/Denver'], saturday: '2027-03-13' },
  { zones: ['Australia/Lord_Howe', 'Pacific/Pago_Pago'], saturday: '2027-10-02' },
);

const someBlock = fc.record({
  weekday: fc.constantFrom(6, 0, 1),
  times: someTimes,
  site: fc.nat(1),
  slotMinutes: fc.constantFrom(10, 15, 20, 30, 45),
  purpose: fc.constantFrom('any', 'sick', 'checkup'),
  opensHoursBefore: fc.option(fc.integer({ min: 2, max: 72 })),
});

const someSchedule = fc
  .tuple(
    somePlace,
    fc.array(someBlock, { minLength: 1, maxLength: 5 }),
    fc.array(fc.tuple(fc.nat(2), fc.option(someTimes)), { maxLength: 3 }),
    fc.array(fc.tuple(fc.nat(2), fc.nat(1)), { maxLength: 1 }),
  )
  .map(([{ zones, saturday }, blocks, timeOff, closures]) => ({
    dates: [0, 1, 2].map(days => addDays(saturday, days)),
    blocks: blocks.map(({ times, site, ...block }) => ({
      ...block,
      ...times,
      clinicId: site,
      timezone: zones[site],
    })),
    timeOff: timeOff.map(([days, times]) => ({ date: addDays(saturday, days), ...times })),
    closures: closures.map(([days, clinicId]) => ({ date: addDays(saturday, days), clinicId })),
  }));

const check = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 200 });

const slotsOf = schedule =>
  schedule.dates.flatMap(date => slotsOn(schedule, date)).sort(soonestFirst);
const unblocked = schedule => ({ ...schedule, timeOff: [], closures: [] });

const formats = {};
const wallTime = (timeZone, instant) =>
  (formats[timeZone] ??= new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  }))
    .format(instant)
    .split(' ');

test('hours that are accepted never put a doctor in two places, across a change of the clocks', () => {
  let refused = 0;
  check(someSchedule, schedule => {
    const slots = slotsOf(unblocked(schedule));
    const clashes = slots
      .slice(1)
      .some((slot, index) => overlaps(slot.period, slots[index].period));
    if (!clashes) return;
    refused++;
    assert.ok(findOverlap(schedule.blocks, Date.parse(schedule.dates[0]) - 30 * DAY));
  });
  assert.ok(refused > 20, `${refused} cases overlapped`);
});

test("time off and closures take exactly the slots that they touch, by each site's own clock", () => {
  check(someSchedule, schedule => {
    fc.pre(!findOverlap(schedule.blocks, Date.parse(schedule.dates[0])));
    const isBlocked = ({ period, block }) => {
      const [date, from] = wallTime(block.timezone, period[0]);
      const [, lastMinute] = wallTime(block.timezone, period[1] - MINUTE);
      const isInside = off => !off.start || (off.start <= lastMinute && from < off.end);
      return (
        schedule.timeOff.some(off => off.date === date && isInside(off)) ||
        schedule.closures.some(
          closure => closure.date === date && closure.clinicId === block.clinicId,
        )
      );
    };
    const all = slotsOf(unblocked(schedule));
    assert.deepEqual(
      slotsOf(schedule),
      all.filter(slot => !isBlocked(slot)),
    );
    // A visit is stranded exactly when its slot is gone.
    for (const slot of all) {
      assert.equal(isWithinHours(schedule, slot.block.clinicId, slot.period), !isBlocked(slot));
    }
  });
});

test('a hold ends so many real hours before its slot, and each slot serves its own purpose', () => {
  check(someSchedule, fc.integer({ min: -4 * DAY, max: 3 * DAY }), (schedule, shift) => {
    const now = Date.parse(schedule.dates[0]) + shift;
    for (const slot of slotsOf(schedule)) {
      const { opensHoursBefore, purpose } = slot.block;
      const opensAt = heldUntil(slot, now);
      assert.equal(
        opensAt !== null,
        opensHoursBefore !== null && slot.period[0] - now > opensHoursBefore * HOUR,
      );
      if (opensAt)
        assert.deepEqual([heldUntil(slot, opensAt - 1), heldUntil(slot, opensAt)], [opensAt, null]);
      assert.deepEqual(
        ['sick', 'checkup'].filter(wanted => servesPurpose(slot.block, wanted)),
        purpose === 'any' ? ['sick', 'checkup'] : [purpose],
      );
    }
  });
});

test('each offer is earlier and fits, and nobody is passed over for someone who asked later', () => {
  const someVisit = fc.record({
    hours: fc.nat(96),
    purpose: fc.constantFrom('any', 'sick', 'checkup'),
    type: fc.constantFrom('clinic', 'video'),
    clinicId: fc.nat(1),
  });
  check(someSchedule, fc.array(someVisit, { maxLength: 12 }), (schedule, visits) => {
    const now = Date.parse(schedule.dates[0]);
    const waiting = visits.map(visit => ({
      ...visit,
      startsAt: now + visit.hours * HOUR,
      offers: 0,
    }));
    const fits = (slot, visit) => fitsAppointment(slot, visit, now);
    const offers = chooseOffers(slotsOf(schedule).slice(0, 4), waiting, fits);
    const served = new Set(offers.map(({ appointment }) => appointment));
    assert.equal(served.size, offers.length);
    for (const { slot, appointment } of offers) {
      assert.ok(now + HOUR < slot.period[0] && slot.period[0] < appointment.startsAt);
      assert.ok(servesPurpose(slot.block, appointment.purpose) && !heldUntil(slot, now));
      const ahead = waiting.slice(0, waiting.indexOf(appointment));
      assert.ok(ahead.every(visit => served.has(visit) || !fits(slot, visit)));
    }
  });
});

test('mail about a distant slot waits from 9 PM to 7 AM, also when the night is an hour short', () => {
  const hoursAt = instant => {
    const now = Date.parse(instant);
    return offerMailDelay(now + 3 * DAY, 'America/New_York', now) / HOUR;
  };
  const times = [
    '03-13T20:59-05:00',
    '03-13T21:00-05:00',
    '03-15T02:00-04:00',
    '03-15T07:00-04:00',
  ];
  assert.deepEqual(
    times.map(time => hoursAt(`2027-${time}`)),
    [0, 9, 5, 0],
  );
});
