import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from './calendar.js';
import { inBookedOrder, inQueueOrder, lateMinutesOf, movedTo } from './queue.js';
import { QUEUED_STATUSES } from './appointment-status.js';

const at = time => new Date(`2027-03-01T${time}-05:00`);

const appointment = (status, starts, entered, called) => ({
  status,
  scheduled: true,
  startsAt: at(starts),
  endsAt: new Date(at(starts).getTime() + 15 * MINUTE),
  enteredAt: at(entered),
  calledAt: called && at(called),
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

test('a family that waits elsewhere is lateness only until it should have been here', () => {
  const away = { ...appointment('checked_in', '10:00', '09:40'), travelMinutes: 15 };
  assert.equal(lateMinutesOf([away], at('10:30')), 30);
  assert.equal(lateMinutesOf([{ ...away, comeInAt: at('09:45') }], at('10:30')), 0);
  const dawdled = { ...away, comeInAt: at('09:45'), arrivedAt: at('10:28') };
  assert.equal(lateMinutesOf([dawdled], at('10:30')), 0);
});

test('by booked time, the punctual go in their order, and the late and walk-ins stay behind', () => {
  const queue = [
    appointment('checked_in', '14:30', '13:50'),
    appointment('checked_in', '14:15', '13:52'),
    { ...appointment('checked_in', '13:55', '13:55'), scheduled: false },
    appointment('checked_in', '13:30', '13:58'),
    appointment('waiting', '14:00', '14:00'),
  ];
  const order = inBookedOrder(queue).map(entry => queue.indexOf(entry));
  assert.deepEqual(order, [4, 1, 0, 2, 3]);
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
    }
  });
  fc.assert(property, { seed: 2027 });
});
