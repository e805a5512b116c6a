// Each picker gives { uri, name }, or null when the person backs out.
import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { PDF } from '../../../rules/files.js';
import { onErrand } from '../utils/errand';

export async function arePhotosDenied() {
  const { granted, canAskAgain } = await getMediaLibraryPermissionsAsync();
  return !granted && !canAskAgain;
}

export const askForPhotos = async () =>
  (await onErrand(requestMediaLibraryPermissionsAsync)).granted;

export async function pickFromGallery() {
  const { assets } = await onErrand(() => launchImageLibraryAsync({ mediaTypes: ['images'] }));
  return assets && { uri: assets[0].uri };
}

export async function pickDocument({ imagesOnly }) {
  const type = imagesOnly ? ['image/*'] : ['image/*', PDF];
  const { assets } = await onErrand(() => getDocumentAsync({ type, base64: false }));
  return assets && { uri: assets[0].uri, name: assets[0].name };
}
