import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import { assertRefused } from '../testing/client.js';
import { addStaff } from '../testing/guardians.js';
import { startPractice } from '../testing/practice.js';
import { wholeThread, write } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);
const { doctor, desk, enterChild, register, writeNote, approve } = await addStaff(practice);

const merge = (from, into) => desk.post(`/children/${from.id}/merge`, { intoChildId: into.id });
const guardianIdsOf = async child =>
  (await desk.ok.get(`/children/${child.id}/guardians`)).items.map(({ id }) => id);

async function pairsBorn(dateOfBirth) {
  const { items } = await desk.ok.get('/duplicates');
  return items
    .filter(({ children }) => children.some(child => child.dateOfBirth === dateOfBirth))
    .map(({ children }) => children.map(child => child.fullName).join(' = '))
    .sort();
}

async function twoEntries(first, second) {
  const parent = await practice.addFamily({ child: first });
  return [await practice.addChild(parent, second), parent.child, parent];
}

test('twins whom one guardian or one file entered are siblings, even when both parents enter them', async () => {
  const dateOfBirth = '2026-01-20';
  const names = ['Baby Girl A Park', 'Baby Girl B Park', 'Jayden Cole', 'Kayden Cole'];
  async function enterAll() {
    const parent = await practice.addGuardian();
    for (const fullName of names)
      await parent.ok.post('/children', { fullName, dateOfBirth, sex: 'f' });
  }
  await enterAll();
  assert.deepEqual(await pairsBorn(dateOfBirth), []);
  await enterAll();
  assert.deepEqual(
    await pairsBorn(dateOfBirth),
    names.map(name => `${name} = ${name}`),
  );

  const listed = { dateOfBirth: '2026-01-21', importId: randomUUID() };
  for (const fullName of [...names, 'Jayden Cole'])
    await practice.addFamily({ child: { ...listed, fullName } });
  assert.deepEqual(await pairsBorn(listed.dateOfBirth), ['Jayden Cole = Jayden Cole']);
});

test('the list follows the register: a swapped day and month, a correction, and chart numbers', async () => {
  const add = async fields =>
    (await practice.addFamily({ child: { fullName: 'Ida Berg', ...fields } })).child;
  await add({ dateOfBirth: '2018-03-07', chartNumber: '17' });
  assert.deepEqual(await pairsBorn('2018-03-07'), []);
  const swapped = await add({ dateOfBirth: '2018-07-03' });
  assert.deepEqual(await pairsBorn('2018-03-07'), ['Ida Berg = Ida Berg']);
  await desk.ok.patch(`/children/${swapped.id}`, { dateOfBirth: '2018-07-30' });
  await add({ dateOfBirth: '2018-03-07', chartNumber: '18' });
  assert.deepEqual(await pairsBorn('2018-03-07'), []);
});

test('two families with one name and phone are listed until the desk tells them apart', async () => {
  const contact = { fullName: 'Ana Cruz', phone: '646 555 0171' };
  const guardianIds = [(await register(contact)).id, (await register(contact)).id];
  const listed = async () =>
    (await desk.ok.get('/duplicates')).families
      .flat()
      .filter(({ fullName }) => fullName === 'Ana Cruz')
      .map(({ id }) => id);
  assert.deepEqual(await listed(), guardianIds);
  await desk.ok.post('/duplicates/families/dismiss', { guardianIds });
  await desk.ok.put(`/guardians/${guardianIds[0]}/contact`, contact);
  assert.deepEqual(await listed(), []);
});

test('two who were told apart, or were born on different days, merge only once that is corrected', async () => {
  const [from, into] = await twoEntries({}, { dateOfBirth: '2012-04-05' });
  const pair = { childIds: [into.id, from.id] };
  assertRefused(await merge(from, into), 409, 'wrong_status');
  const { differs, refusal } = await desk.ok.post('/duplicates/compare', pair);
  assert.deepEqual(differs, {
    firstName: false,
    dateOfBirth: true,
    sex: false,
    chartNumber: false,
  });
  assert.match(refusal, /birth dates differ/);
  await desk.ok.patch(`/children/${from.id}`, { dateOfBirth: into.dateOfBirth });
  await desk.ok.post('/duplicates/dismiss', pair);
  assertRefused(await merge(from, into), 409, 'wrong_status');

  const third = await practice.addChild({ id: into.guardianId });
  await merge(into, third);
  assertRefused(await merge(from, third), 409, 'wrong_status');
  await desk.ok.post('/duplicates/undismiss', { childIds: [from.id, third.id] });
  assert.deepEqual((await merge(from, third)).body, { approvalId: null });

  const numbered = await twoEntries({ chartNumber: '1' }, { chartNumber: '2' });
  assertRefused(await merge(...numbered), 409, 'wrong_status');
});

