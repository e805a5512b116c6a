import DataLoader from 'dataloader';
import { sql } from 'kysely';

function loaderOf(loadAll, options) {
  const loader = new DataLoader(
    async keys => {
      const found = await loadAll([...new Set(keys)]);
      return keys.map(key => found?.get(key));
    },
    { cache: false, maxBatchSize: 500, ...options },
  );
  return key => loader.load(key);
}

// Answers all the lookups of one turn of the event loop with one query. Nothing is remembered, so
// every answer is live. `loadAll` takes distinct keys and gives a Map. Not for use in a transaction.
export const batched = loadAll => loaderOf(loadAll, { batchScheduleFn: setImmediate });

// Gives `load(db, key)`, for a transaction too: calls made side by side on one `db` share a query.
export function batchedOn(loadAll) {
  const loaders = new WeakMap();
  return (db, key) => {
    if (!loaders.has(db))
      loaders.set(
        db,
        loaderOf(keys => loadAll(db, keys)),
      );
    return loaders.get(db)(key);
  };
}

const columnOf = name => name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

// Gives `insert(db, row)`, whose calls share a statement in the same way. Every row has the same
// fields. They travel as JSON, so that any number of them takes one prepared statement.
export const batchedInsert = (table, ending = '') =>
  batchedOn(async (db, rows) => {
    const fields = Object.keys(rows[0]);
    const columns = fields.map(columnOf);
    const stored = rows.map(row =>
      Object.fromEntries(fields.map((field, index) => [columns[index], row[field]])),
    );
    const head = `insert into ${table} (${columns}) select ${columns}
      from json_populate_recordset(null::${table},`;
    await sql`${sql.raw(head)} ${JSON.stringify(stored)}) ${sql.raw(ending)}`.execute(db);
  });

export const byId = rows => new Map(rows.map(row => [row.id, row]));
