import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { Platform, View } from 'react-native';
import { CrashBoundary, Loading } from '../components/common';
import { useScreenFocus } from '../hooks/keyboardFocus';

function ScreenLayout({ children }) {
  // A browser would let the keyboard reach a tab that lies behind the open one.
  const isOpen = useIsFocused();
  const hidden = !isOpen && Platform.OS === 'web';
  return (
    <View {...useScreenFocus(isOpen)} className={hidden ? 'hidden' : 'flex-1 justify-center'}>
      <CrashBoundary>
        <Suspense fallback={<Loading />}>{children}</Suspense>
      </CrashBoundary>
    </View>
  );
}

export const screenLayout = ({ children }) => <ScreenLayout>{children}</ScreenLayout>;
