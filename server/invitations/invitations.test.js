import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { formWith, upload } from '../testing/files.js';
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
import { write } from '../testing/threads.js';

const { practice, mailbox } = await startPracticeWithMail();

const { doctor, desk, admin, enterChild, register, writeNote, signInByCode, approve } =
  await addStaff(practice, mailbox);
const confirmed = () => ({ emailProvenAt: new Date(Date.now()) });
const inviteTo = (inviter, child, email) =>
  inviter.ok.post('/invitations', { childIds: [child.id], email });
const accessTo = (person, child) => person.ok.get(`/children/${child.id}/guardians`);
const noticesOf = async person =>
  (await person.ok.get('/notices')).items.filter(({ kind }) => kind === 'access');
const INVITATION_CODE = /\b\w{4}-\w{4}-\w{4}\b/;

let slots = 0;
function book(person, child) {
  const day = new Date(Date.now() + 7 * DAY);
  day.setUTCDate(day.getUTCDate() + ((10 - day.getUTCDay()) % 7));
  const startsAt = new Date(day.setUTCHours(15, 15 * slots++, 0, 0)).toISOString();
  const form = { childId: child.id, doctorId: doctor.id, type: 'clinic', reason: 'Cough' };
  return person.post('/appointments', { ...form, startsAt });
}

async function twoParents() {
  const main = await practice.addFamily(confirmed());
  return [main, await practice.addSecondGuardian(main.child, confirmed()), main.child];
}

test('a second parent accepts a mailed code as people type it, once, and shares that child only', async () => {
  const main = await practice.addFamily({ child: MIA });
  await practice.addChild(main, { fullName: 'Half Brother' });
  const other = await practice.addGuardian({ fullName: 'Robin Rivera' });
  const invitation = await inviteTo(main, main.child, other.email);
  assert.equal(invitation.approvalId, null);
  const { text } = await mailbox.next(other.email);
  assert.equal(INVITATION_CODE.exec(text)[0], invitation.code);
  assert.doesNotMatch(text, /Rivera|Mía|2020/);
  const stored = await sql`select i::text as text from invitations i`.execute(practice.context.db);
  assert.ok(!JSON.stringify(stored.rows).includes(invitation.code.replaceAll('-', '')));
  assertRefused(await accept(main, invitation, MIA), 400, 'invalid');

  const code = ` ${invitation.code.toLowerCase().replaceAll('-', ' ').replaceAll('0', 'o')} `;
  const { body } = await accept(other, { code }, { ...MIA, fullName: ' mia ' });
  assert.deepEqual([body.items[0].guardianId, await childIdsOf(other)], [main.id, [main.child.id]]);
  assertRefused(await accept(await practice.addGuardian(), invitation, MIA), 404, 'not_found');

  const { items } = await accessTo(other, main.child);
  assert.deepEqual(
    items.map(({ id, isMain, addedBy, phone, email }) => [id, isMain, addedBy, phone, email]),
    [
      [main.id, true, main.id, undefined, undefined],
      [other.id, false, main.id, undefined, undefined],
    ],
  );
  assert.equal((await noticesOf(main))[0].title, 'Robin Rivera now has access to Mía Rivera');
});

test('five wrong answers from anyone, even at once, end an invitation', async () => {
  const { child, ...main } = await practice.addFamily();
  const invitation = await inviteTo(main, child);
  const guessers = [await practice.addGuardian(), await practice.addGuardian()];
  const replies = await Promise.all(
    ['Rivera', 'Mi', 'Leo', 'Ava', 'Zoe', 'Ida', 'Una', 'Eve'].map((fullName, index) =>
      accept(guessers[index % 2], invitation, { ...child, fullName }),
    ),
  );
  assert.deepEqual(
    replies.map(({ status }) => status).sort(),
    [400, 400, 400, 400, 400, 404, 404, 404],
  );
  assertRefused(await accept(guessers[0], invitation, child), 404, 'not_found');
});

test('of two people who accept at once, one gets in', async () => {
  const { child, ...main } = await practice.addFamily();
  const invitation = await inviteTo(main, child);
  const people = [await practice.addGuardian(), await practice.addGuardian()];
  const replies = await Promise.all(people.map(person => accept(person, invitation, child)));
  assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 404]);
});

