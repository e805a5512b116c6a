import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const { db } = practice.context;
const TODAY = '2027-03-01';

async function newChart(child) {
  const [family, doctor] = [await practice.addFamily({ child }), await practice.addDoctor()];
  const visit = { child: family.child, doctor, startsAt: '2027-02-22T14:00:00Z' };
  const appointment = await practice.addAppointment({ ...visit, status: 'completed' });
  const chart = `/children/${family.child.id}/records`;
  const listed = async (person, field) => (await person.ok.get(chart)).items.map(one => one[field]);
  return { family, doctor, appointment, chart, listed };
}

const stored = (family, column) =>
  db.selectFrom('records').select(column).where('childId', '=', family.child.id).orderBy('seq');

const prescription = () => ({ kind: 'prescription', title: 'Syrup', clientId: randomUUID() });

test('a correction after a lost reply replaces the first text, which the clinic retains', async () => {
  const { family, doctor, chart, listed } = await newChart();
  const save = prescription();
  const first = await doctor.ok.post(chart, { ...save, body: '50 ml', vitals: { tempC: 39 } });
  const { status, body } = await doctor.post(chart, { ...save, body: '5 ml' });
  assert.deepEqual([status, body.id, body.body, body.vitals], [200, first.id, '5 ml', null]);
  await doctor.ok.post(chart, { ...save, body: '5 ml' });
  assert.deepEqual(await listed(family, 'body'), ['5 ml']);
  assert.deepEqual(await stored(family, 'body').execute(), [{ body: '5 ml' }, { body: '50 ml' }]);
});

test('a delayed first try does not undo the correction that overtook it', async () => {
  const { family, doctor, chart, listed } = await newChart();
  const save = prescription();
  await doctor.ok.post(chart, { ...save, body: '5 ml', attempt: 2 });
  await doctor.ok.post(chart, { ...save, body: '50 ml', attempt: 1 });
  assert.deepEqual(await listed(family, 'body'), ['5 ml']);
});

test("saving a message's file again keeps the title that it has since been given", async () => {
  const { family, chart, listed } = await newChart();
  const save = { kind: 'document', title: 'scan0042', clientId: randomUUID() };
  const { id } = await family.ok.post(chart, save);
  await family.ok.patch(`/records/${id}`, { title: 'School form' });
  assert.equal((await family.ok.post(chart, save)).id, id);
  assert.deepEqual(await listed(family, 'title'), ['School form']);
});

test('a withdrawn entry comes back only corrected', async () => {
  const { family, doctor, chart, listed } = await newChart();
  const save = { ...prescription(), body: '50 ml' };
  await doctor.ok.delete(`/records/${(await doctor.ok.post(chart, save)).id}`);
  assertRefused(await doctor.post(chart, save), 404, 'not_found');
  await doctor.ok.post(chart, { ...save, body: '5 ml' });
  assert.deepEqual(await listed(family, 'body'), ['5 ml']);
});

test("an upload's retry with another title and photo leaves one record, and drops the first photo", async () => {
  const { family, chart, listed } = await newChart();
  const save = { kind: 'document', clientId: randomUUID() };
  const [wrong, right] = [await upload(family), await upload(family)];
  await family.ok.post(chart, { ...save, title: 'Rsah', fileKey: wrong.fileKey });
  await family.ok.post(chart, { ...save, title: 'Rash', fileKey: right.fileKey });
  assert.deepEqual(await listed(family, 'fileKey'), [right.fileKey]);
  assert.deepEqual(await stored(family, 'title').execute(), [{ title: 'Rash' }]);
  assertRefused(await family.get(`/files/${wrong.fileKey}`), 404, 'not_found');
});

test('records are listed and paged by their own dates', async () => {
  const { family, doctor, chart } = await newChart({ dateOfBirth: '2022-06-01' });
  const add = occurredOn => doctor.post(chart, { kind: 'vaccination', title: 'Dose', occurredOn });
  for (const date of ['2023-08-01', undefined, '2022-08-01', '2023-08-01']) await add(date);
  for (const date of ['2027-03-02', '2013-08-01', '2023-02-30']) {
    assert.ok(assertRefused(await add(date), 400, 'invalid').fields.occurredOn);
  }
  const first = await family.ok.get(`${chart}?limit=2`);
  const second = await family.ok.get(`${chart}?limit=2&cursor=${first.next}`);
  assert.deepEqual(
    [...first.items, ...second.items].map(record => record.occurredOn),
    [TODAY, '2023-08-01', '2023-08-01', '2022-08-01'],
  );
  assert.equal(first.items[0].clinic.name, 'Riverside Pediatrics');
});

