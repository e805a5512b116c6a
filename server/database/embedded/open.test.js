import assert from 'node:assert/strict';
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { openEmbedded } from './open.js';

const log = { warn() {}, error() {} };
const root = fs.mkdtempSync(path.join(os.tmpdir(), 'embedded-'));
after(() => fs.rmSync(root, { recursive: true }));

function openInAnotherProcess(folder, work = '') {
  const program = `
    import { openEmbedded } from ${JSON.stringify(import.meta.resolve('./open.js'))};
    const database = await openEmbedded({ folder: ${JSON.stringify(folder)}, log: console });
    ${work}`;
  return spawn(process.execPath, ['--input-type=module', '-e', program]);
}

async function kill(child) {
  child.kill('SIGKILL');
  await once(child, 'exit');
}

describe('an open embedded database', () => {
  const folder = path.join(root, 'open');
  let database;
  const first = async (text, values) => (await database.query(text, values)).rows[0];

  before(async () => {
    database = await openEmbedded({ folder, log });
    await database.query('create table visits (id int primary key, note text)');
  });
  after(() => database.end());

  test('takes and gives values as pg does', async () => {
    const given = {
      day: '2020-04-05',
      at: new Date('2027-11-01T13:00:00.123Z'),
      count: 9007199254740991,
      weight: 12.35,
      names: ['José "J"', null],
      bytes: Buffer.from([0, 255]),
    };
    const row = await first(
      `select $1::date as day, $2::timestamptz as at, $3::int8 as count, $4::numeric as weight,
        $5::text[] as names, $6::bytea as bytes, $7::jsonb as vitals, current_setting('timezone')`,
      [...Object.values(given), '{"tempC":37.5}'],
    );
    assert.deepEqual(row, { ...given, vitals: { tempC: 37.5 }, current_setting: 'UTC' });
  });

  test('names the constraint that refused a row', async () => {
    await assert.rejects(database.query('insert into visits values ($1), ($1)', [1]), {
      code: '23505',
      constraint: 'visits_pkey',
      severity: 'ERROR',
    });
  });

  test('keeps other queries out of an open transaction', async () => {
    const holder = await database.connect();
    await holder.query('begin; insert into visits values (2)');
    const outsider = first('select count(*) from visits where id = 2');
    await holder.query('select 1');
    await holder.query('rollback');
    holder.release();
    assert.deepEqual(await outsider, { count: 0 });
  });

  test('leaves the event loop free during a slow query', async () => {
    const slow = first('select count(*) from generate_series(1, 2000000)');
    assert.equal(await Promise.race([slow, sleep(1, 'timer')]), 'timer');
    await slow;
  });

  test('refuses a second process', async () => {
    const second = openInAnotherProcess(folder);
    const said = (await second.stderr.toArray()).join('');
    assert.match(said, /Another process is using the database in/);
  });

  test('stays the same size while rows are rewritten', async () => {
    await database.query(
      'create table places as select 0 as turn, repeat(md5(n::text), 30) note from generate_series(1, 100) n',
    );
    const sizes = [];
    for (let round = 0; round < 3; round += 1) {
      for (let use = 0; use < 5000; use += 1) {
        await database.query(use % 50 ? 'select 1' : 'update places set turn = turn + 1');
      }
      sizes.push((await first(`select pg_table_size('places') as bytes`)).bytes);
    }
    assert.ok(sizes[2] < sizes[0] * 1.5, `grew: ${sizes}`);
    const { bytes } = await first(
      'select pg_current_wal_lsn() - redo_lsn as bytes from pg_control_checkpoint()',
    );
    assert.ok(bytes < sizes[0] * 2, `${bytes} bytes of log since the last checkpoint`);
  });

  test('comes back by itself after the engine crashes', async () => {
    await database.query(`insert into visits values (3, 'kept')`);
    await assert.rejects(database.query('select $1::jsonb', ['['.repeat(100_000)]));
    assert.deepEqual(await first('select note from visits where id = 3'), { note: 'kept' });
  });

  const skip = spawnSync('prlimit').error && 'needs prlimit, from util-linux';
  test('refuses a write that does not fit the disk, then recovers', { skip }, async () => {
    const limitFiles = size => spawnSync('prlimit', [`--pid=${process.pid}`, `--fsize=${size}:`]);
    await database.query(`insert into visits values (4, 'kept')`);
    limitFiles(0);
    const refusal = await database.query('insert into visits values (5)').catch(error => error);
    limitFiles('unlimited');
    assert.equal(refusal.cause.severity, 'PANIC');
    const { rows } = await database.query('select id from visits where id in (4, 5)');
    assert.deepEqual(rows, [{ id: 4 }]);
  });
});

test('a folder opens after a kill during its first start, and after a kill in use', async () => {
  const folder = path.join(root, 'killed');
  const starting = openInAnotherProcess(folder);
  while (!fs.existsSync(path.join(`${folder}.new`, 'base'))) await sleep(2);
  await kill(starting);

  const working = openInAnotherProcess(
    folder,
    `await database.query('create table visits as select 1 as id'); console.log('stored');`,
  );
  await once(working.stdout, 'data');
  await kill(working);

  const database = await openEmbedded({ folder, log });
  const { rows } = await database.query('select id from visits');
  await database.end();
  assert.deepEqual(rows, [{ id: 1 }]);
});
