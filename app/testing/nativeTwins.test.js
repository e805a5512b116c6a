// A file with a `.web.js` twin never runs in the browser tests, so each has a check here.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import * as calendar from 'expo-calendar/legacy';
import { File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { Alert, Appearance, AppState, Linking, Platform, Share } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text } from '../src/components/common';
import { JUST_MOVED_MS } from '../src/components/lists/justMoved';
import { t } from '../src/utils/i18n';
import { renderScreen } from './render';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(async () => ({ action: 'saved' })),
  requestCalendarPermissionsAsync: async () => ({ granted: false }),
}));
jest.mock('expo-localization', () => ({ getLocales: jest.fn(() => [{ languageCode: 'en' }]) }));
jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => {}) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const source = path.join(__dirname, '../src');
const twins = readdirSync(source, { recursive: true })
  .filter(file => file.endsWith('.web.js'))
  .map(file => file.replace('.web.js', '').replaceAll(path.sep, '/'));

// These have a test file of their own, which runs them against their native modules' stand-ins.
const testedIn = {
  'components/calls/StreamView': 'screens/calls/Call',
  'components/inputs/DateTimeInput': 'components/inputs/DateTimeFields',
  'components/common/doubleTap': 'components/common/Touchable',
  'components/files/CameraCapture': 'components/files/FileSources',
  'components/files/PdfDocument': 'components/files/FileViewer',
  'components/unlock/UnlockGate': 'components/unlock/UnlockGate',
  'navigation/navigators': 'navigation/Navigation',
  'services/calls/webRtc': 'screens/calls/Call',
  'services/download': 'services/files',
  'services/localFiles': 'services/files',
  'services/notices/systemNotifications': 'hooks/notices/notices',
  'services/toJpeg': 'components/files/FileSources',
};

// On a phone these are empty stubs or re-exports, with no behavior to check.
const stubs = [
  'components/common/Pressable',
  'components/messages/composerInput',
  'hooks/files/useContentUri',
  'hooks/keyboardFocus',
  'hooks/messages/useClosingWarning',
  'hooks/useFormattedPhone',
  'navigation/useNavigationRestore',
  'services/calls/wakeLock',
  'services/followedToken',
  'services/installation',
  'services/keyboardViewport',
  'services/offlineCopy',
  'services/sharedChunks',
  'theme/fonts',
  'utils/newId',
  'utils/restartApp',
];

