import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { after, before, describe, mock, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import WebSocket from 'ws';
import { SIGNED_OUT } from '../../rules/socket.js';
import { startPractice } from '../testing/practice.js';
import { toUser } from './audiences.js';

const TOO_BIG = 1009;
const TRY_AGAIN_LATER = 1013;

let practice;
before(async () => {
  mock.timers.enable({ apis: ['setInterval'] });
  practice = await startPractice();
});
after(() => {
  mock.timers.reset();
  return practice.stop();
});

const isHere = person => practice.context.sockets.isHere(toUser(person.id));

test('a socket that answers no ping is dropped, and one that answers stays', async () => {
  const [gone, present] = [await practice.addGuardian(), await practice.addGuardian()];
  const dead = new WebSocket(`${practice.url.replace('http', 'ws')}/ws`, { autoPong: false });
  await once(dead, 'open');
  dead.send(JSON.stringify({ type: 'auth', token: gone.token }));
  await once(dead, 'message');
  const live = await present.connect();

  mock.timers.tick(30_000);
  await once(live.socket, 'ping');
  live.send({ type: 'ping' });
  await live.next('pong');
  mock.timers.tick(30_000);

  await once(dead, 'close');
  live.send({ type: 'ping' });
  await live.next('pong');
  live.close();
});

describe('a connection', { concurrency: true }, () => {
  test('that reads nothing is dropped before it piles up memory', async () => {
    const person = await practice.addGuardian();
    const { socket } = await person.connect();
    socket.pause();
    const frame = { type: 'padding', text: 'x'.repeat(2 ** 16) };
    for (let sent = 0; isHere(person); sent += 1) {
      assert.ok(sent < 1000, 'It is still there after 64 MB.');
      practice.context.sockets.sendHere([toUser(person.id)], frame);
      await nextTurn();
    }
    socket.terminate();
  });

  test('that never signs in is closed', async () => {
    assert.equal(await (await practice.stranger.connect()).closed, TRY_AGAIN_LATER);
  });

  test('that starts with anything but a live token is closed', async () => {
    for (const frame of [{ type: 'ping' }, { type: 'auth' }, { type: 'auth', token: 'a.b.c' }]) {
      const socket = await practice.stranger.connect();
      socket.send(frame);
      assert.equal(await socket.closed, SIGNED_OUT);
    }
  });

  test('that sends an oversized frame is closed', async () => {
    const socket = await (await practice.addGuardian()).connect();
    socket.send({ type: 'ping', padding: 'x'.repeat(2 ** 16) });
    assert.equal(await socket.closed, TOO_BIG);
  });

  test('that never finishes its request is closed', async () => {
    const connection = net.connect(new URL(practice.url).port, '127.0.0.1');
    connection.write('GET /health HTTP/1.1\r\nHost: clinic\r\n');
    assert.match((await connection.toArray()).join(''), /^HTTP\/1.1 408/);
  });
});
