import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from './calendar.js';
import { lateStepOf } from './turns.js';

const NOW = Date.parse('2027-03-01T15:00:00Z');
const bookedIn = minutes => ({
  status: 'booked',
  doctorAway: false,
  startsAt: NOW + minutes * MINUTE,
});

test('lateness is told in whole steps of 20 minutes, and never overstated', () => {
  const property = fc.property(fc.nat(300), fc.integer({ min: 1, max: 180 }), (late, minutes) => {
    const step = lateStepOf(bookedIn(minutes), late, NOW);
    return step % 20 === 0 && step <= late && late < step + 20;
  });
  fc.assert(property, { seed: 1 });
});

test('a visit that is far off, long overdue or stranded is not told of lateness', () => {
  const others = [bookedIn(181), bookedIn(-45), { ...bookedIn(30), doctorAway: true }];
  assert.deepEqual(
    others.map(appointment => lateStepOf(appointment, 45, NOW)),
    [0, 0, 0],
  );
  assert.equal(lateStepOf(bookedIn(-30), 45, NOW), 40);
});
