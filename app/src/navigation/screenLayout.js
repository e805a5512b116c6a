import { useIsFocused } from '@react-navigation/native';
import { Suspense } from 'react';
import { Platform, View } from 'react-native';
import { CrashBoundary, Loading } from '../components/common';
import { useScreenFocus } from '../hooks/keyboardFocus';

function ScreenLayout({ children }) {
  // On the web, inactive screens are hidden so that the Tab key cannot reach them.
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
