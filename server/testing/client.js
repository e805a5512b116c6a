import assert from 'node:assert/strict';
import { once } from 'node:events';
import WebSocket from 'ws';
import { takerOf } from './arrivals.js';
import { checkReply, findRoute } from './check-reply.js';

async function openSocket(url, token) {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const frames = [];
  socket.on('message', data => frames.push(JSON.parse(data)));
  socket.on('error', () => {});
  const closed = new Promise(resolve => socket.once('close', resolve));
  const send = frame => socket.send(JSON.stringify(frame));

  const take = takerOf(frames, socket, 'message');
  const next = (type, fits = () => true) =>
    take(
      frame => frame.type === type && fits(frame),
      () => `No fitting ${type} among ${JSON.stringify(frames)}`,
    );

  await once(socket, 'open');
  if (token) {
    send({ type: 'auth', token });
    const turnedAway = closed.then(status => {
      throw Object.assign(new Error(`The socket closed with ${status}.`), {
        code: 'SOCKET_CLOSED',
      });
    });
    await Promise.race([next('ready'), turnedAway]);
  }
  return { socket, frames, closed, send, next, close: () => socket.close() };
}

// `get` and its kin give `{status, body, headers}`; under `ok` they insist on success and give the body.
// Every reply is checked against its route's schema.
export function clientFor(url, token, moreHeaders) {
  async function request(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...moreHeaders,
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const { status, headers } = response;
    const answersJson = headers.get('content-type')?.includes('json');
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    const route = findRoute(method, path);
    if (route) checkReply(route, status, answersJson ? answer : undefined);
    return { status, headers, body: answer };
  }

  const client = { token, request, ok: {}, connect: () => openSocket(url, token) };
  for (const method of ['get', 'post', 'put', 'patch', 'delete']) {
    client[method] = (path, body) => request(method.toUpperCase(), path, body);
    client.ok[method] = async (path, body) => {
      const reply = await client[method](path, body);
      assert.ok(reply.status < 300, `${method} ${path}: ${JSON.stringify(reply.body)}`);
      return reply.body;
    };
  }
  return client;
}

export function assertRefused(reply, status, code) {
  assert.deepEqual(
    [reply.status, reply.body.error?.code],
    [status, code],
    JSON.stringify(reply.body),
  );
  return reply.body.error;
}
