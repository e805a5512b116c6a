import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { startCluster } from '../../scripts/postgres-cluster.js';
import { prepareDataFolder } from '../../server/data-folder.js';
import { appliedMigrations, migrate, MIGRATIONS_FOLDER } from '../../server/database/migrate.js';
import { queryBuilderWithin, withConnection } from '../../server/database/open.js';
import { closeAfter, needsPostgres } from '../support/databases.js';
import { mustRun } from '../support/server-process.js';
import { emptyRestoreTarget, scratchFolder } from './places.js';

test('a backup of an older schema is restored, then migrated', needsPostgres, async t => {
  const cluster = await startCluster();
  closeAfter(t, cluster.stop);
  const [old, renewed] = [
    await emptyRestoreTarget(t, cluster),
    await emptyRestoreTarget(t, cluster),
  ];
  const all = readdirSync(MIGRATIONS_FOLDER).map(name => name.replace('.sql', ''));
  const within = ({ variables }, work) =>
    withConnection(variables, connection => work(queryBuilderWithin(connection)));
  await prepareDataFolder(old.variables.DATA_DIR);
  writeFileSync(`${old.variables.DATA_DIR}/signing.key`, 'key');
  await within(old, async db => {
    await migrate(db, { only: all.slice(0, 1) });
    await db.insertInto('clinics').values({ name: 'Riverside', timezone: 'UTC' }).execute();
  });

  const file = `${scratchFolder(t)}/backup`;
  await mustRun(['backup', file], old.variables);
  await mustRun(['restore', file], renewed.variables);

  assert.deepEqual(await within(old, appliedMigrations), all.slice(0, 1));
  assert.deepEqual(await within(renewed, appliedMigrations), all);
  const clinics = await within(renewed, db => db.selectFrom('clinics').select('name').execute());
  assert.deepEqual(clinics, [{ name: 'Riverside' }]);
});
