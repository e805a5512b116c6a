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

export const columnOf = name => name.replace(/[A-Z]/g, capital => `_${capital.toLowerCase()}`);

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

// Gives `groupCommit(work)`, which is used like `transaction(work)`. Work that arrives while a group
// is being written forms the next group: it runs concurrently in one transaction, with one flush to
// disk. An error for which `isRefusal` holds fails only its own work, so throw it before any write.
export function createGroupCommit(transaction, isRefusal) {
  let current = Promise.resolve();

  // Every work settles before a failure is thrown, so that none outlives the transaction.
  async function runTogether(trx, works) {
    const outcomes = await Promise.allSettled(works.map(async work => work(trx)));
    const failure = outcomes.find(({ reason }) => reason && !isRefusal(reason));
    if (failure) throw failure.reason;
    return outcomes.map(({ value, reason }) => reason ?? value);
  }

  async function commit(works) {
    try {
      return await transaction(trx => runTogether(trx, works));
    } catch (error) {
      // After an outage nobody knows whether it committed, so it must not run again.
      if (works.length === 1 || isOutage(error)) return works.map(() => error);
      const results = [];
      for (const work of works) results.push(...(await commit([work])));
      return results;
    }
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
