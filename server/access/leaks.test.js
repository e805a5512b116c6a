// What one member of staff, or a stranger with a mistyped address, tries in order to read a chart.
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
import { PASSWORD } from '../testing/people.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice, mailbox } = await startPracticeWithMail();

const { stranger } = practice;
const { desk, admin, enterChild, register, writeNote, signInByCode, approve } = await addStaff(
  practice,
  mailbox,
);
const confirmed = () => ({ emailProvenAt: new Date(Date.now()) });
const logIn = (email, password = PASSWORD) => stranger.post('/auth/login', { email, password });
const wrongDate = day => ({ childName: 'Mia', childDateOfBirth: `2020-05-0${day}` });

async function familyWithNote(columns) {
  const family = await practice.addFamily(columns);
  await writeNote(family.child);
  return family;
}

test('the desk cannot put its own mailbox on an account that never confirmed its address', async () => {
  const parent = await familyWithNote();
  const own = newAddress();
  assertRefused(await desk.patch(`/guardians/${parent.id}`, { email: own }), 403, 'forbidden');
  await assertReadsNothing(await signInByCode(own, answersFor(parent.child)), parent.child);
  await assertReadsChart(parent, parent.child);
  assert.equal((await logIn(parent.email)).status, 200);
});

test("a stranger who signs up with a parent's address and name gets no child", async () => {
  const impostor = await practice.addGuardian();
  const family = await register({ email: impostor.email });
  assert.notEqual(family.id, impostor.id);
  const misplaced = await enterChild(impostor, { fullName: 'Leo Rivera' });
  for (const child of [family.child, misplaced]) {
    await writeNote(child);
    await assertReadsNothing(impostor, child);
  }
  const { invitations } = await desk.ok.get(`/children/${misplaced.id}/guardians`);
  const byId = { invitationId: invitations[0].id, ...answersFor(misplaced) };
  assertRefused(await impostor.post('/invitations/accept', byId), 404, 'not_found');

  await assertReadsChart(await signInByCode(family.email, answersFor(MIA)), family.child);
  assertRefused(await impostor.get('/account'), 401, 'unauthorized');
});

test('the owner of a mistyped address who signs in first gets no later child', async () => {
  const family = await desk.ok.post('/guardians', { fullName: 'Pat Rivera', email: newAddress() });
  const owner = await signInByCode(family.email);
  assert.deepEqual([owner.body.arrival, owner.body.user.phone], ['new', null]);
  const child = await enterChild(family);
  await writeNote(child);
  await assertReadsNothing(owner, child);
});

test('the owner of a mistyped address has five guesses in all, by any way and on any day', async () => {
  const family = await register();
  await writeNote(family.child);
  for (const day of [1, 2, 3]) {
    assertRefused(await signInByCode(family.email, wrongDate(day)), 401, 'needs_birth_date');
    practice.clock.advance(2 * DAY);
  }
  const owner = await signInByCode(family.email, { newAccount: true });
  const [{ id: invitationId }] = (await owner.ok.get('/invitations')).items;
  const guess = answers => owner.post('/invitations/accept', { invitationId, ...answers });
  for (const day of [4, 5]) assertRefused(await guess(wrongDate(day)), 400, 'invalid');
  assertRefused(await guess(answersFor(MIA)), 404, 'not_found');
  await assertReadsNothing(await signInByCode(family.email, answersFor(MIA)), family.child);
});

test('a child added to the wrong family is not shown to it, and the desk puts that right', async () => {
  const [wrong, right] = [
    await practice.addFamily(confirmed()),
    await practice.addFamily(confirmed()),
  ];
  const socket = await wrong.connect();
  const child = await enterChild(wrong, { fullName: 'Zephyrine Okoro' });
  await writeNote(child);
  await assertReadsNothing(wrong, child);
  await socket.next('stale', ({ keys }) => keys.flat().includes('invitations'));

  await desk.ok.patch(`/children/${child.id}`, { fullName: 'Zephyrine Okoro-Li' });
  const asked = await desk.ok.post(`/children/${child.id}/move`, { intoGuardianId: right.id });
  assert.deepEqual((await wrong.ok.get('/invitations')).items, []);
  await approve(asked);
  await assertReadsNothing(right, child);
  const [{ id: invitationId }] = (await right.ok.get('/invitations')).items;
  const answers = { ...answersFor(child), childName: 'zephyrine' };
  await right.ok.post('/invitations/accept', { invitationId, ...answers });
  await assertReadsChart(right, child);
  await assertReadsNothing(wrong, child);
  assert.doesNotMatch(JSON.stringify([socket.frames, mailbox.mails]), /Zephyrine/);
});

test("a child added later to the wrong entry is not opened by that family's own child", async () => {
  const wrong = await register();
  practice.clock.advance(DAY);
  const strangers = await enterChild(wrong, { fullName: 'Zephyrine Rivera' });
  const sibling = await enterChild(wrong, { fullName: 'Leo Rivera', dateOfBirth: '2026-06-01' });
  await writeNote(strangers);
  const parent = await signInByCode(wrong.email, answersFor(MIA));
  assert.deepEqual(await childIdsOf(parent), [wrong.child.id]);

  for (const { id: invitationId } of (await parent.ok.get('/invitations')).items.slice(0, 1)) {
    await parent.ok.post('/invitations/accept', { invitationId, ...answersFor(sibling) });
  }
  assert.deepEqual(await childIdsOf(parent), [wrong.child.id, sibling.id]);
  await assertReadsNothing(parent, strangers);
});

