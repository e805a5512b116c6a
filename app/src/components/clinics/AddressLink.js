import { Platform } from 'react-native';
import { t } from '../../utils/i18n';
import { Icon, Text, Touchable } from '../common';
import { linkProps } from '../common/linkProps';

// Each system opens one kind of address in its own maps app. A PC has none, and gets a web page.
function mapsUrlOf(address) {
  const system = Platform.OS === 'web' ? navigator.userAgent : Platform.OS;
  const query = encodeURIComponent(address);
  if (/android/i.test(system)) return `geo:0,0?q=${query}`;
  if (/^ios$|iPhone|iPad|Macintosh/.test(system)) return `https://maps.apple.com/?q=${query}`;
  return `https://www.google.com/maps/search/?api=1&query=${query}`;
}

export function AddressLink({ address, className = '' }) {
  if (!address) return null;
  return (
    <Touchable
      aria-label={t('Open {{address}} in maps', { address })}
      {...linkProps(mapsUrlOf(address), t('This device has no maps app.'))}
      className={`max-w-full flex-row items-center gap-1.5 self-start ${className}`}>
      <Icon name="place" size={16} color="link" />
      <Text variant="label" className="shrink text-link">
        {address}
      </Text>
    </Touchable>
  );
}
