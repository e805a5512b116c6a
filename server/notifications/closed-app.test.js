// Each mail that reaches a closed app, through a real SMTP server: on one server, on two, and with
// the mail server down until after a restart.
import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { MINUTE } from '../../rules/calendar.js';
import { startMailbox } from '../testing/mailbox.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';
import { act, MID_MORNING, minutesFromNow, runTurnJobs } from '../testing/queue.js';
import { write } from '../testing/threads.js';

const PUBLIC_URL = 'https://clinic.example.org';
const mailbox = await startMailbox();
const variables = { ...mailbox.variables, PUBLIC_URL: `${PUBLIC_URL}/` };
const practice = await startPractice({ now: MID_MORNING, variables });
after(async () => {
  await practice.stop();
  await mailbox.stop();
});

const SECONDS = 10_000;
// A mail that failed once or twice is tried again by then.
const RETRY_WITHIN = 20_000;

async function addScene(columns) {
  practice.clock.set(MID_MORNING);
  const [doctor, desk] = [await practice.addDoctor(), await practice.addDesk()];
  const child = { primaryDoctorId: doctor.id };
  const family = await practice.addFamily({
    emailProvenAt: new Date(Date.now()),
    child,
    notifications: { reminders: false },
    ...columns,
  });
  const bookIn = (minutes, more) =>
    practice.addAppointment({
      child: family.child,
      doctor,
      startsAt: minutesFromNow(minutes),
      ...more,
    });
  const pair = { childId: family.child.id, doctorId: doctor.id };
  return { doctor, desk, family, bookIn, thread: await family.ok.post('/conversations', pair) };
}

// Another child's consult, which goes on for as long as the test lets it.
async function startConsult({ doctor, desk }) {
  const { child } = await practice.addFamily();
  const appointment = await practice.addAppointment({ child, doctor, startsAt: minutesFromNow(0) });
  await act(desk, 'check-in', appointment);
  return act(doctor, 'start', appointment);
}

