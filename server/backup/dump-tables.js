import { appliedMigrations } from '../database/migrate.js';
import { queryBuilderWithin } from '../database/open.js';
import { SECRET_MAIL_PREFIX } from '../mail/outbox.js';
import { version } from '../version.js';
import { FORMAT, MANIFEST } from './archive.js';
import { beginLongTransaction, quoted, readTables } from './catalog.js';

const BATCH_ROWS = 2000;

// A backup holds the signing key, with which these would give away codes that still sign in.
const KEPT_ROWS = { codes: 'false', mails: `key not like '${SECRET_MAIL_PREFIX}%'` };
const rowsOf = table => `${quoted(table)} where ${KEPT_ROWS[table] ?? 'true'}`;

async function readManifest(connection) {
  const migrations = await appliedMigrations(queryBuilderWithin(connection));
  if (migrations.length === 0)
    throw new Error('The database is empty: there is nothing to back up.');
  const tables = {};
  for (const [name, types] of Object.entries(await readTables(connection))) {
    const { rows } = await connection.query(`select count(*) from ${rowsOf(name)}`);
    tables[name] = { columns: Object.keys(types), rows: rows[0].count };
  }
  const { rows: sequences } = await connection.query(`
    select sequencename as name, last_value::text as value from pg_sequences
    where schemaname = current_schema() and last_value is not null`);
  const createdAt = new Date(Date.now());
  return { format: FORMAT, version, createdAt, migrations, tables, sequences };
}

// Every table as of one moment, however long the reading takes. Gives the manifest.
export async function dumpTables(connection, archive, progress) {
  await beginLongTransaction(connection, 'isolation level repeatable read read only');
  const manifest = await readManifest(connection);
  await archive.add(MANIFEST, JSON.stringify(manifest, null, 2));
  progress.expectRows(manifest.tables);

  for (const [name, { columns }] of Object.entries(manifest.tables)) {
    const values = columns.map(column => `${quoted(column)}::text`);
    await connection.query(
      `declare dump cursor for select to_json(array[${values}])::text as json from ${rowsOf(name)}`,
    );
    for (let batch = 1; ; batch += 1) {
      const { rows } = await connection.query(`fetch ${BATCH_ROWS} from dump`);
      if (rows.length === 0) break;
      const text = `[\n${rows.map(row => row.json).join(',\n')}\n]\n`;
      await archive.add(`tables/${name}/${batch}.json`, text);
      progress.countRows(rows.length);
    }
    await connection.query('close dump');
  }
  await connection.query('commit');
  return manifest;
}
