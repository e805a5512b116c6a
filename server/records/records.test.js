import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { assertRefused } from '../testing/client.js';
import { pdfOf, upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';

const practice = await startPractice();
after(practice.stop);
const note = { kind: 'visit_note', title: 'Ear check' };

async function newChart() {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  const startsAt = '2027-03-01T14:00:00Z';
  const appointment = await practice.addAppointment({ child: family.child, doctor, startsAt });
  return { family, doctor, appointment, chart: `/children/${family.child.id}/records` };
}

async function trailOf(child) {
  const events = practice.context.db.selectFrom('auditEvents').where('childId', '=', child.id);
  return (await events.select('action').orderBy('id').execute()).map(event => event.action);
}

test("a doctor's note reaches the family live, with its diagnosis and vitals", async () => {
  const { family, doctor, appointment, chart } = await newChart();
  const [socket, other] = [await family.connect(), await (await practice.addFamily()).connect()];
  const added = await doctor.ok.post(chart, {
    ...note,
    diagnosisCode: 'h6690',
    diagnosisTitle: 'Something else',
    vitals: { weightKg: '21,4', heightCm: '', tempC: 38.5 },
    appointmentId: appointment.id,
  });
  assert.deepEqual((await socket.next('stale')).keys[0], ['records', family.child.id]);
  const seen = await family.ok.get(`/records/${added.id}`);
  assert.deepEqual(seen, added);
  assert.deepEqual(
    [seen.diagnosisCode, seen.diagnosisTitle, seen.vitals, seen.authorName],
    [
      'H66.90',
      'Otitis media, unspecified, unspecified ear',
      { weightKg: 21.4, tempC: 38.5 },
      doctor.fullName,
    ],
  );
  assert.equal(other.frames.filter(frame => frame.type === 'stale').length, 0);
  assertRefused(await family.delete(`/records/${added.id}`), 403, 'forbidden');
});

test("a note with an unknown code or another child's visit is refused", async () => {
  const [{ doctor, chart }, { appointment }] = [await newChart(), await newChart()];
  const wrong = { diagnosisCode: 'otitis', appointmentId: appointment.id, title: 'x'.repeat(81) };
  for (const [field, value] of Object.entries(wrong)) {
    const reply = await doctor.post(chart, { ...note, [field]: value });
    assert.ok(assertRefused(reply, 400, 'invalid').fields[field]);
  }
  assert.deepEqual((await doctor.ok.get(chart)).items, []);
});

test('a family adds only documents, and only with its own files', async () => {
  const { family, doctor, chart } = await newChart();
  const document = { kind: 'document', title: 'Lab sheet' };
  const refused = [
    note,
    { ...document, diagnosisCode: 'H66.90' },
    { ...document, vitals: { tempC: 37 } },
    { ...document, fileKey: (await upload(doctor)).fileKey },
  ];
  for (const body of refused) assertRefused(await family.post(chart, body), 403, 'forbidden');
  const { fileKey } = await upload(family, pdfOf());
  const added = await family.ok.post(chart, { ...document, fileKey, fileMime: 'text/html' });
  assert.deepEqual([added.fileKey, added.fileMime], [fileKey, 'application/pdf']);
  assertRefused(await doctor.delete(`/records/${added.id}`), 403, 'forbidden');
  await family.ok.delete(`/records/${added.id}`);
  assertRefused(await family.get(`/records/${added.id}`), 404, 'not_found');
});

test('only the family and a doctor with a visit read a chart', async () => {
  const { doctor, chart } = await newChart();
  const { id } = await doctor.ok.post(chart, note);
  for (const add of ['addFamily', 'addDoctor', 'addDesk', 'addAdmin']) {
    const outsider = await practice[add]();
    assertRefused(await outsider.get(chart), 403, 'forbidden');
    assertRefused(await outsider.get(`/records/${id}`), 403, 'forbidden');
    assertRefused(await outsider.delete(`/records/${id}`), 403, 'forbidden');
    assertRefused(await outsider.post(chart, { ...note, kind: 'document' }), 403, 'forbidden');
  }
});

test('a withdrawn entry is hidden and retained, and the trail shows each step', async () => {
  const { family, doctor, chart } = await newChart();
  const { id } = await doctor.ok.post(chart, note);
  await doctor.ok.get(chart);
  await family.ok.get(chart);
  const replies = await Promise.all([1, 2].map(() => doctor.delete(`/records/${id}`)));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [204, 404]);
  assert.deepEqual((await family.ok.get(chart)).items, []);
  const kept = practice.context.db.selectFrom('records').select('title').where('id', '=', id);
  assert.deepEqual(await kept.execute(), [{ title: 'Ear check' }]);
  const trail = ['record.added', 'chart.opened', 'record.withdrawn'];
  assert.deepEqual(await trailOf(family.child), trail);
});

