import DataLoader from 'dataloader';

// Answers all the lookups of one turn of the event loop with one query. Nothing is remembered, so
// every answer is live. `loadAll` takes distinct keys and gives a Map. Not for use in a transaction.
export function batched(loadAll) {
  const loader = new DataLoader(
    async keys => {
      const found = await loadAll([...new Set(keys)]);
      return keys.map(key => found.get(key));
    },
    { cache: false, maxBatchSize: 500, batchScheduleFn: setImmediate },
  );
  return key => loader.load(key);
}

export const byId = rows => new Map(rows.map(row => [row.id, row]));
