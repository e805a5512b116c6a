// A file meets the register: who is who, and what a second import may change.
import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { audit } from '../access/audit.js';
import { formWith } from '../testing/files.js';
import { accept, addStaff, childIdsOf } from '../testing/guardians.js';
import { PASSWORD } from '../testing/people.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice, mailbox } = await startPracticeWithMail();
const { desk, admin } = await addStaff(practice, mailbox);
const { db } = practice.context;

const HEADINGS = 'DOB,Child,Parent,Email,Phone,Allergies,Sex,Chart,Pharmacy,Address,Language';

// Every child has the same birth date. Each import must do just what its preview said.
async function importRows(...rows) {
  const bytes = Buffer.from([HEADINGS, ...rows.map(row => `2020-04-05,${row}`)].join('\n'));
  const preview = await desk.ok.post('/imports/families?dryRun=true', formWith(bytes));
  const report = await desk.ok.post('/imports/families', formWith(bytes));
  assert.deepEqual(report, preview);
  const { families, children, updated, unchanged, rejected, warnings } = report;
  const said = [...rejected, ...warnings].map(({ message }) => message).join('\n');
  return { counts: [families, children, updated, unchanged, rejected.length], said };
}

const named = (table, fullName) =>
  db.selectFrom(table).selectAll().where('fullName', '=', fullName).executeTakeFirst();

async function allergiesOf(name) {
  const { allergies, noKnownAllergies } = await named('children', name);
  return noKnownAllergies ? 'None known' : allergies.join();
}

async function guardiansOf(name) {
  const { items } = await desk.ok.get(`/children/${(await named('children', name)).id}/guardians`);
  return items.map(({ fullName }) => fullName).sort();
}

const onApp = (fullName, child) =>
  practice.addFamily({ fullName, child, emailProvenAt: new Date(Date.now()) });

test('a half-sibling is under the father alone', async () => {
  await importRows('Al Ash,Mom Ash,mom@ash.example,2125550101');
  const rows = ['Al Ash', 'Bo Ash'].map(name => `${name},Dad Ash,dad@ash.example,2125550101`);
  assert.deepEqual((await importRows(...rows)).counts, [1, 1, 1, 0, 0]);
  assert.deepEqual(await guardiansOf('Al Ash'), ['Dad Ash', 'Mom Ash']);
  assert.deepEqual(await guardiansOf('Bo Ash'), ['Dad Ash']);
  assert.deepEqual(await importRows(...rows), { counts: [0, 0, 0, 2, 0], said: '' });
});

test('namesakes in another file stay apart', async () => {
  await importRows('Cy Bay,Kim Bay,one@bay.example,2125550102,,M');
  for (const [row, families] of [
    ['Di Bay,Kim Bay,two@bay.example,2125550102', 1],
    ['Cy Bay,Kim Bay,one@bay.example,2125550102,Egg,F', 0],
    ['Cy Bay,Kim Bay,,2125550103,Soy,M', 1],
  ]) {
    const { counts, said } = await importRows(row);
    assert.deepEqual(counts, [families, 1, 0, 0, 0]);
    assert.match(said, /Possible duplicates/);
  }
});

test('a chart number matches only with the name and birth date', async () => {
  await importRows('Ed Cole,Jo Cole,,,,,0042');
  assert.deepEqual((await importRows('"Cole, Ed",Jo Cole,,,Egg,,42')).counts, [0, 0, 1, 0, 0]);
  const { counts, said } = await importRows('Flo Cole,Jo Cole,,,,,42');
  assert.deepEqual(counts, [0, 0, 0, 0, 1]);
  assert.match(said, /42 belongs to Ed Cole/);
});

test('what is empty is filled, and every other difference is listed', async () => {
  await importRows('Gus Dunn,,,2125550104');
  await importRows(
    'Gus Dunn,Lu Dunn,lu@dunn.example,2125550105/2125550104,NKA,M,51,Elm Drugs,1 Elm St,Spanish',
  );
  const { counts, said } = await importRows(
    'Gus Dunn,Lu Dunn,lu@dunn.example,2125550106,,M,51,Oak Drugs,2 Oak St,English',
  );
  assert.deepEqual(counts, [0, 0, 0, 1, 0]);
  assert.match(said, /Oak Drugs.*0106, 2 Oak St, and English/s);
  const family = await desk.ok.get(`/guardians/${(await named('users', 'Lu Dunn')).id}`);
  const {
    email,
    secondPhone,
    homeAddress,
    language,
    children: [gus],
  } = family;
  assert.deepEqual(
    [email, secondPhone, homeAddress, language, gus.chartNumber, await allergiesOf('Gus Dunn')],
    ['lu@dunn.example', '+12125550105', '1 Elm St', 'es', '51', 'None known'],
  );
  assert.equal((await desk.ok.get(`/children/${gus.id}`)).pharmacy, 'Elm Drugs');

  await desk.ok.put(`/guardians/${family.id}/contact`, { fullName: 'Lu Dunn', secondPhone: '' });
  await importRows('Gus Dunn,Lu Dunn,lu@dunn.example,2125550105');
  assert.equal((await named('users', 'Lu Dunn')).secondPhone, null);
});

