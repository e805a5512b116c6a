import { useIsFocused, useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { twMerge } from 'tailwind-merge';
import { useDeskWidth } from '../../hooks/useDeskWidth';
import { TurnBanners } from '../notices/TurnBanners';
import { CallBanner } from './CallBanner';
import { FormScroll, KeyboardAvoidingView } from './keyboard';
import { OfflineBanner } from './OfflineBanner';
import { ScreenHeader } from './ScreenHeader';
import { ToastHost } from './ToastHost';

// Takes its room from the end of the body, so that it covers nothing and moves no button.
const Dock = () =>
  useIsFocused() ? (
    <View className="w-full max-w-[720px] self-center">
      <ToastHost underOverlays />
      <TurnBanners />
    </View>
  ) : null;

// The frame of every screen. The body scrolls and spaces its children, unless `scroll` is false:
// then it is a bare box for a list that scrolls by itself. Without a title there is no header.
export function Screen({ wide, scroll = true, scrollRef, footer, className, children, ...header }) {
  const insets = useSafeAreaInsets();
  const isTab = useNavigation().getState()?.type === 'tab';
  const aboveTabBar = !useDeskWidth() && isTab;
  const column = `w-full self-center ${wide ? 'max-w-[1440px]' : 'max-w-[720px]'}`;
  const bottom = aboveTabBar ? 0 : insets.bottom;

  return (
    <View
      role="main"
      className="flex-1 bg-page"
      style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
      <View className={header.title ? 'bg-card' : ''} style={{ paddingTop: insets.top }}>
        {header.title ? <ScreenHeader {...header} isTab={isTab} className={column} /> : null}
      </View>
      <OfflineBanner />
      <CallBanner />
      {/* The keyboard covers the bottom inset, so the offset cancels that padding. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={{ flex: 1 }}>
        {scroll ? (
          <FormScroll
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}>
            <View className={twMerge('grow gap-4 px-5 py-4', column, className)}>{children}</View>
          </FormScroll>
        ) : (
          <View className={twMerge('flex-1', column, className)}>{children}</View>
        )}
        <Dock />
        <View
          className={footer ? 'border-t border-line bg-card' : ''}
          style={{ paddingBottom: bottom }}>
          {footer ? <View className={`gap-2 px-5 py-3 ${column}`}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
