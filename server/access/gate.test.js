import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import {
  accept,
  addStaff,
  answersFor,
  assertReadsChart,
  assertReadsNothing,
  childIdsOf,
  MIA,
  newAddress,
} from '../testing/guardians.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';
import { addParents } from '../guardians/added-parents.js';
import { changeAccess } from './gate.js';

const { practice, mailbox } = await startPracticeWithMail();
const { doctor, desk, admin, enterChild, register, writeNote, signInByCode, approve } =
  await addStaff(practice, mailbox);

const IMPORTED = { passwordHash: null, imported: true };
const REMOVAL = /Robin Rivera was removed as a guardian of M\. R\. on Mar 1, 2027\./;
const confirmed = () => ({ emailProvenAt: new Date(Date.now()) });
const requestOf = async ({ approvalId }) =>
  (await admin.ok.get('/approvals')).items.find(({ id }) => id === approvalId);
const titlesFor = async person => (await person.ok.get('/notices')).items.map(({ title }) => title);
const mergeFamily = (from, into) =>
  desk.post(`/guardians/${from.id}/merge`, { intoGuardianId: into.id });
const mergeChild = (from, into) =>
  desk.ok.post(`/children/${from.id}/merge`, { intoChildId: into.id });

async function importParent(child, parent) {
  const links = [{ childId: child.id, guardianId: parent.id }];
  return (await changeAccess(practice.context, trx => addParents(trx, desk, links)))[0].outcome;
}

async function afterRemoval() {
  const mother = await practice.addFamily(confirmed());
  const father = await practice.addSecondGuardian(mother.child, confirmed());
  await mother.ok.delete(`/children/${mother.child.id}/guardians/${father.id}`);
  await writeNote(mother.child);
  return { mother, father, child: mother.child };
}

test('a removed father who enters the child again gains nothing by a merge, either way round', async () => {
  for (const keepsHis of [false, true]) {
    const { mother, father, child } = await afterRemoval();
    const double = await practice.addChild(father);
    const [from, into] = keepsHis ? [child, double] : [double, child];
    const asked = await mergeChild(from, into);
    assert.match(asked.summary, REMOVAL);
    assert.equal((await requestOf(asked)).summary, asked.summary);
    assert.deepEqual(await childIdsOf(father), [double.id]);
    await approve(asked);
    await assertReadsNothing(father, into);
    await assertReadsChart(mother, into);
    const { items, removed } = await desk.ok.get(`/children/${into.id}/guardians`);
    assert.deepEqual(
      items.map(({ id, isMain }) => [id, isMain]),
      [[mother.id, true]],
    );
    assert.deepEqual(removed, [{ fullName: 'Robin Rivera', removedOn: '2027-03-01' }]);
  }
});

test('no move, family merge, import or code meant for another brings him back, but an invitation does', async () => {
  const { mother, father, child } = await afterRemoval();
  assertRefused(
    await desk.post(`/children/${child.id}/move`, { intoGuardianId: father.id }),
    409,
    'wrong_status',
  );
  assertRefused(await mergeFamily(mother, father), 409, 'wrong_status');
  assert.equal(await importParent(child, father), 'removed');
  const sameAddress = await practice.addGuardian({ ...IMPORTED, email: father.email });
  assert.equal(await importParent(child, sameAddress), 'removed');
  const inviteAt = email => mother.ok.post('/invitations', { childIds: [child.id], email });
  for (const email of [newAddress(), undefined]) {
    assertRefused(await accept(father, await inviteAt(email), child), 409, 'wrong_status');
  }
  const bareCode = await desk.ok.post('/invitations', { childIds: [child.id] });
  await approve(bareCode);
  assertRefused(await accept(father, bareCode, child), 409, 'wrong_status');
  const { hasRemovals, removed } = await mother.ok.get(`/children/${child.id}/guardians`);
  assert.deepEqual([hasRemovals, removed], [true, undefined]);
  await assertReadsNothing(father, child);

  assert.equal((await accept(father, await inviteAt(father.email), child)).status, 200);
  assert.deepEqual((await desk.ok.get(`/children/${child.id}/guardians`)).removed, []);
});

