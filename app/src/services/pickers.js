// Each picker gives { uri, name }, or null when the person backs out.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { PDF } from '../../../rules/files.js';
import { onErrand } from '../utils/errand';

const SLIDE_AWAY_MS = 600;

// iOS answers while its picker is still sliding away. A sheet that is closed under the picker in
// that moment is never taken down, and unseen it swallows every touch.
async function pickWith(picker) {
  const { assets } = await onErrand(picker);
  if (Platform.OS === 'ios') await new Promise(resolve => setTimeout(resolve, SLIDE_AWAY_MS));
  return assets?.[0] ?? null;
}

export async function arePhotosDenied() {
  const { granted, canAskAgain } = await getMediaLibraryPermissionsAsync();
  return !granted && !canAskAgain;
}

export const askForPhotos = async () =>
  (await onErrand(requestMediaLibraryPermissionsAsync)).granted;

export async function pickFromGallery() {
  const picked = await pickWith(() => launchImageLibraryAsync({ mediaTypes: ['images'] }));
  return picked && { uri: picked.uri };
}

export async function pickDocument({ imagesOnly }) {
  const type = imagesOnly ? ['image/*'] : ['image/*', PDF];
  const picked = await pickWith(() => getDocumentAsync({ type, base64: false }));
  return picked && { uri: picked.uri, name: picked.name };
}
