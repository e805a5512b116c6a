// Each picker gives { uri, name }, or null when the person backs out.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { PDF } from '../../../rules/files.js';
import { withSystemDialog } from '../utils/systemDialog';

const SLIDE_AWAY_MS = 600;

// iOS resolves while its picker is still animating out. A modal closed during that animation stays
// mounted, invisible, and blocks all touches. So this waits for the animation.
async function pickWith(picker) {
  const { assets } = await withSystemDialog(picker);
  if (Platform.OS === 'ios') await new Promise(resolve => setTimeout(resolve, SLIDE_AWAY_MS));
  return assets?.[0] ?? null;
}

export async function arePhotosDenied() {
  const { granted, canAskAgain } = await getMediaLibraryPermissionsAsync();
  return !granted && !canAskAgain;
}

export const askForPhotos = async () =>
  (await withSystemDialog(requestMediaLibraryPermissionsAsync)).granted;

export async function pickFromGallery() {
  const picked = await pickWith(() => launchImageLibraryAsync({ mediaTypes: ['images'] }));
  return picked && { uri: picked.uri };
}

export async function pickDocument({ imagesOnly }) {
  const type = imagesOnly ? ['image/*'] : ['image/*', PDF];
  const picked = await pickWith(() => getDocumentAsync({ type, base64: false }));
  return picked && { uri: picked.uri, name: picked.name };
}
