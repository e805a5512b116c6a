import { createEchoSocket } from '../../../testing/echoSocket';
import { DAY, HOUR } from '../../../../rules/calendar.js';
import { openPersonalStore } from '../personalStore';
import { createOutbox, stateOf } from './outbox';
import { outboxStorage } from './outboxStorage';

const to = { id: 'thread', childId: 'mia', doctorId: 'okafor' };
const sibling = { id: 'other', childId: 'leo', doctorId: 'okafor' };
let disk, socket, files, openThread, serverAheadMs;

const storage = {
  getItem: async key => disk.get(key) ?? null,
  setItem: async (key, text) => void disk.set(key, text),
  removeItem: async key => void disk.delete(key),
  getAllKeys: async () => [...disk.keys()],
};

async function start() {
  let entries = [];
  const outbox = createOutbox({
    storage: outboxStorage(openPersonalStore(storage, 'pat')),
    socket,
    files,
    openThread,
    clock: { now: Date.now, serverNow: () => Date.now() + serverAheadMs, setTimeout, clearTimeout },
    newId: require('node:crypto').randomUUID,
    onChange: all => (entries = all),
  });
  await outbox.load();
  const write = async (...bodies) => {
    for (const body of bodies) await outbox.add({ to, body });
  };
  const states = () => entries.map(entry => stateOf(entry, Date.now()));
  return { ...outbox, write, states, entries: () => entries };
}

const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const delivered = () => socket.stored().map(message => message.body);
const refuseNext = (code, message) =>
  jest.spyOn(socket, 'send').mockImplementationOnce(({ clientId }) => {
    socket.receive({ type: 'error', clientId, code, message });
    return true;
  });

beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-03-01T12:00:00Z') });
  disk = new Map();
  serverAheadMs = 0;
  socket = createEchoSocket();
  openThread = jest.fn(async () => ({ id: 'started' }));
  files = {
    upload: jest.fn(async ({ kept }) => ({ fileKey: `key-of-${kept}` })),
    drop: jest.fn(),
  };
});

test("A, B and C arrive in order although A's first try fails", async () => {
  const outbox = await start();
  await outbox.write('A', 'B', 'C');
  refuseNext('unavailable');
  socket.connect();
  await pass();
  expect(delivered()).toEqual([]);
  await pass(1000);
  expect(delivered()).toEqual(['A', 'B', 'C']);
  expect(disk.size).toBe(0);
});

test('tries again at growing intervals, of a minute at most', async () => {
  const outbox = await start();
  socket.connect();
  const times = [];
  jest.spyOn(socket, 'send').mockImplementation(({ clientId }) => {
    times.push(Date.now());
    socket.receive({ type: 'error', clientId, code: 'rate_limited' });
    return true;
  });
  await outbox.write('A');
  await pass(200_000);
  const gaps = times.slice(1).map((time, index) => (time - times[index]) / 1000);
  expect(gaps).toEqual([1, 2, 4, 8, 16, 32, 60, 60]);
});

test('a message is not shown as sending unless it is on disk', async () => {
  const outbox = await start();
  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('Full'));
  await expect(outbox.write('A')).rejects.toThrow('Full');
  await outbox.write('B');
  expect(outbox.entries().map(entry => entry.body)).toEqual(['B']);
});

test('a restart keeps text, files and order, also if the clock was set back', async () => {
  const before = await start();
  await before.add({ to, body: 'A', file: { kept: 'rash' } });
  jest.setSystemTime(Date.now() - HOUR);
  await before.write('B');
  before.stop();
  await start();
  socket.connect();
  await pass();
  expect(socket.stored()).toMatchObject([
    { body: 'A', attachmentKey: 'key-of-rash' },
    { body: 'B' },
  ]);
  expect(files.drop).toHaveBeenCalledWith({ kept: 'rash' });
});

test('a slow upload holds up its own thread, and no other', async () => {
  files.upload = () => new Promise(resolve => setTimeout(resolve, 60_000, { fileKey: 'key' }));
  const outbox = await start();
  socket.connect();
  outbox.add({ to, body: 'Photo', file: { kept: 'rash' } });
  outbox.add({ to, body: 'Text' });
  outbox.add({ to: sibling, body: 'Sibling' });
  await pass(1000);
  expect(delivered()).toEqual(['Sibling']);
  await pass(60_000);
  expect(delivered()).toEqual(['Sibling', 'Photo', 'Text']);
});

test('two tabs lose and double nothing', async () => {
  const [one, two] = [await start(), await start()];
  await one.write('A');
  await pass(1);
  await two.write('B');
  await one.load();
  socket.connect();
  await pass();
  expect(delivered().sort()).toEqual(['A', 'B']);
  expect([disk.size, one.entries(), two.entries()]).toEqual([0, [], []]);
});

