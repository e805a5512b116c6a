// A family that is not in the building stays on To phone until it has had the latest news.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { HOUR, MINUTE } from '../../rules/calendar.js';
import { move } from '../testing/appointment-changes.js';
import { at } from '../testing/booking.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import { act, noticeKindsOf, runTurnJobs, TODAY } from '../testing/queue.js';

const NOW = at('10:20', TODAY);
const { practice, mailbox } = await startPracticeWithMail({ now: NOW });
beforeEach(() => practice.clock.set(NOW));

const book = ({ family, doctor }, time, columns) =>
  practice.addAppointment({ child: family.child, doctor, startsAt: at(time, TODAY), ...columns });
const walkIn = ({ family, doctor, desk }, type = 'clinic') =>
  desk.ok.post('/appointments/unscheduled', {
    childId: family.child.id,
    doctorId: doctor.id,
    type,
  });
const checkIn = async scene => act(scene.desk, 'check-in', await book(scene, '10:00'));
const goOut = ({ desk }, { id }) =>
  desk.ok.post(`/appointments/${id}/wait-elsewhere`, { travelMinutes: 20 });

const STATES = {
  'at home': { enter: scene => book(scene, '14:00') },
  'in the waiting room': { enter: checkIn, isInBuilding: true },
  'a walk-in': { enter: walkIn, isInBuilding: true },
  'waiting elsewhere': { enter: async scene => goOut(scene, await checkIn(scene)) },
  'a walk-in waiting elsewhere': { enter: async scene => goOut(scene, await walkIn(scene)) },
  'waiting for a call': { enter: scene => walkIn(scene, 'video') },
};

const timeOff = ({ doctor }) => `/doctors/${doctor.id}/blocked-dates`;
const leave = scene =>
  scene.desk.ok.post(timeOff(scene), { date: TODAY, start: '10:15', end: '17:00' });
const comeBack = scene => scene.desk.ok.delete(`${timeOff(scene)}/${TODAY}`);
const close = ({ desk }) => desk.ok.post(`/clinics/${desk.clinicId}/closures`, { date: TODAY });
const switchOff = ({ doctor }) => admin.ok.patch(`/admin/users/${doctor.id}`, { active: false });
const cancel = ({ desk, visit }) => act(desk, 'cancel', visit);
const reschedule = ({ desk, visit }) => move(desk, visit, at('09:00'));
const handOver = ({ desk, visit, colleague }) =>
  desk.ok.post(`/appointments/${visit.id}/hand-over`, { doctorId: colleague.id });
const admin = await practice.addAdmin();

const callsOf = async ({ desk }) => (await desk.ok.get('/calls-to-make')).items;
const kindsToPhone = async scene => (await callsOf(scene)).map(call => call.kind);
async function phone(scene) {
  for (const { id } of await callsOf(scene)) await scene.desk.ok.delete(`/calls-to-make/${id}`);
}

// Each run of changes, with the news that the family must end up having.
const CHANGES = [
  [[cancel], 'cancelled'],
  [[reschedule], 'moved'],
  [[handOver], 'handed_over'],
  [[leave], 'stranded'],
  [[close], 'stranded'],
  [[switchOff], 'stranded'],
  [[leave, handOver], 'handed_over'],
  [[leave, phone, handOver], 'handed_over'],
  [[leave, phone, reschedule], 'moved'],
  [[leave, phone, cancel], 'cancelled'],
  [[leave, phone, comeBack], 'restored'],
  [[handOver, phone, cancel], 'cancelled'],
];

async function addScene(state, columns) {
  const clinic = await practice.addClinic();
  const scene = {
    doctor: await practice.addDoctor({ clinic }),
    colleague: await practice.addDoctor({ clinic, fullName: 'Dr. Daniel Haddad' }),
    desk: await practice.addDesk({ clinic }),
    family: await practice.addFamily(columns),
  };
  return { ...scene, visit: await STATES[state].enter(scene) };
}

