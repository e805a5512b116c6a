import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { DAY, MINUTE } from './calendar.js';
import { APPOINTMENT_TYPES } from './schemas/common.js';
import { actionsFor, OPEN_STATUSES, outcomeOf } from './appointment-status.js';
import { createTranslator } from './translator.js';

// Noon in New York.
const START = Date.parse('2027-03-01T17:00:00Z');
const ROLES = ['guardian', 'doctor', 'staff'];
const clinic = { timezone: 'America/New_York', phone: '+12125550100' };
const appointment = (status, type = 'clinic') => ({
  status,
  type,
  clinic,
  scheduled: true,
  date: '2027-03-01',
  startsAt: new Date(START).toISOString(),
});

// prettier-ignore
const CASES = [
  // who, action, from, type, ms after the start, outcome
  ['guardian', 'cancel',     'booked',     'clinic', -120 * MINUTE,     'cancelled'],
  ['guardian', 'cancel',     'booked',     'clinic', -120 * MINUTE + 1, 'staff_only'],
  ['guardian', 'cancel',     'checked_in', 'clinic', -300 * MINUTE,     'staff_only'],
  ['guardian', 'reschedule', 'booked',     'video',  -90 * MINUTE,      'staff_only'],
  ['staff',    'cancel',     'waiting',    'video',  5 * MINUTE,        'cancelled'],
  ['staff',    'cancel',     'in_consult', 'clinic', 5 * MINUTE,        'wrong_status'],
  ['staff',    'cancel',     'completed',  'clinic', DAY,               'wrong_status'],
  ['doctor',   'cancel',     'booked',     'clinic', -DAY,              'forbidden'],
  ['guardian', 'check-in',   'booked',     'clinic', -30 * MINUTE - 1,  'too_early'],
  ['guardian', 'check-in',   'booked',     'clinic', -30 * MINUTE,      'checked_in'],
  ['guardian', 'check-in',   'booked',     'clinic', 30 * MINUTE,       'checked_in'],
  ['guardian', 'check-in',   'booked',     'clinic', 30 * MINUTE + 1,   'staff_only'],
  ['guardian', 'check-in',   'booked',     'video',  0,                 'wrong_status'],
  ['guardian', 'check-in',   'no_show',    'clinic', 20 * MINUTE,       'wrong_status'],
  ['staff',    'check-in',   'booked',     'clinic', -720 * MINUTE,     'checked_in'],
  ['staff',    'check-in',   'booked',     'clinic', -720 * MINUTE - 1, 'too_early'],
  ['staff',    'check-in',   'booked',     'clinic', 720 * MINUTE - 1,  'checked_in'],
  ['staff',    'check-in',   'booked',     'clinic', 720 * MINUTE,      'wrong_status'],
  ['staff',    'check-in',   'no_show',    'remote', 60 * MINUTE,       'waiting'],
  ['doctor',   'start',      'booked',     'clinic', 0,                 'wrong_status'],
  ['doctor',   'start',      'booked',     'video',  -180 * MINUTE,     'in_consult'],
  ['doctor',   'start',      'booked',     'video',  -DAY,              'too_early'],
  ['doctor',   'return',     'in_consult', 'video',  -180 * MINUTE,     'booked'],
  ['doctor',   'return',     'in_consult', 'video',  0,                 'waiting'],
  ['doctor',   'complete',   'checked_in', 'clinic', 0,                 'wrong_status'],
  ['doctor',   'complete',   'in_consult', 'clinic', DAY,               'completed'],
  ['doctor',   'no-show',    'booked',     'clinic', 15 * MINUTE - 1,   'too_early'],
  ['doctor',   'no-show',    'waiting',    'video',  15 * MINUTE,       'no_show'],
  ['doctor',   'no-show',    'checked_in', 'clinic', 60 * MINUTE,       'wrong_status'],
  ['staff',    'no-show',    'booked',     'clinic', 60 * MINUTE,       'forbidden'],
  ['staff',    'complete',   'checked_in', 'clinic', 60 * MINUTE,       'wrong_status'],
  ['staff',    'complete',   'checked_in', 'clinic', DAY,               'completed'],
  ['staff',    'no-show',    'checked_in', 'clinic', 60 * MINUTE,       'wrong_status'],
  ['staff',    'no-show',    'checked_in', 'clinic', DAY,               'no_show'],
  ['doctor',   'reopen',     'completed',  'clinic', 720 * MINUTE - 1,  'in_consult'],
  ['staff',    'reopen',     'completed',  'clinic', 720 * MINUTE,      'wrong_status'],
  ['staff',    'hand-over',  'in_consult', 'video',  0,                 'waiting'],
  ['staff',    'hand-over',  'booked',     'clinic', -DAY,              'too_early'],
  ['guardian', 'arrive',     'checked_in', 'clinic', 0,                 'wrong_status'],
];

test('each step has its people, its statuses and its times, to the millisecond', () => {
  for (const [role, action, from, type, offset, expected] of CASES) {
    const { status, refusal } = outcomeOf(action, appointment(from, type), role, START + offset);
    assert.equal(status ?? refusal.code, expected, `${role} ${action} ${from} at ${offset}`);
  }
});

test('Cancel is still drawn inside the cutoff, to explain itself', () => {
  const { cancel } = actionsFor(appointment('booked'), 'guardian', START - 90 * MINUTE);
  assert.match(
    createTranslator().translate('en', cancel.refusal.message),
    /Only clinic staff can cancel.*2 hours/,
  );
});

test('Check in is drawn only on the day of a visit in the clinic', () => {
  const hasCheckIn = (type, now) =>
    'check-in' in actionsFor(appointment('booked', type), 'guardian', now);
  assert.deepEqual(
    [hasCheckIn('clinic', START - DAY), hasCheckIn('video', START), hasCheckIn('clinic', START)],
    [false, false, true],
  );
});

test('check-in opens 30 minutes ahead also when the visit is just after midnight', () => {
  const start = Date.parse('2027-03-02T00:15:00-05:00');
  const outcome = (action, role, from, minutes) => {
    const atNight = { ...appointment(from), date: '2027-03-02', startsAt: new Date(start) };
    const { status, refusal } = outcomeOf(action, atNight, role, start + minutes * MINUTE);
    return status ?? refusal.code;
  };
  for (const role of ['guardian', 'staff']) {
    assert.equal(outcome('check-in', role, 'booked', -31), 'too_early');
    assert.equal(outcome('check-in', role, 'booked', -30), 'checked_in');
  }
  assert.equal(outcome('undo-check-in', 'staff', 'checked_in', -25), 'booked');
});

test('someone can always close an open visit, and only a Complete of today is ever taken back', () => {
  const moment = fc.integer({ min: START - DAY / 2, max: START + 3 * DAY });
  const property = fc.property(fc.constantFrom(...APPOINTMENT_TYPES), moment, (type, now) => {
    const next = from =>
      ROLES.flatMap(role => Object.values(actionsFor(appointment(from, type), role, now)))
        .map(outcome => outcome.status)
        .filter(Boolean);
    for (const from of OPEN_STATUSES) assert.ok(next(from).some(to => !OPEN_STATUSES.includes(to)));
    assert.deepEqual(next('cancelled'), []);
    assert.deepEqual(next('completed'), now < START + DAY / 2 ? ['in_consult', 'in_consult'] : []);
  });
  fc.assert(property, { seed: 2027 });
});
