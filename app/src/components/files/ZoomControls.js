import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { MAX_SCALE } from '../../utils/zoom';
import { IconButton, Text } from '../common';

// `onZoom` gets the factor to scale by. `children` go before the buttons.
export function ZoomControls({ scale, onZoom, children }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-4 p-2">
      {children}
      <IconButton
        repeatable
        icon="zoom-out"
        label={t('Zoom out')}
        variant="secondary"
        disabled={scale === 1}
        onPress={() => onZoom(1 / 2)}
      />
      <Text variant="label" className="min-w-14 text-center">
        {Math.round(scale * 100)}%
      </Text>
      <IconButton
        repeatable
        icon="zoom-in"
        label={t('Zoom in')}
        variant="secondary"
        disabled={scale === MAX_SCALE}
        onPress={() => onZoom(2)}
      />
    </View>
  );
}
