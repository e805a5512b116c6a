import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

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
  assert.deepEqual(Object.keys(child), ['id', 'guardianId', 'fullName', 'dateOfBirth']);
});
