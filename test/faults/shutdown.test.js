import assert from 'node:assert/strict';
import { once } from 'node:events';
import http from 'node:http';
import net from 'node:net';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { addThread, sendFrame, wholeThread } from '../../server/testing/threads.js';
import { backstage, closeAfter, storageOn } from '../support/databases.js';
import { startProcess } from '../support/server-process.js';
import { until } from '../support/until.js';

const GOING_AWAY = 1001;

test('SIGTERM finishes the requests and frames in flight, then exits cleanly', async t => {
  const storage = await storageOn(t, 'the embedded database');
  const { family, thread } = await backstage(storage, addThread);
  const server = await startProcess(storage.variables);
  closeAfter(t, server.stop);

  const spare = net.connect(server.port, '127.0.0.1').resume();
  const spareClosed = once(spare, 'close');
  const request = http.request(`${server.url}/children`, {
    method: 'POST',
    headers: { authorization: `Bearer ${family.token}`, expect: '100-continue' },
  });
  await once(request, 'continue');
  const socket = await server.as(family).connect();
  for (let count = 0; count < 40; count += 1) socket.send(sendFrame(thread, `Message ${count}`));
  await socket.next('message.new');

  const exited = server.stop('SIGTERM');
  await until('it is stopping', () => server.logLines().some(({ msg }) => msg === 'stopping'));
  assert.equal(await socket.closed, GOING_AWAY);
  await spareClosed;
  await assert.rejects(once(net.connect(server.port, '127.0.0.1'), 'connect'), /ECONNREFUSED/);
  request.end(JSON.stringify({ fullName: 'Wulan', dateOfBirth: '2024-02-29', sex: 'f' }));
  const [response] = await once(request, 'response');
  assert.equal(response.statusCode, 201);
  const child = await json(response);
  assert.equal(await exited, 0);

  const acknowledged = socket.frames.filter(({ type }) => type === 'message.new');
  await backstage(storage, async practice => {
    const parent = practice.as(family.token);
    assert.equal((await parent.ok.get(`/children/${child.id}`)).fullName, 'Wulan');
    assert.equal((await wholeThread(parent, thread)).length, acknowledged.length);
  });
});
