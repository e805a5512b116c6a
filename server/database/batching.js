// Lets code that is written for one request share its statements and its commit with others.
import DataLoader from 'dataloader';
import { sql } from 'kysely';
import { isOutage } from './connection.js';

const MAX_GROUP = 64;
// A group that waits for a lock holds the next one up no longer than this.
const MAX_WAIT_MS = 100;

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

// Gives `load(db, key)`, for a transaction too: concurrent calls on one `db` share a query.
// With `cache`, which is only for a transaction, a key gives the same object until it ends.
export function batchedOn(loadAll, { cache = false } = {}) {
  // Not a WeakMap: its values outlive the quick garbage collections, and with them all that a
  // transaction has read.
  const own = Symbol('loader');
  return (db, key) => (db[own] ??= loaderOf(keys => loadAll(db, keys), { cache }))(key);
}

const columnOf = name => name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

// The rows travel as JSON, so that any number of them takes one prepared statement.
function insertAlike(db, table, rows, ending) {
  const fields = Object.keys(rows[0]);
  const columns = fields.map(columnOf);
  const stored = rows.map(row =>
    Object.fromEntries(fields.map((field, index) => [columns[index], row[field]])),
  );
  const head = `insert into ${table} (${columns}) select ${columns}
    from json_populate_recordset(null::${table},`;
  return sql`${sql.raw(head)} ${JSON.stringify(stored)}) ${sql.raw(ending)}`.execute(db);
}

// Gives `insert(db, row)`. Concurrent calls whose rows have the same fields share a statement.
export const batchedInsert = (table, ending = '') =>
  batchedOn(async (db, rows) => {
    const groups = new Map();
    for (const row of rows) {
      const fields = Object.keys(row).join();
      if (!groups.has(fields)) groups.set(fields, []);
      groups.get(fields).push(row);
    }
    for (const alike of groups.values()) await insertAlike(db, table, alike, ending);
  });

export const byId = rows => new Map(rows.map(row => [row.id, row]));

// Gives `groupCommit(work)`, which is used like `transaction(work)`. Work that arrives while a group
// is being written forms the next group: it runs concurrently in one transaction, with one flush to
// disk. If any of it fails, nothing is stored: the rest runs again, and then each that failed runs
// alone. So, as in any transaction, what `work` does outside the database belongs in `afterCommit`.
export function createGroupCommit(transaction) {
  let current = Promise.resolve();

  // Gives each work's result, or its error.
  async function commit(works) {
    let failed = [];
    try {
      return await transaction(async trx => {
        // Every work settles before a failure is thrown, so that none outlives the transaction.
        const outcomes = await Promise.allSettled(works.map(async work => work(trx)));
        failed = works.filter((_, index) => outcomes[index].reason);
        if (failed.length > 0) throw outcomes.find(({ reason }) => reason).reason;
        return outcomes.map(({ value }) => value);
      });
    } catch (error) {
      // After an outage nobody knows whether it committed, so it must not run again.
      if (works.length === 1 || isOutage(error)) return works.map(() => error);
      return commitApart(works, failed.length > 0 ? failed : works);
    }
  }

  async function commitApart(works, suspects) {
    const others = works.filter(work => !suspects.includes(work));
    const results = others.length > 0 ? await commit(others) : [];
    for (const work of suspects) results.push(...(await commit([work])));
    const order = [...others, ...suspects];
    return works.map(work => results[order.indexOf(work)]);
  }

  function commitNext(works) {
    const results = commit(works);
    current = new Promise(resolve => {
      const limit = setTimeout(resolve, MAX_WAIT_MS);
      results.then(() => resolve(clearTimeout(limit)));
    });
    return results;
  }

  const loader = new DataLoader(commitNext, {
    cache: false,
    maxBatchSize: MAX_GROUP,
    batchScheduleFn: start => current.then(() => setImmediate(start)),
  });
  return work => loader.load(work);
}
