import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useOnline, useSocketStatus } from '../../hooks/useConnection';
import { useDebounced } from '../../hooks/useDebounced';
import { t } from '../../utils/i18n';
import { Icon } from './Icon';
import { Text } from './Text';

const BRIEF_DROP_MS = 5000;

// A device with a weak signal still reports being online, so the banner also shows when the socket
// has been down for a few seconds.
export function OfflineBanner() {
  const online = useOnline();
  const connecting = useSocketStatus() === 'connecting';
  const unreachable = useDebounced(connecting, BRIEF_DROP_MS, false) && connecting;
  const onTop = useIsFocused();
  if (!onTop || (online && !unreachable)) return null;

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row flex-wrap items-center justify-center gap-x-2 bg-caution-tint px-5 py-2">
      <Icon name="cloud-off" size={16} color="caution" />
      <Text variant="label" className="text-caution">
        {t('Offline')}
      </Text>
      <Text className="shrink text-sm text-caution">{t('This may be out of date.')}</Text>
    </View>
  );
}
