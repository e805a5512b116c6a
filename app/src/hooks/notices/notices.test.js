// The whole app on a phone, over stand-ins for the socket and for the phone's notifications.
import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';
import launcher from 'expo-intent-launcher/build/ExpoIntentLauncher';
import unlock from 'expo-local-authentication/build/ExpoLocalAuthentication';
import { Alert, Linking, Platform } from 'react-native';
import { HOUR, MINUTE } from '../../../../rules/calendar.js';
import { device, resetDevice, tap } from '../../../testing/nativeNotifications';
import { personWithRole, renderApp } from '../../../testing/render';
import { endSession, session } from '../../services/session';
import { socket } from '../../services/socket';

jest.mock('../../services/socket', () => ({
  socket: require('../../../testing/echoSocket').createEchoSocket(),
}));
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({}));

const NOW = Date.parse('2027-03-01T14:00:00Z');
const child = { id: 'mia', fullName: 'Mia Rivera', dateOfBirth: '2022-01-01', allergies: [] };

const appointmentAt = (time, fields) => ({
  id: 'visit',
  childId: child.id,
  type: 'clinic',
  status: 'booked',
  date: new Date(time).toISOString().slice(0, 10),
  startsAt: new Date(time).toISOString(),
  endsAt: new Date(time + 15 * MINUTE).toISOString(),
  queue: null,
  child,
  doctor: { fullName: 'Dr. Okafor' },
  clinic: { timezone: 'America/New_York' },
  ...fields,
});

let count = 0;
const ready = () => ({
  id: `notice-${++count}`,
  kind: 'ready',
  createdAt: new Date(NOW).toISOString(),
  appointmentId: 'visit',
  title: "It's your turn",
  text: 'Dr. Okafor will see Mia Rivera now.',
  path: '/app/appointments/visit',
  toggle: 'queue',
  seen: false,
});

const settle = () => act(() => jest.advanceTimersByTimeAsync(500));

async function start({ notifications, appointments = [] } = {}) {
  const server = { notices: [], appointments };
  const replies = {
    'GET /children': { items: [child] },
    'GET /notices': () => ({ items: server.notices }),
    'GET /appointments': ({ params }) => ({
      items: params.view === 'upcoming' ? server.appointments : [],
    }),
    [`POST /notices/notice-${count + 1}/seen`]: {},
  };
  const user = { ...personWithRole('guardian'), notifications };
  const { requests } = await renderApp({ user, replies });
  await settle();
  return {
    requests,
    reported: () => requests.filter(({ route }) => route.endsWith('/seen')).length,
    async send(notice) {
      server.notices = [notice, ...server.notices];
      act(() => socket.receive({ type: 'notice.new', ...notice }));
      await settle();
    },
    async change(topic, items) {
      server[topic] = items;
      act(() => socket.receive({ type: 'stale', keys: [[topic]] }));
      await settle();
    },
  };
}

async function setForeground(isForeground) {
  act(() => focusManager.setFocused(isForeground));
  await settle();
}

const scheduledTimes = () =>
  Object.fromEntries([...device.scheduled].map(([tag, { trigger }]) => [tag, trigger.date]));

beforeEach(() => {
  jest.setSystemTime(NOW);
  focusManager.setFocused(true);
  resetDevice();
  device.permission = device.answer;
});

test('a notice in the background becomes a notification, and is not reported as shown', async () => {
  const app = await start();
  await setForeground(false);
  await app.send(ready());
  expect(device.presented.get('ready:visit').content.title).toBe("It's your turn");
  expect(app.reported()).toBe(0);

  act(() => tap('ready:visit'));
  await setForeground(true);
  expect(app.requests.map(({ route }) => route)).toContain('GET /appointments/visit');
  expect(app.reported()).toBe(1);
});

test('a notification goes when its notice is outdated', async () => {
  const app = await start();
  await setForeground(false);
  await app.send(ready());
  expect(device.presented.size).toBe(1);
  await app.change('notices', []);
  expect(device.presented.size).toBe(0);
});

test('a notice that came while the connection was down alerts too, once', async () => {
  const app = await start();
  await setForeground(false);
  const notice = ready();
  await app.change('notices', [notice]);
  expect(device.presented.delete('ready:visit')).toBe(true);
  await app.send(notice);
  expect(device.presented.size).toBe(0);
});