// Each gets a scene, and `mailsAfter(ms, person)`: the subjects that came to them in that time.
const STORIES = {
  async 'a message that stays unread is mailed once for its thread, until it is read'(
    scene,
    mailsAfter,
  ) {
    const { doctor, family, thread } = scene;
    await write(doctor, thread, 'Take her to the ER now');
    assert.deepEqual(await mailsAfter(4 * MINUTE, family), []);
    await write(doctor, thread, 'Please confirm');
    assert.deepEqual(await mailsAfter(1 * MINUTE, family), ['You have a new message']);
    await family.ok.delete(`/notices/${(await family.ok.get('/notices')).items[0].id}`);
    await write(doctor, thread, 'Are you there?');
    assert.deepEqual(await mailsAfter(10 * MINUTE, family), []);
    await family.ok.post(`/conversations/${thread.id}/read`, {});
    await write(doctor, thread, 'Good');
    await write(family, thread, 'On our way');
    await family.ok.post(`/conversations/${thread.id}/read`, {});
    assert.deepEqual(await mailsAfter(6 * MINUTE, doctor), ['You have a new message']);
    assert.deepEqual(await mailsAfter(0, family), []);
    await write(doctor, thread, 'How is she?');
    assert.deepEqual(await mailsAfter(6 * MINUTE, family), ['You have a new message']);
    return `/app/conversation/${thread.id}`;
  },

  async 'a visit that loses its doctor is mailed unless that is undone, and again if it stands'(
    scene,
    mailsAfter,
  ) {
    const { doctor, desk, family, bookIn } = scene;
    const { id, date } = await bookIn(240);
    const daysOff = `/doctors/${doctor.id}/blocked-dates`;
    await desk.ok.post(daysOff, { date });
    assert.deepEqual(await mailsAfter(MINUTE, family), []);
    await desk.ok.delete(`${daysOff}/${date}`);
    assert.deepEqual(await mailsAfter(5 * MINUTE, family), []);
    assert.deepEqual((await family.ok.get('/notices')).items, []);
    await desk.ok.post(daysOff, { date });
    assert.deepEqual(await mailsAfter(2 * MINUTE, family), ['Your visit needs rescheduling']);
    await desk.ok.delete(`${daysOff}/${date}`);
    assert.deepEqual(await mailsAfter(0, family), ['Your visit is back on']);
    return `/app/appointments/${id}`;
  },

  async 'each 20 minutes of lateness are mailed, until the family has arrived'(scene, mailsAfter) {
    const { desk, family, bookIn } = scene;
    const appointment = await bookIn(70);
    await startConsult(scene);
    const late = minutes => [`The doctor is running ${minutes} minutes late or more`];
    assert.deepEqual(await mailsAfter(30 * MINUTE, family), []);
    assert.deepEqual(await mailsAfter(6 * MINUTE, family), late(20));
    assert.deepEqual(await mailsAfter(10 * MINUTE, family), []);
    assert.deepEqual(await mailsAfter(10 * MINUTE, family), late(40));
    await act(desk, 'check-in', appointment);
    assert.deepEqual(await mailsAfter(30 * MINUTE, family), []);
    assert.deepEqual((await family.ok.get('/notices')).items, []);
    return `/app/appointments/${appointment.id}`;
  },

  async 'a turn is mailed at once, unless an app has shown it or it is over'(scene, mailsAfter) {
    const { doctor, desk, family, bookIn } = scene;
    const turns = async () => (await family.ok.get('/notices')).items;
    const appointment = await bookIn(1);
    await act(desk, 'check-in', appointment);
    assert.deepEqual(await mailsAfter(SECONDS, family), ["You're next"]);
    await act(doctor, 'start', appointment);
    assert.deepEqual(await mailsAfter(SECONDS, family), ['The doctor is ready']);

    // The clock stands still for these two, so that a slow machine cannot miss the moment.
    practice.clock.freeze();
    await act(doctor, 'return', appointment);
    await family.ok.post(`/notices/${(await turns())[0].id}/seen`);
    assert.deepEqual(
      (await turns()).map(({ kind, seen }) => [kind, seen]),
      [['next', true]],
    );
    assert.deepEqual(await mailsAfter(SECONDS, family), []);
    practice.clock.freeze();
    await act(doctor, 'start', appointment);
    await act(doctor, 'complete', appointment);
    assert.deepEqual([await mailsAfter(SECONDS, family), await turns()], [[], []]);
    return `/app/appointments/${appointment.id}`;
  },

  async "a doctor's new record is mailed at once"({ doctor, family, bookIn }, mailsAfter) {
    await bookIn(240);
    const note = { kind: 'visit_note', title: 'Otitis', body: 'Take her to the ER if it worsens' };
    const { id } = await doctor.ok.post(`/children/${family.child.id}/records`, note);
    assert.deepEqual(await mailsAfter(0, family), ['There is a new record']);
    return `/app/records/${id}`;
  },

  async 'a record is new once, and corrected after that'({ doctor, family, bookIn }, mailsAfter) {
    await bookIn(240);
    const note = { kind: 'prescription', title: '50 mL', body: 'Daily', keptFromFamily: true };
    const { id } = await doctor.ok.post(`/children/${family.child.id}/records`, note);
    await doctor.ok.patch(`/records/${id}`, { keptFromFamily: false });
    assert.deepEqual(await mailsAfter(0, family), ['There is a new record']);
    await doctor.ok.patch(`/records/${id}`, { title: '5 mL' });
    assert.deepEqual(await mailsAfter(0, family), ['A record was corrected']);
    const titles = (await family.ok.get('/notices')).items.map(({ title }) => title);
    assert.deepEqual(titles, ['A record for Mia Rivera was corrected']);
    return `/app/records/${id}`;
  },

  async 'a password that an admin set is mailed with the way in'({ desk }, mailsAfter) {
    const admin = await practice.addAdmin();
    await admin.ok.patch(`/admin/users/${desk.id}`, { password: 'a first password' });
    assert.deepEqual(await mailsAfter(0, desk), ['An admin set your password']);
    return '/app/sign-in';
  },

  async 'a reset, a new address and a deletion are mailed whatever the toggles say'(
    { family },
    mailsAfter,
  ) {
    const off = { messages: false, queue: false, visits: false, reminders: false, records: false };
    await family.ok.patch('/account', { notifications: off });
    const codeFor = async ({ email }) => {
      await mailsAfter(0, { email });
      return mailbox.nextCode(email);
    };
    const { email } = family;
    await practice.stranger.ok.post('/auth/otp/request', { email });
    const reset = { email, code: await codeFor(family), newPassword: PASSWORD };
    const { ok } = practice.as(
      (await practice.stranger.ok.post('/auth/password-reset', reset)).token,
    );
    assert.deepEqual(await mailsAfter(0, family), ['Your password was changed']);

    const moved = { email: `new-${email}` };
    await ok.post('/account/email/request', { ...moved, currentPassword: PASSWORD });
    await ok.post('/account/email/verify', { ...moved, code: await codeFor(moved) });
    assert.deepEqual(await mailsAfter(0, family), ['Your email was changed']);
    await ok.delete('/account', { password: PASSWORD });
    assert.deepEqual(await mailsAfter(0, moved), ['Your account was deleted']);
    return null;
  },
};