test('a removal follows him into the account that his own is merged with', async () => {
  const { father, child } = await afterRemoval();
  const second = await practice.addGuardian();
  await approve((await mergeFamily(father, second)).body);
  assertRefused(
    await desk.post(`/children/${child.id}/move`, { intoGuardianId: second.id }),
    409,
    'wrong_status',
  );
});

test('with a new account he is named beside the removal, and the mother is told who came in', async () => {
  const { mother, child } = await afterRemoval();
  const stranger = await practice.addFamily({ fullName: 'Rob Rivers' });
  const asked = await mergeChild(stranger.child, child);
  const { lines, warnings } = await requestOf(asked);
  assert.ok(lines.includes(`Rob Rivers (${stranger.email}) will get access to M. R.`));
  assert.match(warnings[0], REMOVAL);
  assert.match((await desk.ok.post('/invitations', { childIds: [child.id] })).summary, REMOVAL);
  await approve(asked);
  assert.ok((await titlesFor(mother)).includes('Rob Rivers now has access to Mia Rivera'));
});

test('a family merge needs an admin like the move that was declined, and the desk hears each decision', async () => {
  const real = await register();
  await writeNote(real.child);
  const other = await practice.addGuardian({ ...IMPORTED, fullName: 'Kim Other' });
  const move = await desk.ok.post(`/children/${real.child.id}/move`, { intoGuardianId: other.id });
  await admin.ok.delete(`/approvals/${move.approvalId}`);
  const { body: merge } = await mergeFamily(real, other);
  assert.deepEqual((await requestOf(merge)).lines, [
    'Close the entry of Pat Rivera, and merge it into Kim Other.',
    `Kim Other (${other.email}) will get access to M. R.`,
    `Pat Rivera (${real.email}) will no longer be a guardian of M. R.`,
  ]);
  await assertReadsChart(await signInByCode(real.email, answersFor(MIA)), real.child);
  assertRefused(await admin.post(`/approvals/${merge.approvalId}/approve`), 409, 'wrong_status');

  const { body: again } = await mergeFamily(other, real);
  assert.deepEqual(again, { approvalId: null });
  const invitation = await desk.ok.post('/invitations', {
    childIds: [real.child.id],
    email: newAddress(),
  });
  await approve(invitation);
  const { items } = await desk.ok.get('/notices');
  assert.deepEqual(
    [move, invitation].map(({ summary }) => items.find(({ text }) => text === summary).title),
    ['An admin declined your request', 'An admin approved your request'],
  );
});

test("a request for a family's place names each child, and is void once there is another", async () => {
  const family = await register({ email: null });
  await writeNote(family.child);
  await enterChild(family, { fullName: 'Leo Rivera' });
  const asked = await desk.ok.post('/invitations', { guardianId: family.id });
  assert.match(asked.summary, /Anyone with the code will get access to [LM]\. R\. and [LM]\. R\./);
  await enterChild(family, { fullName: 'Ava Rivera' });
  assertRefused(await admin.post(`/approvals/${asked.approvalId}/approve`), 409, 'wrong_status');
});

test('an approved recovery code does not open a child who came later, until an admin is asked again', async () => {
  const [parent, holder] = [await practice.addFamily(), await practice.addGuardian()];
  const invitation = await desk.ok.post('/invitations', { guardianId: parent.id });
  await approve(invitation);
  await parent.ok.post('/children', { ...MIA, fullName: 'Zed Young' });
  assertRefused(await accept(holder, invitation, MIA), 409, 'needs_approval');
  const { items } = await admin.ok.get('/approvals');
  await approve({ approvalId: items.find(({ summary }) => summary.includes('Z. Y.')).id });
  assert.equal((await accept(holder, invitation, MIA)).body.items.length, 2);
});

