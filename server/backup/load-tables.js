import { migrate } from '../database/migrate.js';
import { queryBuilderWithin } from '../database/open.js';
import { DamagedBackup } from './archive.js';
import { OUR_RELATIONS, quoted, readTables } from './catalog.js';

// Tables load in any order and must not fire triggers again, so foreign keys and triggers are
// disabled meanwhile. That needs only table ownership, not a superuser. Adding a foreign key back
// validates every row.
const CONSTRAINT_TOGGLES = `
  select format('alter table %s drop constraint %I', conrelid::regclass, conname) as disable_sql,
    format('alter table %s add constraint %I %s', conrelid::regclass, conname,
      pg_get_constraintdef(oid)) as enable_sql
  from pg_constraint where contype = 'f' and conrelid in (select oid from (${OUR_RELATIONS}) ours)
  union all
  select format('alter table %I disable trigger user', relname),
    format('alter table %I enable trigger user', relname)
  from (${OUR_RELATIONS}) ours where relkind = 'r'`;

function insertInto(table, columns, types) {
  const unknown = columns.find(column => !types || !Object.hasOwn(types, column));
  if (unknown) throw new DamagedBackup(`its migrations make no column ${table}.${unknown}`);
  const values = columns.map((column, index) => `(given ->> ${index})::${types[column]}`);
  return `
    insert into ${quoted(table)} (${columns.map(quoted)}) overriding system value
    select ${values} from jsonb_array_elements($1::jsonb) given`;
}

// Builds the schema as the backup's version had it, takes its rows, then migrates to this
// version. All of it happens in the caller's transaction.
export async function startLoading(connection, manifest) {
  const db = queryBuilderWithin(connection);
  await migrate(db, { only: manifest.migrations, inTransaction: true });
  const schema = await readTables(connection);
  const { rows: toggles } = await connection.query(CONSTRAINT_TOGGLES);
  for (const toggle of toggles) await connection.query(toggle.disable_sql);

  const tables = new Map();
  for (const [name, { columns, rows }] of Object.entries(manifest.tables)) {
    if (rows === 0 && !schema[name]) continue;
    tables.set(name, {
      insert: rows > 0 && insertInto(name, columns, schema[name]),
      remainingRows: rows,
    });
    // A migration may have put rows of its own there.
    await connection.query(`truncate ${quoted(name)}`);
  }
  await connection.query('set constraints all immediate');

  return {
    async addRows(name, json) {
      const table = tables.get(name);
      if (!table?.insert) throw new DamagedBackup(`its manifest lists no rows of ${name}`);
      const { rowCount } = await connection.query(table.insert, [json]);
      table.remainingRows -= rowCount;
      return rowCount;
    },

    async finish() {
      for (const [name, { remainingRows }] of tables) {
        if (remainingRows !== 0)
          throw new DamagedBackup(`the rows of ${name} do not match its manifest`);
      }
      for (const { name, value } of manifest.sequences) {
        await connection.query('select setval($1, $2)', [quoted(name), value]);
      }
      for (const name of tables.keys()) await connection.query(`analyze ${quoted(name)}`);
      for (const toggle of toggles) await connection.query(toggle.enable_sql);
      await migrate(db, { inTransaction: true });
    },
  };
}