test('a mended phone fills in the family that it was missing from', async () => {
  await importRows('Hal Eng,Mo Eng,,555-0107');
  assert.deepEqual((await importRows('Hal Eng,Mo Eng,,212-555-0107')).counts, [0, 0, 1, 0, 0]);
});

test('an allergy replaces None known, the family is told, and its removal stands', async () => {
  const family = await onApp('Pat Fox', { fullName: 'Ivy Fox', noKnownAllergies: true });
  const row = `Ivy Fox,Pat Fox,${family.email},2125550108,Penicillin`;
  assert.match(
    (await importRows(row)).said,
    /added to the allergies: Penicillin.*uses the app.*0108/s,
  );
  assert.equal(await allergiesOf('Ivy Fox'), 'Penicillin');
  assert.equal((await named('users', 'Pat Fox')).secondPhone, null);
  assert.equal((await family.ok.get('/notices')).items[0].kind, 'allergies_imported');

  await family.ok.patch(`/children/${family.child.id}`, { allergies: [] });
  assert.match((await importRows(`${row}; Egg`)).said, /may have removed it: Penicillin/);
  assert.equal(await allergiesOf('Ivy Fox'), 'Egg');
});

test("the desk's corrections stand, and a new sibling still finds the family", async () => {
  const parent = 'Ria Gil,typo@gil.example,2125550109';
  await importRows(`Jan Gil,${parent}`);
  const { id } = await named('users', 'Ria Gil');
  await desk.ok.put(`/guardians/${id}/contact`, { fullName: 'Maria Gil', phone: '2125550110' });
  await desk.ok.patch(`/guardians/${id}`, { email: 'ria@gil.example' });
  assert.deepEqual(
    (await importRows(`Jan Gil,${parent}`, `Kai Gil,${parent}`)).counts,
    [0, 1, 0, 1, 0],
  );
  const { email, secondPhone, children } = await desk.ok.get(`/guardians/${id}`);
  assert.deepEqual([email, secondPhone, children.length], ['ria@gil.example', null, 2]);
});

test('a parent for a protected child waits for an admin, and once removed stays out', async () => {
  const mother = await onApp('Sue Hay', { fullName: 'Lia Hay' });
  const row = 'Lia Hay,Tom Hay,tom@hay.example,2125550142';
  assert.match((await importRows(row)).said, /once an admin approves/);
  assert.deepEqual(await guardiansOf('Lia Hay'), ['Sue Hay']);
  const [request] = (await admin.ok.get('/approvals')).items;
  await admin.ok.post(`/approvals/${request.id}/approve`);
  assert.deepEqual(await guardiansOf('Lia Hay'), ['Sue Hay', 'Tom Hay']);

  await mother.ok.delete(
    `/children/${mother.child.id}/guardians/${(await named('users', 'Tom Hay')).id}`,
  );
  for (const again of [row, row.replace('tom@', 'new@'), row.replace('Tom', 'Thomas')]) {
    assert.match((await importRows(again)).said, /not added again/);
  }
  assert.deepEqual(await guardiansOf('Lia Hay'), ['Sue Hay']);
});

test('both imported parents join without an admin, the second one first', async () => {
  await importRows(
    'Max Ito,Ume Ito,ume@ito.example,,,,61',
    'Max Ito,Ken Ito,ken@ito.example,,,,61',
  );
  await desk.ok.post('/imports/invitations');
  const child = await named('children', 'Max Ito');
  for (const email of ['ken@ito.example', 'ume@ito.example']) {
    const [code] = /\w{4}-\w{4}-\w{4}/.exec((await mailbox.next(email)).text);
    const parent = await practice.addGuardian();
    assert.equal((await accept(parent, { code }, child)).status, 200);
    assert.deepEqual(await childIdsOf(parent), [child.id]);
  }
  assert.deepEqual(
    (await importRows('Max Ito,Ume Ito,ume@ito.example,,,,61')).counts,
    [0, 0, 0, 1, 0],
  );
});

