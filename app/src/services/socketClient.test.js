import { createSocket } from './socketClient';

const timing = { firstRetryMs: 100, lastRetryMs: 800, quietMs: 6000, replyMs: 1000 };
let links;

class FakeLink extends EventTarget {
  sent = [];
  readyState = 0;
  constructor(url) {
    super();
    Object.assign(this, { url, openedAt: Date.now() });
    links.push(this);
  }
  send = text => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  fire = (type, fields) => this.dispatchEvent(Object.assign(new Event(type), fields));
  deliver = frame => this.fire('message', { data: JSON.stringify(frame) });
  end(code = 1006) {
    this.readyState = 3;
    this.fire('close', { code });
  }
  accept() {
    this.readyState = 1;
    this.fire('open');
    this.deliver({ type: 'ready' });
  }
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

async function connect(random = () => 1) {
  const socket = createSocket({ url: 'ws://clinic/ws', WebSocket: FakeLink, timing, random });
  socket.connect('secret');
  await pass();
  return socket;
}

async function waitsAfterDrops(count) {
  const waits = [];
  while (waits.length < count) {
    const droppedAt = Date.now();
    links.at(-1).end();
    await pass(timing.lastRetryMs);
    waits.push(links.at(-1).openedAt - droppedAt);
  }
  return waits;
}

beforeEach(() => {
  jest.useFakeTimers();
  links = [];
});
afterEach(() => jest.clearAllTimers());

test('the token goes in the first frame, and nothing else goes until the server is ready', async () => {
  const socket = await connect();
  expect(socket.send({ type: 'early' })).toBe(false);
  links[0].accept();
  expect(socket.send({ type: 'hello' })).toBe(true);
  expect(links[0].url).toBe('ws://clinic/ws');
  expect(links[0].sent).toEqual([{ type: 'auth', token: 'secret' }, { type: 'hello' }]);
});

test('a handler gets frames of its type until it unsubscribes', async () => {
  const seen = [];
  const stop = (await connect()).on('news', frame => seen.push(frame.n));
  links[0].accept();
  links[0].deliver({ type: 'news', n: 1 });
  links[0].deliver({ type: 'other', n: 2 });
  stop();
  links[0].deliver({ type: 'news', n: 3 });
  expect(seen).toEqual([1]);
});

test('the wait doubles up to a cap, and starts again after a connection that held', async () => {
  await connect();
  expect(await waitsAfterDrops(5)).toEqual([100, 200, 400, 800, 800]);
  links.at(-1).accept();
  await pass(5000);
  expect(await waitsAfterDrops(1)).toEqual([100]);
});

test('chance takes up to half off the wait, so that clients do not all return at once', async () => {
  await connect(() => 0);
  expect(await waitsAfterDrops(3)).toEqual([50, 100, 200]);
});

test('a quiet link is pinged, kept if it answers, and replaced if it does not', async () => {
  const socket = await connect();
  links[0].accept();
  await pass(timing.quietMs);
  expect(links[0].sent.at(-1)).toEqual({ type: 'ping' });
  links[0].deliver({ type: 'pong' });
  await pass(timing.quietMs + timing.replyMs - 1);
  expect(socket.status()).toBe('ready');

  await pass(1 + timing.firstRetryMs);
  expect([socket.status(), links[0].closed, links.length]).toEqual(['connecting', true, 2]);
});

test('a link that never opens, or never gets ready, is given up', async () => {
  await connect();
  await pass(2 * timing.replyMs + timing.firstRetryMs);
  expect(links).toHaveLength(2);
  links[1].fire('open');
  await pass(timing.replyMs + 1);
  expect(links).toHaveLength(3);
});

test('waking skips the wait, and tests a link that looks alive', async () => {
  const socket = await connect();
  links[0].end();
  socket.wake();
  await pass();
  links[1].accept();
  socket.wake();
  await pass(timing.lastRetryMs);
  expect(links).toHaveLength(2);
  expect(links[1].sent.at(-1)).toEqual({ type: 'ping' });
});

test('a dropped link is no longer heard', async () => {
  const socket = await connect();
  const onNews = jest.fn();
  socket.on('news', onNews);
  links[0].accept();
  socket.drop();
  links[0].deliver({ type: 'news' });
  expect(socket.status()).toBe('connecting');
  expect(onNews).not.toHaveBeenCalled();
});

test('an ended session is reported with its token, and never dialed again', async () => {
  const socket = await connect();
  const onRefused = jest.fn();
  socket.on('refused', onRefused);
  links[0].end(4401);
  socket.wake();
  await pass(60_000);
  expect(onRefused.mock.calls).toEqual([['secret']]);
  expect([socket.status(), links.length]).toEqual(['closed', 1]);
});
