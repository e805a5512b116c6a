import AsyncStorage from '@react-native-async-storage/async-storage';
import { Directory, Paths } from 'expo-file-system';
import * as SecureStore from 'expo-secure-store';

const TOKEN = 'token';
const USER = 'user';
const BUNDLED_FONTS = 'ExponentAsset';
const keychain = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const storageFor = () => AsyncStorage;

export async function readSession() {
  const user = await AsyncStorage.getItem(USER);
  const token = await SecureStore.getItemAsync(TOKEN, keychain);
  return token && user ? { token, user: JSON.parse(user) } : null;
}

export async function writeSession({ token, user }) {
  await SecureStore.setItemAsync(TOKEN, token, keychain);
  await AsyncStorage.setItem(USER, JSON.stringify(user));
}

export async function eraseSession() {
  await AsyncStorage.removeItem(USER);
  await SecureStore.deleteItemAsync(TOKEN, keychain);
  // Pickers, the camera and downloads all leave their copies in the cache folder.
  for (const entry of new Directory(Paths.cache).list()) {
    try {
      if (!entry.name.startsWith(BUNDLED_FONTS)) entry.delete();
    } catch {
      // The system keeps entries of its own there, which an app may not delete.
    }
  }
}

export const isSessionKey = key => key === USER;

export const watchOtherTabs = () => () => {};