test('behind the unlock cover a notice is not reported until the app is unlocked', async () => {
  unlock.getEnrolledLevelAsync = async () => 1;
  unlock.authenticateAsync = async () => ({ success: false });
  await start();
  await session.getState().store.setItem('unlock', 'on');
  screen.unmount();
  const app = await start();
  await app.send(ready());
  expect([app.reported(), device.presented.size]).toEqual([0, 1]);

  unlock.authenticateAsync = async () => ({ success: true });
  fireEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  await settle();
  expect(app.reported()).toBe(1);
});

test('with its toggle off a notice raises no alert, and its banner still shows', async () => {
  const app = await start({ notifications: { queue: false } });
  await setForeground(false);
  await app.send(ready());
  expect(device.presented.size).toBe(0);
  expect(screen.getByRole('button', { name: /It's your turn/ })).toBeOnTheScreen();
});

test('a kind that this version does not know is shown by its words', async () => {
  const app = await start();
  await app.send({ ...ready(), kind: 'novel', title: 'Something new', toggle: null });
  expect(screen.getByRole('button', { name: /^Something new/ })).toBeOnTheScreen();
});

test('a notice about the family as a whole leads back to Home', async () => {
  const app = await start();
  fireEvent.press(screen.getByRole('button', { name: 'Settings' }));
  await settle();
  await app.send({ ...ready(), kind: 'access', path: '/app/home', toggle: null });
  expect(app.reported()).toBe(1);
  fireEvent.press(screen.getByRole('button', { name: 'Open' }));
  await settle();
  expect(screen.getByRole('tab', { name: /^Home/ })).toBeSelected();
});

test("opening a record by any way dismisses that record's notice", async () => {
  const app = await start();
  const notice = { ...ready(), kind: 'record', recordId: 'lab', path: '/app/records/lab' };
  await setForeground(false);
  await app.send(notice);
  const [, onLink] = Linking.addEventListener.mock.lastCall;
  act(() => onLink({ url: 'pediatric-telemedicine://app/records/lab' }));
  await setForeground(true);
  expect(app.requests.map(({ route }) => route)).toContain(`DELETE /notices/${notice.id}`);
});

test('reminders follow a move, a cancellation and a sign-out', async () => {
  const app = await start({ appointments: [appointmentAt(NOW + 48 * HOUR)] });
  expect(scheduledTimes()).toEqual({
    'tomorrow:visit': NOW + 24 * HOUR,
    'soon:visit': NOW + 47 * HOUR,
  });
  await app.change('appointments', [appointmentAt(NOW + 20 * HOUR)]);
  expect(scheduledTimes()).toEqual({ 'soon:visit': NOW + 19 * HOUR });
  await app.change('appointments', [appointmentAt(NOW + 20 * HOUR, { stranded: true })]);
  expect(scheduledTimes()).toEqual({});
  await app.change('appointments', [appointmentAt(NOW + 20 * HOUR, { type: 'video' })]);
  expect(scheduledTimes()).toEqual({ 'soon:visit': NOW + 20 * HOUR - 10 * MINUTE });
  await app.change('appointments', []);
  expect(scheduledTimes()).toEqual({});

  await app.change('appointments', [appointmentAt(NOW + 48 * HOUR)]);
  await setForeground(false);
  await app.send(ready());
  await act(endSession);
  await settle();
  expect([device.scheduled.size, device.presented.size]).toEqual([0, 0]);
});

test('siblings on one trip have each reminder once', async () => {
  const endsAt = new Date(NOW + 48.25 * HOUR).toISOString();
  const leo = { id: 'other', child: { id: 'leo', fullName: 'Leo' } };
  await start({
    appointments: [appointmentAt(NOW + 48 * HOUR, { endsAt }), appointmentAt(NOW + 49 * HOUR, leo)],
  });
  expect(scheduledTimes()).toEqual({
    'tomorrow:visit': NOW + 24 * HOUR,
    'soon:visit': NOW + 47 * HOUR,
  });
  expect(device.scheduled.get('soon:visit').content.title).toMatch(/Mia.* and Leo$/);
});

test('"Time to come in" is scheduled from the last estimate, and says that it is one', async () => {
  const away = (minutes, fields) =>
    appointmentAt(NOW + 30 * MINUTE, {
      status: 'checked_in',
      queue: {
        position: 4,
        waitMinutes: 45,
        away: true,
        comeInAt: new Date(NOW + minutes * MINUTE).toISOString(),
        ...fields,
      },
    });
  const app = await start({ appointments: [away(20)], notifications: { reminders: false } });
  await app.change('appointments', [away(35), appointmentAt(NOW + 48 * HOUR, { id: 'later' })]);
  expect(scheduledTimes()).toEqual({ 'come_in:visit': NOW + 35 * MINUTE });
  expect(device.scheduled.get('come_in:visit').content.body).toMatch(/By the last estimate/);
  await app.change('appointments', [away(35, { away: false })]);
  expect(scheduledTimes()).toEqual({});
});

test('the permission is asked for once a visit is booked, and not at the start', async () => {
  resetDevice();
  const app = await start();
  expect(screen.queryByText('Turn on alerts for your visits')).toBeNull();
  await app.change('appointments', [appointmentAt(NOW + 48 * HOUR)]);
  expect([device.permission.granted, device.scheduled.size]).toEqual([false, 0]);
  fireEvent.press(screen.getByRole('button', { name: 'Turn on alerts for your visits' }));
  await settle();
  expect(device.scheduled.size).toBe(2);
  expect(screen.queryByText('Turn on alerts for your visits')).toBeNull();
});

test('a device keeps its token, which is its own', async () => {
  const app = await start();
  act(() => socket.receive({ type: 'ready', now: Date.now() }));
  await settle();
  const tokens = app.requests.filter(({ route }) => route === 'POST /devices');
  expect(tokens.at(-1).body.pushToken).toMatch(/^local:.{36}$/);
  expect(await session.getState().store.getItem('pushToken')).toBe(tokens.at(-1).body.pushToken);
});

test('a toast goes when its notice is outdated', async () => {
  const app = await start();
  fireEvent.press(screen.getByRole('tab', { name: /^Records/ }));
  await settle();
  const title = 'A new message about Mia Rivera';
  await app.send({ ...ready(), kind: 'message', title, text: 'Read it.', toggle: 'messages' });
  await settle();
  expect(screen.getByText(`${title}. Read it.`)).toBeOnTheScreen();
  await app.change('notices', []);
  expect(screen.queryByText(`${title}. Read it.`)).toBeNull();
});

test('Home shows two notices, and on the day of a visit only a change of plan', async () => {
  const app = await start();
  const records = [ready(), ready()].map(notice => ({ ...notice, kind: 'record', title: 'News' }));
  await app.change('notices', records);
  expect(screen.getAllByText('News')).toHaveLength(2);
  await app.change('appointments', [appointmentAt(NOW + HOUR)]);
  await app.change('notices', [...records, { ...ready(), kind: 'moved', title: 'Moved' }]);
  expect(screen.getByText('Moved')).toBeOnTheScreen();
  expect(screen.queryByText('News')).toBeNull();
  fireEvent.press(screen.getByText('Show 2 notices'));
  expect(screen.getAllByText('News')).toHaveLength(2);
});

test('"Time to come in" vibrates, and Android 14 is asked once to let it be on time', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(34);
  const ask = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const queue = { position: 4, away: true, comeInAt: new Date(NOW + HOUR).toISOString() };
  await start({ appointments: [appointmentAt(NOW + HOUR, { status: 'checked_in', queue })] });
  const { channelId } = device.scheduled.get('come_in:visit').trigger;
  expect(device.channels.get(channelId).enableVibrate).toBe(true);

  await ask.mock.lastCall?.[2].at(-1).onPress();
  await setForeground(false);
  device.scheduled.clear();
  await setForeground(true);
  expect([...device.scheduled.keys()]).toEqual(['come_in:visit']);
  const opened = [
    'android.settings.REQUEST_SCHEDULE_EXACT_ALARM',
    { data: 'package:org.pediatrictelemedicine.app' },
  ];
  const expected = Platform.OS === 'android' ? [opened] : [];
  expect(launcher.startActivity.mock.calls).toEqual(expected);
  expect(ask).toHaveBeenCalledTimes(expected.length);
  version.mockRestore();
});