const addMailedScene = state => addScene(state, { emailProvenAt: new Date(Date.now()) });

async function letPass(ms) {
  practice.clock.advance(ms);
  await runTurnJobs(practice.context);
  await practice.context.mail.sendDue();
}

const subjectsTo = ({ family }) =>
  mailbox.mails
    .filter(({ to }) => to === family.email)
    .map(({ subject }) => subject)
    .filter(subject => subject !== 'Time to come in');

for (const state of ['waiting elsewhere', 'a walk-in waiting elsewhere']) {
  test(`a family that is ${state} hears that the doctor has left, and then who will see it`, async () => {
    const scene = await addMailedScene(state);
    const { family, visit } = scene;
    assert.deepEqual(
      (await leave(scene)).stranded.map(({ id }) => id),
      [visit.id],
    );
    await letPass(2 * HOUR);
    const { doctorLeft, lateMinutes, forecast, queue } = await family.ok.get(
      `/appointments/${visit.id}`,
    );
    assert.deepEqual([doctorLeft, lateMinutes, forecast, queue.comeInAt], [true, 0, null, null]);
    assert.deepEqual(await noticeKindsOf(family), ['stranded']);
    assert.deepEqual(subjectsTo(scene), ['The doctor has left']);

    assert.equal((await handOver(scene)).doctorLeft, false);
    await practice.context.mail.sendDue();
    assert.deepEqual(subjectsTo(scene).slice(1), ['Your visit is with another doctor']);
    assert.deepEqual(await noticeKindsOf(family), ['come_in', 'handed_over']);
    assert.deepEqual(await kindsToPhone(scene), []);
  });
}

test('a walk-in who waits elsewhere is mailed when the desk cancels or removes it', async () => {
  for (const action of ['cancel', 'undo-check-in']) {
    const { desk, family, visit } = await addMailedScene('a walk-in waiting elsewhere');
    await act(desk, action, visit);
    const mail = await mailbox.next(family.email, ({ subject }) => /cancel/.test(subject));
    assert.deepEqual(mail.attachments, []);
  }
});

test('a family that loses its place while it waits elsewhere is listed until it is back in line', async () => {
  for (const action of ['undo-check-in', 'no-show']) {
    const scene = await addScene('waiting elsewhere');
    practice.clock.advance(25 * MINUTE);
    await act(scene.desk, action, scene.visit);
    assert.deepEqual(await kindsToPhone(scene), ['lost_place']);
    await act(scene.desk, 'check-in', scene.visit);
    await act(scene.desk, 'undo-check-in', scene.visit);
    assert.deepEqual([await kindsToPhone(scene), await noticeKindsOf(scene.family)], [[], []]);
  }
});

test('a family leaves the list when it comes in, but not when it checks in from home', async () => {
  const scene = await addScene('at home');
  await handOver(scene);
  await scene.desk.ok.post(`/appointments/${scene.visit.id}/check-in`, { travelMinutes: 20 });
  assert.deepEqual(await kindsToPhone(scene), ['handed_over']);
  await act(scene.family, 'arrive', scene.visit);
  assert.deepEqual(await kindsToPhone(scene), []);
});

// These families' addresses are not confirmed, so no mail counts as having reached them.
for (const [state, { isInBuilding }] of Object.entries(STATES)) {
  test(`every change reaches a family that is ${state}`, async () => {
    for (const [steps, news] of CHANGES) {
      const scene = await addScene(state);
      for (const step of steps) await step(scene);
      await practice.context.mail.sendDue();
      const what = steps.map(step => step.name).join();
      const isToldInPerson = isInBuilding && ![leave, close, switchOff].includes(steps[0]);
      assert.deepEqual(await kindsToPhone(scene), isToldInPerson ? [] : [news], what);
      assert.ok((await noticeKindsOf(scene.family)).includes(news), what);
      await phone(scene);
      assert.deepEqual(await kindsToPhone(scene), [], what);
    }
  });
}
