import { Platform } from 'react-native';
import { pickDocument, pickFromGallery } from './pickers';

const mockAnswer = { assets: [{ uri: 'file:///a.jpg', name: 'a.jpg' }] };
jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => mockAnswer }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: async () => mockAnswer }));

test.each([pickFromGallery, pickDocument])('%p answers once the picker has gone', async pick => {
  jest.useFakeTimers();
  const picked = jest.fn();
  pick({}).then(picked);
  await jest.advanceTimersByTimeAsync(500);
  expect(picked).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(100);
  expect(picked.mock.lastCall[0][0].uri).toBe('file:///a.jpg');
});
