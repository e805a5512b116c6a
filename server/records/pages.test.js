import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { KEEP_LOOSE_FILES_MS } from '../files/attachments.js';
import { sweepFiles } from '../files/sweep.js';
import { assertRefused } from '../testing/client.js';
import { upload } from '../testing/files.js';
import { startPractice } from '../testing/practice.js';
import { addThread, deliver, sendFrame } from '../testing/threads.js';

const practice = await startPractice();
after(practice.stop);

const newKeys = (person, length) =>
  Promise.all(Array.from({ length }, async () => (await upload(person)).fileKey));

const save = (person, child, [fileKey, ...moreFileKeys]) =>
  person.ok.post(`/children/${child.id}/records`, {
    kind: 'document',
    title: 'Lab',
    fileKey,
    moreFileKeys,
  });

const keysOf = record => [record, ...record.moreFiles].map(({ fileKey }) => fileKey);

test('an upload keeps its pages in order, until it is deleted', async () => {
  const family = await practice.addFamily();
  const keys = await newKeys(family, 3);
  const record = await save(family, family.child, keys);
  assert.deepEqual(keysOf(record), keys);
  practice.clock.advance(KEEP_LOOSE_FILES_MS + 1);
  await sweepFiles(practice.context);
  await family.ok.get(`/files/${keys[2]}`);
  const zip = (await family.get('/account/export')).body.toString();
  assert.equal(new Set(zip.match(/records\/Lab[ ()\d]*\.jpg/g)).size, 3);

  await family.ok.delete(`/records/${record.id}`);
  practice.clock.advance(KEEP_LOOSE_FILES_MS + 1);
  await sweepFiles(practice.context);
  const files = practice.context.db.selectFrom('files').selectAll().where('key', 'in', keys);
  assert.deepEqual(await files.execute(), []);
});

test("a message's photo is saved once, whoever tries, and again after it is deleted", async () => {
  const { doctor, family, thread } = await addThread(practice);
  const { child } = family;
  await practice.addAppointment({ child, doctor, startsAt: '2027-02-01T15:00Z' });
  const keys = await newKeys(family, 3);
  const socket = await family.connect();
  for (const attachmentKey of keys) await deliver(socket, sendFrame(thread, '', { attachmentKey }));
  const savedKeys = async () =>
    (await doctor.ok.get(`/children/${child.id}/saved-files`)).items.map(({ fileKey }) => fileKey);

  const first = await save(family, child, [keys[0]]);
  for (const person of [family, doctor])
    assert.equal((await save(person, child, [keys[0]])).id, first.id);
  assert.deepEqual(keysOf(await save(doctor, child, keys)), keys.slice(1));
  await family.ok.delete(`/records/${first.id}`);
  assert.deepEqual(await savedKeys(), keys.slice(1));
  assert.deepEqual(keysOf(await save(family, child, keys)), [keys[0]]);
});

test("the main guardian deletes a removed guardian's upload, and nobody else's", async () => {
  const main = await practice.addFamily();
  const { child } = main;
  const [removed, other] = [
    await practice.addSecondGuardian(child),
    await practice.addSecondGuardian(child),
  ];
  const path = `/records/${(await save(removed, child, await newKeys(removed, 1))).id}`;
  assertRefused(await main.delete(path), 403, 'forbidden');
  await main.ok.delete(`/children/${child.id}/guardians/${removed.id}`);
  for (const person of [removed, other]) assertRefused(await person.delete(path), 403, 'forbidden');
  await main.ok.delete(path);
  assertRefused(await main.get(path), 404, 'not_found');
});