test('a family corrects the title and date of its own upload, and nothing else', async () => {
  const { family, doctor, chart } = await newChart();
  const own = await family.ok.post(chart, { kind: 'document', title: 'IMG 0042' });
  const changes = { title: 'Scan', occurredOn: '2019-11-05' };
  assert.deepEqual(await family.ok.patch(`/records/${own.id}`, changes), { ...own, ...changes });
  const note = await doctor.ok.post(chart, prescription());
  assertRefused(await family.patch(`/records/${note.id}`, changes), 403, 'forbidden');
  assertRefused(
    await family.patch(`/records/${own.id}`, { keptFromFamily: true }),
    403,
    'forbidden',
  );
  assertRefused(
    await family.patch(`/records/${own.id}`, { occurredOn: '2027-03-02' }),
    400,
    'invalid',
  );
});

test('a kept entry and its file reach the family in no way, until the doctor shares it', async () => {
  const { family, doctor, chart, listed } = await newChart();
  const socket = await family.connect();
  const { fileKey } = await upload(doctor);
  const entry = { kind: 'lab_result', title: 'Confidential', fileKey, keptFromFamily: true };
  const { id } = await doctor.ok.post(chart, entry);
  await doctor.ok.patch(`/records/${id}`, { title: 'Confidential test' });
  assert.deepEqual(await listed(doctor, 'id'), [id]);
  assert.deepEqual(await family.ok.get(`${chart}?limit=1`), { items: [] });
  assert.deepEqual((await family.ok.get('/notices')).items, []);
  for (const path of [`/records/${id}`, `/files/${fileKey}`, `/files/${fileKey}?size=thumb`]) {
    assertRefused(await family.get(path), 403, 'forbidden');
  }
  const exportNamesIt = async () =>
    (await family.ok.get('/account/export')).includes('Confidential');
  assert.equal(await exportNamesIt(), false);
  socket.send({ type: 'ping' });
  await socket.next('pong');
  assert.deepEqual(
    socket.frames.filter(({ type }) => /stale|notice/.test(type)),
    [],
  );

  await doctor.ok.patch(`/records/${id}`, { keptFromFamily: false });
  assert.deepEqual(await listed(family, 'id'), [id]);
  assert.equal(await exportNamesIt(), true);
  await doctor.ok.patch(`/records/${id}`, { keptFromFamily: true });
  assert.deepEqual(await listed(family, 'id'), []);
  assert.deepEqual((await family.ok.get('/notices')).items, []);
});

test("from the 18th birthday a doctor's entry is kept unless they say otherwise", async () => {
  const { family, doctor, chart } = await newChart();
  const isKept = async (author, dateOfBirth, fields) => {
    await db
      .updateTable('children')
      .set({ dateOfBirth })
      .where('id', '=', family.child.id)
      .execute();
    const record = await author.ok.post(chart, { kind: 'document', title: 'Letter', ...fields });
    return record.keptFromFamily;
  };
  assert.equal(await isKept(doctor, '2009-03-02'), false);
  assert.equal(await isKept(doctor, '2009-03-01'), true);
  assert.equal(await isKept(doctor, '2009-03-01', { occurredOn: '2020-01-01' }), true);
  assert.equal(await isKept(doctor, '2009-03-01', { keptFromFamily: false }), false);
  assert.equal(await isKept(family, '2009-03-01'), false);
});

for (const what of ['child', 'account']) {
  test(`a visit's note is filed, and hidden, after the ${what} was deleted`, async () => {
    const { family, doctor, appointment, chart } = await newChart();
    await family.ok.delete(what === 'child' ? `/children/${family.child.id}` : '/account');
    const note = { kind: 'visit_note', title: 'Ear check', appointmentId: appointment.id };
    const { id } = await doctor.ok.post(chart, note);
    assert.deepEqual(await stored(family, 'title').execute(), [{ title: 'Ear check' }]);
    assertRefused(await doctor.get(`/records/${id}`), 404, 'not_found');
    assertRefused(await (await practice.addDoctor()).post(chart, note), 404, 'not_found');
  });
}

test('a note begun for a profile that was then merged goes to the one that remains', async () => {
  const { family, doctor, listed } = await newChart();
  const { fullName, dateOfBirth } = family.child;
  const double = await practice.addChild(family, { fullName, dateOfBirth });
  const desk = await practice.addDesk();
  await desk.ok.post(`/children/${double.id}/merge`, { intoChildId: family.child.id });
  await doctor.ok.post(`/children/${double.id}/records`, prescription());
  assert.deepEqual(await listed(family, 'title'), ['Syrup']);
});
