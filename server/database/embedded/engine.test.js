import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { createFolder } from './create-folder.js';
import { startEngine } from './engine.js';

// A second folder that gets a file's bytes only when they are synced: what a power cut leaves.
function mirrorSyncedFiles(t, folder, disk) {
  fs.cpSync(folder, disk, { recursive: true });
  const { openSync } = fs;
  const paths = new Map();
  t.mock.method(fs, 'openSync', (file, ...rest) => {
    const descriptor = openSync(file, ...rest);
    paths.set(descriptor, file);
    return descriptor;
  });
  t.mock.method(fs, 'fsyncSync', descriptor => {
    const file = paths.get(descriptor);
    if (!fs.existsSync(file) || !fs.statSync(file).isFile()) return;
    fs.cpSync(file, path.join(disk, path.relative(folder, file)));
  });
}

test('a power cut loses no committed row', async t => {
  const root = fs.mkdtempSync(path.join(os.tmpdir(), 'engine-'));
  t.after(() => fs.rmSync(root, { recursive: true }));
  const [folder, disk] = [path.join(root, 'live'), path.join(root, 'disk')];
  await createFolder(folder);
  mirrorSyncedFiles(t, folder, disk);

  const live = await startEngine(folder, assert.fail);
  await live.exec('create table visits (id int)');
  await live.exec('insert into visits values (1)');
  await live.exec('checkpoint');
  await live.exec('insert into visits values (2)');
  await live.exec('begin; insert into visits values (3)');
  t.mock.restoreAll();

  const afterCut = await startEngine(disk, assert.fail);
  const { rows } = await afterCut.query('select id from visits order by id');
  await Promise.all([afterCut.close(), live.close()]);
  assert.deepEqual(rows, [{ id: 1 }, { id: 2 }]);
});