test("a new child's parent on the app is invited, beside the one who is not", async () => {
  const mother = await onApp('Val Jay', { fullName: 'Ned Jay' });
  await importRows(
    `Oz Jay,Val Jay,${mother.email},,,,62`,
    'Oz Jay,Will Jay,will@jay.example,,,,62',
  );
  assert.deepEqual(await guardiansOf('Oz Jay'), ['Will Jay']);
  assert.equal((await mother.ok.get('/invitations')).items.length, 1);
});

test('a child whose family deleted its account is reported as that', async () => {
  const family = await onApp('Xia Kay', { fullName: 'Pia Kay' });
  await family.ok.delete('/account', { currentPassword: PASSWORD });
  const { counts, said } = await importRows(`Pia Kay,Xia Kay,${family.email}`);
  assert.deepEqual(counts, [0, 0, 0, 0, 1]);
  assert.match(said, /deleted their account/);
});

// What version 2.0.0 stored for a row that named `parentName`.
async function importAsBefore(guardian, parentName, columns) {
  const child = await practice.addChild(guardian, columns);
  await audit(db, desk, 'child.added', { childId: child.id, detail: { imported: true } });
  const key = name => name.toLowerCase().split(/\W/).sort().join(' ');
  const fingerprint = createHash('sha256')
    .update(`${child.dateOfBirth} ${key(child.fullName)}|${key(parentName)}`)
    .digest('base64url');
  await db.insertInto('importedRows').values({ fingerprint }).execute();
  return child;
}

const oldEntry = (fullName, columns) =>
  practice.addGuardian({ fullName, passwordHash: null, imported: true, ...columns });

test("2.0.0's misread allergies are corrected, unless someone has edited them", async () => {
  const parent = await oldEntry('Yan Lim', { email: null, phone: null });
  const cases = [
    ['A Lim', { allergies: ['Denies'] }, 'Denies', 'None known'],
    ['B Lim', { allergies: ['Not on File'] }, 'Not on File', ''],
    ['C Lim', { noKnownAllergies: true }, 'NKDA', ''],
    ['D Lim', { allergies: ['Egg', 'NKFA'] }, 'Egg; NKFA', 'Egg'],
    ['Edited Lim', { allergies: ['Denies'] }, 'Denies; Soy', 'Denies'],
  ];
  for (const [fullName, stored] of cases)
    await importAsBefore(parent, 'Yan Lim', { fullName, ...stored });
  const childId = (await named('children', 'Edited Lim')).id;
  await audit(db, parent, 'child.changed', { childId, detail: { fields: ['allergies'] } });

  const rows = cases.map(([name, , cell]) => `${name},Yan Lim,,,${cell}`);
  const { counts, said } = await importRows(...rows);
  assert.deepEqual(counts, [0, 0, 4, 1, 0]);
  assert.match(said, /may have removed it: Soy/);
  for (const [name, , , expected] of cases) assert.equal(await allergiesOf(name), expected, name);
  assert.deepEqual((await importRows(...rows)).counts, [0, 0, 0, 5, 0]);
});

test('a child whom 2.0.0 misfiled or misdated is listed, and nobody is added', async () => {
  const mother = await oldEntry('Zoe Moe', { phone: '+12125550111' });
  await importAsBefore(mother, 'Abe Moe', { fullName: 'Half Moe' });
  await importAsBefore(mother, 'Zoe Moe', { fullName: 'Other Moe' });
  await importAsBefore(mother, 'Zoe Moe', { fullName: 'May Moe', dateOfBirth: '2020-05-04' });
  const { counts, said } = await importRows(
    'Half Moe,Abe Moe,abe@moe.example,2125550111',
    'Other Moe,Zoe Moe,other@moe.example,2125550111',
    `May Moe,Zoe Moe,${mother.email},2125550111`,
  );
  assert.deepEqual(counts, [0, 0, 0, 2, 1]);
  assert.match(
    said,
    /born May 4, 2020.*Half Moe is filed under another.*Other Moe is filed under/s,
  );
  assert.deepEqual(await guardiansOf('Half Moe'), ['Zoe Moe']);

  await importAsBefore(mother, 'Zoe Moe', { fullName: 'Far Moe' });
  assert.match(
    (await importRows('Far Moe,Zoe Moe,,2125550113')).said,
    /Far Moe is filed under another/,
  );
});

test("2.0.0's placeholders give way", async () => {
  const entry = await oldEntry('N/A', { email: 'none@none.com', phone: '+12125550112' });
  await importAsBefore(entry, 'N/A', { fullName: 'Ed Nye' });
  await importRows('Ed Nye,Jon Nye,none@none.com,2125550112');
  const { id, email } = await named('users', 'Jon Nye');
  assert.deepEqual([id, email], [entry.id, null]);
});
