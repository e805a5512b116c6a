// News that waits while the world changes: it follows its person, and ends when it is untrue.
import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import ICAL from 'ical.js';
import { HOUR, MINUTE } from '../../rules/calendar.js';
import { booked, cancel, move } from '../testing/appointment-changes.js';
import { newAddress } from '../testing/guardians.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { act, MID_MORNING, minutesFromNow, noticeKindsOf, TODAY } from '../testing/queue.js';
import { write } from '../testing/threads.js';
import { updateUser } from '../users/users.js';

const mailbox = await startMailbox();
const practice = await startPractice({ now: MID_MORNING, variables: mailbox.variables });
after(() => practice.stop().then(mailbox.stop));

const [NOON, AFTERNOON] = ['2027-03-01T17:00:00Z', '2027-03-01T19:00:00Z'];
const THURSDAY = '2027-03-04T15:00:00Z';

let clinic, doctor, desk;
beforeEach(async () => {
  practice.clock.set(MID_MORNING);
  clinic = await practice.addClinic();
  [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
});

const confirmed = () => ({ emailProvenAt: new Date(Date.now()) });
const addFamily = (columns = confirmed()) =>
  practice.addFamily({ child: { primaryDoctorId: doctor.id }, ...columns });
const threadOf = family =>
  family.ok.post('/conversations', { childId: family.child.id, doctorId: doctor.id });
const block = (date, { id } = doctor) => desk.ok.post(`/doctors/${id}/blocked-dates`, { date });
const unblock = date => desk.ok.delete(`/doctors/${doctor.id}/blocked-dates/${date}`);
const toPhone = async () => (await desk.ok.get('/calls-to-make')).items;
const kindsToPhone = async () => (await toPhone()).map(call => call.kind);

async function letPass(ms) {
  await practice.context.mail.sendDue();
  practice.clock.advance(ms);
  await practice.context.mail.sendDue();
}

// The mail server is down for `work`, and for `ms` after it.
async function duringOutage(work, ms = 20 * MINUTE) {
  await letPass(0);
  await mailbox.stop();
  await work();
  await letPass(ms);
  await mailbox.resume();
  await letPass(20 * MINUTE);
}

const mailsTo = email => mailbox.mails.filter(mail => mail.to === email);
const subjectsTo = email => mailsTo(email).map(mail => mail.subject);

test('a waiting mail follows its account to a new address', async () => {
  const [family, email] = [await addFamily(), newAddress()];
  await write(doctor, await threadOf(family), 'Hello');
  await family.ok.post('/account/email/request', { email, currentPassword: PASSWORD });
  await family.ok.post('/account/email/verify', { email, code: await mailbox.nextCode(email) });
  await letPass(6 * MINUTE);
  assert.deepEqual(subjectsTo(family.email), ['Your email was changed']);
  assert.deepEqual(subjectsTo(email).slice(1), ['You have a new message']);
});

test('at an unconfirmed new address, only a mail that names nobody arrives', async () => {
  const families = [await addFamily(), await addFamily({})];
  const addresses = families.map(newAddress);
  await duringOutage(async () => {
    for (const [index, family] of families.entries()) {
      await booked(family, doctor, [NOON, AFTERNOON][index]);
      const columns = { email: addresses[index], emailProvenAt: null };
      await updateUser(practice.context.db, family.id, columns);
    }
  });
  const all = [...families.map(({ email }) => email), ...addresses];
  assert.deepEqual(all.map(subjectsTo), [[], [], [], ['Your visit is booked']]);
  const calendar = mailsTo(addresses[1])[0].attachments[0].content.toString();
  assert.ok(calendar.replace(/\r?\n /g, '').includes(addresses[1]));
});

test('a guardian who loses the child gets a CANCEL for its visit, with no names', async () => {
  const family = await addFamily();
  const other = await practice.addSecondGuardian(family.child, confirmed());
  const appointment = await booked(family, doctor, THURSDAY);
  await cancel(family, await booked(family, doctor, AFTERNOON));
  await letPass(0);
  await family.ok.delete(`/children/${family.child.id}/guardians/${other.id}`);
  await letPass(0);
  const [mail, ...more] = mailsTo(other.email).filter(({ subject }) => /calendar/.test(subject));
  const content = mail.attachments[0].content.toString();
  const calendar = new ICAL.Component(ICAL.parse(content));
  const { uid, sequence } = new ICAL.Event(calendar.getFirstSubcomponent('vevent'));
  assert.deepEqual(
    [calendar.getFirstPropertyValue('method'), uid, sequence, more],
    ['CANCEL', appointment.id, 1, []],
  );
  assert.doesNotMatch(mail.text + content, /Mia|Okafor/);
});

test('"stands after all" is not mailed once the visit is canceled', async () => {
  const family = await addFamily();
  const appointment = await booked(family, doctor, THURSDAY);
  await block(appointment.date);
  await letPass(3 * MINUTE);
  await duringOutage(async () => {
    await unblock(appointment.date);
    await cancel(desk, appointment);
  });
  assert.deepEqual(subjectsTo(family.email).slice(1), [
    'Your visit needs rescheduling',
    'Your visit was canceled',
  ]);
});

test('a mail ends with its notice', async () => {
  const family = await addFamily();
  await booked(family, doctor, NOON);
  await duringOutage(() => block(TODAY), 30 * HOUR);
  assert.deepEqual(subjectsTo(family.email), ['Your visit is booked']);
});

test('a family that was phoned of a loss is still to hear of the return after a second slip', async () => {
  const { date } = await booked(await addFamily({ email: null }), doctor, THURSDAY);
  await block(date);
  await desk.ok.delete(`/calls-to-make/${(await toPhone())[0].id}`);
  await unblock(date);
  await block(date);
  await unblock(date);
  assert.deepEqual(await kindsToPhone(), ['restored']);
});

test('a family is not told to come in to a doctor who has gone', async () => {
  const family = await addFamily();
  const { child } = family;
  const { id } = await practice.addAppointment({ child, doctor, startsAt: minutesFromNow(1) });
  await family.ok.post(`/appointments/${id}/check-in`, { travelMinutes: 15 });
  assert.deepEqual(await noticeKindsOf(family), ['come_in']);
  await block(TODAY);
  assert.deepEqual(await noticeKindsOf(family), ['stranded']);
});

test('a hand-over repeats an unseen move, and is phoned about if the new doctor goes too', async () => {
  const colleague = await practice.addDoctor({ clinic, fullName: 'Dr. Daniel Haddad' });
  await booked(await addFamily(), colleague, AFTERNOON);
  const family = await addFamily({ email: null });
  const { id } = await move(desk, await booked(family, doctor, NOON), AFTERNOON);
  await desk.ok.post(`/appointments/${id}/hand-over`, { doctorId: colleague.id });
  const [{ text }] = (await family.ok.get('/notices')).items;
  assert.match(text, /now on .* 2:00 PM.* instead of 12:00 PM. Dr. Daniel Haddad takes/);
  await block(TODAY, colleague);
  assert.deepEqual((await kindsToPhone()).sort(), ['handed_over', 'stranded']);
});

test('a move needs no call once the family has come, and no notice once it has been seen', async () => {
  const family = await addFamily({ email: null });
  const appointment = await move(desk, await booked(family, doctor, AFTERNOON), NOON);
  assert.deepEqual(await kindsToPhone(), ['moved']);
  practice.clock.set(NOON);
  await act(desk, 'check-in', appointment);
  assert.deepEqual(await kindsToPhone(), []);
  await act(doctor, 'start', appointment);
  await act(doctor, 'complete', appointment);
  assert.deepEqual(await noticeKindsOf(family), []);
});

test('a doctor who deletes their account leaves no family waiting for an answer', async () => {
  const quiet = { ...confirmed(), notifications: { messages: false } };
  const families = [await addFamily(), await addFamily(quiet)];
  for (const family of families) await write(family, await threadOf(family), 'Hello');
  await doctor.ok.delete('/account', { currentPassword: PASSWORD });
  await letPass(0);
  for (const family of families) assert.deepEqual(await noticeKindsOf(family), ['unanswered']);
  assert.deepEqual(
    families.map(({ email }) => subjectsTo(email)),
    [['Your message was not answered'], []],
  );
});