test('only a confirmed address finds an invitation, and only its sender sees that address', async () => {
  const [main, second, child] = await twoParents();
  const [found, unconfirmed] = [
    await practice.addGuardian(confirmed()),
    await practice.addGuardian(),
  ];
  await inviteTo(main, child, unconfirmed.email);
  assert.deepEqual((await unconfirmed.ok.get('/invitations')).items, []);
  const { id } = await inviteTo(main, child, found.email);
  await assertReadsNothing(found, child);
  const addressesFor = async person =>
    (await accessTo(person, child)).invitations.map(one => one.email);
  assert.deepEqual(await addressesFor(second), [null, null]);
  assert.ok((await addressesFor(main)).includes(found.email));
  await found.ok.post('/invitations/accept', { invitationId: id, ...answersFor(child) });
  assert.deepEqual(await childIdsOf(found), [child.id]);
});

test("the limit of three visits is the child's, and staff see every guardian's contact", async () => {
  const [main, second, child] = await twoParents();
  for (const person of [main, second, main]) assert.equal((await book(person, child)).status, 201);
  assertRefused(await book(second, child), 409, 'limit_reached');
  const phonesFor = async person => {
    const { items } = await person.ok.get(`/appointments?childId=${child.id}`);
    assert.equal(items.length, 3);
    return [items[0].guardian, ...items[0].guardians].map(({ phone }) => phone);
  };
  assert.deepEqual(await phonesFor(second), [null, null, second.phone]);
  for (const worker of [desk, doctor]) {
    assert.deepEqual(await phonesFor(worker), [main.phone, main.phone, second.phone]);
  }
  const { children } = await desk.ok.get(`/guardians/${second.id}`);
  assert.deepEqual([children[0].id, children.length], [child.id, 1]);
});

test('a removed guardian loses what they sent, their notices and their spare code, and is told', async () => {
  const [main, second, child] = await twoParents();
  const { fileKey } = await upload(second);
  const document = { kind: 'document', title: 'Rash', fileKey };
  const record = await second.ok.post(`/children/${child.id}/records`, document);
  await writeNote(child);
  const thread = await second.ok.post('/conversations', { childId: child.id, doctorId: doctor.id });
  const spare = await inviteTo(main, child);
  const socket = await second.connect();

  await main.ok.delete(`/children/${child.id}/guardians/${second.id}`);
  await socket.next('stale', ({ keys }) => keys.flat().includes('children'));
  await write(doctor, thread, 'For the family only');
  await assertReadsNothing(second, child);
  assertRefused(await second.get(`/files/${fileKey}`), 403, 'forbidden');
  const own = await practice.addChild(second, { fullName: 'Noor Haddad' });
  assertRefused(await second.post(`/children/${own.id}/records`, document), 403, 'forbidden');
  assertRefused(await second.delete(`/records/${record.id}`), 403, 'forbidden');
  assertRefused(await accept(second, spare, child), 404, 'not_found');
  assert.equal((await noticesOf(second))[0].title, 'You no longer have access to a child');
  assert.doesNotMatch(JSON.stringify(socket.frames), /For the family only/);
  await main.ok.get(`/files/${fileKey}`);
});

test('mail that still waits for a removed guardian does not go out', async () => {
  const [main, second, child] = await twoParents();
  await mailbox.stop();
  const { id } = (await book(main, child)).body;
  await desk.ok.post(`/appointments/${id}/cancel`);
  await book(main, child);
  await main.ok.delete(`/children/${child.id}/guardians/${second.id}`);
  await mailbox.resume();
  const { rows } = await sql`
    select key from mails where (sealed is not null or sent_at is not null) and key like 'visit:%'`.execute(
    practice.context.db,
  );
  const goesTo = person => rows.some(({ key }) => key.endsWith(person.id));
  assert.deepEqual([goesTo(main), goesTo(second)], [true, false]);
});

test('when the main guardian leaves or deletes the account, the child and visits stay with the rest', async () => {
  for (const leave of [
    ({ child, id }) => `/children/${child.id}/guardians/${id}`,
    () => '/account',
  ]) {
    const [main, second, child] = await twoParents();
    const { body: visit } = await book(main, child);
    await main.ok.delete(leave(main));
    const kept = await desk.ok.get(`/appointments/${visit.id}`);
    assert.deepEqual([kept.status, kept.guardians.map(({ id }) => id)], ['booked', [second.id]]);
    assert.equal((await second.ok.get(`/children/${child.id}`)).guardianId, second.id);
    assert.match((await noticesOf(second))[0].title, /no longer listed as a parent or guardian/);
    const last = await second.delete(`/children/${child.id}/guardians/${second.id}`);
    assertRefused(last, 409, 'wrong_status');
  }
});

