import { act, fireEvent, screen } from '@testing-library/react-native';
import { DAY } from '../../../../rules/calendar.js';
import { personWithRole, refusal, renderScreen } from '../../../testing/render';
import { useMessaging } from '../../hooks/messages/useMessaging';
import { useLiveSession } from '../../hooks/useLiveSession';
import { socket } from '../../services/socket';
import Conversation from './Conversation';

jest.mock('../../services/socket', () => ({
  socket: require('../../../testing/echoSocket').createEchoSocket(),
}));

const thread = {
  id: 'thread',
  childId: 'mia',
  doctorId: 'doctor-id',
  child: { id: 'mia', fullName: 'Mia Rivera', dateOfBirth: '2020-04-05' },
  doctor: { id: 'doctor-id', fullName: 'Dr. Okafor' },
  guardian: { id: 'guardian-id', fullName: 'Pat Rivera' },
  clinic: {
    id: 'riverside',
    name: 'Riverside',
    phone: '+12125550100',
    timezone: 'America/New_York',
  },
  open: true,
};
const from = role => ({
  conversationId: thread.id,
  senderId: `${role}-id`,
  senderName: thread[role].fullName,
  fromFamily: role === 'guardian',
});

function SignedIn(props) {
  useLiveSession();
  useMessaging();
  return <Conversation {...props} />;
}

const settle = (step, ms = 50) =>
  act(async () => {
    step?.();
    await jest.advanceTimersByTimeAsync(ms);
  });

async function open(role, replies) {
  const rendered = await renderScreen(SignedIn, {
    user: personWithRole(role),
    params: { conversationId: thread.id },
    replies: {
      'GET /conversations/thread': thread,
      'GET /conversations/thread/messages': () => ({ items: socket.stored().toReversed() }),
      'POST /conversations/thread/read': {},
      ...replies,
    },
  });
  await settle();
  await settle();
  return rendered;
}

async function send(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  await settle(() => fireEvent.press(screen.getByRole('button', { name: 'Send' })));
}

beforeEach(() => {
  jest.setSystemTime(new Date('2027-03-01T12:00:00Z'));
  socket.reset(from('guardian'));
});

test('a message goes from sending to sent to read', async () => {
  await open('guardian');
  await settle(() => socket.setReachable(false));
  await send(' A fever ');
  expect(screen.getByText('sending')).toBeVisible();
  expect(screen.getByText('Not delivered yet. Call if urgent.')).toBeVisible();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue('');

  await settle(() => socket.setReachable(true));
  expect(screen.getAllByText('A fever')).toHaveLength(1);
  expect(screen.getByText('sent')).toBeVisible();
  expect(screen.queryByText(/Not delivered/)).toBeNull();

  const mark = { type: 'message.read', conversationId: thread.id, upToSeq: 1, byFamily: false };
  await settle(() => socket.receive(mark));
  expect(screen.getByText('read')).toBeVisible();
});

test('after a day it offers a retry, which delivers it', async () => {
  await open('guardian');
  await settle(() => socket.setReachable(false));
  await send('A fever');
  await settle(() => jest.setSystemTime(Date.now() + DAY), 5000);
  await settle(() => socket.setReachable(true));
  expect(socket.stored()).toEqual([]);
  await settle(() => fireEvent.press(screen.getByText('failed – tap to retry')));
  expect(socket.stored()).toMatchObject([{ body: 'A fever' }]);
});

test('an invisible text cannot be sent, and one that is too long stays in the box with the reason', async () => {
  await open('guardian');
  fireEvent.changeText(screen.getByLabelText('Message'), '\u200B ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await send('a'.repeat(2003));
  expect(screen.getByText(/Too long by 3/)).toBeVisible();
  expect(screen.getByLabelText('Message').props.value).toHaveLength(2003);
  expect(socket.stored()).toEqual([]);
});

test('the doctor sees when a late message was written, and it is read once on screen', async () => {
  socket.store({ ...from('guardian'), body: 'A fever', writtenAt: '2027-03-01T02:40:00Z' });
  const { requests } = await open('doctor');
  expect(
    screen.getByText(/^Written (Yesterday|Sun, Feb 28) at 9:40 PM.* · arrived 7:00 AM$/),
  ).toBeVisible();
  const marks = () => requests.filter(({ route }) => route.endsWith('/read'));
  expect(marks()).toEqual([]);
  const viewableItems = [{ key: socket.stored()[0].id }];
  await settle(() =>
    fireEvent(screen.getByLabelText('Messages'), 'viewableItemsChanged', { viewableItems }),
  );
  await settle();
  expect(marks().map(({ body }) => body)).toEqual([{ upToSeq: 1 }]);
  expect(screen.getByRole('button', { name: 'Start audio visit' })).toBeVisible();
});

test('a message that skips a place brings the missing one with it', async () => {
  await open('guardian');
  const [, message] = ['Missed', 'Told'].map(body => socket.store({ ...from('doctor'), body }));
  await settle(() => socket.receive({ type: 'message.new', message }));
  expect(screen.getByText('Missed')).toBeVisible();
  expect(screen.getByText('Told')).toBeVisible();
  expect(screen.queryByText('Start audio visit')).toBeNull();
});

test("a thread that is not this person's shows only the refusal", async () => {
  const denied = refusal(403, { code: 'forbidden', message: 'You do not have access to this.' });
  await open('guardian', { 'GET /conversations/thread': denied });
  expect(screen.getByText('You do not have access to this.')).toBeVisible();
  expect(screen.queryByLabelText('Message')).toBeNull();
});
