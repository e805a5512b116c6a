import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { pdfOf, upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { addThread } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const form = { fullName: '<b>Al</b>', dateOfBirth: '2020-04-05', sex: 'm' };

test('a child is kept as typed', async () => {
  const guardian = await practice.addGuardian();
  const { id } = await guardian.ok.post('/children', { ...form, allergies: ['Peanuts, "raw"'] });
  const { fullName, dateOfBirth, allergies } = await guardian.ok.get(`/children/${id}`);
  assert.deepEqual([fullName, dateOfBirth], ['<b>Al</b>', '2020-04-05']);
  assert.deepEqual(allergies, ['Peanuts, "raw"']);
});

test('a birth date in the future or 18 years back is refused, and nothing is saved', async () => {
  const guardian = await practice.addGuardian();
  for (const dateOfBirth of ['2027-03-03', '2009-03-01', '2021-02-29']) {
    const reply = await guardian.post('/children', { ...form, dateOfBirth });
    assert.ok(assertRefused(reply, 400, 'invalid').fields.dateOfBirth);
  }
  assert.deepEqual((await guardian.ok.get('/children')).items, []);
});

test("today's date at any clinic is a birth date", async () => {
  const guardian = await practice.addGuardian();
  await practice.addClinic({ timezone: 'Pacific/Tongatapu' });
  const reply = await guardian.post('/children', { ...form, dateOfBirth: '2027-03-02' });
  assert.equal(reply.status, 201);
});

test("an 18-year-old's allergies stay editable", async () => {
  const family = await practice.addFamily({ child: { dateOfBirth: '2008-01-01' } });
  const changes = { dateOfBirth: '2008-01-01', allergies: ['Latex'] };
  const child = await family.ok.patch(`/children/${family.child.id}`, changes);
  assert.deepEqual(child.allergies, ['Latex']);
});

test('the desk sees a name and a birth date, and nothing clinical', async () => {
  const [desk, family] = [await practice.addDesk(), await practice.addFamily()];
  const child = await desk.ok.get(`/children/${family.child.id}`);
  const shown = [
    'id',
    'guardianId',
    'fullName',
    'dateOfBirth',
    'chartNumber',
    'pharmacy',
    'insuranceCardKeys',
    'paperwork',
  ];
  assert.deepEqual(Object.keys(child), shown);
});

test('saving again after a lost reply adds the child once, as last typed', async () => {
  const guardian = await practice.addGuardian();
  const save = changes => guardian.ok.post('/children', { ...form, ...changes });
  const clientId = randomUUID();
  await Promise.all([save({ clientId }), save({ clientId })]);
  await save({ clientId, fullName: 'Alan' });
  const { items } = await guardian.ok.get('/children');
  assert.deepEqual(
    items.map(child => child.fullName),
    ['Alan'],
  );
});

test('"none known" is only ever ticked, and an allergy unticks it', async () => {
  const family = await practice.addFamily();
  const change = async changes =>
    (await family.ok.patch(`/children/${family.child.id}`, changes)).noKnownAllergies;
  assert.equal(await change({ allergies: [] }), false);
  assert.equal(await change({ noKnownAllergies: true }), true);
  assert.equal(await change({ allergies: ['Egg'] }), false);
  assert.equal(await change({ noKnownAllergies: true }), false);
  assert.equal(await change({ allergies: [] }), false);
});

test("a photo is the family's own picture, and the child's doctor sees it until it is removed", async () => {
  const [doctor, other] = [await practice.addDoctor(), await practice.addGuardian()];
  const family = await practice.addFamily();
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T15:00Z' });
  const setPhoto = ({ fileKey }) =>
    family.patch(`/children/${family.child.id}`, { photoKey: fileKey });
  assertRefused(await setPhoto(await upload(other)), 403, 'forbidden');
  assertRefused(await setPhoto(await upload(family, pdfOf())), 400, 'invalid');

  const { photoKey } = (await setPhoto(await upload(family))).body;
  await doctor.ok.get(`/files/${photoKey}`);
  assertRefused(await other.get(`/files/${photoKey}`), 403, 'forbidden');
  await setPhoto({ fileKey: null });
  assertRefused(await doctor.get(`/files/${photoKey}`), 404, 'not_found');
});

test("a child is deleted only once no visit is upcoming, by the clinic's day", async () => {
  const [doctor, family] = [await practice.addDoctor(), await practice.addFamily()];
  const path = `/children/${family.child.id}`;
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-01T15:00Z' });
  practice.clock.set('2027-03-02T04:50Z');
  assertRefused(await family.delete(path), 409, 'has_appointments');
  practice.clock.set('2027-03-02T05:10Z');
  assert.equal((await family.delete(path)).status, 204);
  assertRefused(await family.get(path), 404, 'not_found');
  assert.deepEqual((await family.ok.get('/children')).items, []);
});

test('a guardian sees who opened the chart, once for each doctor and day', async () => {
  const [first, second] = [await practice.addDoctor(), await practice.addDoctor()];
  const family = await practice.addFamily();
  const path = `/children/${family.child.id}`;
  for (const doctor of [first, second]) {
    await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T15:00Z' });
  }
  for (const reader of [first, second, first, family]) await reader.ok.get(`${path}/records`);
  practice.clock.advance(DAY);
  await second.ok.get(`${path}/records`);

  const page = await family.ok.get(`${path}/chart-openings?limit=2`);
  const rest = await family.ok.get(`${path}/chart-openings?cursor=${page.next}`);
  const readers = [...page.items, ...rest.items].map(({ doctor }) => doctor.id);
  assert.deepEqual(readers, [second.id, first.id, second.id]);
});

test("a change or a deletion refreshes the screens of the child's doctor, and of no other", async () => {
  const { family, doctor } = await addThread(practice);
  const [theirs, other] = [await doctor.connect(), await (await practice.addDoctor()).connect()];
  const refreshes = subject => theirs.next('stale', ({ keys }) => keys.flat().includes(subject));
  await family.ok.patch(`/children/${family.child.id}`, { allergies: ['Penicillin'] });
  await refreshes('children');
  await family.ok.delete('/account');
  await refreshes('records');
  other.send({ type: 'ping' });
  await other.next('pong');
  assert.deepEqual(
    other.frames.map(({ type }) => type),
    ['ready', 'pong'],
  );
});

test("the desk and the doctor see the interpreter's language on the visit, and only the doctor the medications", async () => {
  const [desk, doctor] = [await practice.addDesk(), await practice.addDoctor()];
  const family = await practice.addFamily();
  const path = `/children/${family.child.id}`;
  await family.ok.patch(path, { interpreterLanguage: ' Somali ', medicines: ['Albuterol'] });
  const visit = { child: family.child, doctor, startsAt: '2027-03-09T15:00Z' };
  const { id } = await practice.addAppointment(visit);
  for (const worker of [desk, doctor]) {
    assert.equal((await worker.ok.get(`/appointments/${id}`)).interpreterLanguage, 'Somali');
  }
  assert.deepEqual((await doctor.ok.get(path)).medicines, ['Albuterol']);
  assert.equal((await desk.ok.get(path)).medicines, undefined);
});
