// What a form sends again after a lost reply, or from a copy that another device has outdated.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { PASSWORD } from '../testing/people.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);

const namesLike = (items, field, start) =>
  items.map(item => item[field]).filter(name => name.startsWith(start));

test('a clinic that is saved again is one clinic, as last typed', async () => {
  const admin = await practice.addAdmin();
  const clientId = randomUUID();
  const save = name => admin.ok.post('/admin/clinics', { name, timezone: 'UTC', clientId });
  await Promise.all([save('Hilside'), save('Hilside')]);
  await save('Hillside');
  assert.deepEqual(namesLike((await admin.ok.get('/clinics')).items, 'name', 'Hil'), ['Hillside']);
});

test('a colleague who is saved again is one account, as last typed', async () => {
  const admin = await practice.addAdmin();
  const person = { role: 'admin', email: 'kim@example.org', password: PASSWORD };
  const clientId = randomUUID();
  const save = fields => admin.post('/admin/users', { ...person, clientId, ...fields });
  await save({ fullName: 'Kim Lee' });
  assert.equal((await save({ fullName: 'Kim Li' })).body.fullName, 'Kim Li');
  const moved = await save({ fullName: 'Kim Li', email: 'kim.li@example.org' });
  assert.equal(moved.body.email, 'kim.li@example.org');
  const { items } = await admin.ok.get('/admin/users');
  assert.deepEqual(namesLike(items, 'fullName', 'Kim'), ['Kim Li']);
});

test('a family that is registered again is one family, as last typed', async () => {
  const desk = await practice.addDesk();
  const clientId = randomUUID();
  const save = fullName => desk.ok.post('/guardians', { fullName, clientId });
  await Promise.all([save('Zora Quil'), save('Zora Quil')]);
  await save('Zora Quill');
  const { items } = await desk.ok.get('/guardians?q=zora');
  assert.deepEqual(namesLike(items, 'fullName', 'Zora'), ['Zora Quill']);
});

test("a deleted account's token is told so, and one that was only signed out is not", async () => {
  const [leaving, staying] = [await practice.addFamily(), await practice.addFamily()];
  await leaving.ok.delete('/account');
  await staying.ok.post('/auth/logout');
  const fieldsFor = async person =>
    assertRefused(await person.delete('/account'), 401, 'unauthorized').fields;
  assert.ok((await fieldsFor(leaving)).deletedAccount);
  assert.equal(await fieldsFor(staying), undefined);
});

test('allergies and medications that two devices add are all kept', async () => {
  const family = await practice.addFamily({ child: { allergies: ['Egg'] } });
  const path = `/children/${family.child.id}`;
  const edit = edits => family.patch(path, { edits });
  await Promise.all([
    edit({ allergies: { add: ['Penicillin'] }, medicines: { add: ['Albuterol'] } }),
    edit({ allergies: { add: ['Dust'], remove: ['Egg'] } }),
  ]);
  const { allergies, medicines } = await family.ok.get(path);
  assert.deepEqual([allergies.sort(), medicines], [['Dust', 'Penicillin'], ['Albuterol']]);
  const thirty = Array.from({ length: 30 }, (_, index) => `Medication ${index}`);
  assert.ok(
    assertRefused(await edit({ medicines: { add: thirty } }), 400, 'invalid').fields.medicines,
  );
});