const checks = {
  async 'services/invitationLinks'({ watchLinks }) {
    jest.spyOn(Linking, 'getInitialURL').mockResolvedValueOnce('first');
    const listen = jest.spyOn(Linking, 'addEventListener');
    const onLink = jest.fn();
    await watchLinks(onLink);
    listen.mock.lastCall[1]({ url: 'later' });
    expect(onLink.mock.calls).toEqual([['first'], ['later']]);
  },

  async 'services/print'({ printHtml }) {
    await printHtml('<p>A code</p>');
    expect(printAsync).toHaveBeenCalledWith({ html: '<p>A code</p>' });
  },

  async 'services/shareText'({ shareText }) {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({});
    await shareText('A code');
    expect(share).toHaveBeenCalledWith({ message: 'A code' });
  },

  'components/calls/permissionHelp'({ HOW_TO_ALLOW, openSettings }) {
    expect(t(HOW_TO_ALLOW.camera)).toMatch(/phone's Settings, allow the camera/);
    openSettings();
    expect(Linking.openSettings).toHaveBeenCalled();
  },

  async 'components/common/confirm'({ confirm }) {
    const alert = jest.spyOn(Alert, 'alert');
    const answerAfter = tap => {
      const answer = confirm({ title: 'Delete?', confirmLabel: 'Delete' });
      const [, , [cancel, accept], { onDismiss }] = alert.mock.lastCall;
      ({ cancel: cancel.onPress, accept: accept.onPress, back: onDismiss })[tap]();
      return answer;
    };
    const answers = await Promise.all(['accept', 'cancel', 'back'].map(answerAfter));
    expect(answers).toEqual([true, false, false]);
  },

  'components/common/keyboard'({ FormScroll }) {
    render(<FormScroll keyboardShouldPersistTaps="handled" />);
    const { props } = screen.UNSAFE_getByType(KeyboardAwareScrollView);
    expect(props.keyboardShouldPersistTaps).toBe('handled');
    expect(props.bottomOffset).toBeGreaterThan(44);
  },

  'components/lists/useRowGuard'({ useRowGuard }) {
    const { result, rerender } = renderHook(useRowGuard, { initialProps: { id: 'mia', place: 0 } });
    const layOutAt = y => result.current.onLayout({ nativeEvent: { layout: { y } } });
    function dropsTouchAfter(change) {
      jest.advanceTimersByTime(JUST_MOVED_MS);
      change();
      return result.current.onStartShouldSetResponderCapture();
    }
    layOutAt(0);
    expect(dropsTouchAfter(() => layOutAt(0))).toBe(false);
    expect(dropsTouchAfter(() => layOutAt(60))).toBe(true);
    expect(dropsTouchAfter(() => rerender({ id: 'mia', place: 0 }))).toBe(false);
    expect(dropsTouchAfter(() => rerender({ id: 'mia', place: 1 }))).toBe(true);
  },

  async 'components/messages/BottomUpList'({ BottomUpList }) {
    const onAtEnd = jest.fn();
    const list = { rows: [{ key: 'newest' }], nearEnd: 80, watchedKeys: [], onAtEnd };
    await renderScreen(() => <BottomUpList {...list} renderRow={row => <Text>{row.key}</Text>} />);
    const size = { height: 600, width: 300 };
    for (const y of [200, 20]) {
      const nativeEvent = { contentOffset: { y }, contentSize: size, layoutMeasurement: size };
      fireEvent.scroll(screen.getByText('newest'), { nativeEvent });
    }
    expect(onAtEnd.mock.calls).toEqual([[false], [true]]);
  },

  async 'services/addToCalendar'({ addToCalendar }) {
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('17.0');
    const appointment = {
      type: 'clinic',
      reason: 'A rash',
      startsAt: '2027-03-02T14:00:00.000Z',
      endsAt: '2027-03-02T14:15:00.000Z',
      child: { fullName: 'Mia' },
      doctor: { fullName: 'Dr. Okafor' },
      clinic: { name: 'Riverside', address: '12 River Road', timezone: 'America/New_York' },
    };
    await addToCalendar(appointment);
    expect(calendar.createEventInCalendarAsync).toHaveBeenCalledWith({
      title: 'Clinic visit: Mia with Dr. Okafor',
      location: 'Riverside, 12 River Road',
      notes: 'Check in from the app or at the front desk.',
      startDate: new Date(appointment.startsAt),
      endDate: new Date(appointment.endsAt),
      timeZone: 'America/New_York',
      alarms: [{ relativeOffset: -60 }],
    });

    version.mockReturnValue('16.7');
    const refusal = await addToCalendar(appointment).catch(({ message }) => message);
    expect(/Allow the calendar/.test(refusal)).toBe(Platform.OS === 'ios');
    version.mockRestore();
  },

  'services/connectivity'({ watchConnectivity }) {
    watchConnectivity();
    expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
    const [onNetwork] = NetInfo.addEventListener.mock.lastCall;
    const [, onAppState] = AppState.addEventListener.mock.lastCall;
    const state = () => [onlineManager.isOnline(), focusManager.isFocused()];

    onNetwork({ isConnected: false });
    onAppState('background');
    expect(state()).toEqual([false, false]);

    // The signal came back while the app slept, and nothing said so.
    NetInfo.refresh.mockImplementationOnce(() => onNetwork({ isConnected: true }));
    onAppState('active');
    expect(state()).toEqual([true, true]);
  },

  'services/deviceLanguage'({ deviceLanguage }) {
    getLocales.mockReturnValueOnce([{ languageCode: 'es' }, { languageCode: 'en' }]);
    expect(deviceLanguage()).toBe('es');
    getLocales.mockReturnValueOnce([{ languageCode: null }]);
    expect(deviceLanguage()).toBe('en');
  },

  async 'services/deviceStorage'({ writeSession, readSession, eraseSession }) {
    const session = { token: 'secret', user: { id: 'pat' } };
    await writeSession(session);
    expect(await readSession()).toEqual(session);
    for (const name of ['photo.jpg', 'ExponentAsset-1.ttf']) new File(Paths.cache, name).write('1');
    await eraseSession();
    expect(await readSession()).toBeNull();
    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['ExponentAsset-1.ttf']);

    // iOS keeps the keychain when the app is removed.
    await writeSession(session);
    await AsyncStorage.clear();
    expect(await readSession()).toBeNull();
  },

  async 'services/saveFile'({ saveFile }) {
    await saveFile({ path: '/files/key', fileName: 'Scan [2^3].pdf', mimeType: 'application/pdf' });
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/Scan%20_2_3_\.pdf$/), {
      mimeType: 'application/pdf',
    });
  },

  'services/serverUrl'() {
    process.env.EXPO_PUBLIC_SERVER_URL = 'https://clinic.example/';
    jest.isolateModules(() => {
      expect(require('../src/services/serverUrl').serverUrl).toBe('https://clinic.example');
    });
    delete process.env.EXPO_PUBLIC_SERVER_URL;
  },

  async 'theme/ColorRoot'({ ColorRoot }) {
    const setScheme = jest.spyOn(Appearance, 'setColorScheme');
    render(<ColorRoot choice="dark" scheme="dark" />);
    await act(async () => screen.rerender(<ColorRoot choice="system" scheme="light" />));
    expect(setScheme.mock.calls).toEqual([['dark'], ['unspecified']]);
  },

  'utils/intl'() {
    const { ListFormat, Locale, PluralRules } = Intl;
    const missingOnPhones = { ListFormat, Locale, PluralRules };
    for (const name of Object.keys(missingOnPhones)) delete Intl[name];
    try {
      jest.isolateModules(() => require('../src/utils/intl'));
      expect(new Intl.ListFormat('es').format(['Mia', 'Leo'])).toBe('Mia y Leo');
      expect(new Intl.PluralRules('es').select(1)).toBe('one');
    } finally {
      Object.assign(Intl, missingOnPhones);
    }
  },
};

function namesExportedBy(file) {
  const code = readFileSync(path.join(source, file), 'utf8');
  const exports = /^export (?:(?:async )?function|const|\{(?: \w+ as)?) (\w+)/gm;
  return [...code.matchAll(exports)].map(([, name]) => name);
}

test('each twin has a check or is listed as a stub', () => {
  expect([...Object.keys({ ...checks, ...testedIn }), ...stubs].sort()).toEqual([...twins].sort());
  const files = readdirSync(source, { recursive: true });
  for (const file of Object.values(testedIn)) expect(files).toContain(path.join(`${file}.test.js`));
});

test.each(twins)("%s loads with no native code, and has what the web's has", twin => {
  const onTheWeb = namesExportedBy(`${twin}.web.js`);
  // Only the polyfills export nothing.
  expect(onTheWeb.length === 0).toBe(twin === 'utils/intl');
  expect(Object.keys(require(`../src/${twin}`))).toEqual(expect.arrayContaining(onTheWeb));
});

test.each(Object.keys(checks))('%s does its job', twin => checks[twin](require(`../src/${twin}`)));
