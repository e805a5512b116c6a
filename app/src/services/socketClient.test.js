import { createSocket } from './socketClient';

const timing = { firstRetryMs: 100, lastRetryMs: 800, quietMs: 5000, replyMs: 1000 };
let links;

class FakeLink {
  sent = [];
  constructor(url) {
    this.url = url;
    links.push(this);
  }
  send = text => this.sent.push(JSON.parse(text));
  close = () => (this.closed = true);
  deliver = frame => this.onmessage?.({ data: JSON.stringify(frame) });
  end = (code = 1006) => this.onclose?.({ code });
  accept() {
    this.onopen();
    this.deliver({ type: 'ready' });
  }
}

function connect(random = () => 1) {
  const socket = createSocket({ url: 'ws://clinic/ws', WebSocket: FakeLink, timing, random });
  socket.connect('secret');
  return socket;
}

function waitAfterDrop() {
  const droppedAt = Date.now();
  links.at(-1).end();
  jest.advanceTimersToNextTimer();
  return Date.now() - droppedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  links = [];
});
afterEach(() => jest.clearAllTimers());

test('the token goes in the first frame, and nothing else goes until the server is ready', () => {
  const socket = connect();
  expect(socket.send({ type: 'early' })).toBe(false);
  links[0].accept();
  expect(socket.send({ type: 'hello' })).toBe(true);
  expect(links[0].url).toBe('ws://clinic/ws');
  expect(links[0].sent).toEqual([{ type: 'auth', token: 'secret' }, { type: 'hello' }]);
});

test('a handler gets frames of its type until it unsubscribes', () => {
  const seen = [];
  const stop = connect().on('news', frame => seen.push(frame.n));
  links[0].accept();
  links[0].deliver({ type: 'news', n: 1 });
  links[0].deliver({ type: 'other', n: 2 });
  stop();
  links[0].deliver({ type: 'news', n: 3 });
  expect(seen).toEqual([1]);
});

test('the wait doubles up to a cap, and starts again after a success', () => {
  connect();
  expect(Array.from({ length: 5 }, waitAfterDrop)).toEqual([100, 200, 400, 800, 800]);
  links.at(-1).accept();
  expect(waitAfterDrop()).toBe(100);
});

test('chance takes up to half off the wait, so that clients do not all return at once', () => {
  connect(() => 0);
  expect(Array.from({ length: 3 }, waitAfterDrop)).toEqual([50, 100, 200]);
});

test('a quiet link is pinged, kept if it answers, and replaced if it does not', () => {
  const socket = connect();
  links[0].accept();
  jest.advanceTimersByTime(timing.quietMs);
  expect(links[0].sent.at(-1)).toEqual({ type: 'ping' });
  links[0].deliver({ type: 'pong' });
  jest.advanceTimersByTime(timing.quietMs + timing.replyMs - 1);
  expect(socket.status()).toBe('ready');

  jest.advanceTimersByTime(1 + timing.firstRetryMs);
  expect([socket.status(), links[0].closed, links.length]).toEqual(['connecting', true, 2]);
});

test('a link that never gets ready is given up', () => {
  connect();
  jest.advanceTimersByTime(2 * timing.replyMs + timing.firstRetryMs);
  expect(links).toHaveLength(2);
});

test('waking skips the wait, and tests a link that looks alive', () => {
  const socket = connect();
  links[0].end();
  socket.wake();
  links[1].accept();
  socket.wake();
  expect(links).toHaveLength(2);
  expect(links[1].sent.at(-1)).toEqual({ type: 'ping' });
});

test('a dropped link is no longer heard', () => {
  const socket = connect();
  const onNews = jest.fn();
  socket.on('news', onNews);
  links[0].accept();
  socket.drop();
  links[0].deliver({ type: 'news' });
  expect(socket.status()).toBe('connecting');
  expect(onNews).not.toHaveBeenCalled();
});

test('an ended session is reported with its token, and never dialled again', () => {
  const socket = connect();
  const onRefused = jest.fn();
  socket.on('refused', onRefused);
  links[0].end(4401);
  socket.wake();
  jest.advanceTimersByTime(60_000);
  expect(onRefused.mock.calls).toEqual([['secret']]);
  expect([socket.status(), links.length]).toEqual(['closed', 1]);
});
