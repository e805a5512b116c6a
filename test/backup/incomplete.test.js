import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { withScratchFolder } from '../../server/backup/scratch-folder.js';
import { pathOfFile, pathOfThumbnail } from '../../server/files/disk.js';
import { assertRefused } from '../../server/testing/client.js';
import { pdfOf, upload } from '../../server/testing/files.js';
import { PASSWORD } from '../../server/testing/people.js';
import { backstage, closeAfter, storageOn } from '../support/databases.js';
import { launch, mustRun, runCommand, startProcess } from '../support/server-process.js';
import { until } from '../support/until.js';
import { emptyRestoreTarget, scratchFolder } from './places.js';

async function addUploads(practice) {
  const family = await practice.addFamily();
  const add = async bytes => {
    const { fileKey } = await upload(family, bytes);
    const document = { kind: 'document', title: 'Letter', fileKey };
    await family.ok.post(`/children/${family.child.id}/records`, document);
    return fileKey;
  };
  const [whole, lost, cutShort] = [await add(pdfOf()), await add(pdfOf()), await add(pdfOf())];
  return { family, whole, lost, cutShort, photo: await add() };
}

test('backups that meet trouble', async t => {
  const storage = await storageOn(t, 'the embedded database');
  const { variables } = storage;
  const { family, whole, lost, cutShort, photo } = await backstage(storage, addUploads);

  await t.test(
    "a killed backup's folder is removed by the next, and a running one's is not",
    async () => {
      const folder = scratchFolder(t);
      const killed = launch(['backup', `${folder}/monday`], variables);
      await until('it has begun to copy', () =>
        fs.readdirSync(folder).some(name => fs.existsSync(`${folder}/${name}/work/database`)),
      );
      killed.child.kill('SIGKILL');
      await killed.exited;
      assert.match(fs.readdirSync(folder).join(), /^monday\.unfinished-/);
      await withScratchFolder(`${folder}/running`, async running => {
        await mustRun(['backup', `${folder}/tuesday`], variables);
        assert.ok(fs.existsSync(running));
      });
      assert.deepEqual(fs.readdirSync(folder), ['tuesday']);
    },
  );

  await t.test('with uploads missing, the rest is kept, they are named and it fails', async () => {
    fs.rmSync(pathOfFile(variables.DATA_DIR, lost));
    fs.truncateSync(pathOfFile(variables.DATA_DIR, cutShort), 10);
    fs.rmSync(pathOfThumbnail(variables.DATA_DIR, photo));
    const file = `${scratchFolder(t)}/backup`;
    const { status, output } = await runCommand(['backup', file], variables);
    assert.equal(status, 1);
    const named = output.match(/(?<=^ {2}files\/..\/).*/gm);
    assert.deepEqual(named.sort(), [lost, cutShort, `${photo}.thumb`].sort());

    const restored = await emptyRestoreTarget(t);
    await mustRun(['restore', file], restored.variables);
    const server = await startProcess(restored.variables);
    closeAfter(t, server.stop);
    const parent = server.as(
      await server.as().ok.post('/auth/login', { email: family.email, password: PASSWORD }),
    );
    assert.ok((await parent.ok.get(`/files/${whole}`)).equals(pdfOf()));
    const refusal = assertRefused(await parent.get(`/files/${lost}`), 404, 'not_found');
    assert.match(refusal.message, /missing from the clinic's server/);
  });

  await t.test("with the uploads' disk not mounted, the rows are still kept", async () => {
    fs.rmSync(`${variables.DATA_DIR}/files`, { recursive: true });
    const file = `${scratchFolder(t)}/backup`;
    const { status, output } = await runCommand(['backup', file], variables);
    assert.deepEqual([status, output.includes(whole), fs.existsSync(file)], [1, true, true]);
  });
});
