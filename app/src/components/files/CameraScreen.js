import { View } from 'react-native';
import { t } from '../../utils/i18n';
import { Button, IconButton } from '../common';
import { FullScreen } from './FullScreen';

// The frame around a viewfinder. `stage` is 'starting', 'ready' or 'taking'.
export function CameraScreen({ stage, onFlip, onTake, onClose, children }) {
  return (
    <FullScreen
      title={t('Take a photo')}
      action={<IconButton icon="flip-camera-android" label={t('Flip camera')} onPress={onFlip} />}
      onClose={onClose}>
      <View className="flex-1 bg-black">{children}</View>
      <View className="w-full max-w-lg self-center px-5 py-3">
        <Button
          icon="photo-camera"
          label={t('Take photo')}
          disabled={stage === 'starting'}
          busy={stage === 'taking'}
          onPress={onTake}
        />
      </View>
    </FullScreen>
  );
}
