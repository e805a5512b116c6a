import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import { startPracticeWithMail } from '../testing/practice-with-mail.js';

const { practice } = await startPracticeWithMail();

async function newChart() {
  const doctor = await practice.addDoctor();
  const family = await practice.addFamily();
  const { child } = family;
  const seen = (daysAgo, status = 'completed') =>
    practice.addAppointment({ child, doctor, startsAt: Date.now() - daysAgo * DAY, status });
  return {
    doctor,
    family,
    seen,
    today: await seen(0),
    add: (fields, author = doctor) =>
      author.ok.post(`/children/${child.id}/records`, {
        kind: 'visit_note',
        title: 'Ear',
        ...fields,
      }),
    notices: async () => (await family.ok.get('/notices')).items,
  };
}

test('a doctor amends the text, diagnosis and vitals, and each earlier version is kept', async () => {
  const { doctor, family, add } = await newChart();
  const note = await add({
    body: 'Left ear',
    diagnosisCode: 'J06.9',
    vitals: { weightKg: 2, tempC: 38 },
  });
  const path = `/records/${note.id}`;
  assert.equal((await doctor.ok.patch(path, { keptFromFamily: true })).amendedAt, null);

  const changes = {
    body: 'Right ear',
    diagnosisCode: 'H66.90',
    vitals: { weightKg: 20, tempC: '' },
    keptFromFamily: false,
  };
  await doctor.ok.patch(path, changes);
  await doctor.ok.patch(path, changes);
  const amended = await family.ok.get(path);
  assert.deepEqual([amended.body, amended.vitals], ['Right ear', { weightKg: 20 }]);
  assert.match(amended.diagnosisTitle, /Otitis/);
  assert.ok(amended.amendedAt);

  const cleared = await doctor.ok.patch(path, { diagnosisCode: '' });
  assert.deepEqual(
    [cleared.diagnosisTitle, cleared.body, cleared.vitals],
    [null, 'Right ear', { weightKg: 20 }],
  );
  const { items } = await doctor.ok.get(`${path}/versions`);
  assert.deepEqual(
    items.map(({ body, diagnosisCode }) => [body, diagnosisCode]),
    [
      ['Right ear', 'H66.90'],
      ['Left ear', 'J06.9'],
    ],
  );
});

test('a family cannot give its own upload a diagnosis or vitals', async () => {
  const { family, add } = await newChart();
  const { id } = await add({ kind: 'document' }, family);
  for (const changes of [{ diagnosisCode: 'H66.90' }, { vitals: { weightKg: 20 } }]) {
    assert.equal((await family.patch(`/records/${id}`, changes)).status, 403);
  }
});

test('a completed visit is listed until it has a note', async () => {
  const { doctor, seen, today, add } = await newChart();
  const earlier = await seen(3);
  await seen(2, 'no_show');
  await seen(31);
  const due = async () => (await doctor.ok.get('/notes-due')).items.map(({ id }) => id);
  await add({ kind: 'prescription', appointmentId: today.id });
  assert.deepEqual(await due(), [today.id, earlier.id]);
  const note = await add({ appointmentId: earlier.id });
  assert.deepEqual(await due(), [today.id]);
  await add({});
  assert.deepEqual(await due(), []);
  await doctor.ok.delete(`/records/${note.id}`);
  assert.deepEqual(await due(), [earlier.id]);
});

test('a note and its prescription share one notice and one mail, which outlast the withdrawal of either', async () => {
  const { doctor, family, add, notices } = await newChart();
  const note = await add({});
  const prescription = await add({ kind: 'prescription' });
  const shown = async () => (await notices()).map(({ title, path }) => [title, path]);
  assert.deepEqual(await shown(), [
    ['2 new records for Mia Rivera', `/app/records?childId=${family.child.id}`],
  ]);
  const mails = practice.context.db
    .selectFrom('mails')
    .select('key')
    .where('userId', '=', family.id);
  assert.equal((await mails.execute()).length, 1);

  await doctor.ok.delete(`/records/${note.id}`);
  assert.deepEqual(await shown(), [
    ['A new record for Mia Rivera', `/app/records/${prescription.id}`],
  ]);
});

test('a family that has already read the note is told of the prescription', async () => {
  const { family, add, notices } = await newChart();
  await add({});
  await family.ok.delete(`/notices/${(await notices())[0].id}`);
  const { id } = await add({ kind: 'prescription' });
  assert.deepEqual(
    (await notices()).map(({ recordId }) => recordId),
    [id],
  );
});
