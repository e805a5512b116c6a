import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../rules/calendar.js';
import { upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { attachFile, KEEP_LOOSE_FILES_MS } from './attachments.js';
import { newUploadFolder, pathOfFile, pathOfThumbnail } from './disk.js';
import { sweepFiles } from './sweep.js';

const practice = await startPractice();
after(practice.stop);
const { db, settings } = practice.context;
const otherClinic = await practice.addClinic();
const outsiders = {
  desk: await practice.addDesk(),
  otherDesk: await practice.addDesk({ clinic: otherClinic }),
  otherDoctor: await practice.addDoctor(),
  otherFamily: await practice.addFamily(),
  admin: await practice.addAdmin(),
};

async function newUpload() {
  const [family, doctor] = [await practice.addFamily(), await practice.addDoctor()];
  await practice.addAppointment({ child: family.child, doctor, startsAt: '2027-03-01T14:00:00Z' });
  const { fileKey } = await upload(family);
  const statusFor = async (person, query = '') =>
    (await person.get(`/files/${fileKey}${query}`)).status;
  async function readers() {
    const names = [];
    for (const [name, person] of Object.entries({ family, doctor, ...outsiders })) {
      const status = await statusFor(person);
      assert.equal(await statusFor(person, '?size=thumb'), status);
      if (status === 200) names.push(name);
      else assert.equal(status, 403, name);
    }
    return names;
  }
  return { family, doctor, fileKey, readers, statusFor };
}

const addRecord = (author, child, fileKey) =>
  author.ok.post(`/children/${child.id}/records`, { kind: 'document', title: 'Scan', fileKey });

async function sendImage(family, party, attachmentKey) {
  const thread = await family.ok.post('/conversations', { childId: family.child.id, ...party });
  const socket = await family.connect();
  const message = { clientId: randomUUID(), conversationId: thread.id, body: '', attachmentKey };
  socket.send({ type: 'message.send', ...message });
  await socket.next('message.new');
}

const changeChild = (child, columns) =>
  db.updateTable('children').set(columns).where('id', '=', child.id).execute();

const onDisk = key =>
  [pathOfFile, pathOfThumbnail].some(pathOf => existsSync(pathOf(settings.DATA_DIR, key)));

async function sweepAfter(ms) {
  practice.clock.advance(ms);
  await Promise.all([sweepFiles(practice.context), sweepFiles(practice.context)]);
}

test("a file is its uploader's, then its record's, and gone with the record", async () => {
  const { family, fileKey, readers, statusFor } = await newUpload();
  assert.deepEqual(await readers(), ['family']);
  const { id } = await addRecord(family, family.child, fileKey);
  assert.deepEqual(await readers(), ['family', 'doctor']);
  await family.ok.delete(`/records/${id}`);
  assert.equal(await statusFor(family), 404);
});

test("a thread's image is for the two sides of that thread", async () => {
  const toDoctor = await newUpload();
  await sendImage(toDoctor.family, { doctorId: toDoctor.doctor.id }, toDoctor.fileKey);
  assert.deepEqual(await toDoctor.readers(), ['family', 'doctor']);
  const toDesk = await newUpload();
  await sendImage(toDesk.family, { clinicId: outsiders.desk.clinicId }, toDesk.fileKey);
  assert.deepEqual(await toDesk.readers(), ['family', 'desk']);
});

test("a child's photo follows the profile, and is gone with the child", async () => {
  const { family, doctor, fileKey, readers, statusFor } = await newUpload();
  await attachFile(db, family, fileKey);
  await changeChild(family.child, { photoKey: fileKey });
  assert.deepEqual(await readers(), ['family', 'doctor']);
  await changeChild(family.child, { deletedAt: new Date(Date.now()) });
  assert.deepEqual([await statusFor(family), await statusFor(doctor)], [404, 404]);
});

test('the sweep takes what nothing holds, late, and gives the room back', async () => {
  const { family, doctor, fileKey: loose } = await newUpload();
  const [held, deleted] = [await upload(family), await upload(family)];
  const withdrawn = await upload(doctor);
  for (const [author, { fileKey }] of [
    [family, held],
    [family, deleted],
    [doctor, withdrawn],
  ]) {
    const { id } = await addRecord(author, family.child, fileKey);
    await author.ok.delete(`/records/${id}`);
  }
  await sendImage(family, { doctorId: doctor.id }, held.fileKey);
  assert.equal((await doctor.get(`/files/${withdrawn.fileKey}`)).status, 404);
  const keys = [loose, held.fileKey, deleted.fileKey, withdrawn.fileKey];
  await sweepAfter(2 * DAY);
  assert.deepEqual(keys.map(onDisk), [true, true, true, true]);
  await sweepAfter(KEEP_LOOSE_FILES_MS);
  assert.deepEqual(keys.map(onDisk), [false, true, false, true]);
  const usage = db.selectFrom('fileUsage').select('bytes').where('uploaderId', '=', family.id);
  assert.deepEqual(await usage.execute(), [{ bytes: held.size }]);
});

test('the sweep clears what a crash left of an upload, and keeps a file that has its row', async () => {
  const { fileKey: registered } = await newUpload();
  const orphan = randomUUID();
  const folders = await Promise.all(
    [registered, orphan].map(key => newUploadFolder(settings.DATA_DIR, key)),
  );
  await mkdir(path.dirname(pathOfFile(settings.DATA_DIR, orphan)), { recursive: true });
  await writeFile(pathOfFile(settings.DATA_DIR, orphan), 'bytes');
  await sweepAfter(0);
  assert.deepEqual(folders.map(existsSync), [true, true]);
  await sweepAfter(2 * HOUR);
  assert.deepEqual(folders.map(existsSync), [false, false]);
  assert.deepEqual([registered, orphan].map(onDisk), [true, false]);
});

test('a doctor who is given another role no longer opens the files of former patients', async () => {
  for (const role of ['staff', 'guardian']) {
    const { family, doctor, fileKey } = await newUpload();
    await addRecord(family, family.child, fileKey);
    await db.updateTable('users').set({ role }).where('id', '=', doctor.id).execute();
    assert.equal((await doctor.get(`/files/${fileKey}`)).status, 403, role);
  }
});
