import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MINUTE } from './calendar.js';
import { callableOf } from './next-in-line.js';
import { elsewhereUntil, hasDoctorLeft, latenessOf } from './whereabouts.js';

const at = time => Date.parse(`2027-03-01T${time}:00Z`);
const hours = (clinicId, start, end, rest) => ({
  clinicId,
  start: at(start),
  end: at(end),
  ...rest,
});

function visitAt(clinicId, startsAt, rest) {
  const times = { startsAt, endsAt: startsAt + 15 * MINUTE, enteredAt: startsAt };
  return {
    clinicId,
    status: 'checked_in',
    type: 'clinic',
    scheduled: true,
    position: 1,
    ...times,
    ...rest,
  };
}

const seen = (clinicId, time, rest) => ({
  clinicId,
  type: 'clinic',
  calledAt: at(time),
  consultMinutes: 15,
  ...rest,
});
const TWO_SITES = [hours('a', '09:00', '12:00'), hours('b', '13:00', '17:00')];
const SICK = [hours('a', '09:00', '12:00', { precedesTimeOff: true, endsInTimeOff: true })];
const away = { travelMinutes: 20 };

// prettier-ignore
for (const [what, periods, time, visit, history, expected] of [
  ['just after the morning ends', TWO_SITES, '12:05', {}, [], false],
  ['after ten idle minutes', TWO_SITES, '12:10', {}, [], true],
  ['while the morning overruns', TWO_SITES, '13:05', {}, [seen('a', '12:45')], false],
  ['on seeing a child at the next site', TWO_SITES, '12:05', {}, [seen('b', '12:01')], true],
  ['although they take a call of the morning', TWO_SITES, '13:20', {}, [seen('a', '13:00', { type: 'video' })], true],
  ['although they close a forgotten visit', TWO_SITES, '13:05', {}, [seen('a', '11:50', { consultMinutes: 74 })], true],
  ['a family that waits for a call', TWO_SITES, '14:00', { type: 'video', status: 'waiting' }, [], false],
  ['at the end of an ordinary day', [hours('a', '09:00', '12:00')], '14:00', {}, [], false],
  ['before the time off', SICK, '11:59', away, [], false],
  ['as the time off begins', SICK, '12:00', {}, [], true],
  ['those who are here, while they stay on', SICK, '12:05', {}, [seen('a', '11:48')], false],
  ['one on its way, while they stay on', SICK, '12:05', { ...away, comeInAt: at('11:50') }, [seen('a', '11:48')], false],
  ['one at home, even while they stay on', SICK, '12:05', away, [seen('a', '11:48')], true],
  ['one that is still expected', SICK, '12:00', { status: 'booked' }, [], true],
  ['one that never came', SICK, '12:00', { status: 'booked', startsAt: at('09:30') }, [], false],
]) {
  test(`a doctor has ${expected ? '' : 'not '}left ${what}`, () => {
    const waiting = visitAt('a', at('11:30'), visit);
    assert.equal(hasDoctorLeft({ periods, history, appointments: [waiting] }, waiting, at(time)), expected);
  });
}

test('a child at a site that the doctor returns to waits for that', () => {
  const waiting = visitAt('a', at('11:30'));
  const day = {
    periods: [...TWO_SITES, hours('a', '18:00', '19:00')],
    history: [],
    appointments: [waiting],
  };
  assert.equal(hasDoctorLeft(day, waiting, at('14:00')), false);
  assert.equal(elsewhereUntil(day, waiting, at('14:00')), at('17:00'));
  assert.equal(latenessOf(day, at('14:00')), 0);
});

test('midnight does not bring back a doctor who left in the evening', () => {
  const waiting = visitAt('a', at('22:00'), { date: '2027-03-01', doctorLeft: true });
  const day = { date: '2027-03-02', periods: [], history: [], appointments: [waiting] };
  assert.equal(hasDoctorLeft(day, waiting, at('24:00')), true);
});

test('children left at the morning site change neither the calls nor the lateness of the afternoon', () => {
  const minuteOf = (from, length) => fc.nat(length).map(minutes => at(from) + minutes * MINUTE);
  const visits = (clinicId, from) =>
    fc.array(minuteOf(from, 165).map(time => visitAt(clinicId, time)));
  const property = fc.property(
    visits('a', '09:00'),
    visits('b', '13:00'),
    minuteOf('13:00', 240),
    (morning, afternoon, now) => {
      const outcomeWith = appointments => {
        const day = { periods: TWO_SITES, history: [], appointments };
        return [callableOf(day, now), latenessOf(day, now)];
      };
      assert.deepEqual(outcomeWith([...morning, ...afternoon]), outcomeWith(afternoon));
    },
  );
  fc.assert(property, { seed: 21 });
});
