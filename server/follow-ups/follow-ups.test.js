import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { at, book } from '../testing/booking.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import { MONDAY_MORNING } from '../testing/practice.js';
import { times } from '../testing/times.js';
import { announceFollowUps } from './announce.js';
import { settlePastVisits } from './visits.js';

const { practice, mailbox } = await startPracticeWithMail();
beforeEach(() => practice.clock.set(MONDAY_MORNING));

async function seenFamily() {
  const clinic = await practice.addClinic();
  const doctor = await practice.addDoctor({ clinic });
  const family = await practice.addFamily({ emailProvenAt: new Date(Date.now()) });
  const { child } = family;
  await practice.addAppointment({ child, doctor, startsAt: Date.now(), status: 'completed' });
  const path = `/children/${child.id}/follow-ups`;
  return {
    clinic,
    doctor,
    family,
    path,
    desk: await practice.addDesk({ clinic }),
    notices: async () =>
      (await family.ok.get('/notices')).items.filter(({ kind }) => kind === 'follow_up'),
    openDates: async () => (await family.ok.get(path)).items.map(({ dueOn }) => dueOn),
  };
}

const mailCount = async ({ id }) =>
  (
    await practice.context.db
      .selectFrom('mails')
      .select('key')
      .where('key', 'like', `follow-up:${id}:%`)
      .execute()
  ).length;

test('the family is told from 45 days before, once, with a link that fills in the booking', async () => {
  const { doctor, family, path, notices } = await seenFamily();
  const followUp = await doctor.ok.post(path, { dueOn: '2027-04-16' });
  await announceFollowUps(practice.context);
  assert.deepEqual(await notices(), []);

  practice.clock.set(at('00:01', '2027-03-02'));
  await times(3, () => announceFollowUps(practice.context));
  const [notice, ...others] = await notices();
  assert.deepEqual(others, []);
  assert.equal(notice.title, 'Book the next visit for Mia Rivera');
  assert.equal(
    notice.path,
    `/app/book?childId=${family.child.id}&doctorId=${doctor.id}&followUpId=${followUp.id}`,
  );
  assert.match((await mailbox.next(family.email)).text, /around Fri, Apr 16, 2027.*Mia Rivera/s);
  assert.equal(await mailCount(followUp), 1);
});

test('a booking ends the follow-up that it fits, and canceling brings the notice back without a mail', async () => {
  const { doctor, family, path, notices, openDates } = await seenFamily();
  const soon = await doctor.ok.post(path, { dueOn: '2027-03-15', purpose: 'checkup' });
  await doctor.ok.post(path, { dueOn: '2027-09-01' });
  await book(family, doctor, at('09:00'), { purpose: 'sick' });
  assert.deepEqual(await openDates(), ['2027-03-15', '2027-09-01']);

  const { body: visit } = await book(family, doctor, at('09:00', '2027-03-16'));
  assert.deepEqual([await openDates(), await notices()], [['2027-09-01'], []]);

  await family.ok.post(`/appointments/${visit.id}/cancel`);
  assert.deepEqual(
    (await notices()).map(({ dueOn }) => dueOn),
    ['2027-03-15'],
  );
  assert.equal(await mailCount(soon), 1);
});

test('a repeat makes no second one, a past day is refused, and a removal takes the notice', async () => {
  const { doctor, desk, path, notices, openDates } = await seenFamily();
  const replies = await times(3, () => desk.post(path, { dueOn: '2027-03-15' }));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal(replies[0].body.doctorId, doctor.id);
  assert.equal((await doctor.post(path, { dueOn: '2027-02-28' })).status, 400);
  await doctor.ok.delete(`/follow-ups/${replies[0].body.id}`);
  assert.deepEqual([await openDates(), await notices()], [[], []]);
});

test('the desk lists an overdue one, also after its visit was missed', async () => {
  const { clinic, doctor, family, path } = await seenFamily();
  const { db } = practice.context;
  const overdue = async () =>
    (await (await practice.addDesk({ clinic })).ok.get('/follow-ups/overdue')).items.map(
      ({ dueOn, guardian }) => [dueOn, guardian.phone],
    );
  await doctor.ok.post(path, { dueOn: '2027-03-08' });
  await doctor.ok.post(path, { dueOn: '2027-03-09' });
  const { body: visit } = await book(family, doctor, at('09:00'));
  assert.deepEqual(await overdue(), []);

  practice.clock.set(at('09:00', '2027-03-10'));
  assert.deepEqual(await overdue(), [['2027-03-09', family.phone]]);
  await db
    .updateTable('appointments')
    .set({ status: 'no_show' })
    .where('id', '=', visit.id)
    .execute();
  await settlePastVisits(db);
  assert.equal((await overdue()).length, 2);
});

test('it follows a merge of two entries of one child', async () => {
  const { desk, family, notices, openDates } = await seenFamily();
  const double = await practice.addChild(family);
  await desk.ok.post(`/children/${double.id}/follow-ups`, { dueOn: '2027-03-15' });
  await desk.ok.post(`/children/${double.id}/merge`, { intoChildId: family.child.id });
  assert.deepEqual(await openDates(), ['2027-03-15']);
  assert.deepEqual(
    (await notices()).map(({ childId }) => childId),
    [family.child.id],
  );
});
