// The app's own outbox and socket client against the real server, over a link that keeps breaking.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import WebSocket from 'ws';
import { createOutbox } from '../app/src/services/messages/outbox.js';
import { outboxStorage } from '../app/src/services/messages/outboxStorage.js';
import { openPersonalStore } from '../app/src/services/personalStore.js';
import { createSocket } from '../app/src/services/socketClient.js';
import { startPractice } from '../server/testing/practice.js';
import { addThread, wholeThread } from '../server/testing/threads.js';

const MESSAGES = 1000;

function seededRandom(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat(9999)), { seed, numRuns: 20_000 });
  let drawn = 0;
  return () => numbers[drawn++ % numbers.length] / 10_000;
}

// Cuts one chunk in twenty, at a random byte and in either direction.
async function startFlakyProxy(port, random) {
  const cuts = { up: 0, down: 0 };
  const link = net.createServer({ noDelay: true }, client => {
    const server = net.connect({ port, host: '127.0.0.1', noDelay: true });
    const carry = (from, to, direction) => {
      from.on('error', () => {});
      from.on('close', () => to.end());
      from.on('data', chunk => {
        if (random() >= 0.05) return to.write(chunk);
        cuts[direction]++;
        to.end(chunk.subarray(0, Math.floor(random() * 2 * chunk.length)));
        from.destroy();
      });
    };
    carry(client, server, 'up');
    carry(server, client, 'down');
  });
  await once(link.listen(0, '127.0.0.1'), 'listening');
  return { cuts, url: `ws://127.0.0.1:${link.address().port}/ws`, close: () => link.close() };
}

async function startApp({ url, family, disk, random }) {
  const store = openPersonalStore(
    {
      getItem: async key => disk.get(key) ?? null,
      setItem: async (key, text) => disk.set(key, text),
      removeItem: async key => disk.delete(key),
      getAllKeys: async () => [...disk.keys()],
    },
    family.id,
  );
  const timing = { firstRetryMs: 2, lastRetryMs: 20 };
  const socket = createSocket({ url, WebSocket, random, timing });
  const outbox = createOutbox({
    storage: outboxStorage(store),
    socket,
    clock: { now: () => Date.now(), serverNow: () => Date.now(), setTimeout, clearTimeout },
    newId: randomUUID,
    onChange() {},
  });
  await outbox.load();
  socket.connect(family.token);
  return {
    outbox,
    quit() {
      outbox.stop();
      socket.close();
    },
  };
}

test('1,000 messages over a connection cut at random, with restarts of the app: none is lost, doubled or out of order', async t => {
  const practice = await startPractice();
  const { doctor, family, thread } = await addThread(practice);
  const pair = { childId: family.child.id, clinicId: doctor.clinic.id };
  const threads = [thread, await family.ok.post('/conversations', pair)];
  const atDoctor = await doctor.connect();
  const link = await startFlakyProxy(new URL(practice.url).port, seededRandom(1));
  const random = seededRandom(2);
  const device = { url: link.url, family, disk: new Map(), random: seededRandom(3) };
  let app = await startApp(device);
  t.after(async () => {
    app.quit();
    link.close();
    await practice.stop();
  });

  const written = threads.map(() => []);
  for (let count = 1; count <= MESSAGES; count++) {
    const index = random() < 0.7 ? 0 : 1;
    written[index].push(`Message ${count}`);
    await app.outbox.add({ to: threads[index], body: `Message ${count}` });
    if (random() < 0.3) await sleep(10);
    if (random() < 0.02) {
      app.quit();
      app = await startApp(device);
    }
  }
  while (device.disk.size > 0) await sleep(20, null, { signal: t.signal });

  const bodiesOf = messages => messages.map(message => message.body);
  for (const [index, each] of threads.entries()) {
    assert.deepEqual(bodiesOf(await wholeThread(family, each)), written[index]);
  }
  await atDoctor.next('message.new', ({ message }) => message.seq === written[0].length);
  const told = atDoctor.frames.flatMap(frame => frame.message ?? []);
  assert.deepEqual(bodiesOf(told.sort((a, b) => a.seq - b.seq)), written[0]);
  assert.ok(link.cuts.up > 20 && link.cuts.down > 20, 'the link was cut both ways');
  t.diagnostic(`cuts: ${link.cuts.up} towards the server, ${link.cuts.down} towards the app`);
});
