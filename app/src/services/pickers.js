// Each picker gives a list of { uri, name }, which is empty when the person backs out. `limit` is how
// many are wanted. Only a phone's gallery holds the person to it.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchCameraAsync,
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
  return assets ?? [];
}

export async function arePhotosDenied() {
  const { granted, canAskAgain } = await getMediaLibraryPermissionsAsync();
  return !granted && !canAskAgain;
}

export const askForPhotos = async () =>
  (await withSystemDialog(requestMediaLibraryPermissionsAsync)).granted;

export async function pickFromGallery({ limit = 1 }) {
  const options = {
    mediaTypes: ['images'],
    // "Compatible" has iOS hand over a JPEG, whichever kind of HEIF the photo is kept in.
    preferredAssetRepresentationMode: 'compatible',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  };
  const picked = await pickWith(() => launchImageLibraryAsync(options));
  return picked.map(({ uri }) => ({ uri }));
}

// In a browser this is an <input capture>, which must be opened within the tap.
export async function pickFromCameraApp() {
  const options = { mediaTypes: ['images'], cameraType: 'back' };
  const picked = await pickWith(() => launchCameraAsync(options));
  return picked.map(({ uri }) => ({ uri }));
}

export async function pickDocument({ imagesOnly, limit = 1 }) {
  const type = imagesOnly ? ['image/*'] : ['image/*', PDF];
  const picked = await pickWith(() =>
    getDocumentAsync({ type, multiple: limit > 1, base64: false }),
  );
  return picked.map(({ uri, name }) => ({ uri, name }));
}