test('for custody the desk asks, an admin approves, and a child with nobody stays in the register', async () => {
  const [main, second, child] = await twoParents();
  const ask = ({ id }) => desk.delete(`/children/${child.id}/guardians/${id}`);
  const [first, again] = [await ask(main), await ask(main)];
  assert.deepEqual([first.status, again.body], [202, first.body]);
  assert.deepEqual([await childIdsOf(main), await noticesOf(main)], [[child.id], []]);
  const { items } = await admin.ok.get('/approvals');
  assert.ok(items.some(({ summary }) => summary === 'Remove Pat Rivera as a guardian of M. R.'));
  await approve(first.body);
  await approve(first.body);
  await assertReadsNothing(main, child);
  assert.equal((await noticesOf(second)).length, 1);

  await approve((await ask(second)).body);
  const [left] = (await accessTo(desk, child)).items;
  assert.deepEqual([left.fullName, left.usesApp, left.isMain], ['Family of M. R.', false, true]);
});

test('an admin approves many at once and declines one, and each guardian shows who let them in', async () => {
  const families = [
    await practice.addFamily(),
    await practice.addFamily(),
    await practice.addFamily(),
  ];
  const invitations = [];
  for (const { child } of families) invitations.push(await inviteTo(desk, child));
  const ids = invitations.map(({ approvalId }) => approvalId);
  await admin.ok.delete(`/approvals/${ids[2]}`);
  const { approved, refused } = await admin.ok.post('/approvals/approve', { ids });
  assert.deepEqual([approved, refused.map(({ id }) => id)], [2, [ids[2]]]);
  const carer = await practice.addGuardian();
  const statuses = [];
  for (const invitation of invitations)
    statuses.push((await accept(carer, invitation, MIA)).status);
  assert.deepEqual(statuses, [200, 200, 404]);
  const [, added] = (await accessTo(families[0], families[0].child)).items;
  assert.deepEqual([added.addedByName, added.approvedByName], [desk.fullName, admin.fullName]);
});

test('a registered family takes its place with a printed code, with its visits and phone', async () => {
  const family = await register({ email: null, phone: '646 555 0111' });
  const invitation = await desk.ok.post('/invitations', { guardianId: family.id });
  const { body: visit } = await book(desk, family.child);
  await desk.ok.post(`/appointments/${visit.id}/cancel`);
  await writeNote(family.child);
  const parent = await practice.addGuardian({ phone: null });
  assert.equal((await accept(parent, invitation, MIA)).body.items[0].guardianId, parent.id);
  await assertReadsChart(parent, family.child);
  const { guardians } = await desk.ok.get(`/appointments/${visit.id}`);
  assert.deepEqual(
    guardians.map(({ id, phone }) => [id, phone]),
    [[parent.id, '+16465550111']],
  );
  assert.ok((await parent.ok.get('/notices')).items.some(({ kind }) => kind === 'cancelled'));
  assertRefused(await desk.get(`/guardians/${family.id}`), 404, 'not_found');
});

test('a family that has yet to accept a child hears of its visits without names, or by phone', async () => {
  const parent = await practice.addGuardian(confirmed());
  const socket = await parent.connect();
  const child = await enterChild(parent, { fullName: 'Zephyrine' });
  assert.equal(child.awaitsInvitation, true);
  const { body: visit } = await book(desk, child);
  await mailbox.next(parent.email, ({ subject }) => /booked/.test(subject));
  await parent.ok.patch('/account', { notifications: { visits: false } });
  await desk.ok.post(`/appointments/${visit.id}/cancel`);
  const { items } = await desk.ok.get('/calls-to-make');
  assert.equal(items.find(call => call.appointmentId === visit.id).guardian.id, parent.id);
  await assertReadsNothing(parent, child);
  assert.doesNotMatch(JSON.stringify([socket.frames, mailbox.mails]), /Zephyrine/);

  await parent.ok.delete('/account');
  assert.equal((await accessTo(desk, child)).items[0].fullName, 'Family of Z.');
});

