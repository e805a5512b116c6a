import AsyncStorage from '@react-native-async-storage/async-storage';
import { deleteAllLocalFiles } from './localFiles';
import { UNSENT } from './personalStore';
import { endSession, expireSession, session, startSession } from './session';

jest.mock('./localFiles');

const signIn = id => startSession({ token: `token-of-${id}`, user: { id, role: 'guardian' } });
const saved = async () =>
  (await AsyncStorage.getAllKeys()).filter(key => key.startsWith('person:'));

beforeEach(async () => {
  await signIn('pat');
  const { store } = session.getState();
  await store.setItem('cache', 'Records');
  await store.setItem(`${UNSENT}draft`, 'A question');
  deleteAllLocalFiles.mockClear();
  expireSession('token-of-pat');
  await new Promise(resolve => setTimeout(resolve));
});
afterEach(endSession);

test('a session that ends by itself leaves only what is unsent, for its writer', async () => {
  expect(await saved()).toEqual(['person:pat:unsent:draft']);
  await signIn('pat');
  expect(await session.getState().store.getItem(`${UNSENT}draft`)).toBe('A question');
  expect(deleteAllLocalFiles).not.toHaveBeenCalled();
});

test.each([
  ['someone else signs in', () => signIn('noor')],
  ['the sign-out that closed the socket finishes', endSession],
])('that is erased, with its photos, when %s', async (_name, step) => {
  await step();
  expect(await saved()).toEqual([]);
  expect(deleteAllLocalFiles).toHaveBeenCalled();
});
