import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import { msg } from '../../rules/text.js';
import { translate } from '../http/language.js';
import { assertRefused } from '../testing/client.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import {
  act,
  actTogether,
  familyOnTrip,
  MID_MORNING,
  namesInQueue,
  queuedFamilies,
} from '../testing/queue.js';
import { forgetOldLinks } from './links.js';

const { practice } = await startPracticeWithMail({ now: MID_MORNING });
const { db } = practice.context;

let doctor, desk, family, mia, leo;
beforeEach(async () => {
  practice.clock.set(MID_MORNING);
  const clinic = await practice.addClinic();
  [doctor, desk] = [await practice.addDoctor({ clinic }), await practice.addDesk({ clinic })];
  family = await familyOnTrip(practice, [
    ['Mia', doctor, -29],
    ['Leo', doctor, -14],
  ]);
  [mia, leo] = family.appointments;
});

async function share(person, ...visits) {
  const token = (await actTogether(person.ok, 'follow-link', visits)).url.split('#')[1];
  return { ...practice.as(token), token };
}

const assertEnded = async link => assertRefused(await link.get('/follow'), 401, 'unauthorized');
const storedLinks = () => db.selectFrom('followLinks').selectAll().execute();

test('a link checks in, follows and arrives, names nobody and opens nothing else', async () => {
  await queuedFamilies(practice, { doctor, desk }, ['A', 'B', 'C']);
  const link = await share(family, mia, leo);
  const placesIn = ({ visits }) => visits.map(({ queue }) => [queue.position, queue.away]);
  await link.ok.post('/follow/wait-elsewhere', { travelMinutes: 10 });
  const shown = await link.ok.get('/follow');
  assert.deepEqual(placesIn(shown), [
    [4, true],
    [5, true],
  ]);
  assert.equal(shown.clinic.phone, '+12125550100');
  assert.doesNotMatch(JSON.stringify(shown), /Mia|Leo|Rivera|Okafor|Fever|[\da-f]{8}-[\da-f]{4}/);
  assert.deepEqual(placesIn(await link.ok.post('/follow/arrive')), [
    [4, false],
    [5, false],
  ]);

  for (const path of ['/account', '/children', `/appointments/${mia.id}`]) {
    assertRefused(await link.get(path), 401, 'unauthorized');
  }
  assert.ok(!JSON.stringify(await storedLinks()).includes(link.token));
});

test("the desk's slip is in the family's language, or in both while that is unknown", async () => {
  async function slipFor(language) {
    await db.updateTable('users').set({ language }).where('id', '=', family.id).execute();
    return (await actTogether(desk.ok, 'follow-link', [mia, leo])).slip;
  }
  const [english] = await slipFor('en');
  assert.match(english, /camera/);
  const spanish = translate('es', msg(english));
  assert.deepEqual(await slipFor('es'), [spanish]);
  assert.deepEqual(await slipFor(null), [english, spanish]);
});

test('a link covers only the named visits, and brings no child who was left out', async () => {
  const [miaOnly, both] = [await share(family, mia), await share(family, mia, leo)];
  assert.equal(
    (await miaOnly.ok.post('/follow/wait-elsewhere', { travelMinutes: 5 })).visits.length,
    1,
  );
  await both.ok.post('/follow/arrive');
  assert.deepEqual(await namesInQueue(desk, doctor), ['Mia']);
});

test('it covers each visit only while its maker has that child', async () => {
  const link = await share(family, mia, leo);
  const lose = ({ childId }) =>
    db.deleteFrom('guardianships').where('childId', '=', childId).execute();
  await lose(mia);
  const { visits } = await link.ok.get('/follow');
  assert.deepEqual(
    visits.map(({ startsAt }) => new Date(startsAt)),
    [leo.startsAt],
  );
  await lose(leo);
  await assertEnded(link);
});

test('a guardian ends their own links, and the desk ends all', async () => {
  const other = await practice.addSecondGuardian(leo.child);
  const links = [await share(family, mia, leo), await share(other, leo), await share(desk, leo)];
  assertRefused(await actTogether(other, 'follow-link', [leo, mia]), 403, 'forbidden');
  const statuses = () => Promise.all(links.map(async link => (await link.get('/follow')).status));
  await family.ok.delete(`/appointments/${leo.id}/follow-link`);
  assert.deepEqual(await statuses(), [401, 200, 200]);
  await desk.ok.delete(`/appointments/${leo.id}/follow-link`);
  assert.deepEqual(await statuses(), [401, 401, 401]);
});

test('a family that follows by a link stays the desk’s to phone', async () => {
  const walkIn = await desk.ok.post('/guardians', { fullName: 'Dewi', phone: '+12125550177' });
  const child = await desk.ok.post('/children', {
    guardianId: walkIn.id,
    fullName: 'Wulan',
    dateOfBirth: '2020-04-05',
    sex: 'f',
  });
  const visit = await practice.addAppointment({
    child: { ...child, guardianId: walkIn.id },
    doctor,
    startsAt: '2027-03-01T15:20Z',
  });
  const link = await share(desk, visit);
  await link.ok.post('/follow/wait-elsewhere', { travelMinutes: 5 });
  assert.ok((await link.ok.get('/follow')).visits[0].queue.toldToComeIn);
  assert.deepEqual(
    (await desk.ok.get('/calls-to-make')).items.map(({ kind }) => kind),
    ['come_in'],
  );
  await act(desk, 'cancel', visit);
  assert.equal((await link.ok.get('/follow')).visits[0].status, 'cancelled');
  const { items } = await desk.ok.get('/calls-to-make');
  assert.deepEqual(
    items.map(({ appointmentId }) => appointmentId),
    [visit.id],
  );
});

test('it ends with the visit’s day, and is then forgotten', async () => {
  const link = await share(family, mia);
  practice.clock.set('2027-03-02T04:59:00Z');
  await link.ok.get('/follow');
  practice.clock.set('2027-03-02T05:00:00Z');
  await assertEnded(link);
  assertRefused(await link.post('/follow/arrive'), 401, 'unauthorized');
  practice.clock.advance(3 * DAY);
  await forgetOldLinks(practice.context);
  assert.deepEqual(await storedLinks(), []);
});
