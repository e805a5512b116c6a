import DataLoader from 'dataloader';
import { isOutage } from './connection.js';

const MAX_GROUP = 64;
// A group that waits for a lock holds the next one up no longer than this.
const MAX_WAIT_MS = 100;

// Gives `write(item)`. Items that arrive while a group is being written form the next group, which
// shares one transaction and one flush to disk; an item that finds none under way goes at once.
// `writeAll(trx, items)` gives each item's result, or the Error that refuses it.
export function groupCommit(db, writeAll) {
  let underWay = Promise.resolve();

  async function commit(items) {
    try {
      return await db.transaction().execute(trx => writeAll(trx, items));
    } catch (error) {
      // After an outage nobody knows whether it committed, so it must not run again.
      if (items.length === 1 || isOutage(error)) return items.map(() => error);
      const alone = [];
      for (const item of items) alone.push(...(await commit([item])));
      return alone;
    }
  }

  function commitInTurn(items) {
    const results = commit(items);
    underWay = new Promise(resolve => {
      const limit = setTimeout(resolve, MAX_WAIT_MS);
      results.then(() => resolve(clearTimeout(limit)));
    });
    return results;
  }

  const loader = new DataLoader(commitInTurn, {
    cache: false,
    maxBatchSize: MAX_GROUP,
    batchScheduleFn: start => underWay.then(() => setImmediate(start)),
  });
  return item => loader.load(item);
}

// Like Promise.all, but it lets every step end first: none may outlive its transaction.
export async function awaitAll(steps) {
  await Promise.allSettled(steps);
  return Promise.all(steps);
}
