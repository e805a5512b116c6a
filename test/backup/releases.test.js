import assert from 'node:assert/strict';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { startCluster } from '../../scripts/postgres-cluster.js';
import { PASSWORD } from '../../server/testing/people.js';
import { MID_MORNING } from '../../server/testing/queue.js';
import { wholeThread } from '../../server/testing/threads.js';
import { backstage, closeAfter, DATABASES } from '../support/databases.js';
import { mustRun } from '../support/server-process.js';
import { emptyRestoreTarget, releasedDataFolder } from './places.js';

// keep-release.js makes these.
const RELEASES = path.join(import.meta.dirname, 'releases');

async function checkFamily({ stranger, as, context }) {
  const guardians = context.db.selectFrom('users').select('email').where('role', '=', 'guardian');
  const { email } = await guardians.executeTakeFirstOrThrow();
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

for (const release of readdirSync(RELEASES)) {
  test(`the data folder behind ${release} opens`, async t => {
    const place = await releasedDataFolder(t, path.join(RELEASES, release));
    await backstage(
      place,
      async practice => {
        await checkFamily(practice);
        const layout = sql`select pg_control_version, catalog_version_no from pg_control_system()`;
        assert.deepEqual((await layout.execute(practice.context.db)).rows, [RELEASED_LAYOUT]);
      },
      MID_MORNING,
    );
  });

  for (const { database, options } of DATABASES) {
    test(`the backup ${release} opens on ${database}`, options, async t => {
      const cluster = database === 'PostgreSQL' && (await startCluster());
      if (cluster) closeAfter(t, cluster.stop);
      const place = await emptyRestoreTarget(t, cluster);
      await mustRun(['restore', path.join(RELEASES, release)], place.variables);
      await backstage(place, checkFamily, MID_MORNING);
    });
  }
}
