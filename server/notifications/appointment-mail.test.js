import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import ICAL from 'ical.js';
import { startMailbox } from '../testing/mailbox.js';
import { MONDAY_MORNING, startPractice } from '../testing/practice.js';
import { booked, cancel, move } from '../testing/appointment-changes.js';
import { queueReminders } from './reminders.js';

const mailbox = await startMailbox();
const practice = await startPractice({ variables: mailbox.variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});
beforeEach(() => practice.clock.set(MONDAY_MORNING));
const desk = await practice.addDesk();

const WEDNESDAY = '2027-03-03T14:00:00Z';
// The clocks have changed by then.
const LATER_MONDAY = '2027-03-15T13:00:00Z';
const BOOKED = 'Your visit is booked';
const REMINDER = 'A reminder of your visit';
const CANCELLED = 'Your visit was canceled';
const STRANDED = 'Your visit needs rescheduling';
const MOVED = 'Your visit was moved';

async function addBooking(startsAt = WEDNESDAY, columns) {
  const family = await practice.addFamily({ emailProvenAt: new Date(Date.now()), ...columns });
  const appointment = await booked(family, await practice.addDoctor(), startsAt);
  await practice.context.mail.sendDue();
  return { family, appointment };
}

// Two rounds at once stand for two servers.
async function mailsAt(instant, { email }) {
  const { context } = practice;
  // A jump of the clock would end the claim on a mail that is on its way.
  await context.mail.sendDue();
  practice.clock.set(instant);
  await Promise.all([queueReminders(context), queueReminders(context)]);
  await context.mail.sendDue();
  return mailbox.mails.filter(mail => mail.to === email).map(mail => mail.subject);
}

test('a confirmation gives clinic time and no clinical text', async () => {
  const { family } = await addBooking();
  const { subject, text } = await mailbox.next(family.email);
  assert.equal(subject, BOOKED);
  assert.match(text, /For: Mia Rivera\nWith: Dr\. Amara Okafor\n/);
  assert.match(text, /When: Wed, Mar 3, 2027 at 9:00 AM \(New York time\)/);
  assert.match(text, /12 River Road[^]*\+1 212 555 0100/);
  assert.doesNotMatch(text, /Fever|General pediatrics/);
});

test('the mail and its invitation both say how to cancel, until the visit is canceled', async () => {
  const { family, appointment } = await addBooking();
  await cancel(family, appointment);
  for (const isComing of [true, false]) {
    const { text, attachments } = await mailbox.next(family.email);
    const description = new ICAL.Component(ICAL.parse(attachments[0].content.toString()))
      .getFirstSubcomponent('vevent')
      .getFirstPropertyValue('description');
    for (const words of [text, description]) {
      assert.equal(/To cancel, use the app .* does not cancel/.test(words), isComing);
    }
  }
});

test('mail to an unproven address names nobody', async () => {
  const { family, appointment } = await addBooking(WEDNESDAY, { emailProvenAt: null });
  await cancel(desk, await move(desk, appointment, LATER_MONDAY));
  for (let count = 0; count < 3; count++) {
    const { subject, text, attachments } = await mailbox.next(family.email);
    assert.match(text, /9:00 AM/);
    assert.doesNotMatch(subject + text + attachments[0].content, /Mia|Rivera|Okafor|Fever/);
  }
});

test('a calendar reads a booking, a move and a cancellation as one event that ends canceled', async () => {
  const { family, appointment } = await addBooking();
  await cancel(family, await move(desk, appointment, LATER_MONDAY));
  const versions = [];
  while (versions.length < 3) {
    const [part] = (await mailbox.next(family.email)).attachments;
    const calendar = new ICAL.Component(ICAL.parse(part.content.toString()));
    const vevent = calendar.getFirstSubcomponent('vevent');
    const { uid, sequence, startDate, organizer, attendees } = new ICAL.Event(vevent);
    const method = calendar.getFirstPropertyValue('method');
    assert.equal(part.headers.get('content-type').params.method, method);
    assert.deepEqual(
      [uid, organizer, attendees[0].getFirstValue().toLowerCase()],
      [appointment.id, 'mailto:clinic@example.org', `mailto:${family.email}`],
    );
    const alarms = vevent.getAllSubcomponents('valarm').length;
    const status = vevent.getFirstPropertyValue('status');
    versions.push([method, sequence, startDate.toString(), status, alarms]);
  }
  assert.deepEqual(versions, [
    ['REQUEST', 0, WEDNESDAY, 'CONFIRMED', 1],
    ['REQUEST', 1, LATER_MONDAY, 'CONFIRMED', 1],
    ['CANCEL', 2, LATER_MONDAY, 'CANCELLED', 0],
  ]);
});