test("an admin has no way to a family's password, address or access", async () => {
  const parent = await familyWithNote(confirmed());
  const change = fields => admin.patch(`/admin/users/${parent.id}`, fields);
  for (const fields of [
    { password: 'the admin knows' },
    { email: newAddress() },
    { active: false },
  ]) {
    assertRefused(await change(fields), 403, 'forbidden');
  }
  assertRefused(await change({ role: 'admin', password: 'the admin knows' }), 400, 'invalid');
  const form = { role: 'guardian', fullName: 'Pat', email: newAddress(), password: PASSWORD };
  assertRefused(await admin.post('/admin/users', form), 400, 'invalid');
  const registered = await register();
  const onEntry = await admin.patch(`/admin/users/${registered.id}`, { password: PASSWORD });
  assertRefused(onEntry, 404, 'not_found');
  assertRefused(await logIn(parent.email, 'the admin knows'), 401, 'unauthorized');
  await assertReadsChart(parent, parent.child);
});

test("a password that an admin set by way of a staff role ends at the parent's first code", async () => {
  const form = { role: 'admin', fullName: 'Pat', email: newAddress(), password: PASSWORD };
  const { id } = await admin.ok.post('/admin/users', form);
  await admin.ok.patch(`/admin/users/${id}`, { role: 'guardian' });
  const planted = practice.as((await logIn(form.email)).body.token);
  const parent = await signInByCode(form.email);
  await parent.ok.post('/children', MIA);
  assertRefused(await planted.get('/children'), 401, 'unauthorized');
  assertRefused(await logIn(form.email), 401, 'unauthorized');
});

test("once a doctor has written, the desk's code or corrected address waits for an admin", async () => {
  const family = await register();
  await writeNote(family.child);
  const clerk = await practice.addGuardian();
  for (const offer of [{ guardianId: family.id }, { childIds: [family.child.id] }]) {
    const invitation = await desk.ok.post('/invitations', offer);
    assertRefused(await accept(clerk, invitation, MIA), 409, 'needs_approval');
  }
  const { code } = await desk.ok.post('/invitations', { guardianId: family.id });
  const recovery = { code, ...answersFor(MIA), email: newAddress(), newPassword: PASSWORD };
  assertRefused(await stranger.post('/auth/recover', recovery), 409, 'needs_approval');
  await assertReadsNothing(clerk, family.child);

  const email = newAddress();
  const corrected = await desk.ok.patch(`/guardians/${family.id}`, { email });
  await assertReadsNothing(await signInByCode(email, answersFor(MIA)), family.child);
  await assertReadsNothing(await signInByCode(family.email, answersFor(MIA)), family.child);
  await approve(corrected);
  await assertReadsChart(await signInByCode(email, answersFor(MIA)), family.child);
});

test('a spare code that the desk kept needs an admin once the parent is on the app', async () => {
  const family = await register();
  const spare = await desk.ok.post('/invitations', { childIds: [family.child.id] });
  assert.equal(spare.approvalId, null);
  await signInByCode(family.email, answersFor(MIA));
  const clerk = await practice.addGuardian();
  assertRefused(await accept(clerk, spare, MIA), 409, 'needs_approval');
  await assertReadsNothing(clerk, family.child);
});

test('the desk cannot merge or move a chart to an entry that it can sign in to', async () => {
  const real = await register({ email: null });
  await writeNote(real.child);
  const own = await register({ fullName: 'Sam Clerk' });
  const tries = [
    [`/children/${real.child.id}/merge`, { intoChildId: own.child.id }],
    [`/children/${own.child.id}/merge`, { intoChildId: real.child.id }],
    [`/children/${real.child.id}/move`, { intoGuardianId: own.id }],
    [`/guardians/${real.id}/merge`, { intoGuardianId: own.id }],
  ];
  for (const [path, body] of tries) assert.ok((await desk.ok.post(path, body)).approvalId, path);
  const clerk = await signInByCode(own.email, answersFor(MIA));
  assert.deepEqual((await clerk.ok.get(`/children/${own.child.id}/records`)).items, []);
  assertRefused(await clerk.get(`/children/${real.child.id}/records`), 403, 'forbidden');
});

test('a code for a dummy entry dies when a chart is merged into it', async () => {
  const [real, dummy] = [await register({ email: null }), await register({ email: null })];
  await writeNote(real.child);
  const kept = await desk.ok.post('/invitations', { childIds: [dummy.child.id] });
  const merge = { intoChildId: dummy.child.id };
  assert.equal((await desk.ok.post(`/children/${real.child.id}/merge`, merge)).approvalId, null);
  assertRefused(await accept(await practice.addGuardian(), kept, MIA), 404, 'not_found');
});

test('an approval does not cover a way in that the desk made after asking', async () => {
  const [parent, dummy] = [await familyWithNote(), await register({ email: null })];
  const merge = { intoChildId: parent.child.id };
  const { approvalId } = await desk.ok.post(`/children/${dummy.child.id}/merge`, merge);
  const clerk = await practice.addGuardian();
  await accept(clerk, await desk.ok.post('/invitations', { guardianId: dummy.id }), MIA);
  assertRefused(await admin.post(`/approvals/${approvalId}/approve`), 409, 'wrong_status');
  assertRefused(await clerk.get(`/children/${parent.child.id}/records`), 403, 'forbidden');
});

test('a desk worker who becomes an admin cannot approve their own request', async () => {
  const [parent, clerk] = [await familyWithNote(), await practice.addDesk()];
  const { approvalId } = await clerk.ok.post('/invitations', { childIds: [parent.child.id] });
  await admin.ok.patch(`/admin/users/${clerk.id}`, { role: 'admin' });
  const promoted = practice.as((await logIn(clerk.email)).body.token);
  assertRefused(await promoted.post(`/approvals/${approvalId}/approve`), 403, 'forbidden');
});
