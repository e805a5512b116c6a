import { socket } from '../socket';
import { createLocalNotifier } from './localNotifier';

function listenAs(role) {
  const handlers = {};
  jest.spyOn(socket, 'on').mockImplementation((type, handler) => (handlers[type] = handler));
  const texts = [];
  createLocalNotifier({ role }).onReceive(notice => texts.push(notice.text));
  const queue = (position, status, doctorId = 'd') =>
    handlers['queue.updated']({
      doctorId,
      entries: [{ appointmentId: doctorId, position, status }],
    });
  const message = (senderName, fromFamily) =>
    handlers['message.new']({ message: { senderName, fromFamily, body: 'A rash' } });
  return { texts, queue, message };
}

test('each stage of the queue is told once, however often the queue is sent', () => {
  const { texts, queue } = listenAs('guardian');
  queue(2, 'checked_in');
  queue(1, 'checked_in');
  queue(3, 'waiting', 'another doctor');
  queue(1, 'checked_in');
  queue(1, 'in_consult');
  queue(1, 'in_consult');
  expect(texts).toEqual(["You're next.", 'The doctor is ready.']);
});

test("the desk is told of a family's message, and not of a colleague's or of the queue", () => {
  const { texts, queue, message } = listenAs('staff');
  queue(1, 'checked_in');
  message('Sam', false);
  message('Pat', true);
  expect(texts).toEqual(['New message from Pat.']);
});

test('a device keeps its token', async () => {
  const items = new Map();
  const store = { getItem: key => items.get(key), setItem: (key, text) => items.set(key, text) };
  const register = () => createLocalNotifier({ role: 'guardian', store }).register();
  const token = await register();
  expect(token).toMatch(/^local:.{36}$/);
  expect(await register()).toBe(token);
});