test('a change that waits for an admin leaves nothing behind, and tells the family nothing', async () => {
  const [parent, other] = [await practice.addFamily(confirmed()), await practice.addGuardian()];
  const socket = await parent.connect();
  assert.ok((await mergeFamily(parent, other)).body.approvalId);
  assert.deepEqual([await childIdsOf(parent), await titlesFor(parent)], [[parent.child.id], []]);
  assert.deepEqual(
    socket.frames.filter(({ type }) => type !== 'ready'),
    [],
  );
});

test('parents who were imported together join without an admin, and a later one needs one', async () => {
  const mother = await practice.addFamily(IMPORTED);
  const father = await practice.addGuardian(IMPORTED);
  assert.equal(await importParent(mother.child, father), 'added');
  for (const { id } of [father, mother]) {
    const invitation = await desk.ok.post('/invitations', { guardianId: id });
    assert.equal((await accept(await practice.addGuardian(), invitation, MIA)).status, 200);
  }

  const late = await practice.addGuardian({ ...IMPORTED, fullName: 'Lee Late' });
  const guardianIds = async () =>
    (await desk.ok.get(`/children/${mother.child.id}/guardians`)).items.map(({ id }) => id);
  assert.equal(await importParent(mother.child, late), 'asked');
  assert.ok(!(await guardianIds()).includes(late.id));
  const { items } = await admin.ok.get('/approvals');
  await approve({ approvalId: items.find(({ summary }) => summary.includes('Lee Late')).id });
  assert.ok((await guardianIds()).includes(late.id));
  const corrected = await desk.ok.patch(`/guardians/${late.id}`, { email: newAddress() });
  assert.deepEqual([Boolean(corrected.approvalId), corrected.email], [true, late.email]);
});

test('a family that deleted its account gets its child back, with an admin', async () => {
  const born = { fullName: 'Noor Haddad', dateOfBirth: '2019-02-03' };
  const { child, ...gone } = await practice.addFamily({ child: born });
  await writeNote(child);
  const back = await practice.addGuardian(confirmed());
  const restore = () => desk.post(`/children/${child.id}/restore`, { intoGuardianId: back.id });
  assertRefused(await restore(), 404, 'not_found');
  await gone.ok.delete('/account');

  const { items, restorable } = await desk.ok.post('/duplicates/children', born);
  assert.deepEqual([items, restorable.map(({ id }) => id)], [[], [child.id]]);
  const { body: asked } = await restore();
  assertRefused(await desk.get(`/children/${child.id}`), 404, 'not_found');
  await approve(asked);
  const [{ id: invitationId }] = (await back.ok.get('/invitations')).items;
  await back.ok.post('/invitations/accept', { invitationId, ...answersFor(child) });
  await assertReadsChart(back, child);
});

test('a canceled visit gives no chart and no new thread, unless the doctor has written in the chart', async () => {
  for (const hasWritten of [false, true]) {
    const { child, ...parent } = await practice.addFamily({
      child: { fullName: `Wrong ${hasWritten}` },
    });
    const visit = await practice.addAppointment({ child, doctor, startsAt: Date.now() + DAY });
    const path = `/children/${child.id}/records`;
    const note = { kind: 'visit_note', title: 'Called ahead', body: 'Well' };
    await (hasWritten ? doctor.ok.post(path, note) : doctor.ok.get(path));
    await parent.ok.post(`/appointments/${visit.id}/cancel`);
    const replies = [
      await doctor.get(path),
      await doctor.post(path, note),
      await doctor.post('/conversations', { childId: child.id, doctorId: doctor.id }),
      await parent.post('/conversations', { childId: child.id, doctorId: doctor.id }),
    ];
    assert.deepEqual(
      replies.map(({ status }) => status === 403),
      Array(4).fill(!hasWritten),
    );
    assert.equal((await doctor.ok.get('/patients?q=wrong')).items.length, Number(hasWritten));
  }
});
