import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import { test } from 'node:test';
import sharp from 'sharp';
import { assertRefused } from '../../server/testing/client.js';
import { formWith, pdfOf } from '../../server/testing/files.js';
import { checkLedger } from '../support/check-ledger.js';
import { backstage, closeAfter, DATABASES, storageOn } from '../support/databases.js';
import { runCommand, startProcess } from '../support/server-process.js';
import { until } from '../support/until.js';
import { addBusyFamilies, newLedger, startWorkload } from '../support/workload.js';

const inPrivateMounts = (megabytes, then) => [
  '--map-root-user',
  '--mount',
  'sh',
  '-c',
  `mount -t tmpfs -o size=${megabytes}m,nr_inodes=5000,mode=700 none "$0" && ${then}`,
];
const canMount = spawnSync('unshare', [...inPrivateMounts(1, 'true'), os.tmpdir()]).status === 0;
const needsMounts = { skip: !canMount && 'needs Linux with user namespaces, for a small disk' };

// A small disk in memory, which lasts as long as the process that mounted it.
async function smallDisk(t, megabytes) {
  const mountPoint = fs.mkdtempSync(`${os.tmpdir()}/disk-`);
  const holder = spawn('unshare', [...inPrivateMounts(megabytes, 'echo && cat'), mountPoint]);
  closeAfter(t, async () => {
    holder.stdin.end();
    await once(holder, 'exit');
    fs.rmdirSync(mountPoint);
  });
  await once(holder.stdout, 'data');
  const folder = `/proc/${holder.pid}/root${mountPoint}`;
  const filler = `${folder}/filler`;
  return {
    folder,
    fill() {
      assert.throws(() => {
        for (;;) fs.appendFileSync(filler, Buffer.alloc(2 ** 20));
      }, /ENOSPC/);
    },
    // On ext4 a full disk has no room for a folder. Here that takes using up the inodes.
    useUpInodes() {
      assert.throws(() => {
        for (let number = 0; ; number++) fs.mkdirSync(`${folder}/${number}`);
      }, /ENOSPC/);
    },
    leave: bytes => fs.truncateSync(filler, fs.statSync(filler).size - bytes),
    free: () => fs.rmSync(filler),
  };
}

for (const { database, options } of DATABASES) {
  const needs = canMount ? options : needsMounts;
  test(`a full disk is a clear refusal and harms nothing, on ${database}`, needs, async t => {
    const first = await storageOn(t, database);
    const families = await backstage(first, addBusyFamilies);
    const disk = await smallDisk(t, 160);
    const storage = { variables: { ...first.variables, DATA_DIR: `${disk.folder}/data` } };
    spawnSync('cp', ['-a', first.variables.DATA_DIR, storage.variables.DATA_DIR]);
    const server = await startProcess(storage.variables);
    closeAfter(t, server.stop);
    assert.ok((await server.as().ok.get('/health')).problems.includes('disk'));
    const ledger = newLedger();
    const workload = startWorkload(server.url, families, ledger);
    closeAfter(t, workload.stop);
    await workload.progress();

    disk.fill();
    const reply = await server.as(families[0].family).post('/files', formWith(pdfOf(2 ** 21)));
    assert.match(assertRefused(reply, 503, 'unavailable').message, /run out of space/);
    await until('the families meet it', () => ledger.refusals.length > 300);
    disk.free();
    await workload.progress();

    await workload.stop();
    assert.deepEqual(new Set(ledger.refusals.map(({ code }) => code)), new Set(['unavailable']));
    assert.ok(server.logLines().some(({ msg }) => msg === 'the disk is full'));
    assert.equal(await server.stop(), 0);
    await backstage(storage, practice => checkLedger(practice, ledger), Date.now());
  });
}

test('an upload is refused alike at whichever step the disk runs out', needsMounts, async t => {
  const storage = await storageOn(t, 'the embedded database');
  const family = await backstage(storage, practice => practice.addFamily());
  const disk = await smallDisk(t, 8);
  fs.rmSync(`${storage.variables.DATA_DIR}/incoming`, { recursive: true, force: true });
  fs.symlinkSync(disk.folder, `${storage.variables.DATA_DIR}/incoming`);
  const server = await startProcess(storage.variables);
  closeAfter(t, server.stop);
  async function assertNoSpaceFor(bytes) {
    const reply = await server.as(family).post('/files', formWith(bytes));
    assert.match(assertRefused(reply, 503, 'unavailable').message, /run out of space/);
  }

  // The upload fits and its stored form does not, in the server and in the child process.
  for (const side of [600, 1200]) {
    const noise = { type: 'gaussian', mean: 128, sigma: 30 };
    const picture = () => sharp({ create: { width: side, height: side, channels: 3, noise } });
    for (const bytes of [await picture().jpeg().toBuffer(), await picture().png().toBuffer()]) {
      disk.fill();
      disk.leave(bytes.length + 16_384);
      await assertNoSpaceFor(bytes);
    }
  }
  disk.useUpInodes();
  await assertNoSpaceFor(pdfOf());
});

test('a backup that does not fit says so and leaves nothing behind', needsMounts, async t => {
  const storage = await storageOn(t, 'the embedded database');
  await backstage(storage, addBusyFamilies);
  const { folder } = await smallDisk(t, 1);
  const { status, output } = await runCommand(['backup', `${folder}/backup`], storage.variables);
  assert.equal(status, 1);
  assert.match(output, /no space left/);
  assert.deepEqual(fs.readdirSync(folder), []);
});
