import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { backedUpFiles } from '../../server/backup/kept-files.js';
import { withConnection } from '../../server/database/open.js';

const TABLES = `
  select tablename from pg_tables where schemaname = 'public' and tablename not like 'kysely%'`;
const GUARDS = `
  select conname::text as name from pg_constraint
  where contype = 'f' and convalidated and connamespace = 'public'::regnamespace
  union all select tgname || tgenabled::text from pg_trigger where not tgisinternal`;

// Every row, foreign key, trigger and file, in a form that compares across both databases.
export async function snapshotOf({ variables }) {
  const snapshot = { tables: {}, files: {} };
  await withConnection(variables, async ({ query }) => {
    for (const { tablename } of (await query(TABLES)).rows) {
      const { rows } = await query(`select t::text as text from "${tablename}" t`);
      snapshot.tables[tablename] = rows.map(({ text }) => text).sort();
    }
    snapshot.guards = (await query(GUARDS)).rows.map(({ name }) => name).sort();
  });
  for await (const name of backedUpFiles(variables.DATA_DIR)) {
    const bytes = await readFile(path.join(variables.DATA_DIR, name));
    snapshot.files[name] = createHash('sha256').update(bytes).digest('hex');
  }
  return snapshot;
}
