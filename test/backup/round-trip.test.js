import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startCluster } from '../../scripts/postgres-cluster.js';
import { MID_MORNING } from '../../server/testing/queue.js';
import { checkLedger } from '../support/check-ledger.js';
import {
  backstage,
  closeAfter,
  DATABASES,
  needsPostgres,
  storageOn,
} from '../support/databases.js';
import { mustRun, startProcess } from '../support/server-process.js';
import { snapshotOf } from '../support/snapshot.js';
import { addBusyFamilies, newLedger, startWorkload } from '../support/workload.js';
import { setFullScene } from './full-scene.js';
import { emptyRestoreTarget, scratchFolder } from './places.js';

async function addAwkwardData(practice) {
  const { people } = await setFullScene(practice);
  await practice.addChild(people.guardian, {
    fullName: 'José "J" \\N\t語😀',
    allergies: ['NULL', '{a,b}', ''],
  });
  await sql`
    insert into audit_events (at, action, detail)
    select '2027-03-01 10:00:00.123456Z', 'test', (array['null', null, '{"n": 1.10}'])[n % 3 + 1]::jsonb
    from generate_series(1, 4500) n`.execute(practice.context.db);
  return people.guardian;
}

test('embedded to PostgreSQL and back gives the same rows and bytes', needsPostgres, async t => {
  const folder = scratchFolder(t);
  const cluster = await startCluster();
  closeAfter(t, cluster.stop);
  const first = await storageOn(t, 'the embedded database');
  const family = await backstage(first, addAwkwardData, MID_MORNING);
  const original = await snapshotOf(first);
  assert.equal(Object.keys(original.files).length, 5);

  const [onPostgres, embeddedAgain] = [
    await emptyRestoreTarget(t, cluster),
    await emptyRestoreTarget(t),
  ];
  for (const [from, file, to] of [
    [first, `${folder}/first`, onPostgres],
    [onPostgres, `${folder}/second`, embeddedAgain],
  ]) {
    assert.match(await mustRun(['backup', file], from.variables), /Database: \d+%[^]*Wrote/);
    assert.equal(statSync(file).mode & 0o777, 0o600);
    await mustRun(['restore', file], to.variables);
    assert.deepEqual(await snapshotOf(to), original);
  }

  // Nobody is signed out, and numbering carries on where it stopped.
  for (const place of [onPostgres, embeddedAgain]) {
    await backstage(place, practice =>
      practice
        .as(family.token)
        .ok.post('/children', { fullName: 'Wulan', dateOfBirth: '2024-02-29', sex: 'f' }),
    );
  }
});

for (const { database, options } of DATABASES) {
  test(`a backup of a busy server is whole, on ${database}`, options, async t => {
    const storage = await storageOn(t, database);
    const families = await backstage(storage, addBusyFamilies);
    const server = await startProcess(storage.variables);
    closeAfter(t, server.stop);
    const ledger = newLedger();
    const workload = startWorkload(server.url, families, ledger);
    closeAfter(t, workload.stop);
    await workload.progress();

    const savedBefore = Object.fromEntries(
      Object.entries(ledger).map(([kind, all]) => [kind, [...all]]),
    );
    const file = `${scratchFolder(t)}/backup`;
    await mustRun(['backup', file], storage.variables);
    await workload.stop();
    assert.ok(ledger.booked.length > savedBefore.booked.length);
    assert.deepEqual(ledger.refusals, []);

    const place = await emptyRestoreTarget(t, storage.cluster);
    await mustRun(['restore', file], place.variables);
    await backstage(place, practice => checkLedger(practice, savedBefore), Date.now());
  });
}
