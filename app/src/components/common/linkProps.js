import { Linking, Platform } from 'react-native';
import { toast } from '../../utils/toast';

// Props that make a Touchable a link out of the app. `failure` is said if nothing can open it.
export function linkProps(href, failure) {
  const open = () => Linking.openURL(href).catch(() => toast(failure, { tone: 'bad' }));
  const hrefAttrs = href.startsWith('https:') ? { target: '_blank', rel: 'noreferrer' } : undefined;
  return {
    role: 'link',
    ...Platform.select({ web: { href, hrefAttrs }, default: { onPress: open } }),
  };
}
