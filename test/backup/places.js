import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { withConnection } from '../../server/database/open.js';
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
