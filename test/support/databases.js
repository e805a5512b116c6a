import { findPostgres, startCluster } from '../../scripts/postgres-cluster.js';
import { startPractice } from '../../server/testing/practice.js';
import { newStorage } from '../../server/testing/storage.js';

export const needsPostgres = { skip: !findPostgres() && 'install PostgreSQL 15 or newer' };

const embedded = { database: 'the embedded database', options: {} };
const postgres = { database: 'PostgreSQL', options: needsPostgres };

export const BOTH_DATABASES = [embedded, postgres];

// A plain `npm test` takes the quicker one, and leaves the other to `npm test all`.
export const DATABASES = process.env.TEST_ONE_OF_EACH
  ? [findPostgres() ? postgres : embedded]
  : BOTH_DATABASES;

// node:test runs a test's `after` hooks first to last, and things must close last to first.
const closersOf = new WeakMap();
export function closeAfter(t, close) {
  if (!closersOf.has(t)) {
    closersOf.set(t, []);
    t.after(async () => {
      for (const closer of closersOf.get(t).reverse()) await closer();
    });
  }
  closersOf.get(t).push(close);
}

// Empty storage for one test. On PostgreSQL it has a `cluster` of its own.
export async function storageOn(t, database) {
  const cluster = database === 'PostgreSQL' ? await startCluster() : null;
  if (cluster) closeAfter(t, cluster.stop);
  const storage = await newStorage(cluster?.url ?? null);
  closeAfter(t, storage.remove);
  return { ...storage, cluster };
}

// Opens the storage in this process, to set a scene or to look at what a server left there.
export async function backstage(storage, work, now) {
  const practice = await startPractice({ storage, now });
  return work(practice).finally(practice.stop);
}
