import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { isHeld } from '../files/attachments.js';
import { pdfOf, upload } from '../testing/files.js';
import { addStaff } from '../testing/guardians.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(() => practice.stop());
const { doctor, desk, writeNote, approve, register } = await addStaff(practice);

async function twoParents() {
  const pat = await practice.addFamily({ child: { allergies: ['Egg'] } });
  const robin = await practice.addSecondGuardian(pat.child);
  await writeNote(pat.child);
  return { pat, robin, path: `/children/${pat.child.id}` };
}

const newCard = async person => [
  (await upload(person)).fileKey,
  (await upload(person, pdfOf())).fileKey,
];

async function paperworkFor(person, path) {
  const { pharmacy, insuranceCardKeys } = await person.ok.get(path);
  return [pharmacy, insuranceCardKeys];
}

const keptFiles = keys =>
  practice.context.db
    .selectFrom('files')
    .select('key')
    .where('key', 'in', keys)
    .where(eb => eb.or([isHeld, eb('reviewAt', 'is', null)]))
    .execute();

test("a guardian neither sees nor overwrites another's pharmacy and card", async () => {
  const { pat, robin, path } = await twoParents();
  const card = await newCard(pat);
  await pat.ok.patch(path, { pharmacy: 'Elm Street Drugs', insuranceCardKeys: card });
  assert.deepEqual(await paperworkFor(robin, path), [null, []]);
  assert.equal((await robin.get(`/files/${card[0]}`)).status, 403);
  assert.equal((await robin.patch(path, { insuranceCardKeys: card })).status, 403);

  await robin.ok.patch(path, { pharmacy: 'Harbor Pharmacy', insuranceCardKeys: [] });
  assert.deepEqual(await paperworkFor(pat, path), ['Elm Street Drugs', card]);
  for (const staff of [desk, doctor]) {
    assert.deepEqual(await paperworkFor(staff, path), ['Harbor Pharmacy', card]);
    assert.equal((await staff.ok.get(path)).paperwork.length, 3);
  }
  assert.equal((await desk.ok.get(path)).allergies, undefined);
  const exportOf = async person => (await person.get('/account/export')).body.toString();
  assert.match(await exportOf(pat), /insurance card\.pdf/);
  assert.doesNotMatch(await exportOf(robin), /insurance card\./);
});

test("a sibling's card can be reused, and outlives that sibling's profile", async () => {
  const { pat, path } = await twoParents();
  const insuranceCardKeys = await newCard(pat);
  await pat.ok.patch(path, { insuranceCardKeys });
  const leo = await pat.ok.post('/children', {
    fullName: 'Leo',
    dateOfBirth: '2024-01-01',
    sex: 'm',
    insuranceCardKeys,
  });
  await pat.ok.delete(path);
  assert.equal((await desk.get(`/files/${insuranceCardKeys[0]}`)).status, 200);
  await pat.ok.delete(`/children/${leo.id}`);
  assert.deepEqual(await keptFiles(insuranceCardKeys), []);
});

test('a deleted account takes its address, pharmacy and card along', async () => {
  const { robin, path } = await twoParents();
  const card = await newCard(robin);
  await robin.ok.patch('/account', { homeAddress: '4 Harbor Way' });
  await robin.ok.patch(path, { pharmacy: 'Harbor Pharmacy', insuranceCardKeys: card });
  assert.equal((await desk.ok.get(`/guardians/${robin.id}`)).homeAddress, '4 Harbor Way');
  await robin.ok.delete('/account', {});
  assert.deepEqual(await paperworkFor(desk, path), [null, []]);
  assert.deepEqual(await keptFiles(card), []);
  const account = practice.context.db.selectFrom('users').select('homeAddress');
  assert.deepEqual(await account.where('id', '=', robin.id).execute(), [{ homeAddress: null }]);
});

test('merges keep the address, the pharmacy and the history', async () => {
  const from = await register(
    { email: null, homeAddress: '4 Harbor Way' },
    { pharmacy: 'Harbor Pharmacy', allergies: ['Latex'] },
  );
  const into = await register({ email: null });
  for (const [path, body] of [
    [`/guardians/${from.id}/merge`, { intoGuardianId: into.id }],
    [`/children/${from.child.id}/merge`, { intoChildId: into.child.id }],
  ]) {
    const asked = await desk.ok.post(path, body);
    if (asked.approvalId) await approve(asked);
  }
  const { homeAddress, children } = await desk.ok.get(`/guardians/${into.id}`);
  assert.deepEqual(
    [homeAddress, ...children.map(child => child.pharmacy)],
    ['4 Harbor Way', 'Harbor Pharmacy'],
  );
  await writeNote(into.child);
  const { items } = await doctor.ok.get(`/children/${into.child.id}/list-history`);
  assert.deepEqual(
    items.map(({ item, added }) => [item, added.authorRole]),
    [['Latex', 'staff']],
  );
});

test("a doctor adds an allergy, the family is told, and a parent's removal shows", async () => {
  const { pat, robin, path } = await twoParents();
  const add = { edits: { allergies: { add: ['Penicillin'] } } };
  await doctor.ok.patch(path, add);
  assert.deepEqual((await doctor.ok.patch(path, add)).allergies, ['Egg', 'Penicillin']);
  for (const parent of [pat, robin]) {
    const { items } = await parent.ok.get('/notices');
    assert.equal(items.filter(({ kind }) => kind === 'lists_changed').length, 1);
    assert.doesNotMatch(JSON.stringify(items), /Penicillin/);
  }

  await robin.ok.patch(path, { allergies: [] });
  const { items } = await doctor.ok.get(`${path}/list-history`);
  assert.deepEqual(
    items.map(({ item, added, removed }) => [item, added?.authorId, removed.authorId]),
    [
      ['Penicillin', doctor.id, robin.id],
      ['Egg', undefined, robin.id],
    ],
  );
});

test("a doctor's entry stays theirs when a parent puts it back and removes it again", async () => {
  const { robin, path } = await twoParents();
  const edit = change => ({ edits: { medicines: { [change]: ['Insulin'] } } });
  await doctor.ok.patch(path, edit('add'));
  for (const change of ['remove', 'add', 'remove']) await robin.ok.patch(path, edit(change));
  const [{ added, removed }] = (await doctor.ok.get(`${path}/list-history`)).items;
  assert.deepEqual([added.authorId, removed.authorId], [doctor.id, robin.id]);
});

test('an allergy that a merge brings back does not show as removed', async () => {
  const pat = await practice.addFamily({ child: { allergies: ['Egg'] } });
  const path = `/children/${pat.child.id}`;
  const double = await practice.addChild(pat, { allergies: ['egg'] });
  await pat.ok.patch(path, { allergies: [] });
  const asked = await desk.ok.post(`/children/${double.id}/merge`, { intoChildId: pat.child.id });
  if (asked.approvalId) await approve(asked);
  const { items } = await pat.ok.get(`${path}/list-history`);
  assert.deepEqual(
    items.map(({ item, removed }) => [item, removed]),
    [['Egg', null]],
  );
});
