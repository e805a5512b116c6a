import { act, fireEvent, screen } from '@testing-library/react-native';
import device from 'expo-local-authentication/build/ExpoLocalAuthentication';
import capture from 'expo-screen-capture/build/ExpoScreenCapture';
import { AppState, Platform } from 'react-native';
import { renderScreen } from '../../../testing/render';
import { session } from '../../services/session';
import { withSystemDialog } from '../../utils/systemDialog';
import { UnlockGate } from './UnlockGate';
import { UnlockRow } from './UnlockRow';

// Only the native half is stood in for.
jest.mock('expo-local-authentication/build/ExpoLocalAuthentication', () => ({}));

const listeners = new Set();

const settle = (ms = 10) => act(() => jest.advanceTimersByTimeAsync(ms));
const answer = success => device.authenticateAsync.mockResolvedValue({ success });
const isLocked = () => screen.queryByText('The app is locked') !== null;
const row = () => screen.queryByRole('switch');

async function become(...states) {
  for (const state of states) {
    act(() => [...listeners].forEach(listener => listener(state)));
    await settle();
  }
}

async function press(element) {
  fireEvent.press(element);
  await settle();
}

const start = () =>
  renderScreen(() => (
    <UnlockGate>
      <UnlockRow />
    </UnlockGate>
  ));

async function startWithGate() {
  await start();
  await press(row());
  expect(row()).toBeChecked();
  answer(false);
}

beforeEach(() => {
  device.authenticateAsync = jest.fn();
  device.getEnrolledLevelAsync = jest.fn(async () => 1);
  answer(true);
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

test('it is off until chosen, and choosing it needs a screen lock and an unlock', async () => {
  await start();
  await become('background', 'active');
  expect(device.authenticateAsync).not.toHaveBeenCalled();
  answer(false);
  await press(row());
  device.getEnrolledLevelAsync.mockResolvedValue(0);
  await press(row());
  expect(screen.getByText(/Set a screen lock/)).toBeTruthy();
  expect(row()).not.toBeChecked();
});

test('leaving locks the app and hides it, and only an unlock opens it', async () => {
  await startWithGate();
  await become('background');
  expect([isLocked(), row()]).toEqual([true, null]);
  await become('active', 'inactive', 'active');
  expect(isLocked()).toBe(true);
  expect(device.authenticateAsync).toHaveBeenCalledTimes(2);
  answer(true);
  await press(screen.getByRole('button', { name: 'Unlock' }));
  expect(isLocked()).toBe(false);
});

test('it starts locked, and signing out is always a way on', async () => {
  await startWithGate();
  screen.unmount();
  await start();
  expect(isLocked()).toBe(true);
  await press(screen.getByRole('button', { name: 'Sign out' }));
  expect(session.getState().user).toBeNull();
  screen.unmount();
  await start();
  expect(isLocked()).toBe(false);
});

test('a device whose screen lock was removed gets in', async () => {
  await startWithGate();
  device.getEnrolledLevelAsync.mockResolvedValue(0);
  await become('background', 'active');
  expect(isLocked()).toBe(false);
});

test('our own picker does not lock it, but being left in one does', async () => {
  const underPicker = Platform.OS === 'android' ? 'background' : 'inactive';
  await startWithGate();
  await withSystemDialog(() => become(underPicker));
  await become('active');
  expect(isLocked()).toBe(false);

  await withSystemDialog(() => become('background'));
  await settle(6 * 60_000);
  await become('active');
  expect(isLocked()).toBe(true);
});

test('the app switcher shows nothing of the app while the gate is on', async () => {
  const isIos = Platform.OS === 'ios';
  const hide = isIos ? capture.enableAppSwitcherProtection : capture.preventScreenCapture;
  const show = isIos ? capture.disableAppSwitcherProtection : capture.allowScreenCapture;
  [hide, show].forEach(mock => mock.mockClear());
  await startWithGate();
  expect([hide.mock.calls.length, show.mock.calls.length]).toEqual([1, 0]);
  await become('inactive');
  expect(screen.queryByLabelText('Hidden') !== null).toBe(isIos);
  await become('active');
  expect([screen.queryByLabelText('Hidden'), isLocked()]).toEqual([null, false]);
  await press(row());
  expect(show).toHaveBeenCalledTimes(1);
});