test('a family that is locked out gets its account back, by the desk and an admin', async () => {
  const [main, second, child] = await twoParents();
  const hijackersCode = await inviteTo(main, child);
  const invitation = await desk.ok.post('/invitations', { guardianId: main.id });
  const form = {
    code: invitation.code,
    ...answersFor(child),
    email: newAddress(),
    newPassword: 'a fresh start',
  };
  const recover = () => practice.stranger.post('/auth/recover', form);
  assertRefused(await recover(), 409, 'needs_approval');
  await approve(invitation);
  const { token, user } = (await recover()).body;
  assert.deepEqual([user.id, user.email, user.emailProven], [main.id, form.email, false]);
  assert.deepEqual(await childIdsOf(practice.as(token)), [child.id]);
  assertRefused(await main.get('/account'), 401, 'unauthorized');
  const oldLogIn = await practice.stranger.post('/auth/login', {
    email: form.email,
    password: PASSWORD,
  });
  assertRefused(oldLogIn, 401, 'unauthorized');
  assertRefused(await recover(), 404, 'not_found');
  assertRefused(await accept(await practice.addGuardian(), hijackersCode, child), 404, 'not_found');
  await mailbox.next(main.email, ({ subject }) => /email was changed/.test(subject));
  assert.equal((await noticesOf(second)).length, 1);
});

test('imported families get no mail and no access until the desk invites them all, once', async () => {
  const imported = { passwordHash: null, imported: true };
  const [plain, seen] = [await practice.addFamily(imported), await practice.addFamily(imported)];
  await practice.addFamily({ ...imported, email: null });
  await writeNote(seen.child);
  await book(desk, plain.child);
  const early = await signInByCode(plain.email, answersFor(plain.child));
  await assertReadsNothing(early, plain.child);
  const theirs = mailbox.mails.filter(({ to }) => [plain.email, seen.email].includes(to));
  assert.deepEqual(
    theirs.map(({ subject }) => subject),
    ['Your code to sign in'],
  );

  assert.deepEqual(await desk.ok.get('/imports/uninvited'), { withAddress: 2, withoutAddress: 1 });
  const outcome = { invited: 2, needApproval: 1, withoutAddress: 1 };
  assert.deepEqual(await desk.ok.post('/imports/invitations'), outcome);
  assert.equal((await desk.ok.post('/imports/invitations')).invited, 0);
  const codeFor = async ({ email }) => ({
    code: INVITATION_CODE.exec((await mailbox.next(email)).text)[0],
  });
  assert.equal((await accept(early, await codeFor(plain), plain.child)).status, 200);
  assertRefused(await accept(early, await codeFor(seen), seen.child), 409, 'needs_approval');
});

test('inviting all covers children whom an import put under a family on the app', async () => {
  const parent = await practice.addGuardian(confirmed());
  const rows = ['Ivy', 'Max'].map(name => `Pat Rivera,${parent.email},${name} Rivera,2021-03-14,f`);
  const file = ['Guardian,Email,Child,Date of birth,Sex', ...rows].join('\n');
  await desk.ok.post('/imports/families', formWith(Buffer.from(file)));
  assert.deepEqual((await parent.ok.get('/invitations')).items, []);
  assert.equal((await desk.ok.post('/imports/invitations')).invited, 1);
  const [{ id: invitationId }] = (await parent.ok.get('/invitations')).items;
  const answers = { childName: 'Max', childDateOfBirth: '2021-03-14' };
  await parent.ok.post('/invitations/accept', { invitationId, ...answers });
  assert.equal((await childIdsOf(parent)).length, 2);
  assert.equal((await desk.ok.get('/imports/uninvited')).withAddress, 0);
});

test('a code lasts 14 days, and the address given at registration longer', async () => {
  const { child, ...main } = await practice.addFamily();
  const [early, late] = [await inviteTo(main, child), await inviteTo(main, child)];
  const family = await register();
  practice.clock.advance(14 * DAY - 60_000);
  assert.equal((await accept(await practice.addGuardian(), early, child)).status, 200);
  practice.clock.advance(120_000);
  assertRefused(await accept(await practice.addGuardian(), late, child), 404, 'not_found');
  assert.equal((await signInByCode(family.email, answersFor(MIA))).id, family.id);
});
