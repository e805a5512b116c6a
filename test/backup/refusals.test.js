import assert from 'node:assert/strict';
import fs from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { MANIFEST, readArchive, writeArchive } from '../../server/backup/archive.js';
import { backUp } from '../../server/backup/backup.js';
import { backedUpNames } from '../../server/backup/kept-files.js';
import { restore } from '../../server/backup/restore.js';
import { backstage, storageOn } from '../support/databases.js';
import { setScene } from '../support/scene.js';
import { snapshotOf } from '../support/snapshot.js';
import { emptyRestoreTarget, scratchFolder } from './places.js';

const quietly = () => {};

// A well-formed archive whose entries, a Map, were changed by `change`.
async function rewritten(file, change) {
  const entries = new Map();
  for await (const entry of readArchive(file)) entries.set(entry.header.name, await buffer(entry));
  const manifest = JSON.parse(entries.get(MANIFEST));
  change(entries, manifest);
  entries.set(MANIFEST, JSON.stringify(manifest));
  await writeArchive(`${file}.changed`, async ({ add }) => {
    for (const [name, bytes] of entries) await add(name, bytes);
  });
  return `${file}.changed`;
}

test('backup and restore refuse what would lose or garble data', async t => {
  const storage = await storageOn(t, 'the embedded database');
  await backstage(storage, setScene, '2027-03-01T15:00:00Z');
  const original = await snapshotOf(storage);
  const folder = scratchFolder(t);
  const file = `${folder}/backup`;
  await backUp(storage.variables, file, quietly);
  const place = await emptyRestoreTarget(t);
  const assertNotRestored = async (from, words) => {
    await assert.rejects(restore(place.variables, from, quietly), words);
    assert.deepEqual(await backedUpNames(place.variables.DATA_DIR), []);
  };

  await t.test('a backup over another, into the data folder, or of nothing', async () => {
    const { variables } = storage;
    await assert.rejects(backUp(variables, file, quietly), /exists already/);
    await assert.rejects(backUp(variables, `${variables.DATA_DIR}/b`, quietly), /outside DATA_DIR/);
    await assert.rejects(backUp(place.variables, `${folder}/b`, quietly), /holds no practice/);
  });

  await t.test('a file that is cut off, altered or no backup at all', async () => {
    const bytes = fs.readFileSync(file);
    const middle = bytes.length >> 1;
    const altered = Buffer.from(bytes).fill(bytes[middle] ^ 1, middle, middle + 1);
    for (const damaged of [
      '',
      'Dear Sam',
      bytes.subarray(0, middle),
      bytes.subarray(0, -1),
      altered,
    ]) {
      fs.writeFileSync(`${folder}/damaged`, damaged);
      await assertNotRestored(`${folder}/damaged`, /not a whole backup/);
    }
  });

  await t.test("a newer version's backup", async () => {
    await assertNotRestored(
      await rewritten(file, (_, manifest) => manifest.migrations.push('999-future')),
      /newer version/,
    );
    await assertNotRestored(
      await rewritten(file, (_, manifest) => (manifest.format += 1)),
      /newer version/,
    );
  });

  await t.test('an entry that points out of the data folder, or into the database', async () => {
    for (const name of ['files/../escaped', 'files/database/PG_VERSION']) {
      await assertNotRestored(
        await rewritten(file, entries => entries.set(name, 'x')),
        /stray entry/,
      );
    }
  });

  await t.test('missing rows, after which the same place still takes a good backup', async () => {
    await assertNotRestored(
      await rewritten(file, entries => entries.delete('tables/messages/1.json')),
      /rows of messages/,
    );
    await restore(place.variables, file, quietly);
    assert.deepEqual(await snapshotOf(place), original);
  });

  await t.test('a restore over files, or over a database', async () => {
    await assert.rejects(restore(storage.variables, file, quietly), /never overwrites/);
    assert.deepEqual(await snapshotOf(storage), original);
    const { variables } = await storageOn(t, 'the embedded database');
    await assert.rejects(restore(variables, file, quietly), /already has tables/);
  });
});
