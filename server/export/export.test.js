import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';
import { Readable, Writable } from 'node:stream';
import { after, test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import fc from 'fast-check';
import { pathOfFile } from '../files/disk.js';
import { pdfOf, upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { addThread, deliver, sendFrame, write } from '../testing/threads.js';
import { createNamer } from './names.js';
import { writeZip } from './zip.js';

const practice = await startPractice();
after(practice.stop);

async function exportOf(family) {
  const zip = unzipSync(await family.ok.get('/account/export'));
  const allText = Object.entries(zip).map(([name, bytes]) => name + strFromU8(bytes));
  return { zip, read: name => JSON.parse(strFromU8(zip[name])), allText: allText.join() };
}

async function addDocument(family, title, bytes) {
  const { fileKey } = await upload(family, bytes);
  const record = { kind: 'document', title, fileKey };
  return family.ok.post(`/children/${family.child.id}/records`, record);
}

test('the zip holds the profile, visits, records, messages and their files', async () => {
  const { doctor, family, thread } = await addThread(practice, { child: { fullName: 'José 王' } });
  const { child } = family;
  await practice.addAppointment({ child, doctor, startsAt: '2027-03-02T15:00Z', reason: 'Cough' });
  await family.ok.patch(`/children/${child.id}`, { photoKey: (await upload(family)).fileKey });
  const pdfs = [pdfOf(3_000_000), pdfOf(500)];
  for (const pdf of pdfs) await addDocument(family, '../../Lab: "A"', pdf);
  await doctor.ok.get(`/children/${child.id}/records`);
  const attachmentKey = (await upload(family)).fileKey;
  await deliver(await family.connect(), sendFrame(thread, 'A rash', { attachmentKey }));
  const answers = Array.from({ length: 501 }, (_, n) => `Answer ${n}`);
  await write(doctor, thread, ...answers);

  const { zip, read } = await exportOf(family);
  const folder = 'children/José 王';
  assert.equal(read('account.json').email, family.email);
  assert.ok(zip[read(`${folder}/profile.json`).photo].length > 0);
  assert.equal(read(`${folder}/visits.json`)[0].reason, 'Cough');
  assert.equal(read(`${folder}/chart-openings.json`)[0].doctor.id, doctor.id);
  const stored = read(`${folder}/records.json`).map(({ file }) => Buffer.from(zip[file]));
  assert.deepEqual(stored, pdfs);
  const [question, ...replies] = read(`${folder}/messages/Dr. Amara Okafor.json`);
  assert.deepEqual(
    replies.map(reply => reply.body),
    answers,
  );
  assert.deepEqual(
    Buffer.from(zip[question.picture]),
    await family.ok.get(`/files/${attachmentKey}`),
  );
});

test('the zip holds nothing that the guardian cannot see in the app', async () => {
  const { doctor, family } = await addThread(practice);
  const neighbours = await addThread(practice, { doctor, child: { fullName: 'Hidden Neighbour' } });
  await write(doctor, neighbours.thread, 'Hidden answer');
  await practice.addChild(family, { fullName: 'Hidden Sibling', deletedAt: new Date(Date.now()) });
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-02T15:00Z' });
  const note = { kind: 'visit_note', title: 'Hidden note', body: 'Wrong chart' };
  const { id } = await doctor.ok.post(`/children/${family.child.id}/records`, note);
  await practice.context.db
    .updateTable('records')
    .set({ withdrawnAt: new Date(Date.now()) })
    .where('id', '=', id)
    .execute();

  const { allText } = await exportOf(family);
  assert.match(allText, /Mia Rivera/);
  assert.doesNotMatch(allText, /Hidden|passwordHash|\$2[aby]\$/);
});

test('a file that is missing is named as such, and one that cannot be read fails the download', async t => {
  const family = await practice.addFamily();
  const { fileKey } = await addDocument(family, 'Lost', pdfOf());
  const stored = pathOfFile(practice.context.settings.DATA_DIR, fileKey);
  await rm(stored);
  assert.match((await exportOf(family)).allText, /Lost\.pdf\.missing\.txtThis file is missing/);
  await mkdir(stored);
  const logged = t.mock.method(practice.context.log, 'error', () => {});
  await assert.rejects(family.get('/account/export'));
  assert.equal(logged.mock.callCount(), 1);
});

test('a reader who stalls holds the zip back, and one who leaves ends it', async () => {
  const streams = [];
  function* entries() {
    for (;;) {
      streams.push(Readable.from(Array(100).fill(randomBytes(65536)), { objectMode: false }));
      yield { name: `${streams.length}`, stream: streams.at(-1), compress: false };
    }
  }
  const stalled = new Writable({ write: () => setTimeout(() => stalled.destroy(), 100) });
  await writeZip(entries(), stalled);
  assert.deepEqual(
    streams.map(stream => stream.destroyed),
    [true],
  );
});

test('whatever was typed makes a safe name of its own', () => {
  const awkward = ['..', '.', '../x', 'C:\\x', 'CON', 'nul.txt', 'a', 'A', 'a.', '王'.repeat(120)];
  const titles = fc.oneof(fc.constantFrom(...awkward), fc.string({ unit: 'binary', minLength: 1 }));
  const property = fc.property(fc.array(titles), typed => {
    const nameIn = createNamer();
    const names = typed.map(title => nameIn('folder', title).slice('folder/'.length));
    assert.equal(new Set(names.map(name => name.toLowerCase())).size, typed.length);
    for (const name of names) {
      assert.doesNotMatch(name, /^$|^\.|[. ]$|[/\\:*?"<>|\p{Control}]|^(con|nul)(\.|$)/iu);
      assert.ok(Buffer.byteLength(name) < 250);
    }
  });
  fc.assert(property, { seed: 3, numRuns: 300 });
});