test.each([0, 1, 2])(
  'after 24 hours A, B and C have failed, and a retry of number %i sends all, in order',
  async tapped => {
    const outbox = await start();
    await outbox.write('A', 'B', 'C');
    await outbox.add({ to: sibling, body: 'Sibling' });
    await pass(DAY - 1);
    expect(outbox.states()).toEqual(Array(4).fill('sending'));
    await pass(1);
    socket.connect();
    await pass(HOUR);
    expect([delivered(), outbox.states()]).toEqual([[], Array(4).fill('failed')]);
    await outbox.retry(outbox.entries()[tapped].clientId);
    await pass();
    expect([delivered(), outbox.states()]).toEqual([['A', 'B', 'C'], ['failed']]);
    expect(socket.stored()[0].writtenAt).toBe('2027-03-01T12:00:00.000Z');
  },
);

test('a later message takes a failed one along, ahead of it, and with its photo sent afresh', async () => {
  const outbox = await start();
  socket.connect();
  refuseNext('unavailable');
  await outbox.add({ to, body: 'Old', file: { kept: 'rash' } });
  await pass();
  jest.setSystemTime(Date.now() + 4 * DAY);
  await pass(HOUR);
  expect(outbox.states()).toEqual(['failed']);
  await outbox.write('New');
  await pass();
  expect(delivered()).toEqual(['Old', 'New']);
  expect(files.upload).toHaveBeenCalledTimes(2);
});

test('a refused message keeps its text and its cause, holds up nothing, and can be discarded', async () => {
  const outbox = await start();
  await outbox.write('A', 'B');
  refuseNext('wrong_status', 'This doctor has left.');
  socket.connect();
  await pass(HOUR);
  expect(delivered()).toEqual(['B']);
  expect(outbox.entries()).toMatchObject([{ body: 'A', refusal: 'This doctor has left.' }]);
  await outbox.discard(outbox.entries()[0].clientId);
  expect(disk.size).toBe(0);
});

test("the time of writing is the server's, whatever the device's clock says", async () => {
  serverAheadMs = 3 * DAY;
  const outbox = await start();
  await outbox.write('Offline');
  await pass(HOUR);
  socket.connect();
  await outbox.write('Online');
  await pass();
  const times = socket.stored().map(message => message.writtenAt);
  expect(times).toEqual(['2027-03-04T12:00:00.000Z', undefined]);
});

test('a first message, written offline, starts its thread', async () => {
  const outbox = await start();
  await outbox.add({ to: { childId: 'mia', clinicId: 'riverside' }, body: 'Hello' });
  socket.connect();
  await pass();
  expect(openThread).toHaveBeenCalledWith({ childId: 'mia', clinicId: 'riverside' });
  expect(socket.stored()).toMatchObject([{ conversationId: 'started', body: 'Hello' }]);
});

test("a later version's entry is left alone, and does not stop the rest", async () => {
  disk.set('person:pat:unsent:message:new', JSON.stringify({ version: 3 }));
  disk.set('person:pat:unsent:message:damaged', '{"vers');
  const outbox = await start();
  socket.connect();
  await outbox.write('A');
  await pass();
  expect([delivered(), disk.size]).toEqual([['A'], 2]);
});

test.each([
  ['1.0.0', 1, { image: { kept: 'rash' } }],
  ['2.0.0', 2, { file: { kept: 'rash' } }],
])('an outbox that %s saved is sent whole, with its photo', async (_release, version, photo) => {
  const entry = {
    clientId: 'old',
    thread: 'mia:okafor',
    to: { childId: 'mia', doctorId: 'okafor' },
    conversationId: 'thread',
    body: 'A rash',
    writtenAt: Date.now() - HOUR,
    writtenOffline: true,
    tryUntil: Date.now() + 23 * HOUR,
    ...photo,
    order: Date.now() - HOUR,
  };
  disk.set('person:pat:unsent:message:old', JSON.stringify({ version, entry }));
  await (await start()).write('And a fever');
  socket.connect();
  await pass();
  expect(socket.stored()).toMatchObject([
    { clientId: 'old', body: 'A rash', attachmentKey: 'key-of-rash', upToSeq: 0 },
    { body: 'And a fever' },
  ]);
  expect(disk.size).toBe(0);
});

test('Discard is sure only of a message that never left the device, also after a restart', async () => {
  const before = await start();
  await before.write('Reply lost', 'Still behind it');
  jest.spyOn(socket, 'send').mockReturnValue(true);
  socket.connect();
  await pass();
  before.stop();
  socket.drop();
  const outbox = await start();
  const [lost, behind] = outbox.entries().map(({ clientId }) => clientId);
  expect([await outbox.discard(lost), await outbox.discard(behind)]).toEqual([false, true]);
  expect(disk.size).toBe(0);
});

test('a message that the server already has with its first upload counts as delivered', async () => {
  const outbox = await start();
  await outbox.add({ to, body: 'A', file: { kept: 'rash' } });
  refuseNext('already_sent');
  socket.connect();
  await pass();
  expect([delivered(), outbox.entries()]).toEqual([[], []]);
});
