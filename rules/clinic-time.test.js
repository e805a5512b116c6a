import assert from 'node:assert/strict';
import process from 'node:process';
import { test } from 'node:test';
import * as clinicTime from './clinic-time.js';
import { createTranslator } from './translator.js';

const { translate } = createTranslator();
const inEnglish =
  format =>
  (...input) =>
    translate('en', format(...input));
const formatAppointmentWhen = inEnglish(clinicTime.formatAppointmentWhen);
const formatClock = inEnglish(clinicTime.formatClock);
const formatDate = inEnglish(clinicTime.formatDate);
const formatDay = inEnglish(clinicTime.formatDay);
const formatWhen = inEnglish(clinicTime.formatWhen);

const NEW_YORK = 'America/New_York';
const now = Date.parse('2027-03-02T03:00:00Z');

test("a visit is told in the clinic's time, with the zone named only on a device elsewhere", () => {
  process.env.TZ = 'America/Toronto';
  assert.equal(formatWhen('2027-03-02T14:00:00Z', NEW_YORK, now), 'Tomorrow at 9:00 AM');
  process.env.TZ = 'Asia/Tokyo';
  assert.equal(
    formatWhen('2027-03-15T17:30:00Z', NEW_YORK, now),
    'Mon, Mar 15 at 1:30 PM (New York time)',
  );
});

test('a calendar date and a time of day read the same on every device', () => {
  for (const zone of ['Pacific/Tongatapu', 'Pacific/Pago_Pago', NEW_YORK]) {
    process.env.TZ = zone;
    assert.equal(formatDate('2020-04-05'), 'Apr 5, 2020');
    assert.equal(formatClock('00:05'), '12:05 AM');
  }
});

test('the year is given unless it is known to be this one', () => {
  assert.equal(formatDay('2027-03-01', '2027-03-01'), 'Today');
  assert.equal(formatDay('2026-12-20', '2027-03-01'), 'Sun, Dec 20, 2026');
  assert.equal(formatDay('2027-03-01'), 'Mon, Mar 1, 2027');
});

test("a call is told by the reader's own day and time, and 'Today' is never another zone's day", () => {
  const clinic = { timezone: NEW_YORK };
  const when = (type, startsAt, at) => formatAppointmentWhen({ type, startsAt, clinic }, at);
  process.env.TZ = 'Asia/Tokyo';
  assert.equal(
    when('video', '2027-03-02T14:00:00Z', now),
    'Today at 11:00 PM (9:00 AM New York time)',
  );
  assert.equal(
    when('clinic', '2027-03-02T14:00:00Z', now),
    'Tue, Mar 2 at 9:00 AM (New York time)',
  );
  process.env.TZ = 'America/Los_Angeles';
  const lateEvening = Date.parse('2027-03-02T05:30:00Z');
  assert.equal(
    when('remote', '2027-03-02T14:15:00Z', lateEvening),
    'Tomorrow at 6:15 AM (9:15 AM New York time)',
  );
  assert.equal(
    when('clinic', '2027-03-02T14:15:00Z', lateEvening),
    'Tue, Mar 2 at 9:15 AM (New York time)',
  );
  process.env.TZ = NEW_YORK;
  assert.equal(when('video', '2027-03-02T14:00:00Z', now), 'Tomorrow at 9:00 AM');
});

test('Spanish puts the day first, and keeps the 12-hour clock', () => {
  assert.equal(
    translate('es', clinicTime.formatDate('2020-04-05', 'longDate')),
    '5 de abril de 2020',
  );
  assert.equal(translate('es', clinicTime.formatClock('14:05')), '2:05 p.m.');
});
