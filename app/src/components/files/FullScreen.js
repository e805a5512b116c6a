import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../utils/i18n';
import { IconButton, Text, ToastHost } from '../common';
import { CallBanner } from '../common/CallBanner';
import { KeyboardAvoidingView } from '../common/keyboard';
import { Overlay } from '../common/Overlay';

// Covers the whole app, for the camera and the viewer.
export function FullScreen({ title, action, onClose, children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <Overlay aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1 bg-card"
          style={{
            paddingTop: top,
            paddingBottom: bottom,
            paddingLeft: left,
            paddingRight: right,
          }}>
          <View className="flex-row items-center gap-2 p-2">
            <IconButton icon="close" label={t('Close')} onPress={onClose} />
            <Text variant="heading" numberOfLines={2} className="flex-1">
              {title}
            </Text>
            {action}
          </View>
          <CallBanner />
          {children}
          <ToastHost />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
