import { Linking } from 'react-native';

export function watchLinks(onLink) {
  Linking.getInitialURL()?.then(url => url && onLink(url));
  Linking.addEventListener('url', ({ url }) => onLink(url));
}

// A phone has no reload, so memory is enough.
export const keptCode = () => null;

export function keepCode() {}
