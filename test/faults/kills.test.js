import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { checkLedger } from '../support/check-ledger.js';
import { backstage, closeAfter, DATABASES, storageOn } from '../support/databases.js';
import { startProcess } from '../support/server-process.js';
import { SEED, sized } from '../support/soak.js';
import { addBusyFamilies, newLedger, startWorkload } from '../support/workload.js';

const KILLS = sized({ test: 3, soak: 50 });

for (const { database, options } of DATABASES) {
  test(`${KILLS} kills lose nothing that was acknowledged, on ${database}`, options, async t => {
    const storage = await storageOn(t, database);
    const families = await backstage(storage, addBusyFamilies);
    const ledger = newLedger();

    for (const pause of fc.sample(fc.noBias(fc.nat(400)), { numRuns: KILLS, seed: SEED })) {
      const server = await startProcess(storage.variables);
      closeAfter(t, server.stop);
      const workload = startWorkload(server.url, families, ledger);
      closeAfter(t, workload.stop);
      await workload.progress();
      await sleep(pause);
      await server.stop('SIGKILL');
      await workload.stop();
    }

    assert.deepEqual(ledger.refusals, []);
    await backstage(storage, practice => checkLedger(practice, ledger), Date.now());
    const { booked, messages, files } = ledger;
    t.diagnostic(`${booked.length} bookings, ${messages.length} messages, ${files.length} files`);
  });
}
