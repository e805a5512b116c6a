import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { freePort } from '../scripts/postgres-cluster.js';
import { withConnection } from '../server/database/open.js';
import { MID_MORNING } from '../server/testing/queue.js';
import { scratchFolder } from './backup/places.js';
import { backstage, closeAfter, DATABASES, needsPostgres, storageOn } from './support/databases.js';
import { setScene } from './support/scene.js';
import { mustRun, runCommand, startProcess } from './support/server-process.js';

async function assertFails(args, variables, words, expectedStatus = 1) {
  const { status, output } = await runCommand(args, variables);
  assert.match(output, words);
  assert.doesNotMatch(output, /^\s+at /m, 'A stack trace is no explanation.');
  assert.equal(status, expectedStatus);
  return output;
}

test('--help lists the commands, and a wrong call shows the right one', async () => {
  const help = await mustRun(['--help']);
  for (const usage of ['serve', 'demo', 'backup FILE', 'restore FILE', 'import-diagnoses FILE']) {
    assert.ok(help.includes(`  ${usage} `), usage);
  }
  await assertFails(['sevre'], {}, /no command "sevre"[^]*serve/, 2);
  await assertFails(['backup'], {}, /Usage: pediatric-telemedicine backup FILE/, 2);
});

test('a start with a wrong setting names it', async t => {
  const { variables } = await storageOn(t, 'the embedded database');
  const taken = net.createServer().listen(0, '127.0.0.1');
  await once(taken, 'listening');
  closeAfter(t, () => taken.close());
  const nowhere = `postgres://clinic:secret-word@127.0.0.1:${await freePort()}/clinic`;
  for (const [wrong, words] of [
    [{ PORT: 'eighty' }, /^PORT: Give a number/m],
    [{ PORT: String(taken.address().port) }, /^PORT: \d+ is in use/m],
    [{ DATA_DIR: path.join(import.meta.filename, 'data') }, /^DATA_DIR: /m],
    [{ DATABASE_URL: nowhere, DATA_DIR: scratchFolder(t) }, /^DATABASE_URL: .*ECONNREFUSED/m],
    [{ ADMIN_EMAIL: 'alex@example.org' }, /^ADMIN_PASSWORD: Set it too/m],
    [{ TRUST_PROXY: '0.0.0.0/0', PHONE_REGION: 'USA' }, /^TRUST_PROXY: [^]*^PHONE_REGION: /m],
  ]) {
    assert.doesNotMatch(await assertFails(['serve'], { ...variables, ...wrong }, words), /secret/);
  }
});

test('a lost or stray setting begins no second practice', needsPostgres, async t => {
  const storage = await storageOn(t, 'PostgreSQL');
  const embedded = await storageOn(t, 'the embedded database');
  for (const place of [storage, embedded]) await backstage(place, setScene, MID_MORNING);
  const { DATA_DIR, DATABASE_URL } = storage.variables;
  const elsewhere = scratchFolder(t);
  for (const args of [['serve'], ['backup', `${elsewhere}/b`], ['reset-admin', 'a@example.org']]) {
    await assertFails(args, { DATA_DIR }, /^DATABASE_URL: Set it/);
    await assertFails(args, { ...embedded.variables, DATABASE_URL }, /^DATABASE_URL: It is set/);
    await assertFails(args, { DATA_DIR: elsewhere, DATABASE_URL }, /^DATA_DIR: /);
  }
  assert.ok(!fs.existsSync(`${DATA_DIR}/database`));
  assert.deepEqual(fs.readdirSync(elsewhere), []);
});

test('the data folder is private, and a second server on it is refused', async t => {
  const { variables } = await storageOn(t, 'the embedded database');
  fs.chmodSync(variables.DATA_DIR, 0o755);
  const server = await startProcess(variables);
  closeAfter(t, server.stop);
  assert.equal(fs.statSync(variables.DATA_DIR).mode & 0o777, 0o700);
  await assertFails(['serve'], variables, /^Another process is using the database in /);
  await server.as().ok.get('/health');
});

for (const { database, options } of DATABASES) {
  test(`a newer version's data is refused untouched, on ${database}`, options, async t => {
    const storage = await storageOn(t, database);
    await backstage(storage, practice => practice.addFamily());
    const ask = text => withConnection(storage.variables, ({ query }) => query(text));
    // With a migration of ours pending, there is something that a careless start would change.
    await ask(`update kysely_migration set name = '999-future' where name like '002-%'`);
    const state = 'select * from kysely_migration, (select count(*) from pg_class) n order by name';
    const before = (await ask(state)).rows;
    await assertFails(['serve'], storage.variables, /newer version .*999-future/);
    assert.deepEqual((await ask(state)).rows, before);
  });
}