test('a save that is repeated, even at once, makes one record', async () => {
  const { doctor, chart } = await newChart();
  const body = { ...note, clientId: randomUUID() };
  const replies = await Promise.all([1, 2, 3, 4].map(() => doctor.post(chart, body)));
  assert.deepEqual(replies.map(reply => reply.status).sort(), [200, 200, 200, 201]);
  assert.equal(new Set(replies.map(reply => reply.body.id)).size, 1);
  assert.equal((await doctor.ok.get(chart)).items.length, 1);
});

test('a chart is paged newest first, whole or by kind', async () => {
  const { family, doctor, chart } = await newChart();
  for (const title of '1234567') {
    await doctor.ok.post(chart, { kind: title % 2 ? 'vaccination' : 'lab_result', title });
  }
  async function pages(query, cursor) {
    const page = await family.ok.get(`${chart}?${query}${cursor ? `&cursor=${cursor}` : ''}`);
    const titles = page.items.map(record => record.title).join('');
    return page.next ? [titles, ...(await pages(query, page.next))] : [titles];
  }
  assert.deepEqual(await pages('limit=3'), ['765', '432', '1']);
  assert.deepEqual(await pages('limit=2&kind=vaccination'), ['75', '31']);
});

test('a doctor finds their own patients, whatever the case and accents', async () => {
  const { doctor, family } = await newChart();
  const child = await practice.addChild(family, { fullName: 'José Núñez' });
  await practice.addChild(family, { fullName: 'Jose Nunez Junior' });
  await practice.addAppointment({ child, doctor, startsAt: '2027-03-02T14:00:00Z' });
  const names = page => page.items.map(patient => patient.fullName);
  assert.deepEqual(names(await doctor.ok.get('/patients?q=nunez%20JOSE')), ['José Núñez']);
  const first = await doctor.ok.get('/patients?limit=1');
  const second = await doctor.ok.get(`/patients?limit=1&cursor=${first.next}`);
  assert.deepEqual([names(first), names(second)], [['José Núñez'], ['Mia Rivera']]);
  assert.equal(first.items[0].guardianName, 'Pat Rivera');
});

test('names that start as typed come first, and pages miss and repeat nobody', async () => {
  const [family, doctor] = [await practice.addGuardian(), await practice.addDoctor()];
  const inOrder = ['Mara Stone', 'Mark Mars', 'Ada Marsh', 'Omar Reed', 'Zoe Martin'];
  for (const [day, fullName] of [...inOrder, 'Ben Lowe'].toReversed().entries()) {
    const child = await practice.addChild(family, { fullName });
    await practice.addAppointment({ child, doctor, startsAt: `2027-04-1${day}T14:00:00Z` });
  }
  for (const limit of [1, 2, 3, 50]) {
    const names = [];
    let page;
    do {
      const cursor = page ? `&cursor=${page.next}` : '';
      page = await doctor.ok.get(`/patients?q=mar&limit=${limit}${cursor}`);
      names.push(...page.items.map(patient => patient.fullName));
    } while (page.next);
    assert.deepEqual(names, inOrder);
  }
  assert.deepEqual((await doctor.ok.get('/patients?q=%25')).items, []);
});
