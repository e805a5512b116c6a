import { Linking } from 'react-native';
import { msg } from '../../../../rules/text.js';

export const HOW_TO_ALLOW = {
  camera: msg("Open this app's page in your phone's Settings, allow the camera, then try again."),
  microphone: msg(
    "Open this app's page in your phone's Settings, allow the microphone, then try again.",
  ),
};

export const openSettings = () => Linking.openSettings();
