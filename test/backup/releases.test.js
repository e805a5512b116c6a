import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import jwt from 'jsonwebtoken';
import { sql } from 'kysely';
import { DAY } from '../../rules/calendar.js';
import { startCluster } from '../../scripts/postgres-cluster.js';
import { endIdleSessions } from '../../server/accounts/sessions.js';
import { loadSigningKey } from '../../server/accounts/signing-key.js';
import { appliedMigrations, MIGRATIONS_FOLDER } from '../../server/database/migrate.js';
import { queryBuilderWithin, withConnection } from '../../server/database/open.js';
import { PASSWORD } from '../../server/testing/people.js';
import { MID_MORNING } from '../../server/testing/queue.js';
import { wholeThread } from '../../server/testing/threads.js';
import { backstage, BOTH_DATABASES, closeAfter, DATABASES } from '../support/databases.js';
import { launch, mustRun } from '../support/server-process.js';
import { snapshotOf } from '../support/snapshot.js';
import { until } from '../support/until.js';
import { emptyRestoreTarget, releasedDataFolder } from './places.js';

// keep-release.js makes these.
const RELEASES = path.join(import.meta.dirname, 'releases');

async function checkFamily({ stranger, as, context }) {
  const guardians = context.db.selectFrom('users').select('email').where('role', '=', 'guardian');
  const { email } = await guardians.where('fullName', '=', 'Pat Rivera').executeTakeFirstOrThrow();
  const parent = as((await stranger.ok.post('/auth/login', { email, password: PASSWORD })).token);
  const itemsAt = async address => (await parent.ok.get(address)).items;

  const appointments = await itemsAt('/appointments');
  assert.equal(appointments.length, 5);
  const checkedIn = appointments.find(({ status }) => status === 'checked_in');
  assert.equal(checkedIn.queue.position, 2);
  const child = (await itemsAt('/children')).find(({ id }) => id === checkedIn.childId);
  assert.deepEqual([child.fullName, child.dateOfBirth], ['Mia Rivera', '2020-04-05']);
  const [record] = await itemsAt(`/children/${child.id}/records`);
  assert.deepEqual([record.occurredOn, record.keptFromFamily], ['2027-03-01', false]);
  assert.equal((await parent.ok.get(`/files/${record.fileKey}`)).toString('hex', 0, 2), 'ffd8');
  const [thread] = await itemsAt('/conversations');
  assert.equal((await wholeThread(parent, thread))[0].body, 'Hello');
}

// PostgreSQL opens only a folder with its own version's layout. This is that of every release so far.
const RELEASED_LAYOUT = { pgControlVersion: 1905, catalogVersionNo: 202610061 };

async function checkLayout({ context }) {
  const layout = sql`select pg_control_version, catalog_version_no from pg_control_system()`;
  assert.deepEqual((await layout.execute(context.db)).rows, [RELEASED_LAYOUT]);
}

async function clusterFor(t, database) {
  const cluster = database === 'PostgreSQL' && (await startCluster());
  if (cluster) closeAfter(t, cluster.stop);
  return cluster;
}

async function hasPendingMigrations({ variables }) {
  const applied = await withConnection(variables, connection =>
    appliedMigrations(queryBuilderWithin(connection)),
  );
  return applied.length < readdirSync(MIGRATIONS_FOLDER).length;
}

async function killInMigration(args, { variables }) {
  const NODE_OPTIONS = `--import=${import.meta.resolve('./die-in-migration.js')}`;
  const launched = launch(args, { ...variables, NODE_OPTIONS });
  const { child } = launched;
  await until('the process ends', () => child.signalCode || child.exitCode !== null);
  assert.equal(child.signalCode, 'SIGKILL', launched.output);
}

for (const release of readdirSync(RELEASES)) {
  const archive = path.join(RELEASES, release);

  for (const { database, options } of BOTH_DATABASES) {
    test(
      `the data behind ${release} opens on ${database}, after a killed upgrade`,
      options,
      async t => {
        const cluster = await clusterFor(t, database);
        const place = await releasedDataFolder(t, archive, cluster);
        const before = await snapshotOf(place);
        if (await hasPendingMigrations(place)) await killInMigration(['serve'], place);
        assert.deepEqual(await snapshotOf(place), before);
        await backstage(
          place,
          async practice => {
            await checkFamily(practice);
            if (!cluster) await checkLayout(practice);
          },
          MID_MORNING,
        );
      },
    );
  }

  for (const { database, options } of DATABASES) {
    test(`the backup ${release} opens on ${database}, after a killed restore`, options, async t => {
      const place = await emptyRestoreTarget(t, await clusterFor(t, database));
      await killInMigration(['restore', archive], place);
      await mustRun(['restore', archive], place.variables);
      await backstage(place, checkFamily, MID_MORNING);
    });
  }
}

test('an upgrade from 2.0.0 signs nobody out, even staff who were idle for a day', async t => {
  const cluster = await clusterFor(t, DATABASES[0].database);
  const place = await releasedDataFolder(t, path.join(RELEASES, '2.0.0.tar.gz'), cluster);
  // A backup holds no token, so each session gets a secret that this test knows.
  const { rows: sessions } = await withConnection(place.variables, ({ query }) =>
    query(`
      update sessions set secret_digest = encode(sha256('known'), 'base64')
      from users where users.id = user_id returning sessions.id as sid, users.id as sub, role`),
  );
  assert.equal(new Set(sessions.map(({ role }) => role)).size, 4);
  const key = await loadSigningKey(place.variables.DATA_DIR);

  async function checkSessions({ as, context }) {
    await endIdleSessions(context);
    for (const claims of sessions) {
      const { ok } = as(jwt.sign({ ...claims, secret: 'known', aud: 'session' }, key));
      assert.equal((await ok.get('/account')).id, claims.sub);
      await ok.get('/clinics');
    }
  }
  await backstage(place, checkSessions, Date.parse(MID_MORNING) + DAY);
});
