import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { quoted } from '../../server/backup/catalog.js';
import { migrate } from '../../server/database/migrate.js';
import { queryBuilderWithin, withConnection } from '../../server/database/open.js';
import { closeAfter } from '../support/databases.js';

export function scratchFolder(t) {
  const folder = mkdtempSync(path.join(os.tmpdir(), 'backup-'));
  closeAfter(t, () => rmSync(folder, { recursive: true }));
  return folder;
}

let made = 0;

// Where a restore can go. On a cluster, the database belongs to a user who is no superuser.
export async function emptyRestoreTarget(t, cluster) {
  const variables = { DATA_DIR: path.join(scratchFolder(t), 'data') };
  if (!cluster) return { variables };
  const name = `clinic${++made}`;
  await withConnection({ DATABASE_URL: cluster.url }, async ({ query }) => {
    await query(`create role ${name} login`);
    await query(`create database ${name} owner ${name}`);
  });
  const DATABASE_URL = `postgres://${name}@${new URL(cluster.url).host}/${name}`;
  return { variables: { ...variables, DATABASE_URL } };
}

// The data folder that a release's backup was made from: its files, and its rows in its own tables,
// not yet migrated. The folder itself is megabytes, too many to keep for each release.
export async function releasedDataFolder(t, archive, cluster) {
  const unpacked = scratchFolder(t);
  execFileSync('tar', ['-xzf', archive, '-C', unpacked]);
  const read = (...names) => JSON.parse(readFileSync(path.join(unpacked, ...names), 'utf8'));
  const { migrations, tables, sequences } = read('manifest.json');
  const variables = {
    DATA_DIR: path.join(unpacked, 'files'),
    ...(cluster && { DATABASE_URL: cluster.url }),
  };

  await withConnection(variables, async connection => {
    await migrate(queryBuilderWithin(connection), { only: migrations });
    // The tables load in any order.
    await connection.query('set session_replication_role = replica');
    for (const table of readdirSync(path.join(unpacked, 'tables'))) {
      const { columns } = tables[table];
      const insert = `insert into ${quoted(table)} (${columns.map(quoted)})
        overriding system value values (${columns.map((_, index) => `$${index + 1}`)})`;
      // A migration may have put rows of its own there.
      await connection.query(`delete from ${quoted(table)}`);
      for (const row of read('tables', table, '1.json')) await connection.query(insert, row);
    }
    for (const { name, value } of sequences) {
      await connection.query('select setval($1, $2)', [quoted(name), value]);
    }
  });
  return { variables };
}
