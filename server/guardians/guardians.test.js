import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { formatPhone } from '../../rules/phone.js';
import { assertRefused } from '../testing/client.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const desk = await practice.addDesk({ fullName: 'José Desk' });

await practice.addFamily({
  fullName: 'José Núñez',
  email: 'j_n@example.org',
  phone: '+12125550142',
  child: { fullName: 'Wulan', allergies: ['Latex'] },
});
await practice.addFamily({
  fullName: "Maeve O'Hara",
  email: 'jan@example.com',
  phone: '+13105550199',
  secondPhone: '+442079460958',
  child: { fullName: '李明' },
});

const search = async q => (await desk.ok.get(`/guardians?q=${encodeURIComponent(q)}`)).items;
const namesFor = async q => (await search(q)).map(family => family.fullName);

test('a family is found by name, child, address or phone, as people type them', async () => {
  const queries = {
    'José Núñez': [
      'jose nunez',
      'NUÑEZ, josé',
      'wul',
      ' J_N@Example.org',
      'j_n@',
      '(212) 555-0142',
      '1-212-555-0142',
      '0142',
      '212 555',
    ],
    "Maeve O'Hara": [
      'ohara',
      'O’Hara',
      '李',
      'example.com',
      '+44 20 7946 0958',
      '020 7946 0958',
      '020 7946',
      '011 44 20 7946 0958',
    ],
  };
  for (const [name, typed] of Object.entries(queries)) {
    for (const q of typed) assert.deepEqual(await namesFor(q), [name], q);
  }
});

test('two letters find the start of a name, and a syllable of another script any part', async () => {
  for (const q of ['nu', 'WU', 'josé n']) assert.deepEqual(await namesFor(q), ['José Núñez'], q);
  assert.deepEqual(await namesFor('ez'), []);
  await practice.addFamily({ fullName: '王丽', child: { fullName: 'Tao' } });
  assert.ok((await namesFor('丽')).includes('王丽'));
  assert.deepEqual(await namesFor('j_n@example.com'), []);
});

test('wildcards and near-empty searches find nobody', async () => {
  for (const q of ['', 'j', '%%', '__', '%@', '12']) assert.deepEqual(await namesFor(q), [], q);
});

test('a result has contact details and names, and nothing clinical', async () => {
  const [family] = await search('wulan');
  assert.deepEqual([family.phone, family.emailProven], ['+12125550142', false]);
  assert.deepEqual(Object.keys(family.children[0]), [
    'id',
    'guardianId',
    'fullName',
    'dateOfBirth',
    'chartNumber',
    'pharmacy',
    'insuranceCardKeys',
    'paperwork',
  ]);
});

test('among many matches the closest comes first, and the rest are announced', async () => {
  for (let n = 0; n < 25; n++) await practice.addGuardian({ fullName: `Joanna Leeds ${n}` });
  await practice.addGuardian({ fullName: 'Ann Lee' });
  const { items, hasMore } = await desk.ok.get('/guardians?q=ann+lee');
  assert.deepEqual([items[0].fullName, items.length, hasMore], ['Ann Lee', 20, true]);
});

test('the desk registers a family without an address, and adds one later', async () => {
  const { status, body } = await desk.post('/guardians', {
    fullName: 'Ife',
    phone: '646.555.0111',
  });
  assert.deepEqual(
    [status, body.role, body.phone, body.email],
    [201, 'guardian', '+16465550111', null],
  );
  const changed = await desk.ok.patch(`/guardians/${body.id}`, { email: ' Ife@Example.org' });
  assert.deepEqual([changed.email, changed.emailProven], ['ife@example.org', false]);
  const twice = await desk.post('/guardians', { fullName: 'Ife', email: 'IFE@example.org' });
  assertRefused(twice, 409, 'email_taken');
  assertRefused(await desk.post('/guardians', { fullName: 'Ife', phone: '555' }), 400, 'invalid');
});

test('a proven address, and anyone who is not a guardian, are out of reach', async () => {
  const proven = await practice.addGuardian({ emailProvenAt: new Date(Date.now()) });
  const change = { email: 'new@example.org' };
  assertRefused(await desk.patch(`/guardians/${proven.id}`, change), 403, 'forbidden');
  assertRefused(await desk.patch(`/guardians/${desk.id}`, change), 404, 'not_found');
  assertRefused(await desk.get(`/guardians/${desk.id}`), 404, 'not_found');
});

test('the desk corrects a mistyped phone only until the family uses the app', async () => {
  const { id } = await desk.ok.post('/guardians', { fullName: 'Tomas', phone: '646 555 0121' });
  const contact = { fullName: 'Tomáš Novák', phone: '646 555 0112' };
  assert.equal((await desk.ok.put(`/guardians/${id}/contact`, contact)).phone, '+16465550112');
  assert.deepEqual(await namesFor('novak'), ['Tomáš Novák']);
  const signedUp = await practice.addGuardian();
  assertRefused(await desk.put(`/guardians/${signedUp.id}/contact`, contact), 403, 'forbidden');
});

test("a family is found by a child's birth date, as people type it", async () => {
  await practice.addFamily({ fullName: 'Ola Berg', child: { dateOfBirth: '2017-09-03' } });
  const typed = [
    '2017-09-03',
    '9/3/2017',
    '3.9.17',
    '09032017',
    '030917',
    'Sept 3rd, 2017',
    '3 september 17',
    '03SEP2017',
    '3 de septiembre de 2017',
  ];
  for (const q of typed) assert.deepEqual(await namesFor(q), ['Ola Berg'], q);
  for (const q of ['9/4/2017', '31/31/2017', '0000-00-00', '1/1/0000'])
    assert.deepEqual(await namesFor(q), [], q);
});

test('an extension is kept, and survives being shown and saved again', async () => {
  const { id, phone } = await desk.ok.post('/guardians', {
    fullName: 'Ext',
    phone: '212-555-0198 ext 12',
  });
  assert.deepEqual([phone, formatPhone(phone)], ['+12125550198;ext=12', '+1 212 555 0198 ext. 12']);
  for (const typed of [phone, formatPhone(phone), '212 555 0198 x12']) {
    const contact = { fullName: 'Ext', phone: typed };
    assert.equal((await desk.ok.put(`/guardians/${id}/contact`, contact)).phone, phone);
    assert.deepEqual(await namesFor(typed.replace(/ ?[;ex].*/, '')), ['Ext']);
  }
});
