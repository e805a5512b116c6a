import { Linking } from 'react-native';

export const permissionInstructions = device =>
  `Open this app's page in your phone's Settings, allow the ${device}, then try again.`;

export const openSettings = () => Linking.openSettings();
