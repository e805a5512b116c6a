import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from './calendar.js';
import { inQueueOrder, lateMinutesOf, movedTo, slotMinutesAt, waitsOf } from './queue.js';
import { QUEUED_STATUSES } from './appointment-status.js';

const timezone = 'America/New_York';
const at = time => new Date(`2027-03-01T${time}-05:00`);

const appointment = (status, starts, entered, called) => ({
  status,
  scheduled: true,
  startsAt: at(starts),
  endsAt: new Date(at(starts).getTime() + 15 * MINUTE),
  enteredAt: at(entered),
  calledAt: called && at(called),
});

test("the slot length is the holding block's, else the nearest block's, else 15", () => {
  const blocks = [
    { start: '09:00', end: '12:00', slotMinutes: 10 },
    { start: '12:00', end: '13:00', slotMinutes: 20 },
    { start: '18:00', end: '21:00', slotMinutes: 30 },
  ];
  const times = ['07:00', '11:59:30', '12:00', '14:00', '17:00', '23:30'];
  const lengths = times.map(time => slotMinutesAt(at(time), blocks, timezone));
  assert.deepEqual(lengths, [10, 10, 20, 20, 30, 30]);
  assert.equal(slotMinutesAt(at('10:00'), [], timezone), 15);
});

test('the doctor is late from 10 minutes behind, counted in fives', () => {
  const queue = [appointment('checked_in', '10:00', '09:50')];
  const lateAt = time => lateMinutesOf(queue, at(time).getTime());
  assert.deepEqual(['09:55', '10:09:59', '10:10', '10:44'].map(lateAt), [0, 0, 10, 40]);
});

test('a late call or a long consult is lateness', () => {
  assert.equal(
    lateMinutesOf([appointment('in_consult', '10:00', '09:50', '10:20')], at('10:25')),
    20,
  );
  assert.equal(
    lateMinutesOf([appointment('in_consult', '10:00', '09:50', '10:00')], at('10:40')),
    25,
  );
});

test('a family that came late or walked in is not lateness', () => {
  const walkIn = { ...appointment('checked_in', '09:00', '09:00'), scheduled: false };
  assert.equal(
    lateMinutesOf([walkIn, appointment('checked_in', '09:00', '10:00')], at('10:05')),
    0,
  );
});

test('random moves lose and double nobody, and keep the order of the rest', () => {
  const statuses = fc.array(fc.constantFrom('booked', 'checked_in', 'waiting', 'completed'), {
    maxLength: 12,
  });
  const moves = fc.array(fc.tuple(fc.nat(), fc.integer({ min: 1, max: 15 })), { maxLength: 30 });
  const property = fc.property(statuses, fc.boolean(), moves, (some, isBusy, moves) => {
    const appointments = ['waiting', ...some, isBusy ? 'in_consult' : 'cancelled'].map(
      (status, position) => ({ ...appointment(status, '10:00', '10:00', '10:00'), position }),
    );
    const queued = appointments.filter(({ status }) => QUEUED_STATUSES.includes(status));
    const firstFree = isBusy ? 1 : 0;
    for (const [pick, toPosition] of moves) {
      const before = inQueueOrder(appointments);
      const entry = before[firstFree + (pick % (before.length - firstFree))];
      movedTo(before, entry, toPosition).forEach((moved, index) => (moved.position = index + 1));

      const after = inQueueOrder(appointments);
      const rest = queue => queue.filter(other => other !== entry);
      assert.equal(after.length, queued.length);
      assert.deepEqual(rest(after), rest(before));
      assert.equal(after[0].status === 'in_consult', isBusy);
      assert.equal(
        after.indexOf(entry) + 1,
        Math.min(Math.max(toPosition, firstFree + 1), after.length),
      );
      assert.deepEqual(
        waitsOf(after, { blocks: [], timezone, consultMinutes: [] }, at('10:00')),
        after.map((_, ahead) => ({ position: ahead + 1, waitMinutes: 15 * ahead, range: null })),
      );
    }
  });
  fc.assert(property, { seed: 2027 });
});
