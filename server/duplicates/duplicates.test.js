import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { MINUTE } from '../../rules/calendar.js';
import { looksLikeOneChild } from '../../rules/likeness.js';
import { searchKey } from '../../rules/search-key.js';
import { assertRefused } from '../testing/client.js';
import { upload } from '../testing/files.js';
import { addStaff, answersFor, assertReadsChart, childIdsOf, MIA } from '../testing/guardians.js';
import { startPractice } from '../testing/practice.js';
import { wholeThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const { db } = practice.context;
const { doctor, desk, enterChild, register, writeNote, approve } = await addStaff(practice);

const merge = (from, into) => desk.post(`/children/${from.id}/merge`, { intoChildId: into.id });
const doubles = async () =>
  (await desk.ok.get('/duplicates')).items.map(({ children }) =>
    children.map(({ id }) => id).sort(),
  );

test('a slip or a short form looks like the same child, and a twin does not', () => {
  const child = (name, fields) => ({ ...MIA, searchName: searchKey(name), ...fields });
  const isDouble = (name, fields) => looksLikeOneChild(child('Mia Rivera', fields), child(name));
  for (const name of [
    'MÍA rivera',
    'Mia',
    'Mya Rivera',
    'Mia Riviera',
    'Rivera, Mia',
    'Mia R.',
    'Mia Rivera-Chen',
  ]) {
    assert.ok(isDouble(name), name);
  }
  for (const name of ['Leo Rivera', 'Mia Chen']) assert.ok(!isDouble(name), name);
  assert.ok(isDouble('Mia Rivera', { dateOfBirth: '2020-05-04' }));
  assert.ok(!isDouble('Mia Rivera', { dateOfBirth: '2020-05-05' }));
});

test('the desk lists likely doubles, is shown a match before it saves, and tells two apart', async () => {
  const born = { dateOfBirth: '2019-02-03' };
  const family = await register({ phone: '646 555 0190' }, { fullName: 'Noor Haddad', ...born });
  await enterChild(family, { fullName: 'Sami Haddad', ...born });
  const mistyped = await enterChild(family, { fullName: 'Noor Haddad', dateOfBirth: '2019-03-02' });
  const { child } = await practice.addFamily({ child: { fullName: 'Nour Haddad', ...born } });
  const pairWith = other => [family.child.id, other.id].sort();
  assert.deepEqual((await doubles()).sort(), [pairWith(mistyped), pairWith(child)].sort());
  await desk.ok.post('/duplicates/dismiss', { childIds: pairWith(child) });
  assert.deepEqual(await doubles(), [pairWith(mistyped)]);

  const { items } = await desk.ok.post('/duplicates/children', { fullName: 'sami', ...born });
  assert.deepEqual(
    items.map(match => [match.fullName, match.family.id]),
    [['Sami Haddad', family.id]],
  );
  for (const contact of [{ phone: '(646) 555-0190' }, { email: family.email.toUpperCase() }]) {
    const found = await desk.ok.post('/duplicates/families', { fullName: 'P. R.', ...contact });
    assert.deepEqual(
      found.items.map(({ id }) => id),
      [family.id],
    );
  }
});

test("a merge of two parents' entries waits for an admin, and then keeps everything", async () => {
  const primary = { primaryDoctorId: doctor.id };
  const one = await practice.addFamily({ child: { ...primary, noKnownAllergies: true } });
  const other = await practice.addFamily({
    child: { ...primary, allergies: ['Amoxicillin'], medicines: ['Albuterol'], bloodGroup: 'O+' },
  });
  const threadOf = ({ ok, child }) =>
    ok.post('/conversations', { childId: child.id, doctorId: doctor.id });
  const [kept, joined] = [await threadOf(one), await threadOf(other)];
  const said = [
    [one, kept],
    [other, joined],
    [doctor, kept],
    [doctor, joined],
    [other, joined],
  ];
  for (const [index, [person, thread]] of said.entries()) {
    practice.clock.advance(MINUTE);
    await write(person, thread, `Message ${index + 1}`);
  }
  await one.ok.post(`/conversations/${kept.id}/read`);
  const { fileKey } = await upload(other);
  await other.ok.post(`/children/${other.child.id}/records`, {
    kind: 'document',
    title: 'Rash',
    fileKey,
  });
  await writeNote(other.child);
  await doctor.ok.get(`/children/${other.child.id}/records`);
  const visit = await practice.addAppointment({
    child: other.child,
    doctor,
    startsAt: '2027-03-03T15:00Z',
  });

  const { body } = await merge(other.child, one.child);
  assertRefused(await one.get(`/files/${fileKey}`), 403, 'forbidden');
  await approve(body);

  const child = await other.ok.get(`/children/${one.child.id}`);
  assert.deepEqual(
    [child.allergies, child.noKnownAllergies, child.medicines, child.bloodGroup, child.guardianId],
    [['Amoxicillin'], false, ['Albuterol'], 'O+', one.id],
  );
  for (const parent of [one, other]) {
    assert.deepEqual(await childIdsOf(parent), [child.id]);
    await assertReadsChart(parent, child);
    await parent.ok.get(`/files/${fileKey}`);
    assert.equal((await parent.ok.get(`/appointments/${visit.id}`)).childId, child.id);
    assert.equal((await parent.ok.get(`/children/${child.id}/chart-openings`)).items.length, 1);
    const { items } = await parent.ok.get('/notices');
    assert.ok(items.some(({ title }) => /merged two entries/.test(title)));
  }
  const told = (await other.ok.get('/notices')).items.filter(({ kind }) => kind !== 'access');
  assert.deepEqual(told.map(({ kind, conversationId }) => [kind, conversationId]).sort(), [
    ['message', kept.id],
    ['record', undefined],
  ]);

  await write(one, kept, 'Message 6');
  assert.deepEqual(
    (await wholeThread(other, kept)).map(({ seq, body }) => `${seq} ${body}`),
    [1, 2, 3, 4, 5, 6].map(seq => `${seq} Message ${seq}`),
  );
  const thread = await doctor.ok.get(`/conversations/${kept.id}`);
  assert.deepEqual([thread.unread, Boolean(thread.waitingSince)], [4, true]);
  assert.ok((await other.ok.get(`/conversations/${kept.id}`)).unread > 0);
  const { rows } = await sql`
    select subject_id from audit_events where action = 'child.merged' and child_id = ${child.id}`.execute(
    db,
  );
  assert.deepEqual(rows, [{ subjectId: other.child.id }]);
  assertRefused(await merge(one.child, other.child), 404, 'not_found');
});

test("one family's own double merges at once, but not while both are in a queue", async () => {
  const family = await practice.addFamily();
  const double = await practice.addChild(family);
  const visits = [];
  for (const [position, child] of [family.child, double].entries()) {
    const startsAt = Date.now() + (position + 8) * 15 * MINUTE;
    const queued = { status: 'checked_in', position, enteredAt: new Date(Date.now()) };
    visits.push(await practice.addAppointment({ child, doctor, startsAt, ...queued }));
  }
  assertRefused(await merge(double, family.child), 409, 'child_busy');
  assertRefused(await merge(double, double), 400, 'invalid');
  await desk.ok.post(`/appointments/${visits[1].id}/cancel`);
  const sockets = [await desk.connect(), await doctor.connect()];
  assert.deepEqual((await merge(double, family.child)).body, { approvalId: null });
  assert.deepEqual(await childIdsOf(family), [family.child.id]);
  for (const socket of sockets) {
    await socket.next('stale', ({ keys }) =>
      ['queue', 'children'].every(key => keys.flat().includes(key)),
    );
  }
  assert.deepEqual((await merge(double, family.child)).body, { approvalId: null }, 'a repeat');
});

test('a child who was added twice to a family on the app is still offered to it after the merge', async () => {
  const parent = await practice.addGuardian({ emailProvenAt: new Date(Date.now()) });
  const [child, double] = [await enterChild(parent), await enterChild(parent)];
  await merge(double, child);
  const { items } = await parent.ok.get('/invitations');
  assert.equal(items.length, 1);
  await parent.ok.post('/invitations/accept', { invitationId: items[0].id, ...answersFor(MIA) });
  assert.deepEqual(await childIdsOf(parent), [child.id]);
});

test("families merge: the desk's entries at once, and into an account with an admin", async () => {
  const [one, other] = [await register({ email: null }), await register({ phone: '646 555 0191' })];
  const mergeInto = (from, into) =>
    desk.post(`/guardians/${from.id}/merge`, { intoGuardianId: into.id });
  assert.deepEqual((await mergeInto(other, one)).body, { approvalId: null });
  const joined = await desk.ok.get(`/guardians/${one.id}`);
  assert.deepEqual(
    [joined.children.length, joined.phone, joined.email],
    [2, '+16465550191', other.email],
  );
  const { invitations } = await desk.ok.get(`/children/${one.child.id}/guardians`);
  assert.deepEqual(
    invitations.map(({ email, needsApproval }) => [email, needsApproval]),
    [[other.email, false]],
  );

  const parent = await practice.addGuardian();
  assertRefused(await mergeInto(parent, one), 400, 'invalid');
  const { body } = await mergeInto(one, parent);
  assert.deepEqual(await childIdsOf(parent), []);
  await approve(body);
  assert.equal((await childIdsOf(parent)).length, 2);
});

test('the desk corrects, moves and removes a fresh entry alone, and a used one with an admin', async () => {
  const [wrong, right] = [await register(), await register()];
  const path = `/children/${wrong.child.id}`;
  const corrected = await desk.ok.patch(path, { dateOfBirth: '2020-05-04' });
  assert.equal(corrected.dateOfBirth, '2020-05-04');
  assertRefused(await desk.patch(path, { allergies: [] }), 403, 'forbidden');
  assert.deepEqual(await desk.ok.post(`${path}/move`, { intoGuardianId: right.id }), {
    approvalId: null,
  });
  assert.deepEqual((await desk.ok.get(`/guardians/${wrong.id}`)).children, []);
  assert.equal((await desk.delete(path)).status, 204);

  const parent = await practice.addFamily();
  await desk.ok.patch(`/children/${parent.child.id}`, { fullName: 'Mia Riviera' });
  assert.match((await parent.ok.get('/notices')).items[0].title, /corrected/);
  const asked = await desk.delete(`/children/${parent.child.id}`);
  assert.deepEqual([asked.status, await childIdsOf(parent)], [202, [parent.child.id]]);
  await approve(asked.body);
  assert.deepEqual(await childIdsOf(parent), []);
  assert.match((await parent.ok.get('/notices')).items[0].title, /was deleted/);
});

test('every reference to a child has an index, so a merge reads no whole table', async () => {
  const { rows } = await sql`
    select conname as name, exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1]
        and (indpred is null or pg_get_expr(indpred, indrelid) = '(' || attname || ' IS NOT NULL)')
    ) as is_indexed
    from pg_constraint join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where confrelid = 'children'::regclass`.execute(db);
  assert.ok(rows.some(({ name }) => name === 'records_child_id_fkey'));
  assert.deepEqual(
    rows.filter(row => !row.isIndexed),
    [],
  );
});