test('another first name or sex, or two charts with entries, takes an admin, who is told why', async () => {
  const cases = [
    [{ fullName: 'Jayden Cole' }, { fullName: 'Kayden Cole' }, /first names differ/],
    [{ fullName: 'Baby Girl A' }, { fullName: 'Baby Girl B' }, /first names differ/],
    [{ fullName: 'María José Ruiz' }, { fullName: 'María Inés Ruiz' }, /first names differ/],
    [{ sex: 'm' }, { sex: 'f' }, /sexes differ/],
  ];
  for (const [first, second, doubt] of cases) {
    assert.match((await merge(...(await twoEntries(first, second)))).body.summary, doubt);
  }
  const [from, into, parent] = await twoEntries(
    { bloodGroup: 'A+', sex: null },
    { bloodGroup: 'O-', chartNumber: '77' },
  );
  for (const child of [from, into]) await writeNote(child);
  const { body } = await merge(from, into);
  assert.deepEqual(body.warnings, ['A doctor has written in both charts.']);
  await approve(body);
  const { bloodGroup, sex, chartNumber } = await parent.ok.get(`/children/${into.id}`);
  assert.deepEqual([bloodGroup, sex, chartNumber], [null, 'f', '77']);
});

test('a merge waits until one of two visits at the same time is canceled', async () => {
  const [from, into] = await twoEntries();
  const startsAt = Date.now() + DAY;
  await practice.addAppointment({ child: from, doctor, startsAt });
  const { id } = await practice.addAppointment({
    child: into,
    doctor: await practice.addDoctor(),
    startsAt,
  });
  assertRefused(await merge(from, into), 409, 'child_busy');
  await desk.ok.post(`/appointments/${id}/cancel`);
  assert.deepEqual((await merge(from, into)).body, { approvalId: null });
});

test('a mother who was entered twice is listed once, and gains no other child by it', async () => {
  for (const hasSibling of [false, true]) {
    const mother = await practice.addFamily();
    const entry = await register({ email: null, phone: '646 555 0172' });
    if (hasSibling) await enterChild(entry, { fullName: 'Leo Rivera' });
    await approve((await merge(entry.child, mother.child)).body);
    assert.deepEqual(await guardianIdsOf(mother.child), [mother.id]);
    const { children, secondPhone } = await desk.ok.get(`/guardians/${mother.id}`);
    assert.deepEqual([children.length, secondPhone], [1, hasSibling ? null : '+16465550172']);
    assert.equal((await mother.ok.get('/notices')).items.length, 1);
  }
});

test('what was written offline about the merged entry arrives in the joined thread', async () => {
  const [from, into, parent] = await twoEntries();
  const threadOf = ({ id }) =>
    parent.ok.post('/conversations', { childId: id, clinicId: desk.clinicId });
  const [joined, kept] = [await threadOf(from), await threadOf(into)];
  await merge(from, into);
  await write(parent, joined, 'Written on the train');
  assert.deepEqual(
    (await wholeThread(parent, kept)).map(({ body }) => body),
    ['Written on the train'],
  );
  const { id, child } = await threadOf(from);
  assert.deepEqual([id, child.formerIds], [kept.id, [from.id]]);
  assert.deepEqual((await parent.ok.get('/children')).items[0].formerIds, [from.id]);
});

test('a merge of families keeps every phone number, and fills in what is missing', async () => {
  const into = await practice.addGuardian({ phone: '+16465550101', secondPhone: '+16465550102' });
  const details = { homeAddress: '3 Elm Street', language: 'es' };
  const from = await practice.addGuardian({
    passwordHash: null,
    phone: '+16465550103',
    secondPhone: '+16465550101',
    ...details,
  });
  await desk.ok.post(`/guardians/${from.id}/merge`, { intoGuardianId: into.id });
  const { phone, secondPhone, otherPhones, homeAddress, language } = await desk.ok.get(
    `/guardians/${into.id}`,
  );
  assert.deepEqual(
    [phone, secondPhone, ...otherPhones],
    ['+16465550101', '+16465550102', '+16465550103'],
  );
  assert.deepEqual({ homeAddress, language }, details);
});

test('a merge of families that is sent again succeeds', async () => {
  const [from, into] = [await register(), await register()];
  const send = () => desk.ok.post(`/guardians/${from.id}/merge`, { intoGuardianId: into.id });
  assert.deepEqual([await send(), await send()], [{ approvalId: null }, { approvalId: null }]);
});

test('the list answers while a long comparison goes on, and says when it is complete', async t => {
  const born = { fullName: 'Ida Slow', dateOfBirth: '2014-06-27' };
  const { transaction } = practice.context;
  await twoEntries(born, born);
  let release;
  const held = new Promise(resolve => (release = resolve));
  t.mock.method(practice.context, 'transaction', work => held.then(() => transaction(work)));
  const early = await desk.ok.get('/duplicates').finally(release);
  assert.equal(early.isComplete, false);
  assert.equal((await desk.ok.get('/duplicates')).isComplete, true);
  assert.deepEqual(await pairsBorn(born.dateOfBirth), ['Ida Slow = Ida Slow']);
});
