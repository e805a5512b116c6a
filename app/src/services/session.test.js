import AsyncStorage from '@react-native-async-storage/async-storage';
import { getItemAsync } from 'expo-secure-store';
import { endSession, expireSession, session, startSession, updateUser } from './session';

const pat = { id: 'pat', role: 'guardian' };
const sam = { id: 'sam', role: 'guardian' };
const store = () => session.getState().store;

beforeEach(() => startSession({ token: 'first-token', user: pat }));
afterEach(endSession);

test('the token is in the keychain and nowhere else', async () => {
  expect(await getItemAsync('token')).toBe('first-token');
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain('first-token');
});

test('signing out leaves nothing, not even a write that comes late', async () => {
  const patsStore = store();
  await patsStore.setItem('draft', 'A rash');
  await endSession();
  await patsStore.setItem('cache', 'late');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await getItemAsync('token')).toBeNull();
});

test('the next person finds nothing of the last', async () => {
  await store().setItem('draft', 'A rash');
  await startSession({ token: 'other', user: sam });
  expect(await store().getItem('draft')).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual(['user']);
});

test('a new token keeps drafts, and a refusal of the old one ends nothing', async () => {
  await store().setItem('draft', 'A rash');
  await startSession({ token: 'second-token', user: pat });
  expireSession('first-token');
  expect(await store().getItem('draft')).toBe('A rash');
});

test('an account that arrives after sign-out signs nobody in', async () => {
  await endSession();
  await updateUser(pat);
  expect(session.getState().user).toBeNull();
});