test('a move to a colleague at the same time says so', async () => {
  const { family, appointment } = await addBooking();
  const colleague = await practice.addDoctor({ fullName: 'Dr. Daniel Haddad' });
  const slot = { doctorId: colleague.id, startsAt: WEDNESDAY };
  await desk.ok.post(`/appointments/${appointment.id}/reschedule`, slot);
  const { subject, text } = await mailbox.next(family.email, mail => mail.subject !== BOOKED);
  assert.equal(subject, 'Your visit is with another doctor');
  assert.match(text, /With: Dr. Daniel Haddad\nInstead of: Dr. Amara Okafor\nWhen: .*\nWhere/);
});

test('without PUBLIC_URL a mail has no link', async () => {
  const { family } = await addBooking();
  assert.doesNotMatch((await mailbox.next(family.email)).text, /http|\/app\//);
});

test('one reminder goes a day ahead, also across a restart', async () => {
  const { family } = await addBooking();
  assert.deepEqual(await mailsAt('2027-03-02T13:50:00Z', family), [BOOKED]);
  assert.deepEqual(await mailsAt('2027-03-02T14:01:00Z', family), [BOOKED, REMINDER]);
  await practice.restart();
  assert.deepEqual(await mailsAt('2027-03-02T20:00:00Z', family), [BOOKED, REMINDER]);
});

test('a moved visit is reminded of at its new time', async () => {
  const { family, appointment } = await addBooking();
  await mailsAt('2027-03-02T15:00:00Z', family);
  await move(desk, appointment, LATER_MONDAY);
  const { text } = await mailbox.next(family.email, mail => mail.subject === MOVED);
  assert.match(text, /When: Mon, Mar 15, 2027 at 9:00 AM.*\nInstead of: Wed, Mar 3/);
  const all = await mailsAt('2027-03-14T13:01:00Z', family);
  assert.deepEqual(all, [BOOKED, REMINDER, MOVED, REMINDER]);
});

test('no reminder follows a cancellation, a late booking or the toggle', async () => {
  const cancelled = await addBooking();
  await cancel(cancelled.family, cancelled.appointment);
  const quiet = await addBooking(WEDNESDAY, { notifications: { reminders: false } });
  practice.clock.set('2027-03-02T15:00:00Z');
  const late = await addBooking();
  assert.deepEqual(await mailsAt('2027-03-02T16:00:00Z', cancelled.family), [BOOKED, CANCELLED]);
  for (const { family } of [quiet, late]) {
    assert.deepEqual(await mailsAt('2027-03-02T16:00:00Z', family), [BOOKED]);
  }
});

test("a visit on its doctor's day off is reminded of only once the day is open again", async () => {
  const { family, appointment } = await addBooking();
  const daysOff = `/doctors/${appointment.doctorId}/blocked-dates`;
  await desk.ok.post(daysOff, { date: appointment.date });
  assert.deepEqual(await mailsAt('2027-03-02T15:00:00Z', family), [BOOKED, STRANDED]);
  await desk.ok.delete(`${daysOff}/${appointment.date}`);
  const all = await mailsAt('2027-03-02T16:00:00Z', family);
  assert.deepEqual(all.slice(2).sort(), [REMINDER, 'Your visit is back on']);
});

test('a reminder that waits for the mail server is withdrawn with its visit', async () => {
  const { family, appointment } = await addBooking();
  await mailbox.stop();
  await mailsAt('2027-03-02T15:00:00Z', family);
  await cancel(desk, appointment);
  await practice.context.mail.sendDue();
  await mailbox.resume();
  const all = await mailsAt('2027-03-02T16:00:00Z', family);
  assert.deepEqual(all, [BOOKED, CANCELLED]);
});

test("after an outage a visit's mails arrive in the order of its changes", async () => {
  await mailbox.stop();
  const { family, appointment } = await addBooking();
  const moved = await move(desk, appointment, LATER_MONDAY);
  await mailsAt('2027-03-01T18:00:00Z', family);
  await mailbox.resume();
  await cancel(desk, moved);
  await practice.context.mail.sendDue();
  const all = await mailsAt('2027-03-01T19:00:00Z', family);
  assert.deepEqual(all, [BOOKED, MOVED, CANCELLED]);
});

test('with visit changes turned off, only the reminder is mailed', async () => {
  const { family, appointment } = await addBooking(WEDNESDAY, { notifications: { visits: false } });
  await move(desk, appointment, LATER_MONDAY);
  assert.deepEqual(await mailsAt('2027-03-14T13:01:00Z', family), [REMINDER]);
});

test('a walk-in gets no mail, and a family with no address can be booked', async () => {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const walkIn = { childId: family.child.id, doctorId: doctor.id, type: 'clinic' };
  await desk.ok.post('/appointments/unscheduled', walkIn);
  await addBooking(WEDNESDAY, { email: null });
  assert.deepEqual(await mailsAt(MONDAY_MORNING, family), []);
});
