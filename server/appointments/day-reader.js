// Shares reads of a doctor's day. A change needs the day three times: for its notices, its reply
// and the sockets. Nothing is kept beyond one turn of the event loop.
import { batched } from '../database/batching.js';
import { loadDay } from './day.js';

// Sites in different zones can be on different days.
const keyOf = ({ id, timezone }) => `${id} ${timezone}`;

// `present(day, doctor)` makes what `read` gives.
export function createDayReader({ db, events }, present) {
  const changeCounts = new Map();
  const changesOf = ({ id }) => changeCounts.get(id) ?? 0;
  events.on('queue.changed', ({ doctor }) => changeCounts.set(doctor.id, changesOf(doctor) + 1));

  const justCommitted = new Map();

  async function dayOf(key) {
    const [id, timezone] = key.split(' ');
    const doctor = { id, timezone };
    const kept = justCommitted.get(key);
    justCommitted.delete(key);
    // The one change since it was read is that of the transaction that read it.
    const isCurrent = kept && changesOf(doctor) === kept.changes + 1;
    return [key, present(isCurrent ? kept.day : await loadDay(db, doctor), doctor)];
  }

  const load = batched(async keys => new Map(await Promise.all(keys.map(dayOf))));

  return {
    // Not for use in a transaction.
    read: doctor => load(keyOf(doctor)),

    // Call it before a transaction reads the day under the doctor's lock. It gives `share(day)`,
    // for a day that the transaction will announce with `queue.changed`.
    prepareToShare(trx, doctor) {
      const changes = changesOf(doctor);
      const { eventCount } = trx;
      return day =>
        trx.afterCommit(() => {
          // What it did afterwards, such as deleting a child, may have changed the day.
          if (trx.eventCount !== eventCount) return;
          justCommitted.set(keyOf(doctor), { day, changes });
          // This uses it up even if nobody asks. Whoever does ask gets any error.
          load(keyOf(doctor)).catch(() => {});
        });
    },
  };
}
