import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFocusReturn } from '../../hooks/keyboardFocus';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { t } from '../../utils/i18n';
import { acceptTap } from './doubleTap';
import { IconButton } from './IconButton';
import { FormScroll, KeyboardAvoidingView } from './keyboard';
import { Overlay } from './Overlay';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

// Sits at the bottom edge on a phone, and in the middle at desk width.
export function Sheet({ visible = true, title, onClose, footer, children }) {
  const insets = useSafeAreaInsets();
  const centered = useDeskWidth();
  useFocusReturn(visible);
  if (!visible) return null;

  return (
    <Overlay transparent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className={`flex-1 items-center bg-black/50 ${centered ? 'justify-center' : 'justify-end'}`}
          style={{ paddingTop: insets.top + 24, paddingBottom: centered ? 24 : 0 }}>
          <ToastHost className="z-10 w-full max-w-lg" />
          <View
            className={`z-10 w-full max-w-lg shrink bg-card ${centered ? 'rounded-2xl' : 'rounded-t-2xl'}`}
            style={{ paddingBottom: insets.bottom + 16 }}>
            <View className="flex-row items-center gap-2 pb-1 pl-5 pr-3 pt-3">
              <Text
                variant="heading"
                maxFontSizeMultiplier={1.4}
                className="flex-1 font-bold text-lg web:text-[length:min(1.125rem,7vw)] web:leading-snug">
                {title}
              </Text>
              <IconButton icon="close" label={t('Close')} color="quiet" onPress={onClose} />
            </View>
            <FormScroll tabIndex={0} keyboardShouldPersistTaps="handled">
              <View className="gap-4 px-5 py-1">{children}</View>
            </FormScroll>
            {footer ? <View className="gap-2 px-5 pt-4">{footer}</View> : null}
          </View>
          <Pressable
            aria-hidden
            tabIndex={-1}
            onPress={event => acceptTap(event) && onClose()}
            className="absolute inset-0"
          />
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
