import assert from 'node:assert/strict';
import { test } from 'node:test';
import WebSocket from 'ws';
import { backstage, closeAfter, DATABASES, storageOn } from '../support/databases.js';
import { startProcess } from '../support/server-process.js';
import { sized } from '../support/soak.js';
import { until } from '../support/until.js';

const CLIENTS = sized({ test: 300, soak: 5000 });

// Unlike the app, these clients have no backoff or jitter, so they all reconnect at once.
function keepConnected(url, token, crowd) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  socket.on('open', () => socket.send(JSON.stringify({ type: 'auth', token })));
  socket.on('message', data => JSON.parse(data).type === 'ready' && crowd.ready.add(socket));
  socket.on('error', () => {});
  socket.on('close', () => {
    crowd.ready.delete(socket);
    if (crowd.waiting) crowd.waiting.push(token);
    else keepConnected(url, token, crowd);
  });
}

for (const { database, options } of DATABASES) {
  test(
    `${CLIENTS} clients that reconnect at once all get back, on ${database}`,
    options,
    async t => {
      const storage = await storageOn(t, database);
      const tokens = await backstage(storage, async practice => {
        const made = [];
        while (made.length < CLIENTS) made.push((await practice.addGuardian()).token);
        return made;
      });
      const crowd = { ready: new Set(), waiting: tokens };

      for (const signal of ['SIGKILL', 'SIGTERM']) {
        const server = await startProcess({ ...storage.variables, RATE_LIMIT_FACTOR: '1' });
        closeAfter(t, server.stop);
        const knocking = crowd.waiting;
        crowd.waiting = null;
        closeAfter(t, () => (crowd.waiting ??= []));
        const startedAt = performance.now();
        for (const token of knocking) keepConnected(server.url, token, crowd);
        await until('all are connected', () => crowd.ready.size === CLIENTS);
        t.diagnostic(`all connected in ${Math.round(performance.now() - startedAt)} ms`);
        assert.equal((await server.as().get('/health')).status, 200);

        crowd.waiting = [];
        assert.equal(await server.stop(signal), signal === 'SIGTERM' ? 0 : null);
        await until('all have noticed', () => crowd.waiting.length === CLIENTS);
        assert.deepEqual(
          server.logLines().filter(({ level }) => level >= 50),
          [],
        );
      }
    },
  );
}
