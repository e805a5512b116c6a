import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertRefused } from '../../server/testing/client.js';
import { checkLedger } from '../support/check-ledger.js';
import { backstage, closeAfter, needsPostgres, storageOn } from '../support/databases.js';
import { startProcess } from '../support/server-process.js';
import { sized } from '../support/soak.js';
import { until } from '../support/until.js';
import { addBusyFamilies, newLedger, startWorkload } from '../support/workload.js';

const ROUNDS = sized({ test: 1, soak: 10 });
const SHUTDOWN_THEN_CRASH = Array(ROUNDS).fill(['SIGINT', 'SIGQUIT']).flat();

test(
  'while PostgreSQL restarts the answer is 503, and then all is well',
  needsPostgres,
  async t => {
    const storage = await storageOn(t, 'PostgreSQL');
    const families = await backstage(storage, addBusyFamilies);
    const server = await startProcess(storage.variables);
    closeAfter(t, server.stop);
    const ledger = newLedger();
    const workload = startWorkload(server.url, families, ledger);
    closeAfter(t, workload.stop);
    const doctor = server.as(families[0].doctor);

    for (const signal of SHUTDOWN_THEN_CRASH) {
      await workload.progress();
      const refusedBefore = ledger.refusals.length;
      await storage.cluster.halt(signal);
      try {
        assertRefused(await server.as().get('/health'), 503, 'unavailable');
        const reply = await doctor.get('/account');
        assert.match(assertRefused(reply, 503, 'unavailable').message, /Try again in a moment/);
        assert.equal(reply.headers.get('retry-after'), '5');
        await until('the families meet it', () => ledger.refusals.length > refusedBefore + 20);
      } finally {
        await storage.cluster.resume();
      }
      await workload.progress();
      await doctor.ok.get('/account');
    }

    await workload.stop();
    assert.deepEqual(new Set(ledger.refusals.map(({ code }) => code)), new Set(['unavailable']));
    assert.equal(await server.stop(), 0);
    await backstage(storage, practice => checkLedger(practice, ledger), Date.now());
  },
);

test('with PostgreSQL frozen, /health answers 503, and 200 after', needsPostgres, async t => {
  const storage = await storageOn(t, 'PostgreSQL');
  const server = await startProcess(storage.variables);
  closeAfter(t, server.stop);
  const health = () => fetch(`${server.url}/health`, { signal: AbortSignal.timeout(20_000) });
  assert.equal((await health()).status, 200);
  const thaw = storage.cluster.freeze();
  assert.equal((await health().finally(thaw)).status, 503);
  await until('it is well again', async () => (await health()).ok);
});