const counted = new Set();

// Lets the time pass with every server's timed work, and gives the subjects that are new.
async function settle(servers, ms, { email }) {
  const sendDue = () => Promise.all(servers.map(({ context }) => context.mail.sendDue()));
  // A jump of the clock would end the claim on a mail that is on its way.
  await sendDue();
  practice.clock.advance(ms);
  await Promise.all(servers.map(({ context }) => runTurnJobs(context)));
  await sendDue();
  // The second round waits for a mail that the other server claimed in the first.
  await sendDue();
  const fresh = mailbox.mails.filter(mail => mail.to === email && !counted.has(mail));
  fresh.forEach(mail => counted.add(mail));
  return fresh.map(mail => mail.subject);
}

function tellStories(mailsAfter, prepare = scene => scene) {
  for (const [name, story] of Object.entries(STORIES)) {
    test(name, async () => {
      const scene = prepare(await addScene());
      const path = await story(scene, mailsAfter);
      const mails = mailbox.mails.filter(({ to }) => path && to === scene.family.email);
      for (const { text } of mails) {
        assert.ok(text.includes(`${PUBLIC_URL}${path}\n`), text);
        assert.match(text, /Mia Rivera/);
        assert.doesNotMatch(text, /\bER\b|Otitis|Fever/);
      }
    });
  }
}

describe('on one server', () => tellStories((...given) => settle([practice], ...given)));

const { storage } = practice;
const skip = !storage.variables.DATABASE_URL && 'two servers need PostgreSQL';
describe('on two servers', { skip }, () => {
  let second;
  before(async () => (second = await startPractice({ now: MID_MORNING, variables, storage })));
  after(() => second.stop());
  // The staff use one and the family the other.
  const onSecond = person => ({ ...person, ...second.as(person.token) });
  tellStories(
    (...given) => settle([practice, second], ...given),
    scene => ({ ...scene, doctor: onSecond(scene.doctor), desk: onSecond(scene.desk) }),
  );
});

describe('across a restart', () => {
  // Nothing is sent between the steps, so each mail outlives the server that queued it.
  before(() => mailbox.stop());
  after(() => mailbox.resume());
  tellStories(async (ms, person) => {
    await practice.restart(async () => {
      practice.clock.advance(ms + RETRY_WITHIN);
      await mailbox.resume();
    });
    const subjects = await settle([practice], 0, person);
    await mailbox.stop();
    return subjects;
  });
});

test('an unconfirmed address is told no names, and each toggle stops its own mail', async () => {
  const note = { kind: 'visit_note', title: 'Otitis', body: 'Left ear' };
  async function mailsWith(columns) {
    const { doctor, desk, family, thread, bookIn } = await addScene(columns);
    await act(desk, 'check-in', await bookIn(1));
    await write(doctor, thread, 'Hello');
    await doctor.ok.post(`/children/${family.child.id}/records`, note);
    const subjects = await settle([practice], 6 * MINUTE, family);
    assert.equal((await family.ok.get('/notices')).items.length, 3);
    return {
      subjects,
      texts: mailbox.mails.filter(({ to }) => to === family.email).map(({ text }) => text),
    };
  }
  const { subjects, texts } = await mailsWith({ emailProvenAt: null });
  assert.equal(subjects.length, 3);
  assert.doesNotMatch([...subjects, ...texts].join(), /Mia|Rivera|Okafor/);
  const subjectOf = {
    queue: "You're next",
    messages: 'You have a new message',
    records: 'There is a new record',
  };
  for (const [toggle, subject] of Object.entries(subjectOf)) {
    const left = (await mailsWith({ notifications: { reminders: false, [toggle]: false } }))
      .subjects;
    assert.deepEqual(left.sort(), subjects.filter(other => other !== subject).sort());
  }
});
